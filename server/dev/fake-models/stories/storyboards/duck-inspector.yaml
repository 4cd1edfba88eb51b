returningProp: duck
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: $backdrop1
    hero: [hero, happy, $prop2]
    friend: [cheer, happy]
    balloons: [hero, friend]
    groundProp: $prop1
  - minPanelCount: 4
    shotType: medium
    backdrop: $backdrop1
    hero: [stand, shock, $prop1]
    friend: [point, deadpan]
    balloons: [other, friend]
    groundProp: duck
    skyProp: clipboard
  - minPanelCount: 6
    shotType: medium
    backdrop: office
    hero: [carry, confused, page-with-curl]
    balloons: [hero, other]
    groundProp: duck
    giantProp: books
  - minPanelCount: 12
    shotType: medium
    backdrop: office
    friend: [present, happy, page-with-curl]
    balloons: [other]
    groundProp: duck
  - minPanelCount: 12
    shotType: medium
    backdrop: evening-office
    hero: [slump, deadpan, page-with-curl]
    balloons: [other]
    groundProp: duck
  - minPanelCount: 9
    shotType: action
    backdrop: $backdrop2
    friend: [sneak, sly, null, potted-plant]
    balloons: [friend, other]
    groundProp: duck
  - minPanelCount: 6
    shotType: low-angle
    backdrop: $backdrop2
    hero: [shrug, confused]
    balloons: [other shout, hero]
    groundProp: duck
    giantProp: $prop1
  - minPanelCount: 9
    shotType: action
    backdrop: $backdrop2
    friend: [jump, scream]
    balloons: [other shout, friend]
    giantProp: duck
    sound: thud
    effect: impact
  - minPanelCount: 12
    shotType: close-up
    backdrop: $backdrop2
    hero: [slump, cry]
    balloons: [hero]
    effect: rain
  - minPanelCount: 4
    shotType: medium
    backdrop: $backdrop3
    hero: [present, sly, baguette-bread]
    friend: [stand, idea]
    balloons: [other, hero]
    groundProp: duck
    effect: hearts
  - minPanelCount: 9
    shotType: high-angle
    backdrop: $backdrop3
    friend: [point, deadpan]
    balloons: [other, friend]
    giantProp: duck
    sound: munch
    skyProp: bread
  - minPanelCount: 4
    shotType: wide
    backdrop: $backdrop3
    hero: [cheer, shock, $prop1]
    friend: [slump, deadpan, null, duck]
    balloons: [other, friend]
    groundProp: swan
    skyProp: clipboard
