arabicTitle: ولادة بطل خارق
en: |
  A meteor lands in [{hero}’s/someone’s] lunch. | Crunchy. Needs salt. | Lunch shouldn’t glow.
  No side effects at all. | My nose feels… cosmic.
  One sneeze later. | How do I get down?! | Try sneezing in.
  Every hero needs a name. | Behold: The Mighty Sniffle! | Keep thinking.
  The cape is a shower curtain. | Fear me, evil! | And I’m waterproof.
  Landing practice, day nine. | The wall is improving.
  A giant robot roars. Time for a punch. | Take that! Ow. Ow ow ow. | It didn’t notice.
  Plan B. | Has anyone tried off and on?
  But wait. | Is it… hopping? | And sobbing.
  There is a traffic cone in its foot. | Who’s a brave little robot? | ME. I AM.
  It wants the full treatment. | You have to kiss it better.
  The city is saved. The new sidekick is 40 floors tall. | Uh-oh. It caught my cold. | AH… AH…
de: |
  Ein Meteor landet im Essen[ von {hero}/]. | Knusprig. Fehlt Salz. | Essen sollte nicht leuchten.
  Keinerlei Nebenwirkungen. | Meine Nase kribbelt kosmisch.
  Einen Nieser später. | Wie komm ich hier runter?! | Rückwärts niesen.
  Ein Name muss her. | Zittert vor Super-Schnief! | Weiter überlegen.
  Das Cape ist ein Duschvorhang. | Fürchte mich, Böses! | Und wasserdicht.
  Landetraining, Tag neun. | Die Wand wird besser.
  Ein Riesenroboter brüllt. Angriff! | Nimm das! Au. Au, au, au. | Er hat nichts gemerkt.
  Plan B. | Mal aus- und einschalten?
  Doch halt. | Hüpft der etwa? | Und er schluchzt.
  In seinem Fuß steckt ein Pylon. | Wer ist ein tapferer Roboter? | ICH. ICH BIN DAS.
  Er will das volle Programm. | Jetzt noch pusten.
  Stadt gerettet. Der neue Helfer hat 40 Stockwerke. | Oje. Ich hab ihn angesteckt. | HA… HA…
fr: |
  Une météorite tombe dans le repas[ de {hero}/]. | Croquant. Ça manque de sel. | Ça brille, quand même.
  Aucun effet secondaire. | J’ai le nez… cosmique.
  Un éternuement plus tard. | Comment on descend ?! | En reniflant ?
  Il faut un nom. | Tremblez devant Super-Rhume ! | À retravailler.
  La cape est un rideau de douche. | Le mal n’a qu’à bien se tenir ! | Et c’est étanche.
  Atterrissage, jour neuf. | Le mur fait des progrès.
  Un robot géant rugit. À l’attaque ! | Prends ça ! Aïe. Aïe aïe aïe. | Il n’a rien senti.
  Plan B. | Et si on le redémarrait ?
  Mais attendez. | Il… sautille ? | Et il sanglote.
  Il a un plot planté dans le pied. | C’est qui, le robot courageux ? | C’EST MOI.
  Il veut le traitement complet. | Il faut un bisou magique.
  Ville sauvée. Le nouvel acolyte fait 40 étages. | Oh oh. Il a pris mon rhume. | AAA… AAA…
es: |
  Cae un meteorito en el almuerzo[ de {hero}/]. | Crujiente. Le falta sal. | La comida no suele brillar.
  Sin efectos secundarios. | Noto la nariz… cósmica.
  Un estornudo después. | ¡¿Cómo se baja de aquí?! | Estornudando al revés.
  Hace falta un nombre. | ¡Temblad ante Supermoco! | Hay que pulirlo.
  La capa es una cortina de ducha. | ¡Tiembla, maldad! | Y es impermeable.
  Aterrizajes, día nueve. | La pared va mejorando.
  Ruge un robot gigante. ¡Al ataque! | ¡Toma! Ay. Ay, ay, ay. | Ni se ha enterado.
  Plan B. | ¿Y si lo reiniciamos?
  Un momento. | ¿Va… a la pata coja? | Y llorando.
  Tiene un cono clavado en el pie. | ¿Quién es un robot valiente? | YO. SOY YO.
  Quiere el tratamiento completo. | Sana, sana, colita de rana.
  Ciudad a salvo. El nuevo ayudante mide 40 pisos. | Uy. Le pegué el catarro. | AAA… AAA…
it: |
  Un meteorite cade nel pranzo[ di {hero}/]. | Croccante. Manca il sale. | Il pranzo non brilla, di solito.
  Nessun effetto collaterale. | Ho il naso… cosmico.
  Uno starnuto dopo. | Come si scende?! | Starnutendo al contrario.
  Serve un nome. | Tremate, ecco Super Moccio! | Da rivedere.
  Il mantello è la tenda della doccia. | Trema, o male! | È pure impermeabile.
  Atterraggi, giorno nove. | Il muro sta migliorando.
  Un robot gigante ruggisce. All’attacco! | Prendi! Ahi. Ahi ahi ahi. | Non se n’è accorto.
  Piano B. | Spegnere e riaccendere?
  Un momento. | Sta… saltellando? | E singhiozza.
  Ha un cono conficcato nel piede. | Chi è un robottino coraggioso? | IO. SONO IO.
  Vuole la cura completa. | Ora il bacino sulla bua.
  Città salva. La nuova spalla è alta 40 piani. | Ops. Ha preso il raffreddore. | ET… ET…
pt: |
  Cai um meteoro no almoço[ de {hero}/]. | Crocante. Falta sal. | Almoço não devia brilhar.
  Nenhum efeito colateral. | Meu nariz está… cósmico.
  Um espirro depois. | Como é que desce?! | Espirrando pra dentro.
  Falta um nome. | Tremam: Supercoriza! | Dá pra melhorar.
  A capa é uma cortina de box. | O mal que se cuide! | E é impermeável.
  Treino de pouso, dia nove. | A parede está evoluindo.
  Um robô gigante ruge. Ao ataque! | Toma! Ai. Ai, ai, ai. | Ele nem notou.
  Plano B. | Já tentaram desligar e ligar?
  Mas espere. | Ele está… pulando? | E soluçando.
  Há um cone espetado no pé dele. | Quem é o robozinho corajoso? | EU. SOU EU.
  Ele quer o tratamento completo. | Um beijinho que sara.
  Cidade salva. O novo ajudante tem 40 andares. | Ih. Ele pegou minha gripe. | AAA… AAA…
ja: |
  [{hero}の/]お弁当に隕石が落ちた。 | カリカリ。塩がほしい。 | 光ってるけど。
  副作用は特にない。 | 鼻が…宇宙っぽい。
  くしゃみ1回で。 | どうやって降りるの！？ | 吸ってみたら？
  ヒーローには名前が要る。 | その名もハナミズン！ | 再考しよう。
  マントはシャワーカーテン。 | 悪よ、覚悟しろ！ | しかも防水。
  着地の特訓、9日目。 | 壁が上達してきた。
  巨大ロボが吠える。必殺パンチ！ | くらえ！…いったぁ。 | 気づかれてない。
  作戦変更。 | 再起動は試した？
  いや、待て。 | ケンケンしてる？ | 泣いてるね。
  足に三角コーンが刺さっていた。 | えらいね、強い子だね。 | ボク、ツヨイコ。
  仕上げも必要らしい。 | 痛いの痛いの飛んでけ。
  街は救われた。新しい相棒は40階建て。 | あ、風邪うつしたかも。 | ハ…ハ…
ko: |
  [{hero}의 /]도시락에 운석이 떨어졌다. | 바삭하네. 좀 싱겁다. | 밥이 빛나는데.
  부작용은 전혀 없다. | 코가… 우주적이야.
  재채기 한 번에. | 어떻게 내려가?! | 들이마셔 봐.
  영웅에겐 이름이 필요하다. | 나는 슈퍼 훌쩍이다! | 다시 짓자.
  망토는 샤워 커튼. | 악당아, 각오해라! | 방수도 돼.
  착지 훈련 9일째. | 벽이 많이 늘었어.
  거대 로봇이 울부짖는다. 공격! | 받아라! 아야야야. | 눈치도 못 챘어.
  작전 변경. | 껐다 켜 봤어?
  그런데 잠깐. | 깽깽이 뛰는 거야? | 울고 있네.
  발에 고깔이 박혀 있었다. | 씩씩한 로봇 누구지? | 저요. 접니다.
  마무리도 해 달란다. | 호 해 줘야 낫는대.
  도시는 무사하다. 새 조수는 40층짜리. | 앗, 감기 옮았나 봐. | 에… 에…
ar: |
  نيزك يسقط في [غداء {hero}/الغداء]. | مقرمش. ينقصه ملح. | الغداء لا يضيء عادة. | نيزك صغير يسقط في الغداء.
  لا أعراض جانبية إطلاقًا. | أنفي صار… كونيًا.
  بعد عطسة واحدة. | كيف أنزل من هنا؟! | بعطسة معكوسة. | عطسة واحدة تكفي للطيران.
  لا بد من لقب. | أنا الزكام الخارق! | نفكر أكثر.
  العباءة ستارة حمّام. | احذر أيها الشر! | وضد الماء أيضًا. | التدريب لا يسير جيدًا.
  تدريب الهبوط، اليوم التاسع. | الجدار يتحسن.
  روبوت عملاق يزأر. هجوم! | خذ هذه! آخ. آخ آخ. | لم يلاحظ. | أقوى لكمة لا تؤثر في الروبوت.
  الخطة البديلة. | هل نطفئه ونشغله؟
  لكن مهلًا. | هل يحجل؟ | ويبكي أيضًا.
  في قدمه قمع مرور. | من الروبوت الشجاع؟ | أنا. أنا. | يُنزع القمع من قدم الروبوت.
  يريد العلاج كاملًا. | بقيت قبلة الشفاء.
  نجت المدينة. والمساعد الجديد بأربعين طابقًا. | يا ويلي. أصابه زكامي. | آ… آ… | تنجو المدينة ويصير الروبوت مساعدًا.
