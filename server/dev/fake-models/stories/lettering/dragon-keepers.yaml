arabicTitle: حراس التنين
en: |
  [{hero} finds an/An] egg. It hiccups. | Probably just a big chicken. | It’s smoking.
  Someone has to sit on it. | This stays between us.
  It is not a chicken. | Aww, it made toast! | And toasted the curtains.
  Training begins. | Sit! Not on the house! | We had a house.
  The neighbors ask questions. | It’s a rare kind of poodle.
  It grows. It gazes at the mountains. | It needs to fly. | We need a roof.
  A long climb. | Why am I carrying the dragon?
  At the top, it is afraid of heights. | Look, it’s easy! Just flap! | Mind the edge.
  The demonstration goes too well. | Not like thiiis! | Good form, though.
  One slip, and two great wings snap open. | You’re flying! Good chicken! | Don’t tell me that!
  Time to say goodbye. | Wear a scarf. Eat your knights.
  It comes home on Sundays to make the toast. | Just lightly browned, please. | There go the curtains.
de: |
  [{hero} findet ein/Ein] Ei. Es hat Schluckauf. | Sicher nur ein großes Huhn. | Es qualmt.
  Jemand muss brüten. | Das bleibt unter uns.
  Es ist kein Huhn. | Oh, es macht Toast! | Auch aus der Gardine.
  Die Erziehung beginnt. | Sitz! Nicht aufs Haus! | Wir hatten ein Haus.
  Die Nachbarn stellen Fragen. | Das ist ein seltener Pudel.
  Es wächst. Es schaut zu den Bergen. | Es muss fliegen. | Wir brauchen ein Dach.
  Ein langer Aufstieg. | Warum trage ich den Drachen?
  Oben zeigt sich: Höhenangst. | Ganz leicht! Einfach flattern! | Vorsicht, Kante.
  Die Vorführung gerät zu echt. | So niiicht! | Gute Haltung.
  Ein Sturz, und zwei Flügel klappen auf. | Du fliegst! Braves Huhn! | Sag mir das nicht!
  Zeit für den Abschied. | Iss immer brav deine Ritter.
  Sonntags kommt es heim und macht Toast. | Nur leicht gebräunt, bitte. | Das war die Gardine.
fr: |
  [{hero} trouve un/Un] œuf. Il a le hoquet. | Sûrement une grosse poule. | Il fume.
  Il faut bien le couver. | Ça reste entre nous.
  Ce n’est pas une poule. | Oh, il fait des toasts ! | Avec les rideaux.
  Le dressage commence. | Assis ! Pas sur la maison ! | Quelle maison ?
  Les voisins s’interrogent. | C’est un caniche très rare.
  Il grandit. Il rêve des montagnes. | Il lui faut voler. | Il nous faut un toit.
  Longue ascension. | Pourquoi je porte le dragon ?
  Au sommet, il a le vertige. | Facile ! Tu bats des ailes ! | Attention au bord.
  La démonstration va trop loin. | Pas comme çaaa ! | Joli style.
  Une chute, et deux ailes s’ouvrent. | Tu voles ! Bravo, ma poule ! | Ne me le dis pas !
  L’heure des adieux. | Et finis bien tes chevaliers.
  Il revient le dimanche faire les toasts. | À peine doré, s’il te plaît. | Adieu, les rideaux.
es: |
  [{hero} halla un/Un] huevo. Tiene hipo. | Será una gallina grande. | Echa humo.
  Alguien tiene que empollarlo. | Esto no sale de aquí.
  No es una gallina. | ¡Ay, hace tostadas! | Y tuesta cortinas.
  Empieza el adiestramiento. | ¡Sienta! ¡En la casa no! | Teníamos casa.
  Los vecinos preguntan. | Es un caniche muy raro.
  Crece. Suspira por las montañas. | Necesita volar. | Y aquí, un techo.
  Una larga subida. | ¿Por qué llevo yo al dragón?
  En la cima, le da vértigo. | ¡Es fácil! ¡Tú aletea! | Ojo con el borde.
  La demostración va demasiado lejos. | ¡Así nooo! | Buen estilo.
  Un resbalón, y se abren dos alas. | ¡Vuelas! ¡Buena gallina! | ¡No me lo digas!
  Hora de despedirse. | Y cómete todos los caballeros.
  Vuelve los domingos a hacer las tostadas. | Poco hecha, por favor. | Adiós, cortinas.
it: |
  [{hero} trova un/Un] uovo. Ha il singhiozzo. | Sarà una grossa gallina. | Fuma.
  Qualcuno deve covarlo. | Che resti tra noi.
  Non è una gallina. | Oh, ha tostato il pane! | E le tende.
  Inizia l’addestramento. | Seduto! Non sulla casa! | Avevamo una casa.
  I vicini fanno domande. | È un barboncino raro.
  Cresce. Sogna le montagne. | Deve volare. | E a noi serve un tetto.
  Una lunga salita. | Perché porto io il drago?
  In cima, soffre di vertigini. | È facile! Sbatti le ali! | Occhio al bordo.
  La dimostrazione riesce troppo. | Non cosììì! | Bello stile, però.
  Una caduta, e si aprono due ali. | Voli! Brava gallina! | Non dirmelo!
  È l’ora dei saluti. | E finisci tutti i cavalieri.
  Torna la domenica a tostare il pane. | Appena dorato, grazie. | Addio, tende.
pt: |
  [{hero} acha um/Um] ovo. Ele soluça. | Deve ser uma galinha grande. | Está fumegando.
  Alguém tem que chocar. | Isso fica entre nós.
  Não é uma galinha. | Own, ele fez torrada! | E torrou a cortina.
  Começa o adestramento. | Senta! Na casa não! | A gente tinha casa.
  Os vizinhos perguntam. | É um poodle raro.
  Ele cresce. E sonha com as montanhas. | Ele precisa voar. | E a gente, de um teto.
  Uma longa subida. | Por que eu carrego o dragão?
  No topo, ele tem medo de altura. | É fácil! Só bater as asas! | Olha a beirada.
  A demonstração vai longe demais. | Assim nãããão! | Belo estilo.
  Um escorregão, e duas asas se abrem. | Você voa! Boa galinha! | Não me conta!
  Hora da despedida. | Leva casaco. Coma cavaleiros.
  Ele volta aos domingos para fazer torrada. | Só douradinha, por favor. | Lá se vai a cortina.
ja: |
  [{hero}が拾った/森で拾った]卵が、しゃっくりした。 | 大きいニワトリかな。 | 煙出てるよ。
  誰かが温めねば。 | このことは内密に。
  ニワトリではなかった。 | パンを焼いてくれた！ | カーテンもね。
  しつけ開始。 | 家の上におすわりしない！ | 家だったもの。
  ご近所に聞かれる。 | 珍しいプードルです。
  育った竜は、山を見つめる。 | 空が必要だね。 | うちには屋根が。
  長い山道。 | なんで竜をおんぶ？
  頂上で判明、高所恐怖症。 | 簡単！こう羽ばたく！ | 足元、足元。
  お手本が本格的すぎた。 | こうじゃなーい！ | フォームはきれい。
  落ちた瞬間、大きな翼が開いた。 | 飛べた！いいニワトリ！ | 言わないで！
  別れのとき。 | 騎士も残さず食べてね。
  日曜には帰ってきて、パンを焼く。 | 焼き目は軽めでね。 | またカーテンが。
ko: |
  [{hero}, /]알을 줍다. 알이 딸꾹질한다. | 큰 닭이겠지. | 연기 나는데.
  누군가는 품어야 한다. | 이건 비밀로 해 줘.
  닭이 아니었다. | 토스트를 구워 줬어! | 커튼도 구웠어.
  훈련 시작. | 앉아! 집 위에 말고! | 집이었던 것.
  이웃들이 묻는다. | 희귀한 푸들이에요.
  다 큰 용은 산만 바라본다. | 하늘이 필요해. | 우린 지붕이 필요해.
  기나긴 등산. | 왜 내가 용을 업지?
  정상에서 밝혀진 고소공포증. | 쉬워! 파닥이면 돼! | 발밑 조심.
  시범이 너무 실감 났다. | 이게 아닌데에! | 자세는 좋다.
  추락하는 순간, 날개가 펼쳐진다. | 난다! 착한 닭! | 말하지 마!
  작별의 시간. | 기사도 골고루 먹고.
  일요일마다 와서 토스트를 굽는다. | 살짝만 구워 줘. | 또 커튼이네.
ar: |
  بيضة[ بين يدي {hero}/]. عندها حازوقة. | دجاجة كبيرة على الأغلب. | يخرج منها دخان. | بيضة دافئة في الغابة.
  لا بد أن يرقد عليها أحد. | هذا سر بيننا.
  ليست دجاجة. | لقد حمّص الخبز! | والستائر أيضًا. | يخرج تنين ويحمّص الفطور.
  يبدأ التدريب. | اجلس! ليس على البيت! | كان لنا بيت.
  الجيران يسألون. | إنه قط من سلالة نادرة.
  يكبر، وعينه على الجبال. | يحتاج أن يطير. | ونحتاج سقفًا. | يصير التنين أكبر من البيت.
  صعود طويل. | لماذا أحمل أنا التنين؟
  على القمة: يخاف المرتفعات. | سهلة! رفرف فقط! | الحافة قريبة. | التنين يخاف الطيران.
  الشرح صار عمليًا جدًا. | ليس هكذااا! | أسلوب جميل.
  زلة قدم، فينفتح جناحان. | أنت تطير! دجاجة شاطرة! | لا أريد أن أعرف! | التنين يطير لينقذ من ربّاه.
  حان الوداع. | تدفأ جيدًا وكُل فرسانك.
  يعود كل جمعة ليحمّص الخبز. | تحميص خفيف من فضلك. | وداعًا يا ستائر. | يعود التنين كل أسبوع للفطور.
