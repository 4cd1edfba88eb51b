arabicTitle: تائهان معًا
en: |
  Dinner is five minutes away.[ {hero} drives./] | Relax. I know a shortcut. | Goodbye, dinner.
  The satnav resigns. | It just said “good luck”.
  A cow. For the third time. | That’s a different cow. | Hello again.
  Fourth time. | We’re invited to her wedding. | We’re not lost.
  Asking the way is out of the question. | I navigate by instinct.
  The road becomes a ferry. | Is the sea meant to be on top? | Turn the map around.
  A call to the restaurant. | Do you deliver to Norway?
  At sunset, the car gives up. | It’s just resting. | It’s smoking.
  The glove box presents the menu. | Crackers, vintage 2019. | A fine year.
  Table with a view. Of everything. | Best wrong turn ever. | Planned it all along.
  A perfect, private moment. | Moo.
  They vow to come back every year. | Now, home. I know a shortcut. | Just follow me.
de: |
  Fünf Minuten bis zum Lokal.[ {hero} fährt./] | Ich kenne eine Abkürzung. | Tschüss, Abendessen.
  Das Navi kündigt. | Es sagte nur „viel Glück“.
  Eine Kuh. Zum dritten Mal. | Das ist eine andere Kuh. | Ihr schon wieder.
  Zum vierten Mal. | Sie bietet uns das Du an. | Alles im Plan.
  Nach dem Weg fragen? Niemals. | Ich fahre nach Gefühl.
  Die Straße wird zur Fähre. | Gehört das Meer nach oben? | Karte umdrehen.
  Anruf im Restaurant. | Liefern Sie nach Norwegen?
  Bei Sonnenuntergang streikt das Auto. | Es ruht sich nur aus. | Es qualmt.
  Das Handschuhfach empfiehlt: | Cracker, Jahrgang 2019. | Ein gutes Jahr.
  Ein Tisch mit Aussicht. Auf alles. | Der schönste Umweg der Welt. | War so geplant.
  Ein Moment ganz für sich. | Muh.
  Ab jetzt jedes Jahr, versprochen. | Heim! Ich kenne eine Abkürzung. | Folgt einfach mir.
fr: |
  Le resto est à cinq minutes.[ {hero} conduit./] | Je connais un raccourci. | Adieu, dîner.
  Le GPS démissionne. | Il a dit « bonne chance ».
  Une vache. Pour la troisième fois. | C’est une autre vache. | Rebonjour.
  Quatrième fois. | Elle nous invite à son mariage. | Tout va bien.
  Demander son chemin ? Jamais. | Je roule à l’instinct.
  La route devient un ferry. | La mer, c’est en haut ? | Carte à l’envers.
  On appelle le restaurant. | Vous livrez en Norvège ?
  Au couchant, la voiture abandonne. | Elle se repose, c’est tout. | Elle fume.
  La boîte à gants propose : | Crackers, millésime 2019. | Grande année.
  Table avec vue. Sur tout. | Le plus beau des détours. | C’était prévu.
  Un moment rien qu’à soi. | Meuh.
  Promis, on revient chaque année. | On rentre. J’ai un raccourci. | Suivez-moi, plutôt.
es: |
  La cena está a cinco minutos.[ Conduce {hero}./] | Calma, conozco un atajo. | Adiós, cena.
  El GPS dimite. | Solo dijo «buena suerte».
  Una vaca. Por tercera vez. | Esa es otra vaca. | Hola de nuevo.
  Cuarta vez. | Nos ha invitado a su boda. | Vamos bien.
  ¿Preguntar el camino? Jamás. | Me guío por instinto.
  La carretera se vuelve ferri. | ¿El mar va arriba? | Mapa al revés.
  Llamada al restaurante. | ¿Reparten en Noruega?
  Al atardecer, el coche se rinde. | Solo está descansando. | Echa humo.
  La guantera recomienda: | Galletas, cosecha de 2019. | Gran año.
  Mesa con vistas. A todo. | El mejor desvío del mundo. | Estaba planeado.
  Un momento íntimo y perfecto. | Muuu.
  Prometen volver cada año. | A casa. Conozco un atajo. | Mejor síganme.
it: |
  La cena è a cinque minuti.[ Guida {hero}./] | Conosco una scorciatoia. | Addio, cena.
  Il navigatore si dimette. | Ha detto «buona fortuna».
  Una mucca. Per la terza volta. | È un’altra mucca. | Ancora voi.
  Quarta volta. | Ci invita al suo matrimonio. | Tutto bene.
  Chiedere indicazioni? Mai. | Io vado a istinto.
  La strada diventa un traghetto. | Il mare va in alto? | Mappa al contrario.
  Telefonata al ristorante. | Consegnate in Norvegia?
  Al tramonto l’auto si arrende. | Si sta solo riposando. | Fuma.
  Il cruscotto propone: | Cracker, annata 2019. | Ottima annata.
  Tavolo con vista. Su tutto. | L’errore più bello di sempre. | Era tutto previsto.
  Un momento di pura intimità. | Muuu.
  Promesso: si torna ogni anno. | A casa. So una scorciatoia. | Seguite me, va’.
pt: |
  O jantar fica a cinco minutos.[ {hero} dirige./] | Relaxa, conheço um atalho. | Adeus, jantar.
  O GPS pede demissão. | Ele só disse “boa sorte”.
  Uma vaca. Pela terceira vez. | Essa é outra vaca. | Oi de novo.
  Quarta vez. | Ela nos chamou pro casamento. | Estamos no rumo.
  Pedir informação? Jamais. | Eu vou pelo instinto.
  A estrada vira balsa. | O mar fica em cima mesmo? | Mapa ao contrário.
  Ligação para o restaurante. | Vocês entregam na Noruega?
  Ao pôr do sol, o carro desiste. | Ele só está descansando. | Soltando fumaça.
  O porta-luvas sugere: | Bolacha, safra 2019. | Ótimo ano.
  Mesa com vista. Para tudo. | O melhor erro da vida. | Foi tudo planejado.
  Um momento só nosso. | Muuu.
  A promessa: voltar todo ano. | Pra casa. Conheço um atalho. | Melhor me seguir.
ja: |
  お店まで5分。[運転は{hero}。/] | 大丈夫、近道がある。 | さよなら、夕食。
  カーナビが辞職。 | 「ご武運を」だって。
  牛。本日3回目。 | さっきとは別の牛だよ。 | また会ったね。
  4回目。 | 牛の結婚式に呼ばれた。 | 順調だね。
  道は絶対に聞かない。 | 勘で行けるから。
  道はフェリーになった。 | 海って上でいいの？ | 地図が逆さ。
  お店に電話。 | ノルウェーに出前できます？
  夕暮れ、車が力尽きた。 | 休憩してるだけ。 | 煙出てるよ。
  車内にあった本日のメニュー。 | 2019年産クラッカー。 | 当たり年だ。
  満天の星の特等席。 | 最高の迷子だね。 | 計画どおり。
  誰にも邪魔されない時間。 | モー。
  毎年来ようと誓った。 | 帰ろう。近道がある。 | もう、ついてきな。
ko: |
  식당까지 5분.[ 운전은 {hero}./] | 내가 지름길 알아. | 잘 가, 저녁밥.
  내비가 사표를 냈다. | “행운을 빕니다”래.
  소. 벌써 세 번째. | 아까랑 다른 소야. | 또 왔소?
  네 번째. | 소가 청첩장 줬어. | 잘 가고 있어.
  길은 절대 묻지 않는다. | 감으로 가는 거야.
  길이 뱃길이 됐다. | 바다가 위쪽 맞아? | 지도가 거꾸로야.
  식당에 전화한다. | 노르웨이도 배달돼요?
  해 질 녘, 차가 뻗었다. | 잠깐 쉬는 거야. | 연기 나는데.
  차에서 찾은 오늘의 메뉴. | 2019년산 크래커. | 좋은 해였지.
  별이 쏟아지는 명당. | 길 잃길 잘했다. | 다 계획이었어.
  아무도 없는 완벽한 순간. | 음매.
  해마다 오기로 약속했다. | 집에 가자. 지름길로. | 그냥 날 따라오소.
ar: |
  المطعم على بعد خمس دقائق.[ القيادة مع {hero}./] | أعرف طريقًا مختصرًا. | وداعًا أيها العشاء. | العشاء قريب ولا حاجة لخريطة.
  جهاز الملاحة يستقيل. | قال «حظًا سعيدًا» وسكت.
  بقرة. للمرة الثالثة. | هذه بقرة أخرى. | أهلًا من جديد. | الطريق المختصر يمر بالبقرة نفسها.
  المرة الرابعة. | لقد دعتنا إلى عرسها. | نحن على الطريق.
  السؤال عن الطريق؟ مستحيل. | أنا أقود بالحدس.
  الطريق يصير عبّارة. | هل البحر في الأعلى؟ | الخريطة مقلوبة. | الخريطة كانت مقلوبة.
  اتصال بالمطعم. | هل توصلون إلى النرويج؟
  عند الغروب تستسلم السيارة. | إنها ترتاح فقط. | إنها تدخّن. | تتعطل السيارة فوق جرف.
  قائمة درج السيارة: | بسكويت معتّق منذ 2019. | سنة ممتازة.
  طاولة تطل على كل شيء. | أجمل ضياع في حياتي. | كان مخططًا. | عشاء من البسكويت تحت النجوم.
  لحظة خاصة تمامًا. | مووو.
  وعد بالعودة كل عام. | إلى البيت. أعرف اختصارًا. | اتبعوني أفضل. | وعد بالعودة إلى مكان لن يُعثر عليه.
