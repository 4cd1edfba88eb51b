panels:
  - minPanelCount: 16
    shotType: close-up
    hero: [think, confused, null, chicken]
    balloons: [hero]
  - minPanelCount: 16
    shotType: medium
    friend: [stand, nervous, null, chicken]
    balloons: [friend thought]
  - minPanelCount: 16
    shotType: close-up
    friend: [panic, angry, envelope, chicken]
    balloons: [friend shout]
  - minPanelCount: 16
    shotType: medium
    hero: [shrug, happy, egg]
    balloons: [hero]
    groundProp: chicken
