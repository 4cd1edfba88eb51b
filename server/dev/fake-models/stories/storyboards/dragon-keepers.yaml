outfit: wizard
returningProp: dragon
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: forest
    hero: [present, happy, dragon-egg]
    friend: [point, nervous]
    balloons: [hero, friend]
    effect: smoke
    sound: hiccup
  - minPanelCount: 12
    shotType: medium
    backdrop: cottage
    friend: [slump, deadpan]
    balloons: [friend]
    groundProp: dragon-egg
  - minPanelCount: 4
    shotType: medium
    backdrop: kitchen
    hero: [present, love, bread]
    friend: [panic, shock, fire-extinguisher]
    balloons: [hero, friend]
    groundProp: dragon
    skyProp: fire
  - minPanelCount: 9
    shotType: action
    backdrop: cottage
    hero: [point, scream]
    friend: [slump, deadpan]
    balloons: [hero shout, friend]
    giantProp: dragon
    sound: crash
  - minPanelCount: 12
    shotType: medium
    backdrop: town
    friend: [shrug, innocent]
    balloons: [friend]
    groundProp: dragon
  - minPanelCount: 6
    shotType: wide
    backdrop: cottage
    hero: [think, cry]
    friend: [stand, deadpan, umbrella]
    balloons: [hero, friend]
    giantProp: dragon
    effect: night
  - minPanelCount: 9
    shotType: action
    backdrop: mountains
    hero: [walk, happy]
    friend: [carry, angry, dragon]
    balloons: [friend]
  - minPanelCount: 6
    shotType: low-angle
    backdrop: storm-peak
    hero: [dance, happy]
    friend: [point, nervous]
    balloons: [hero, friend]
    groundProp: dragon
    effect: rain
  - minPanelCount: 9
    shotType: action
    backdrop: storm-peak
    hero: [fall, scream]
    friend: [think, deadpan]
    balloons: [hero shout, friend]
    effect: speed
  - minPanelCount: 4
    shotType: action
    backdrop: cloudscape
    hero: [fly, laugh]
    balloons: [hero shout, other shout]
    groundProp: dragon
    effect: rays
  - minPanelCount: 12
    shotType: medium
    backdrop: storm-peak
    hero: [wave, cry]
    friend: [hug, cry, scarf]
    balloons: [friend]
    groundProp: dragon
  - minPanelCount: 4
    shotType: wide
    backdrop: cottage
    hero: [present, nervous, bread]
    friend: [slump, deadpan, fire-extinguisher]
    balloons: [hero, friend]
    groundProp: dragon
    skyProp: fire
    effect: smoke
