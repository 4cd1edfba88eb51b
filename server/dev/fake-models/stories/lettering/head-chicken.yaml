en: |
  A chicken moves in. | Is there something on my head?
  The chicken has found a better view. | Act natural. Just act natural.
  The chicken is settling in. | It’s getting mail here now!
  The chicken moves out. | Well, it paid the rent.
de: |
  Ein Huhn zieht ein. | Hab ich was auf dem Kopf?
  Das Huhn genießt die Aussicht. | Ganz natürlich bleiben.
  Das Huhn lebt sich ein. | Es kriegt hier schon Post!
  Das Huhn zieht aus. | Immerhin zahlt es Miete.
fr: |
  Une poule emménage. | J’ai un truc sur la tête ?
  La poule profite de la vue. | Surtout, l’air de rien.
  La poule prend ses aises. | Elle reçoit son courrier ici !
  La poule déménage. | Au moins, le loyer est payé.
es: |
  Se muda una gallina. | ¿Tengo algo en la cabeza?
  La gallina disfruta de las vistas. | Actúa con naturalidad.
  La gallina se acomoda. | ¡Ya le llega el correo aquí!
  La gallina se marcha. | Al menos pagó el alquiler.
it: |
  Una gallina trasloca qui. | Ho qualcosa in testa?
  La gallina si gode il panorama. | Fai finta di niente.
  La gallina si ambienta. | Le arriva pure la posta!
  La gallina se ne va. | Almeno ha pagato l’affitto.
pt: |
  Uma galinha se muda para cá. | Tem algo na minha cabeça?
  A galinha curte a vista. | Aja naturalmente.
  A galinha se sente em casa. | Ela já recebe carta aqui!
  A galinha vai embora. | Pelo menos pagou o aluguel.
ja: |
  ニワトリが入居した。 | 頭に何か付いてる？
  ニワトリは眺めを満喫中。 | 自然に、自然に…。
  ニワトリ、すっかり定住。 | 郵便まで届いてる！
  ニワトリが退去した。 | 家賃は払うんだ。
ko: |
  닭이 입주했다. | 내 머리에 뭐 있어?
  닭은 전망을 즐기는 중. | 자연스럽게 행동하자.
  닭이 아예 눌러앉았다. | 택배까지 여기로 와!
  닭이 방을 뺐다. | 월세는 내고 갔네.
ar: |
  دجاجة تنتقل للسكن هنا. | هل على رأسي شيء؟
  الدجاجة تستمتع بالإطلالة. | سأتصرف بشكل طبيعي.
  الدجاجة تستقر. | صار بريدها يصل إلى هنا!
  الدجاجة ترحل. | على الأقل دفعت الإيجار.
