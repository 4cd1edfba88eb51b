outfit: explorer
returningProp: monkey
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: living-room
    hero: [cheer, starstruck, treasure-map]
    friend: [carry, happy, sandwich]
    balloons: [hero shout, friend]
    groundProp: backpack
  - minPanelCount: 9
    shotType: close-up
    backdrop: jungle
    friend: [stand, innocent, sandwich]
    balloons: [friend]
    sound: burp
  - minPanelCount: 6
    shotType: action
    backdrop: jungle
    hero: [sneak, determined]
    friend: [panic, scream]
    balloons: [friend shout, hero]
    foreground: water
  - minPanelCount: 12
    shotType: high-angle
    backdrop: jungle
    hero: [sneak, nervous]
    balloons: [hero]
    groundProp: crocodile
    sound: gulp
  - minPanelCount: 6
    shotType: medium
    backdrop: jungle
    hero: [reach, shock]
    friend: [stand, angry, sandwich]
    balloons: [other, friend]
    groundProp: monkey
    skyProp: treasure-map
  - minPanelCount: 12
    shotType: close-up
    backdrop: jungle
    friend: [hug, cry, sandwich]
    balloons: [friend]
  - minPanelCount: 9
    shotType: wide
    backdrop: temple
    hero: [walk, happy]
    friend: [sneak, nervous, flashlight]
    balloons: [hero, friend]
    sound: click
  - minPanelCount: 4
    shotType: action
    backdrop: temple
    hero: [run, determined]
    friend: [run, scream]
    balloons: [friend shout, hero shout]
    giantProp: rock
    effect: speed
  - minPanelCount: 12
    shotType: high-angle
    backdrop: temple
    hero: [slump, dizzy]
    balloons: [hero]
    skyProp: rock
  - minPanelCount: 4
    shotType: medium
    backdrop: temple
    hero: [present, confused, mirror]
    friend: [slump, deadpan]
    balloons: [hero, friend]
    groundProp: treasure-chest
    effect: sparkles
  - minPanelCount: 9
    shotType: close-up
    backdrop: temple
    hero: [think, sly, mirror]
    friend: [point, idea]
    balloons: [friend, hero]
  - minPanelCount: 4
    shotType: wide
    backdrop: jungle
    hero: [carry, happy, mirror]
    friend: [think, starstruck, sandwich]
    balloons: [other, friend]
    groundProp: monkey
    skyProp: treasure-map
