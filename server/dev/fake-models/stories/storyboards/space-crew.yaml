outfit: astronaut
returningProp: three-eyed-alien
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: cockpit
    hero: [point, innocent]
    friend: [panic, shock]
    balloons: [hero, friend]
    groundProp: red-circle
    sound: click
  - minPanelCount: 12
    shotType: action
    backdrop: space
    hero: [fly, scream]
    friend: [fly, scream]
    balloons: [friend shout]
    giantProp: rocket
    effect: speed
    sound: whoosh
  - minPanelCount: 6
    shotType: medium
    backdrop: space
    hero: [fly, love]
    friend: [reach, cry]
    balloons: [friend, hero]
    giantProp: globe-showing-americas
    skyProp: sandwich
  - minPanelCount: 9
    shotType: medium
    backdrop: cockpit
    hero: [sneak, nervous]
    friend: [stand, nervous, telephone-receiver]
    balloons: [hero, friend shout]
  - minPanelCount: 12
    shotType: action
    backdrop: space
    hero: [fall, dizzy]
    friend: [point, scream]
    balloons: [friend shout]
    skyProp: rock
    effect: speed
  - minPanelCount: 6
    shotType: action
    backdrop: alien-planet
    hero: [fall, dizzy]
    friend: [cheer, dizzy]
    balloons: [hero, friend]
    groundProp: rocket
    effect: impact
    sound: crash
  - minPanelCount: 12
    shotType: close-up
    backdrop: alien-planet
    friend: [present, deadpan, open-book]
    balloons: [friend]
  - minPanelCount: 4
    shotType: medium
    backdrop: alien-planet
    hero: [stand, nervous, cup-with-straw]
    friend: [panic, scream]
    balloons: [friend shout, other]
    groundProp: three-eyed-alien
  - minPanelCount: 9
    shotType: medium
    backdrop: alien-planet
    hero: [present, happy, cup-with-straw]
    friend: [sneak, nervous]
    balloons: [hero, friend]
    groundProp: three-eyed-alien
    sound: gulp
  - minPanelCount: 4
    shotType: action
    backdrop: space
    hero: [fly, laugh]
    friend: [fly, dizzy]
    balloons: [hero shout, friend]
    groundProp: three-eyed-alien
    skyProp: rocket
    effect: speed
    sound: burp
  - minPanelCount: 9
    shotType: close-up
    backdrop: cockpit
    hero: [stand, innocent]
    friend: [think, sly]
    balloons: [friend]
  - minPanelCount: 4
    shotType: wide
    backdrop: park
    hero: [reach, starstruck]
    friend: [slump, deadpan, cup-with-straw]
    balloons: [hero, friend]
    groundProp: blue-circle
    giantProp: rocket
