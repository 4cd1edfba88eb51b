returningProp: chicken
panels:
  - minPanelCount: 4
    shotType: wide
    backdrop: $backdrop1
    hero: [present, determined, scroll]
    friend: [stand, nervous]
    balloons: [hero, friend]
    groundProp: $prop1
  - minPanelCount: 9
    shotType: close-up
    backdrop: $backdrop1
    hero: [think, deadpan]
    friend: [think, confused, scroll]
    balloons: [friend, hero]
  - minPanelCount: 6
    shotType: medium
    backdrop: $backdrop2
    hero: [carry, happy, $prop2]
    friend: [shrug, nervous, hammer]
    balloons: [hero, friend]
  - minPanelCount: 4
    shotType: action
    backdrop: $backdrop2
    hero: [fall, shock, wrench]
    friend: [panic, scream]
    balloons: [hero, friend]
    groundProp: $prop1
    effect: impact
    sound: crash
  - minPanelCount: 12
    shotType: medium
    backdrop: $backdrop2
    hero: [slump, dizzy]
    friend: [present, happy, scroll]
    balloons: [friend]
    effect: smoke
  - minPanelCount: 6
    shotType: low-angle
    backdrop: $backdrop2
    hero: [hero, determined, megaphone]
    friend: [panic, shock]
    balloons: [hero shout, friend]
    giantProp: $prop1
    sound: boom
  - minPanelCount: 12
    shotType: close-up
    backdrop: $backdrop2
    friend: [stand, deadpan, null, chicken]
    balloons: [friend]
    effect: smoke
  - minPanelCount: 9
    shotType: high-angle
    backdrop: $backdrop2
    hero: [slump, dizzy, null, $prop2]
    friend: [shrug, deadpan]
    balloons: [hero, friend]
  - minPanelCount: 12
    shotType: medium
    backdrop: $backdrop2
    hero: [slump, asleep]
    friend: [slump, asleep]
    balloons: [friend]
    effect: night
    sound: snore
  - minPanelCount: 4
    shotType: close-up
    backdrop: $backdrop3
    hero: [think, nervous]
    friend: [present, shock, scroll]
    balloons: [friend, hero thought]
  - minPanelCount: 9
    shotType: action
    backdrop: $backdrop3
    hero: [jump, starstruck, $prop1]
    friend: [sneak, nervous]
    balloons: [hero shout, friend]
    effect: sparkles
  - minPanelCount: 4
    shotType: wide
    backdrop: $backdrop3
    hero: [cheer, shock, $prop1]
    friend: [shrug, innocent, scroll]
    balloons: [friend, hero]
    effect: confetti
    groundProp: $prop2
