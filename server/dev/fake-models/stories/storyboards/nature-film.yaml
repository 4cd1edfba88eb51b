returningProp: butterfly
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: $backdrop1
    hero: [hero, cool, $prop1]
    friend: [think, confused]
    balloons: [hero, friend]
    groundProp: movie-camera
  - minPanelCount: 6
    shotType: action
    backdrop: $backdrop1
    hero: [fall, scream]
    friend: [point, laugh, video-camera]
    balloons: [hero shout, friend]
    groundProp: banana
    sound: thud
  - minPanelCount: 12
    shotType: high-angle
    backdrop: $backdrop1
    hero: [slump, dizzy, null, banana]
    friend: [present, laugh, camera]
    balloons: [friend]
    sound: shutter
  - minPanelCount: 9
    shotType: wide
    backdrop: $backdrop2
    hero: [think, confused, magnifying-glass-tilted-right]
    friend: [point, deadpan]
    balloons: [hero, friend]
    giantProp: $prop1
  - minPanelCount: 4
    shotType: action
    backdrop: $backdrop2
    hero: [panic, scream]
    friend: [run, scream]
    balloons: [friend shout, hero shout]
    skyProp: butterfly
    effect: speed
    sound: whoosh
  - minPanelCount: 12
    shotType: medium
    backdrop: $backdrop2
    hero: [stand, nervous, null, potted-plant]
    balloons: [hero]
    skyProp: butterfly
  - minPanelCount: 9
    shotType: high-angle
    backdrop: $backdrop2
    hero: [hug, determined]
    friend: [slump, cry, fork-and-knife-with-plate]
    balloons: [friend, hero]
  - minPanelCount: 6
    shotType: close-up
    backdrop: $backdrop2
    hero: [point, angry]
    friend: [shrug, deadpan]
    balloons: [hero, friend]
  - minPanelCount: 12
    shotType: medium
    backdrop: $backdrop2
    friend: [point, sly, electric-plug]
    balloons: [friend]
  - minPanelCount: 4
    shotType: low-angle
    backdrop: $backdrop3
    hero: [cheer, starstruck, $prop2]
    friend: [shrug, laugh]
    balloons: [hero shout, friend]
    groundProp: $prop1
    effect: confetti
  - minPanelCount: 9
    shotType: close-up
    backdrop: $backdrop3
    hero: [hero, cool]
    friend: [stand, sly, microphone]
    balloons: [hero, friend]
  - minPanelCount: 4
    shotType: action
    backdrop: $backdrop3
    hero: [run, scream, $prop1]
    friend: [panic, scream]
    balloons: [friend shout, hero shout]
    giantProp: butterfly
    skyProp: butterfly
