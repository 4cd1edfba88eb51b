import { isString, mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { readTexts } from '../../src/http/localization.js';

/** `texts` with each string replaced by the names of its placeholders. */
const listPlaceholders = (texts) =>
  isString(texts) ? (texts.match(/\{\w+\}/g) ?? []).sort() : mapValues(texts, listPlaceholders);

describe.each(['web', 'sharing', 'legal'])('the texts of %s', (directoryName) => {
  const texts = readTexts(directoryName);

  test.each(APP_LANGUAGES.slice(1))('in %s have the English keys and placeholders', (language) => {
    expect(listPlaceholders(texts.get(language))).toEqual(listPlaceholders(texts.get('en')));
  });
});
