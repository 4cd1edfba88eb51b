# The first theme whose `words` (a regular expression) match a text gives its settings, in story
# order. Every matching theme can give props. The last theme matches any text.
- words: \b(space|rocket|moon|mars\b|alien|astronaut|planet|weltraum|rakete|mond\b|espace|espacio|fusée|lune\b|cohete|luna\b|spazio|razzo|foguete|lua\b)|宇宙|ロケット|우주|로켓
  settings: [cockpit, space, alien-planet, space]
  props: [rocket, ringed-planet]
- words: \b(beach|sea\b|ocean|surf(s|ing)?\b|pirate|island|swim|strand|meer|plage|mer\b|playa|spiaggia|mare\b|praia)|海|바다|해변
  settings: [beach, sea-cliff, jungle, beach]
  props: [crab, sailboat]
- words: \b(dragon|castle|knight|wizard|magic|princess|fairy|drache|ritter|château|dragón|drago|dragão)|ドラゴン|魔法|드래곤|마법
  settings: [cottage, forest, storm-peak, cottage]
  props: [dragon, magic-wand]
- words: \b(detective|myster|thief|heist|spy|tokyo|detektiv|détective|mistero|misterio|mistério)|探偵|東京|탐정
  settings: [ramen-shop, neon-alley, night-rooftop, ramen-shop]
  props: [magnifying-glass-tilted-right, footprints]
- words: \b(birthday|party|wedding|cake|geburtstag|kuchen|torte|anniversaire|gâteau|cumple|fiesta|compleanno|aniversário|festa|bolo)|誕生日|ケーキ|생일|케이크
  settings: [living-room, kitchen, town, party]
  props: [birthday-cake, balloon]
- words: \b(office|boss|meeting|work|colleague|büro|bureau|oficina|ufficio|escritório)|会社|会議|회사|회의
  settings: [office, break-room, evening-office, forecourt]
  props: [laptop, hot-beverage]
- words: \b(school|class|teacher|exam\b|schule|école|escuela|scuola|escola)|学校|학교
  settings: [school, school-roof, school, festival]
  props: [books, graduation-cap]
- words: \b(jungle|treasure|safari|dino|zoo|dschungel|schatz|trésor|selva|tesoro|giungla|tesouro)|宝|恐竜|보물|공룡
  settings: [forest, jungle, temple, jungle]
  props: [sauropod, world-map]
- words: \b(mountain|hik|camp|ski\b|forest|trip|travel|berg|wander|wald|montagn|forêt|montañ|bosque|montanha)|山|森|キャンプ|캠핑|등산
  settings: [country-road, forest, mountains, campsite]
  props: [tent, compass]
- words: \b(bed|sleep|dream|night|schlaf|traum|rêve|sueño|sogno|sonho)|夢|眠|꿈
  settings: [bedroom, cloudscape, cloudscape, bedroom]
  props: [teddy-bear, glowing-star]
- words: \b(cook|bak(e|ing)|pizza|kitchen|dinner|breakfast|koch|küche|cuisin|cocin|cucin|cozinh)|料理|ピザ|요리|피자
  settings: [kitchen, living-room, town, kitchen]
  props: [pizza, cooking]
- words: \b(city|hero|superh|robot|stadt|ville|ciudad|città|cidade)|街|ヒーロー|도시|영웅
  settings: [city, street-wall, city-sky, city]
  props: [taxi, high-voltage]
- words: \b(band\b|concert|sing(s|er|ing)?\b|music|danc|konzert|musik|musique|música|musica)|音楽|歌|음악|노래
  settings: [living-room, street-wall, festival, festival]
  props: [guitar, musical-notes]
- words: \b(football|soccer|fußball|fútbol|calcio|futebol)|サッカー|축구
  settings: [town, park, city, park]
  props: [soccer-ball, running-shoe]
- words: ''
  settings: [town, park, forest, sea-cliff]
  props: [backpack, kite]
