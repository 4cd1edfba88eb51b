/** For each caption language: the credit line, the characters' heading, the last words, "book". */
const STRING_ROWS = {
  ar: ['بطولة {names}', 'أبطال القصة', 'النهاية', 'كتاب'],
  bg: ['С участието на {names}', 'В главните роли', 'Край', 'книга'],
  bn: ['অভিনয়ে: {names}', 'চরিত্র পরিচিতি', 'সমাপ্ত', 'বই'],
  ca: ['Amb {names}', 'Protagonistes', 'Fi', 'llibre'],
  cs: ['V hlavních rolích: {names}', 'V hlavních rolích', 'Konec', 'kniha'],
  da: ['Med {names}', 'Medvirkende', 'Slut', 'bog'],
  de: ['Mit {names}', 'In den Hauptrollen', 'Ende', 'Buch'],
  el: ['Πρωταγωνιστούν: {names}', 'Οι ήρωες', 'Τέλος', 'βιβλίο'],
  en: ['Starring {names}', 'Starring', 'The End', 'book'],
  es: ['Con {names}', 'Protagonistas', 'Fin', 'libro'],
  fa: ['با حضور {names}', 'شخصیت‌ها', 'پایان', 'کتاب'],
  fi: ['Pääosissa {names}', 'Pääosissa', 'Loppu', 'kirja'],
  fr: ['Avec {names}', 'Les personnages', 'Fin', 'album'],
  he: ['בכיכוב {names}', 'הדמויות', 'הסוף', 'ספר'],
  hi: ['मुख्य भूमिका में: {names}', 'पात्र परिचय', 'समाप्त', 'किताब'],
  hr: ['U glavnim ulogama: {names}', 'U glavnim ulogama', 'Kraj', 'knjiga'],
  hu: ['A főszerepben: {names}', 'Szereplők', 'Vége', 'könyv'],
  id: ['Dibintangi {names}', 'Para tokoh', 'Tamat', 'buku'],
  it: ['Con {names}', 'Protagonisti', 'Fine', 'libro'],
  ja: ['出演：{names}', '登場人物', 'おしまい', '本'],
  ko: ['출연: {names}', '등장인물', '끝', '책'],
  ms: ['Dibintangi {names}', 'Watak utama', 'Tamat', 'buku'],
  nl: ['Met {names}', 'In de hoofdrollen', 'Einde', 'boek'],
  no: ['Med {names}', 'I hovedrollene', 'Slutt', 'bok'],
  pl: ['W rolach głównych: {names}', 'W rolach głównych', 'Koniec', 'książka'],
  pt: ['Com {names}', 'Estrelando', 'Fim', 'livro'],
  ro: ['Cu {names}', 'În rolurile principale', 'Sfârșit', 'carte'],
  ru: ['В главных ролях: {names}', 'В главных ролях', 'Конец', 'книга'],
  sk: ['V hlavných úlohách: {names}', 'V hlavných úlohách', 'Koniec', 'kniha'],
  sv: ['Med {names}', 'I huvudrollerna', 'Slut', 'bok'],
  th: ['นำแสดงโดย {names}', 'ตัวละคร', 'จบ', 'หนังสือ'],
  tl: ['Tampok: {names}', 'Mga tauhan', 'Wakas', 'aklat'],
  tr: ['Başrolde {names}', 'Başroller', 'Son', 'kitap'],
  uk: ['У головних ролях: {names}', 'У головних ролях', 'Кінець', 'книга'],
  vi: ['Với sự tham gia của {names}', 'Nhân vật', 'Hết', 'sách'],
  zh: ['主演：{names}', '登场角色', '完', '书'],
  'zh-Hant': ['主演：{names}', '登場角色', '完', '書'],
};

/** The fixed words that a comic in `language` is printed with. */
export function getPrintedStrings(language) {
  const [credits, characters, end, book] = STRING_ROWS[language];
  return { credits, characters, end, book };
}
