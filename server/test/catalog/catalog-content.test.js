import { describe, expect, test } from 'vitest';
import { getCatalogText, getTemplateTitle } from '../../src/catalog/catalog-text.js';
import { findStyle, STYLES } from '../../src/catalog/styles.js';
import { TEMPLATES } from '../../src/catalog/templates.js';
import { API_SCHEMAS, APP_LANGUAGES } from '../../src/http/api-contract.js';

/** Returns `[keyPath, text]` for every string in `value`. */
function flattenText(value, keyPath = '') {
  if (typeof value === 'string') return [[keyPath, value]];
  return Object.entries(value).flatMap(([key, child]) => flattenText(child, `${keyPath}/${key}`));
}

function listKeyPaths(language) {
  return flattenText(getCatalogText(language)).map(([keyPath]) => keyPath);
}

describe.each(APP_LANGUAGES)('the %s catalog text', (language) => {
  test('has the same keys as English', () => {
    expect(listKeyPaths(language)).toEqual(listKeyPaths('en'));
  });

  test('has no blank string', () => {
    expect(flattenText(getCatalogText(language)).filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('has beats that are short enough to serve as captions', () => {
    const beats = Object.values(getCatalogText(language).templates).flatMap(({ beats }) => beats);

    expect(beats.filter((beat) => [...beat].length > API_SCHEMAS.CaptionText.maxLength)).toEqual(
      [],
    );
  });

  test('has story ideas within the length limits of a story', () => {
    const lengths = Object.values(getCatalogText(language).storyIdeas).map(
      ({ storyText }) => [...storyText].length,
    );

    expect(Math.min(...lengths)).toBeGreaterThanOrEqual(API_SCHEMAS.StoryText.minLength);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(API_SCHEMAS.StoryText.maxLength);
  });
});

describe.each(TEMPLATES)('template $id', (template) => {
  test('has six beats', () => {
    expect(template.beats).toHaveLength(6);
  });

  test('has a lead role exactly when it has a lead question', () => {
    expect(template.leadRole === null).toBe(template.leadQuestion === null);
  });

  test('belongs to an occasion that has a name', () => {
    expect(getCatalogText('en').occasions).toHaveProperty(template.occasionId);
  });

  test('defaults to a global style', () => {
    expect(findStyle(template.defaultStyleId).kind).toBe('global');
  });
});

test('each template style belongs to exactly one template', () => {
  const lookIds = STYLES.filter((style) => style.kind === 'template').map((style) => style.id);
  const referencedIds = TEMPLATES.map((template) => template.lookStyleId).filter(Boolean);

  expect(referencedIds.toSorted()).toEqual(lookIds.toSorted());
});

test.each(STYLES)('the art direction of $id has no negation and no term for lettering', (style) => {
  expect(style.artDirection).not.toMatch(
    /\b(no|not|never|without|avoid|comic|speech|text|lettering)\b|["<>]/i,
  );
});

test.each([
  ['de', 'Beste Freunde'],
  ['th', 'Best Friends'],
])('the template title for caption language %s is "%s"', (language, expectedTitle) => {
  expect(getTemplateTitle('best-friends', language)).toBe(expectedTitle);
});
