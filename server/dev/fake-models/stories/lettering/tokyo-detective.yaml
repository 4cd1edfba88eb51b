arabicTitle: محقق طوكيو
en: |
  Tokyo. Midnight.[ A case for {hero}./] | The lucky cat has been stolen! | So, not that lucky.
  The witness is questioned. | Talk, noodle. I have all night.
  The witness does not survive. | I’m securing the evidence. | With chopsticks.
  Exhibit A: tiny wet paw prints. | Of course! A very small horse! | Long night ahead.
  The sketch artist does their best. | Have you seen this pony?
  A shadow bolts. | Stop that pony! | It just meowed.
  The last train. | The chase resumes in six stops.
  A rooftop. Something golden waves. | It’s surrendering! | It always does that.
  The detective prepares for a fight. | Hooves where I can see them! | Oh dear.
  The thief: a kitten, with the statue. | Mama? | Nobody move. I’m crying.
  Tough city. Tough detectives. | It’s rain. On my face.
  Now the shop has two lucky cats. | And the pony is still out there. | Let it go.
de: |
  Tokio. Mitternacht.[ Ein Fall für {hero}./] | Die Glückskatze ist weg! | So viel zum Glück.
  Die Zeugin wird verhört. | Rede, Nudel. Ich hab Zeit.
  Die Zeugin überlebt es nicht. | Ich sichere nur Beweise. | Mit Stäbchen.
  Beweisstück A: winzige Pfotenspuren. | Klar! Ein sehr kleines Pferd! | Das kann dauern.
  Das Phantombild ist da. | Kennen Sie dieses Pony?
  Ein Schatten flieht. | Haltet das Pony! | Es hat miaut.
  Die letzte Bahn. | Noch sechs Halte, dann weiter.
  Ein Dach. Etwas Goldenes winkt. | Es ergibt sich! | Das macht es immer.
  Zugriff! | Hufe hoch! | Oje.
  Der Dieb: ein Kätzchen, samt Statue. | Mama? | Keine Bewegung. Ich weine.
  Harte Stadt. Harte Ermittler. | Das ist Regen. Im Gesicht.
  Nun hat der Laden zwei Glückskatzen. | Und das Pony läuft frei herum. | Lass gut sein.
fr: |
  Tokyo. Minuit.[ {hero} enquête./] | Le chat porte-bonheur ! Volé ! | Efficace, dis donc.
  Le témoin est cuisiné. | Parle, nouille. J’ai le temps.
  Le témoin n’y survit pas. | Je mets les preuves à l’abri. | Aux baguettes.
  Indice : de minuscules pattes. | Mais oui ! Un cheval nain ! | Ça va être long.
  Le portrait-robot est prêt. | Avez-vous vu ce poney ?
  Une ombre détale. | Arrêtez ce poney ! | Il vient de miauler.
  Le dernier train. | On reprend dans six stations.
  Un toit. Une patte dorée s’agite. | Il se rend ! | Il fait toujours ça.
  L’assaut est donné. | Les sabots en l’air ! | Misère.
  Le voleur : un chaton, avec la statue. | Maman ? | Que personne ne bouge. Je pleure.
  Ville dure. Cœurs de pierre. | C’est la pluie. Sur mes joues.
  Le resto a deux chats porte-bonheur. | Et le poney court toujours. | Laisse tomber.
es: |
  Tokio. Medianoche.[ Un caso para {hero}./] | ¡Robaron el gato de la suerte! | Pues vaya suerte.
  Se interroga al testigo. | Habla, fideo. Tengo tiempo.
  El testigo no sobrevive. | Pongo las pruebas a salvo. | Con palillos.
  Prueba A: huellas diminutas. | ¡Claro! ¡Un caballo enano! | Esto va para largo.
  Llega el retrato robot. | ¿Ha visto a este poni?
  Una sombra huye. | ¡Detengan a ese poni! | Acaba de maullar.
  El último tren. | Seguimos en seis paradas.
  Una azotea. Algo dorado saluda. | ¡Se rinde! | Siempre hace eso.
  Llega el asalto. | ¡Pezuñas arriba! | Ay, madre.
  El ladrón: un gatito, con la estatua. | ¿Mamá? | Nadie se mueva. Estoy llorando.
  Ciudad dura. Gente dura. | Es lluvia. En mi cara.
  Ahora hay dos gatos de la suerte. | Y el poni sigue suelto. | Déjalo ya.
it: |
  Tokyo. Mezzanotte.[ Un caso per {hero}./] | Rubato il gatto portafortuna! | Bella fortuna.
  Si torchia il testimone. | Parla, spaghetto. Ho tempo.
  Il testimone non sopravvive. | Metto al sicuro le prove. | Con le bacchette.
  Reperto A: minuscole impronte. | Ma certo! Un cavallo piccolo! | Sarà lunga.
  L’identikit è pronto. | Ha visto questo pony?
  Un’ombra scappa. | Fermate quel pony! | Ha appena miagolato.
  L’ultimo treno. | Si riprende tra sei fermate.
  Un tetto. Qualcosa d’oro saluta. | Si arrende! | Fa sempre così.
  Scatta il blitz. | Zoccoli in alto! | Oh, cielo.
  Il ladro: un gattino, con la statua. | Mamma? | Fermi tutti. Sto piangendo.
  Città dura. Gente dura. | È pioggia. Sulla faccia.
  Ora i gatti portafortuna sono due. | E il pony è ancora là fuori. | Lascia stare.
pt: |
  Tóquio. Meia-noite.[ Um caso para {hero}./] | Roubaram o gato da sorte! | Que sorte, hein.
  A testemunha é interrogada. | Fala, macarrão. Tenho tempo.
  A testemunha não resiste. | Estou guardando as provas. | De hashi.
  Prova A: pegadas minúsculas. | Claro! Um cavalo bem pequeno! | Isso vai demorar.
  Sai o retrato falado. | Você viu este pônei?
  Uma sombra dispara. | Pega o pônei! | Ele acabou de miar.
  O último trem. | Continuamos em seis estações.
  Um telhado. Algo dourado acena. | Ele se rendeu! | Ele sempre faz isso.
  Hora do flagrante. | Cascos ao alto! | Ai, ai.
  O ladrão: um gatinho, com a estátua. | Mamãe? | Ninguém se mexe. Vou chorar.
  Cidade dura. Gente dura. | É chuva. No meu rosto.
  Agora são dois gatos da sorte. | E o pônei segue à solta. | Desapega.
ja: |
  深夜の東京。[{hero}の出番だ。/] | 招き猫が盗まれた！ | 泥棒を招いたか。
  目撃者を取り調べる。 | 吐け、ラーメン。のびるぞ。
  目撃者は消された。 | 証拠を保全してるだけ。 | 箸でね。
  証拠その1、小さな足跡。 | わかった！小さい馬だ！ | 長引きそう。
  似顔絵が完成。 | このポニーを見ました？
  影が走った。 | 待て、ポニー！ | 今ニャーって。
  終電。 | 続きは6駅先で。
  屋上。金色の手が揺れる。 | 降参してるぞ！ | 元からああだよ。
  いざ、突入。 | ひづめを上げろ！ | だめだこりゃ。
  犯人は、招き猫に寄り添う子猫。 | ママ？ | 動くな。泣くから。
  非情な街の、非情な探偵。 | 雨だ。目から降る雨だ。
  店の招き猫は2匹になった。 | だがポニーは逃走中だ。 | もう忘れて。
ko: |
  자정의 도쿄.[ {hero} 출동./] | 행운의 고양이가 사라졌다! | 운도 없지.
  목격자 심문. | 불어, 라멘. 불기 전에.
  목격자는 사라졌다. | 증거 보전 중이야. | 젓가락으로.
  증거 1호, 작은 발자국. | 알았다! 아주 작은 말이야! | 오래 걸리겠네.
  몽타주 완성. | 이 조랑말 보셨습니까?
  그림자가 달아난다. | 조랑말 잡아라! | 방금 야옹 했어.
  막차. | 여섯 정거장 뒤에 계속.
  옥상. 금빛 손이 흔들린다. | 항복하고 있어! | 원래 저래.
  드디어 진입. | 발굽 들어! | 아이고.
  범인은 인형 곁의 아기 고양이. | 엄마? | 꼼짝 마. 나 운다.
  비정한 도시, 비정한 탐정. | 비야. 눈에서 오는 비.
  가게의 고양이는 둘이 됐다. | 조랑말은 아직 도주 중. | 그만 잊어.
ar: |
  طوكيو. منتصف الليل.[ قضية تنتظر {hero}./] | سُرقت قطة الحظ! | يا له من حظ. | يختفي تمثال قطة الحظ من المطعم.
  استجواب الشاهد. | اعترفي يا شعيرية.
  الشاهد لم ينجُ. | أنا أحفظ الأدلة فقط. | بالعيدان.
  الدليل الأول: آثار صغيرة. | طبعًا! حصان صغير جدًا! | ليلتنا طويلة. | الدليل الوحيد آثار أقدام صغيرة.
  رسم المشتبه به جاهز. | هل رأيتم هذا المهر؟
  ظل يهرب. | أوقفوا المهر! | لقد قال مياو. | مطاردة في الأزقة.
  القطار الأخير. | نكمل بعد ست محطات.
  على السطح، شيء ذهبي يلوّح. | إنه يستسلم! | هو هكذا دائمًا. | ينتهي الأثر فوق سطح.
  لحظة الاقتحام. | ارفع حوافرك! | يا للهول.
  اللص: قط صغير يحضن التمثال. | ماما؟ | لا حركة. أنا أبكي. | اللص قط صغير ظن التمثال أمه.
  مدينة قاسية. قلوب قاسية. | إنه مطر. على وجهي.
  صار في المطعم قطتا حظ. | والمهر ما زال طليقًا. | كفى. | تُغلق القضية وللمطعم قطتان.
