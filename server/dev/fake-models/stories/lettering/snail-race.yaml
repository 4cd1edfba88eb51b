en: |
  A snail stops by. | Race you to the last panel.
  The snail is gaining. | It’s only a snail. Right?
  The snail overtakes. | It didn’t even signal!
  One panel before the end. | What kept you?
de: |
  Eine Schnecke kommt vorbei. | Wer zuerst im letzten Bild ist!
  Die Schnecke holt auf. | Ist nur eine Schnecke. Oder?
  Die Schnecke überholt. | Und das ohne Blinker!
  Kurz vor dem Ziel. | Wo bleibt ihr denn?
fr: |
  Un escargot passe par là. | On fait la course ?
  L’escargot se rapproche. | Ce n’est qu’un escargot. Non ?
  L’escargot double. | Et sans clignotant !
  À une case de la fin. | Vous en avez mis, du temps.
es: |
  Pasa un caracol. | ¿Una carrera hasta el final?
  El caracol se acerca. | Solo es un caracol. ¿No?
  El caracol adelanta. | ¡Y sin intermitente!
  A una viñeta del final. | ¿Por qué tanta demora?
it: |
  Passa una lumaca. | Gara fino all’ultima vignetta?
  La lumaca recupera. | È solo una lumaca. Vero?
  La lumaca sorpassa. | E senza freccia!
  A una vignetta dalla fine. | Ce ne avete messo di tempo.
pt: |
  Passa um caracol. | Corrida até o último quadro?
  O caracol se aproxima. | É só um caracol. Né?
  O caracol ultrapassa. | E nem deu seta!
  A um quadro do fim. | Que demora, hein?
ja: |
  カタツムリが現れた。 | 最後のコマまで競走だ。
  カタツムリが迫る。 | ただのカタツムリ…だよね？
  抜かれた。 | ウインカー出してよ！
  ゴールの1コマ手前。 | 遅かったね。
ko: |
  달팽이가 나타났다. | 마지막 칸까지 경주다.
  달팽이가 따라붙는다. | 그냥 달팽이…맞지?
  추월당했다. | 깜빡이도 안 켜고!
  결승선 한 칸 앞. | 왜 이제 와?
ar: |
  يمر حلزون. | سباق حتى آخر لوحة؟
  الحلزون يقترب. | مجرد حلزون. صحيح؟
  الحلزون يتجاوز. | وبلا إشارة أيضًا!
  قبل النهاية بلوحة. | لماذا كل هذا التأخير؟
