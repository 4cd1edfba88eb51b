arabicTitle: أعز الأصدقاء
en: |
  [{hero}’s/The] perfect picnic. | I even counted the grapes. | Twice.
  A shadow falls. | Don’t make eye contact.
  A goose takes the basket. | That’s our lunch! | Was.
  Negotiations begin. | Take me, but leave the cheese! | No deal.
  The chase goes through a market. | Sorry! Nice melons! Sorry!
  Then a wedding. Then a fountain. | I think I caught the bouquet! | I caught a fish.
  The goose does a victory lap. | Now it’s just showing off.
  It could be worse. | At least it isn’t raining. | Had to say it.
  Dinner options are reviewed. | Is grass a salad? | It is today.
  One dry cookie turns up. | Best friends always share. | Mine is the big half.
  Someone is watching. | Don’t. Make. Eye. Contact.
  The goose has been in every photo since. | Everybody say “cheese”! | Ate it.
de: |
  Das perfekte Picknick[ von {hero}/]. | Ich hab die Trauben gezählt. | Zweimal.
  Ein Schatten fällt. | Bloß kein Blickkontakt.
  Eine Gans nimmt den Korb. | Das ist unser Essen! | War.
  Die Verhandlung beginnt. | Nimm mich, nicht den Käse! | Abgelehnt.
  Die Jagd führt über den Markt. | Pardon! Schöne Melonen! Pardon!
  Durch eine Hochzeit. In den Brunnen. | Ich hab den Brautstrauß! | Ich einen Fisch.
  Die Gans dreht eine Ehrenrunde. | Jetzt gibt sie nur noch an.
  Es könnte schlimmer sein. | Wenigstens regnet es nicht. | Musste das sein?
  Ein Blick in die Speisekarte. | Zählt Gras als Salat? | Heute schon.
  Ein trockener Keks taucht auf. | Wahre Freundschaft teilt. | Ich nehm die große Hälfte.
  Jemand schaut zu. | Kein. Blick. Kontakt.
  Seitdem ist die Gans auf jedem Foto. | Und alle: „Käse“! | Ist alle.
fr: |
  Le pique-nique parfait[ de {hero}/]. | J’ai même compté les raisins. | Deux fois.
  Une ombre approche. | Ne croise pas son regard.
  Une oie prend le panier. | C’est notre déjeuner ! | C’était.
  On négocie. | Prends-moi, mais pas le brie ! | Non.
  La poursuite traverse un marché. | Pardon ! Beaux melons ! Pardon !
  Puis un mariage. Puis une fontaine. | J’ai attrapé le bouquet ! | Et moi, un poisson.
  L’oie fait un tour d’honneur. | Là, elle frime.
  Ça pourrait être pire. | Au moins, il ne pleut pas. | Il fallait le dire…
  On étudie le menu. | L’herbe, c’est de la salade ? | Ce soir, oui.
  Il reste un biscuit sec. | L’amitié, ça se partage. | À moi la grosse moitié.
  Quelqu’un observe. | Ne. Croise. Pas. Son. Regard.
  Depuis, l’oie est sur chaque photo. | Dites « fromage » ! | Je l’ai fini.
es: |
  El pícnic perfecto[ de {hero}/]. | Hasta conté las uvas. | Dos veces.
  Se acerca una sombra. | No lo mires a los ojos.
  Un ganso se lleva la cesta. | ¡Es nuestra comida! | Era.
  Empieza la negociación. | ¡Llévame a mí, no al queso! | No hay trato.
  La persecución cruza un mercado. | ¡Perdón! ¡Qué melones! ¡Perdón!
  Luego una boda. Luego una fuente. | ¡Creo que atrapé el ramo! | Yo, un pez.
  El ganso da la vuelta de honor. | Ya es pura chulería.
  Podría ser peor. | Al menos no llueve. | Había que decirlo…
  Se estudia el menú. | ¿El césped es ensalada? | Hoy sí.
  Aparece una galleta seca. | La amistad es compartir. | Me pido la mitad grande.
  Alguien observa. | No. Lo. Mires.
  Desde entonces sale en todas las fotos. | ¡Digan «queso»! | Me lo comí.
it: |
  Il picnic perfetto[ di {hero}/]. | Ho contato pure gli acini. | Due volte.
  Cala un’ombra. | Non guardarla negli occhi.
  Un’oca prende il cestino. | È il nostro pranzo! | Era.
  Si tratta. | Prendi me, non il formaggio! | Niente da fare.
  L’inseguimento passa dal mercato. | Scusi! Bei meloni! Scusi!
  Poi un matrimonio. Poi una fontana. | Ho preso il bouquet! | Io un pesce.
  L’oca fa il giro d’onore. | Ora se la tira e basta.
  Potrebbe andare peggio. | Almeno non piove. | Bisognava dirlo, eh?
  Si studia il menù. | L’erba vale come insalata? | Oggi sì.
  Spunta un biscotto asciutto. | L’amicizia è dividere. | A me la metà grande.
  Qualcuno osserva. | Non. Guardarla.
  Da allora l’oca è in ogni foto. | Dite «formaggio»! | L’ho finito.
pt: |
  O piquenique perfeito[ de {hero}/]. | Contei até as uvas. | Duas vezes.
  Surge uma sombra. | Não olha nos olhos dele.
  Um ganso leva a cesta. | É o nosso almoço! | Era.
  Começa a negociação. | Me leva, mas deixa o queijo! | Nada feito.
  A perseguição cruza a feira. | Licença! Belo melão! Licença!
  Um casamento. Um chafariz. | Acho que peguei o buquê! | Eu peguei um peixe.
  O ganso dá a volta olímpica. | Agora é só exibição.
  Podia ser pior. | Pelo menos não chove. | Tinha que falar…
  Hora de ver o cardápio. | Grama conta como salada? | Hoje conta.
  Aparece um biscoito seco. | Amizade é dividir. | A metade maior é minha.
  Alguém observa. | Não. Olha. Pra. Ele.
  Desde então, ele sai em toda foto. | Digam “queijo”! | Já comi.
ja: |
  [{hero}の/]完璧なピクニック。 | ブドウの粒まで数えた。 | しかも2回。
  忍び寄る影。 | 目を合わせちゃだめ。
  ガチョウがカゴを奪った。 | うちのお弁当！ | だった、な。
  交渉開始。 | チーズだけは返して！ | 断る。
  追跡は市場を抜け… | すみません！いいメロン！
  結婚式を抜け、噴水へ。 | ブーケ取っちゃった！ | こっちは魚。
  ガチョウ、ウイニングラン。 | 完全に煽ってる。
  まだ最悪ではない。 | 雨じゃないだけマシ。 | 言っちゃった。
  夕食の検討。 | 芝生ってサラダ？ | 今日はね。
  無事なクッキーが1枚。 | 親友なら半分こ。 | 大きいほう、もらう。
  視線を感じる。 | 目を、合わせ、ないで。
  以来、どの写真にもガチョウがいる。 | はい、チーズ！ | もう食べた。
ko: |
  [{hero}의 /]완벽한 소풍. | 포도알까지 세어 왔어. | 두 번이나.
  그림자가 드리운다. | 눈 마주치지 마.
  거위가 바구니를 챙긴다. | 우리 점심이야! | 이었지.
  협상 시작. | 치즈만은 놓고 가! | 거절한다.
  추격은 시장을 지나… | 죄송! 멜론 좋네요!
  결혼식장을 지나 분수로. | 나 부케 받았어! | 난 물고기.
  거위의 우승 세리머니. | 이젠 약 올리네.
  최악은 아니다. | 비는 안 오잖아. | 그 말을 왜 해.
  저녁 메뉴 검토. | 잔디도 샐러드야? | 오늘은.
  안 젖은 쿠키 하나 발견. | 절친은 반씩이지. | 큰 쪽은 내 거.
  누군가 보고 있다. | 눈. 마주치지. 마.
  그 뒤로 모든 사진에 거위가 있다. | 다 같이, 치즈! | 내가 먹었어.
ar: |
  نزهة مثالية[ من إعداد {hero}/]. | حتى العنب عددته. | مرتين. | نزهة مخططة حتى آخر حبة عنب.
  يقترب ظل. | ممنوع النظر في عينيها.
  إوزة تأخذ السلة. | هذا غداؤنا! | كان. | إوزة تسرق السلة.
  تبدأ المفاوضات. | خذيني واتركي الجبن! | مرفوض.
  المطاردة تعبر السوق. | عفوًا! بطيخ رائع! عفوًا!
  ثم حفل زفاف. ثم نافورة. | أمسكت باقة العروس! | وأنا سمكة. | تنتهي المطاردة في النافورة.
  الإوزة تحتفل بالفوز. | صارت تستعرض.
  كان يمكن أن يكون أسوأ. | على الأقل لا مطر. | ليتها لم تُقل. | ثم يهطل المطر.
  نراجع قائمة العشاء. | هل العشب سلطة؟ | اليوم نعم.
  تظهر بسكويتة جافة. | الصداقة مشاركة. | لي النصف الأكبر. | بسكويتة واحدة للجميع.
  هناك من يراقب. | ممنوع. النظر. إليها.
  ومن يومها والإوزة في كل صورة. | قولوا «جبن»! | أكلته. | تنضم الإوزة إلى الشلة.
