arabicTitle: مفاجأة عيد الميلاد
en: |
  [{hero}’s birthday/A birthday]. Not one card. | Guess what day it is! | Bin day?
  A subtle hint is dropped. | Oh, this hat? No reason.
  Even the cat looks away. | I know nothing about a party. | Smooth.
  Fine. A homemade cake, then. | It broke the knife. | And the floor.
  The cake finds work as a doorstop. | Best one we ever had.
  A red balloon leads the way across town. | This seems perfectly normal. | Keep walking.
  Meanwhile, in the dark. | Whose elbow is in my ear?
  It stops at a door. The door giggles. | Hello? Anybody there? | No!
  Three… two… | Is it on “one” or after? | NOW!
  Nobody forgot. | Surpriiise! | I knew. These are cool tears.
  The candles are lit. | The fire brigade sends its love.
  A wish? Everything is already here. | Wait. Where’s MY cake? | It’s holding the door.
de: |
  [{hero} hat /]Geburtstag. Keine einzige Karte. | Na, welcher Tag ist heute? | Müllabfuhr?
  Ein dezenter Hinweis. | Ach, der Hut? Nur so.
  Sogar die Katze schaut weg. | Ich weiß von keiner Party. | Sehr geschickt.
  Gut. Dann eben selbst backen. | Das Messer ist abgebrochen. | Der Boden auch.
  Der Kuchen wird Türstopper. | Der beste, den wir je hatten.
  Ein roter Ballon führt durch die Stadt. | Das ist sicher ganz normal. | Einfach weitergehen.
  Derweil im Dunkeln. | Wessen Ellbogen ist das?
  Er hält an einer Tür. Die Tür kichert. | Hallo? Ist da jemand? | Nein!
  Drei… zwei… | Bei „eins“ oder danach? | JETZT!
  Niemand hat es vergessen. | Überraschuuung! | Wusste ich. Schnief.
  Die Kerzen brennen. | Die Feuerwehr gratuliert.
  Ein Wunsch? Es ist schon alles da. | Und wo ist MEIN Kuchen? | Der hält die Tür auf.
fr: |
  [L’anniversaire de {hero}/Un anniversaire]. Pas une carte. | On est quel jour, hein ? | Celui des poubelles ?
  Une allusion discrète. | Ce chapeau ? Oh, comme ça.
  Même le chat regarde ailleurs. | Une fête ? Quelle fête ? | Très subtil.
  Tant pis. Gâteau maison. | Il a cassé le couteau. | Et le carrelage.
  Le gâteau devient cale-porte. | Le meilleur qu’on ait eu.
  Un ballon rouge traverse la ville. | Tout ça est très normal. | On avance.
  Pendant ce temps, dans le noir. | À qui est ce coude ?
  Il s’arrête à une porte. Elle glousse. | Il y a quelqu’un ? | Non !
  Trois… deux… | À « un » ou après ? | MAINTENANT !
  Personne n’avait oublié. | Surpriiise ! | Je le savais. Snif.
  On allume les bougies. | Les pompiers t’embrassent.
  Un vœu ? Tout est déjà là. | Et MON gâteau, il est où ? | Il tient la porte.
es: |
  [Cumpleaños de {hero}/Un cumpleaños]. Ni una tarjeta. | ¡Adivina qué día es hoy! | ¿Toca sacar la basura?
  Una indirecta sutil. | ¿El gorro? Por nada.
  Hasta el gato disimula. | No sé nada de ninguna fiesta. | Qué sutileza.
  Pues nada: tarta casera. | Ha roto el cuchillo. | Y el suelo.
  La tarta ya es tope de puerta. | El mejor que hemos tenido.
  Un globo rojo cruza la ciudad. | Esto es de lo más normal. | Sigue andando.
  Mientras, a oscuras. | ¿De quién es este codo?
  Se para ante una puerta. La puerta se ríe. | ¿Hola? ¿Hay alguien? | ¡No!
  Tres… dos… | ¿En el «uno» o después? | ¡YA!
  Nadie lo había olvidado. | ¡Sorpresaaa! | Ya lo sabía. Snif.
  Se encienden las velas. | Los bomberos te felicitan.
  ¿Un deseo? Ya está todo aquí. | Oye, ¿y MI tarta? | Sujetando la puerta.
it: |
  [Il compleanno di {hero}/Un compleanno]. Zero auguri. | Indovina che giorno è! | Quello dell’umido?
  Un indizio discreto. | Il cappellino? Così, per caso.
  Perfino il gatto fa finta di niente. | Non so nulla di nessuna festa. | Che classe.
  E va bene. Torta fatta in casa. | Ha rotto il coltello. | E il pavimento.
  La torta diventa un fermaporta. | Il migliore mai avuto.
  Un palloncino rosso fa strada. | Mi pare tutto normale. | Avanti così.
  Intanto, al buio. | Di chi è questo gomito?
  Si ferma a una porta. La porta ridacchia. | C’è nessuno? | No!
  Tre… due… | All’«uno» o dopo? | ORA!
  Nessuno l’aveva scordato. | Sorpresaaa! | Lo sapevo. Sniff.
  Si accendono le candeline. | Auguri anche dai pompieri.
  Un desiderio? C’è già tutto. | E la MIA torta dov’è? | Tiene aperta la porta.
pt: |
  [Aniversário de {hero}/Um aniversário]. Nenhum cartão. | Adivinha que dia é hoje! | Dia do lixeiro?
  Uma indireta sutil. | Este chapéu? Por nada.
  Até o gato disfarça. | Não sei de festa nenhuma. | Que discrição.
  Tudo bem. Bolo caseiro, então. | Ele quebrou a faca. | E o piso.
  O bolo vira peso de porta. | O melhor que já tivemos.
  Um balão vermelho mostra o caminho. | Isso é supernormal. | Só vai.
  Enquanto isso, no escuro. | De quem é este cotovelo?
  Ele para numa porta. A porta dá risada. | Oi? Tem alguém aí? | Não!
  Três… dois… | É no “um” ou depois? | AGORA!
  Ninguém esqueceu. | Surpresaaa! | Eu já sabia. Snif.
  As velas são acesas. | Os bombeiros mandam um abraço.
  Um pedido? Já está tudo aqui. | Ué, e o MEU bolo? | Segurando a porta.
ja: |
  [{hero}の/]誕生日。連絡ゼロ。 | 今日は何の日でしょう！ | 燃えるゴミ？
  さりげなくアピール。 | この帽子？別に？
  猫まで目をそらす。 | パーティーなんて知らない。 | 下手か。
  いいもん。ケーキは自分で焼く。 | 包丁が折れた。 | 床もへこんだ。
  ケーキはドアストッパーに就職。 | 過去最高の安定感。
  赤い風船が街を案内する。 | よくあることだよね。 | 止まらないで。
  その頃、暗闇では。 | このひじ、誰の？
  着いたドアが、くすくす笑う。 | 誰かいますか？ | いません！
  3、2… | 「1」で？そのあと？ | 今！
  誰も忘れてなどいなかった。 | おめでとうー！ | 知ってたし。ぐすっ。
  ろうそくに点火。 | 消防署からも祝電です。
  願いごと？もう全部ここにある。 | あれ、手作りケーキは？ | ドアを支えてる。
ko: |
  [{hero}의 /]생일. 연락 한 통 없다. | 오늘 무슨 날이게! | 분리수거 날?
  은근한 힌트. | 이 모자? 그냥 썼어.
  고양이마저 눈을 피한다. | 파티 같은 건 몰라. | 참 자연스럽다.
  됐다. 케이크는 직접 굽는다. | 칼이 부러졌어. | 바닥도 깨졌어.
  케이크는 문 받침으로 취직했다. | 역대 최고의 안정감.
  빨간 풍선이 길을 안내한다. | 흔한 일이겠지. | 계속 걸어.
  한편, 어둠 속에서는. | 이 팔꿈치 누구 거야?
  도착한 문이 킥킥 웃는다. | 누구 있어요? | 없어요!
  셋, 둘… | 하나에? 하나 다음에? | 지금!
  아무도 잊지 않았다. | 생일 축하해! | 알고 있었어. 훌쩍.
  초에 불을 붙인다. | 소방서에서도 축하한대.
  소원? 이미 다 여기 있다. | 근데 내 케이크는? | 문 받치고 있어.
ar: |
  عيد ميلاد[ {hero}/]. ولا تهنئة واحدة. | أي يوم هذا يا ترى؟ | يوم الغسيل؟ | إنه اليوم الكبير ولا أحد يتصل.
  تلميح خفيف. | هذه القبعة؟ بلا سبب.
  حتى القطة تتجاهل الأمر. | لا أعرف شيئًا عن أي حفلة. | يا للبراعة.
  حسنًا. كعكة منزلية إذن. | لقد كسرت السكين. | والبلاط. | الكعكة المنزلية تخرج كالحجر.
  الكعكة تعمل الآن سندًا للباب. | أفضل سند جربناه.
  بالون أحمر يدل على الطريق. | هذا طبيعي تمامًا. | إلى الأمام. | بالون أحمر يعبر المدينة.
  في هذه الأثناء، في الظلام. | كوع من هذا؟
  يتوقف عند باب. الباب يضحك. | هل من أحد هنا؟ | لا! | خلف الباب من يكتم ضحكته.
  ثلاثة… اثنان… | عند «واحد» أم بعده؟ | الآن!
  لم ينسَ أحد. | مفاجأة! | كنت أعرف طبعًا. | حفلة مفاجئة وكعكة عملاقة.
  تُشعل الشموع. | رجال الإطفاء يهنئون.
  أمنية؟ كل شيء هنا بالفعل. | لحظة، أين كعكتي أنا؟ | تسند الباب. | لم يبق شيء يُتمنى.
