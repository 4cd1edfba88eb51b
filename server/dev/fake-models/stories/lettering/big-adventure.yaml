arabicTitle: المغامرة الكبرى
en: |
  [{hero} finds a/A] treasure map! | Pack only the essentials! | Forty sandwiches. Done.
  Ten minutes into the expedition. | We’re down to one sandwich.
  The bridge has seen better days. | It’s mostly air! | Step on the mostly.
  Halfway across. | I looked down. It’s still there.
  A monkey steals the map. | Map costs one sandwich. | Daylight robbery.
  A painful goodbye. | I’ll never forget you, cheddar.
  The lost temple. | No traps at all! How odd. | What clicked?
  The temple has a very fast boulder. | Why is it always round?! | Less talk, more legs!
  The boulder rolls on. | It took the stairs. Rude.
  In the chest: a mirror. | The treasure was… us? | I’d have taken cash.
  A moment of deep reflection. | Hang on. Is that frame gold? | Lift with the knees.
  The gold frame pays for lunch. | Want to buy another map? | How many sandwiches?
de: |
  [{hero} findet eine/Eine] Schatzkarte! | Nur das Nötigste einpacken! | Vierzig Stullen. Fertig.
  Zehn Minuten nach dem Aufbruch. | Es ist noch eine Stulle da.
  Die Brücke hatte bessere Tage. | Die ist ja fast nur Luft! | Auf das „fast“ treten.
  Auf halbem Weg. | Unten ist immer noch unten.
  Ein Affe klaut die Karte. | Karte kostet eine Stulle. | Wucher.
  Ein schwerer Abschied. | Ich vergesse dich nie, Gouda.
  Der verlorene Tempel. | Gar keine Fallen. Komisch. | Was hat geklickt?
  Der Tempel hat einen flotten Felsen. | Warum sind die immer rund?! | Weniger reden, mehr Beine!
  Der Felsen rollt weiter. | Der kann sogar Treppen.
  In der Truhe: ein Spiegel. | Der Schatz sind… wir? | Bar wäre mir lieber.
  Zeit zum Reflektieren. | Moment. Ist der Rahmen Gold? | Aus den Knien heben.
  Der Goldrahmen zahlt das Essen. | Noch eine Karte gefällig? | Wie viele Stullen?
fr: |
  [{hero} trouve une/Une] carte au trésor ! | On n’emporte que l’essentiel ! | Quarante sandwichs. Fait.
  Dix minutes après le départ. | Il reste un sandwich.
  Le pont a connu des jours meilleurs. | C’est presque que du vide ! | Marcher sur le presque.
  À mi-chemin. | Le vide est toujours là.
  Un singe vole la carte. | La carte, c’est un sandwich. | C’est du vol.
  Des adieux déchirants. | Adieu, jambon-beurre.
  Le temple perdu. | Aucun piège ! Bizarre. | C’était quoi, ce clic ?
  Le temple a un rocher très rapide. | Pourquoi toujours rond ?! | Moins de mots, plus de jambes !
  Le rocher poursuit sa route. | Il prend même l’escalier.
  Dans le coffre : un miroir. | Le trésor, c’était… nous ? | Je préférais un chèque.
  Un instant de réflexion. | Dis, le cadre est en or ? | On plie les genoux.
  Le cadre en or paie le déjeuner. | Une autre carte, ça vous dit ? | Combien de sandwichs ?
es: |
  ¡[{hero} encuentra un/Un] mapa del tesoro! | ¡Solo lo imprescindible! | Cuarenta bocadillos. Listo.
  A los diez minutos de salir. | Queda un bocadillo.
  El puente tuvo días mejores. | ¡Es casi todo aire! | Hay que pisar el «casi».
  A medio camino. | Miré abajo. Sigue ahí.
  Un mono roba el mapa. | El mapa vale un bocadillo. | Qué atraco.
  Una dura despedida. | Nunca te olvidaré, queso.
  El templo perdido. | ¡Ni una trampa! Qué raro. | ¿Y ese clic?
  El templo tiene una roca muy veloz. | ¡¿Por qué siempre redonda?! | ¡Menos charla, más piernas!
  La roca sigue rodando. | Hasta baja escaleras.
  En el cofre: un espejo. | ¿El tesoro era… esta cara? | Prefería efectivo.
  Un momento de reflexión. | Oye, ¿el marco es de oro? | Dobla las rodillas.
  El marco de oro paga la comida. | ¿Les interesa otro mapa? | ¿Cuántos bocadillos?
it: |
  [{hero} trova una/Una] mappa del tesoro! | Portiamo solo l’essenziale! | Quaranta panini. Fatto.
  Dieci minuti dopo la partenza. | È rimasto un panino.
  Il ponte ha visto giorni migliori. | È quasi tutto aria! | Si cammina sul «quasi».
  A metà strada. | Il vuoto è ancora lì.
  Una scimmia ruba la mappa. | La mappa costa un panino. | È una rapina.
  Un addio straziante. | Non ti scorderò, mortadella.
  Il tempio perduto. | Niente trappole! Strano. | Cos’era quel clic?
  Il tempio ha un masso velocissimo. | Perché sempre rotondi?! | Meno parole, più gambe!
  Il masso tira dritto. | Fa pure le scale.
  Nel forziere: uno specchio. | Il tesoro eravamo… noi? | Preferivo contanti.
  Un momento di riflessione. | Ehi, la cornice è d’oro? | Piega le ginocchia.
  La cornice d’oro paga il pranzo. | Vi interessa un’altra mappa? | Quanti panini?
pt: |
  [{hero} acha um/Um] mapa do tesouro! | Vamos levar só o essencial! | Quarenta sanduíches. Pronto.
  Dez minutos de expedição. | Sobrou um sanduíche.
  A ponte já viu dias melhores. | É quase só ar! | É só pisar no “quase”.
  No meio do caminho. | Olhei pra baixo. Continua lá.
  Um macaco rouba o mapa. | O mapa custa um sanduíche. | Que assalto.
  Uma dura despedida. | Nunca te esquecerei, queijo.
  O templo perdido. | Nenhuma armadilha! Estranho. | Que clique foi esse?
  O templo tem uma pedra bem rápida. | Por que sempre redonda?! | Menos papo, mais perna!
  A pedra segue rolando. | Ela até desce escada.
  No baú: um espelho. | O tesouro era… a gente? | Eu preferia em dinheiro.
  Um momento de reflexão. | Peraí, a moldura é de ouro? | Dobra os joelhos.
  A moldura de ouro paga o almoço. | Vai mais um mapa aí? | Quantos sanduíches?
ja: |
  [{hero}、/]宝の地図を発見！ | 荷物は最小限で！ | おにぎり40個。
  出発から10分。 | おにぎり、残り1個。
  年季の入ったつり橋。 | ほぼ空気なんだけど！ | 板を踏めば平気。
  橋の真ん中。 | 下を見た。まだあった。
  サルが地図を奪った。 | 地図はおにぎり1個ね。 | ぼったくりだ。
  つらい別れ。 | 忘れないよ、ツナマヨ。
  失われた神殿。 | ワナがないね。 | 今の音、何？
  神殿名物、速い大岩。 | なんで毎回丸いの！？ | 口より足！
  岩は転がり続ける。 | 階段も使えるんだ。
  宝箱の中には、鏡。 | 宝は…自分ってこと？ | 現金がよかった。
  しみじみと見つめる。 | 待って、枠は金？ | 持って帰ろう。
  金の枠でごちそうした。 | 次の地図、買う？ | おにぎり何個？
ko: |
  [{hero}, /]보물 지도 발견! | 꼭 필요한 것만 챙겨! | 김밥 마흔 줄.
  출발 10분 뒤. | 김밥 한 줄 남았어.
  다리가 많이 낡았다. | 거의 공기잖아! | 나머지를 밟아.
  다리 한가운데. | 아래를 봤어. 아직 있어.
  원숭이가 지도를 훔쳤다. | 지도는 김밥 한 줄. | 바가지다.
  가슴 아픈 이별. | 잊지 않을게, 참치마요.
  잃어버린 신전. | 함정이 하나도 없네. | 방금 뭔 소리야?
  신전 명물, 빠른 바위. | 왜 맨날 둥글어?! | 입 말고 다리!
  바위는 계속 구른다. | 계단도 타네.
  상자 속에는 거울. | 보물이… 우리라고? | 현금이 좋은데.
  깊은 성찰의 시간. | 잠깐, 테두리 금이야? | 들고 가자.
  금테로 한턱냈다. | 지도 하나 더 살래? | 김밥 몇 줄인데?
ar: |
  خريطة كنز[ بين يدي {hero}/]! | نأخذ الضروري فقط! | أربعون شطيرة. تم. | خريطة كنز تسقط من كتاب قديم.
  بعد عشر دقائق من الانطلاق. | بقيت شطيرة واحدة.
  الجسر رأى أيامًا أفضل. | معظمه هواء! | نمشي على الباقي. | عبور جسر حبال شبه فارغ.
  في منتصف الجسر. | نظرت للأسفل. ما زال هناك.
  قرد يسرق الخريطة. | الخريطة بشطيرة. | هذا ابتزاز. | قرد يبادل الخريطة بآخر شطيرة.
  وداع مؤلم. | لن أنساك يا فلافل.
  المعبد المفقود. | لا فخاخ أبدًا! غريب. | ما هذه التكة؟
  في المعبد صخرة سريعة جدًا. | لماذا هي مستديرة دائمًا؟! | كلام أقل، ركض أكثر! | صخرة تتدحرج في المعبد.
  الصخرة تواصل طريقها. | وتنزل الدرج أيضًا.
  في الصندوق: مرآة. | الكنز هو… نحن؟ | كنت أفضّل النقد. | في الصندوق مرآة فقط.
  لحظة تأمل. | مهلًا، هل الإطار ذهب؟ | لنحمله.
  الإطار الذهبي يدفع ثمن الغداء. | هل تشترون خريطة أخرى؟ | بكم شطيرة؟ | الإطار الذهبي يشتري غداء للقرد.
