import { screen, waitFor } from '@testing-library/react-native';

import { findButton, pressEnabledButton, renderComic, renderCreateApp } from '@test/create-flow';
import { createFakeFileStore } from '@test/fakes/file-store';
import { createFakePhotoSource } from '@test/fakes/photo-source';
import { COMIC_ID, JPEG_BYTES } from '@test/fixtures/comic';
import device from '@test/fixtures/release-1.1.0-device.json';
import { createUser } from '@test/fixtures/user';
import { navigateTo, pressButton, selectTab } from '@test/render-app';
import { COMIC } from '@test/render-editor';
import { getPanelSource, showPanels } from '@test/render-viewer';

const REDRAW_ROUTE = 'POST /comics/:id/panels/1/redraw';

/**
 * Starts the app on what release 1.1.0 stored: a draft with a cropped photo whose pet is removed, a
 * second photo and two scripts, and a comic with an unsaved caption and an unanswered redraw.
 */
async function startUpgradedApp(options) {
  const fileStore = createFakeFileStore();
  device.fileNames.forEach((name) => fileStore.files.set(name, JPEG_BYTES));
  const photoSource = createFakePhotoSource();
  device.photoFileNames.forEach((name) => photoSource.fileNames.add(name));
  return renderCreateApp({
    account: createUser(),
    storage: device.storage,
    services: { fileStore, photoSource },
    ...options,
  });
}

describe('the draft', () => {
  test('keeps its photos and their files', async () => {
    const { services } = await startUpgradedApp({ isOnline: false });

    await navigateTo('CreatePhoto');

    expect(await screen.findByText('2 of 6 characters')).toBeOnTheScreen();
    expect([...services.photoSource.fileNames]).toEqual(device.photoFileNames);
  });

  test('uploads its photos without the removed subject', async () => {
    const { api } = await startUpgradedApp();
    await navigateTo('CreateOptions');

    const { subjectIds } = await renderComic(api);

    expect(subjectIds).toEqual(['photo-2.jpeg:0', 'photo-3.jpeg:0']);
  });

  test('renders the selected script with its edits, story and names', async () => {
    const { api } = await startUpgradedApp();
    await navigateTo('CreateOptions');

    expect(await renderComic(api)).toMatchObject({
      storyText: 'We open a bakery on the moon',
      subjectNames: ['Mia', ''],
      scriptId: 'script-2',
      scriptEdits: { title: 'Moon Bread', panels: [{}, {}, { captionText: 'No oven!' }, {}] },
    });
  });

  test('offline, shows the earlier script version', async () => {
    await startUpgradedApp({ isOnline: false });
    await navigateTo('CreateOptions');
    await pressButton('Edit script');

    await pressButton('Previous version');

    expect(await findButton('Title: The Shortcut')).toBeOnTheScreen();
  });
});

describe('a comic', () => {
  test('offline, opens from the list with its stored panels', async () => {
    await startUpgradedApp({ isOnline: false });
    await selectTab('My Comics');
    await pressButton(/^The Shortcut/);

    await showPanels();

    await waitFor(() => expect(getPanelSource(/Caption 1/)).toMatch(/file:.*lettered-0/));
  });

  test('keeps its unsaved caption', async () => {
    await startUpgradedApp({ isOnline: false });
    await navigateTo('Viewer', { comicId: COMIC_ID });

    await pressButton('Review');

    expect(screen.getByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });

  test('repeats its unanswered redraw with the stored idempotency key', async () => {
    const handlers = { 'GET /comics/:id': COMIC, [REDRAW_ROUTE]: () => new Promise(() => {}) };
    const { api } = await startUpgradedApp({ handlers });
    await navigateTo('PanelRedraw', { comicId: COMIC_ID, index: 1 });

    await pressEnabledButton('Redraw this panel');

    const [{ idempotencyKey }] = device.storage.comicUpdates;
    expect(api.getRequests(REDRAW_ROUTE)[0].headers['Idempotency-Key']).toBe(idempotencyKey);
  });
});
