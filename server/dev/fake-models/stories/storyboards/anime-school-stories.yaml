outfit: school
returningProp: ogre
panels:
  - minPanelCount: 4
    shotType: action
    backdrop: school
    hero: [run, determined, bread]
    friend: [run, deadpan, alarm-clock]
    balloons: [hero shout, friend]
    effect: speed
    sound: whoosh
  - minPanelCount: 4
    shotType: medium
    backdrop: school
    hero: [stand, deadpan, triangular-ruler]
    friend: [panic, shock, page-with-curl]
    balloons: [friend shout, hero]
  - minPanelCount: 12
    shotType: close-up
    backdrop: school
    hero: [think, determined]
    balloons: [hero]
    effect: sparkles
  - minPanelCount: 6
    shotType: low-angle
    backdrop: school-roof
    hero: [hero, cool, triangular-ruler]
    friend: [slump, confused]
    balloons: [friend, hero]
    effect: rays
  - minPanelCount: 9
    shotType: close-up
    backdrop: school-roof
    friend: [present, starstruck, triangular-ruler]
    balloons: [friend]
    effect: music
  - minPanelCount: 9
    shotType: medium
    backdrop: school
    hero: [point, shock]
    friend: [panic, scream]
    balloons: [hero shout, friend]
    groundProp: ogre
  - minPanelCount: 12
    shotType: medium
    backdrop: festival
    friend: [think, happy]
    balloons: [friend thought]
    groundProp: books
  - minPanelCount: 6
    shotType: wide
    backdrop: festival
    hero: [stand, nervous, microphone]
    friend: [point, deadpan]
    balloons: [hero, friend]
    effect: night
    skyProp: high-voltage
    sound: poof
  - minPanelCount: 9
    shotType: close-up
    backdrop: festival
    hero: [stand, shock]
    friend: [present, idea, triangular-ruler]
    balloons: [friend]
    effect: night
  - minPanelCount: 4
    shotType: action
    backdrop: festival
    hero: [jump, starstruck, triangular-ruler]
    friend: [cheer, cry, red-paper-lantern]
    balloons: [hero shout, friend]
    effect: music
  - minPanelCount: 12
    shotType: medium
    backdrop: festival
    hero: [hero, cool]
    friend: [point, laugh]
    balloons: [friend]
    groundProp: bouquet
    effect: confetti
  - minPanelCount: 4
    shotType: wide
    backdrop: school
    hero: [panic, scream, trophy]
    friend: [shrug, sly, triangular-ruler]
    balloons: [hero shout, friend]
    giantProp: books
