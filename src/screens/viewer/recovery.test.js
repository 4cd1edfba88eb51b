import { act, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { createErrorReply } from '@test/fakes/api';
import { createComic } from '@test/fixtures/comic';
import { finishTransition, pressButton, waitForRoute } from '@test/render-app';
import { renderViewer } from '@test/render-viewer';

const REDO_ROUTE = 'POST /comics/:id/panels/:index/redo';
const CREDIT_MESSAGE = 'Your free comic was returned';

const createPartialComic = (secondStatus) =>
  createComic({
    status: 'partial',
    isUpdating: secondStatus === 'pending',
    panelStatuses: ['done', secondStatus, 'done', 'done'],
  });

const FAILED_COMIC = createComic({ status: 'failed', panelStatuses: Array(4).fill('failed') });
const CANCELED_COMIC = createComic({
  status: 'canceled',
  panelCount: 4,
  panelStatuses: ['done', 'done'],
});

describe('a partial comic', () => {
  async function startRedo() {
    const app = await renderViewer(createPartialComic('failed'));
    app.api.setHandler(REDO_ROUTE, () => app.setComic(createPartialComic('pending')));
    await pressButton('Redo');
    await screen.findByText('Redrawing…');
    return app;
  }

  test('Redo requests every failed panel', async () => {
    const comic = createComic({
      status: 'partial',
      panelStatuses: ['failed', 'done', 'failed', 'done'],
    });
    const { api } = await renderViewer(comic, { [REDO_ROUTE]: comic });

    await pressButton('Redo');

    const listIndexes = () => api.getRequests(REDO_ROUTE).map(({ path }) => path.split('/').at(-2));
    await waitFor(() => expect(listIndexes()).toEqual(['0', '2']));
  });

  test('a successful redo removes the notice', async () => {
    const { setComic } = await startRedo();

    setComic(createComic({ pageVersion: 2 }));

    await waitForElementToBeRemoved(() => screen.queryByText('Redrawing…'));
    expect(screen.queryByRole('button', { name: 'Redo' })).toBeNull();
  });

  test('a redo that fails again is reported and offered again', async () => {
    const { setComic } = await startRedo();

    setComic(createPartialComic('failed'));

    await screen.findByText(/That panel still didn't work/);
    expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
  });

  test('an expired photo replaces Redo with an explanation', async () => {
    await renderViewer({ ...createPartialComic('failed'), canRedraw: false });

    await screen.findByText(/was deleted/);
    expect(screen.queryByRole('button', { name: 'Redo' })).toBeNull();
  });

  test('a photo_expired response removes Redo', async () => {
    const comic = createPartialComic('failed');
    const { setComic } = await renderViewer(comic, {
      [REDO_ROUTE]: createErrorReply(410, 'photo_expired'),
    });
    await screen.findByRole('button', { name: 'Redo' });
    setComic({ ...comic, canRedraw: false });

    await pressButton('Redo');

    await screen.findAllByText(/was deleted/);
    await finishTransition();
    expect(screen.queryByRole('button', { name: 'Redo' })).not.toBeOnTheScreen();
  });
});

describe('a failed comic', () => {
  test('Try again opens Options', async () => {
    await renderViewer(FAILED_COMIC);

    await pressButton('Try again');

    await waitForRoute('CreateOptions');
  });

  test('photo_expired shows its message and opens the photo step', async () => {
    const subjects = [{ id: null, kind: 'person', name: 'Mia' }];
    await renderViewer({ ...FAILED_COMIC, failureCode: 'photo_expired', subjects });
    await screen.findByText(/photo was deleted before it was drawn/);

    await pressButton('Choose a photo');

    await waitForRoute('CreatePhoto');
  });

  test('unsafe shows its message and no retry button', async () => {
    await renderViewer({ ...FAILED_COMIC, failureCode: 'unsafe' });

    await screen.findByText("This story can't be drawn");
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

test.each([
  ['canceled', CANCELED_COMIC],
  ['failed', FAILED_COMIC],
  ['refused', { ...FAILED_COMIC, failureCode: 'unsafe' }],
])('a %s comic reopens Story with its text', async (_description, comic) => {
  await renderViewer(comic);

  await pressButton('Change the story');

  expect(await screen.findByDisplayValue(comic.storyText)).toBeOnTheScreen();
});

describe('a canceled comic', () => {
  test('a free render shows the credit refund', async () => {
    await renderViewer(CANCELED_COMIC);

    expect(await screen.findByText(CREDIT_MESSAGE)).toBeOnTheScreen();
  });

  test('a Pro render shows no credit refund', async () => {
    await renderViewer({ ...CANCELED_COMIC, creditUsed: 'pro' });

    await screen.findByText('Comic canceled');
    expect(screen.queryByText(CREDIT_MESSAGE)).toBeNull();
  });

  test('a finished panel opens in the reader', async () => {
    await renderViewer(CANCELED_COMIC);

    await pressButton('Panel 2 Caption 2');

    expect(screen.getByText('Panel 2 of 4')).toBeOnTheScreen();
  });

  test('going back from the reader returns to the comic', async () => {
    await renderViewer(CANCELED_COMIC);
    await pressButton('Panel 2 Caption 2');

    await act(async () => navigationRef.goBack());

    expect(screen.getByText('Comic canceled')).toBeOnTheScreen();
  });
});
