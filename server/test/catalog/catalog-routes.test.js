import { describe, expect, test } from 'vitest';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function getCatalogResponse(path, acceptLanguage = 'en') {
  return server.request.get(path).set('Accept-Language', acceptLanguage).expect(200);
}

describe.each(['/templates', '/styles', '/caption-languages', '/story-ideas'])('GET %s', (path) => {
  test.each(APP_LANGUAGES)('responds without authentication in %s', async (language) => {
    const { headers } = await getCatalogResponse(path, language);

    expect(headers['content-language']).toBe(language);
  });

  test('sets Vary to Accept-Language', async () => {
    const { headers } = await getCatalogResponse(path);

    expect(headers.vary).toContain('Accept-Language');
  });

  test('responds with 304 to its own ETag', async () => {
    const { headers } = await getCatalogResponse(path);

    const response = await server.request.get(path).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });
});

test.each([
  ['pt-BR', 'Melhores amigos'],
  ['DE-at', 'Beste Freunde'],
  ['sv, ja;q=0.8, en;q=0.5', 'ベストフレンド'],
  ['sv', 'Best Friends'],
  ['*', 'Best Friends'],
  ['', 'Best Friends'],
  [';;q=,', 'Best Friends'],
])('Accept-Language "%s" selects the title "%s"', async (acceptLanguage, expectedTitle) => {
  const { body } = await getCatalogResponse('/templates', acceptLanguage);

  expect(body[0].title).toBe(expectedTitle);
});

test('the templates include the eight original stories by name', async () => {
  const { body } = await getCatalogResponse('/templates');

  expect(body.map((template) => template.title)).toEqual(
    expect.arrayContaining([
      'Best Friends',
      'Mr. & Mrs. Lost',
      'Pet Stories',
      'Big Adventure',
      'Tokyo Detective',
      'Anime School Stories',
      'Office Sitcom',
      'Superhero Origin',
    ]),
  );
});

test('the seven global styles precede the template styles', async () => {
  const { body } = await getCatalogResponse('/styles');

  expect(body.map((style) => style.kind)).toEqual([
    ...Array(7).fill('global'),
    ...Array(6).fill('template'),
  ]);
});

test('a caption language has its translated, native and English names', async () => {
  const { body } = await getCatalogResponse('/caption-languages', 'fr');

  expect(body).toContainEqual({
    code: 'ar',
    name: 'Arabe',
    nativeName: 'العربية',
    englishName: 'Arabic',
    isRightToLeft: true,
  });
});

test('caption languages are sorted by their translated name', async () => {
  const { body } = await getCatalogResponse('/caption-languages', 'fr');

  expect(body.slice(0, 3).map(({ name }) => name)).toEqual(['Allemand', 'Anglais', 'Arabe']);
});

test('the two Chinese caption languages are named by their script', async () => {
  const { body } = await getCatalogResponse('/caption-languages');

  expect(body.filter(({ code }) => code.startsWith('zh'))).toMatchObject([
    { code: 'zh', name: 'Simplified Chinese', nativeName: '简体中文' },
    { code: 'zh-Hant', name: 'Traditional Chinese', nativeName: '繁體中文' },
  ]);
});

describe('GET /printable-characters', () => {
  test('lists Tamil and no hieroglyphs', async () => {
    const { body } = await getCatalogResponse('/printable-characters');

    const isListed = (codePoint) =>
      body.ranges.some(([first, last]) => first <= codePoint && codePoint <= last);
    expect([...'க𓀀'].filter((character) => isListed(character.codePointAt(0)))).toEqual(['க']);
  });

  test('sets max-age to one day', async () => {
    const { headers } = await getCatalogResponse('/printable-characters');

    expect(headers['cache-control']).toBe('public, max-age=86400');
  });

  test('responds with 304 to its own ETag', async () => {
    const { headers } = await getCatalogResponse('/printable-characters');

    await server.request
      .get('/printable-characters')
      .set('If-None-Match', headers.etag)
      .expect(304);
  });
});

test.each([
  ['birthday-surprise', 'Zum Feiern', 'Wer hat Geburtstag?'],
  ['family-trip', 'Familie und Tiere', null],
])('%s has the occasion "%s" and the lead question %j', async (id, name, leadQuestion) => {
  const { body } = await getCatalogResponse('/templates', 'de');

  expect(body.find((template) => template.id === id)).toMatchObject({
    occasion: { name },
    leadQuestion,
  });
});
