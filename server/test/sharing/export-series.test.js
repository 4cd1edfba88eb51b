import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { SERIES_QUEUE_OPTIONS } from '../../src/sharing/export-routes.js';
import { reinstateComic, takeDownComic } from '../../src/sharing/takedown.js';
import { parsePdf } from '../pages/parse-pdf.js';
import { grantPro } from '../support/comic-scenarios.js';
import { useTestServer } from '../support/test-server.js';
import { stallFileReads } from './stall-file-reads.js';

// This theme has the fewest ornaments to convert.
const CHOICES = { styleId: 'realistic' };

const server = useTestServer();
let user;
let episodes;

beforeAll(async () => {
  user = await server.signUp();
  await grantPro(server, user);
  const first = await user.renderComic(CHOICES);
  await user.request.patch(`/comics/${first.id}`).send({ title: 'The Saga' }).expect(200);
  const second = await user.renderComic({ ...CHOICES, previousComicId: first.id });
  const third = await user.renderComic({ ...CHOICES, previousComicId: second.id });
  episodes = [first, second, third];
});

const requestFile = ({ id }, route) =>
  user.request.get(`/comics/${id}/${route}`).responseType('blob');

async function listEpisodeLabels(comic) {
  const { body } = await requestFile(comic, 'pdf?layout=series').expect(200);
  return parsePdf(body)
    .pageTexts.flat()
    .filter((text) => /^Episode \d$/.test(text));
}

test('holds every episode in order, whichever one is requested', async () => {
  expect(await listEpisodeLabels(episodes[1])).toEqual(['Episode 1', 'Episode 2', 'Episode 3']);
});

test('is named after the series and its episodes', async () => {
  const { body, headers } = await requestFile(episodes[2], 'pdf?layout=series');

  expect(parsePdf(body).title).toBe('The Saga');
  expect(headers['content-disposition']).toContain('The Saga (book, 1-3).pdf');
});

test('uses the requested paper size for every page', async () => {
  const { body } = await requestFile(episodes[2], 'pdf?layout=series&paperSize=letter');

  expect(new Set(parsePdf(body).pageSizes)).toEqual(new Set(['612 792']));
});

test('omits an episode that was taken down', async ({ onTestFinished }) => {
  await takeDownComic(server.context.database, episodes[1].id);
  onTestFinished(() => reinstateComic(server.context.database, episodes[1].id));

  expect(await listEpisodeLabels(episodes[0])).toEqual(['Episode 1', 'Episode 3']);
});

test('is still served after more downloads were abandoned than can run at once', async () => {
  const url = `${server.url}/comics/${episodes[0].id}/pdf?layout=series`;
  for (let count = 0; count <= SERIES_QUEUE_OPTIONS.concurrency; count += 1) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${user.token}` } });
    await response.body.cancel();
  }

  expect(await listEpisodeLabels(episodes[0])).toHaveLength(3);
});

test("has a different cover from the episode's own book", async () => {
  const [bookCover, seriesCover] = await Promise.all(
    ['cover', 'cover?layout=series'].map((route) => requestFile(episodes[1], route).expect(200)),
  );

  expect(seriesCover.body.equals(bookCover.body)).toBe(false);
});

test("the first episode's own book has its number on the cover", async () => {
  const { body } = await requestFile(episodes[0], 'pdf?layout=book').expect(200);

  const [[, creditLine]] = parsePdf(body).pageTexts;
  expect(creditLine).toMatch(/^Episode 1 · /);
});

test("refuses one user's further download while slots are still free", async () => {
  stallFileReads(server);
  const requests = range(SERIES_QUEUE_OPTIONS.concurrency - 1).map(() =>
    user.request.get(`/comics/${episodes[0].id}/pdf?layout=series`),
  );

  const { status, body } = await Promise.race(requests);

  expect([status, body.error.code]).toEqual([503, 'server_busy']);
});

test("a sequel's link page has its number", async () => {
  const { body } = await user.request.post(`/comics/${episodes[1].id}/share`).expect(200);

  expect((await server.request.get(`/s/${body.slug}`)).text).toContain('>Episode 2</p>');
});
