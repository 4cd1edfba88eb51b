en: |
  The next morning. | Glad that’s all over. | Don’t turn around. | Just when it is all over, an old acquaintance turns up.
  Someone follows them home. | Walk faster. Look busy. | Too late.
  The guest moves in. | That’s my side of the sofa! | Was. | The guest moves in and takes the sofa.
  Day 40. | That was my toothbrush.
  One parcel to the South Pole, please. | Bye! No need to write! | Express. | The guest is mailed to the South Pole.
  Peace at last. | Listen to that. Nothing.
  So much peace. | The sofa is too big now. | I noticed.
  One week later. | I do not miss anyone. | It’s just dust. | The house is much too quiet.
  The search begins. | Come back! We have snacks!
  Return to sender. | You came back! | With postage due. | The parcel comes back, to everyone’s joy.
  It is made official. | Family is always welcome. | Careful…
  The guest is back, and has told Mom. | And… how long is she staying? | We need a bigger box. | The guest comes home, and brings a very large mother.
de: |
  Am nächsten Morgen. | Gut, dass das vorbei ist. | Dreh dich nicht um. | Kaum ist alles vorbei, taucht ein alter Bekannter auf.
  Jemand kommt mit nach Hause. | Schneller. Unauffällig. | Zu spät.
  Der Gast zieht ein. | Das ist meine Sofaecke! | War. | Der Gast zieht ein und belegt das Sofa.
  Tag 40. | Das war meine Zahnbürste.
  Ein Paket zum Südpol, bitte. | Tschüss! Schreib nicht! | Per Express. | Der Gast wird zum Südpol verschickt.
  Endlich Ruhe. | Hör mal. Nichts.
  So viel Ruhe. | Das Sofa ist zu groß. | Stimmt.
  Eine Woche später. | Ich vermisse niemanden. | Ist nur Staub. | Im Haus ist es viel zu still.
  Die Suche beginnt. | Komm zurück! Es gibt Kekse!
  Zurück an den Absender. | Du bist wieder da! | Mit Nachporto. | Zur Freude aller kommt das Paket zurück.
  Jetzt ist es offiziell. | Familie ist willkommen. | Vorsicht…
  Der Gast ist zurück. Mit Mama. | Und wie lange bleibt sie? | Größerer Karton? | Der Gast kommt heim und bringt eine riesige Mutter mit.
fr: |
  Le lendemain matin. | Ouf, c’est enfin fini. | Ne te retourne pas. | Tout semble fini quand une vieille connaissance surgit.
  Quelqu’un suit jusqu’à la maison. | Plus vite. L’air de rien. | Trop tard.
  L’invité s’installe. | C’est mon coin de canapé ! | C’était. | L’invité s’installe et prend le canapé.
  Jour 40. | C’était ma brosse à dents.
  Un colis pour le pôle Sud. | Salut ! N’écris pas ! | En express. | L’invité est expédié au pôle Sud.
  Enfin la paix. | Écoute ça. Rien.
  Tant de paix. | Ce canapé est trop grand. | J’ai vu.
  Une semaine plus tard. | Personne ne me manque. | C’est la poussière. | La maison est bien trop calme.
  Les recherches commencent. | Reviens ! Il y a du gâteau !
  Retour à l’expéditeur. | Te revoilà ! | En port dû. | Le colis revient, pour la joie de tous.
  C’est officiel. | La famille est la bienvenue. | Attention…
  L’invité est de retour. Avec maman. | Et elle reste longtemps ? | Un plus gros carton ? | L’invité rentre, avec une mère immense.
es: |
  A la mañana siguiente. | Por fin se acabó todo. | No te gires. | Cuando todo ha acabado, aparece un viejo conocido.
  Alguien los sigue a casa. | Más rápido. Disimula. | Tarde.
  El invitado se instala. | ¡Ese es mi lado del sofá! | Era. | El invitado se instala y ocupa el sofá.
  Día 40. | Ese era mi cepillo.
  Un paquete al Polo Sur, por favor. | ¡Adiós! ¡No escribas! | Urgente. | El invitado es enviado al Polo Sur.
  Por fin, paz. | Escucha eso. Nada.
  Cuánta paz. | Ahora sobra sofá. | Ya lo veo.
  Una semana después. | No extraño a nadie. | Es solo polvo. | La casa está demasiado tranquila.
  Empieza la búsqueda. | ¡Vuelve! ¡Hay galletas!
  Devuelto al remitente. | ¡Has vuelto! | A portes debidos. | El paquete vuelve, para alegría de todos.
  Ya es oficial. | La familia es bienvenida. | Cuidado…
  El invitado ha vuelto. Con mamá. | ¿Y se queda mucho? | Otra caja. Más grande. | El invitado vuelve con una madre enorme.
it: |
  La mattina dopo. | Meno male, è finita. | Non voltarti. | Quando tutto sembra finito, spunta una vecchia conoscenza.
  Qualcuno li segue fino a casa. | Più in fretta. Fischietta. | Troppo tardi.
  L’ospite si sistema. | È il mio lato del divano! | Era. | L’ospite si sistema e occupa il divano.
  Giorno 40. | Era il mio spazzolino.
  Un pacco per il Polo Sud, grazie. | Ciao! Non scrivere! | Espresso. | L’ospite viene spedito al Polo Sud.
  Finalmente pace. | Senti? Niente.
  Quanta pace. | Il divano è troppo grande. | Già.
  Una settimana dopo. | Non mi manca nessuno. | È solo polvere. | La casa è troppo silenziosa.
  Partono le ricerche. | Torna! Ci sono i biscotti!
  Rispedito al mittente. | Sei di nuovo qui! | Con sovrattassa. | Il pacco torna, per la gioia di tutti.
  Ora è ufficiale. | La famiglia è benvenuta. | Attenzione…
  L’ospite è tornato. Con la mamma. | E quanto si ferma? | Serve più cartone. | L’ospite torna con una mamma enorme.
pt: |
  Na manhã seguinte. | Ainda bem que acabou. | Não olhe para trás. | Quando tudo acaba, surge um velho conhecido.
  Alguém os segue até em casa. | Mais rápido. Disfarça. | Tarde demais.
  A visita se instala. | Esse é o meu lado do sofá! | Era. | A visita se instala e toma o sofá.
  Dia 40. | Essa era a minha escova.
  Um pacote para o Polo Sul. | Tchau! Não escreva! | Expresso. | A visita é despachada para o Polo Sul.
  Enfim, paz. | Escuta só. Nada.
  Quanta paz. | O sofá ficou enorme. | Percebi.
  Uma semana depois. | Não sinto saudade nenhuma. | É só poeira. | A casa fica quieta demais.
  Começa a busca. | Volta! Tem biscoito!
  Devolvido ao remetente. | Você voltou! | Com frete a pagar. | O pacote volta, para a alegria de todos.
  Agora é oficial. | Família é sempre bem-vinda. | Cuidado…
  A visita voltou. Com a mãe. | E ela fica até quando? | Outra caixa. Maior. | A visita volta com uma mãe enorme.
ja: |
  翌朝。 | やっと終わったね。 | 振り向かないで。 | 終わったと思ったら、あの顔なじみが現れる。
  家までついてくる。 | 早足で。自然に。 | もう遅い。
  居候、入居。 | そこ、私の席！ | 元・私の席ね。 | 居候が住みつき、ソファを占領する。
  40日目。 | それ、私の歯ブラシ。
  南極まで、小包ひとつ。 | 手紙はいらないよ！ | 速達で。 | 居候は南極へ送られる。
  ついに平和。 | 聞いて。無音。
  平和すぎる。 | ソファが広すぎる。 | だよね。
  1週間後。 | さみしくないし。 | ホコリのせい。 | 家が静かすぎる。
  捜索開始。 | おやつがあるよー！
  差出人に返送。 | おかえり！ | 着払いだよ。 | 小包が戻り、みんな大喜び。
  正式に家族へ。 | ご家族も歓迎だよ。 | あ、それは…。
  居候が戻った。ママを連れて。 | ご滞在はいつまで？ | 大きい箱、ある？ | 居候は巨大なママを連れて帰ってくる。
ko: |
  다음 날 아침. | 드디어 끝났다. | 돌아보지 마. | 다 끝난 줄 알았는데 낯익은 손님이 나타난다.
  누군가 집까지 따라온다. | 빨리 걸어. | 늦었어.
  손님이 눌러앉는다. | 거긴 내 자리야! | 이젠 아냐. | 손님이 눌러앉아 소파를 차지한다.
  40일째. | 그거 내 칫솔인데.
  남극행 소포 하나요. | 편지는 됐어! | 특급으로. | 손님은 남극으로 보내진다.
  드디어 평화. | 들어 봐. 고요해.
  너무 평화롭다. | 소파가 너무 넓어. | 그러게.
  일주일 뒤. | 안 보고 싶어. | 먼지 때문이야. | 집이 너무 조용하다.
  수색 시작. | 돌아와! 간식 있어!
  발송인에게 반송. | 돌아왔구나! | 착불이래. | 소포가 돌아와 모두 기뻐한다.
  이제 정식 가족. | 가족은 언제나 환영! | 잠깐…
  손님이 돌아왔다. 엄마와 함께. | 언제까지 계세요? | 큰 상자 있어? | 손님이 거대한 엄마를 데리고 돌아온다.
ar: |
  في صباح اليوم التالي. | أخيرًا انتهى كل شيء. | ممنوع الالتفات. | ما إن ينتهي كل شيء حتى يظهر وجه مألوف.
  أحدهم يتبعهم إلى البيت. | لنسرع. بهدوء. | فات الأوان.
  الضيف يستقر. | هذا مكاني على الأريكة! | كان. | يستقر الضيف ويحتل الأريكة.
  اليوم الأربعون. | كانت تلك فرشاة أسناني.
  طرد إلى القطب الجنوبي. | وداعًا! لا داعي للرسائل! | بالبريد السريع. | يُرسل الضيف إلى القطب الجنوبي.
  هدوء أخيرًا. | يا له من صمت.
  هدوء كثير. | الأريكة واسعة جدًا. | لاحظت.
  بعد أسبوع. | لا أشتاق إلى أحد. | إنه الغبار فقط. | البيت هادئ أكثر من اللازم.
  يبدأ البحث. | ارجع! عندنا بسكويت!
  يُعاد إلى المرسل. | لقد عدت! | والأجرة علينا. | يعود الطرد فيفرح الجميع.
  صار الأمر رسميًا. | العائلة مرحب بها دائمًا. | مهلًا…
  عاد الضيف. ومعه أمه. | وكم ستبقى عندنا؟ | نحتاج صندوقًا أكبر. | يعود الضيف ومعه أم ضخمة.
