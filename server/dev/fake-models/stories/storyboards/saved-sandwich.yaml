panels:
  - minPanelCount: 16
    shotType: close-up
    hero: [present, love, sandwich]
    balloons: [hero]
    effect: hearts
  - minPanelCount: 16
    shotType: medium
    friend: [sneak, sly, sandwich]
    balloons: [friend thought]
    sound: munch
  - minPanelCount: 16
    shotType: close-up
    hero: [panic, cry, fork-and-knife-with-plate]
    balloons: [hero shout]
  - minPanelCount: 16
    shotType: medium
    friend: [shrug, innocent]
    balloons: [friend]
    skyProp: leaf-fluttering-in-wind
    sound: burp
