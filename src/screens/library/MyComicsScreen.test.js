import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createErrorReply } from '@test/fakes/api';
import { CATALOG_HANDLERS } from '@test/fixtures/catalog';
import { createComic, createComicPage, JPEG_BYTES } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  getCurrentRoute,
  pressButton,
  renderApp,
  selectTab,
  setOnline,
  waitForRoute,
} from '@test/render-app';

const RENDERING_COMIC = createComic({
  status: 'rendering',
  panelStatuses: ['done', 'pending', 'pending', 'pending'],
});

const createNumberedComics = (count) =>
  Array.from({ length: count }, (_, index) =>
    createComic({ id: `id-${index}`, title: `Comic ${index}` }),
  );

async function renderLibrary(listReply, options) {
  const app = await renderApp({
    account: createUser(),
    // On Wi-Fi the app loads further pages by itself.
    connectionType: 'CELLULAR',
    ...options,
    handlers: {
      'GET /comics': listReply,
      'GET /comics/:id/images/:fileName': JPEG_BYTES,
      ...options?.handlers,
    },
  });
  await selectTab('My Comics');
  return app;
}

const pullToRefresh = () =>
  act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

test('a guest is invited to sign in', async () => {
  await renderLibrary(createComicPage([]), { account: undefined });

  await pressButton('Sign in');

  await waitForRoute('SignIn');
});

test('an empty library leads to Create', async () => {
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

  expect(within(card).getByTestId('done-mark', { includeHiddenElements: true })).toBeTruthy();
  expect(within(card).queryByText('Done')).toBeNull();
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

test('a badge follows the render without another request for the list', async () => {
  const handlers = { 'GET /comics/:id': RENDERING_COMIC };
  const { api } = await renderLibrary(createComicPage([RENDERING_COMIC]), { handlers });
  await screen.findByText('Drawing 2/4');

  api.setHandler('GET /comics/:id', createComic());

  expect(await screen.findByRole('button', { name: /^The Shortcut, Done/ })).toBeOnTheScreen();
  expect(api.getRequests('GET /comics')).toHaveLength(1);
});

test('the end of the shelf loads the next page', async () => {
  const [first, second] = createNumberedComics(2);
  await renderLibrary(({ query }) =>
    query.cursor === '7' ? createComicPage([second]) : createComicPage([first], '7'),
  );

  fireEvent(await screen.findByTestId('comic-shelf'), 'endReached');

  expect(await screen.findByText('Comic 1')).toBeOnTheScreen();
});

test('a page that failed to load can be requested again', async () => {
  const [first, second] = createNumberedComics(2);
  const { api } = await renderLibrary(({ query }) =>
    query.cursor ? createErrorReply(500, 'internal_error') : createComicPage([first], '7'),
  );
  fireEvent(await screen.findByTestId('comic-shelf'), 'endReached');
  const retryButton = await screen.findByRole('button', { name: 'Load more comics' });
  api.setHandler('GET /comics', createComicPage([second]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Comic 1')).toBeOnTheScreen();
});

test('with 500 comics only those near the visible area are mounted', async () => {
  await renderLibrary(createComicPage(createNumberedComics(500)));

  expect((await screen.findAllByText(/^Comic \d+$/)).length).toBeLessThan(50);
});

test('pulling down shows a comic made on another device', async () => {
  const [first, second] = createNumberedComics(2);
  const { api } = await renderLibrary(createComicPage([first]));
  await screen.findByText('Comic 0');
  api.setHandler('GET /comics', createComicPage([second, first]));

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

test('a list that was never loaded appears by itself when the network returns', async () => {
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

test('paging that failed resumes when the network returns', async () => {
  const [first, second] = createNumberedComics(2);
  const { api } = await renderLibrary(({ query }) =>
    query.cursor ? createErrorReply(500, 'internal_error') : createComicPage([first], '7'),
  );
  await screen.findByRole('button', { name: 'Load more comics' });
  await setOnline(false);
  await screen.findByText(/Older comics load/);
  api.setHandler('GET /comics', ({ query }) =>
    query.cursor ? createComicPage([second]) : createComicPage([first], '7'),
  );

  await setOnline(true);

  expect(await screen.findByText('Comic 1')).toBeOnTheScreen();
});

test('a layout event that arrives after its row was deleted causes no error', async () => {
  const comics = createNumberedComics(3);
  const { api } = await renderLibrary(createComicPage(comics));
  await screen.findByText('Comic 2');
  const { onLayout } = screen.getAllByTestId('shelf-cell').at(-1).props;
  api.setHandler('GET /comics', createComicPage(comics.slice(1)));
  await pullToRefresh();
  await waitFor(() => expect(screen.queryByText('Comic 0')).toBeNull());

  const sendLayoutEvent = () => onLayout({ nativeEvent: { layout: { width: 400, height: 300 } } });

  expect(sendLayoutEvent).not.toThrow();
});

test("a series' episodes stand together, also when one is on a later page", async () => {
  const series = { seriesId: 'series', seriesTitle: 'Comet', episodeCount: 2 };
  const sequel = createComic({ id: 'second', episodeNumber: 2, ...series });
  const firstEpisode = createComic({ id: 'first', ...series });
  await renderLibrary(({ query }) =>
    query.cursor
      ? createComicPage([firstEpisode])
      : createComicPage([sequel, ...createNumberedComics(100)], '7'),
  );

  expect(await screen.findByText('Episode 1')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Comet' })).toBeOnTheScreen();
  expect(screen.getByText('2 episodes')).toBeOnTheScreen();
});
