import { sumBy } from 'es-toolkit';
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

/** The review gets a re-encoded copy of an image, so images are compared by their mean colors. */
async function measureDifference(...images) {
  const [first, second] = await Promise.all(images.map((image) => sharp(image).stats()));
  return sumBy([0, 1, 2], (index) =>
    Math.abs(first.channels[index].mean - second.channels[index].mean),
  );
}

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

describe.each([
  ['image', 'blank-image', 'render_failed'],
  ['image', 'tiny-image', 'render_failed'],
  ['image', 'unchanged-photo', 'render_failed'],
  ['review', 'missing-subjects', 'render_failed'],
  ['image', 'refuse', 'unsafe'],
  ['review', 'unsafe', 'unsafe'],
])('%s: %s', (task, action, failureCode) => {
  test(`on every attempt fails the comic as ${failureCode} and returns the credit`, async () => {
    addRule({ task, action });

    expect(await user.renderComic()).toMatchObject({
      status: 'failed',
      failureCode,
      panelsDone: 0,
    });
    expect(await user.getCreditCount()).toBe(2);
  });
});

describe('review', () => {
  /** Renders a comic whose last panel gets these review actions, and returns it. */
  async function renderWithLastReviews(actions) {
    const { id } = await startStalledComic(server, user, { panelsDone: 3 });
    server.fakeModels.resetState();
    actions.forEach((action, skip) => addRule({ task: 'review', skip, times: 1, action }));
    server.fakeModels.releaseOldestRequest();
    return user.waitForComic(id);
  }

  test('two unsafe images fail the panel, and neither is kept', async () => {
    const comic = await renderWithLastReviews(['unsafe', 'unsafe']);
    await server.drainJobs();

    expect(comic.panels[3]).toMatchObject({ status: 'failed', imageUrl: null });
    expect(await listOrphanedFileNames(server, comic)).toEqual([]);
  });

  test('a poor likeness on both attempts still gives a panel', async () => {
    const comic = await renderWithLastReviews(['poor-likeness', 'poor-likeness']);

    expect(comic.panels[3]).toMatchObject({ status: 'done', attempts: 2 });
  });

  test.each([
    ['a good second image replaces it', [], 1],
    ['an unsafe second image does not replace it', ['unsafe'], 0],
  ])('after a poor likeness, %s', async (_, laterActions, expectedReviewIndex) => {
    const comic = await renderWithLastReviews(['poor-likeness', ...laterActions]);

    const { body: image } = await user.request.get(comic.panels[3].imageUrl);
    const differences = await Promise.all(
      server
        .listModelRequests('review')
        .map(({ images }) => measureDifference(images.at(-1), image)),
    );
    expect(differences.indexOf(Math.min(...differences))).toBe(expectedReviewIndex);
  });
});
