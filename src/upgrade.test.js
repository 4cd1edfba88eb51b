import { screen, waitFor } from '@testing-library/react-native';

import { pressTab } from '@test/create-flow';
import { NETWORK_FAILURE } from '@test/fakes/api';
import { createFakeFileStore } from '@test/fakes/file-store';
import { createFakePhotoSource } from '@test/fakes/photo-source';
import { createComic, createComicPage, JPEG_BYTES } from '@test/fixtures/comic';
import formatOneDevice from '@test/fixtures/format-1-device.json';
import { createUser } from '@test/fixtures/user';
import { navigateTo, pressButton, renderApp, selectTab } from '@test/render-app';
import { getPanelSource } from '@test/render-viewer';

/** Starts the app on what the format 1 app left on the device, which is set to German. */
async function startUpgradedApp(options = { isOnline: false }) {
  const fileStore = createFakeFileStore();
  formatOneDevice.fileNames.forEach((name) => fileStore.files.set(name, JPEG_BYTES));
  const photoSource = createFakePhotoSource();
  await photoSource.pickPhoto();
  await renderApp({
    account: createUser({ locale: 'de' }),
    storage: formatOneDevice.storage,
    services: { fileStore, photoSource },
    ...options,
  });
}

async function openComic() {
  await selectTab('Meine Comics');
  await pressButton(/^The Shortcut/);
}

async function openFirstPanel() {
  await openComic();
  await pressTab('Panels');
}

const createOnlineOptions = (letteredReply) => ({
  handlers: {
    'GET /comics': createComicPage([createComic()]),
    'GET /comics/:id': createComic(),
    'GET /comics/:id/images/:fileName': letteredReply,
  },
});

test('the preferences are kept', async () => {
  await startUpgradedApp();

  expect(screen.getByRole('tab', { name: 'Meine Comics' })).toBeOnTheScreen();
});

test('the draft keeps its story and names', async () => {
  await startUpgradedApp();

  await navigateTo('CreateStory');

  expect(screen.getByDisplayValue('We open a bakery on the moon')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mia')).toBeOnTheScreen();
});

test('offline, a stored comic opens with its page', async () => {
  await startUpgradedApp();

  await openComic();

  const getPageSource = () => screen.getByLabelText(/: The Shortcut$/).props.source;
  await waitFor(() => expect(JSON.stringify(getPageSource())).toMatch(/file:.*preview-1/));
});

test('offline, a stored panel shows its art under its caption', async () => {
  await startUpgradedApp();

  await openFirstPanel();

  await waitFor(() => expect(getPanelSource(/Caption 1/)).toMatch(/file:.*panel-0/));
  expect(screen.getByText('Caption 1')).toBeOnTheScreen();
});

test('online, the lettered panel replaces the art and its caption', async () => {
  await startUpgradedApp(createOnlineOptions(JPEG_BYTES));

  await openFirstPanel();

  await waitFor(() => expect(getPanelSource(/Caption 1/)).toMatch(/file:.*lettered-0/));
  expect(screen.queryByText('Caption 1')).toBeNull();
});

test('the stored art shows when the lettered panel cannot be downloaded', async () => {
  await startUpgradedApp(createOnlineOptions(NETWORK_FAILURE));

  await openFirstPanel();

  await waitFor(() => expect(getPanelSource(/Caption 1/)).toMatch(/file:.*panel-0/));
});
