arabicTitle: حكايات أليفة
en: |
  The target: the treat jar.[ The brains: {hero}./] | Tonight, we eat like kings. | We ate an hour ago.
  The legal option is tried first. | Staring at it isn’t working.
  One stool, three cushions, one robot vacuum. | It’s called engineering. | It’s called a vet bill.
  The lookout takes position. | If anyone comes, I’m a rug. | A natural.
  The climb begins. | Who turned on the vacuum?!
  One whisker away. | Come to me, my precious. | The tower is leaving.
  A brief moment of flight. | I regret nothing!
  Down come the jar and the flour. | Gravity! We were betrayed! | Was that the door?
  Three seconds to hide the evidence. | Eat faster! | Even the flour?
  “WHO DID THIS?” | Flour? What flour? | I was born this color.
  The sentence: one bath. | I want my lawyer.
  One bath, one cuddle… one treat. | All according to plan. | Tomorrow: the fridge.
de: |
  Das Ziel: die Leckerlis.[ Der Kopf: {hero}./] | Heute speisen wir fürstlich. | Wir hatten gerade erst.
  Erst der legale Weg. | Anstarren bringt nichts.
  Ein Hocker, drei Kissen, ein Saugroboter. | Das nennt man Statik. | Das nennt man Tierarzt.
  Jemand steht Schmiere. | Notfalls bin ich ein Teppich. | Naturtalent.
  Der Aufstieg beginnt. | Wer hat den Sauger angemacht?!
  Nur noch ein Schnurrhaar. | Komm zu mir, mein Schatz. | Der Turm fährt weg.
  Ein kurzer Flug. | Ich bereue nichts!
  Es fallen: das Glas und das Mehl. | Schwerkraft! Verrat! | War das die Tür?
  Drei Sekunden, um Beweise zu vernichten. | Schneller essen! | Auch das Mehl?
  „WER WAR DAS?“ | Mehl? Welches Mehl? | Das ist meine Naturfarbe.
  Das Urteil: ein Bad. | Ich will meinen Anwalt.
  Ein Bad, einmal Kuscheln… ein Leckerli. | Alles nach Plan. | Morgen: der Kühlschrank.
fr: |
  La cible : les friandises.[ Le cerveau : {hero}./] | Ce soir, c’est festin. | On sort de table.
  D’abord, la voie légale. | Le fixer ne suffit pas.
  Un tabouret, trois coussins, un aspirateur. | Ça s’appelle le génie civil. | Ça s’appelle le véto.
  On fait le guet. | Si on vient, je suis un tapis. | Quel talent.
  L’ascension commence. | Qui a allumé l’aspirateur ?!
  À un poil du but. | Viens, mon précieux. | La tour s’en va.
  Un bref envol. | Je ne regrette rien !
  Le bocal tombe. La farine aussi. | La gravité ! Trahison ! | C’était la porte ?
  Trois secondes pour cacher les preuves. | Mange plus vite ! | La farine aussi ?
  « QUI A FAIT ÇA ? » | De la farine ? Où ça ? | C’est ma couleur naturelle.
  La sentence : un bain. | J’exige un avocat.
  Un bain, un câlin… une friandise. | Tout se passe comme prévu. | Demain : le frigo.
es: |
  Objetivo: las golosinas.[ El cerebro: {hero}./] | Hoy cenamos como reyes. | Si acabamos de comer.
  Primero, la vía legal. | Mirarlo fijo no funciona.
  Un taburete, tres cojines, una aspiradora. | Se llama ingeniería. | Se llama veterinario.
  Alguien vigila. | Si vienen, soy una alfombra. | Qué talento.
  Empieza la escalada. | ¡¿Quién encendió eso?!
  A un bigote de la gloria. | Ven a mí, mi tesoro. | La torre se va.
  Un breve vuelo. | ¡No me arrepiento de nada!
  Caen el tarro y la harina. | ¡La gravedad! ¡Traición! | ¿Eso fue la puerta?
  Tres segundos para ocultar las pruebas. | ¡Come más rápido! | ¿La harina también?
  «¿QUIÉN HA SIDO?» | ¿Harina? ¿Qué harina? | Es mi color natural.
  La condena: un baño. | Quiero un abogado.
  Un baño, un mimo… una golosina. | Todo según el plan. | Mañana: la nevera.
it: |
  Obiettivo: i biscottini.[ La mente: {hero}./] | Stasera si banchetta. | Abbiamo appena mangiato.
  Prima, le vie legali. | Fissarlo non funziona.
  Uno sgabello, tre cuscini, un robottino. | Si chiama ingegneria. | Si chiama veterinario.
  Qualcuno fa il palo. | Se arrivano, sono un tappeto. | Che talento.
  Inizia la scalata. | Chi ha acceso il robottino?!
  A un baffo dalla meta. | Vieni da me, tesoro. | La torre se ne va.
  Un breve volo. | Non mi pento di niente!
  Giù il barattolo. E la farina. | La gravità! Tradimento! | Era la porta?
  Tre secondi per far sparire le prove. | Mangia più in fretta! | Anche la farina?
  «CHI È STATO?» | Farina? Quale farina? | È il mio colore naturale.
  La condanna: un bagno. | Voglio un avvocato.
  Un bagno, una coccola… un biscottino. | Tutto secondo i piani. | Domani: il frigo.
pt: |
  O alvo: os petiscos.[ O cérebro: {hero}./] | Hoje tem banquete. | A gente acabou de comer.
  Primeiro, a via legal. | Encarar não funciona.
  Um banco, três almofadas, um aspirador. | Isso se chama engenharia. | Isso se chama veterinário.
  Alguém fica de vigia. | Se vierem, sou um tapete. | Que talento.
  Começa a escalada. | Quem ligou o aspirador?!
  Por um fio de bigode. | Vem, meu precioso. | A torre está indo embora.
  Um breve voo. | Não me arrependo de nada!
  Caem o pote e a farinha. | A gravidade! Traição! | Isso foi a porta?
  Três segundos para sumir com as provas. | Come mais rápido! | A farinha também?
  “QUEM FEZ ISSO?” | Farinha? Que farinha? | É minha cor natural.
  A sentença: um banho. | Quero meu advogado.
  Um banho, um cafuné… um petisco. | Tudo conforme o plano. | Amanhã: a geladeira.
ja: |
  標的はおやつの瓶。[主犯は{hero}。/] | 今夜はごちそうだ。 | さっき食べたよ。
  まずは合法的に。 | 見つめても落ちてこない。
  椅子、クッション、ロボット掃除機。 | これが工学だ。 | これは通院だ。
  見張りを配置。 | 人が来たら敷物のふり。 | 天才か。
  登頂開始。 | 掃除機つけたの誰！？
  あとヒゲ1本分。 | おいで、いとしい瓶。 | 土台が発車した。
  つかの間の飛行。 | 悔いはない！
  瓶も小麦粉も落ちてきた。 | 重力め、裏切ったな！ | 今、玄関の音した？
  証拠隠滅まで3秒。 | 早く食べて！ | 小麦粉も？
  「誰がやったの！」 | 粉？何のこと？ | 生まれつき白いです。
  判決、お風呂の刑。 | 弁護士を呼んで。
  お風呂、だっこ、そしておやつ。 | すべて計画どおり。 | 明日は冷蔵庫だ。
ko: |
  목표는 간식 통.[ 주동자는 {hero}./] | 오늘 밤은 잔치다. | 방금 먹었잖아.
  일단은 합법적으로. | 노려봐도 안 떨어지네.
  의자, 쿠션 셋, 로봇 청소기. | 이게 공학이야. | 이건 병원비야.
  망보기 배치. | 누가 오면 난 러그야. | 타고났네.
  등반 시작. | 청소기 누가 켰어?!
  수염 한 올 거리. | 이리 온, 내 보물. | 탑이 출발했어.
  잠깐의 비행. | 후회는 없다!
  간식 통도 밀가루도 와르르. | 중력, 이 배신자! | 방금 현관 소리야?
  증거 인멸까지 3초. | 더 빨리 먹어! | 밀가루도?
  “이거 누가 그랬어!” | 밀가루? 무슨 밀가루? | 원래 이 색이에요.
  판결은 목욕형. | 변호사 불러 줘.
  목욕, 포옹, 그리고 간식. | 전부 계획대로다. | 내일은 냉장고.
ar: |
  الهدف: علبة الحلوى.[ العقل المدبر: {hero}./] | الليلة وليمة. | أكلنا قبل ساعة. | علبة الحلوى تلمع فوق الثلاجة.
  نجرب الطريق القانوني أولًا. | التحديق لا ينفع.
  كرسي وثلاث وسائد ومكنسة آلية. | هذه اسمها هندسة. | بل فاتورة علاج. | يُبنى برج للوصول إليها.
  تبدأ المراقبة. | إن جاء أحد فأنا سجادة. | موهبة.
  يبدأ التسلق. | من شغّل المكنسة؟!
  على بعد شعرة. | تعالي يا غاليتي. | البرج يغادر. | يتمايل البرج والعلبة قريبة.
  طيران قصير. | لا أندم على شيء!
  تسقط العلبة والطحين. | الجاذبية! خيانة! | هل هذا صوت الباب؟ | يسقط كل شيء ويُفتح الباب.
  ثلاث ثوان لإخفاء الأدلة. | لنأكل أسرع! | والطحين أيضًا؟
  «من فعل هذا؟» | طحين؟ أي طحين؟ | هذا لوني الطبيعي. | أكثر الوجوه براءة، مغطى بالطحين.
  الحكم: حمّام. | أريد محاميًا.
  حمّام وعناق… وقطعة حلوى. | كل شيء حسب الخطة. | غدًا: الثلاجة. | العقوبة تنتهي بقطعة حلوى.
