en: |
  [{hero} is/All is] ready for the big day. | Today’s mission: {topic}! | Nothing can stop us. | The big day begins in high spirits.
  Enter the inspector. | Got a permit for that? | It’s a duck. With a clipboard. | A duck turns up and demands a permit.
  Form 27B, page 1 of 900. | Why do they need my shoe size? | That’s form 28. | The paperwork is enormous.
  Counter one. | Try counter two.
  Counter two. Same duck. | Try counter one.
  Time to sneak past. | I am a shrub. | Shrubs need a permit.
  The inspection. | {topic}? On a Tuesday?! | It’s Friday! | The duck inspects everything and likes nothing.
  The verdict. | Denied! | It stamped my foot.
  Hope fades. | Outwitted by poultry.
  Then some bread falls out of a pocket. | Is that… sourdough? | It could be YOUR sourdough. | The duck has one weakness: bread.
  The law is the law. | I cannot be bribed. Mmf. | You have crumbs.
  Approved in record time. Enter the swan. | Got a permit for that duck? | We need more bread. | The permit is granted. Then the duck’s boss arrives.
de: |
  [{hero} ist/Alles ist] bereit für den großen Tag. | Heute dran: {topic}! | Uns hält nichts auf. | Der große Tag beginnt bestens gelaunt.
  Auftritt Ordnungsamt. | Haben Sie eine Genehmigung? | Eine Ente. Mit Klemmbrett. | Eine Ente verlangt eine Genehmigung.
  Formular 27B, Seite 1 von 900. | Wozu meine Schuhgröße? | Dafür gibt’s Formular 28. | Der Papierkram ist gewaltig.
  Schalter eins. | Bitte zu Schalter zwei.
  Schalter zwei. Dieselbe Ente. | Bitte zu Schalter eins.
  Dann eben heimlich. | Ich bin ein Busch. | Auch genehmigungspflichtig.
  Die Abnahme. | {topic}? Am Dienstag?! | Es ist Freitag! | Die Ente prüft alles und mag nichts.
  Der Bescheid. | Abgelehnt! | Sie stempelt meinen Fuß.
  Die Hoffnung schwindet. | Von Geflügel besiegt.
  Da fällt ein Brot aus der Tasche. | Ist das… Sauerteig? | Es könnte IHR Sauerteig sein. | Die Ente hat eine Schwäche: Brot.
  Vorschrift ist Vorschrift. | Iff bin unbeftechlich. | Sie krümeln.
  Genehmigt! Auftritt Schwan. | Ist die Ente genehmigt? | Wir brauchen mehr Brot. | Alles genehmigt. Dann kommt der Chef der Ente.
fr: |
  Le grand jour[ de {hero}/] est arrivé. | Au programme : {topic} ! | Rien ne nous arrêtera. | Le grand jour commence dans la joie.
  Arrive l’inspecteur. | Vous avez un permis pour ça ? | Un canard. Avec un dossier. | Un canard exige un permis.
  Formulaire 27B, page 1 sur 900. | Pourquoi ma pointure ? | Voir formulaire 28. | La paperasse est colossale.
  Guichet 1. | Voyez au guichet 2.
  Guichet 2. Même canard. | Voyez au guichet 1.
  On tente la ruse. | Je suis un buisson. | Permis de buisson ?
  L’inspection. | {topic} ? Un mardi ?! | On est vendredi ! | Le canard inspecte tout et n’aime rien.
  Le verdict. | Refusé ! | Il m’a tamponné le pied.
  L’espoir s’envole. | Un magret nous tient en échec.
  Soudain, du pain tombe d’une poche. | C’est… une tradition ? | Ça pourrait être LA VÔTRE. | Le canard a un faible : le pain.
  La loi, c’est la loi. | Ve fuis incorruptible. | Vous avez des miettes.
  Accordé ! Arrive le cygne. | Et le permis de ce canard ? | Il va falloir du pain. | Permis accordé. Puis le chef du canard arrive.
es: |
  Llega el gran día[ de {hero}/]. | Hoy toca: ¡{topic}! | Nada nos detendrá. | El gran día empieza con ganas.
  Llega el inspector. | ¿Tienen permiso para eso? | Es un pato. Con carpeta. | Un pato exige un permiso.
  Impreso 27B, página 1 de 900. | ¿Para qué mi número de pie? | Eso va en el 28. | El papeleo es descomunal.
  Ventanilla uno. | Vaya a la ventanilla dos.
  Ventanilla dos. El mismo pato. | Vuelva usted mañana.
  Toca colarse. | Soy un arbusto. | ¿Y su permiso de arbusto?
  La inspección. | ¿{topic}? ¡¿Un martes?! | ¡Si es viernes! | El pato lo revisa todo y nada le gusta.
  El veredicto. | ¡Denegado! | Me ha sellado el pie.
  Adiós, esperanza. | Nos toca pagar el pato.
  De pronto, cae pan de un bolsillo. | ¿Eso es… masa madre? | Podría ser SU masa madre. | El pato tiene una debilidad: el pan.
  La ley es la ley. | Foy infobornable. | Tiene migas.
  ¡Aprobado! Llega el cisne. | ¿Y el permiso de ese pato? | Hace falta más pan. | Permiso concedido. Luego llega el jefe del pato.
it: |
  È il gran giorno[ di {hero}/]. | Oggi si fa: {topic}! | Niente ci fermerà. | Il gran giorno parte alla grande.
  Arriva l’ispezione. | Ce l’avete il permesso? | È un’anatra. Con la cartella. | Un’anatra pretende un permesso.
  Modulo 27B, pagina 1 di 900. | Perché il numero di scarpe? | Lo chieda col modulo 28. | Le scartoffie sono infinite.
  Sportello uno. | Provi allo sportello due.
  Sportello due. Stessa anatra. | Provi allo sportello uno.
  Si tenta l’astuzia. | Sono un cespuglio. | Serve la marca da bollo.
  Il sopralluogo. | {topic}? Di martedì?! | Ma è venerdì! | L’anatra controlla tutto e boccia tutto.
  Il verdetto. | Respinto! | Mi ha timbrato un piede.
  Addio, speranza. | Ci ha spennato un’anatra.
  Poi da una tasca cade del pane. | Quello è… lievito madre? | Potrebbe essere SUO. | L’anatra ha un debole: il pane.
  La legge è legge. | Fono incorruttibile. | Ha delle briciole.
  Approvato! Arriva il cigno. | E il permesso per l’anatra? | Serve altro pane. | Permesso concesso. Poi arriva il capo dell’anatra.
pt: |
  Chegou o grande dia[ de {hero}/]. | Missão de hoje: {topic}! | Nada vai nos parar. | O grande dia começa animado.
  Chega o fiscal. | Tem alvará pra isso? | É um pato. De prancheta. | Um pato exige um alvará.
  Formulário 27B, página 1 de 900. | Pra que o número do sapato? | Pergunte no 28. | A papelada é gigantesca.
  Guichê um. | É no guichê dois.
  Guichê dois. O mesmo pato. | É no guichê um.
  Hora do disfarce. | Eu sou uma moita. | Moita precisa de alvará.
  A vistoria. | {topic}? Numa terça?! | Hoje é sexta! | O pato confere tudo e não gosta de nada.
  O veredito. | Negado! | Ele carimbou meu pé.
  Adeus, esperança. | Vamos pagar o pato.
  Aí cai um pão do bolso. | Isso é… pão quentinho? | Pode ser o SEU pão. | O pato tem um fraco: pão.
  Lei é lei. | Eu fou incorruptível. | Tem farelo no bico.
  Aprovado! Chega o cisne. | Tem alvará pra esse pato? | Vai faltar pão. | O alvará sai. Aí chega o chefe do pato.
ja: |
  [{hero}、/]準備は万端。 | 今日は{topic}だ！ | もう誰も止められない。 | 意気揚々と一日が始まる。
  そこへ検査官。 | 許可証はあるカモ？ | カモが来た。 | カモが現れ、許可証を求める。
  申請書、全900ページ。 | 靴のサイズ、要る？ | 質問は別紙で。 | 書類の山に埋もれる。
  1番窓口。 | 2番窓口へどうぞ。
  2番窓口。同じカモ。 | 1番窓口へどうぞ。
  こっそり突破作戦。 | ただの植木です。 | 植木も許可制です。
  立ち入り検査。 | 火曜に{topic}！？ | 金曜です！ | カモは何もかも気に入らない。
  審査の結果。 | 却下！ | 足にハンコ押された。
  希望は消えた。 | いいカモにされた…。
  その時、ポケットからパンが。 | それは…高級食パン？ | お納めください。 | カモの弱点はパンだった。
  規則は規則。 | わいろは、もぐ、だめ。 | パンくず付いてる。
  即日許可。そこへ白鳥。 | そのカモの許可証は？ | パン、追加で。 | 許可が下りる。だがカモの上司が来る。
ko: |
  [{hero}, /]준비 완료. | 오늘은 {topic}! | 아무도 못 막아. | 신나게 하루를 시작한다.
  그때 단속반 등장. | 허가증 있습니꽥? | 오리가 공무원이야. | 오리가 나타나 허가증을 요구한다.
  신청서, 총 900쪽. | 신발 치수는 왜요? | 질문은 별지에. | 서류가 산더미다.
  1번 창구. | 2번 창구로 가세요.
  2번 창구. 같은 오리. | 1번 창구로 가세요.
  몰래 지나가기 작전. | 나는 화분이다. | 화분도 허가제입니다.
  현장 점검. | 화요일에 {topic}?! | 금요일인데요! | 오리는 전부 못마땅하다.
  심사 결과. | 반려! | 내 발에 도장 찍었어.
  희망이 사라진다. | 낙동강 오리알 신세네.
  그때 주머니에서 빵이 툭. | 그거 혹시… 소금빵? | 넣어 두시죠. | 오리의 약점은 빵이었다.
  법은 법이다. | 뇌물은, 냠, 안 됩니다. | 부스러기 묻었어요.
  즉시 승인. 그리고 백조 등장. | 그 오리, 허가받았소? | 빵 더 사 와. | 허가가 난다. 그런데 오리의 상사가 온다.
ar: |
  جاء اليوم الكبير[ يا {hero}/]. | مهمة اليوم: {topic}! | لن يوقفنا شيء. | يبدأ اليوم الكبير بحماس.
  ويصل التفتيش. | هل معكم تصريح؟ | إنها بطة. ومعها ملف. | بطة تطلب تصريحًا.
  الاستمارة 27، صفحة 1 من 900. | لماذا مقاس حذائي؟ | السؤال باستمارة أخرى. | الأوراق لا تنتهي.
  الشباك الأول. | راجعوا الشباك الثاني.
  الشباك الثاني. البطة نفسها. | راجعونا غدًا.
  وقت التسلل. | أنا شجيرة. | وأين تصريح الشجيرة؟
  المعاينة. | {topic}؟ يوم الثلاثاء؟! | اليوم خميس! | البطة تفحص كل شيء ولا يعجبها شيء.
  القرار. | مرفوض! | لقد ختمت قدمي.
  يتلاشى الأمل. | هزمتنا الدواجن.
  ثم يسقط رغيف من الجيب. | هل هذا… خبز طازج؟ | اعتبريه هدية. | للبطة نقطة ضعف: الخبز.
  القانون قانون. | أنا لا أقبل الرشوة. هم. | على منقارك فتات.
  موافقة فورية. وتصل البجعة. | وأين تصريح هذه البطة؟ | نحتاج مخبزًا. | يصدر التصريح، ثم تصل مديرة البطة.
