outfit: casual
returningProp: goose
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: park
    hero: [present, happy, basket]
    friend: [stand, deadpan, grapes]
    balloons: [hero, friend]
  - minPanelCount: 9
    shotType: medium
    backdrop: park
    hero: [stand, nervous, basket]
    friend: [sneak, nervous]
    balloons: [friend]
    groundProp: goose
  - minPanelCount: 4
    shotType: action
    backdrop: park
    hero: [reach, scream]
    friend: [panic, shock]
    balloons: [hero shout, other]
    groundProp: goose
    skyProp: basket
    sound: honk
  - minPanelCount: 9
    shotType: medium
    backdrop: park
    friend: [reach, cry, cheese-wedge]
    balloons: [friend shout, other]
    groundProp: goose
  - minPanelCount: 12
    shotType: action
    backdrop: town
    hero: [run, determined]
    friend: [run, shock, null, watermelon]
    balloons: [friend shout]
    effect: speed
  - minPanelCount: 6
    shotType: action
    backdrop: town
    hero: [jump, laugh, bouquet]
    friend: [slump, deadpan, null, fish]
    balloons: [hero shout, friend]
    foreground: water
    sound: splash
  - minPanelCount: 12
    shotType: wide
    backdrop: park
    hero: [slump, angry]
    balloons: [hero]
    groundProp: goose
    skyProp: basket
    effect: speed
  - minPanelCount: 6
    shotType: medium
    backdrop: park
    hero: [slump, deadpan]
    friend: [shrug, happy]
    balloons: [friend, hero]
    effect: rain
  - minPanelCount: 9
    shotType: high-angle
    backdrop: park
    hero: [slump, deadpan]
    friend: [think, confused, herb]
    balloons: [friend, hero]
    effect: rain
  - minPanelCount: 4
    shotType: close-up
    backdrop: park
    hero: [present, love, cookie]
    friend: [reach, sly]
    balloons: [hero, friend thought]
  - minPanelCount: 12
    shotType: medium
    backdrop: park
    hero: [stand, nervous, cookie]
    friend: [stand, nervous]
    balloons: [friend]
    giantProp: goose
    sound: gulp
  - minPanelCount: 4
    shotType: wide
    backdrop: park
    hero: [hug, laugh]
    friend: [wave, happy, camera]
    balloons: [friend, other]
    groundProp: goose
    sound: shutter
