import { act, screen, waitFor } from '@testing-library/react-native';

import { updatePreferences } from '@/state/preferences';
import { createErrorReply } from '@test/fakes/api';
import { CATALOG_HANDLERS, STYLES, TEMPLATES } from '@test/fixtures/catalog';
import { COMIC_ID, createComic, createComicPage } from '@test/fixtures/comic';
import { createProUser, createUser } from '@test/fixtures/user';
import {
  finishTransition,
  getCurrentRoute,
  pressButton,
  renderApp,
  setOnline,
} from '@test/render-app';
import { pullToRefresh } from '@test/render-library';

const SERVER_ERROR = createErrorReply(500, 'internal_error');

const renderHome = ({ handlers, ...options } = {}) =>
  renderApp({ handlers: { ...CATALOG_HANDLERS, ...handlers }, ...options });

async function renderLoadedHome() {
  const app = await renderHome();
  await screen.findByText('Best Friends');
  return app;
}

describe('navigation', () => {
  test.each([
    [/Tokyo Detective/, { name: 'TemplateDetail', params: { templateId: 'tokyo-detective' } }],
    [/Anime/, { name: 'StyleDetail', params: { styleId: 'anime' } }],
    [/Manga Ink/, { name: 'StyleDetail', params: { styleId: 'manga-ink' } }],
    [/Neon Noir/, { name: 'StyleDetail', params: { styleId: 'neon-noir' } }],
    ['Create', { name: 'CreatePhoto' }],
  ])('pressing %s as a guest opens %j', async (buttonName, expectedRoute) => {
    await renderHome();

    await pressButton(buttonName);

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

describe('the entitlement badge', () => {
  test('counts the free comics of a signed-in user', async () => {
    await renderHome({ account: createUser({ freeCreditsLeft: 1 }) });

    expect(await screen.findByText('1 free left')).toBeOnTheScreen();
  });

  test('shows Pro in place of the counter for a subscriber', async () => {
    await renderHome({ account: createProUser() });

    expect(await screen.findByText('Pro')).toBeOnTheScreen();
    expect(screen.queryByText(/free left/)).not.toBeOnTheScreen();
  });

  test('opens the paywall when a signed-in user presses it', async () => {
    await renderHome({ account: createUser({ freeCreditsLeft: 0 }) });

    await pressButton(/0 free left/);

    expect(getCurrentRoute().name).toBe('Paywall');
  });
});

test('a render in progress shows its panel number and opens the Rendering screen', async () => {
  const panelStatuses = ['done', 'done', 'pending', 'pending'];
  const comic = createComic({ status: 'rendering', panelStatuses });
  const handlers = { 'GET /comics': createComicPage([comic]), 'GET /comics/:id': comic };
  await renderHome({ account: createUser(), handlers });

  await pressButton(/Drawing panel 3 of 4/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Rendering', params: { comicId: COMIC_ID } });
});

test('a render with the waitReason outage shows the delay', async () => {
  const comic = createComic({
    status: 'rendering',
    panelStatuses: Array(4).fill('pending'),
    waitReason: 'outage',
  });
  const handlers = { 'GET /comics': createComicPage([comic]), 'GET /comics/:id': comic };

  await renderHome({ account: createUser(), handlers });

  expect(await screen.findByText('Drawing is delayed')).toBeOnTheScreen();
});

describe('with two renders', () => {
  const [newerComic, olderComic] = ['newer', 'older'].map((id) =>
    createComic({ id, title: id, status: 'rendering', panelStatuses: Array(4).fill('pending') }),
  );

  const renderHomeWithRenders = () =>
    renderHome({
      account: createUser({ freeCreditsLeft: 0 }),
      handlers: {
        'GET /comics': createComicPage([newerComic, olderComic]),
        'GET /comics/newer': newerComic,
        'GET /comics/older': olderComic,
      },
    });

  test('both are shown', async () => {
    await renderHomeWithRenders();

    expect(await screen.findAllByText('Drawing panel 1 of 4')).toHaveLength(2);
  });

  test('a failure of the older one updates its card and the credit count', async () => {
    const { api } = await renderHomeWithRenders();
    await screen.findByText('0 free left');

    api.setHandler('GET /account', createUser({ freeCreditsLeft: 1 }));
    api.setHandler('GET /comics/older', { ...olderComic, status: 'failed' });

    expect(await screen.findByText('1 free left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^older, Failed/ })).toBeOnTheScreen();
  });
});

describe('the latest comics', () => {
  const renderReturningUser = () =>
    renderHome({
      account: createUser(),
      handlers: {
        'GET /comics': createComicPage([createComic()]),
        'GET /comics/:id': createComic(),
      },
    });

  test.each([
    [/^The Shortcut/, 'Viewer'],
    ['See all', 'MyComics'],
  ])('pressing %s opens %s', async (buttonName, routeName) => {
    await renderReturningUser();

    await pressButton(buttonName);
    await finishTransition();

    expect(getCurrentRoute().name).toBe(routeName);
  });

  test('the section is hidden without comics', async () => {
    await renderHome({ account: createUser() });

    await screen.findByText('Best Friends');

    expect(screen.queryByText('Your latest comics')).toBeNull();
  });
});

describe('loading', () => {
  test('a skeleton shows until the styles have arrived too', async () => {
    await renderHome({ handlers: { 'GET /styles': () => new Promise(() => {}) } });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('Try again loads both lists after both have failed', async () => {
    const handlers = { 'GET /templates': SERVER_ERROR, 'GET /styles': SERVER_ERROR };
    const { api } = await renderHome({ handlers });
    await screen.findByText('Try again');
    api.setHandler('GET /templates', TEMPLATES);
    api.setHandler('GET /styles', STYLES);

    await pressButton('Try again');

    expect(await screen.findByText('Best Friends')).toBeOnTheScreen();
  });

  test('pulling to refresh shows a new template', async () => {
    const { api } = await renderLoadedHome();
    api.setHandler('GET /templates', [{ ...TEMPLATES[0], id: 'space-crew', title: 'Space Crew' }]);

    await pullToRefresh();

    expect(await screen.findByText('Space Crew')).toBeOnTheScreen();
  });

  test('a failed refresh is reported and keeps the catalog', async () => {
    const { api } = await renderLoadedHome();
    api.setHandler('GET /templates', SERVER_ERROR);

    await pullToRefresh();

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByText('Best Friends')).toBeOnTheScreen();
  });

  test('a billing failure does not fail a refresh', async () => {
    const { services } = await renderHome({ account: createUser() });
    await screen.findByText('Best Friends');
    services.billing.setOutcome('failed');

    await pullToRefresh();

    expect(screen.queryByText(/Something went wrong/)).toBeNull();
  });

  test('changing the app language loads the translated catalog', async () => {
    const { api } = await renderLoadedHome();
    api.setHandler('GET /templates', ({ headers }) =>
      headers['Accept-Language'] === 'de' ? [{ ...TEMPLATES[0], title: 'Beste Freunde' }] : [],
    );

    await act(() => updatePreferences({ language: 'de' }));

    expect(await screen.findByText('Beste Freunde')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a first launch shows the offline state, then loads on reconnection', async () => {
    await renderHome({ isOnline: false });
    await screen.findByText('No connection');

    await setOnline(true);

    expect(await screen.findByText('Best Friends')).toBeOnTheScreen();
  });

  test('a cold start shows the stored catalog', async () => {
    const { restartApp } = await renderLoadedHome();
    await setOnline(false);

    await restartApp();

    expect(await screen.findByText('Best Friends')).toBeOnTheScreen();
  });

  test('art that Home does not show is prefetched', async () => {
    const { services } = await renderLoadedHome();

    await waitFor(() =>
      expect([...services.fileStore.files.keys()]).toContainEqual(
        expect.stringMatching(/tokyo-detective.*sample-3/),
      ),
    );
  });
});
