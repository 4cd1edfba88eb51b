import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '@test/fakes/api';
import { finishTransition, pressButton, typeText } from '@test/render-app';
import {
  BALLOON,
  BOX,
  createLetteredComic,
  openEditor,
  PREVIEW_ROUTE,
  saveAndGetRequest,
} from '@test/render-editor';
import { fireGesture, showPanels } from '@test/render-viewer';

const HIDDEN = { includeHiddenElements: true };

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

  test('an empty balloon leaves Save disabled', async () => {
    await openEditor();

    await pressButton('Add a balloon');

    expect(getSaveButton()).toBeDisabled();
  });

  test('previews are debounced to one request with the last text', async () => {
    const { api } = await openEditor();

    await userEvent.type(screen.getByLabelText('Caption'), '!!!');

    const preview = await screen.findByTestId('lettering-preview', HIDDEN);
    expect(JSON.stringify(preview.props.source)).toContain(btoa('Caption 1!!!'));
    expect(api.getRequests(PREVIEW_ROUTE)).toHaveLength(1);
  });

  test("a keystroke does not re-render a balloon's controls", async () => {
    await openEditor();
    const getSpeakerProps = () => screen.getByRole('radio', { name: 'Someone' }).props;
    await finishTransition();
    const speakerProps = getSpeakerProps();

    await typeText('Balloon 1', 'Stop!');

    expect(getSpeakerProps() === speakerProps).toBe(true);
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
  ])('%s is refused as it is typed', async (_description, text, message) => {
    await openEditor();

    await typeText('Caption', text);

    await screen.findByText(message);
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('moving a balloon', () => {
  const CORNER_DRAG = { translationX: -2000, translationY: 2000 };
  const dragToCorner = () => fireGesture('balloon-drag-1', Array(4).fill(CORNER_DRAG));

  test('a drag pins it, clamped to the panel', async () => {
    const { api } = await openEditor();

    await dragToCorner();

    expect((await saveAndGetRequest(api)).balloons[0].box).toEqual({ ...BOX, x: 0, y: 0.75 });
  });

  test('a drag that is clamped to the current box resets the handle', async () => {
    await openEditor();
    await dragToCorner();
    await screen.findByTestId('lettering-preview', HIDDEN);

    await dragToCorner();
    await finishTransition();

    expect(screen.getByTestId('balloon-handle-1', HIDDEN)).toHaveAnimatedStyle({
      transform: [{ translateX: 0 }, { translateY: 0 }],
    });
  });

  test('a button moves it by one step', async () => {
    const { api } = await openEditor();

    await pressButton('Move balloon 1 down');

    expect((await saveAndGetRequest(api)).balloons[0].box).toEqual({ ...BOX, y: 0.33 });
  });

  test('a caption edit keeps the box of a pinned balloon', async () => {
    const { api } = await openEditor(createLetteredComic({ isPinned: true }));

    await typeText('Caption', 'Later.');

    expect((await saveAndGetRequest(api)).balloons[0].box).toEqual(BOX);
  });

  test('a pinned balloon can be unpinned', async () => {
    const { api } = await openEditor(createLetteredComic({ isPinned: true }));

    await pressButton('Place balloon 1 automatically');

    expect((await saveAndGetRequest(api)).balloons).toEqual([BALLOON]);
  });
});
