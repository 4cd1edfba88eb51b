import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { listPanelStatuses, startStalledComic } from '../support/comic-scenarios.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const addRule = (rule) => server.fakeModels.addRule(rule);

test.each([4, 6, 9, 12, 16])('%i panels end in an A4 page at 300 dpi', async (panelCount) => {
  const { pageScale } = server.context;
  server.context.pageScale = 1;
  onTestFinished(() => (server.context.pageScale = pageScale));
  const comic = await user.renderComic({ panelCount });

  const { body: page } = await user.request.get(comic.pageImageUrl);

  expect(comic).toMatchObject({ status: 'done', panelsDone: panelCount });
  expect(await sharp(page).metadata()).toMatchObject({ width: 2480, height: 3508, density: 300 });
});

test('a comic has one image request at a time', async () => {
  const comic = await startStalledComic(server, user, { panelsDone: 1 });
  // Another comic's whole render gives a second request time to start.
  await (await server.signUp()).renderComic();
  await user.request.post(`/comics/${comic.id}/cancel`);

  expect(server.listModelRequests('image')).toHaveLength(2 + 4);
});

test('later panels are drawn while the first is reviewed', async () => {
  addRule({ task: 'review', times: 1, action: 'hang' });
  const { id } = await user.startComic();

  const comic = await user.waitForComic(id, ({ panelsDone }) => panelsDone === 3);
  server.fakeModels.releaseOldestRequest();

  expect(comic.status).toBe('rendering');
});

test('a running render returns its finished panels and estimatedSecondsLeft', async () => {
  const comic = await startStalledComic(server, user, { panelsDone: 2 });
  await user.request.post(`/comics/${comic.id}/cancel`);

  expect(comic).toMatchObject({ status: 'rendering', estimatedSecondsLeft: expect.any(Number) });
  expect(comic.panels.map(({ imageUrl }) => imageUrl !== null)).toEqual([true, true, false, false]);
});

test('a finished panel is lettered at once, and gives the thumbnail', async () => {
  const { id, panels, thumbnailUrl } = await startStalledComic(server, user, { panelsDone: 1 });

  await user.request.get(panels[0].letteredImageUrl).expect(200);
  await user.request.get(thumbnailUrl).expect(200);
  await user.request.post(`/comics/${id}/cancel`);

  expect(panels[0].balloons[0].box.width).toBeGreaterThan(0);
  expect(panels[1]).toMatchObject({ letteredImageUrl: null });
  expect(panels[1].balloons[0].box).toBeNull();
});

test('a panel keeps the heads that the review and the detector found', async () => {
  const faceBox = { x: 0.02, y: 0.8, width: 0.1, height: 0.1 };
  const detection = vi.spyOn(server.context.subjectDetector, 'detectDrawnFaces');
  detection.mockResolvedValue([faceBox]);
  onTestFinished(() => detection.mockRestore());

  const { id } = await user.renderComic();

  const { heads } = await server.context.database('panelVersions').where({ comicId: id }).first();
  const centers = heads.map(({ box }) => box.x + box.width / 2);
  expect(centers.sort()).toEqual([expect.closeTo(0.07), expect.closeTo(0.5)]);
});

test('a photo that is deleted during the render ends it and returns the credit', async () => {
  const { id, photoId } = await startStalledComic(server, user, { panelsDone: 1 });
  await server.context.database('photos').where({ id: photoId }).delete();

  server.fakeModels.releaseOldestRequest();

  expect((await user.waitForComic(id)).failureCode).toBe('photo_expired');
  expect(server.listModelRequests('image')).toHaveLength(2);
  expect(await user.getCreditCount()).toBe(2);
});

describe('script', () => {
  const INVALID_REPLIES = ['too-few-panels', 'too-many-panels', 'truncated-json'];

  test.each(INVALID_REPLIES)('a reply with %s is retried and gives 9 panels', async (action) => {
    addRule({ task: 'script', times: 1, action });

    const comic = await user.renderComic({ panelCount: 9 });

    expect(listPanelStatuses(comic)).toEqual(Array(9).fill('done'));
  });

  test.each(INVALID_REPLIES)('%s every time fails and returns the credit', async (action) => {
    addRule({ task: 'script', action });

    const comic = await user.renderComic({ panelCount: 9 });

    expect(comic).toMatchObject({ status: 'failed', failureCode: 'render_failed' });
    expect(await user.getCreditCount()).toBe(2);
  });

  test('a refusal fails the comic as unsafe and returns the credit', async () => {
    addRule({ task: 'script', action: 'refuse' });

    expect(await user.renderComic()).toMatchObject({ status: 'failed', failureCode: 'unsafe' });
    expect(await user.getCreditCount()).toBe(2);
  });
});
