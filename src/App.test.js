import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { COMIC_ID, createComic, createComicPage } from '@test/fixtures/comic';
import { createProUser, createUser, SESSION_TOKEN } from '@test/fixtures/user';
import {
  getCurrentRoute,
  navigateTo,
  renderApp,
  selectTab,
  setOnline,
  submitCredentials,
  waitForRoute,
} from '@test/render-app';
import { AccessibilityInfo, Linking } from 'react-native';

import { draft$, updateDraft } from '@/state/draft';

import { createFakeBilling } from '../dev/billing.fake';
import { createFakePush } from '../dev/push.fake';

const openSettings = () => selectTab('Settings');
const readStoredQueries = async () =>
  String(await AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE'));

describe('launch', () => {
  test('the first launch opens the tour', async () => {
    await renderApp({ isTourSeen: false });

    expect(getCurrentRoute().name).toBe('Tour');
  });

  test('a tour seen on the device is saved to the account', async () => {
    const { api } = await renderApp({ account: createUser({ tourSeen: false }) });

    await waitFor(() => expect(api.getRequests('PATCH /account')[0]?.body.tourSeen).toBe(true));
  });

  test('an unreadable token starts the app as a guest', async () => {
    const tokenStorage = { getToken: () => Promise.reject(new Error('Keychain is locked.')) };
    await renderApp({ services: { tokenStorage } });

    await openSettings();

    expect(screen.getByText("You're browsing as a guest")).toBeOnTheScreen();
  });

  test.each([
    ['panelkin://create', { name: 'CreatePhoto' }],
    [`panelkin://comics/${COMIC_ID}`, { name: 'Viewer', params: { comicId: COMIC_ID } }],
  ])('%s opens its screen', async (url, expectedRoute) => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);

    await renderApp();

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('a link with a malformed comic id opens Home', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('panelkin://comics/..%2Faccount');

    await renderApp();

    expect(getCurrentRoute().name).toBe('Home');
  });
});

test('a lost connection is announced to the screen reader', async () => {
  await renderApp();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("You're offline");
});

describe("a device that has an account's data and no token", () => {
  async function restartWithoutToken() {
    const { api, services, restartApp } = await renderApp({
      account: createUser(),
      handlers: {
        'GET /comics': createComicPage([createComic({ title: 'Private Story' })]),
        'POST /auth/login': { token: 'next-token', user: createUser({ id: 'other-user' }) },
      },
    });
    act(() => updateDraft({ storyText: 'A private story' }));
    await waitFor(async () => expect(await readStoredQueries()).toContain('Private Story'));
    await services.tokenStorage.removeToken();
    api.setHandler('GET /comics', createErrorReply(500, 'internal_error'));
    await restartApp();
  }

  test("shows a guest none of the account's comics", async () => {
    await restartWithoutToken();

    expect(screen.queryByText('Private Story', { includeHiddenElements: true })).toBeNull();
  });

  test('hides the comics and the draft from another account', async () => {
    await restartWithoutToken();
    await navigateTo('SignIn');

    await submitCredentials();

    await waitForRoute('Home');
    expect(screen.queryByText('Private Story')).toBeNull();
    expect(draft$.peek().storyText).toBe('');
  });
});

test('the offline banner is hidden when the connection returns', async () => {
  await renderApp({ isOnline: false });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.queryByText("You're offline")).toBeNull();
});

test('a wide window shows the screens in a centred column', async () => {
  await renderApp();

  expect(screen.getByTestId('content-column')).toHaveStyle({ maxWidth: 560, alignSelf: 'center' });
});

describe('entitlement', () => {
  test("the store's purchase is verified at launch", async () => {
    const billing = createFakeBilling({ delayMs: 0 });
    billing.grantPlan('monthly');
    await renderApp({
      account: createUser(),
      services: { billing },
      handlers: { 'POST /subscription': createProUser() },
    });

    await openSettings();

    expect(await screen.findByText('Manage Pro')).toBeOnTheScreen();
  });

  test('the last known expiry is used when the refresh fails', async () => {
    const { api, services, restartApp } = await renderApp({ account: createProUser() });
    await waitFor(async () => expect(await readStoredQueries()).toContain('2099'));
    api.setHandler('GET /account', createErrorReply(500, 'internal_error'));
    services.billing.setOutcome('failed');

    await restartApp();
    await waitFor(() => expect(api.getRequests('GET /account')).toHaveLength(2));
    await openSettings();

    expect(await screen.findByText('Manage Pro')).toBeOnTheScreen();
    expect(await readStoredQueries()).not.toContain(SESSION_TOKEN);
  });

  test('an expiry in the past ends Pro', async () => {
    await renderApp({ account: createProUser({ proExpiresAt: '2020-01-01T00:00:00.000Z' }) });

    await openSettings();

    expect(await screen.findByRole('button', { name: /Go Pro/ })).toHaveTextContent(/0 free left/);
  });
});

describe('notifications', () => {
  const expectedRoute = { name: 'Viewer', params: { comicId: COMIC_ID } };

  test('a tap opens the comic', async () => {
    const { services } = await renderApp({ account: createUser() });

    await act(async () => services.push.openNotification(COMIC_ID));

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('a tap that launches the app opens the comic', async () => {
    const push = createFakePush();
    push.openNotification(COMIC_ID);

    await renderApp({ account: createUser(), services: { push } });

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
  });

  test('the launch does not request the permission', async () => {
    const { services } = await renderApp({ account: createUser() });

    expect(await services.push.getPermissionStatus()).toBe('undetermined');
  });

  test('a granted permission registers the device token at launch', async () => {
    const push = createFakePush();
    push.setPermissionStatus('granted');

    const { api } = await renderApp({ account: createUser(), services: { push } });

    await waitFor(() =>
      expect(api.getRequests('PUT /device-token')[0]?.body.token).toBe('fake-device-token'),
    );
  });
});
