const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_LETTER_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** The subjects that have a name, as a list in `language`: "Mia, Tom and Rex". */
export function formatNames(subjectNames, language) {
  const listFormat = new Intl.ListFormat(language);
  const names = subjectNames.filter(Boolean);
  if (!RIGHT_TO_LEFT_LETTER_PATTERN.test(listFormat.format(names))) {
    return listFormat.format(names);
  }
  // In mixed directions, isolates keep each name whole and the list in order.
  return listFormat.format(
    names.map((name) => FIRST_STRONG_ISOLATE + name + POP_DIRECTIONAL_ISOLATE),
  );
}
