outfit: office
returningProp: printer
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: break-room
    hero: [panic, scream, mug]
    friend: [slump, cry]
    balloons: [hero shout, friend]
    groundProp: coffee-machine
  - minPanelCount: 12
    shotType: close-up
    backdrop: office
    friend: [slump, dizzy, mug]
    balloons: [friend]
  - minPanelCount: 6
    shotType: medium
    backdrop: office
    hero: [point, determined]
    friend: [stand, starstruck, clipboard]
    balloons: [hero, friend]
    foreground: table
  - minPanelCount: 9
    shotType: medium
    backdrop: office
    hero: [point, angry]
    friend: [panic, cry, teapot]
    balloons: [hero, friend shout]
  - minPanelCount: 12
    shotType: medium
    backdrop: office
    friend: [present, deadpan, telephone-receiver]
    balloons: [friend]
    skyProp: calendar
  - minPanelCount: 4
    shotType: medium
    backdrop: break-room
    hero: [present, cool, paperclip]
    friend: [think, nervous]
    balloons: [hero, friend]
    groundProp: coffee-machine
  - minPanelCount: 9
    shotType: close-up
    backdrop: break-room
    hero: [stand, happy, wrench]
    friend: [sneak, nervous]
    balloons: [friend, hero]
    sound: click
  - minPanelCount: 4
    shotType: action
    backdrop: office
    hero: [wave, nervous]
    friend: [fall, deadpan, null, mug]
    balloons: [hero shout, friend thought]
    foreground: foam
    groundProp: coffee-machine
    sound: boom
  - minPanelCount: 9
    shotType: high-angle
    backdrop: office
    friend: [slump, deadpan, abacus]
    balloons: [friend]
    foreground: foam
  - minPanelCount: 6
    shotType: medium
    backdrop: office
    hero: [stand, nervous, null, mug]
    balloons: [other, hero]
    foreground: foam
    groundProp: office-worker
  - minPanelCount: 12
    shotType: low-angle
    backdrop: forecourt
    hero: [hero, cool, paperclip]
    balloons: [hero]
    skyProp: camera-with-flash
  - minPanelCount: 4
    shotType: wide
    backdrop: office
    hero: [reach, sly, trophy]
    friend: [run, scream]
    balloons: [hero, friend shout]
    groundProp: printer
    effect: smoke
