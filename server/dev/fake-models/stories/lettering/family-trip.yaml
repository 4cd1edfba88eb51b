arabicTitle: رحلة العائلة
en: |
  [{hero}’s/The] mission: one perfect holiday photo. | Everyone will look natural! | We’ll rehearse it.
  Still in the driveway. | Are we there yet?
  The flamingo gets the window seat. | It called dibs. | It’s inflatable!
  First try: the mountains. | Who invited the goat? | This is my good side.
  The goat reviews the pictures. | It ate the good one.
  Second try: the old town. | That bird has my ice cream! | Keep smiling.
  Photo 612. | Lovely. Whose thumb is that? | Our best one yet.
  Photo 899. | My smile has a cramp.
  Last chance. The timer blinks. | Perfect! Nobody move! | Why is it so shady?
  The sea joins the photo. | Cheeeeblblbl! | There’s a crab in my ear.
  The head count. | All here, plus one octopus.
  900 photos. Guess which one is on the wall. | We do look natural. | The goat’s in it. How?!
de: |
  Die Mission[ von {hero}/]: das perfekte Urlaubsfoto. | Alle ganz natürlich! | Das proben wir noch.
  Noch in der Einfahrt. | Sind wir bald da?
  Der Flamingo sitzt am Fenster. | Er war zuerst da. | Er ist aufblasbar!
  Erster Versuch: die Berge. | Wer hat die Ziege eingeladen? | Meine Schokoladenseite.
  Die Ziege sichtet die Bilder. | Sie hat das gute gefressen.
  Zweiter Versuch: die Altstadt. | Der Vogel hat mein Eis! | Weiterlächeln.
  Foto 612. | Hübsch. Wessen Daumen? | Bisher das beste.
  Foto 899. | Mein Lächeln hat einen Krampf.
  Letzte Chance. Der Auslöser blinkt. | Perfekt! Keiner rührt sich! | Woher der Schatten?
  Das Meer will mit aufs Bild. | Spaghettiblblbl! | Ich hab Krabbe im Ohr.
  Durchzählen. | Alle da, plus ein Krake.
  900 Fotos. Welches hängt wohl an der Wand? | Sieht echt natürlich aus. | Die Ziege ist drauf. Wie?!
fr: |
  La mission[ de {hero}/] : LA photo de vacances. | Tout le monde au naturel ! | On va répéter.
  Toujours devant la maison. | C’est quand qu’on arrive ?
  Le flamant a la place côté fenêtre. | Il a dit prem’s. | Il est gonflable !
  Premier essai : la montagne. | Qui a invité la chèvre ? | C’est mon bon profil.
  La chèvre trie les photos. | Elle a mangé la bonne.
  Deuxième essai : la vieille ville. | Cet oiseau a ma glace ! | On garde le sourire.
  Photo 612. | Joli. C’est le pouce de qui ? | Notre meilleure.
  Photo 899. | J’ai une crampe au sourire.
  Dernière chance. Le retardateur clignote. | Parfait ! On ne bouge plus ! | C’est quoi, cette ombre ?
  La mer s’invite sur la photo. | Ouistitiblblbl ! | J’ai un crabe dans l’oreille.
  On se compte. | Au complet, plus un poulpe.
  900 photos. Devinez laquelle est au mur. | C’est vrai que c’est naturel. | Il y a la chèvre. Comment ?!
es: |
  La misión[ de {hero}/]: la foto perfecta. | ¡Que quede natural! | Habrá que ensayarlo.
  Aún en la puerta de casa. | ¿Falta mucho?
  El flamenco va en la ventanilla. | Se la pidió primero. | ¡Es hinchable!
  Primer intento: la montaña. | ¿Quién invitó a la cabra? | Este es mi lado bueno.
  La cabra revisa las fotos. | Se comió la buena.
  Segundo intento: el casco antiguo. | ¡Ese pájaro tiene mi helado! | Sigue sonriendo.
  Foto 612. | Preciosa. ¿De quién es el dedo? | La mejor.
  Foto 899. | Tengo agujetas en la sonrisa.
  Última oportunidad. La luz parpadea. | ¡Perfecto! ¡Que nadie se mueva! | ¿Y esta sombra?
  El mar se apunta a la foto. | ¡Patataglugluglú! | Tengo un cangrejo en la oreja.
  Recuento. | Estamos todos, más un pulpo.
  900 fotos. Adivina cuál está en la pared. | Natural sí que quedó. | Sale la cabra. ¡¿Cómo?!
it: |
  La missione[ di {hero}/]: la foto perfetta. | Mi raccomando, naturali! | Facciamo le prove.
  Ancora sotto casa. | Quanto manca?
  Il fenicottero sta al finestrino. | L’ha chiesto per primo. | È gonfiabile!
  Primo tentativo: la montagna. | Chi ha invitato la capra? | È il mio profilo migliore.
  La capra seleziona gli scatti. | Ha mangiato quello bello.
  Secondo tentativo: il centro storico. | Quell’uccello ha il mio gelato! | Continua a sorridere.
  Foto 612. | Bella. Di chi è il pollice? | La migliore finora.
  Foto 899. | Ho un crampo al sorriso.
  Ultima occasione. L’autoscatto lampeggia. | Perfetto! Fermi così! | Cos’è quest’ombra?
  Il mare entra nella foto. | Cheeeglugluglu! | Ho un granchio nell’orecchio.
  L’appello. | Tutti presenti, più un polpo.
  900 foto. Indovinate quale è appesa. | Naturali siamo naturali. | C’è la capra. Ma come?!
pt: |
  A missão[ de {hero}/]: a foto perfeita das férias. | Todo mundo bem natural! | Vamos ensaiar.
  Ainda na garagem. | Já chegou?
  O flamingo vai na janelinha. | Ele pediu primeiro. | Ele é inflável!
  Primeira tentativa: a serra. | Quem chamou a cabra? | Este é meu melhor ângulo.
  A cabra avalia as fotos. | Ela comeu a boa.
  Segunda tentativa: o centro histórico. | O pássaro levou meu sorvete! | Continua sorrindo.
  Foto 612. | Linda. De quem é o dedão? | A melhor até agora.
  Foto 899. | Deu cãibra no sorriso.
  Última chance. O timer pisca. | Perfeito! Ninguém se mexe! | Que sombra é essa?
  O mar entra na foto. | Xiiiglugluglu! | Tem um siri na minha orelha.
  Hora da chamada. | Todo mundo, mais um polvo.
  900 fotos. Adivinhe qual foi pra parede. | Natural ficou mesmo. | A cabra saiu. Como?!
ja: |
  [{hero}の/]目標は、完璧な旅の1枚。 | みんな、自然にね！ | リハーサルしよう。
  まだ家の前。 | ねえ、まだ着かない？
  窓側はフラミンゴ。 | 早い者勝ちだって。 | 浮き輪でしょ！
  1回目、山にて。 | ヤギ呼んだの誰？ | こっちが利き顔。
  ヤギが写真をチェック。 | いいやつ食べられた。
  2回目、旧市街にて。 | アイスが飛んでった！ | 笑顔キープ。
  612枚目。 | きれい。誰の親指？ | 今のところ最高。
  899枚目。 | 笑顔がつった。
  最後のチャンス。タイマー点滅。 | 完璧！動かないで！ | 急に暗くない？
  海も写りに来た。 | はい、チーごぼぼ！ | 耳にカニがいる。
  点呼。 | 全員いる。タコも。
  900枚のうち、壁に飾ったのは…。 | 確かに自然だね。 | なんでヤギもいるの！？
ko: |
  [{hero}의 /]목표는 완벽한 여행 사진. | 다들 자연스럽게! | 연습부터 하자.
  아직 집 앞. | 아직 멀었어?
  창가 자리는 플라밍고 차지. | 얘가 먼저 찜했어. | 튜브잖아!
  첫 시도, 산. | 염소 누가 불렀어? | 난 왼쪽이 잘 나와.
  염소가 사진을 고른다. | 잘 나온 걸 먹었어.
  두 번째 시도, 구시가지. | 내 아이스크림! | 계속 웃어.
  612번째 사진. | 좋네. 누구 엄지야? | 제일 낫다.
  899번째 사진. | 미소에 쥐 났어.
  마지막 기회. 타이머가 깜빡인다. | 완벽해! 그대로! | 왜 그늘이 지지?
  바다도 같이 찍잔다. | 김치이꼬르륵! | 귀에 게 들어갔어.
  인원 점검. | 다 있어. 문어까지.
  900장 중 벽에 걸린 사진은? | 자연스럽긴 하네. | 염소가 왜 있어?!
ar: |
  [مهمة {hero}/المهمة]: صورة العطلة المثالية. | الكل على طبيعته! | سنتدرب على ذلك. | حقائب كثيرة وهدف واحد: صورة مثالية.
  ما زلنا أمام البيت. | هل وصلنا؟
  الفلامنغو يجلس عند النافذة. | لقد حجز أولًا. | إنه عوامة!
  المحاولة الأولى: الجبل. | من دعا العنزة؟ | هذه زاويتي الأجمل. | عنزة تقتحم الصورة.
  العنزة تراجع الصور. | أكلت الصورة الجيدة.
  المحاولة الثانية: البلدة القديمة. | الطائر أخذ مثلجاتي! | لا نوقف الابتسام. | نورس يخطف المثلجات.
  الصورة 612. | جميلة. إبهام من هذا؟ | أفضل صورنا.
  الصورة 899. | ابتسامتي أصابها شد عضلي.
  الفرصة الأخيرة. المؤقت يومض. | ممتاز! لا حركة! | من أين هذا الظل؟ | موجة ترتفع خلف الجميع.
  البحر ينضم إلى الصورة. | ابتسمو… بلبلبل! | في أذني سلطعون. | تُلتقط الصورة مع الموجة.
  نعدّ الحاضرين. | الكل هنا، ومعنا أخطبوط.
  تسعمئة صورة. أيها على الجدار؟ | طبيعية فعلًا. | العنزة فيها. كيف؟! | الصورة المبللة تُعلق على الجدار.
