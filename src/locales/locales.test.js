import { APP_LANGUAGE_NAMES } from '@/constants/app-languages';
import limits from '@/services/api/limits.json';

import appConfig from '../../app.json';
import { resources } from './index';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}

function loadTexts(language) {
  const native = require(`../../${appConfig.expo.locales[language]}`);
  return new Map(flattenTexts({ ...resources[language], native }));
}

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...loadTexts('en').keys()].flatMap((key) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      : key,
  );
  return [...new Set(keys)];
}

// A singular form may spell out its count.
function listPlaceholders(key, text) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'count' || !key.endsWith('_one')).sort();
}

test('the app languages are those of the API', () => {
  expect(Object.keys(resources)).toEqual(limits.appLanguages);
  expect(Object.keys(APP_LANGUAGE_NAMES)).toEqual(limits.appLanguages);
});

test('every error code of the API has a text', () => {
  expect(limits.errorCodes.filter((code) => !resources.en.errors[code])).toEqual([]);
});

describe.each(limits.appLanguages)('%s', (language) => {
  const texts = loadTexts(language);
  const expectedKeys = listExpectedKeys(language);

  test('has a text for every key and plural form', () => {
    expect(expectedKeys.filter((key) => !texts.get(key))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...texts.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('uses the same placeholders as English', () => {
    const englishTexts = loadTexts('en');
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      return String(listPlaceholders(key, text)) !== String(listPlaceholders(key, englishText));
    });

    expect(mismatches).toEqual([]);
  });
});
