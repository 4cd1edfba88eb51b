outfit: superhero
returningProp: robot
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: city
    hero: [stand, happy, sandwich]
    friend: [point, shock]
    balloons: [hero, friend]
    skyProp: comet
    outfit: casual
  - minPanelCount: 12
    shotType: close-up
    backdrop: city
    hero: [think, dizzy]
    balloons: [hero]
    effect: sparkles
    outfit: casual
  - minPanelCount: 6
    shotType: action
    backdrop: city-sky
    hero: [fly, scream]
    friend: [point, shock]
    balloons: [hero shout, friend]
    outfit: casual
    sound: achoo
  - minPanelCount: 9
    shotType: low-angle
    backdrop: street-wall
    hero: [hero, cool]
    friend: [think, deadpan]
    balloons: [hero shout, friend]
    effect: rays
  - minPanelCount: 6
    shotType: medium
    backdrop: night-rooftop
    hero: [hero, determined]
    friend: [present, happy, shower]
    balloons: [hero, friend]
  - minPanelCount: 9
    shotType: action
    backdrop: street-wall
    hero: [fall, dizzy]
    friend: [stand, deadpan, clipboard]
    balloons: [friend]
    effect: impact
    sound: thud
  - minPanelCount: 4
    shotType: low-angle
    backdrop: city
    hero: [jump, cry]
    friend: [slump, deadpan]
    balloons: [hero shout, friend]
    giantProp: robot
    effect: impact
    sound: bonk
  - minPanelCount: 12
    shotType: medium
    backdrop: city
    friend: [shrug, nervous, electric-plug]
    balloons: [friend]
    giantProp: robot
  - minPanelCount: 9
    shotType: close-up
    backdrop: city
    hero: [think, idea]
    friend: [think, confused]
    balloons: [friend, hero]
  - minPanelCount: 4
    shotType: medium
    backdrop: city
    hero: [present, love, construction]
    friend: [stand, happy, adhesive-bandage]
    balloons: [hero, other]
    groundProp: robot
  - minPanelCount: 12
    shotType: medium
    backdrop: city
    hero: [shrug, nervous]
    friend: [point, sly]
    balloons: [friend]
    groundProp: robot
    effect: hearts
  - minPanelCount: 4
    shotType: wide
    backdrop: city
    hero: [stand, nervous]
    friend: [run, scream, umbrella]
    balloons: [hero, other shout]
    giantProp: robot
