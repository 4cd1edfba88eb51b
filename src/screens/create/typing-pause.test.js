import { act, screen } from '@testing-library/react-native';

import { findButton, openStoryStep, renderComic } from '@test/create-flow';
import { createErrorReply, NETWORK_FAILURE } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import {
  advanceTime,
  changeAppState,
  navigateTo,
  pressButton,
  setOnline,
  submitCredentials,
  typeText,
  waitForRoute,
} from '@test/render-app';
import { editScriptText, openScript } from '@test/script-flow';

const STORY_TEXT = 'We open a bakery on the moon';
const PAUSE_MS = 600;

describe('before the pause in typing', () => {
  async function typeStory(options) {
    const app = await openStoryStep({ account: createUser(), ...options });
    await typeText('Your story', STORY_TEXT);
    return app;
  }

  test('Next and Render send the typed story', async () => {
    const { api } = await typeStory();

    await pressButton('Next');

    expect((await renderComic(api)).storyText).toBe(STORY_TEXT);
  });

  test('Back and Render send the edited script', async () => {
    const { api } = await openScript();
    await editScriptText('Title', 'Lost Again');

    await pressButton('Back');

    expect((await renderComic(api)).scriptEdits.title).toBe('Lost Again');
  });

  test('another version is not requested for an invalid script', async () => {
    const { api } = await openScript();
    await editScriptText('Title', ' ');

    await pressButton('Write another version');
    await advanceTime(PAUSE_MS);

    expect(api.getRequests('POST /scripts')).toHaveLength(1);
  });

  test('a move to the background stores the story', async () => {
    const { restartApp } = await typeStory();

    await changeAppState('background');
    await restartApp();
    await changeAppState('active');
    await navigateTo('CreateStory');

    expect(screen.getByLabelText('Your story')).toHaveDisplayValue(STORY_TEXT);
  });

  test('Start over discards the story', async () => {
    const { restartApp } = await typeStory();

    await pressButton('Start over');
    await pressButton('Discard draft');
    await advanceTime(PAUSE_MS);
    await restartApp();
    await navigateTo('CreateStory');

    expect(screen.queryByDisplayValue(STORY_TEXT)).toBeNull();
  });

  async function expireSessionAndSignIn(user) {
    let sendReply;
    const handlers = {
      'GET /story-ideas': () => new Promise((resolve) => (sendReply = resolve)),
      'POST /auth/login': { token: 'next-token', user },
    };
    const { api } = await typeStory({ handlers });
    api.setHandler('GET /story-ideas', []);
    await act(async () => sendReply(createErrorReply(401, 'unauthenticated')));
    await waitForRoute('SignIn');
    await submitCredentials();
    await advanceTime(PAUSE_MS);
    await navigateTo('CreateStory');
  }

  test('an expired session keeps the story for its account', async () => {
    await expireSessionAndSignIn(createUser());

    expect(screen.getByLabelText('Your story')).toHaveDisplayValue(STORY_TEXT);
  });

  test('an expired session hides the story from another account', async () => {
    await expireSessionAndSignIn(createUser({ id: 'other-user' }));

    expect(screen.queryByDisplayValue(STORY_TEXT, { includeHiddenElements: true })).toBeNull();
  });
});

describe('the fit check', () => {
  const FIT_ROUTE = 'POST /scripts/script-1/panels/2/fit';

  async function typeCaption(text) {
    await editScriptText('Caption of panel 3', text);
    await advanceTime(PAUSE_MS);
  }

  async function typeOverflowingCaption(fitReply = { isFitting: false }) {
    const app = await openScript({ handlers: { [FIT_ROUTE]: fitReply } });
    await typeCaption('A long caption');
    return app;
  }

  test.each([
    ['a 503', createErrorReply(503, 'internal_error')],
    ['a network error', NETWORK_FAILURE],
    ['no reply', () => new Promise(() => {})],
  ])('enables Render when the check of shortened text has %s', async (_description, reply) => {
    const { api } = await typeOverflowingCaption();
    api.setHandler(FIT_ROUTE, reply);

    await typeCaption('Short');

    expect(await findButton('Render')).toBeEnabled();
  });

  test('enables Render after reconnecting, for text that was shortened offline', async () => {
    const { api } = await typeOverflowingCaption();
    api.setHandler(FIT_ROUTE, { isFitting: true });
    await setOnline(false);
    await typeCaption('Short');

    await setOnline(true);

    expect((await renderComic(api)).scriptEdits.panels[2].captionText).toBe('Short');
  });

  test('ignores a late reply about earlier text', async () => {
    let sendReply;
    const { api } = await typeOverflowingCaption(
      () => new Promise((resolve) => (sendReply = resolve)),
    );
    api.setHandler(FIT_ROUTE, { isFitting: true });
    await typeCaption('Short');

    await act(async () => sendReply({ isFitting: false }));
    await advanceTime(PAUSE_MS);

    expect(await findButton('Render')).toBeEnabled();
  });
});
