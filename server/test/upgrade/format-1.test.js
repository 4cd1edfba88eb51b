import { basename } from 'node:path/posix';
import { omit, sum } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createUserClient, TEST_PASSWORD } from '../support/api-client.js';
import { listOrphanedFileNames, listPanelStatuses } from '../support/comic-scenarios.js';
import { startTestServer } from '../support/test-server.js';
import { loadFormat1Fixture, readFixtureFile } from './load-format-1-fixture.js';

let server, user, originals;

beforeAll(async () => {
  const { environment, token, responses } = await loadFormat1Fixture();
  originals = responses;
  server = await startTestServer({ environment });
  user = createUserClient(server.url, { token });
  await server.drainJobs();
});

afterAll(() => server?.stopServer());

const downloadFile = async (url) => (await user.request.get(url).expect(200)).body;
const readOriginal = ({ userId, id }, url) =>
  readFixtureFile(`users/${userId}/comics/${id}/${basename(url)}`);
const listImageUrls = ({ panels }) => panels.map(({ imageUrl }) => imageUrl);

describe('running work', () => {
  test.each(['queued', 'writing', 'drawing', 'reviewing', 'composing'])(
    'a comic that was %s is finished',
    async (name) => {
      const comic = await user.getComic(originals[name].id);

      expect(comic).toMatchObject({ status: 'done', panelsDone: 4 });
      expect(await listOrphanedFileNames(server, comic)).toEqual([]);
    },
  );

  test('no finished or unreviewed image is drawn again', () => {
    const missingImageCounts = { queued: 4, writing: 4, drawing: 3, reviewing: 3, updating: 1 };

    expect(server.listModelRequests('image')).toHaveLength(sum(Object.values(missingImageCounts)));
  });

  test('a redo and a translation of one comic both finish', async () => {
    expect(await user.getComic(originals.updating.id)).toMatchObject({
      status: 'done',
      captionLang: 'de',
      isUpdating: false,
      updateFailureCode: null,
    });
  });

  test('no credit is taken or returned', async () => {
    expect(await user.getCreditCount()).toBe(2);
  });
});

describe.each(['done', 'partial', 'canceled'])('a %s comic', (name) => {
  test('keeps every field', async () => {
    expect(await user.getComic(originals[name].id)).toMatchObject(
      omit(originals[name], ['estimatedSecondsLeft', 'thumbnailUrl']),
    );
  });

  test('keeps its page images byte for byte', async () => {
    const { pageImageUrl, previewImageUrl } = originals[name];

    for (const url of [pageImageUrl, previewImageUrl].filter(Boolean)) {
      expect((await downloadFile(url)).equals(await readOriginal(originals[name], url))).toBe(true);
    }
  });

  test('gets a new cover', async () => {
    const { thumbnailUrl } = await user.getComic(originals[name].id);

    const { width, height } = await sharp(await downloadFile(thumbnailUrl)).metadata();

    expect(thumbnailUrl).not.toBe(originals[name].thumbnailUrl);
    expect(width / height).toBeCloseTo(2 / 3, 1);
  });

  test('serves its art, with and without lettering', async () => {
    const [panel] = (await user.getComic(originals[name].id)).panels;

    for (const url of [panel.imageUrl, panel.letteredImageUrl]) {
      expect((await sharp(await downloadFile(url)).metadata()).format).toBe('jpeg');
    }
  });
});

test("each version has its stored art's aspect ratio", async () => {
  for (const version of await server.context.database('panelVersions')) {
    const image = await server.context.storage.readFile(version.imageKey);
    const { width, height } = await sharp(image).metadata();

    expect(version.artAspectRatio).toBeCloseTo(width / height, 1);
  }
});

test('the password still logs in', async () => {
  const credentials = { email: 'format-1@panelkin.test', password: TEST_PASSWORD };

  const { body } = await server.request.post('/auth/login').send(credentials).expect(200);

  expect(body.user.id).toBe(originals.done.userId);
});

test('an address whose domain has no dot still logs in', async () => {
  const email = 'format-1@intranet';
  await server.context.database('users').where({ id: originals.done.userId }).update({ email });

  await server.request.post('/auth/login').send({ email, password: TEST_PASSWORD }).expect(200);
});

test('the share link still opens', async () => {
  const { text } = await server.request.get(`/s/${originals.done.shareSlug}`).expect(200);

  expect(text).toContain('Eileen');
});

test.each(['page', 'book'])('the %s PDF is generated', async (layout) => {
  const response = await user.request.get(`/comics/${originals.done.id}/pdf`).query({ layout });

  expect([response.status, response.type]).toEqual([200, 'application/pdf']);
});

// These change the comics that the tests above read.
describe('after the upgrade', () => {
  test('a panel takes a full-length caption and a balloon', async () => {
    const changes = {
      captionText: 'The way home was longer than we had thought. '.repeat(2).trim(),
      balloons: [{ speakerIndex: 0, kind: 'speech', text: 'Hello!' }],
    };

    const { body } = await user.request
      .patch(`/comics/${originals.done.id}/panels/1`)
      .send(changes)
      .expect(200);

    expect(body.panels[1]).toMatchObject(changes);
    expect(body.pageImageUrl).not.toBe(originals.done.pageImageUrl);
  });

  test('a comic is translated and keeps its art', async () => {
    await user.request.post(`/comics/${originals.done.id}/translate`).send({ captionLang: 'ja' });

    const comic = await user.waitForComic(originals.done.id);

    expect(comic.captionLang).toBe('ja');
    expect(listImageUrls(comic)).toEqual(listImageUrls(originals.done));
  });

  test('a failed panel is redone', async () => {
    await user.request.post(`/comics/${originals.partial.id}/panels/2/redo`).expect(202);

    const comic = await user.waitForComic(originals.partial.id);

    expect(listPanelStatuses(comic)).toEqual(Array(4).fill('done'));
  });

  test('a panel is redrawn from a note, and its old art restored', async () => {
    const { id, panels } = await user.getComic(originals.done.id);
    const redrawn = await user.redrawPanel(id, { note: 'Let it snow' });

    const { body } = await user.request
      .patch(`/comics/${id}/panels/0`)
      .send({ versionId: panels[0].versionId });

    expect(redrawn.panels[0].versions).toHaveLength(2);
    expect(body.panels[0].imageUrl).toBe(originals.done.panels[0].imageUrl);
  });

  test('a sequel continues from the captions', async () => {
    const comic = await user.getComic(originals.partial.id);

    const sequel = await user.renderComic({ previousComicId: comic.id });

    expect(sequel).toMatchObject({ status: 'done', episodeNumber: 2, seriesId: comic.seriesId });
    expect(server.listModelRequests('script').at(-1).input.previousEpisode.summaries).toEqual(
      comic.panels.map(({ captionText }) => captionText),
    );
  });

  test('a new comic is rendered from the old photo', async () => {
    expect((await user.renderComic({ photoId: originals.done.photoId })).status).toBe('done');
  });
});
