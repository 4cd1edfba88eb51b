import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findButton, renderCreateApp } from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { COMIC_ID, createComic, JPEG_BYTES, updatePanel } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  finishTransition,
  navigateTo,
  pressButton,
  setOnline,
  waitForRoute,
} from '@test/render-app';
import { getPanelSource } from '@test/render-viewer';

import { TimeLeft } from './components/TimeLeft';

const COMIC_ROUTE = 'GET /comics/:id';
const CANCEL_ROUTE = 'POST /comics/:id/cancel';

function createRender(finishedStatuses, overrides) {
  const panelStatuses = Array.from(
    { length: 4 },
    (_, index) => finishedStatuses[index] ?? 'pending',
  );
  return createComic({ status: 'rendering', panelStatuses, ...overrides });
}

const removeScript = (comic) => ({
  ...comic,
  panels: comic.panels.map((panel) => ({ ...panel, captionText: '' })),
});

async function openRendering(reply) {
  const app = await renderCreateApp({ account: createUser(), handlers: { [COMIC_ROUTE]: reply } });
  await navigateTo('Rendering', { comicId: COMIC_ID });
  return app;
}

describe('progress', () => {
  test.each([
    ['Waiting to start', removeScript(createRender([], { status: 'queued' }))],
    ['Writing the story', removeScript(createRender([]))],
    ['Panel 3 of 4', createRender(['done', 'failed'])],
    ['Putting the page together', createRender(Array(4).fill('done'))],
    ["Didn't work out", createRender(['failed'])],
  ])('the stage text is "%s"', async (text, comic) => {
    await openRendering(comic);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('a script with balloons and no captions is in the drawing stage', async () => {
    const balloons = [{ speakerIndex: 0, kind: 'speech', text: 'This way.', box: null }];

    await openRendering(updatePanel(removeScript(createRender([])), 0, { balloons }));

    expect(await screen.findByText('Panel 1 of 4')).toBeOnTheScreen();
  });

  test('a queued comic does not repeat its stage as a waitReason', async () => {
    await openRendering(createRender([], { status: 'queued', waitReason: 'queue' }));

    await screen.findByText('Waiting to start');

    expect(screen.queryByText('Waiting in the queue')).toBeNull();
  });

  test('a poll adds the finished panel', async () => {
    const { api } = await openRendering(createRender([]));
    await screen.findByText('Panel 1 of 4');

    api.setHandler(COMIC_ROUTE, createRender(['done']));

    await waitFor(() => expect(getPanelSource(/^Panel 1\sCaption 1/)).toMatch(/lettered-0/));
  });

  test('a poll does not render an unchanged panel again', async () => {
    const { api } = await openRendering(createRender(['done']));
    await waitFor(() => expect(getPanelSource(/Caption 1/)).toMatch(/file:/));
    await finishTransition();
    const panelProps = screen.getByLabelText(/Caption 1/).props;

    api.setHandler(COMIC_ROUTE, createRender(['done', 'done']));
    await screen.findByText('Panel 3 of 4');

    expect(screen.getByLabelText(/Caption 1/).props).toBe(panelProps);
  });

  test('the stage is announced to screen readers', async () => {
    await openRendering(createRender(['done']));

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Panel 2 of 4'),
    );
  });

  test('Arabic captions run from right to left', async () => {
    await openRendering(createRender(['done'], { captionLang: 'ar' }));

    await waitFor(() =>
      expect(screen.getByText('Caption 2')).toHaveStyle({ writingDirection: 'rtl' }),
    );
  });
});

describe('the remaining time', () => {
  test.each([
    ['queue', 'Waiting in the queue'],
    ['outage', 'Drawing is delayed'],
  ])('is replaced by the waitReason %s', async (waitReason, text) => {
    const { api } = await openRendering(createRender(['done'], { estimatedSecondsLeft: 30 }));
    await screen.findByText(/sec left/);

    api.setHandler(COMIC_ROUTE, createRender(['done'], { estimatedSecondsLeft: 30, waitReason }));

    await screen.findByText(text);
    expect(screen.queryByText(/sec left/)).toBeNull();
  });

  test.each([
    [3, 'About 37 sec left'],
    [60, 'About 30 sec left'],
  ])('after %i s of one panel, a 40 s estimate for four reads "%s"', (seconds, text) => {
    render(<TimeLeft estimatedSeconds={40} pendingCount={4} />);

    act(() => jest.advanceTimersByTime(seconds * 1000));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test.each(['done', 'partial', 'failed', 'canceled'])(
    'the status %s opens the viewer',
    async (status) => {
      const { api } = await openRendering(createRender([]));
      await screen.findByText('Panel 1 of 4');

      api.setHandler(COMIC_ROUTE, createComic({ status }));

      await waitForRoute('Viewer');
    },
  );

  test("the finished page's panels are covered at first, and then revealed", async () => {
    const { api } = await openRendering(createRender([]));
    await screen.findByText('Panel 1 of 4');

    api.setHandler(COMIC_ROUTE, createComic());
    api.setHandler('GET /comics/:id/images/:fileName', JPEG_BYTES);

    const lastCover = (await screen.findAllByTestId('panel-cover')).at(-1);
    expect(lastCover).toHaveAnimatedStyle({ opacity: 1 });
    await waitFor(() => expect(lastCover).toHaveAnimatedStyle({ opacity: 0 }));
  });

  test('the cancel dialog closes when the render ends', async () => {
    const { api } = await openRendering(createRender(['done']));
    await pressButton('Cancel');
    await findButton('Cancel comic');

    api.setHandler(COMIC_ROUTE, createComic());

    await waitForRoute('Viewer');
    expect(screen.queryByRole('button', { name: 'Cancel comic' })).toBeNull();
  });

  test('leaving returns to the tabs', async () => {
    await openRendering(createRender([]));

    await pressButton('Continue in the background');

    await waitForRoute('Home');
  });

  test('a confirmed cancellation reports the credit refund', async () => {
    const { api } = await openRendering(createRender(['done']));
    api.setHandler(CANCEL_ROUTE, () => {
      const canceledComic = createComic({
        status: 'canceled',
        panelStatuses: ['done'],
        panelCount: 4,
      });
      api.setHandler(COMIC_ROUTE, canceledComic);
      return canceledComic;
    });

    await pressButton('Cancel');
    await pressButton('Cancel comic');

    expect(await screen.findByText('Canceled. Your free comic was returned.')).toBeOnTheScreen();
  });

  test('Keep drawing sends no cancel request', async () => {
    const { api } = await openRendering(createRender(['done']));

    await pressButton('Cancel');
    await pressButton('Keep drawing');

    expect(api.getRequests(CANCEL_ROUTE)).toEqual([]);
  });
});

describe('failures', () => {
  test('offline, Cancel is disabled', async () => {
    await openRendering(createRender(['done']));
    await screen.findByText('Panel 2 of 4');

    await setOnline(false);

    expect(await findButton('Cancel')).toBeDisabled();
  });

  test('a failed poll keeps the panels and shows a notice', async () => {
    const { api } = await openRendering(createRender(['done']));
    await screen.findByText('Panel 2 of 4');

    api.setHandler(COMIC_ROUTE, createErrorReply(500, 'internal_error'));

    await screen.findByText(/can't get updates/);
    expect(screen.getByLabelText(/Caption 1/)).toBeOnTheScreen();
  });

  test('a failed first load can be retried', async () => {
    const { api } = await openRendering(createErrorReply(500, 'internal_error'));
    await findButton('Try again');
    api.setHandler(COMIC_ROUTE, createRender([]));

    await pressButton('Try again');

    expect(await screen.findByText('Panel 1 of 4')).toBeOnTheScreen();
  });
});
