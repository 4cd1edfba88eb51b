crash:
  {
    en: CRASH!,
    de: RUMMS!,
    fr: PATATRAS !,
    es: ¡CATAPLUM!,
    it: PATATRAC!,
    pt: CATAPLAM!,
    ja: ガシャーン！,
    ko: 와장창!,
    ar: طاخ!,
  }
boom:
  {
    en: BOOM!,
    de: BUMM!,
    fr: BOUM !,
    es: ¡BUM!,
    it: BUM!,
    pt: CABUM!,
    ja: ドカーン！,
    ko: 콰광!,
    ar: بوم!,
  }
splash:
  {
    en: SPLASH!,
    de: PLATSCH!,
    fr: PLOUF !,
    es: ¡CHOF!,
    it: SPLASH!,
    pt: TCHIBUM!,
    ja: ザッパーン！,
    ko: 첨벙!,
    ar: طش!,
  }
whoosh:
  {
    en: WHOOSH!,
    de: WUSCH!,
    fr: ZOUUU !,
    es: ¡ZUUUM!,
    it: SWOOSH!,
    pt: VUPT!,
    ja: ビューン！,
    ko: 슈웅!,
    ar: ووش!,
  }
honk:
  {
    en: HONK!,
    de: GAAK!,
    fr: COUAC !,
    es: ¡CUAC!,
    it: QUAAA!,
    pt: QUÉM!,
    ja: ガァ！,
    ko: 꽥!,
    ar: واق!,
  }
poof:
  {
    en: POOF!,
    de: PUFF!,
    fr: POUF !,
    es: ¡PUF!,
    it: PUF!,
    pt: PUF!,
    ja: ボワン！,
    ko: 펑!,
    ar: بوف!,
  }
thud:
  { en: THUD!, de: WUMMS!, fr: BAM !, es: ¡PLAF!, it: SBAM!, pt: PÁ!, ja: ドン！, ko: 쾅!, ar: دب! }
click:
  {
    en: CLICK!,
    de: KLICK!,
    fr: CLIC !,
    es: ¡CLIC!,
    it: CLIC!,
    pt: CLIQUE!,
    ja: カチッ,
    ko: 딸깍!,
    ar: تك!,
  }
shutter:
  {
    en: SNAP!,
    de: KNIPS!,
    fr: CLIC-CLAC !,
    es: ¡FLAS!,
    it: CLICK!,
    pt: CLIC!,
    ja: パシャ！,
    ko: 찰칵!,
    ar: تشك!,
  }
munch:
  { en: MUNCH, de: MAMPF, fr: MIAM, es: ÑAM, it: GNAM, pt: NHAC, ja: もぐもぐ, ko: 냠냠, ar: هم هم }
gulp:
  { en: GULP, de: SCHLUCK, fr: GLOUPS, es: GLUP, it: GLOM, pt: GLUP, ja: ゴクリ, ko: 꿀꺽, ar: غلب }
achoo:
  {
    en: ACHOO!,
    de: HATSCHI!,
    fr: ATCHOUM !,
    es: ¡ACHÍS!,
    it: ETCIÙ!,
    pt: ATCHIM!,
    ja: ハクション！,
    ko: 에취!,
    ar: أتشو!,
  }
hiccup:
  {
    en: HIC!,
    de: HICKS!,
    fr: HIPS !,
    es: ¡HIP!,
    it: HIC!,
    pt: IC!,
    ja: ヒック！,
    ko: 딸꾹!,
    ar: هئ!,
  }
burp:
  {
    en: BURP!,
    de: RÜLPS!,
    fr: BEURP !,
    es: ¡BURP!,
    it: BURP!,
    pt: BLURP!,
    ja: ゲプッ！,
    ko: 꺼억!,
    ar: بررع!,
  }
snore: { en: ZZZ, de: CHRRR, fr: RRRON, es: ZZZ, it: RONF, pt: RONC, ja: スヤァ, ko: 쿨쿨, ar: خخخ }
bonk:
  {
    en: BONK!,
    de: BOING!,
    fr: BONG !,
    es: ¡CLONC!,
    it: TONK!,
    pt: TÓIM!,
    ja: ゴチン！,
    ko: 콩!,
    ar: طق!,
  }
