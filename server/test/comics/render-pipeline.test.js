import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  listOrphanedFileNames,
  listPanelStatuses,
  renderWithFailedPanels,
  startStalledComic,
} from '../support/comic-scenarios.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const addRule = (rule) => server.fakeModels.addRule(rule);

test.each([4, 6, 9, 12, 16])('%i panels end in an A4 page at 300 dpi', async (panelCount) => {
  const comic = await user.renderComic({ panelCount });

  const { body: page } = await user.request.get(comic.pageImageUrl);

  expect(comic).toMatchObject({ status: 'done', panelsDone: panelCount });
  expect(await sharp(page).metadata()).toMatchObject({ width: 2480, height: 3508, density: 300 });
});

test('panels are drawn and reviewed one at a time', async () => {
  await user.renderComic();

  const tasks = server.fakeModels.requests.map(({ task }) => task);

  const panelTasks = Array(4).fill(['image', 'review']).flat();
  expect(tasks).toEqual(['photo', 'safety', 'script', ...panelTasks]);
});

test('finished panels and the time left show while the render runs', async () => {
  const comic = await startStalledComic(server, user, { panelsDone: 2 });
  await user.request.post(`/comics/${comic.id}/cancel`);

  expect(comic).toMatchObject({ status: 'rendering', estimatedSecondsLeft: expect.any(Number) });
  expect(comic.panels.map(({ imageUrl }) => imageUrl !== null)).toEqual([true, true, false, false]);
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

describe('attempts', () => {
  test('one reply without an image uses the second attempt', async () => {
    addRule({ task: 'image', times: 1, action: 'no-image' });

    expect((await user.renderComic()).panels[0]).toMatchObject({ status: 'done', attempts: 2 });
  });

  test('two replies without an image make the comic partial, not unsafe, and use the credit', async () => {
    const comic = await renderWithFailedPanels(server, user);

    expect(comic).toMatchObject({
      status: 'partial',
      failureCode: null,
      pageImageUrl: expect.any(String),
    });
    expect(listPanelStatuses(comic)).toEqual(['done', 'done', 'failed', 'done']);
    expect(await user.getCreditCount()).toBe(1);
  });

  test('exactly half of the panels is enough for partial', async () => {
    expect((await renderWithFailedPanels(server, user, { failedCount: 2 })).status).toBe('partial');
  });

  test('fewer than half fails the comic and returns the credit', async () => {
    const comic = await renderWithFailedPanels(server, user, {
      firstFailedIndex: 1,
      failedCount: 3,
    });

    expect(comic).toMatchObject({ status: 'failed', pageImageUrl: null });
    expect(await user.getCreditCount()).toBe(2);
  });

  test('a comic that can no longer reach half stops drawing', async () => {
    addRule({ task: 'image', action: 'no-image' });

    await user.renderComic({ panelCount: 16 });

    expect(server.listModelRequests('image')).toHaveLength(9 * 2);
  });
});

describe('review', () => {
  test('two unsafe images fail the panel, and neither is kept', async () => {
    addRule({ task: 'review', times: 2, action: 'unsafe' });

    const comic = await user.renderComic();
    await server.drainJobs();

    expect(comic.panels[0]).toMatchObject({ status: 'failed', imageUrl: null });
    expect(await listOrphanedFileNames(server, comic)).toEqual([]);
  });

  test('a poor likeness on both attempts still gives a panel', async () => {
    addRule({ task: 'review', times: 2, action: 'poor-likeness' });

    expect((await user.renderComic()).panels[0]).toMatchObject({ status: 'done', attempts: 2 });
  });

  test.each([
    ['a good second image replaces it', [], 1],
    ['an unsafe second image does not replace it', [{ skip: 1, action: 'unsafe' }], 0],
  ])('after a poor likeness, %s', async (_, laterRules, expectedReviewIndex) => {
    for (const rule of [{ action: 'poor-likeness' }, ...laterRules]) {
      addRule({ task: 'review', times: 1, ...rule });
    }

    const comic = await user.renderComic();

    const { body: image } = await user.request.get(comic.panels[0].imageUrl);
    const reviewedImages = server.listModelRequests('review').map(({ images }) => images[0]);
    expect(reviewedImages.findIndex((reviewed) => reviewed.equals(image))).toBe(
      expectedReviewIndex,
    );
  });
});
