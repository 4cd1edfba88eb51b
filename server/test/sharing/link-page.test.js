import { uniq } from 'es-toolkit';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { createLinkPanelImage } from '../../src/pages/create-link-images.js';
import { renderComicPage, renderRevokedPage } from '../../src/sharing/render-link-page.js';
import { findSharedComic } from '../../src/sharing/share-links.js';
import { createComicArt, createNoiseImage } from '../pages/test-images.js';
import { renderWithFailedPanels } from '../support/comic-scenarios.js';
import { useTestServer } from '../support/test-server.js';

const APP_STORE_URL = 'https://apps.panelkin.test/id1';
const PLAY_STORE_URL = 'https://play.panelkin.test/details?id=app';

const server = useTestServer(() => ({ settings: { APP_STORE_URL, PLAY_STORE_URL } }));
let user;
/** For the tests that edit nothing. */
let sharedComic;

beforeAll(async () => {
  user = await server.signUp();
  await server.context.database('users').update({ freeCreditsLeft: 100 });
  sharedComic = await renderSharedComic({
    captionLang: 'ja',
    styleId: 'manga-ink',
    subjectNames: ['Mia'],
  });
});

async function shareComic(comic) {
  const { body } = await user.request.post(`/comics/${comic.id}/share`).expect(200);
  return { ...comic, slug: body.slug, path: `/s/${body.slug}` };
}

const renderSharedComic = async (choices) => shareComic(await user.renderComic(choices));
const getHtml = async ({ path }) => (await server.request.get(path).expect(200)).text;
const renameComic = ({ id }, title) =>
  user.request.patch(`/comics/${id}`).send({ title }).expect(200);
const listMatches = (html, pattern) => [...html.matchAll(pattern)].map(([, value]) => value);
const getPreviewUrl = (html) => new URL(html.match(/property="og:image" content="(.*?)"/)[1]);

describe('the page', () => {
  test('has the words of each panel as text, in order and in their language', async () => {
    const figures = listMatches(
      await getHtml(sharedComic),
      /<figcaption [^>]*lang="ja">(.*?)<\/fig/g,
    );

    const expected = sharedComic.panels.map(({ captionText, balloons, soundEffect }) => [
      captionText,
      ...balloons.map(({ speakerIndex, text }) => (speakerIndex === 0 ? `Mia: ${text}` : text)),
      ...(soundEffect ? [soundEffect] : []),
    ]);
    expect(figures.map((figure) => listMatches(figure, /<p>(.*?)<\/p>/g))).toEqual(expected);
  });

  test("uses the palette of the comic's style", async () => {
    const [path] = listMatches(await getHtml(sharedComic), /href="([^"]*palettes[^"]*)"/g);

    expect((await server.request.get(path)).text).toContain('--paper: #FFFFFF; --text: #000000;');
  });

  test('shows the dedication as text', async () => {
    const comic = await renderSharedComic();
    await user.request
      .patch(`/comics/${comic.id}`)
      .send({ dedication: 'For <Mia>\nLove, Sam' })
      .expect(200);

    expect(await getHtml(comic)).toContain('>For &lt;Mia&gt;\nLove, Sam</p>');
  });

  test.each([
    ['panels/0.webp', '/panels/0', { captionText: 'Another caption' }],
    ['masthead-narrow.webp', '', { title: 'Another title' }],
  ])('serves a new %s after an edit', async (fileName, route, changes) => {
    const comic = await renderSharedComic();
    const getImage = async () =>
      (await server.request.get(`${comic.path}/${fileName}`).expect(200)).body;
    const originalImage = await getImage();

    await user.request.patch(`/comics/${comic.id}${route}`).send(changes).expect(200);

    expect((await getImage()).equals(originalImage)).toBe(false);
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

    expect(html).toContain('<p>&quot;&gt;&lt;b&gt;$&amp; {count}</p>');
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

  test('links to both stores and to the Create flow of the app', async () => {
    const links = listMatches(await getHtml(sharedComic), /<a [^>]*href="(.*?)"/g);

    expect(links).toEqual(
      expect.arrayContaining([APP_STORE_URL, PLAY_STORE_URL, 'panelkin://create']),
    );
  });

  test('omits the app invitation when no store URL is set', async () => {
    const comic = await findSharedComic(server.context.database, sharedComic.slug);
    const configuration = { publicUrl: 'https://panelkin.test', storeUrls: {} };

    const html =
      renderComicPage(comic, 'en', configuration) + renderRevokedPage('en', configuration);

    expect(html).not.toMatch(/Make your own|Your turn|panelkin:\/\//);
  });

  test('has the AI label', async () => {
    expect(await getHtml(sharedComic)).toContain('>Made with AI</p>');
  });

  test('links to its report form and to the legal pages', async () => {
    const links = listMatches(await getHtml(sharedComic), /<a [^>]*href="(.*?)"/g);

    const expected = [`${sharedComic.path}/report`, '/privacy', '/terms', '/delete-account'];
    expect(links).toEqual(expect.arrayContaining(expected));
  });

  test('exposes no owner, photo or comic id', async () => {
    const html = await getHtml(sharedComic);

    const privateValues = [user.id, user.email, sharedComic.photoId, sharedComic.id, 'photos/'];
    expect(privateValues.filter((value) => html.includes(value))).toEqual([]);
  });

  test('refers only to files that this server has', async () => {
    const html = await getHtml(sharedComic);

    const paths = uniq(
      listMatches(html, /(?:src|srcset|href)="(?!panelkin:|#|https:..(?:apps|play))(.*?)"/g),
    );
    const responses = await Promise.all(paths.map((path) => server.request.get(path)));

    expect(uniq(responses.map((response) => response.status))).toEqual([200]);
  });

  test('allows no script and no other origin', async () => {
    const { headers } = await server.request.get(sharedComic.path);

    expect(headers['content-security-policy']).toBe(
      "default-src 'none';img-src 'self';style-src 'self';font-src 'self';base-uri 'none';form-action 'self';frame-ancestors 'none'",
    );
  });
});

test.each(['', '/preview.jpg', '/page.jpg', '/panels/0.webp', '/masthead-wide.webp'])(
  'the response for /s/:slug%s is neither stored nor indexed',
  async (suffix) => {
    const { path } = sharedComic;

    const { headers } = await server.request.get(path + suffix).expect(200);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
    });
  },
);

test('a panel index past the last gives 404', async () => {
  const { path } = sharedComic;

  expect((await server.request.get(`${path}/panels/4.webp`)).status).toBe(404);
});

test.each([4, 16])('%i panels of noise total at most 480 kB', async (panelCount) => {
  const comic = await createComicArt({
    panelCount,
    panelFields: { image: await createNoiseImage() },
  });

  const image = await createLinkPanelImage(comic, comic.panels[0]);

  expect(image.length * panelCount).toBeLessThanOrEqual(480_000);
});

describe('the chat preview', () => {
  test('is an absolute URL of a JPEG', async () => {
    const url = getPreviewUrl(await getHtml(sharedComic));

    const { body } = await server.request.get(url.pathname + url.search).expect(200);

    expect(url.origin).toBe('https://panelkin.test');
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg' });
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
});
