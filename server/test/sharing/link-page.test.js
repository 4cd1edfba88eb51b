import { readFile } from 'node:fs/promises';
import { mapValues, uniq } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { encodePanelImage } from '../../src/sharing/panel-images.js';
import { createNoiseImage } from '../pages/test-images.js';
import { renderWithFailedPanels } from '../support/comic-scenarios.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.signUp();
});

async function shareComic(comic) {
  const { body } = await user.request.post(`/comics/${comic.id}/share`).expect(200);
  return { ...comic, path: `/s/${body.slug}` };
}

const renderSharedComic = async (choices) => shareComic(await user.renderComic(choices));
const getHtml = async ({ path }) => (await server.request.get(path).expect(200)).text;
const renameComic = ({ id }, title) =>
  user.request.patch(`/comics/${id}`).send({ title }).expect(200);
const findAll = (html, pattern) => [...html.matchAll(pattern)].map(([, value]) => value);
const getPreviewUrl = (html) => new URL(html.match(/property="og:image" content="(.*?)"/)[1]);

describe('the page', () => {
  test('shows each caption as text, in order and in its language', async () => {
    const comic = await renderSharedComic({ captionLang: 'ja' });

    const captions = findAll(await getHtml(comic), /<figcaption lang="ja">(.*?)</g);

    expect(captions).toEqual(comic.panels.map((panel) => panel.captionText));
  });

  test('escapes the title and the names', async () => {
    const comic = await renderSharedComic({ subjectNames: ['<3 Mia'] });
    await renameComic(comic, 'Mr. & Mrs. Lost');

    const html = await getHtml(comic);

    expect(html).toContain('>Mr. &amp; Mrs. Lost</h1>');
    expect(html).toContain('>Starring &lt;3 Mia</p>');
  });

  test('shows markup in an edited caption as text, in elements and attributes', async () => {
    const comic = await renderSharedComic();
    const captionText = '"><b>$& {count}';
    await user.request.patch(`/comics/${comic.id}/panels/0`).send({ captionText }).expect(200);

    const html = await getHtml(comic);

    expect(html).toContain('alt="Panel 1 of 4: &quot;&gt;&lt;b&gt;$&amp; {count}"');
    expect(html).not.toContain('<b>');
  });

  test('describes a failed panel and serves its placeholder', async () => {
    const comic = await shareComic(await renderWithFailedPanels(server, user));

    expect(await getHtml(comic)).toContain('alt="Panel 3 of 4 has no picture yet"');
    await server.request.get(`${comic.path}/panels/2.webp`).expect('Content-Type', 'image/webp');
  });

  test('reads from right to left for an Arabic comic', async () => {
    const comic = await renderSharedComic({ captionLang: 'ar' });

    expect(await getHtml(comic)).toContain('<article class="comic" dir="rtl">');
  });

  test('links to the Create flow of the app', async () => {
    expect(await getHtml(await renderSharedComic())).toContain('href="panelkin://create"');
  });

  test('exposes no owner, photo or comic id', async () => {
    const comic = await renderSharedComic();

    const html = await getHtml(comic);

    const privateValues = [user.id, user.email, comic.photoId, comic.id, 'photos/'];
    expect(privateValues.filter((value) => html.includes(value))).toEqual([]);
  });

  test('refers only to files that this server has', async () => {
    const html = await getHtml(await renderSharedComic());

    const paths = uniq(findAll(html, /(?:src|href)="(?!panelkin:)(.*?)"/g));
    const responses = await Promise.all(paths.map((path) => server.request.get(path)));

    expect(uniq(responses.map((response) => response.status))).toEqual([200]);
  });

  test('allows no script and no other origin', async () => {
    const { headers } = await server.request.get((await renderSharedComic()).path);

    expect(headers['content-security-policy']).toBe(
      "default-src 'none';img-src 'self';style-src 'self';font-src 'self';base-uri 'none';form-action 'none';frame-ancestors 'none'",
    );
  });
});

test.each(['', '/preview.jpg', '/page.jpg', '/panels/0.webp'])(
  'the response for /s/:slug%s is neither stored nor indexed',
  async (suffix) => {
    const { path } = await renderSharedComic();

    const { headers } = await server.request.get(path + suffix).expect(200);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
    });
  },
);

test('a panel index past the last gives 404', async () => {
  const { path } = await renderSharedComic();

  expect((await server.request.get(`${path}/panels/4.webp`)).status).toBe(404);
});

test.each([4, 16])('%i panels of noise total at most 470 kB', async (panelCount) => {
  const image = await encodePanelImage(await createNoiseImage(), panelCount);

  expect(image.length * panelCount).toBeLessThanOrEqual(470_000);
});

describe('the chat preview', () => {
  test('of 16 panels is an absolute URL of a JPEG under 300 kB', async () => {
    const url = getPreviewUrl(await getHtml(await renderSharedComic({ panelCount: 16 })));

    const { body } = await server.request.get(url.pathname + url.search).expect(200);

    expect(url.origin).toBe('https://panelkin.test');
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1200 });
    expect(body.length).toBeLessThan(300_000);
  });

  test('has a new URL after an edit', async () => {
    const comic = await renderSharedComic();
    const originalUrl = getPreviewUrl(await getHtml(comic));

    await renameComic(comic, 'A better title');

    expect(getPreviewUrl(await getHtml(comic)).href).not.toBe(originalUrl.href);
  });
});

describe('page strings', () => {
  test.each([
    ['de-AT,de;q=0.9', 'Dieser Comic wird nicht mehr geteilt'],
    ['pt-BR', 'Esta HQ não está mais compartilhada'],
    ['sv', 'This comic is no longer shared'],
  ])('follow Accept-Language: %s', async (acceptLanguage, expected) => {
    const { text } = await server.request
      .get('/s/AAAAAAAAAA')
      .set('Accept-Language', acceptLanguage);

    expect(text).toContain(expected);
  });

  async function readPlaceholders(language) {
    const file = new URL(`../../src/sharing/locales/${language}.json`, import.meta.url);
    const strings = JSON.parse(await readFile(file, 'utf8'));
    return mapValues(strings, (text) => findAll(text, /\{(\w+)\}/g).sort());
  }

  test.each(APP_LANGUAGES.slice(1))(
    'in %s have the English keys and placeholders',
    async (language) => {
      expect(await readPlaceholders(language)).toEqual(await readPlaceholders('en'));
    },
  );
});
