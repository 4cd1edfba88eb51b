# What each of a story's six beats shows. `setting` is an illustrated backdrop and `props` are Fluent
# Emoji names: the first stands in the foreground, the second floats above. A 4-panel page keeps the
# beats at `shortBeatIndexes`.
best-friends:
  shortBeatIndexes: [0, 1, 4, 5]
  beats:
    - { setting: park, props: [basket, grapes] }
    - { setting: park, props: [goose, red-exclamation-mark] }
    - { setting: town, props: [fountain, goose], effect: speed }
    - { setting: town, props: [closed-umbrella, cloud-with-rain], effect: rain }
    - { setting: park, props: [cookie, sparkling-heart], effect: rays }
    - { setting: park, props: [goose, camera-with-flash], effect: confetti }
mr-and-mrs-lost:
  shortBeatIndexes: [0, 1, 3, 4]
  beats:
    - { setting: town, props: [automobile, eight-oclock] }
    - { setting: country-road, props: [cow, red-question-mark] }
    - { setting: forest, props: [world-map, compass], effect: speed }
    - { setting: sea-cliff, props: [automobile, dashing-away] }
    - { setting: campsite, props: [rice-cracker, shooting-star] }
    - { setting: sea-cliff, props: [world-map, two-hearts], effect: sparkles }
pet-stories:
  shortBeatIndexes: [0, 1, 3, 5]
  beats:
    - { setting: kitchen, props: [jar, bone], effect: sparkles }
    - { setting: living-room, props: [chair, light-bulb] }
    - { setting: kitchen, props: [ladder, jar], effect: speed }
    - { setting: kitchen, props: [collision, key] }
    - { setting: living-room, props: [paw-prints, smiling-face-with-halo], effect: rays }
    - { setting: living-room, props: [bathtub, bone], effect: confetti }
big-adventure:
  shortBeatIndexes: [0, 2, 4, 5]
  beats:
    - { setting: living-room, props: [backpack, world-map] }
    - { setting: jungle, props: [snake, parrot] }
    - { setting: forest, props: [monkey, sandwich] }
    - { setting: temple, props: [rock, red-exclamation-mark], effect: speed }
    - { setting: temple, props: [mirror, gem-stone], effect: rays }
    - { setting: jungle, props: [monkey, coin], effect: sparkles }
tokyo-detective:
  shortBeatIndexes: [0, 1, 4, 5]
  beats:
    - { setting: ramen-shop, props: [steaming-bowl, red-question-mark], effect: rain }
    - { setting: neon-alley, props: [paw-prints, magnifying-glass-tilted-left], effect: rain }
    - { setting: neon-alley, props: [metro, dashing-away], effect: speed }
    - { setting: night-rooftop, props: [flashlight, eyes] }
    - { setting: night-rooftop, props: [cat, sparkling-heart], effect: rays }
    - { setting: ramen-shop, props: [steaming-bowl, grinning-cat], effect: sparkles }
anime-school-stories:
  shortBeatIndexes: [1, 3, 4, 5]
  beats:
    - { setting: school, props: [backpack, bread], effect: speed }
    - { setting: school, props: [guitar, double-exclamation-mark] }
    - { setting: school-roof, props: [drum, musical-notes] }
    - { setting: festival, props: [microphone, high-voltage], effect: night }
    - { setting: festival, props: [guitar, red-paper-lantern], effect: rays }
    - { setting: school-roof, props: [trophy, triangular-ruler], effect: confetti }
office-sitcom:
  shortBeatIndexes: [0, 2, 3, 4]
  beats:
    - { setting: break-room, props: [hot-beverage, alarm-clock] }
    - { setting: office, props: [chart-decreasing, spiral-calendar] }
    - { setting: break-room, props: [toolbox, linked-paperclips] }
    - { setting: break-room, props: [hot-beverage, collision], effect: speed }
    - { setting: office, props: [hot-beverage, handshake], effect: rays }
    - { setting: evening-office, props: [printer, trophy], effect: confetti }
superhero-origin:
  shortBeatIndexes: [0, 3, 4, 5]
  beats:
    - { setting: park, props: [sandwich, comet] }
    - { setting: city-sky, props: [cloud, high-voltage] }
    - { setting: street-wall, props: [shower, dizzy] }
    - { setting: city, props: [robot, collision], effect: speed }
    - { setting: city, props: [construction, light-bulb], effect: rays }
    - { setting: city-sky, props: [robot, glowing-star], effect: confetti }
birthday-surprise:
  shortBeatIndexes: [0, 2, 4, 5]
  beats:
    - { setting: living-room, props: [cat, tear-off-calendar] }
    - { setting: kitchen, props: [brick, fire] }
    - { setting: town, props: [bicycle, balloon], effect: speed }
    - { setting: town, props: [door, balloon], effect: night }
    - { setting: party, props: [birthday-cake, party-popper], effect: confetti }
    - { setting: party, props: [wrapped-gift, shooting-star], effect: sparkles }
bedtime-story:
  shortBeatIndexes: [1, 3, 4, 5]
  beats:
    - { setting: bedroom, props: [teddy-bear, eyes] }
    - { setting: bedroom, props: [teddy-bear, glowing-star], effect: sparkles }
    - { setting: cloudscape, props: [ewe, bed] }
    - { setting: cloudscape, props: [glass-of-milk, musical-notes] }
    - { setting: cloudscape, props: [candle, first-quarter-moon-face], effect: rays }
    - { setting: bedroom, props: [teddy-bear, zzz], effect: sparkles }
family-trip:
  shortBeatIndexes: [0, 3, 4, 5]
  beats:
    - { setting: country-road, props: [luggage, flamingo] }
    - { setting: mountains, props: [goat, cloud] }
    - { setting: town, props: [soft-ice-cream, dove], effect: speed }
    - { setting: beach, props: [water-wave, timer-clock] }
    - { setting: beach, props: [crab, camera-with-flash], effect: rain }
    - { setting: living-room, props: [framed-picture, sparkling-heart], effect: sparkles }
team-farewell:
  shortBeatIndexes: [0, 3, 4, 5]
  beats:
    - { setting: office, props: [package, tear-off-calendar] }
    - { setting: break-room, props: [potted-plant, hot-beverage] }
    - { setting: office, props: [printer, page-facing-up], effect: speed }
    - { setting: evening-office, props: [package, red-question-mark] }
    - { setting: forecourt, props: [shortcake, love-letter], effect: confetti }
    - { setting: forecourt, props: [bouquet, hot-beverage], effect: sparkles }
space-crew:
  shortBeatIndexes: [0, 3, 4, 5]
  beats:
    - { setting: cockpit, props: [red-circle, rocket] }
    - { setting: space, props: [doughnut, globe-showing-americas] }
    - { setting: space, props: [rocket, comet], effect: speed }
    - { setting: alien-planet, props: [alien-monster, flying-saucer] }
    - { setting: alien-planet, props: [cup-with-straw, rocket], effect: rays }
    - { setting: cockpit, props: [blue-circle, red-question-mark], effect: confetti }
dragon-keepers:
  shortBeatIndexes: [1, 3, 4, 5]
  beats:
    - { setting: forest, props: [egg, sparkles] }
    - { setting: cottage, props: [dragon, fire] }
    - { setting: mountains, props: [dragon, crescent-moon], effect: night }
    - { setting: storm-peak, props: [dragon, cloud-with-lightning], effect: rain }
    - { setting: storm-peak, props: [rock, dragon], effect: speed }
    - { setting: cottage, props: [dragon, bread], effect: sparkles }

# For a user's own story, whose words choose the settings and the missing props (themes.yaml).
big-idea:
  shortBeatIndexes: [0, 1, 4, 5]
  beats:
    - { props: [null, light-bulb] }
    - { props: [collision, null] }
    - { props: [null, megaphone], effect: speed }
    - { props: [umbrella, cloud-with-rain], effect: rain }
    - { props: [null, upside-down-face], effect: rays }
    - { props: [trophy, zzz], effect: confetti }
lucky-key:
  shortBeatIndexes: [0, 1, 4, 5]
  beats:
    - { props: [null, cookie] }
    - { props: [locked, red-question-mark] }
    - { props: [socks, feather], effect: speed }
    - { props: [flashlight, crescent-moon], effect: night }
    - { props: [duck, old-key], effect: rays }
    - { props: [duck, null], effect: confetti }
