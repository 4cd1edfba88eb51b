en: |
  [{hero} has/There is] a master plan. On a napkin. | One word: {topic}! | I have a bad feeling. | The whole plan is drawn on one napkin.
  The safety review. | Is this dot us, or ketchup? | Yes.
  Plan A. | What could possibly go wrong? | Never ask that. | Work begins, with far too much confidence.
  Plan A lasts four seconds. | Was that bit important? | It was the only bit. | Everything collapses at once.
  Damage report. | Good news: the napkin is fine.
  Plan B. | Plan A, but louder! | Bold. Wrong, but bold. | The second try ends in a bigger bang.
  Plans C to X. | We don’t talk about plan K.
  Plan Y. | I’ll just live here now. | Best plan so far.
  One letter is left. | Z is for zzz…
  Then someone turns the napkin around. | It was upside down. All day. | Nobody must know. | The napkin turns out to be upside down.
  It works at the first try. | {topic}! At last! | Don’t touch anything.
  Success! The napkin belongs in a museum. | Oops. I blew my nose on it. | Modern art, then. | The plan works. The napkin does not survive.
de: |
  [{hero} hat einen/Der] Masterplan. Auf einer Serviette. | Ich sag nur: {topic}! | Mir schwant Übles. | Der ganze Plan steht auf einer Serviette.
  Die Sicherheitsprüfung. | Sind das wir oder Ketchup? | Ja.
  Plan A. | Was soll schon schiefgehen? | Frag das nie. | Es geht los, mit viel zu viel Zuversicht.
  Plan A hält vier Sekunden. | War das Teil wichtig? | Es war das einzige. | Alles kracht zusammen.
  Der Schadensbericht. | Der Serviette geht’s gut!
  Plan B. | Wie Plan A, nur lauter! | Mutig. Falsch, aber mutig. | Der zweite Versuch knallt noch lauter.
  Plan C bis X. | Über Plan K reden wir nicht.
  Plan Y. | Ich wohne jetzt hier. | Bisher der beste Plan.
  Ein Buchstabe bleibt noch. | Z wie zzz…
  Dann dreht jemand die Serviette um. | Sie stand die ganze Zeit kopf. | Das bleibt geheim. | Die Serviette lag falsch herum.
  Es klappt auf Anhieb. | {topic}! Endlich! | Nichts anfassen.
  Geschafft! Die Serviette gehört ins Museum. | Ups. Hab reingeschnäuzt. | Also moderne Kunst. | Der Plan geht auf. Die Serviette nicht.
fr: |
  [{hero} a un/Un] plan génial. Sur une serviette. | Un seul mot : {topic} ! | Je le sens mal. | Tout le plan tient sur une serviette.
  Contrôle de sécurité. | Là, c’est nous ou du ketchup ? | Oui.
  Plan A. | Qu’est-ce qui peut rater ? | Ne jamais dire ça. | On se lance, avec bien trop d’assurance.
  Le plan A tient quatre secondes. | Elle servait, cette pièce ? | C’était la seule. | Tout s’écroule d’un coup.
  Bilan des dégâts. | La serviette va bien !
  Plan B. | Le plan A, en plus fort ! | Osé. Nul, mais osé. | Le deuxième essai explose encore mieux.
  Plans C à X. | On ne parle pas du plan K.
  Plan Y. | J’habite ici, maintenant. | Le meilleur plan.
  Il reste une lettre. | Z comme zzz…
  Puis quelqu’un retourne la serviette. | Elle était à l’envers. | Personne ne doit savoir. | La serviette était à l’envers.
  Ça marche du premier coup. | {topic} ! Enfin ! | On ne touche à rien.
  Victoire ! La serviette ira au musée. | Oups. J’en ai fait un mouchoir. | Art moderne, alors. | Le plan marche. La serviette y reste.
es: |
  [{hero} tiene un/Un] plan maestro. En una servilleta. | Una palabra: ¡{topic}! | Esto pinta mal. | Todo el plan cabe en una servilleta.
  Control de seguridad. | ¿Esto es la meta o kétchup? | Sí.
  Plan A. | ¿Qué puede salir mal? | Eso no se pregunta. | Empieza la obra, con demasiada confianza.
  El plan A dura cuatro segundos. | ¿Esa pieza era importante? | Era la única. | Todo se viene abajo.
  Parte de daños. | ¡La servilleta está bien!
  Plan B. | ¡El plan A, pero más fuerte! | Audaz. Fatal, pero audaz. | El segundo intento explota aún más.
  Planes de la C a la X. | Del plan K no se habla.
  Plan Y. | Ahora vivo aquí. | El mejor plan de todos.
  Queda una letra. | Z de zzz…
  Entonces alguien gira la servilleta. | Estaba al revés. Todo el día. | Que nadie se entere. | La servilleta estaba al revés.
  Sale a la primera. | ¡{topic}! ¡Por fin! | Que nadie toque nada.
  ¡Éxito! La servilleta merece un museo. | Uy. Me soné con ella. | Pues arte moderno. | El plan funciona. La servilleta no sobrevive.
it: |
  [{hero} ha un/Un] piano geniale. Su un tovagliolo. | Una parola: {topic}! | La vedo male. | Tutto il piano sta su un tovagliolo.
  Controllo di sicurezza. | Questi siamo noi o è sugo? | Sì.
  Piano A. | Cosa può andare storto? | Mai chiederlo. | Si comincia, con troppa fiducia.
  Il piano A dura quattro secondi. | Quel pezzo serviva? | Era l’unico. | Crolla tutto in un colpo.
  La conta dei danni. | Il tovagliolo sta bene!
  Piano B. | Il piano A, ma più forte! | Audace. Folle, ma audace. | Il secondo tentativo esplode meglio.
  Piani dalla C alla X. | Del piano K non si parla.
  Piano Y. | Ormai io abito qui. | Il piano migliore.
  Resta una lettera. | Z come zzz…
  Poi qualcuno gira il tovagliolo. | Era al contrario. Da ore. | Nessuno deve saperlo. | Il tovagliolo era al contrario.
  Funziona al primo colpo. | {topic}! Finalmente! | Non toccare niente.
  Trionfo! Il tovagliolo merita un museo. | Ops. Ci ho soffiato il naso. | Arte moderna, allora. | Il piano riesce. Il tovagliolo no.
pt: |
  [{hero} tem um/Um] plano genial. Num guardanapo. | Uma palavra: {topic}! | Isso não vai prestar. | O plano inteiro cabe num guardanapo.
  Revisão de segurança. | Isto é a gente ou ketchup? | Sim.
  Plano A. | O que pode dar errado? | Nunca pergunte isso. | O trabalho começa, com confiança demais.
  O plano A dura quatro segundos. | Essa peça era importante? | Era a única. | Tudo desaba de uma vez.
  Balanço dos estragos. | O guardanapo passa bem!
  Plano B. | O plano A, só que mais alto! | Ousado. Errado, mas ousado. | A segunda tentativa explode mais ainda.
  Planos de C a X. | Não falamos do plano K.
  Plano Y. | Agora eu moro aqui. | Melhor plano até agora.
  Sobra uma letra. | Z de zzz…
  Aí alguém vira o guardanapo. | Estava de ponta-cabeça. | Ninguém pode saber. | O guardanapo estava ao contrário.
  Funciona de primeira. | {topic}! Até que enfim! | Ninguém toca em nada.
  Sucesso! O guardanapo merece um museu. | Ops. Assoei o nariz nele. | Arte moderna, então. | O plano dá certo. O guardanapo, não.
ja: |
  [{hero}の/]完璧な計画。紙ナプキン1枚分。 | ずばり、{topic}！ | 嫌な予感…。 | 計画のすべてを紙ナプキンに書く。
  安全確認。 | この点、ケチャップ？ | 現在地。
  プランA。 | 失敗するわけない！ | それ、フラグ。 | 自信満々で作業開始。
  プランAは4秒で終了。 | 今の部品、大事？ | あれが本体。 | すべてが一気に崩れる。
  被害報告。 | ナプキンは無事です！
  プランB。 | Aを大声でやる！ | 斬新…。 | 2回目はもっと派手に爆発する。
  プランCからX。 | Kの話はやめよう。
  プランY。 | もうここに住む。 | 今までで一番。
  残るは1文字。 | Zは、zzz…
  ふと、ナプキンを回してみた。 | ずっと逆さまだった。 | 墓まで持ってく。 | ナプキンが逆さまだったと気づく。
  一発で成功。 | ついに{topic}！ | もう触らないで。
  大成功！ナプキンは博物館行きだ。 | あ、鼻かんじゃった。 | 現代アートだね。 | 計画は成功。ナプキンは犠牲に。
ko: |
  [{hero}의 /]완벽한 계획. 냅킨 한 장 분량. | 바로, {topic}! | 불길한데. | 모든 계획을 냅킨 한 장에 적는다.
  안전 점검. | 이 점은 케첩이야? | 현 위치야.
  플랜 A. | 설마 잘못되겠어? | 그 말 금지. | 자신만만하게 시작한다.
  플랜 A는 4초 만에 끝. | 저거 중요한 거야? | 저게 전부야. | 모든 게 한꺼번에 무너진다.
  피해 보고. | 냅킨은 무사합니다!
  플랜 B. | A를 더 시끄럽게! | 참신하네. | 두 번째는 더 크게 터진다.
  플랜 C부터 X까지. | K 얘기는 하지 말자.
  플랜 Y. | 그냥 여기 살래. | 제일 낫다.
  남은 글자는 하나. | Z는 zzz…
  그때 누군가 냅킨을 돌렸다. | 내내 거꾸로였어. | 평생 비밀이다. | 냅킨이 거꾸로였음을 깨닫는다.
  단번에 성공. | 드디어 {topic}! | 손대지 마.
  대성공! 냅킨은 박물관행이다. | 앗, 코 풀었는데. | 현대 미술이네. | 계획은 성공하고 냅킨은 희생된다.
ar: |
  [لدى {hero} /]خطة عبقرية. على منديل. | كلمة واحدة: {topic}! | قلبي غير مطمئن. | الخطة كلها مرسومة على منديل.
  فحص السلامة. | هذه النقطة نحن أم كاتشب؟ | نعم.
  الخطة أ. | ما أسوأ ما قد يحدث؟ | سؤال ممنوع. | يبدأ العمل بثقة زائدة.
  صمدت الخطة أربع ثوان. | هل كانت القطعة مهمة؟ | كانت الوحيدة. | ينهار كل شيء دفعة واحدة.
  تقرير الخسائر. | اطمئنوا، المنديل بخير!
  الخطة ب. | الخطة نفسها بصوت أعلى! | جرأة بلا فائدة. | المحاولة الثانية تنفجر أكثر.
  من الجيم إلى الهاء. | لن نتحدث عن الخطة كاف.
  الخطة واو. | سأسكن هنا وانتهى. | أفضل خطة حتى الآن.
  بقي حرف واحد. | ياء… يا للنعاس.
  ثم قلب أحدهم المنديل. | كان مقلوبًا طوال اليوم. | هذا سر للأبد. | يتضح أن المنديل كان مقلوبًا.
  نجحت من أول مرة. | {topic}! أخيرًا! | ممنوع اللمس.
  نجاح! مكان المنديل في المتحف. | عفوًا، مسحت به أنفي. | فن حديث إذن. | تنجح الخطة ويضيع المنديل.
