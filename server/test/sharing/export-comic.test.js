import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { BOOK_QUEUE_OPTIONS } from '../../src/sharing/export-routes.js';
import { parsePdf } from '../pages/parse-pdf.js';
import { renderWithFailedPanels, startStalledComic } from '../support/comic-scenarios.js';
import { useTestServer } from '../support/test-server.js';
import { stallFileReads } from './stall-file-reads.js';

const A4_SIZE = '595.28 841.89';
const LETTER_SIZE = '612 792';

const server = useTestServer();
let user;
let comic;

const requestFile = ({ id }, route, query = {}) =>
  user.request.get(`/comics/${id}/${route}`).query(query).responseType('blob');
const getFile = async (...request) => (await requestFile(...request).expect(200)).body;
const editComic = async ({ id }, changes) =>
  (await user.request.patch(`/comics/${id}`).send(changes).expect(200)).body;

beforeAll(async () => {
  user = await server.signUp();
  await server.context.database('users').update({ freeCreditsLeft: 100 });
  comic = await editComic(await user.renderComic({ subjectNames: ['<3 Mia'] }), {
    title: 'Mr. & Mrs. Lost',
  });
});

const listExpectedTexts = ({ captionText, balloons, soundEffect }) =>
  [
    captionText,
    ...balloons.map(({ speakerIndex, text }) => (speakerIndex === 0 ? `<3 Mia: ${text}` : text)),
    soundEffect,
  ].filter(Boolean);

describe('the page layout', () => {
  test('is the default, and is one A4 page', async () => {
    const response = await requestFile(comic, 'pdf').expect(200);

    expect(response.type).toBe('application/pdf');
    expect(parsePdf(response.body).pageSizes).toEqual([A4_SIZE]);
  });

  test('is one US Letter page on request', async () => {
    const pdf = await getFile(comic, 'pdf', { paperSize: 'letter' });

    expect(parsePdf(pdf).pageSizes).toEqual([LETTER_SIZE]);
  });

  test('embeds the page image unchanged', async () => {
    const { body: pageImage } = await user.request.get(comic.pageImageUrl).expect(200);

    expect((await getFile(comic, 'pdf')).includes(pageImage)).toBe(true);
  });

  test('holds the title, the words of each panel and the names literally', async () => {
    const { pageTexts } = parsePdf(await getFile(comic, 'pdf'));

    expect(pageTexts).toEqual([
      [
        'Mr. & Mrs. Lost',
        ...comic.panels.flatMap(listExpectedTexts),
        'Starring <3 Mia · Made with AI',
      ],
    ]);
  });
});

describe('the book layout', () => {
  let response;

  beforeAll(async () => {
    await editComic(comic, { dedication: 'For Mia' });
    response = await requestFile(comic, 'pdf', { layout: 'book', paperSize: 'letter' }).expect(200);
  });

  test('holds the cover, the dedication, the characters, the story and the ending', () => {
    expect(parsePdf(response.body).pageTexts).toEqual([
      ['Mr. & Mrs. Lost', 'Starring <3 Mia · Made with AI'],
      ['For Mia'],
      ['Starring', '<3 Mia'],
      ...comic.panels.map(listExpectedTexts),
      ['The End'],
    ]);
  });

  test('uses the requested paper size for every page', () => {
    expect(parsePdf(response.body).pageSizes).toEqual(Array(8).fill(LETTER_SIZE));
  });

  test('embeds the art of a panel unchanged', async () => {
    const { body: art } = await user.request.get(comic.panels[3].imageUrl).expect(200);

    expect(response.body.includes(art)).toBe(true);
  });

  test('has a distinct file name', () => {
    expect(response.headers['content-disposition']).toContain('"Mr. & Mrs. Lost (book).pdf"');
  });
});

describe('a full book queue', () => {
  const { concurrency, maxWaitingCount } = BOOK_QUEUE_OPTIONS;

  /** Sends one request more than the queue holds. Resolves to the first response. */
  function overfillQueue(signal) {
    stallFileReads(server);
    const url = `${server.url}/comics/${comic.id}/pdf?layout=book`;
    const options = { signal, headers: { Authorization: `Bearer ${user.token}` } };
    return Promise.race(range(concurrency + maxWaitingCount + 1).map(() => fetch(url, options)));
  }

  test('drops the waiting requests whose clients disconnect', async () => {
    const runExport = vi.spyOn(server.context.rateLimiter, 'runWithinLimit');
    onTestFinished(() => runExport.mockRestore());
    const controller = new AbortController();
    await overfillQueue(controller.signal);

    controller.abort();

    const listDroppedExports = () =>
      runExport.mock.settledResults.filter(
        ({ value }) => value?.message === 'The client disconnected.',
      );
    await expect.poll(listDroppedExports, { timeout: 10_000 }).toHaveLength(maxWaitingCount);
  });

  test('refuses a further request with 503', async () => {
    const response = await overfillQueue();

    expect([response.status, response.headers.get('Retry-After')]).toEqual([503, '5']);
    expect((await response.json()).error.code).toBe('server_busy');
  });
});

describe('a comic whose first panel failed', () => {
  let partialComic;

  beforeAll(async () => {
    partialComic = await renderWithFailedPanels(server, user, { firstFailedIndex: 0 });
  });

  test('keeps a page for it in the book', async () => {
    const { pageSizes } = parsePdf(await getFile(partialComic, 'pdf', { layout: 'book' }));

    expect(pageSizes).toEqual(Array(6).fill(A4_SIZE));
  });

  test.each(['cover', 'social-image'])('gives 404 for a %s of that panel', async (route) => {
    expect((await requestFile(partialComic, route, { panelIndex: 0 })).status).toBe(404);
  });
});

describe('the cover preview', () => {
  test('has the proportions of the paper', async () => {
    const image = await getFile(comic, 'cover', { paperSize: 'letter' });

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      width: 900,
      height: 1165,
    });
  });

  test('follows coverPanelIndex', async () => {
    const originalCover = await getFile(comic, 'cover');
    const expected = await getFile(comic, 'cover', { panelIndex: 0 });

    await editComic(comic, { coverPanelIndex: 0 });

    const cover = await getFile(comic, 'cover');
    expect([cover.equals(expected), cover.equals(originalCover)]).toEqual([true, false]);
  });
});

describe('a social image', () => {
  test.each([
    [{}, 1350],
    [{ format: 'story' }, 1920],
    [{ format: 'portrait', panelIndex: 0 }, 1350],
    [{ format: 'story', panelIndex: 3 }, 1920],
  ])('for %j is 1080 x %i', async (query, height) => {
    const image = await getFile(comic, 'social-image', query);

    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height });
  });

  test('of a panel past the last gives 404', async () => {
    expect((await requestFile(comic, 'social-image', { panelIndex: 4 })).status).toBe(404);
  });
});

describe('a title', () => {
  let otherComic;
  const requestPdfWithTitle = async (title) =>
    requestFile(await editComic(otherComic, { title }), 'pdf').expect(200);

  beforeAll(async () => {
    otherComic = await user.renderComic();
  });

  test('in Japanese is kept in the metadata', async () => {
    expect(parsePdf((await requestPdfWithTitle('猫が逃げた！')).body).title).toBe('猫が逃げた！');
  });

  test('in Japanese is kept in the file name', async () => {
    const { headers } = await requestPdfWithTitle('猫が逃げた！');

    const fileName = encodeURIComponent('猫が逃げた！.pdf');
    expect(headers['content-disposition']).toContain(`filename*=UTF-8''${fileName}`);
  });

  test('loses its quotes and path separators in the header', async () => {
    const { headers } = await requestPdfWithTitle('../"Tom"/Mia; x=1');

    expect(headers['content-disposition']).toBe('attachment; filename="Tom Mia; x=1.pdf"');
  });
});

test('a page that is missing from storage is composed again for the PDF', async () => {
  const { database, storage } = server.context;
  const { pageImageKey } = await database('comics').where({ id: comic.id }).first();
  await storage.deleteFile(pageImageKey);

  expect(parsePdf(await getFile(comic, 'pdf')).pageSizes).toEqual([A4_SIZE]);
});

test('a comic that is rendering gives 409', async () => {
  const { id } = await startStalledComic(server, user);

  const { body } = await user.request.get(`/comics/${id}/pdf`).expect(409);

  expect(body.error.code).toBe('comic_not_finished');
  await user.request.post(`/comics/${id}/cancel`);
});

test.each(['pdf', 'cover', 'social-image'])(
  "the %s of another user's comic gives 404",
  async (route) => {
    const otherUser = await server.signUp();

    expect((await otherUser.request.get(`/comics/${comic.id}/${route}`)).status).toBe(404);
  },
);

test.each([{ layout: 'poster' }, { paperSize: 'a3' }])('the query %j gives 400', async (query) => {
  expect((await requestFile(comic, 'pdf', query)).status).toBe(400);
});
