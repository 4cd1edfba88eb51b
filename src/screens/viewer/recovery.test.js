import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { createErrorReply } from '@test/fakes/api';
import { createComic } from '@test/fixtures/comic';
import { getCurrentRoute, pressButton, waitForRoute } from '@test/render-app';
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

  test('a successful redo leaves neither progress nor the offer', async () => {
    const { setComic } = await startRedo();

    setComic(createComic({ pageVersion: 2 }));

    await waitFor(() => expect(screen.queryByText('Redrawing…')).toBeNull());
    expect(screen.queryByRole('button', { name: 'Redo' })).toBeNull();
  });

  test('a redo that fails again is reported and offered again', async () => {
    const { setComic } = await startRedo();

    setComic(createPartialComic('failed'));

    await screen.findByText(/That panel still didn't work/);
    expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
  });

  test('an expired photo is explained in place of the offer', async () => {
    await renderViewer(createPartialComic('failed'), {
      [REDO_ROUTE]: createErrorReply(410, 'photo_expired'),
    });

    await pressButton('Redo');

    await screen.findByText(/was deleted after 30 days/);
    expect(screen.queryByRole('button', { name: 'Redo' })).toBeNull();
  });
});

describe('a failed comic', () => {
  test('Try again starts a new render with the same choices', async () => {
    const newComic = createComic({
      id: 'new-id',
      status: 'queued',
      panelStatuses: Array(4).fill('pending'),
    });
    const { api } = await renderViewer(FAILED_COMIC, {
      'POST /comics': newComic,
      'GET /comics/new-id': newComic,
    });

    await pressButton('Try again');

    await waitForRoute('Rendering');
    expect(getCurrentRoute().params).toEqual({ comicId: 'new-id' });
    expect(api.getRequests('POST /comics')[0].body).toEqual({
      photoId: FAILED_COMIC.photoId,
      storyText: 'We take a shortcut and get lost',
      subjectNames: ['Mia'],
      styleId: 'cartoon',
      panelCount: 4,
      captionLang: 'en',
    });
  });

  test('Try again after an error repeats the idempotency key', async () => {
    const { api } = await renderViewer(FAILED_COMIC, {
      'POST /comics': createErrorReply(500, 'internal_error'),
    });
    await pressButton('Try again');
    await screen.findByText(/went wrong on our side/);

    await pressButton('Try again');

    const keys = api.getRequests('POST /comics').map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('Try again without a credit opens the paywall', async () => {
    await renderViewer(FAILED_COMIC, { 'POST /comics': createErrorReply(402, 'no_credit') });

    await pressButton('Try again');

    await waitForRoute('Paywall');
  });

  test('Try again after the photo has expired says so and offers a new comic', async () => {
    await renderViewer(FAILED_COMIC, { 'POST /comics': createErrorReply(404, 'photo_not_found') });

    await pressButton('Try again');

    await screen.findByText(/was deleted after 30 days/);
    expect(screen.getByRole('button', { name: 'Create a comic' })).toBeOnTheScreen();
  });

  test('a photo that was deleted during the render is named, and a new comic is offered', async () => {
    await renderViewer({ ...FAILED_COMIC, failureCode: 'photo_expired' });

    await screen.findByText(/photo was deleted before it was drawn/);
    expect(screen.getByRole('button', { name: 'Create a comic' })).toBeOnTheScreen();
  });

  test('an unsafe story is named and cannot be tried again', async () => {
    await renderViewer({ ...FAILED_COMIC, failureCode: 'unsafe' });

    await screen.findByText("This story can't be drawn");
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('a canceled comic', () => {
  test('a free render says that its credit was returned', async () => {
    await renderViewer(CANCELED_COMIC);

    expect(await screen.findByText(CREDIT_MESSAGE)).toBeOnTheScreen();
  });

  test('a Pro render mentions no credit', async () => {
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
