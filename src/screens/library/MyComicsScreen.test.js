import { screen, waitFor, within } from '@testing-library/react-native';

import { createErrorReply } from '@test/fakes/api';
import { CATALOG_HANDLERS } from '@test/fixtures/catalog';
import { createComic, createComicPage, JPEG_BYTES } from '@test/fixtures/comic';
import {
  advanceTime,
  getCurrentRoute,
  pressButton,
  setOnline,
  waitForRoute,
} from '@test/render-app';
import { createNumberedComics, pullToRefresh, renderLibrary } from '@test/render-library';

const RENDERING_COMIC = createComic({
  status: 'rendering',
  panelStatuses: ['done', 'pending', 'pending', 'pending'],
});

test('a guest is offered Sign in', async () => {
  await renderLibrary(createComicPage([]), { account: undefined });

  await pressButton('Sign in');

  await waitForRoute('SignIn');
});

test('an empty library opens Create', async () => {
  await renderLibrary(createComicPage([]));
  await screen.findByText('No comics yet – create your first');

  await pressButton('Create a comic');

  await waitForRoute('CreatePhoto');
});

test.each([
  ['Taken down', { isTakenDown: true }],
  ['1 panel to redo', { status: 'partial', panelStatuses: ['done', 'failed', 'done', 'done'] }],
  ['Failed', { status: 'failed' }],
  ['Canceled', { status: 'canceled' }],
])('a comic shows the badge "%s"', async (label, fields) => {
  await renderLibrary(createComicPage([createComic(fields)]));

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('a done comic has a mark beside its date, and nothing on its cover', async () => {
  await renderLibrary(createComicPage([createComic()]));

  const card = await screen.findByRole('button', { name: /^The Shortcut, Done/ });

  expect(within(card).UNSAFE_getByProps({ name: 'checkmark-circle' })).toBeTruthy();
  expect(within(card).queryByText('Done')).toBeNull();
});

test("a comic's date changes from Today to Yesterday at midnight", async () => {
  jest.setSystemTime(new Date(2026, 2, 14, 23, 59));
  await renderLibrary(createComicPage([createComic({ createdAt: new Date().toISOString() })]));
  await screen.findByText('Today');

  await advanceTime(60_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test("a comic without a finished panel shows its style's art", async () => {
  const comic = createComic({ status: 'failed', panelStatuses: Array(4).fill('failed') });
  const handlers = { ...CATALOG_HANDLERS, 'GET /catalog/.*': JPEG_BYTES };

  await renderLibrary(createComicPage([comic]), { handlers });

  await waitFor(() =>
    expect(JSON.stringify(screen.getByTestId('catalog-art').props.source)).toContain('cartoon'),
  );
});

test('a finished comic opens in the viewer', async () => {
  const comic = createComic();
  await renderLibrary(createComicPage([comic]), { handlers: { 'GET /comics/:id': comic } });

  await pressButton(/^The Shortcut, Done/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Viewer', params: { comicId: comic.id } });
});

test('a comic in progress opens its render', async () => {
  const handlers = { 'GET /comics/:id': RENDERING_COMIC };
  await renderLibrary(createComicPage([RENDERING_COMIC]), { handlers });

  await pressButton(/^The Shortcut, Drawing 2\/4/);

  expect(getCurrentRoute().name).toBe('Rendering');
});

test('a poll updates the badge without another list request', async () => {
  const handlers = { 'GET /comics/:id': RENDERING_COMIC };
  const { api } = await renderLibrary(createComicPage([RENDERING_COMIC]), { handlers });
  await screen.findByText('Drawing 2/4');

  api.setHandler('GET /comics/:id', createComic());

  expect(await screen.findByRole('button', { name: /^The Shortcut, Done/ })).toBeOnTheScreen();
  expect(api.getRequests('GET /comics')).toHaveLength(1);
});

test('pulling to refresh shows a comic made on another device', async () => {
  const [firstComic, secondComic] = createNumberedComics(2);
  const { api } = await renderLibrary(createComicPage([firstComic]));
  await screen.findByText('Comic 0');
  api.setHandler('GET /comics', createComicPage([secondComic, firstComic]));

  await pullToRefresh();

  expect(await screen.findByText('Comic 1')).toBeOnTheScreen();
});

test('a failed refresh is reported and keeps the comics', async () => {
  const { api } = await renderLibrary(createComicPage([createComic()]));
  await screen.findByText('The Shortcut');
  api.setHandler('GET /comics', createErrorReply(500, 'internal_error'));

  await pullToRefresh();

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByText('The Shortcut')).toBeOnTheScreen();
});

test('a list that failed to load offers a retry', async () => {
  const { api } = await renderLibrary(createErrorReply(500, 'internal_error'));
  await screen.findByText(/went wrong on our side/);
  api.setHandler('GET /comics', createComicPage([createComic()]));

  await pressButton('Try again');

  expect(await screen.findByText('The Shortcut')).toBeOnTheScreen();
});

test('a list that was never loaded is fetched on reconnection', async () => {
  await renderLibrary(createComicPage([createComic()]), { isOnline: false });
  await screen.findByText('No connection');

  await setOnline(true);

  await waitFor(() => expect(screen.getByText('The Shortcut')).toBeOnTheScreen());
});

test.each([
  ['queue', 'In the queue'],
  ['outage', 'Delayed'],
])('a render with the waitReason %s has the badge "%s"', async (waitReason, label) => {
  const comic = createComic({
    status: 'rendering',
    panelStatuses: Array(4).fill('pending'),
    waitReason,
  });
  await renderLibrary(createComicPage([comic]), { handlers: { 'GET /comics/:id': comic } });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
