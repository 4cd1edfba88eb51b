outfit: office
needsSecondVoice: true
returningProp: printer
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: office
    hero: [carry, happy, moving-box]
    friend: [point, sly]
    balloons: [hero, friend]
    groundProp: chair
  - minPanelCount: 9
    shotType: close-up
    backdrop: office
    friend: [present, shock, page-facing-up]
    balloons: [friend]
  - minPanelCount: 6
    shotType: medium
    backdrop: office
    hero: [hug, love, potted-plant]
    friend: [stand, deadpan, mug]
    balloons: [hero, friend]
  - minPanelCount: 9
    shotType: high-angle
    backdrop: office
    hero: [shrug, innocent]
    friend: [point, angry, pen]
    balloons: [friend, hero]
    groundProp: file-cabinet
  - minPanelCount: 12
    shotType: close-up
    backdrop: office
    hero: [stand, cool, laptop]
    balloons: [hero]
    sound: click
  - minPanelCount: 4
    shotType: action
    backdrop: office
    hero: [stand, deadpan, moving-box]
    friend: [panic, shock]
    balloons: [friend shout, hero]
    groundProp: printer
    skyProp: page-facing-up
    effect: mess
  - minPanelCount: 12
    shotType: medium
    backdrop: evening-office
    hero: [reach, confused, moving-box]
    balloons: [hero]
    groundProp: door
    sound: thud
  - minPanelCount: 6
    shotType: wide
    backdrop: evening-office
    hero: [walk, cry, moving-box]
    friend: [sneak, sly, null, potted-plant]
    balloons: [hero, friend thought]
  - minPanelCount: 9
    shotType: close-up
    backdrop: evening-office
    hero: [wave, cry, paperclip]
    balloons: [hero, hero thought]
  - minPanelCount: 4
    shotType: action
    backdrop: forecourt
    hero: [hug, cry]
    friend: [cheer, laugh, love-letter]
    balloons: [friend shout, hero]
    giantProp: tiered-cake
    effect: confetti
  - minPanelCount: 12
    shotType: medium
    backdrop: forecourt
    hero: [stand, sly]
    friend: [panic, scream, microphone]
    balloons: [friend shout]
  - minPanelCount: 4
    shotType: wide
    backdrop: forecourt
    hero: [sneak, innocent, mug]
    friend: [stand, laugh, shortcake]
    balloons: [hero, friend]
    groundProp: moving-box
