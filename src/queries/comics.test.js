import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, renderHook } from '@testing-library/react-native';

import { createAppServices } from '@/app-services';
import { ServicesContext } from '@/context/ServicesContext';
import { createErrorReply, createFakeApi, createTaggedReply } from '@test/fakes/api';
import { createFakeFileStore } from '@test/fakes/file-store';
import { createFakeTokenStorage } from '@test/fakes/token-storage';
import { COMIC_ID, createComic, createComicPage } from '@test/fixtures/comic';
import { createUser, SESSION_TOKEN } from '@test/fixtures/user';

import { useAccountQuery } from './account';
import { useComicQuery, useComicsQuery } from './comics';

const COMIC_ROUTE = 'GET /comics/:id';

const createRenderingComic = (doneCount) =>
  createComic({
    status: 'rendering',
    panelStatuses: [0, 1, 2, 3].map((index) => (index < doneCount ? 'done' : 'pending')),
  });

async function renderQueryHook(useHook, handlers) {
  const api = createFakeApi(handlers);
  const services = createAppServices({
    httpAdapter: api.httpAdapter,
    tokenStorage: createFakeTokenStorage(SESSION_TOKEN),
    fileStore: createFakeFileStore(),
  });
  await services.session.restoreSession();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useHook, { wrapper });
  await advanceTime(100);
  return { result, api, services };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const useOpenComic = () => useComicQuery(COMIC_ID).data;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test.each([
  ['a rendering comic is polled once a second', createRenderingComic(1), 4],
  ['an updating comic is polled once a second', createComic({ isUpdating: true }), 4],
  ['a waiting comic is polled every 3 s', { ...createRenderingComic(0), waitReason: 'queue' }, 2],
  ['a finished comic is not polled', createComic(), 1],
])('%s', async (_, comic, expectedRequestCount) => {
  const { api } = await renderQueryHook(useOpenComic, { [COMIC_ROUTE]: comic });

  await advanceTime(3000);

  expect(api.getRequests(COMIC_ROUTE)).toHaveLength(expectedRequestCount);
});

test('polling stops in the background', async () => {
  const { api } = await renderQueryHook(useOpenComic, { [COMIC_ROUTE]: createRenderingComic(1) });

  focusManager.setFocused(false);
  await advanceTime(3000);

  expect(api.getRequests(COMIC_ROUTE)).toHaveLength(1);
});

test('polling stops when the comic has been deleted', async () => {
  const { api } = await renderQueryHook(useOpenComic, { [COMIC_ROUTE]: createRenderingComic(1) });

  api.setHandler(COMIC_ROUTE, createErrorReply(404, 'not_found'));
  await advanceTime(5000);

  expect(api.getRequests(COMIC_ROUTE)).toHaveLength(2);
});

test('a poll sends the ETag, and a 304 keeps the comic', async () => {
  const { result, api } = await renderQueryHook(() => useComicQuery(COMIC_ID), {
    [COMIC_ROUTE]: createTaggedReply('"7"', createRenderingComic(1)),
  });
  expect(result.current).toMatchObject({ data: { panelsDone: 1 }, error: null });

  await advanceTime(1000);

  const sentTags = api.getRequests(COMIC_ROUTE).map(({ headers }) => headers['If-None-Match']);
  expect(sentTags).toEqual([undefined, '"7"']);
  expect(result.current).toMatchObject({ data: { panelsDone: 1 }, error: null });
});

test('a poll replaces only the panel that changed', async () => {
  const { result, api } = await renderQueryHook(useOpenComic, {
    [COMIC_ROUTE]: createRenderingComic(1),
  });
  const previousPanels = result.current.panels;

  api.setHandler(COMIC_ROUTE, createRenderingComic(2));
  await advanceTime(1000);

  const identityFlags = result.current.panels.map(
    (panel, index) => panel === previousPanels[index],
  );
  expect(identityFlags).toEqual([true, false, true, true]);
});

test('the account shows the credit that a failed render returns', async () => {
  function useCredits() {
    useOpenComic();
    return useAccountQuery().data?.freeCreditsLeft;
  }
  const { result, api } = await renderQueryHook(useCredits, {
    'GET /account': createUser({ freeCreditsLeft: 1 }),
    [COMIC_ROUTE]: createRenderingComic(1),
  });

  api.setHandler('GET /account', createUser({ freeCreditsLeft: 2 }));
  api.setHandler(COMIC_ROUTE, createComic({ status: 'failed' }));
  await advanceTime(1500);

  expect(result.current).toBe(2);
});

test('a late page of the list does not undo an edit', async () => {
  const editedComic = createComic({ title: 'Edited', updatedAt: '2026-03-14T12:05:00.000Z' });
  const useListAndComic = () => ({ ...useComicsQuery(), openComic: useOpenComic() });
  const { result } = await renderQueryHook(useListAndComic, {
    'GET /comics': createComicPage([createComic()]),
    [COMIC_ROUTE]: editedComic,
  });

  await act(() => result.current.refetch());
  await advanceTime(100);

  expect(result.current.data[0].title).toBe('Edited');
});

test("500 comics with the longest texts are stored in under Android's 2 MB", async () => {
  const createLargestComic = () => {
    const comic = createComic({
      panelStatuses: Array(16).fill('done'),
      title: '🐶'.repeat(60),
      storyText: '🐶'.repeat(200),
      subjectNames: Array(6).fill('🐶'.repeat(20)),
    });
    return {
      ...comic,
      panels: comic.panels.map((panel) => ({
        ...panel,
        captionText: '🐶'.repeat(90),
        balloons: [{ speakerIndex: 0, kind: 'speech', text: '🐶'.repeat(90), box: null }],
      })),
    };
  };
  const { result, services } = await renderQueryHook(useComicsQuery, {
    'GET /comics': ({ query }) =>
      createComicPage(Array.from({ length: query.limit }, createLargestComic), '1'),
  });
  while (result.current.data.length < 500) {
    await act(() => result.current.fetchNextPage());
    await advanceTime(100);
  }

  await persistQueryClientSave({ queryClient: services.queryClient, ...services.persistOptions });

  const storedText = await AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE');
  expect(storedText.match(/"storyText"/g).length).toBeGreaterThanOrEqual(40);
  expect(Buffer.byteLength(storedText)).toBeLessThan(1_800_000);
});
