import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '@test/fakes/api';
import { createComic, createComicPage } from '@test/fixtures/comic';
import { setOnline } from '@test/render-app';
import { createNumberedComics, pullToRefresh, renderLibrary } from '@test/render-library';

test('the end of the list loads the next page', async () => {
  const [firstComic, secondComic] = createNumberedComics(2);
  await renderLibrary(({ query }) =>
    query.cursor === '7' ? createComicPage([secondComic]) : createComicPage([firstComic], '7'),
  );

  fireEvent(await screen.findByTestId('comic-list'), 'endReached');

  expect(await screen.findByText('Comic 1')).toBeOnTheScreen();
});

test('a page that failed to load can be requested again', async () => {
  const [firstComic, secondComic] = createNumberedComics(2);
  const { api } = await renderLibrary(({ query }) =>
    query.cursor ? createErrorReply(500, 'internal_error') : createComicPage([firstComic], '7'),
  );
  fireEvent(await screen.findByTestId('comic-list'), 'endReached');
  const retryButton = await screen.findByRole('button', { name: 'Load more comics' });
  api.setHandler('GET /comics', createComicPage([secondComic]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Comic 1')).toBeOnTheScreen();
});

test('with 500 comics only those near the visible area are mounted', async () => {
  await renderLibrary(createComicPage(createNumberedComics(500)));

  expect((await screen.findAllByText(/^Comic \d+$/)).length).toBeLessThan(50);
});

test('paging that failed resumes when the network returns', async () => {
  const [firstComic, secondComic] = createNumberedComics(2);
  const { api } = await renderLibrary(({ query }) =>
    query.cursor ? createErrorReply(500, 'internal_error') : createComicPage([firstComic], '7'),
  );
  await screen.findByRole('button', { name: 'Load more comics' });
  await setOnline(false);
  await screen.findByText(/Older comics load/);
  api.setHandler('GET /comics', ({ query }) =>
    query.cursor ? createComicPage([secondComic]) : createComicPage([firstComic], '7'),
  );

  await setOnline(true);

  expect(await screen.findByText('Comic 1')).toBeOnTheScreen();
});

test('a layout event that arrives after its row was deleted causes no error', async () => {
  const comics = createNumberedComics(3);
  const { api } = await renderLibrary(createComicPage(comics));
  await screen.findByText('Comic 2');
  const { onLayout } = screen.getAllByTestId('list-cell').at(-1).props;
  api.setHandler('GET /comics', createComicPage(comics.slice(1)));
  await pullToRefresh();
  await waitFor(() => expect(screen.queryByText('Comic 0')).toBeNull());

  const sendLayoutEvent = () => onLayout({ nativeEvent: { layout: { width: 400, height: 300 } } });

  expect(sendLayoutEvent).not.toThrow();
});

test("a series' episodes are grouped across pages", async () => {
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
