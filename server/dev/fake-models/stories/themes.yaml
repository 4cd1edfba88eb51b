# What a typed story is about. A theme matches by a `topic` in any language or by one of `keywords`.
# The first match gives the topic, the first with `backdrops` gives those and the outfit, and every
# match gives its prop. A topic has at most 12 characters, or 6 in Japanese and Korean.
defaultTheme:
  topic:
    {
      en: Adventure,
      de: Abenteuer,
      fr: Aventure,
      es: Aventura,
      it: Avventura,
      pt: Aventura,
      ja: 大冒険,
      ko: 대모험,
      ar: المغامرة,
    }
  prop: trophy
  backdrops: [town, park, living-room]
  outfit: casual
themes:
  - topic:
      {
        en: Penguins,
        de: Pinguine,
        fr: Pingouins,
        es: Pingüinos,
        it: Pinguini,
        pt: Pinguins,
        ja: ペンギン,
        ko: 펭귄,
        ar: البطريق,
      }
    keywords: penguin pinguin pingouin manchot pingüino pinguim بطريق
    prop: penguin
    backdrops: [kitchen, living-room, kitchen]
  - topic:
      {
        en: Dinosaurs,
        de: Dinos,
        fr: Dinosaures,
        es: Dinosaurios,
        it: Dinosauri,
        pt: Dinossauros,
        ja: 恐竜,
        ko: 공룡,
        ar: الديناصور,
      }
    keywords: dino dinosa dinossa ديناصور
    prop: t-rex
    backdrops: [living-room, park, jungle]
    outfit: explorer
  - topic:
      {
        en: Ghosts,
        de: Gespenster,
        fr: Fantômes,
        es: Fantasmas,
        it: Fantasmi,
        pt: Fantasmas,
        ja: おばけ,
        ko: 유령,
        ar: الأشباح,
      }
    keywords: ghost haunt halloween gespenst geist fantôme fantasm お化け 幽霊 オバケ 귀신 شبح
    prop: ghost
    backdrops: [living-room, night-rooftop, forest]
  - topic:
      {
        en: Ants,
        de: Ameisen,
        fr: Fourmis,
        es: Hormigas,
        it: Formiche,
        pt: Formigas,
        ja: アリ,
        ko: 개미,
        ar: النمل,
      }
    keywords: ant ameise fourmi hormiga formica formiga 蟻 نمل
    prop: ant
    backdrops: [park, jungle, park]
    outfit: explorer
  - topic:
      {
        en: Socks,
        de: Socken,
        fr: Chaussettes,
        es: Calcetines,
        it: Calzini,
        pt: Meias,
        ja: 靴下,
        ko: 양말,
        ar: الجوارب,
      }
    keywords: sock socke chaussette calcet calzin くつした جورب جوارب
    prop: socks
    backdrops: [bedroom, living-room, cloudscape]
  - topic:
      {
        en: Milk,
        de: Milch,
        fr: Lait,
        es: Leche,
        it: Latte,
        pt: Leite,
        ja: 牛乳,
        ko: 우유,
        ar: الحليب,
      }
    keywords: ミルク حليب
    prop: glass-of-milk
    backdrops: [town, mountains, temple]
    outfit: explorer
  - topic:
      {
        en: Time travel,
        de: Zeitreise,
        fr: Chronovoyage,
        es: Cronoviaje,
        it: Cronoviaggio,
        pt: Cronoviagem,
        ja: 時間旅行,
        ko: 시간 여행,
        ar: آلة الزمن,
      }
    keywords: time-machine time-travel zeitmaschine le-temps del-tiempo del-tempo do-tempo タイムマシン 타임머신 الزمن
    prop: hourglass-done
    backdrops: [living-room, jungle, temple]
  - topic:
      {
        en: Pizza,
        de: Pizza,
        fr: Pizza,
        es: Pizza,
        it: Pizza,
        pt: Pizza,
        ja: ピザ,
        ko: 피자,
        ar: البيتزا,
      }
    keywords: بيتزا
    prop: pizza
  - topic:
      {
        en: Croissants,
        de: Croissants,
        fr: Croissants,
        es: Cruasanes,
        it: Cornetti,
        pt: Croissants,
        ja: パン屋,
        ko: 빵집,
        ar: المخبز,
      }
    keywords: baker bread bäcker boulanger panader panetter panific forno padaria 빵 مخبز خبز
    prop: croissant
  - topic:
      {
        en: Politics,
        de: Politik,
        fr: Politique,
        es: Política,
        it: Politica,
        pt: Política,
        ja: 選挙,
        ko: 선거,
        ar: الانتخابات,
      }
    keywords: mayor elected election president bürgermeister maire alcalde sindac prefeit 市長 시장으로 시장이 시장에 عمدة
    prop: ballot-box-with-ballot
    backdrops: [town, office, city]
    outfit: formal
  - topic:
      {
        en: Dragons,
        de: Drachen,
        fr: Dragons,
        es: Dragones,
        it: Draghi,
        pt: Dragões,
        ja: ドラゴン,
        ko: 드래곤,
        ar: التنين,
      }
    keywords: dragon drache dragón drago dragão 竜 تنين
    prop: dragon
    backdrops: [cottage, forest, storm-peak]
    outfit: wizard
  - topic:
      {
        en: Robots,
        de: Roboter,
        fr: Robots,
        es: Robots,
        it: Robot,
        pt: Robôs,
        ja: ロボット,
        ko: 로봇,
        ar: الروبوت,
      }
    keywords: robô روبوت
    prop: robot
    backdrops: [office, city, city-sky]
  - topic:
      {
        en: Pirates,
        de: Piraten,
        fr: Pirates,
        es: Piratas,
        it: Pirati,
        pt: Piratas,
        ja: 海賊,
        ko: 해적,
        ar: القراصنة,
      }
    keywords: pirat قرصان قراصنة
    prop: pirate-flag
    backdrops: [beach, sea-cliff, jungle]
    outfit: pirate
  - topic:
      {
        en: Space,
        de: Weltall,
        fr: Espace,
        es: Espacio,
        it: Spazio,
        pt: Espaço,
        ja: 宇宙,
        ko: 우주,
        ar: الفضاء,
      }
    keywords: rocket moon mars alien astronaut planet weltraum rakete mond fusée lune cohete luna razzo foguete lua 月で 月に 月へ 月面 ロケット 달에 로켓 قمر فضاء صاروخ
    prop: rocket
    backdrops: [cockpit, alien-planet, space]
    outfit: astronaut
  - topic:
      {
        en: Magic,
        de: Magie,
        fr: Magie,
        es: Magia,
        it: Magia,
        pt: Magia,
        ja: 魔法,
        ko: 마법,
        ar: السحر,
      }
    keywords: castle knight wizard witch princess fairy ritter zauber château sorci castillo bruja castello strega castelo bruxa 城 ساحر قلعة
    prop: magic-wand
    backdrops: [cottage, forest, storm-peak]
    outfit: wizard
  - topic:
      {
        en: Top secret,
        de: Geheimsache,
        fr: Top secret,
        es: Alto secreto,
        it: Top secret,
        pt: Sigilo total,
        ja: 極秘任務,
        ko: 극비 임무,
        ar: مهمة سرية,
      }
    keywords: detective myster thief spy agent detektiv geheim détective espion mister mistér espía espião 探偵 スパイ エージェント 탐정 요원 스파이 محقق جاسوس
    prop: magnifying-glass-tilted-right
    backdrops: [living-room, neon-alley, night-rooftop]
    outfit: detective
  - topic:
      {
        en: Cake,
        de: Torte,
        fr: Gâteau,
        es: Tarta,
        it: Torta,
        pt: Bolo,
        ja: ケーキ,
        ko: 케이크,
        ar: الكعكة,
      }
    keywords: birthday party geburtstag kuchen anniversaire fête cumple fiesta pastel compleanno aniversário festa 誕生日 생일 파티 ميلاد كعك حفلة
    prop: birthday-cake
    backdrops: [kitchen, living-room, party]
    outfit: party
  - topic:
      {
        en: Wedding,
        de: Hochzeit,
        fr: Mariage,
        es: Boda,
        it: Matrimonio,
        pt: Casamento,
        ja: 結婚式,
        ko: 결혼식,
        ar: الزفاف,
      }
    keywords: marry married heirat nozze 結婚 결혼 زفاف
    prop: ring
    backdrops: [park, town, party]
    outfit: formal
  - topic:
      {
        en: Dancing,
        de: Tanzen,
        fr: Danse,
        es: Baile,
        it: Ballo,
        pt: Dança,
        ja: ダンス,
        ko: 댄스,
        ar: الرقص,
      }
    keywords: danc dance tanz tanzm tanzw tanzt bailar ballare danza 踊 춤 رقص
    prop: mirror-ball
    backdrops: [living-room, street-wall, festival]
    outfit: party
  - topic:
      {
        en: Music,
        de: Musik,
        fr: Musique,
        es: Música,
        it: Musica,
        pt: Música,
        ja: 音楽,
        ko: 음악,
        ar: الموسيقى,
      }
    keywords: band concert sing singer singing karaoke konzert chante cantar 歌 バンド 노래 밴드 غناء موسيق
    prop: guitar
    backdrops: [living-room, street-wall, festival]
    outfit: party
  - topic:
      {
        en: Football,
        de: Fußball,
        fr: Football,
        es: Fútbol,
        it: Calcio,
        pt: Futebol,
        ja: サッカー,
        ko: 축구,
        ar: كرة القدم,
      }
    keywords: soccer
    prop: soccer-ball
    backdrops: [park, town, park]
    outfit: sports
  - topic:
      {
        en: Beach,
        de: Strand,
        fr: Plage,
        es: Playa,
        it: Spiaggia,
        pt: Praia,
        ja: ビーチ,
        ko: 바다,
        ar: الشاطئ,
      }
    keywords: sea ocean surf surfing island swim swimming meer insel mer mar mare isla isola ilha 海 해변 بحر شاطئ
    prop: crab
    backdrops: [beach, sea-cliff, beach]
    outfit: holiday
  - topic:
      {
        en: Treasure,
        de: Schatz,
        fr: Trésor,
        es: Tesoro,
        it: Tesoro,
        pt: Tesouro,
        ja: お宝,
        ko: 보물,
        ar: الكنز,
      }
    keywords: jungle safari dschungel selva giungla 宝 ジャングル 정글 كنز
    prop: treasure-chest
    backdrops: [forest, jungle, temple]
    outfit: explorer
  - topic:
      {
        en: Snow,
        de: Schnee,
        fr: Neige,
        es: Nieve,
        it: Neve,
        pt: Neve,
        ja: 雪,
        ko: 눈사람,
        ar: الثلج,
      }
    keywords: ski skiing snowman winter christmas weihnacht noël navidad natale natal クリスマス 스키 크리스마스 ثلج
    prop: snowman
    backdrops: [living-room, mountains, cottage]
  - topic:
      {
        en: Camping,
        de: Camping,
        fr: Camping,
        es: Acampada,
        it: Campeggio,
        pt: Acampamento,
        ja: キャンプ,
        ko: 캠핑,
        ar: التخييم,
      }
    keywords: mountain hike hiking camp forest berg berge wander wald montagn forêt montañ bosque bosco montanha floresta 山 森 등산 숲 جبل غابة
    prop: tent
    backdrops: [forest, mountains, campsite]
    outfit: explorer
  - topic:
      {
        en: Holidays,
        de: Urlaub,
        fr: Vacances,
        es: Vacaciones,
        it: Vacanze,
        pt: Férias,
        ja: 旅行,
        ko: 여행,
        ar: السفر,
      }
    keywords: holiday vacation trip travel reise voyage viaje viaggio viagem رحلة سفر
    prop: luggage
    backdrops: [country-road, town, beach]
    outfit: holiday
  - topic:
      {
        en: Work,
        de: Arbeit,
        fr: Boulot,
        es: Trabajo,
        it: Lavoro,
        pt: Trabalho,
        ja: 仕事,
        ko: 업무,
        ar: العمل,
      }
    keywords: office boss meeting colleague büro bureau oficina ufficio escritório 会社 会議 회사 회의 مكتب
    prop: laptop
    backdrops: [office, break-room, evening-office]
    outfit: office
  - topic:
      {
        en: School,
        de: Schule,
        fr: École,
        es: Escuela,
        it: Scuola,
        pt: Escola,
        ja: 学校,
        ko: 학교,
        ar: المدرسة,
      }
    keywords: class teacher exam homework lehrer colegio 宿題 숙제 مدرسة
    prop: books
    backdrops: [school, school-roof, school]
    outfit: school
  - topic:
      {
        en: Bedtime,
        de: Schlafen,
        fr: Dodo,
        es: Siesta,
        it: Nanna,
        pt: Soneca,
        ja: お昼寝,
        ko: 낮잠,
        ar: النوم,
      }
    keywords: bed nap sleep dream schlaf traum rêve sueño sogno sonho dormir 夢 眠 꿈 نوم حلم
    prop: teddy-bear
    backdrops: [bedroom, cloudscape, bedroom]
    outfit: pajamas
  - topic:
      {
        en: Cooking,
        de: Kochen,
        fr: Cuisine,
        es: Cocina,
        it: Cucina,
        pt: Cozinha,
        ja: 料理,
        ko: 요리,
        ar: الطبخ,
      }
    keywords: cook bake baking kitchen dinner breakfast pancake küche backen 주방 طبخ
    prop: cooking
    backdrops: [kitchen, living-room, kitchen]
    outfit: chef
  - topic:
      {
        en: Superpowers,
        de: Superkräfte,
        fr: Pouvoirs,
        es: Superpoderes,
        it: Superpoteri,
        pt: Superpoderes,
        ja: ヒーロー,
        ko: 초능력,
        ar: الأبطال,
      }
    keywords: hero heroes superh héro 히어로 영웅 خارق
    prop: high-voltage
    backdrops: [city, street-wall, city-sky]
    outfit: superhero
  - topic:
      {
        en: Cats,
        de: Katzen,
        fr: Chats,
        es: Gatos,
        it: Gatti,
        pt: Gatos,
        ja: ネコ,
        ko: 고양이,
        ar: القطط,
      }
    keywords: cat kitten katze kater chat gato gata gatto 猫 ねこ قطة
    prop: cat
  - topic:
      {
        en: Dogs,
        de: Hunde,
        fr: Chiens,
        es: Perros,
        it: Cani,
        pt: Cachorros,
        ja: イヌ,
        ko: 강아지,
        ar: الكلاب,
      }
    keywords: dog puppy hund chien perro cane cachorr cão 犬 كلب
    prop: bone
