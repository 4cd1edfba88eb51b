import { screen, userEvent } from '@testing-library/react-native';
import { CAPTIVE_PORTAL_PAGE } from '@test/fakes/api';
import { setNetworkStateSilently } from '@test/fakes/network';
import { CATALOG_HANDLERS } from '@test/fixtures/catalog';
import { createComic, createComicPage } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  advanceTime,
  changeAppState,
  navigateTo,
  pressButton,
  renderApp,
  selectTab,
  setOnline,
} from '@test/render-app';

const TEMPLATE_NAME = 'Best Friends';

async function openOffline() {
  const app = await renderApp({ account: createUser(), handlers: CATALOG_HANDLERS });
  await screen.findAllByText(TEMPLATE_NAME);
  await setOnline(false);
  return app;
}

describe('the cached catalog', () => {
  test('persists after a change of language and a restart', async () => {
    const { restartApp } = await openOffline();
    await navigateTo('Language');
    await userEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

    await restartApp();

    expect(await screen.findAllByText(TEMPLATE_NAME)).not.toHaveLength(0);
  });

  test('persists after a sign-out and a restart', async () => {
    const { restartApp } = await openOffline();
    await selectTab('Settings');
    await pressButton('Sign out');
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByText("You're browsing as a guest");

    await restartApp();

    expect(await screen.findAllByText(TEMPLATE_NAME)).not.toHaveLength(0);
  });
});

describe('a connection that returns without an event', () => {
  async function reconnectSilently() {
    await renderApp({ isOnline: false });
    setNetworkStateSilently({ isConnected: true });
  }

  test('is detected when the app becomes active', async () => {
    await reconnectSilently();

    await changeAppState('active');

    expect(screen.queryByText("You're offline")).toBeNull();
  });

  test('is detected within three seconds', async () => {
    await reconnectSilently();

    await advanceTime(3000);

    expect(screen.queryByText("You're offline")).toBeNull();
  });
});

test("a captive portal's page does not replace the cached comic", async () => {
  const comic = createComic({ title: 'Cached Story' });
  const { api } = await renderApp({
    account: createUser(),
    handlers: { 'GET /comics': createComicPage([comic]), 'GET /comics/:id': CAPTIVE_PORTAL_PAGE },
  });

  await navigateTo('Viewer', { comicId: comic.id });
  await advanceTime(3000);

  expect(api.getRequests('GET /comics/:id')).not.toHaveLength(0);
  expect(screen.getByText('Cached Story')).toBeOnTheScreen();
});

test.each([
  ['WIFI', true],
  ['CELLULAR', false],
])("on %s, prefetching the catalog's samples is %s", async (connectionType, isExpected) => {
  const { api } = await renderApp({ connectionType, handlers: CATALOG_HANDLERS });

  await advanceTime(1000);

  const paths = api.getRequests('GET /catalog/:kind/:id/:fileName').map(({ path }) => path);
  expect(paths.some((path) => path.includes('/sample-'))).toBe(isExpected);
});
