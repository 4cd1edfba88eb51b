outfit: formal
returningProp: cow
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: town
    hero: [point, cool]
    friend: [stand, nervous]
    balloons: [hero, friend thought]
    foreground: car
  - minPanelCount: 12
    shotType: close-up
    backdrop: country-road
    friend: [present, shock, mobile-phone]
    balloons: [friend]
  - minPanelCount: 4
    shotType: medium
    backdrop: country-road
    hero: [shrug, nervous]
    friend: [stand, deadpan]
    balloons: [hero, other]
    foreground: car
    groundProp: cow
  - minPanelCount: 9
    shotType: medium
    backdrop: country-road
    hero: [stand, determined]
    friend: [present, deadpan, love-letter]
    balloons: [friend, hero]
    groundProp: cow
  - minPanelCount: 12
    shotType: close-up
    backdrop: country-road
    hero: [hero, cool, compass]
    balloons: [hero]
  - minPanelCount: 6
    shotType: wide
    backdrop: beach
    hero: [slump, nervous]
    friend: [think, confused, world-map]
    balloons: [friend, hero]
    foreground: boat
  - minPanelCount: 9
    shotType: medium
    backdrop: mountains
    friend: [stand, deadpan, mobile-phone]
    balloons: [friend]
    effect: snow
  - minPanelCount: 6
    shotType: action
    backdrop: sea-cliff
    hero: [shrug, innocent]
    friend: [point, deadpan]
    balloons: [hero, friend]
    groundProp: automobile
    effect: smoke
    sound: boom
  - minPanelCount: 9
    shotType: medium
    backdrop: sea-cliff
    hero: [think, happy]
    friend: [present, cool, rice-cracker]
    balloons: [friend, hero]
    effect: night
  - minPanelCount: 4
    shotType: low-angle
    backdrop: sea-cliff
    hero: [hug, love, rice-cracker]
    friend: [hug, love]
    balloons: [friend, hero]
    effect: night
    skyProp: glowing-star
  - minPanelCount: 12
    shotType: medium
    backdrop: sea-cliff
    hero: [hug, shock]
    friend: [hug, shock]
    balloons: [other]
    groundProp: cow
    effect: night
  - minPanelCount: 4
    shotType: wide
    backdrop: sea-cliff
    hero: [point, cool]
    friend: [panic, scream]
    balloons: [hero, other]
    groundProp: cow
    effect: night
