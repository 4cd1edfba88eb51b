export function countCharacters(text) {
  return [...text].length;
}

export function ellipsizeText(text, maxLength) {
  if (countCharacters(text) <= maxLength) return text;
  const start = [...text].slice(0, maxLength).join('');
  return `${start.replace(/\s+\S{0,12}$|.$/u, '')}…`;
}

/** Fills each {placeholder} of `values`. "[a/b]" is a when `values.hero` is set, and b otherwise. */
export function formatPattern(pattern, values) {
  return pattern
    .replace(/\[(.*?)\/(.*?)\]/g, values.hero ? '$1' : '$2')
    .replace(/\{(\w+)\}/g, (placeholder, key) => values[key] ?? placeholder);
}
