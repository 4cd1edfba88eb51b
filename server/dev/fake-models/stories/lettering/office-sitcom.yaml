arabicTitle: يوميات المكتب
en: |
  Monday.[ {hero} pitches/ The pitch is] in an hour. | The coffee machine is dead! | Then so are we.
  Nine minutes without coffee. | I can’t remember my name.
  An emergency meeting. | I propose another meeting. | Finally, leadership.
  Someone suggests tea. | Security is on its way. | I have a family!
  IT is consulted. | Our ticket is due in March.
  Two paper clips, a fan and confidence. | Trust me. I saw half a video. | Which half?
  It makes a new sound. | Should it be ticking? | That’s the aroma.
  The client arrives. So does the cappuccino. | Welcome! Mind the foam! | I’m updating my CV.
  Accounting floats by. | Who is expensing this?
  A long silence. One small sip. | We’ll take five hundred. | That was the pitch. Yes.
  The press wants the secret. | Years of careful research.
  Promoted! Then the printer coughs. | Hand me two paper clips. | Everybody out!
de: |
  Montag.[ {hero} präsentiert/ Präsentation] in einer Stunde. | Die Kaffeemaschine ist tot! | Dann wir auch.
  Neun Minuten ohne Kaffee. | Wie heiße ich noch mal?
  Krisensitzung. | Ich schlage ein Meeting vor. | Endlich Führung.
  Jemand schlägt Tee vor. | Der Wachdienst kommt gleich. | Ich hab Familie!
  Die IT wird gefragt. | Unser Ticket ist im März dran.
  Zwei Büroklammern, Ventilator, Zuversicht. | Ich kenne ein halbes Video. | Welche Hälfte?
  Sie macht ein neues Geräusch. | Soll die ticken? | Das ist das Aroma.
  Der Kunde kommt. Der Cappuccino auch. | Willkommen! Vorsicht, Schaum! | Ich bewerbe mich weg.
  Die Buchhaltung treibt vorbei. | Auf welche Kostenstelle?
  Langes Schweigen. Ein kleiner Schluck. | Wir nehmen fünfhundert. | Genau so war’s geplant.
  Die Presse will das Geheimnis. | Jahrelange Forschung.
  Befördert! Da hustet der Drucker. | Zwei Büroklammern, bitte. | Alle raus hier!
fr: |
  Lundi.[ {hero} présente/ Présentation] dans une heure. | La machine à café est morte ! | Alors nous aussi.
  Neuf minutes sans café. | Je m’appelle comment, déjà ?
  Réunion de crise. | Je propose une autre réunion. | Enfin une décision.
  Quelqu’un suggère du thé. | La sécurité arrive. | J’ai une famille !
  On consulte l’informatique. | Notre ticket passe en mars.
  Deux trombones, un ventilo, de l’aplomb. | J’ai vu la moitié d’un tuto. | Quelle moitié ?
  Elle fait un nouveau bruit. | C’est normal, ce tic-tac ? | C’est l’arôme.
  Le client arrive. Le cappuccino aussi. | Bienvenue ! Gare à la mousse ! | Je refais mon CV.
  La compta passe à la dérive. | Qui fait la note de frais ?
  Long silence. Petite gorgée. | On en prend cinq cents. | C’était la démo. Voilà.
  La presse veut le secret. | Des années de recherche.
  Promotion ! Puis l’imprimante tousse. | Deux trombones, vite. | Évacuez !
es: |
  Lunes.[ {hero} presenta/ Presentación] en una hora. | ¡La cafetera ha muerto! | Pues es el fin.
  Nueve minutos sin café. | No recuerdo ni mi nombre.
  Reunión de urgencia. | Propongo otra reunión. | Por fin, liderazgo.
  Alguien sugiere té. | Seguridad viene de camino. | ¡Tengo familia!
  Se consulta a Informática. | Nos atienden en marzo.
  Dos clips, un ventilador y mucha fe. | Calma, vi medio tutorial. | ¿Qué mitad?
  Hace un ruido nuevo. | ¿Es normal el tictac? | Es el aroma.
  Llega el cliente. Y el capuchino. | ¡Pase! ¡Ojo con la espuma! | Voy puliendo el currículum.
  Contabilidad pasa flotando. | ¿Esto quién lo paga?
  Un largo silencio. Un sorbito. | Queremos quinientas. | Esa era la demo. Claro.
  La prensa quiere el secreto. | Años de investigación.
  ¡Ascenso! Entonces tose la impresora. | Pásame dos clips. | ¡Evacuen!
it: |
  Lunedì.[ {hero} presenta/ Presentazione] tra un’ora. | La macchinetta è morta! | Allora anche noi.
  Nove minuti senza caffè. | Com’è che mi chiamo?
  Riunione d’emergenza. | Propongo un’altra riunione. | Questa è leadership.
  Qualcuno propone un tè. | Sta arrivando la sicurezza. | Ho famiglia!
  Si chiama l’assistenza. | Il nostro ticket è per marzo.
  Due graffette, un ventilatore e fiducia. | Ho visto mezzo tutorial. | Quale metà?
  Fa un rumore nuovo. | È normale che ticchetti? | È l’aroma.
  Arriva il cliente. E il cappuccino. | Prego! Occhio alla schiuma! | Aggiorno il curriculum.
  La contabilità passa a nuoto. | Chi fa la nota spese?
  Lungo silenzio. Un piccolo sorso. | Ne prendiamo cinquecento. | Era la demo. Certo.
  La stampa vuole il segreto. | Anni di ricerca.
  Promozione! Poi la stampante tossisce. | Passami due graffette. | Tutti fuori!
pt: |
  Segunda.[ {hero} apresenta/ Apresentação] em uma hora. | A cafeteira morreu! | Então nós também.
  Nove minutos sem café. | Qual é mesmo o meu nome?
  Reunião de emergência. | Proponho outra reunião. | Enfim, liderança.
  Alguém sugere chá. | A segurança já vem. | Eu tenho família!
  O TI é consultado. | Nosso chamado ficou pra março.
  Dois clipes, um ventilador e muita fé. | Confia. Vi meio tutorial. | Qual metade?
  Ela faz um barulho novo. | É normal esse tique-taque? | É o aroma.
  Chega o cliente. E o cappuccino. | Entre! Cuidado com a espuma! | Vou rever meu currículo.
  O financeiro passa boiando. | Quem vai pagar isso?
  Um longo silêncio. Um golinho. | Vamos levar quinhentas. | Era a demonstração. Claro.
  A imprensa quer o segredo. | Anos de pesquisa.
  Promoção! Aí a impressora tosse. | Me passa dois clipes. | Todo mundo pra fora!
ja: |
  月曜。[{hero}の/]プレゼンまで1時間。 | コーヒーが出ない！ | 弊社、終了。
  コーヒーなしで9分経過。 | 自分の名前、何だっけ。
  緊急会議。 | 次の会議を決めよう。 | さすがの決断力。
  お茶でいいのでは、との声。 | 警備員を呼んだから。 | 家族がいるんです！
  情シスに相談。 | 対応は来年3月だって。
  クリップ2個と扇風機と自信。 | 動画、半分見たから。 | どっちの半分？
  聞いたことのない音。 | カチカチ言ってる。 | 香りの音だよ。
  取引先、到着。カプチーノも噴出。 | 足元、泡にご注意を！ | 転職しよう。
  経理が流れてきた。 | これ、経費で落ちません。
  長い沈黙。そして、ひと口。 | 500台いただこう。 | 以上、デモでした。
  取材が殺到。 | 長年の研究の成果です。
  昇進！そのときプリンターが異音を。 | クリップ、2個。 | 全員退避！
ko: |
  월요일. [{hero}의 /]발표 한 시간 전. | 커피 머신이 죽었어! | 우리도 끝이네.
  커피 없이 9분째. | 내 이름이 뭐더라.
  긴급회의. | 다음 회의를 잡죠. | 역시 결단력.
  누군가 녹차를 제안한다. | 보안팀 불렀어요. | 가족이 있어요!
  전산팀에 문의한다. | 내년 3월에 온대요.
  클립 둘, 선풍기, 그리고 자신감. | 영상 반쯤 봤어요. | 어느 쪽 반이요?
  처음 듣는 소리가 난다. | 원래 째깍거려요? | 향이에요.
  고객 도착. 카푸치노도 폭발. | 거품 조심하세요! | 이직해야지.
  회계팀이 떠내려온다. | 이거 경비 처리 안 돼요.
  긴 침묵. 그리고 한 모금. | 500대 주문하죠. | 이상 시연이었습니다.
  비결을 묻는 기자들. | 오랜 연구의 결과죠.
  승진! 그때 프린터가 기침한다. | 클립 두 개 줘 봐요. | 전원 대피!
ar: |
  أول الأسبوع. [عرض {hero}/العرض] بعد ساعة. | ماتت آلة القهوة! | ونحن معها. | تتعطل آلة القهوة قبل العرض الكبير.
  تسع دقائق بلا قهوة. | ما اسمي أصلًا؟
  اجتماع طارئ. | أقترح اجتماعًا آخر. | هذه هي القيادة. | الاجتماع يقرر عقد اجتماع.
  أحدهم يقترح الشاي. | الأمن في الطريق. | عندي عائلة!
  نستشير الدعم الفني. | دورنا في مارس القادم.
  مشبكان ومروحة وثقة. | شاهدت نصف فيديو. | أي نصف؟ | محاولة إصلاح بمشابك الورق.
  صوت جديد. | هل التكتكة طبيعية؟ | إنها النكهة.
  يصل العميل. والكابتشينو أيضًا. | أهلًا! انتبهوا للرغوة! | سأحدّث سيرتي. | تنفجر الآلة أمام العميل.
  قسم الحسابات يمر عائمًا. | على حساب من هذا؟
  صمت طويل. رشفة صغيرة. | سنأخذ خمسمئة. | هذا هو العرض. طبعًا. | العميل يطلب خمسمئة آلة.
  الصحافة تسأل عن السر. | سنوات من البحث.
  ترقية! ثم تسعل الطابعة. | أحتاج مشبكين. | أخلوا المبنى! | ترقية، ثم يأتي دور الطابعة.
