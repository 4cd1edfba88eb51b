import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createErrorReply, NETWORK_FAILURE } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import {
  finishTransition,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  returnToApp,
  selectTab,
  submitCredentials,
  waitForRoute,
} from '@test/render-app';

import { saveComicUpdate } from '@/state/comic-updates';
import { draft$, updateDraft } from '@/state/draft';

const UNAUTHENTICATED = createErrorReply(401, 'unauthenticated');
const ACCOUNT_DELETED = createErrorReply(401, 'unauthenticated', { isAccountDeleted: true });
const STORY_TEXT = 'A private story';
const DELETED_MESSAGE = 'Your account has been deleted';

async function openSettings(nextUser = createUser()) {
  const app = await renderApp({
    account: createUser(),
    handlers: { 'POST /auth/login': { token: 'next-token', user: nextUser } },
  });
  act(() => updateDraft({ storyText: STORY_TEXT }));
  await selectTab('Settings');
  return app;
}

async function expireSession(api) {
  api.setHandler('GET /account', ({ headers }) =>
    headers.Authorization === 'Bearer next-token' ? createUser() : UNAUTHENTICATED,
  );
  await returnToApp();
  await waitForRoute('SignIn');
  await finishTransition();
}

describe('expired session', () => {
  async function expireSessionOnCredits(nextUser) {
    const { api } = await openSettings(nextUser);
    await navigateTo('Credits');
    await expireSession(api);
  }

  test('the same account returns to its screen with its draft', async () => {
    await expireSessionOnCredits();

    await submitCredentials();

    await waitForRoute('Credits');
    expect(draft$.peek().storyText).toBe(STORY_TEXT);
  });

  test('neither the screen nor the draft is restored for another account', async () => {
    await expireSessionOnCredits(createUser({ id: 'other-user' }));

    await submitCredentials();

    await waitForRoute('Settings');
    expect(draft$.peek().storyText).toBe('');
  });

  test("another account's sign-in deletes the unsaved text of a comic", async () => {
    await expireSessionOnCredits(createUser({ id: 'other-user' }));
    act(() => saveComicUpdate({ comicId: '1', kind: 'title', value: STORY_TEXT, status: 'draft' }));

    await submitCredentials();

    await waitForRoute('Settings');
    expect(await AsyncStorage.getItem('comicUpdates')).not.toContain(STORY_TEXT);
  });

  test('neither the screen nor the draft is restored when Sign in is closed', async () => {
    await expireSessionOnCredits();

    await pressButton('Close');

    await waitForRoute('Settings');
    expect(draft$.peek().storyText).toBe('');
  });

  test('an open dialog does not cover Sign in', async () => {
    const { api } = await openSettings();
    await pressButton('Delete account');

    await expireSession(api);

    expect(screen.queryByText('Delete your account?')).toBeNull();
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete everything');
  }

  test('a lost reply is reported as a deletion and leaves no draft', async () => {
    const { api } = await openSettings();
    const replies = [NETWORK_FAILURE, ACCOUNT_DELETED];
    api.setHandler('DELETE /account', () => replies.shift());

    await confirmDeletion();

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    expect(JSON.stringify(draft$.peek())).not.toContain(STORY_TEXT);
  });

  test('a deletion during an outage is reported at the next launch', async () => {
    const { api, restartApp } = await openSettings();
    api.setHandler('DELETE /account', () => {
      api.setHandler('GET /account', NETWORK_FAILURE);
      return NETWORK_FAILURE;
    });
    await confirmDeletion();
    await screen.findByText(/can't reach Panelkin/);
    api.setHandler('GET /account', ACCOUNT_DELETED);

    await restartApp();

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Home');
  });

  test('a deletion on another device leaves no draft on this one', async () => {
    const { api } = await openSettings();
    api.setHandler('GET /account', ACCOUNT_DELETED);

    await returnToApp();

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    expect(JSON.stringify(draft$.peek())).not.toContain(STORY_TEXT);
  });

  test('an expired session is not reported as a deletion', async () => {
    const { api } = await openSettings();
    api.setHandler('DELETE /account', UNAUTHENTICATED);

    await confirmDeletion();

    await waitForRoute('SignIn');
    expect(screen.queryByText(DELETED_MESSAGE)).toBeNull();
  });
});
