outfit: casual
heroKind: pet
returningProp: treat-jar
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: kitchen
    hero: [point, sly]
    friend: [stand, deadpan]
    balloons: [hero, friend]
    skyProp: treat-jar
  - minPanelCount: 12
    shotType: close-up
    backdrop: kitchen
    hero: [stand, determined]
    balloons: [hero]
    skyProp: treat-jar
  - minPanelCount: 6
    shotType: medium
    backdrop: living-room
    hero: [present, cool]
    friend: [think, nervous]
    balloons: [hero, friend]
    groundProp: chair
  - minPanelCount: 9
    shotType: high-angle
    backdrop: living-room
    hero: [think, sly]
    friend: [slump, innocent]
    balloons: [friend, hero]
  - minPanelCount: 9
    shotType: action
    backdrop: kitchen
    hero: [reach, determined]
    friend: [fall, shock]
    balloons: [friend shout]
    groundProp: chair
    effect: speed
  - minPanelCount: 6
    shotType: low-angle
    backdrop: kitchen
    hero: [reach, love]
    friend: [panic, nervous]
    balloons: [hero, friend]
    skyProp: treat-jar
  - minPanelCount: 12
    shotType: action
    backdrop: kitchen
    hero: [fly, laugh, treat-jar]
    balloons: [hero shout]
    sound: whoosh
  - minPanelCount: 4
    shotType: action
    backdrop: kitchen
    hero: [fall, scream]
    friend: [panic, shock, null, bowl-with-spoon]
    balloons: [hero shout, friend]
    effect: mess
    groundProp: treat-jar
    sound: crash
  - minPanelCount: 9
    shotType: medium
    backdrop: kitchen
    hero: [carry, nervous, cookie]
    friend: [stand, confused, cookie]
    balloons: [hero shout, friend]
    effect: mess
    sound: munch
  - minPanelCount: 4
    shotType: close-up
    backdrop: kitchen
    hero: [stand, innocent]
    friend: [stand, innocent, null, bowl-with-spoon]
    balloons: [hero, friend]
    effect: snow
  - minPanelCount: 12
    shotType: medium
    backdrop: living-room
    hero: [slump, angry, null, duck]
    friend: [slump, deadpan, null, soap]
    balloons: [friend]
    foreground: foam
  - minPanelCount: 4
    shotType: wide
    backdrop: living-room
    hero: [hero, cool, cookie]
    friend: [stand, sly]
    balloons: [hero, friend]
    effect: hearts
    groundProp: treat-jar
