outfit: pajamas
returningProp: smiling-star
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: bedroom
    hero: [jump, laugh, teddy-bear]
    friend: [slump, dizzy]
    balloons: [hero, friend]
    effect: night
  - minPanelCount: 12
    shotType: medium
    backdrop: bedroom
    friend: [present, innocent, glass-of-milk]
    balloons: [friend]
    groundProp: teddy-bear
  - minPanelCount: 6
    shotType: medium
    backdrop: bedroom
    hero: [stand, shock]
    friend: [stand, cool]
    balloons: [other, friend]
    foreground: bed
    groundProp: smiling-star
  - minPanelCount: 9
    shotType: close-up
    backdrop: bedroom
    hero: [point, determined]
    friend: [hero, happy, cookie]
    balloons: [hero, friend]
  - minPanelCount: 6
    shotType: action
    backdrop: cloudscape
    hero: [point, shock]
    friend: [slump, asleep]
    balloons: [hero shout, friend]
    foreground: bed
    skyProp: ewe
    sound: whoosh
  - minPanelCount: 12
    shotType: medium
    backdrop: cloudscape
    friend: [point, angry]
    balloons: [friend]
    groundProp: ewe
  - minPanelCount: 9
    shotType: low-angle
    backdrop: cloudscape
    hero: [present, nervous, glass-of-milk]
    balloons: [hero]
    giantProp: full-moon-face
  - minPanelCount: 9
    shotType: medium
    backdrop: cloudscape
    hero: [panic, dizzy]
    friend: [cheer, laugh, microphone]
    balloons: [friend shout, hero]
    effect: music
    skyProp: sun-with-face
  - minPanelCount: 4
    shotType: medium
    backdrop: cloudscape
    hero: [hug, shock]
    friend: [think, deadpan]
    balloons: [other, friend]
    groundProp: first-quarter-moon-face
  - minPanelCount: 12
    shotType: high-angle
    backdrop: cloudscape
    friend: [sneak, determined, flashlight]
    balloons: [friend]
    skyProp: globe-showing-americas
  - minPanelCount: 4
    shotType: low-angle
    backdrop: cloudscape
    hero: [present, love, light-bulb]
    friend: [hug, happy]
    balloons: [hero, other]
    groundProp: full-moon-face
    effect: sparkles
  - minPanelCount: 4
    shotType: wide
    backdrop: bedroom
    hero: [slump, asleep, teddy-bear]
    friend: [slump, asleep]
    balloons: [hero, friend thought]
    foreground: bed
    skyProp: full-moon-face
    effect: night
