panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: $backdrop1
    hero: [shrug, happy]
    friend: [point, nervous]
    balloons: [hero, friend]
    groundProp: $prop1
  - minPanelCount: 9
    shotType: medium
    backdrop: town
    hero: [sneak, nervous]
    friend: [sneak, deadpan]
    balloons: [hero, friend]
    groundProp: $prop1
  - minPanelCount: 6
    shotType: medium
    backdrop: living-room
    hero: [point, angry]
    friend: [carry, deadpan, luggage]
    balloons: [hero, friend]
    groundProp: $prop1
  - minPanelCount: 12
    shotType: medium
    backdrop: kitchen
    friend: [slump, deadpan, toothbrush]
    balloons: [friend]
    groundProp: $prop1
    effect: night
  - minPanelCount: 4
    shotType: action
    backdrop: town
    hero: [wave, sly]
    friend: [present, happy, envelope]
    balloons: [hero, friend]
    groundProp: package
    sound: thud
  - minPanelCount: 12
    shotType: close-up
    backdrop: living-room
    hero: [stand, cool, tropical-drink]
    balloons: [hero]
  - minPanelCount: 9
    shotType: high-angle
    backdrop: living-room
    hero: [slump, cry]
    friend: [shrug, deadpan]
    balloons: [hero, friend]
    effect: night
  - minPanelCount: 4
    shotType: close-up
    backdrop: living-room
    hero: [carry, cry, framed-picture]
    friend: [stand, cry]
    balloons: [hero, friend]
    effect: rain
  - minPanelCount: 12
    shotType: medium
    backdrop: town
    friend: [present, determined, megaphone]
    balloons: [friend shout]
    effect: rain
  - minPanelCount: 6
    shotType: action
    backdrop: living-room
    hero: [jump, love]
    friend: [cheer, laugh]
    balloons: [hero shout, friend]
    groundProp: $prop1
    effect: hearts
  - minPanelCount: 9
    shotType: medium
    backdrop: living-room
    hero: [present, happy, old-key]
    friend: [think, nervous]
    balloons: [hero, friend]
    groundProp: $prop1
  - minPanelCount: 4
    shotType: wide
    backdrop: living-room
    hero: [panic, shock]
    friend: [shrug, deadpan]
    balloons: [hero, friend]
    giantProp: $prop1
    sound: thud
