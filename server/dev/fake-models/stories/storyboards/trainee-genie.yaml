returningProp: man-genie
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: $backdrop1
    hero: [present, starstruck, teapot]
    friend: [stand, deadpan]
    balloons: [hero, friend]
  - minPanelCount: 6
    shotType: medium
    backdrop: $backdrop1
    hero: [stand, shock, teapot]
    friend: [slump, nervous]
    balloons: [other, friend]
    groundProp: man-genie
    effect: sparkles
  - minPanelCount: 4
    shotType: medium
    backdrop: $backdrop1
    hero: [present, deadpan, potato]
    friend: [think, confused]
    balloons: [other, hero]
    groundProp: man-genie
    effect: sparkles
  - minPanelCount: 12
    shotType: close-up
    backdrop: $backdrop1
    friend: [present, love, potato]
    balloons: [friend]
  - minPanelCount: 9
    shotType: medium
    backdrop: $backdrop2
    hero: [point, determined]
    balloons: [hero, other]
    groundProp: man-genie
    skyProp: $prop1
  - minPanelCount: 6
    shotType: low-angle
    backdrop: $backdrop2
    hero: [slump, deadpan]
    friend: [point, shock]
    balloons: [other, friend]
    groundProp: man-genie
    giantProp: potato
  - minPanelCount: 12
    shotType: medium
    backdrop: $backdrop2
    friend: [slump, asleep]
    balloons: [other]
    groundProp: man-genie
    skyProp: telephone-receiver
  - minPanelCount: 9
    shotType: action
    backdrop: $backdrop2
    friend: [panic, scream, null, potato]
    balloons: [friend shout, other]
    sound: bonk
    skyProp: potato
  - minPanelCount: 12
    shotType: medium
    backdrop: $backdrop2
    hero: [hug, nervous]
    balloons: [other]
    groundProp: man-genie
    effect: rain
  - minPanelCount: 4
    shotType: action
    backdrop: $backdrop3
    hero: [hero, happy, hammer]
    friend: [slump, dizzy, wrench]
    balloons: [hero, friend]
    groundProp: $prop1
    effect: sparkles
  - minPanelCount: 9
    shotType: medium
    backdrop: $backdrop3
    friend: [think, happy, fork-and-knife]
    balloons: [friend, other]
    groundProp: man-genie
  - minPanelCount: 4
    shotType: wide
    backdrop: $backdrop3
    hero: [slump, deadpan, fork-and-knife]
    friend: [panic, angry]
    balloons: [other shout, friend]
    skyProp: man-genie
    sound: poof
    giantProp: $prop1
