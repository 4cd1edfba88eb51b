outfit: party
needsSecondVoice: true
returningProp: cat
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: living-room
    hero: [cheer, happy]
    friend: [shrug, innocent]
    balloons: [hero, friend]
    outfit: casual
    skyProp: calendar
  - minPanelCount: 12
    shotType: close-up
    backdrop: living-room
    hero: [point, sly, party-popper]
    balloons: [hero]
  - minPanelCount: 9
    shotType: medium
    backdrop: living-room
    hero: [think, deadpan]
    friend: [sneak, nervous, wrapped-gift]
    balloons: [friend, hero thought]
    groundProp: cat
    outfit: casual
  - minPanelCount: 4
    shotType: medium
    backdrop: kitchen
    hero: [shrug, deadpan]
    friend: [stand, shock]
    balloons: [hero, friend]
    groundProp: birthday-cake
    outfit: chef
    sound: bonk
  - minPanelCount: 9
    shotType: high-angle
    backdrop: kitchen
    friend: [present, happy]
    balloons: [friend]
    groundProp: birthday-cake
    giantProp: door
    outfit: casual
  - minPanelCount: 6
    shotType: action
    backdrop: town
    hero: [walk, confused]
    friend: [sneak, sly]
    balloons: [hero, friend thought]
    skyProp: balloon
    outfit: casual
  - minPanelCount: 12
    shotType: medium
    backdrop: party
    friend: [sneak, angry]
    balloons: [friend]
    effect: night
    foreground: table
  - minPanelCount: 6
    shotType: medium
    backdrop: town
    hero: [reach, nervous, balloon]
    balloons: [hero, other]
    groundProp: door
    effect: night
    outfit: casual
  - minPanelCount: 9
    shotType: close-up
    backdrop: party
    friend: [think, confused, party-popper]
    balloons: [friend, other shout]
    effect: night
  - minPanelCount: 4
    shotType: action
    backdrop: party
    hero: [hug, cry]
    friend: [jump, laugh, party-popper]
    balloons: [friend shout, hero]
    giantProp: tiered-cake
    effect: confetti
    sound: boom
  - minPanelCount: 12
    shotType: low-angle
    backdrop: party
    hero: [stand, starstruck]
    friend: [present, nervous, fire-extinguisher]
    balloons: [friend]
    groundProp: tiered-cake
    effect: smoke
  - minPanelCount: 4
    shotType: wide
    backdrop: party
    hero: [think, love, shortcake]
    friend: [point, laugh, balloon]
    balloons: [hero, friend]
    groundProp: tiered-cake
    effect: hearts
