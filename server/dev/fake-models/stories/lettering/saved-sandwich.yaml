en: |
  A sandwich is saved for later. | Your time will come, my friend.
  The sandwich has got shorter. | I was only tidying the edges.
  The sandwich is now a crumb. | Who would do such a thing?!
  The sandwich case is closed. | It was the wind. Tasty wind.
de: |
  Ein Sandwich wird aufgehoben. | Deine Stunde kommt noch.
  Das Sandwich ist kürzer geworden. | Ich begradige nur den Rand.
  Das Sandwich ist jetzt ein Krümel. | Wer tut denn so was?!
  Der Fall Sandwich ist gelöst. | Es war der Wind. Lecker Wind.
fr: |
  Un sandwich est gardé pour plus tard. | Ton heure viendra, l’ami.
  Le sandwich a raccourci. | J’égalise juste les bords.
  Du sandwich, il reste une miette. | Qui a osé faire ça ?!
  L’affaire du sandwich est classée. | C’est le vent. Un vent exquis.
es: |
  Un sándwich queda para luego. | Ya llegará tu hora, amigo.
  El sándwich ha encogido. | Solo igualo los bordes.
  El sándwich ya es una miga. | ¡¿Quién haría algo así?!
  Caso del sándwich: cerrado. | Fue el viento. Qué rico viento.
it: |
  Un panino viene tenuto per dopo. | Verrà il tuo momento, amico.
  Il panino si è accorciato. | Pareggio solo i bordi.
  Del panino resta una briciola. | Chi ha osato tanto?!
  Il caso del panino è chiuso. | È stato il vento. Ottimo vento.
pt: |
  Um sanduíche fica para depois. | Sua hora vai chegar, amigo.
  O sanduíche encolheu. | Só estou acertando a borda.
  O sanduíche virou farelo. | Quem faria uma coisa dessas?!
  Caso do sanduíche: encerrado. | Foi o vento. Vento gostoso.
ja: |
  サンドイッチは後のお楽しみ。 | 君の出番はまだだよ。
  サンドイッチが縮んでいる。 | 端を整えてるだけ。
  サンドイッチはパンくずに。 | 誰がこんなことを！
  サンドイッチ事件、解決。 | 風のせい。おいしい風。
ko: |
  샌드위치는 아껴 둔다. | 네 차례는 나중이야.
  샌드위치가 짧아졌다. | 가장자리만 다듬는 거야.
  샌드위치는 부스러기가 됐다. | 누가 이런 짓을?!
  샌드위치 사건 종결. | 바람 탓이야. 맛난 바람.
ar: |
  شطيرة مؤجلة لوقت لاحق. | سيأتي دورك يا عزيزتي.
  الشطيرة صارت أقصر. | أنا أسوّي الأطراف فقط.
  لم يبق من الشطيرة إلا فتات. | من يفعل شيئًا كهذا؟!
  أُغلقت قضية الشطيرة. | إنها الريح. ريح لذيذة.
