en: |
  A nature film[, starring {hero}/]. Hush now. | Today: {topic}. Easy. | Who’s that whispering? | A nature film narrator starts following along.
  Note the grace of every step. | Who put a banana there?! | Keep filming. | The first graceful step lands on a banana.
  The herd rushes to help. | Wait, I need a photo.
  Their keen senses miss nothing. | {topic}? Not a trace. | Don’t look back.
  These creatures know no fear. | A butterfly! Run! | It looked at me! | A butterfly causes total panic.
  They blend in perfectly. | I am a houseplant.
  They can go weeks without food. | Eleven minutes since lunch… | Stay strong.
  Sadly, they are not very bright. | We can hear you, you know. | True, but rude. | The narrator goes too far.
  The narrator regrets nothing. | I know where you plug in.
  And now they fail, as alw… wait, what? | {topic}! Nailed it! | By accident. Still counts. | To the narrator’s shock, it all works out.
  Science has no explanation. | Go on. Say “majestic”. | Louder.
  Majestic. Fearless. Afraid of nothi… | The butterfly is back! | It brought friends! | The proud final shot is ruined by the butterfly.
de: |
  Eine Tierdoku[ mit {hero}/]. Ganz leise jetzt. | Heute: {topic}. Ein Klacks. | Wer flüstert da? | Ein Dokusprecher kommentiert plötzlich alles.
  Man beachte den anmutigen Gang. | Wem gehört die Banane?! | Weiterfilmen. | Der erste anmutige Schritt trifft eine Banane.
  Die Herde eilt zu Hilfe. | Moment, erst ein Foto.
  Ihren Sinnen entgeht nichts. | {topic}? Keine Spur. | Nicht umdrehen.
  Diese Wesen kennen keine Furcht. | Ein Schmetterling! Lauft! | Er hat geguckt! | Ein Schmetterling löst Panik aus.
  Ihre Tarnung ist perfekt. | Ich bin ein Ficus.
  Sie kommen wochenlang ohne Futter aus. | Elf Minuten seit dem Essen… | Durchhalten.
  Leider sind sie nicht sehr helle. | Wir können dich hören! | Stimmt, ist aber frech. | Der Sprecher geht zu weit.
  Der Sprecher bereut nichts. | Ich weiß, wo dein Stecker ist.
  Nun scheitern sie wie imm… Moment, was? | {topic}! Geschafft! | Aus Versehen. Zählt. | Zum Entsetzen des Sprechers klappt alles.
  Die Wissenschaft ist ratlos. | Los, sag „majestätisch“. | Lauter.
  Majestätisch. Furchtlos. Unerschütt… | Der Falter ist zurück! | Mit Verstärkung! | Der Schmetterling ruiniert das Schlussbild.
fr: |
  Documentaire animalier[, avec {hero}/]. Chut. | {topic} ? Trop facile. | Qui chuchote ? | Un narrateur se met à tout commenter.
  Admirez cette démarche gracieuse. | C’est à qui, la banane ?! | Surtout, on filme. | Le premier pas gracieux finit sur une banane.
  Le troupeau accourt. | Attends, je prends une photo.
  Rien n’échappe à leurs sens. | {topic} ? Aucune trace. | Juste derrière.
  Ces créatures ignorent la peur. | Un papillon ! Fuyez ! | Il m’a fait les gros yeux ! | Un papillon sème la panique.
  Leur camouflage est parfait. | Je suis un ficus.
  Elles jeûnent des semaines entières. | Onze minutes sans manger… | Courage.
  Hélas, elles ne sont pas très futées. | On vous entend, hein. | Vrai, mais vexant. | Le narrateur va trop loin.
  Le narrateur ne regrette rien. | Je sais où est ta prise.
  Et c’est l’échec, comme touj… pardon ? | {topic} ! Gagné ! | Par hasard. Ça compte. | Stupeur du narrateur : tout réussit.
  La science reste sans voix. | Allez, dis « majestueux ». | Plus fort.
  Majestueuses. Intrépides. Inébranl… | Le papillon revient ! | Avec des copains ! | Le papillon gâche le plan final.
es: |
  Un documental[ con {hero}/]. Silencio. | Hoy: {topic}. Pan comido. | ¿Quién susurra? | Un narrador empieza a comentarlo todo.
  Observen qué paso tan elegante. | ¡¿De quién es el plátano?! | Sigue grabando. | El primer paso elegante pisa un plátano.
  La manada acude al rescate. | Espera, primero una foto.
  Nada escapa a sus sentidos. | ¿{topic}? Ni rastro. | Justo detrás.
  Estas criaturas no conocen el miedo. | ¡Una mariposa! ¡Corran! | ¡Me ha mirado! | Una mariposa desata el pánico.
  Su camuflaje es perfecto. | Soy un ficus.
  Aguantan semanas sin comer. | Once minutos sin comer… | Resiste.
  Por desgracia, no son muy listas. | Oye, que te oímos. | Cierto, pero duele. | El narrador se pasa de la raya.
  El narrador no se arrepiente. | Sé dónde te enchufas.
  Y fracasan, como siem… ¿cómo? | ¡{topic}! ¡Lo logré! | Sin querer. Pero cuenta. | Para asombro del narrador, todo sale bien.
  La ciencia no se lo explica. | Anda, di «majestuosas». | Más alto.
  Majestuosas. Valientes. Impertur… | ¡Volvió la mariposa! | ¡Y trae amigas! | La mariposa arruina el plano final.
it: |
  Un documentario[ con {hero}/]. Silenzio. | Oggi: {topic}. Facile. | Chi è che sussurra? | Un narratore inizia a commentare tutto.
  Notate la grazia di ogni passo. | Di chi è questa banana?! | Continua a filmare. | Il primo passo aggraziato centra una banana.
  Il branco corre in aiuto. | Aspetta, prima una foto.
  Nulla sfugge ai loro sensi. | {topic}? Neanche l’ombra. | Proprio dietro.
  Queste creature non temono nulla. | Una farfalla! Scappate! | Mi fissa! | Una farfalla scatena il panico.
  Si mimetizzano alla perfezione. | Sono un ficus.
  Resistono settimane senza cibo. | Undici minuti dal pranzo… | Tieni duro.
  Purtroppo non sono molto sveglie. | Guarda che ti sentiamo. | Vero, ma che modi. | Il narratore esagera.
  Il narratore non si pente. | So dov’è la tua spina.
  E ora falliscono, come sem… come? | {topic}! È fatta! | Per sbaglio. Ma vale. | Il narratore non ci crede: va tutto bene.
  La scienza non sa spiegarlo. | Dai, di’ «maestose». | Più forte.
  Maestose. Impavide. Imperturb… | È tornata la farfalla! | Con le amiche! | La farfalla rovina il gran finale.
pt: |
  Um documentário[ com {hero}/]. Silêncio. | Hoje: {topic}. Moleza. | Quem está cochichando? | Um narrador começa a comentar tudo.
  Notem a graça de cada passo. | De quem é essa banana?! | Continua filmando. | O primeiro passo gracioso acerta uma banana.
  O bando corre para ajudar. | Espera, primeiro a foto.
  Nada escapa aos seus sentidos. | {topic}? Nem sinal. | Bem aí atrás.
  Estas criaturas não conhecem o medo. | Uma borboleta! Corre! | Ela me encarou! | Uma borboleta causa pânico geral.
  A camuflagem é perfeita. | Eu sou uma samambaia.
  Passam semanas sem comer. | Onze minutos sem comer… | Força.
  Pena que não são muito espertas. | A gente está ouvindo, viu? | É verdade, mas magoa. | O narrador passa dos limites.
  O narrador não se arrepende. | Sei onde fica a sua tomada.
  E agora falham, como sem… ué? | {topic}! Consegui! | Sem querer. Mas vale. | Para espanto do narrador, dá tudo certo.
  A ciência não explica. | Vai, fala “majestosas”. | Mais alto.
  Majestosas. Destemidas. Inabal… | A borboleta voltou! | E trouxe as amigas! | A borboleta estraga a cena final.
ja: |
  大自然の記録。[主役は{hero}。/]お静かに。 | {topic}？楽勝だね。 | 誰の声？ | 謎のナレーションがついてくる。
  この優雅な足取りをご覧ください。 | 誰だ、バナナ置いたの！ | カメラ止めないで。 | 優雅な一歩目でバナナを踏む。
  群れが助けに駆けつけます。 | 待って、まず写真。
  鋭い五感は何も見逃しません。 | {topic}、どこ？ | 後ろ、後ろ。
  彼らは恐れを知りません。 | チョウだ！逃げろ！ | 目が合った！ | チョウ1匹で大パニック。
  擬態も完璧です。 | 観葉植物です。
  何週間も食べずに生きられます。 | 昼食から11分…。 | 耐えるんだ。
  残念ながら、賢くはありません。 | 聞こえてるよ。 | 事実だけど失礼。 | ナレーターが言いすぎる。
  ナレーターは反省しません。 | コンセント抜くよ？
  そして今日も失敗し…えっ？ | {topic}、大成功！ | まぐれも実力。 | まさかの成功にナレーターも驚く。
  科学では説明できません。 | 「気高い」って言って。 | もっと大きく。
  気高く、勇敢で、何も恐れ… | チョウが戻ってきた！ | 仲間を連れて！ | 感動のラストをチョウが台なしにする。
ko: |
  자연 다큐멘터리. [주연 {hero}. /]쉿. | {topic}? 쉽지. | 누가 속삭여? | 다큐 해설자가 따라붙는다.
  저 우아한 걸음을 보십시오. | 바나나 누구 거야?! | 계속 찍어. | 우아한 첫걸음에 바나나를 밟는다.
  무리가 도우러 달려옵니다. | 잠깐, 사진부터.
  예리한 감각은 놓치는 게 없습니다. | {topic}, 어디 있지? | 뒤에, 뒤에.
  이들은 두려움을 모릅니다. | 나비다! 도망쳐! | 눈 마주쳤어! | 나비 한 마리에 난리가 난다.
  위장술도 완벽합니다. | 나는 고무나무다.
  몇 주를 굶어도 끄떡없습니다. | 점심 먹은 지 11분… | 버텨.
  안타깝게도 똑똑하진 않습니다. | 다 들리거든요. | 맞는 말이라 아파. | 해설자가 선을 넘는다.
  해설자는 후회하지 않습니다. | 플러그 뽑는다?
  그리고 오늘도 실패… 어라? | {topic}, 성공! | 우연도 실력이야. | 뜻밖의 성공에 해설자가 놀란다.
  과학으로는 설명이 안 됩니다. | “위대하다” 해 봐. | 더 크게.
  위대하고, 용감하며, 두려움을 모… | 나비가 돌아왔다! | 친구도 데려왔어! | 나비가 감동의 마지막을 망친다.
ar: |
  فيلم عن البرية[، بطولة {hero}/]. هدوء. | اليوم: {topic}. سهلة. | من الذي يهمس؟ | معلّق وثائقي يبدأ بوصف كل شيء.
  لاحظوا رشاقة كل خطوة. | من وضع الموزة هنا؟! | التصوير مستمر. | أول خطوة رشيقة تقع على موزة.
  يهرع القطيع للمساعدة. | لحظة، الصورة أولًا.
  حواسها لا يفوتها شيء. | {topic}؟ لا أثر. | في الخلف تمامًا.
  هذه الكائنات لا تعرف الخوف. | فراشة! اهربوا! | لقد نظرت إليّ! | فراشة تسبب ذعرًا شاملًا.
  وتجيد التمويه. | أنا نبتة زينة.
  تصبر أسابيع بلا طعام. | عشر دقائق منذ الغداء… | الصبر جميل.
  لكنها للأسف ليست ذكية. | نحن نسمعك بالمناسبة. | صحيح، لكنه يجرح. | المعلّق يتجاوز حدوده.
  المعلّق غير نادم. | أعرف مكان القابس.
  والآن تفشل كالعا… ماذا؟ | {topic}! نجحنا! | صدفة، لكنها تُحسب. | ينجح كل شيء وسط ذهول المعلّق.
  العلم عاجز عن التفسير. | هيا، قل «مهيبة». | بصوت أعلى.
  مهيبة. شجاعة. لا تخشى شي… | عادت الفراشة! | ومعها صديقاتها! | الفراشة تفسد اللقطة الأخيرة.
