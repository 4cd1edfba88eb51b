panels:
  - minPanelCount: 16
    shotType: medium
    hero: [point, laugh]
    balloons: [other]
    groundProp: snail
  - minPanelCount: 16
    shotType: close-up
    friend: [think, nervous]
    balloons: [friend]
    skyProp: snail
  - minPanelCount: 16
    shotType: action
    hero: [run, shock]
    balloons: [hero shout]
    groundProp: snail
    effect: speed
    sound: whoosh
  - minPanelCount: 16
    shotType: medium
    friend: [slump, deadpan]
    balloons: [other]
    groundProp: snail
    skyProp: trophy
