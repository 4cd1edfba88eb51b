import { describe, expect, test } from 'vitest';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function getList(path, acceptLanguage = 'en') {
  return server.request.get(path).set('Accept-Language', acceptLanguage).expect(200);
}

describe.each(['/templates', '/styles', '/caption-languages', '/story-ideas'])('GET %s', (path) => {
  test.each(APP_LANGUAGES)('answers a guest in %s', async (language) => {
    const { headers } = await getList(path, language);

    expect(headers['content-language']).toBe(language);
  });

  test('tells caches that it varies by language', async () => {
    const { headers } = await getList(path);

    expect(headers.vary).toContain('Accept-Language');
  });

  test('answers 304 to its own ETag', async () => {
    const { headers } = await getList(path);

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
])('Accept-Language "%s" gives the title "%s"', async (acceptLanguage, expectedTitle) => {
  const { body } = await getList('/templates', acceptLanguage);

  expect(body[0].title).toBe(expectedTitle);
});

test('the templates include the eight original stories by name', async () => {
  const { body } = await getList('/templates');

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

test('the seven global styles come before the looks', async () => {
  const { body } = await getList('/styles');

  expect(body.map((style) => style.kind)).toEqual([
    ...Array(7).fill('global'),
    ...Array(6).fill('template'),
  ]);
});

test('a caption language has its translated, native and English names', async () => {
  const { body } = await getList('/caption-languages', 'fr');

  expect(body).toContainEqual({
    code: 'ar',
    name: 'Arabe',
    nativeName: 'العربية',
    englishName: 'Arabic',
    isRightToLeft: true,
  });
});

test('caption languages are sorted by their translated name', async () => {
  const { body } = await getList('/caption-languages', 'fr');

  expect(body.slice(0, 3).map(({ name }) => name)).toEqual(['Allemand', 'Anglais', 'Arabe']);
});
