import { screen } from '@testing-library/react-native';

import { createErrorReply, NETWORK_FAILURE } from '@test/fakes/api';
import { COMIC_ID, updatePanel } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  finishTransition,
  getCurrentRoute,
  navigateTo,
  pressButton,
  submitCredentials,
  typeText,
  waitForRoute,
} from '@test/render-app';
import {
  BOX,
  COMIC,
  createLetteredComic,
  openEditor,
  PATCH_ROUTE,
  saveAndGetRequest,
} from '@test/render-editor';
import { choosePanelAction } from '@test/render-viewer';

const NEW_LETTERING = { letteredImageUrl: `/comics/${COMIC_ID}/images/lettered-0-edited.jpg` };

describe('typed text', () => {
  async function editCaption(patchReply) {
    const app = await openEditor();
    if (patchReply) app.api.setHandler(PATCH_ROUTE, patchReply);
    await typeText('Caption', 'Wrong way!');
    return app;
  }

  test('is kept when the discard dialog is canceled', async () => {
    await editCaption();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });

  test('is reset once it is discarded', async () => {
    await editCaption();

    await pressButton('Close');
    await pressButton('Discard');
    await choosePanelAction(0, 'Edit text');

    expect(screen.getByDisplayValue('Caption 1')).toBeOnTheScreen();
  });

  test.each([
    ['a refusal', createErrorReply(422, 'unsafe')],
    ['a lost reply', NETWORK_FAILURE],
  ])('is kept after %s, with the error', async (_description, reply) => {
    await editCaption(reply);

    await pressButton('Save');

    await screen.findByRole('alert');
    expect(screen.getByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });

  test('counts as saved when only the reply was lost', async () => {
    const { api, setComic } = await editCaption();
    const editedComic = updatePanel(COMIC, 0, { ...NEW_LETTERING, captionText: 'Wrong way!' });
    api.setHandler(PATCH_ROUTE, () => setComic(editedComic) && NETWORK_FAILURE);

    await saveAndGetRequest(api);

    expect(screen.queryByRole('button', { name: 'Review' })).not.toBeOnTheScreen();
  });

  test('is restored after an expired session', async () => {
    const { api } = await editCaption(createErrorReply(401, 'unauthenticated'));
    api.setHandler('POST /auth/login', { token: 'next-token', user: createUser() });
    await pressButton('Save');
    await waitForRoute('SignIn');

    await submitCredentials();

    expect(await screen.findByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });

  test('keeps the screen open while it is saved', async () => {
    await editCaption(() => new Promise(() => {}));
    await pressButton('Save');

    await pressButton('Close');

    expect(getCurrentRoute().name).toBe('PanelEditor');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('is restored after a restart', async () => {
    const { restartApp } = await editCaption();

    await restartApp();
    await navigateTo('Viewer', { comicId: COMIC_ID });
    await pressButton('Review');

    expect(screen.getByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });

  test('is restored after a deferred refusal that arrives on another screen', async () => {
    const { api, setComic } = await editCaption();
    api.setHandler(PATCH_ROUTE, () => setComic({ ...COMIC, isUpdating: true }));
    await saveAndGetRequest(api);
    await pressButton('Back');

    setComic({ ...COMIC, updateFailureCode: 'unsafe' });
    await screen.findByText(/can't print those words, so panel 1/);
    await navigateTo('Viewer', { comicId: COMIC_ID });
    await pressButton('Review');

    expect(screen.getByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });
});

describe('a moved balloon', () => {
  async function saveMoveAndRestart(app, patchReply) {
    app.api.setHandler(PATCH_ROUTE, patchReply);
    await pressButton('Move balloon 1 down');
    await pressButton('Save');
    await screen.findByRole('alert');
    await finishTransition();
    await app.restartApp();
    await navigateTo('Viewer', { comicId: COMIC_ID });
    await screen.findByRole('button', { name: 'More actions' });
  }

  test('is restored after a server error and a restart', async () => {
    const app = await openEditor();
    await saveMoveAndRestart(app, createErrorReply(500, 'internal_error'));
    app.api.setHandler(PATCH_ROUTE, COMIC);

    await pressButton('Review');

    expect((await saveAndGetRequest(app.api)).balloons[0].box).toEqual({ ...BOX, y: 0.33 });
  });

  test('counts as saved when only the reply was lost', async () => {
    const app = await openEditor();
    const movedComic = updatePanel(createLetteredComic({ isPinned: true }), 0, NEW_LETTERING);

    await saveMoveAndRestart(app, () => app.setComic(movedComic) && NETWORK_FAILURE);

    expect(screen.queryByRole('button', { name: 'Review' })).not.toBeOnTheScreen();
  });
});
