outfit: holiday
returningProp: goat
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: country-road
    hero: [point, happy, camera]
    friend: [stand, deadpan, luggage]
    balloons: [hero, friend]
    groundProp: minibus
  - minPanelCount: 12
    shotType: close-up
    backdrop: country-road
    friend: [slump, innocent]
    balloons: [friend]
  - minPanelCount: 9
    shotType: medium
    backdrop: country-road
    hero: [shrug, happy]
    friend: [stand, angry]
    balloons: [hero, friend shout]
    foreground: van
    skyProp: flamingo
  - minPanelCount: 6
    shotType: wide
    backdrop: mountains
    hero: [wave, nervous, camera]
    friend: [point, confused]
    balloons: [friend, other]
    groundProp: goat
  - minPanelCount: 9
    shotType: medium
    backdrop: mountains
    hero: [slump, deadpan]
    balloons: [hero]
    groundProp: goat
    sound: munch
  - minPanelCount: 6
    shotType: action
    backdrop: town
    hero: [stand, nervous, camera]
    friend: [jump, angry]
    balloons: [friend shout, hero]
    skyProp: bird
    groundProp: soft-ice-cream
    sound: whoosh
  - minPanelCount: 9
    shotType: medium
    backdrop: town
    hero: [shrug, happy]
    friend: [think, deadpan, camera]
    balloons: [friend, hero]
    giantProp: thumbs-up
  - minPanelCount: 12
    shotType: close-up
    backdrop: beach
    friend: [stand, dizzy]
    balloons: [friend]
    sound: shutter
  - minPanelCount: 4
    shotType: low-angle
    backdrop: beach
    hero: [cheer, happy]
    friend: [think, confused]
    balloons: [hero, friend]
    giantProp: water-wave
  - minPanelCount: 4
    shotType: action
    backdrop: beach
    hero: [fall, laugh, null, herb]
    friend: [fall, shock, null, crab]
    balloons: [hero shout, friend]
    foreground: water
    sound: splash
  - minPanelCount: 12
    shotType: medium
    backdrop: beach
    hero: [slump, laugh, null, herb]
    friend: [point, happy, null, octopus]
    balloons: [friend]
    foreground: water
  - minPanelCount: 4
    shotType: wide
    backdrop: living-room
    hero: [present, love, framed-picture]
    friend: [point, shock]
    balloons: [hero, friend shout]
    groundProp: goat
