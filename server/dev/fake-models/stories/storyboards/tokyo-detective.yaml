outfit: detective
returningProp: black-cat
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: ramen-shop
    hero: [point, shock]
    friend: [shrug, deadpan]
    balloons: [hero shout, friend]
    effect: rain
  - minPanelCount: 9
    shotType: medium
    backdrop: ramen-shop
    hero: [point, angry, flashlight]
    balloons: [hero]
    groundProp: steaming-bowl
  - minPanelCount: 9
    shotType: close-up
    backdrop: ramen-shop
    hero: [stand, deadpan]
    friend: [stand, innocent, steaming-bowl]
    balloons: [friend, hero]
    sound: munch
  - minPanelCount: 4
    shotType: medium
    backdrop: neon-alley
    hero: [point, idea, magnifying-glass-tilted-right]
    friend: [slump, deadpan]
    balloons: [hero shout, friend thought]
    groundProp: paw-prints
  - minPanelCount: 12
    shotType: medium
    backdrop: neon-alley
    friend: [present, deadpan, framed-picture]
    balloons: [friend]
    skyProp: horse-face
  - minPanelCount: 6
    shotType: action
    backdrop: neon-alley
    hero: [run, determined]
    friend: [run, confused]
    balloons: [hero shout, friend]
    effect: speed
    groundProp: black-cat
    sound: whoosh
  - minPanelCount: 12
    shotType: medium
    backdrop: neon-alley
    hero: [slump, asleep]
    friend: [stand, deadpan, ticket]
    balloons: [friend]
    giantProp: metro
  - minPanelCount: 6
    shotType: wide
    backdrop: night-rooftop
    hero: [point, happy, flashlight]
    friend: [shrug, deadpan]
    balloons: [hero, friend]
    groundProp: grinning-cat
    effect: night
  - minPanelCount: 9
    shotType: low-angle
    backdrop: night-rooftop
    hero: [hero, angry]
    friend: [slump, nervous]
    balloons: [hero shout, friend thought]
  - minPanelCount: 4
    shotType: medium
    backdrop: night-rooftop
    hero: [stand, shock]
    friend: [hug, cry]
    balloons: [other, friend]
    groundProp: cat
    effect: hearts
  - minPanelCount: 12
    shotType: close-up
    backdrop: night-rooftop
    hero: [stand, cry]
    balloons: [hero]
    effect: rain
  - minPanelCount: 4
    shotType: wide
    backdrop: ramen-shop
    hero: [think, determined, steaming-bowl]
    friend: [shrug, laugh, null, cat-face]
    balloons: [hero, friend]
    groundProp: cat
