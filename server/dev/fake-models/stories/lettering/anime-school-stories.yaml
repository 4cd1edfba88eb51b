arabicTitle: حكايات المدرسة
en: |
  Monday.[ {hero} is late./ Late.] Again. | My toast and I can make it! | Class began an hour ago.
  Terrible news for the music club. | Win the festival or we close?! | We own one triangle.
  This calls for a flashback. | No time. Skip the flashback.
  Training. At dawn. On the roof. | Why is it always the roof? | The wind does my hair.
  Day 30. | I have mastered… the “ting”.
  A rival appears. | He has TWO triangles?! | Impossible.
  Backstage. | Was there a math thing? Nah.
  The big night. The power goes out. | Was that my solo? | That was the fuse.
  Five hundred people hold their breath. | Triangles need no power.
  One lantern. One note. Everyone sings. | This is my final form! | They’re weeping!
  The principal is moved. | He wants an encore. Of “ting”.
  The club is saved! Tomorrow: the math test. | It’s on WHAT? | Triangles.
de: |
  Montag. [{hero} ist wieder/Wieder] zu spät. | Mein Toast und ich schaffen das! | Es ist längst Pause.
  Schock für die Musik-AG. | Festival gewinnen oder Schluss?! | Wir haben eine Triangel.
  Zeit für eine Rückblende. | Keine Zeit. Überspringen.
  Training. Im Morgengrauen. Auf dem Dach. | Warum immer das Dach? | Da weht mein Haar so schön.
  Tag 30. | Ich beherrsche… das „Pling“.
  Ein Rivale erscheint. | Er hat ZWEI Triangeln?! | Unmöglich.
  Hinter der Bühne. | War was mit Mathe? Ach was.
  Der große Abend. Der Strom fällt aus. | War das mein Solo? | Das war die Sicherung.
  Fünfhundert Leute halten die Luft an. | Triangeln brauchen keinen Strom.
  Eine Laterne. Ein Ton. Alle singen mit. | Das ist meine wahre Kraft! | Sie weinen!
  Der Rektor ist gerührt. | Er will noch ein „Pling“.
  Die AG ist gerettet! Morgen: Mathetest. | Über WAS? | Dreiecke.
fr: |
  Lundi.[ {hero} est en/ En] retard. Encore. | Ma tartine et moi, on y sera ! | C’est déjà la récré.
  Coup dur pour le club de musique. | Gagner le festival ou fermer ?! | On a un triangle.
  Un flash-back s’impose. | Pas le temps. On le saute.
  Entraînement. À l’aube. Sur le toit. | Pourquoi toujours le toit ? | Pour les cheveux au vent.
  Jour 30. | Je maîtrise… le « ting ».
  Un rival apparaît. | Il a DEUX triangles ?! | Impossible.
  En coulisses. | Un truc en maths ? Mais non.
  Le grand soir. Panne de courant. | C’était mon solo ? | C’était le fusible.
  Cinq cents souffles retenus. | Un triangle, c’est sans fil.
  Une lanterne. Une note. Tous chantent. | Voici ma forme ultime ! | Ils pleurent !
  Le proviseur est ému. | Il veut un rappel. Du « ting ».
  Club sauvé ! Demain : contrôle de maths. | Sur QUOI ? | Les triangles.
es: |
  Lunes.[ {hero} llega tarde./ Tarde.] Otra vez. | ¡Mi tostada y yo llegaremos! | Ya es el recreo.
  Mazazo para el club de música. | ¡¿Ganar el festival o cerrar?! | Tenemos un triángulo.
  Esto pide un flashback. | No hay tiempo. Sáltalo.
  Entreno. Al alba. En la azotea. | ¿Por qué siempre la azotea? | Por el pelo al viento.
  Día 30. | Ya domino… el «tin».
  Aparece un rival. | ¡¿Tiene DOS triángulos?! | Imposible.
  Entre bastidores. | ¿Había algo de mates? Qué va.
  La gran noche. Se va la luz. | ¿Eso fue mi solo? | Fue el fusible.
  Quinientas personas sin respirar. | El triángulo no se enchufa.
  Un farol. Una nota. Todos cantan. | ¡Esta es mi forma final! | ¡Están llorando!
  El director se emociona. | Pide un bis. Del «tin».
  ¡Club salvado! Mañana: examen de mates. | ¿De QUÉ? | De triángulos.
it: |
  Lunedì.[ {hero} è in/ In] ritardo. Di nuovo. | Io e il toast ce la faremo! | È già l’intervallo.
  Brutto colpo per il club di musica. | O vinciamo o si chiude?! | Abbiamo un triangolo.
  Qui ci vuole un flashback. | Non c’è tempo. Saltalo.
  Allenamento. All’alba. Sul tetto. | Perché sempre il tetto? | Per i capelli al vento.
  Giorno 30. | Padroneggio… il «din».
  Appare un rivale. | Ha DUE triangoli?! | Impossibile.
  Dietro le quinte. | C’era matematica? Ma no.
  La grande sera. Salta la luce. | Era il mio assolo? | Era il fusibile.
  Cinquecento fiati sospesi. | Il triangolo va senza spina.
  Una lanterna. Una nota. Cantano tutti. | Ecco la mia forma finale! | Piangono!
  Il preside è commosso. | Vuole il bis. Del «din».
  Club salvo! Domani: compito di matematica. | Su COSA? | Il triangolo no!
pt: |
  Segunda.[ {hero} perde a hora./ Atraso.] De novo. | Eu e a torrada vamos chegar! | Já é o recreio.
  Bomba no clube de música. | Ou vencemos ou fecha?! | Temos um triângulo.
  Isso pede um flashback. | Sem tempo. Pula o flashback.
  Treino. De madrugada. No telhado. | Por que sempre no telhado? | Pelo cabelo ao vento.
  Dia 30. | Eu dominei… o “plim”.
  Surge um rival. | Ele tem DOIS triângulos?! | Impossível.
  Nos bastidores. | Tinha algo de matemática? Nah.
  A grande noite. A luz acaba. | Isso foi o meu solo? | Foi o fusível.
  Quinhentas pessoas sem respirar. | Triângulo não usa tomada.
  Uma lanterna. Uma nota. Todos cantam. | Esta é minha forma final! | Estão chorando!
  O diretor se emociona. | Ele quer bis. Do “plim”.
  Clube salvo! Amanhã: prova de matemática. | Sobre O QUÊ? | Triângulos.
ja: |
  月曜日。[{hero}、/]また遅刻。 | いっけなーい、遅刻！ | もう2限だよ。
  音楽部に悲報。 | 優勝しないと廃部！？ | 楽器、トライアングルだけ。
  ここで回想シーン。 | 尺がない。カットで。
  夜明けの屋上で特訓。 | なんで毎回屋上？ | 髪がなびくから。
  30日目。 | 会得した…「チーン」を。
  ライバル登場。 | 二刀流だと！？ | ばかな。
  舞台裏。 | 数学、何かあったっけ？
  本番。そして停電。 | 今の、ソロのせい？ | ブレーカーだよ。
  500人が息をのむ。 | この楽器に電気はいらない。
  ちょうちんと一音。全校が歌いだす。 | これが最終形態だ！ | みんな泣いてる！
  校長も感動。 | もう一度チーンをって。
  廃部回避！明日は数学のテスト。 | 範囲どこ！？ | 三角形。
ko: |
  월요일. [{hero}, /]또 지각. | 토스트야, 달리자! | 벌써 2교시야.
  음악부에 날벼락. | 우승 못 하면 폐부?! | 악기는 트라이앵글뿐.
  여기서 회상 장면. | 분량 없어. 넘겨.
  새벽 옥상 특훈. | 왜 맨날 옥상이야? | 머리가 날리잖아.
  30일째. | 터득했다… “땡”을.
  라이벌 등장. | 두 개를 친다고?! | 말도 안 돼.
  무대 뒤. | 수학 뭐 있었나? 설마.
  공연 당일, 정전. | 내 솔로 때문이야? | 두꺼비집이야.
  500명이 숨을 죽인다. | 이 악기는 전기 안 써.
  등불 하나, 음 하나. 전교생 떼창. | 이게 내 최종 형태다! | 다들 울어!
  교장 선생님도 감동. | “땡” 앙코르래.
  동아리는 살았다! 내일은 수학 시험. | 범위가 어딘데?! | 삼각형.
ar: |
  صباح الأحد. تأخير جديد[ يا {hero}/]. | أنا وشطيرتي سنلحق! | بدأت الفسحة. | ركض إلى المدرسة بين أزهار الكرز.
  خبر صادم لنادي الموسيقى. | الفوز أو الإغلاق؟! | عندنا مثلث واحد. | النادي مهدد ما لم يفز بالمهرجان.
  حان وقت الذكريات. | لا وقت. نتخطاها.
  تدريب. فجرًا. على السطح. | لماذا السطح دائمًا؟ | ليطير الشعر. | تدريب درامي فوق السطح.
  اليوم الثلاثون. | أتقنت أخيرًا… «تن».
  يظهر منافس. | معه مثلثان؟! | مستحيل.
  خلف الكواليس. | هل عندنا رياضيات؟ لا أظن.
  الليلة الكبرى. تنقطع الكهرباء. | هل هذا بسبب عزفي؟ | بسبب القاطع. | تنقطع الكهرباء على المسرح.
  خمسمئة شخص يحبسون أنفاسهم. | المثلث لا يحتاج كهرباء.
  فانوس ونغمة واحدة. والكل يغني. | هذه قوتي الحقيقية! | إنهم يبكون! | المدرسة كلها تغني على ضوء الفانوس.
  المدير متأثر. | يريد «تن» مرة أخرى.
  نجا النادي! وغدًا امتحان الرياضيات. | في أي درس؟! | المثلثات. | ينجو النادي ويبقى الامتحان.
