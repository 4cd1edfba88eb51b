import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setNetworkState } from '@test/fakes/network';
import { createComic, createComicPage, JPEG_BYTES } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import { finishTransition, pressButton, renderApp, selectTab, setOnline } from '@test/render-app';
import { getPanelSource, listStoredFiles, showPanels } from '@test/render-viewer';

const getSourceText = (label) => JSON.stringify(screen.getByLabelText(label).props.source);

/** Lists a comic without opening it, then starts the app again with no network. */
async function openComicAfterOfflineStart() {
  const { services, restartApp } = await renderApp({
    account: createUser(),
    handlers: {
      'GET /comics': createComicPage([createComic()]),
      'GET /comics/:id/images/:fileName': JPEG_BYTES,
    },
  });
  await selectTab('My Comics');
  await waitFor(() =>
    expect(listStoredFiles(services)).toContainEqual(expect.stringContaining('lettered-3')),
  );
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain('The Shortcut'),
  );
  await setOnline(false);
  await restartApp();
  await selectTab('My Comics');
  await pressButton(/^The Shortcut, Done/);
}

test('after a cold start with no network a comic opens with its page', async () => {
  await openComicAfterOfflineStart();

  await waitFor(() =>
    expect(getSourceText('Comic page: The Shortcut')).toMatch(/file:.*preview-1/),
  );
});

test('after a cold start with no network a comic opens with its lettered panels', async () => {
  await openComicAfterOfflineStart();

  await showPanels();

  await waitFor(() => expect(getPanelSource(/^Panel 1/)).toMatch(/file:.*lettered-0/));
});

/** A library of `pageCount` pages with one comic each. */
async function renderPagedLibrary(pageCount, options) {
  const app = await renderApp({
    account: createUser(),
    handlers: {
      'GET /comics': ({ query }) => {
        const index = Number(query.cursor);
        const comic = createComic({ id: `id-${index}`, title: `Comic ${index}` });
        return createComicPage([comic], index + 1 < pageCount ? String(index + 1) : null);
      },
      'GET /comics/:id/images/:fileName': JPEG_BYTES,
    },
    ...options,
  });
  const listRequestedImages = () =>
    app.api.getRequests('GET /comics/:id/images/:fileName').map(({ path }) => path);
  const waitForStoredFile = (pattern) =>
    waitFor(() =>
      expect(listStoredFiles(app.services)).toContainEqual(expect.stringMatching(pattern)),
    );
  return { ...app, listRequestedImages, waitForStoredFile };
}

test('on Wi-Fi the comics of later pages are stored without scrolling', async () => {
  const { waitForStoredFile } = await renderPagedLibrary(3);

  await waitForStoredFile(/id-2.*lettered-3/);
});

test("every comic's page is requested before any lettered panel", async () => {
  const comics = ['first', 'second'].map((id) => createComic({ id }));
  const { api, listRequestedImages, waitForStoredFile } = await renderPagedLibrary(1, {
    isOnline: false,
  });
  api.setHandler('GET /comics', createComicPage(comics));

  await setOnline(true);
  await waitForStoredFile(/second.*lettered-3/);

  expect(listRequestedImages().join()).not.toMatch(/lettered.*preview/);
});

test('on a cellular connection only covers are downloaded', async () => {
  const { listRequestedImages, waitForStoredFile } = await renderPagedLibrary(3, {
    connectionType: 'CELLULAR',
  });

  await waitForStoredFile(/thumbnail/);
  await finishTransition();

  expect(listRequestedImages()).toEqual(['/comics/id-0/images/thumbnail.jpg']);
});

test('a change from cellular to Wi-Fi downloads the panels', async () => {
  const { waitForStoredFile } = await renderPagedLibrary(1, { connectionType: 'CELLULAR' });

  await act(async () => setNetworkState({ isConnected: true, type: 'WIFI' }));

  await waitForStoredFile(/lettered-3/);
});

test.each([
  ['WIFI', /^Comic 0, Done, 4 panels/],
  ['CELLULAR', /^Comic 0, Done, Online only/],
])('offline after a %s connection, a comic is labelled %s', async (connectionType, name) => {
  await renderPagedLibrary(1, { connectionType });
  await selectTab('My Comics');

  await setOnline(false);
  await finishTransition();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a list refresh replaces the stored page of an edited comic', async () => {
  const { api, services, waitForStoredFile } = await renderPagedLibrary(1);
  await waitForStoredFile(/lettered-3/);
  api.setHandler('GET /comics', createComicPage([createComic({ id: 'id-0', pageVersion: 2 })]));

  await setOnline(false);
  await setOnline(true);

  await waitForStoredFile(/preview-2/);
  expect(listStoredFiles(services).join()).not.toContain('preview-1');
});
