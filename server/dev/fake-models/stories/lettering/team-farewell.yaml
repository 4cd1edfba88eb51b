arabicTitle: وداع الفريق
en: |
  [{hero}’s/The] last day. One box. | I won’t make a fuss. | Can I have the chair?
  The handover is thorough. | It just says “good luck”.
  The mug. The plant that survived it all. | I watered it every day. | It’s plastic.
  The bottom drawer is opened. | Forty-one pens. All mine. | I was looking after them.
  The inbox is dealt with. | Select all. Delete. Bliss.
  The office won’t let go. | The printer is crying! | It never worked for me.
  The door tries its luck too. | It says “are you sure?”
  One last walk. Every desk is empty. | Not even a goodbye? | Act like furniture.
  A brave face is put on. | Fine. Bye, stapler. | You always held it together.
  Everyone is outside. So is the cake. | We’ll miss you, legend! | It’s just toner in my eye.
  The speech is short. | But who knows the Wi-Fi code?!
  A hero’s exit. Two minutes later: | Forgot my mug. | The cake is gone, sorry.
de: |
  Der letzte Tag[ von {hero}/]. Ein Karton. | Bloß kein Aufheben. | Krieg ich den Stuhl?
  Die Übergabe ist gründlich. | Da steht nur „viel Glück“.
  Die Tasse. Die unverwüstliche Pflanze. | Ich hab sie täglich gegossen. | Sie ist aus Plastik.
  Die unterste Schublade geht auf. | 41 Kulis. Alles meine. | Nur verwahrt.
  Das Postfach wird erledigt. | Alle markieren. Löschen. Hach.
  Das Büro lässt nicht los. | Der Drucker weint! | Jetzt druckt er also.
  Die Tür versucht es auch. | Sie fragt: „Wirklich beenden?“
  Ein letzter Gang. Alle Tische leer. | Nicht mal ein Tschüss? | Ich bin ein Möbelstück.
  Jetzt tapfer sein. | Mach’s gut, Tacker. | Du hieltest alles zusammen.
  Alle sind draußen. Die Torte auch. | Du wirst uns fehlen, Legende! | Ich hab Toner im Auge.
  Die Rede ist kurz. | Wer kennt das WLAN-Passwort?!
  Ein großer Abgang. Zwei Minuten später: | Tasse vergessen. | Torte ist leider alle.
fr: |
  Le dernier jour[ de {hero}/]. Un carton. | Pas de grands adieux, hein. | Je peux avoir la chaise ?
  La passation est complète. | C’est écrit « bon courage ».
  Le mug. La plante increvable. | Je l’arrosais tous les jours. | Elle est en plastique.
  On ouvre le tiroir du bas. | 41 stylos. Tous à moi. | Je les gardais.
  La boîte mail est traitée. | Tout supprimer. Le bonheur.
  Le bureau s’accroche. | L’imprimante pleure ! | Tiens, elle marche.
  La porte tente sa chance. | « Vraiment quitter ? » Oui !
  Dernier couloir. Personne. | Même pas un au revoir ? | Je suis un meuble.
  On fait bonne figure. | Adieu, agrafeuse. | Tu étais attachante.
  Tout le monde est dehors. Le gâteau aussi. | Tu vas nous manquer, légende ! | J’ai du toner dans l’œil.
  Le discours est bref. | Mais qui a le code du wifi ?!
  Sortie héroïque. Deux minutes après : | J’ai oublié mon mug. | Il n’y a plus de gâteau.
es: |
  El último día[ de {hero}/]. Una caja. | Nada de dramas, ¿eh? | ¿Me quedo la silla?
  El traspaso es exhaustivo. | Solo pone «suerte».
  La taza. La planta que sobrevivió a todo. | La regué cada día. | Es de plástico.
  Se abre el último cajón. | 41 bolis. Todos míos. | Los estaba cuidando.
  El correo queda al día. | Borrar todo. Qué paz.
  La oficina no se resigna. | ¡La impresora llora! | Ahora sí imprime.
  La puerta también lo intenta. | Dice: «¿Seguro que desea salir?»
  Un último paseo. No queda nadie. | ¿Ni un adiós? | Soy un mueble.
  Hay que ser fuerte. | Adiós, grapadora. | Tú nos mantenías unidos.
  Todos están fuera. La tarta también. | ¡Te extrañaremos, leyenda! | Tengo tóner en el ojo.
  El discurso es breve. | ¡¿Y la clave del wifi?!
  Salida triunfal. Dos minutos después: | Olvidé mi taza. | Tarta ya no queda.
it: |
  L’ultimo giorno[ di {hero}/]. Una scatola. | Niente scenate, eh. | Posso avere la sedia?
  Le consegne sono accurate. | C’è scritto solo «auguri».
  La tazza. La pianta indistruttibile. | L’ho annaffiata ogni giorno. | È di plastica.
  Si apre l’ultimo cassetto. | 41 penne. Tutte mie. | Le custodivo.
  La posta viene smaltita. | Elimina tutto. Che pace.
  L’ufficio non si rassegna. | La stampante piange! | Ah, ora stampa.
  Ci prova anche la porta. | Dice: «Vuoi davvero uscire?»
  Ultimo corridoio. Scrivanie vuote. | Nemmeno un ciao? | Sono un mobile.
  Bisogna essere forti. | Addio, spillatrice. | Tenevi insieme tutto.
  Sono tutti fuori. Anche la torta. | Ci mancherai, leggenda! | Ho del toner nell’occhio.
  Il discorso è breve. | E la password del wifi?!
  Uscita trionfale. Due minuti dopo: | Ho scordato la tazza. | La torta è finita.
pt: |
  O último dia[ de {hero}/]. Uma caixa. | Sem drama, tá? | Posso ficar com a cadeira?
  A passagem de bastão é completa. | Só diz “boa sorte”.
  A caneca. A planta que resistiu a tudo. | Reguei todo santo dia. | É de plástico.
  Abre-se a última gaveta. | 41 canetas. Todas minhas. | Eu só guardava.
  Os e-mails são resolvidos. | Apagar tudo. Que paz.
  O escritório não aceita. | A impressora está chorando! | Agora ela imprime.
  A porta também tenta. | Diz: “Deseja mesmo sair?”
  Última volta. Mesas vazias. | Nem um tchau? | Eu sou um móvel.
  É preciso ser forte. | Adeus, grampeador. | Você unia a equipe.
  Todos estão lá fora. O bolo também. | Vai fazer falta, lenda! | Caiu toner no meu olho.
  O discurso é curto. | E a senha do wi-fi?!
  Saída triunfal. Dois minutos depois: | Esqueci a caneca. | O bolo já acabou.
ja: |
  [{hero}の/]最終出社日。箱はひとつ。 | 湿っぽいのはナシで。 | 椅子もらっていい？
  引き継ぎは万全。 | 「がんばれ」だけ！？
  マグカップと、枯れない観葉植物。 | 毎日水をあげたなあ。 | それ、造花。
  一番下の引き出しから。 | 消えたペンが41本。 | 保護してた。
  メールも片づける。 | 全選択、削除。快感。
  オフィスが引き止める。 | プリンターが泣いてる！ | 今さら動くんだ。
  ドアも抵抗する。 | 「本当に終了しますか」
  最後の廊下。誰もいない。 | 見送り、なし？ | 家具のふり、家具のふり。
  強がってみる。 | じゃあね、ホチキス。 | まとめ役だったね。
  みんな外にいた。ケーキも。 | お疲れさま、レジェンド！ | 目にトナーが…。
  送る言葉は短かった。 | Wi-Fiのパスワードは！？
  夕日に消える背中。その2分後。 | マグカップ忘れた。 | ケーキはもうないよ。
ko: |
  [{hero}의 /]마지막 출근. 상자 하나. | 조용히 갈게요. | 의자 가져도 돼요?
  인수인계는 철저하다. | “파이팅”이 끝이에요?
  머그잔, 그리고 안 시드는 화분. | 매일 물 줬는데. | 그거 조화예요.
  맨 아래 서랍이 열린다. | 없어진 펜이 41개. | 보관한 거예요.
  메일함도 정리한다. | 전체 삭제. 짜릿해.
  사무실이 놓아주질 않는다. | 프린터가 울어요! | 이제야 나오네.
  문도 버텨 본다. | “정말 종료할까요?”래.
  마지막 복도. 아무도 없다. | 인사도 없이? | 나는 가구다.
  애써 담담한 척. | 잘 있어, 스테이플러. | 네가 다 묶어 줬지.
  다들 밖에 있었다. 케이크도. | 고생했어요, 전설! | 눈에 토너가….
  송별사는 짧았다. | 와이파이 비번은요?!
  노을 속 멋진 퇴장. 2분 뒤. | 머그잔 두고 갔어요. | 케이크는 끝났어요.
ar: |
  [يوم {hero}/اليوم] الأخير. صندوق واحد. | لا أريد أي ضجة. | هل آخذ الكرسي؟ | سنوات كاملة في صندوق واحد.
  تسليم المهام دقيق. | مكتوب فقط «بالتوفيق».
  الكوب، والنبتة التي صمدت. | سقيتها كل يوم. | إنها بلاستيك. | لكل غرض حكاية.
  يُفتح الدرج الأخير. | 41 قلمًا. كلها أقلامي. | كانت أمانة.
  يُنجز البريد. | حذف الكل. يا للراحة.
  المكتب يرفض الوداع. | الطابعة تبكي! | الآن تعمل؟ | الباب يعلق والطابعة تبكي ورقًا.
  الباب يجرب حظه. | يسأل: «تأكيد الخروج؟»
  جولة أخيرة. المكاتب فارغة. | ولا كلمة وداع؟ | أنا قطعة أثاث. | كل المكاتب فارغة.
  لا بد من التماسك. | وداعًا يا دباسة. | كنت تجمعين شملنا.
  الجميع في الخارج. والكعكة أيضًا. | سنشتاق يا أسطورة! | دخل حبر في عيني. | حفلة وداع في الخارج.
  الكلمة قصيرة. | ومن يعرف رمز الشبكة؟!
  خروج الأبطال. وبعد دقيقتين: | نسيت كوبي. | الكعكة انتهت. | وداع مهيب، ثم عودة من أجل الكوب.
