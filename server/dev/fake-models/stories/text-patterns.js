import { countCodePoints, truncateText } from '../../../src/models/prompts/prompt-text.js';

export function ellipsizeText(text, maxLength) {
  return countCodePoints(text) <= maxLength ? text : `${truncateText(text, maxLength - 1)}…`;
}

/** Fills each {placeholder} of `values`. "[a/b]" is a when `values.hero` is set, and b otherwise. */
export function formatPattern(pattern, values) {
  return pattern
    .replace(/\[(.*?)\/(.*?)\]/g, values.hero ? '$1' : '$2')
    .replace(/\{(\w+)\}/g, (placeholder, key) => values[key] ?? placeholder);
}
