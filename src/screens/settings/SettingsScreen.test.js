import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { createFakeFileStore } from '@test/fakes/file-store';
import { createProUser, createUser, SESSION_TOKEN } from '@test/fixtures/user';
import { pressButton, renderApp, selectTab, waitForRoute } from '@test/render-app';
import { Linking } from 'react-native';

import { MANAGE_SUBSCRIPTION_URL } from '@/services/billing';
import { draft$, updateDraft } from '@/state/draft';

const GUEST_TITLE = "You're browsing as a guest";

async function openSettings(options) {
  const handlers = { 'POST /auth/logout': null, 'DELETE /account': null, ...options?.handlers };
  const app = await renderApp({ account: createUser(), ...options, handlers });
  await selectTab('Settings');
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  // The dialog's button is rendered after the row of the same name.
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText(GUEST_TITLE);
}

async function selectGerman() {
  await pressButton(/App language/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
}

test('a guest has a Sign in button and no account actions', async () => {
  await openSettings({ account: undefined });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Delete account')).toBeNull();
});

test('a free account shows its email and its free comics', async () => {
  await openSettings({ account: createUser({ freeCreditsLeft: 1 }) });

  expect(await screen.findByText('reader@example.com')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Go Pro/ })).toHaveTextContent(/1 free left/);
});

test('an account that fails to load can be retried', async () => {
  const { api } = await openSettings({
    handlers: { 'GET /account': createErrorReply(500, 'internal_error') },
  });
  await screen.findByText(/went wrong on our side/);
  api.setHandler('GET /account', createUser());

  await pressButton('Try again');

  expect(await screen.findByText('reader@example.com')).toBeOnTheScreen();
});

test("a subscriber's row opens the store's subscription page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openSettings({ account: createProUser() });

  await userEvent.press(await screen.findByText(/^Monthly · active until Mar 1\d, 2099$/));

  expect(openUrl).toHaveBeenCalledWith(MANAGE_SUBSCRIPTION_URL);
});

test('"Replay the tour" opens the tour', async () => {
  await openSettings();

  await pressButton('Replay the tour');

  await waitForRoute('Tour');
});

test('Credits names the face detector', async () => {
  await openSettings();

  await pressButton('Credits');

  expect(await screen.findByText('MediaPipe BlazeFace')).toBeOnTheScreen();
});

test('the notifications row opens the system settings after a refusal', async () => {
  const { services, restartApp } = await renderApp();
  const openSystemSettings = jest.spyOn(services.push, 'openSettings');
  services.push.setPermissionStatus('denied');
  await restartApp();
  await selectTab('Settings');

  await userEvent.press(await screen.findByText('Off'));

  expect(openSystemSettings).toHaveBeenCalled();
});

test('allowing notifications registers the device token', async () => {
  const { api } = await openSettings();

  await userEvent.press(await screen.findByText('Off'));

  await screen.findByText('On');
  await waitFor(() => expect(api.getRequests('PUT /device-token')).toHaveLength(1));
});

describe('app language', () => {
  test('the selected language persists across a restart', async () => {
    const { restartApp } = await openSettings();
    await selectGerman();

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('the selected language is saved to the account', async () => {
    const { api } = await openSettings();

    await selectGerman();

    await waitFor(() => expect(api.getRequests('PATCH /account')[0]?.body.locale).toBe('de'));
  });
});

describe('sign out', () => {
  test('ends the session on the server and on the device', async () => {
    const { api, services } = await openSettings();

    await signOut();

    await waitFor(() => expect(api.getRequests('POST /auth/logout')).toHaveLength(1));
    expect(api.getRequests('POST /auth/logout')[0].headers.Authorization).toBe(
      `Bearer ${SESSION_TOKEN}`,
    );
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  test('removes the draft, the cached files and the stored queries', async () => {
    const fileStore = createFakeFileStore();
    fileStore.files.set('page.jpg', new Uint8Array(1));
    const { services } = await openSettings({ services: { fileStore } });
    await screen.findByText('reader@example.com');
    act(() => updateDraft({ templateId: 'best-friends' }));

    await signOut();

    expect(draft$.peek().templateId).toBeNull();
    await waitFor(async () => expect(await services.fileStore.findUri('page.jpg')).toBeFalsy());
    await waitFor(async () =>
      expect(String(await AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE'))).not.toContain(
        'reader@',
      ),
    );
  });

  test('revokes the device token when the logout request fails', async () => {
    const { services } = await openSettings({
      handlers: { 'POST /auth/logout': createErrorReply(500, 'internal_error') },
    });
    const revokeDeviceToken = jest.spyOn(services.push, 'revokeDeviceToken');

    await signOut();

    await waitFor(() => expect(revokeDeviceToken).toHaveBeenCalled());
  });
});

describe('delete account', () => {
  test('confirming deletes the account and signs out', async () => {
    const { api } = await openSettings();
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(await screen.findByText(GUEST_TITLE)).toBeOnTheScreen();
    expect(api.getRequests('DELETE /account')).toHaveLength(1);
  });

  test('canceling sends no request', async () => {
    const { api } = await openSettings();
    await pressButton('Delete account');

    await pressButton('Cancel');

    expect(api.getRequests('DELETE /account')).toEqual([]);
  });

  test('warns a subscriber that billing continues', async () => {
    await openSettings({ account: createProUser() });
    await screen.findByText('Manage Pro');

    await pressButton('Delete account');

    expect(await screen.findByText(/This doesn't cancel Pro/)).toBeOnTheScreen();
  });

  test('a failure is shown and keeps the session', async () => {
    const { services } = await openSettings({
      handlers: { 'DELETE /account': createErrorReply(500, 'internal_error') },
    });
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(await services.tokenStorage.getToken()).toBe(SESSION_TOKEN);
  });
});
