arabicTitle: طاقم الفضاء
en: |
  One rule[, {hero}/]: don’t press the red button. | This red button? | Define “press”.
  Ten, nine… never mind. | My stomach is still on Earth!
  Earth looks lovely from here. | There goes my sandwich. | It’s in a better place.
  Mission control calls. | Tell them we’re not home. | Wrong number!
  Asteroids. | Left! No, the other left!
  A textbook landing. Upside down. | One small step for… ow. | Nailed it.
  The manual is consulted. | It says “we told you so”.
  No fuel. A hundred aliens close in. | We taste terrible! | Take me to your soda.
  First contact. | Careful. It’s fizzy. | Why is it swelling?
  One alien. One soda. One mighty burp. | We have liftoff! | Smells like lemon.
  Science will want details. | We’ll say “natural gas”.
  Home. Lesson learned. | Ooh, a blue button! | I’ll get the soda.
de: |
  Eine Regel[, {hero}/]: nie den roten Knopf drücken. | Diesen roten Knopf? | Was heißt schon „drücken“.
  Zehn, neun… ach, egal. | Mein Magen ist noch unten!
  Die Erde ist schön von hier oben. | Da schwebt mein Pausenbrot. | Es ist jetzt frei.
  Die Bodenstation ruft an. | Sag, wir sind nicht da. | Falsch verbunden!
  Asteroiden. | Links! Das andere Links!
  Bilderbuchlandung. Kopfüber. | Ein kleiner Schritt für… au. | Passt.
  Ein Blick ins Handbuch. | Da steht „selber schuld“.
  Tank leer. Hundert Aliens rücken an. | Wir schmecken scheußlich! | Bringt mich zu eurer Limo.
  Erstkontakt. | Vorsicht, mit Sprudel. | Warum bläht es sich?
  Ein Alien. Eine Limo. Ein Riesenrülpser. | Wir heben ab! | Riecht nach Zitrone.
  Die Forschung wird Fragen haben. | Wir sagen „Biogas“.
  Daheim. Lektion gelernt. | Oh, ein blauer Knopf! | Ich hol die Limo.
fr: |
  Une règle[, {hero}/] : pas le bouton rouge. | Ce bouton rouge-là ? | À peine effleuré.
  Dix, neuf… trop tard. | Mon estomac est resté en bas !
  La Terre est belle, vue d’ici. | Et voilà mon goûter qui part. | Il est libre.
  La base appelle. | Dis qu’on n’est pas là. | Faux numéro !
  Astéroïdes. | À gauche ! L’autre gauche !
  Atterrissage parfait. À l’envers. | Un petit pas pour… aïe. | Impeccable.
  On consulte le manuel. | « On vous l’avait dit. »
  Panne sèche. Cent aliens approchent. | On a très mauvais goût ! | Menez-moi à votre soda.
  Premier contact. | Attention, ça pétille. | Pourquoi il gonfle ?
  Un alien. Un soda. Un rot colossal. | Décollage ! | Ça sent le citron.
  La science voudra des détails. | On dira « gaz naturel ».
  De retour. Leçon retenue. | Oh, un bouton bleu ! | Je prends du soda.
es: |
  Una regla[, {hero}/]: no pulsar el botón rojo. | ¿Este botón rojo? | Define «pulsar».
  Diez, nueve… da igual. | ¡Mi estómago sigue abajo!
  Qué bonita es la Tierra desde aquí. | Ahí va mi merienda. | Ahora es libre.
  Llama la base. | Di que no estamos. | ¡Se equivoca!
  Asteroides. | ¡Izquierda! ¡La otra izquierda!
  Aterrizaje de manual. Del revés. | Un pequeño paso para… ay. | Bordado.
  Se consulta el manual. | Pone «te lo dije».
  Sin combustible. Cien alienígenas se acercan. | ¡Sabemos fatal! | Llévame ante tu refresco.
  Primer contacto. | Cuidado, tiene gas. | ¿Por qué se hincha?
  Un alien. Un refresco. Un eructo épico. | ¡Despegamos! | Huele a limón.
  La ciencia pedirá detalles. | Diremos «gas natural».
  En casa. Lección aprendida. | ¡Anda, un botón azul! | Voy por el refresco.
it: |
  Una regola[, {hero}/]: mai il pulsante rosso. | Questo pulsante rosso? | L’ho solo sfiorato.
  Dieci, nove… lasciamo stare. | Il mio stomaco è ancora giù!
  Che bella la Terra da quassù. | Ecco che parte la merenda. | Ora è libera.
  Chiama la base. | Di’ che non ci siamo. | Ha sbagliato numero!
  Asteroidi. | A sinistra! L’altra sinistra!
  Atterraggio da manuale. Sottosopra. | Un piccolo passo per… ahi. | Perfetto.
  Si consulta il manuale. | Dice «te l’avevo detto».
  A secco. Cento alieni si avvicinano. | Abbiamo un pessimo sapore! | Portatemi dalla gassosa.
  Primo contatto. | Piano, è frizzante. | Perché si gonfia?
  Un alieno. Una gassosa. Un rutto epico. | Decollo! | Sa di limone.
  La scienza vorrà i dettagli. | Diremo «gas naturale».
  A casa. Lezione imparata. | Uh, un pulsante blu! | Prendo la gassosa.
pt: |
  Uma regra[, {hero}/]: não apertar o botão vermelho. | Este botão vermelho? | Defina “apertar”.
  Dez, nove… deixa pra lá. | Meu estômago ficou na Terra!
  A Terra é linda daqui. | Lá vai o meu lanche. | Agora ele é livre.
  A base está ligando. | Diz que a gente saiu. | Foi engano!
  Asteroides. | Esquerda! A outra esquerda!
  Pouso perfeito. De ponta-cabeça. | Um pequeno passo para… ai. | Nota dez.
  Consulta ao manual. | Está escrito “eu avisei”.
  Tanque vazio. Cem ETs se aproximam. | Nosso gosto é horrível! | Leve-me ao seu refri.
  Primeiro contato. | Cuidado, tem gás. | Por que ele inchou?
  Um ET. Um refri. Um arroto épico. | Decolamos! | Cheiro de limão.
  A ciência vai querer detalhes. | Vamos dizer “gás natural”.
  Em casa. Lição aprendida. | Olha, um botão azul! | Vou pegar o refri.
ja: |
  [{hero}、/]赤いボタンは押さないこと。 | この赤いの？ | もう押してる。
  10、9…以下略。 | 胃が地球に残ってる！
  地球は青かった。 | おやつが旅立っていく。 | 星になったね。
  管制室から着信。 | 留守って言って。 | 番号違いです！
  小惑星帯。 | 左！そっちじゃない左！
  見事な着陸。上下逆さま。 | 小さな一歩…痛っ。 | 満点。
  説明書を読む。 | 「だから言ったのに」
  燃料ゼロ。宇宙人100人が迫る。 | おいしくないよ！ | ソーダ、クダサイ。
  未知との遭遇。 | 炭酸、強めだよ。 | ふくらんでない？
  宇宙人、ソーダ、特大のゲップ。 | 発射成功！ | レモンの香り。
  学会にはどう説明するか。 | 「天然ガス」でいこう。
  無事帰還。もう懲りた。 | あ、青いボタン！ | ソーダ持ってくる。
ko: |
  [{hero}, /]빨간 버튼은 누르지 말 것. | 이 빨간 거? | 벌써 눌렀네.
  10, 9… 이하 생략. | 내 위장은 아직 지구야!
  지구는 참 아름답다. | 내 간식이 떠나간다. | 별이 됐구나.
  관제소에서 전화가 온다. | 없다고 해. | 잘못 거셨어요!
  소행성 지대. | 왼쪽! 그 왼쪽 말고!
  완벽한 착륙. 거꾸로. | 작은 한 걸음… 아야. | 만점.
  설명서를 펼친다. | “그러게 뭐랬어”래.
  연료 바닥. 외계인 백 명이 다가온다. | 우리 맛없어요! | 사이다를 달라.
  첫 접촉. | 조심해, 톡 쏴. | 왜 부풀지?
  외계인, 사이다, 초대형 트림. | 발사 성공! | 레몬 향이네.
  학계에는 뭐라고 할까. | “천연가스”라고 하자.
  무사 귀환. 교훈을 얻었다. | 어, 파란 버튼이다! | 사이다 챙길게.
ar: |
  قاعدة واحدة[ يا {hero}/]: الزر الأحمر ممنوع. | هذا الزر الأحمر؟ | مجرد لمسة. | يُضغط الزر الأحمر الممنوع.
  عشرة، تسعة… لا داعي. | معدتي ما زالت على الأرض!
  ما أجمل الأرض من هنا. | ها هي شطيرتي تطير. | صارت حرة. | الوجبات تسبح في الفضاء.
  اتصال من القاعدة. | لسنا في البيت. | الرقم خطأ!
  كويكبات. | يسار! اليسار الآخر!
  هبوط مثالي. بالمقلوب. | خطوة صغيرة لل… آخ. | ممتاز. | هبوط مقلوب على كوكب بنفسجي.
  نراجع الدليل. | مكتوب «قلنا لكم».
  نفد الوقود. مئة فضائي يقتربون. | طعمنا سيئ جدًا! | خذوني إلى الصودا. | الفضائيون يحاصرون الطاقم.
  أول لقاء. | بهدوء، إنها غازية. | لماذا ينتفخ؟
  فضائي وصودا وتجشؤ عظيم. | انطلقنا! | رائحة ليمون. | تجشؤ واحد يعيد الصاروخ.
  العلماء سيطلبون التفاصيل. | سنقول «غاز طبيعي».
  عدنا. وتعلمنا الدرس. | أوه، زر أزرق! | سأحضر الصودا. | هبوط سليم، وزر أزرق ينتظر.
