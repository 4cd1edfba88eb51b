arabicTitle: حكاية قبل النوم
en: |
  Bedtime[ for {hero}/]. In theory. | I am not even a bit sleepy. | That yawn was exercise.
  Glass of water number six. | My teddy is thirsty too.
  A little star knocks. | Help! The moon can’t sleep! | Amateur.
  Pre-flight check. | Pillow? Blanket? Snacks? | Cleared for takeoff.
  The bed sails through the clouds. | Sheep crossing! Don’t count! | One… two… zzz.
  The sheep are doing their own counting. | Hey! I’m not number twelve!
  First, warm milk for the moon. | We need a bigger cup.
  Then a lullaby. | La la LAAA! | Now the sun is up too.
  At last the moon whispers its secret. | I’m scared of the dark. | Tough job for that.
  The monster check. | Nothing under you but Earth.
  One night light, to keep. | There. Now you glow. | Five more stories?
  And that is why the moon shines. | Still… not… sleepy… | Zzz.
de: |
  Schlafenszeit[ für {hero}/]. Theoretisch. | Ich bin kein bisschen müde. | Gähnen ist Sport.
  Glas Wasser Nummer sechs. | Mein Teddy hat auch Durst.
  Ein kleiner Stern klopft. | Der Mond kann nicht schlafen! | Anfänger.
  Check vor dem Start. | Kissen? Decke? Kekse? | Startklar.
  Das Bett segelt durch die Wolken. | Schafe! Bloß nicht zählen! | Eins… zwei… chrrr.
  Die Schafe zählen zurück. | He! Ich bin nicht Nummer zwölf!
  Erst warme Milch für den Mond. | Die Tasse ist zu klein.
  Dann ein Schlaflied. | La-le-LUUU! | Jetzt ist die Sonne wach.
  Endlich flüstert der Mond es. | Ich hab Angst im Dunkeln. | Blöd, bei dem Beruf.
  Die Monsterkontrolle. | Unter dir ist nur die Erde.
  Ein Nachtlicht, geschenkt. | So. Jetzt leuchtest du. | Noch fünf Geschichten?
  Und darum scheint der Mond. | Gar… nicht… müde… | Chrrr.
fr: |
  L’heure du dodo[ pour {hero}/]. En théorie. | Je n’ai pas du tout sommeil. | Bâiller, c’est du sport.
  Sixième verre d’eau. | Mon doudou a soif aussi.
  Une petite étoile frappe. | La lune n’arrive pas à dormir ! | Débutante.
  Contrôle avant décollage. | Oreiller ? Couette ? Goûter ? | On décolle.
  Le lit vogue dans les nuages. | Des moutons ! Ne compte pas ! | Un… deux… zzz.
  Les moutons comptent aussi. | Hé ! Je ne suis pas le douze !
  D’abord, du lait chaud pour la lune. | Il faut une plus grande tasse.
  Puis une berceuse. | Do-do, l’enfant DOOO ! | Ça a réveillé le soleil.
  Enfin, la lune avoue. | J’ai peur du noir. | Pas pratique, ce métier.
  Contrôle des monstres. | Dessous, il n’y a que la Terre.
  Une veilleuse, en cadeau. | Voilà. Maintenant, tu brilles. | Encore cinq histoires ?
  Voilà pourquoi la lune brille. | Même… pas… sommeil… | Rrron.
es: |
  Hora de dormir[ para {hero}/]. En teoría. | No tengo nada de sueño. | Bostezar es deporte.
  Sexto vaso de agua. | Mi osito también tiene sed.
  Llama una estrellita. | ¡La luna no puede dormir! | Novata.
  Revisión antes del despegue. | ¿Almohada? ¿Manta? ¿Galletas? | Despegamos.
  La cama navega entre nubes. | ¡Ovejas! ¡No las cuentes! | Una… dos… zzz.
  Las ovejas también cuentan. | ¡Eh! ¡No soy el número doce!
  Primero, leche tibia para la luna. | Hace falta otra taza.
  Luego, una nana. | ¡Duérmete, LUNAAA! | Ya despertó el sol.
  Por fin, la luna confiesa. | Me da miedo la oscuridad. | Mal oficio, entonces.
  Control de monstruos. | Debajo solo está la Tierra.
  Una lamparita, de regalo. | Listo. Ahora brillas. | ¿Cinco cuentos más?
  Y por eso brilla la luna. | Nada… de… sueño… | Zzz.
it: |
  Ora della nanna[ per {hero}/]. In teoria. | Non ho sonno per niente. | Sbadigliare è sport.
  Sesto bicchiere d’acqua. | Anche l’orsetto ha sete.
  Bussa una stellina. | La luna non riesce a dormire! | Dilettante.
  Controlli prima del decollo. | Cuscino? Coperta? Biscotti? | Si decolla.
  Il letto naviga tra le nuvole. | Pecore! Non contarle! | Una… due… ronf.
  Anche le pecore contano. | Ehi! Non sono il numero dodici!
  Prima, latte caldo per la luna. | Serve una tazza più grande.
  Poi una ninna nanna. | Ninna nanna, ninna OOOH! | Ora è sveglio il sole.
  Alla fine la luna confessa. | Ho paura del buio. | Col lavoro che fai…
  Controllo mostri. | Sotto c’è solo la Terra.
  Una lucina, in regalo. | Ecco. Ora brilli. | Altre cinque storie?
  Ecco perché la luna splende. | Non… ho… sonno… | Ronf.
pt: |
  Hora de dormir[ para {hero}/]. Em tese. | Não estou com nada de sono. | Bocejo é exercício.
  Sexto copo de água. | Meu ursinho também tem sede.
  Uma estrelinha bate à janela. | A lua não consegue dormir! | Amadora.
  Checagem antes do voo. | Travesseiro? Coberta? Lanche? | Decolando.
  A cama navega pelas nuvens. | Carneirinhos! Não conta! | Um… dois… zzz.
  Os carneirinhos também contam. | Ei! Não sou o número doze!
  Primeiro, leite morno para a lua. | Falta uma xícara maior.
  Depois, uma cantiga. | Nana, NENÉÉÉM! | Agora o sol acordou.
  Enfim, a lua confessa. | Tenho medo do escuro. | Emprego errado, hein.
  Vistoria de monstros. | Aí embaixo só tem a Terra.
  Uma luzinha, de presente. | Pronto. Agora você brilha. | Mais cinco histórias?
  E é por isso que a lua brilha. | Nada… de… sono… | Zzz.
ja: |
  [{hero}、/]寝る時間。いちおう。 | ぜんぜん眠くないもん。 | あくびは体操。
  お水、6杯目。 | クマさんも飲むって。
  小さな星がやってきた。 | お月さまが眠れないの！ | まだまだだね。
  出発前の点検。 | まくら、毛布、おやつ！ | 離陸よし。
  ベッドは雲の海へ。 | ヒツジだ！数えないで！ | 1、2…ぐう。
  ヒツジも数え返してくる。 | 12匹目じゃないよ！
  まずはお月さまにホットミルク。 | コップが小さすぎた。
  つぎは子守歌。 | ねんねんころりよー！ | 太陽まで起きた。
  お月さまが、そっと打ち明けた。 | 暗いのがこわいの。 | そのお仕事で？
  おばけチェック。 | 下には地球しかないよ。
  大事なランプをプレゼント。 | ほら、もう明るいよ。 | お話、あと5つ。
  だから月は光るのです。 | まだ…眠く…ない…。 | すやぁ。
ko: |
  [{hero}, /]잘 시간. 원래는. | 하나도 안 졸려. | 하품은 운동이야.
  물 여섯 잔째. | 곰돌이도 목마르대.
  작은 별이 찾아왔다. | 달님이 잠을 못 자! | 초보네.
  이륙 전 점검. | 베개, 이불, 간식! | 이륙 준비 끝.
  침대가 구름을 가른다. | 양이다! 세면 안 돼! | 하나, 둘… 쿨.
  양들도 우리를 센다. | 난 열두 번째 아니야!
  먼저 달님에게 따뜻한 우유. | 컵이 너무 작네.
  다음은 자장가. | 자장자장, 우리 달님! | 해님까지 깼어.
  마침내 달님이 속삭였다. | 난 깜깜한 게 무서워. | 그 직업에?
  괴물 검사. | 밑에는 지구밖에 없어.
  아끼는 수면등을 선물한다. | 자, 이제 환하지. | 동화 다섯 개만 더.
  그래서 달이 빛나는 거랍니다. | 아직… 안… 졸려… | 쿨쿨.
ar: |
  حان وقت النوم[ يا {hero}/]. نظريًا. | لا أشعر بأي نعاس. | التثاؤب رياضة. | وقت النوم ولا أحد نعسان.
  كوب الماء السادس. | دبدوبي عطشان أيضًا.
  نجمة صغيرة تطرق النافذة. | القمر لا يستطيع النوم! | مبتدئ. | نجمة تطلب المساعدة للقمر.
  فحص ما قبل الإقلاع. | وسادة؟ غطاء؟ بسكويت؟ | إلى الإقلاع.
  السرير يبحر بين الغيوم. | خراف! ممنوع العد! | واحد… اثنان… خخخ. | السرير يطير بين الخراف.
  الخراف تعدّ هي الأخرى. | لست الرقم اثني عشر!
  أولًا، حليب دافئ للقمر. | نحتاج كوبًا أكبر.
  ثم تهويدة. | نم يا قمر، نااام! | استيقظت الشمس.
  أخيرًا يهمس القمر بسره. | أنا أخاف الظلام. | في هذه الوظيفة؟ | القمر يعترف بخوفه من الظلام.
  تفتيش عن الوحوش. | لا شيء تحتك سوى الأرض.
  مصباح صغير، هدية. | ها أنت تضيء الآن. | خمس حكايات أخرى؟ | يحصل القمر على المصباح الليلي.
  ولهذا يضيء القمر. | لا… أشعر… بالنعاس… | خخخ. | يضيء القمر وينام الجميع.
