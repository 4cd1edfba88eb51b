import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply, NETWORK_FAILURE } from '@test/fakes/api';
import { COMIC_ID, createComic, updatePanel } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  submitCredentials,
  typeText,
  waitForRoute,
} from '@test/render-app';
import { choosePanelAction, fireGesture, renderViewer, showPanels } from '@test/render-viewer';

const PATCH_ROUTE = 'PATCH /comics/:id/panels/0';
const PREVIEW_ROUTE = 'POST /comics/:id/panels/0/preview';
const HIDDEN = { includeHiddenElements: true };

const BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };
const BALLOON = { speakerIndex: 0, kind: 'speech', text: 'This way.' };

const createLetteredComic = (balloon) =>
  updatePanel(createComic(), 0, {
    balloons: [{ ...BALLOON, box: BOX, isPinned: false, ...balloon }],
    heads: [{ subjectIndex: 0, box: { x: 0.4, y: 0.6, width: 0.2, height: 0.2 } }],
  });

const COMIC = createLetteredComic();

const createPreview = ({ body }) => ({
  isFitting: !body.captionText.includes('long'),
  balloons: body.balloons.map((balloon) => ({ box: BOX, ...balloon })),
  imageDataUri: `data:image/jpeg;base64,${btoa(body.captionText)}`,
});

async function openEditor(comic = COMIC) {
  const app = await renderViewer(comic, { [PREVIEW_ROUTE]: createPreview });
  app.api.setHandler(PATCH_ROUTE, ({ body }) => app.setComic(updatePanel(comic, 0, body)));
  await choosePanelAction(0, 'Edit text');
  return app;
}

async function saveAndGetRequest(api) {
  await pressButton('Save');
  await waitForRoute('Viewer');
  return api.getRequests(PATCH_ROUTE).at(-1).body;
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

describe('editing', () => {
  test('a saved caption shows on its panel', async () => {
    await openEditor();

    await typeText('Caption', ' Wrong\nway! ');
    await pressButton('Save');
    await showPanels();

    expect(screen.getByLabelText(/^Panel 1 Wrong way! Mia says/)).toBeOnTheScreen();
  });

  test('the caption can be cleared and a sound effect added', async () => {
    const { api } = await openEditor();

    await typeText('Caption', ' ');
    await typeText('Sound effect', 'Crack!');

    expect(await saveAndGetRequest(api)).toEqual({
      captionText: '',
      balloons: [BALLOON],
      soundEffect: 'Crack!',
    });
  });

  test("a balloon's text, speaker and kind are saved", async () => {
    const { api } = await openEditor();

    await typeText('Balloon 1', 'Stop!');
    await userEvent.press(screen.getByRole('radio', { name: 'Someone' }));
    await userEvent.press(screen.getByRole('tab', { name: 'Shouts' }));

    const { balloons } = await saveAndGetRequest(api);
    expect(balloons).toEqual([{ speakerIndex: null, kind: 'shout', text: 'Stop!' }]);
  });

  test('a speaker is shown with the drawn face', async () => {
    await openEditor();

    const getFaceSource = () => screen.getByTestId('speaker-face', HIDDEN).props.source;
    await waitFor(() => expect(JSON.stringify(getFaceSource())).toMatch(/panel-0/));
  });

  test('a balloon is added and another removed', async () => {
    const { api } = await openEditor();

    await pressButton('Add a balloon');
    await typeText('Balloon 2', 'Or that way.');
    await pressButton('Remove balloon 1');

    expect((await saveAndGetRequest(api)).balloons).toEqual([{ ...BALLOON, text: 'Or that way.' }]);
  });

  test('a balloon without words is no change', async () => {
    await openEditor();

    await pressButton('Add a balloon');

    expect(getSaveButton()).toBeDisabled();
  });

  test('quick typing gives one preview, of the last text', async () => {
    const { api } = await openEditor();

    await userEvent.type(screen.getByLabelText('Caption'), '!!!');

    const preview = await screen.findByTestId('lettering-preview', HIDDEN);
    expect(JSON.stringify(preview.props.source)).toContain(btoa('Caption 1!!!'));
    expect(api.getRequests(PREVIEW_ROUTE)).toHaveLength(1);
  });

  test('a failed preview does not prevent saving', async () => {
    const { api } = await openEditor();
    api.setHandler(PREVIEW_ROUTE, createErrorReply(500, 'internal_error'));

    await typeText('Caption', 'Later.');

    await screen.findByText(/preview can't update/);
    expect(getSaveButton()).toBeEnabled();
  });

  test.each([
    ['an unprintable character', 'Hello 𒀀', /can't print “𒀀”/],
    ['a 91st character', 'a'.repeat(91), 'Use up to 90 characters'],
    ['text that does not fit', 'A long caption', /doesn't fit in the panel/],
  ])('%s is refused as it is typed', async (_, text, message) => {
    await openEditor();

    await typeText('Caption', text);

    await screen.findByText(message);
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('moving a balloon', () => {
  test('a drag pins it, inside the panel', async () => {
    const { api } = await openEditor();

    await fireGesture('balloon-drag-1', [{ translationX: -2000, translationY: 2000 }]);

    expect((await saveAndGetRequest(api)).balloons[0].box).toEqual({ ...BOX, x: 0, y: 0.75 });
  });

  test('a button moves it by one step', async () => {
    const { api } = await openEditor();

    await pressButton('Move balloon 1 down');

    expect((await saveAndGetRequest(api)).balloons[0].box).toEqual({ ...BOX, y: 0.33 });
  });

  test('a pinned balloon stays pinned through another edit', async () => {
    const { api } = await openEditor(createLetteredComic({ isPinned: true }));

    await typeText('Caption', 'Later.');

    expect((await saveAndGetRequest(api)).balloons[0].box).toEqual(BOX);
  });

  test('a pinned balloon can be handed back to the layout', async () => {
    const { api } = await openEditor(createLetteredComic({ isPinned: true }));

    await pressButton('Place balloon 1 automatically');

    expect((await saveAndGetRequest(api)).balloons).toEqual([BALLOON]);
  });
});

describe('typed text', () => {
  async function editCaption(patchReply) {
    const app = await openEditor();
    if (patchReply) app.api.setHandler(PATCH_ROUTE, patchReply);
    await typeText('Caption', 'Wrong way!');
    return app;
  }

  test('stays when the user declines to discard it', async () => {
    await editCaption();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });

  test('is gone once it is discarded', async () => {
    await editCaption();

    await pressButton('Close');
    await pressButton('Discard');
    await choosePanelAction(0, 'Edit text');

    expect(screen.getByDisplayValue('Caption 1')).toBeOnTheScreen();
  });

  test.each([
    ['a refusal', createErrorReply(422, 'unsafe')],
    ['a lost reply', NETWORK_FAILURE],
  ])('stays after %s, with the reason', async (_, reply) => {
    await editCaption(reply);

    await pressButton('Save');

    await screen.findByRole('alert');
    expect(screen.getByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });

  test('counts as saved when only the reply was lost', async () => {
    const { api, setComic } = await editCaption();
    const editedComic = updatePanel(COMIC, 0, { captionText: 'Wrong way!' });
    api.setHandler(PATCH_ROUTE, () => setComic(editedComic) && NETWORK_FAILURE);

    await saveAndGetRequest(api);

    expect(screen.queryByRole('button', { name: 'Review' })).not.toBeOnTheScreen();
  });

  test('survives an expired session', async () => {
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

  test('survives a restart', async () => {
    const { restartApp } = await editCaption();

    await restartApp();
    await navigateTo('Viewer', { comicId: COMIC_ID });
    await pressButton('Review');

    expect(screen.getByDisplayValue('Wrong way!')).toBeOnTheScreen();
  });

  test('survives a late refusal that arrives after the user has left the viewer', async () => {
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
