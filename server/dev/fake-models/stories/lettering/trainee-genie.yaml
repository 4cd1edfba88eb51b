en: |
  [{hero} rubs/Someone rubs] a dusty teapot. | My one wish: {topic}! | It’s a teapot. | A wish is made on an old teapot.
  Out pops a genie. | Hi! It’s my first day. | Oh no. | A genie appears. It is a trainee.
  The genie is new. First try: | Ta-da! Just as you wished! | That’s a potato. | The wish comes out as a potato.
  To be fair: | It is a very nice potato.
  Once more, slowly. | Read my lips: {topic}. | Ohh! Got it!
  Second try. | Ta-daaa! | That’s a bigger potato. | The second try is a much bigger potato.
  The genie calls support. | We’re caller 4,012.
  Third try. | It’s raining potatoes! | Am I close?
  Genies have feelings too. | I wanted to be a dentist.
  Nine hours later, it is done by hand. | {topic}! Who needs magic? | My back does. | In the end, hard work does the job.
  Hard work makes you hungry. | I could really eat now. | Leave it to me!
  Last wish: one potato, please. | Ta-da! {topic}! | Oh, come ON. | Asked for a potato, the genie grants the first wish.
de: |
  [{hero}/Jemand] reibt an einer alten Teekanne. | Mein Wunsch: {topic}! | Das ist eine Teekanne. | Ein Wunsch geht an eine alte Teekanne.
  Heraus kommt ein Dschinn. | Hallo! Ich bin der Praktikant. | Oh nein. | Ein Dschinn erscheint. Er lernt noch.
  Der Dschinn ist neu. Erster Versuch: | Tadaa! Wie gewünscht! | Das ist eine Kartoffel. | Aus dem Wunsch wird eine Kartoffel.
  Fairerweise: | Es ist eine schöne Kartoffel.
  Noch einmal, langsam. | Zum Mitschreiben: {topic}. | Ach sooo!
  Zweiter Versuch. | Tadaaa! | Eine größere Kartoffel. | Der zweite Versuch ist eine Riesenkartoffel.
  Der Dschinn ruft die Hotline an. | Wir sind auf Platz 4012.
  Dritter Versuch. | Es regnet Kartoffeln! | Wärmer?
  Auch Dschinns haben Gefühle. | Ich wollte Zahnarzt werden.
  Neun Stunden Handarbeit später. | {topic}! Ganz ohne Magie! | Sagt das meinem Rücken. | Am Ende hilft nur Handarbeit.
  Arbeit macht hungrig. | Jetzt was zu essen! | Ich mach das!
  Letzter Wunsch: eine Kartoffel, bitte. | Tadaa! {topic}! | Nicht dein Ernst. | Statt der Kartoffel kommt der erste Wunsch.
fr: |
  [{hero}/Quelqu’un] frotte une vieille théière. | Mon vœu : {topic} ! | C’est une théière. | Un vœu est confié à une vieille théière.
  Un génie en sort. | Salut ! Je suis en stage. | Oh non. | Un génie apparaît. Il est stagiaire.
  Le génie débute. Premier essai : | Tadam ! Vœu exaucé ! | C’est une patate. | Le vœu donne une patate.
  Soyons justes : | C’est une très belle patate.
  On reprend, lentement. | J’articule : {topic}. | Aaah ! Compris !
  Deuxième essai. | Tadaaam ! | Une plus grosse patate. | Le deuxième essai donne une patate géante.
  Le génie appelle l’assistance. | Plus que 4012 personnes.
  Troisième essai. | Il pleut des patates ! | Je chauffe ?
  Les génies aussi ont un cœur. | Je voulais être dentiste.
  Neuf heures d’huile de coude plus tard. | {topic} ! Et sans magie ! | Dites ça à mon dos. | Finalement, tout est fait à la main.
  L’effort, ça creuse. | J’ai une de ces faims ! | Je m’en occupe !
  Dernier vœu : une patate, merci. | Tadam ! {topic} ! | C’est une blague ? | Au lieu de la patate, voilà le premier vœu.
es: |
  [{hero}/Alguien] frota una tetera vieja. | Mi deseo: ¡{topic}! | Es una tetera. | Se pide un deseo a una tetera vieja.
  Sale un genio. | ¡Hola! Estoy de prácticas. | Ay, no. | Aparece un genio. Está de prácticas.
  El genio es novato. Primer intento: | ¡Tachán! ¡Concedido! | Eso es una patata. | El deseo se convierte en patata.
  Seamos justos: | Es una patata preciosa.
  Otra vez, despacio. | Repito: {topic}. | ¡Aaah! ¡Ya está!
  Segundo intento. | ¡Tachááán! | Una patata más grande. | El segundo intento es una patata enorme.
  El genio llama al soporte. | Somos el número 4012.
  Tercer intento. | ¡Llueven patatas! | ¿Caliente?
  Los genios también sufren. | Yo quería ser dentista.
  Nueve horas de trabajo después. | ¡{topic}! ¡Y sin magia! | Díselo a mi espalda. | Al final, todo se hace a mano.
  Trabajar da hambre. | Me comería lo que fuera. | ¡Yo me encargo!
  Último deseo: una patata, por favor. | ¡Tachán! ¡{topic}! | No puede ser. | En vez de la patata llega el primer deseo.
it: |
  [{hero}/Qualcuno] strofina una vecchia teiera. | Desidero: {topic}! | È una teiera. | Un desiderio va a una vecchia teiera.
  Esce un genio. | Ciao! Sono lo stagista. | Oh no. | Appare un genio. È uno stagista.
  Il genio è nuovo. Primo tentativo: | Ta-dà! Come richiesto! | È una patata. | Il desiderio diventa una patata.
  A onor del vero: | È una gran bella patata.
  Di nuovo, piano. | Scandisco: {topic}. | Aaah! Capito!
  Secondo tentativo. | Ta-dààà! | Una patata più grossa. | Il secondo tentativo è una patata enorme.
  Il genio chiama l’assistenza. | Siamo il numero 4012.
  Terzo tentativo. | Piovono patate! | Fuochino?
  Anche i geni hanno un cuore. | Volevo fare il dentista.
  Nove ore di olio di gomito dopo. | {topic}! E senza magia! | Dillo alla mia schiena. | Alla fine si fa tutto a mano.
  La fatica mette fame. | Mangerei qualsiasi cosa. | Ci penso io!
  Ultimo desiderio: una patata, grazie. | Ta-dà! {topic}! | Ma dai! | Invece della patata arriva il primo desiderio.
pt: |
  [{hero}/Alguém] esfrega um bule velho. | Meu desejo: {topic}! | Isso é um bule. | Um desejo é feito a um bule velho.
  Sai um gênio. | Oi! Sou o estagiário. | Ah, não. | Surge um gênio. É estagiário.
  O gênio é novato. Primeira tentativa: | Tcharam! Como pediu! | Isso é uma batata. | O desejo vira uma batata.
  Justiça seja feita: | É uma bela batata.
  De novo, devagar. | Repetindo: {topic}. | Aaah! Entendi!
  Segunda tentativa. | Tcharaaam! | Uma batata maior. | A segunda tentativa é uma batata enorme.
  O gênio liga para o suporte. | Somos o número 4012 da fila.
  Terceira tentativa. | Está chovendo batata! | Tá quente?
  Gênio também tem coração. | Eu queria ser dentista.
  Nove horas de suor depois. | {topic}! E sem mágica! | Avisa a minha coluna. | No fim, tudo é feito à mão.
  Trabalho dá fome. | Eu comeria qualquer coisa. | Deixa comigo!
  Último desejo: uma batata, por favor. | Tcharam! {topic}! | Tá de brincadeira. | Em vez da batata, vem o primeiro desejo.
ja: |
  [{hero}は/]古い急須をこすった。 | 願いは{topic}！ | それ、急須だよ。 | 古い急須に願いをかける。
  魔人が出てきた。 | どうも、研修中です！ | 終わった。 | 研修中の魔人が現れる。
  新人魔人、1回目。 | はい、お望みの品！ | イモだね。 | 願いはジャガイモになる。
  とはいえ。 | いいイモではある。
  もう一度、ゆっくり。 | だから、{topic}。 | あー、はいはい！
  2回目。 | ジャジャーン！ | でかいイモだね。 | 2回目は巨大なジャガイモ。
  魔人、サポートに電話。 | 4012人待ちです。
  3回目。 | イモが降ってきた！ | 惜しい？
  魔人にも心はある。 | 歯医者になりたかった。
  9時間後、手作業で完成。 | 自力で{topic}！ | 腰が…。 | 結局、自力でやり遂げる。
  働けば腹が減る。 | おなかすいた…。 | お任せを！
  最後の願い「イモをひとつ」。 | はい、{topic}！ | 今かよ！ | イモを頼むと最初の願いがかなう。
ko: |
  [{hero}, /]낡은 주전자를 문지른다. | 소원은 {topic}! | 그냥 주전자야. | 낡은 주전자에 소원을 빈다.
  지니가 나왔다. | 안녕하세요, 인턴입니다! | 망했다. | 인턴 지니가 나타난다.
  신입 지니의 첫 시도. | 짠! 소원대로! | 감자잖아. | 소원이 감자가 되어 나온다.
  솔직히 말하면. | 감자는 참 실하네.
  다시 한번, 천천히. | 그러니까, {topic}. | 아하, 네네!
  두 번째 시도. | 짜잔! | 더 큰 감자잖아. | 두 번째는 거대한 감자다.
  지니, 고객센터에 전화하다. | 대기 4012번이래요.
  세 번째 시도. | 감자 비가 내려! | 비슷했죠?
  지니도 마음이 있다. | 치과 의사가 꿈이었는데.
  아홉 시간 뒤, 손으로 완성. | 맨손으로 {topic}! | 아이고, 허리야. | 결국 직접 해낸다.
  일하면 배가 고프다. | 뭐라도 먹고 싶다. | 맡겨 주세요!
  마지막 소원은 감자 한 알. | 짠! {topic}! | 이제 와서?! | 감자를 빌자 첫 소원이 이루어진다.
ar: |
  إبريق قديم[ بين يدي {hero}/]. فركة واحدة. | أمنيتي: {topic}! | إنه إبريق شاي. | أمنية تُطلب من إبريق قديم.
  ويخرج مارد. | شبيك لبيك! هذا أول يوم لي. | يا ساتر. | يظهر مارد تحت التدريب.
  المارد مبتدئ. المحاولة الأولى: | تفضلوا! كما طلبتم! | هذه بطاطا. | تتحول الأمنية إلى بطاطا.
  للأمانة: | إنها بطاطا ممتازة.
  مرة أخرى، ببطء. | أكرر: {topic}. | آه! فهمت!
  محاولة ثانية. | مفاجأة! | هذه بطاطا أكبر. | المحاولة الثانية بطاطا عملاقة.
  المارد يتصل بالدعم الفني. | رقمنا في الانتظار 4012.
  محاولة ثالثة. | إنها تمطر بطاطا! | هل اقتربت؟
  للمارد مشاعر أيضًا. | كان حلمي طب الأسنان.
  بعد تسع ساعات من العمل اليدوي. | {topic}! وبلا سحر! | آه يا ظهري. | في النهاية يُنجز كل شيء باليد.
  التعب يفتح الشهية. | أريد أي طعام. | اتركوها عليّ!
  آخر أمنية: حبة بطاطا. | تفضلوا! {topic}! | الآن؟! | بدل البطاطا تتحقق الأمنية الأولى.
