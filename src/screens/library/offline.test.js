import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createComic, createComicPage, JPEG_BYTES } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import { pressButton, renderApp, selectTab, setOnline } from '@test/render-app';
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
