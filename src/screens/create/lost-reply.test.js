import { act, screen, waitFor } from '@testing-library/react-native';

import { draft$ } from '@/state/draft';
import {
  continueToStep,
  createUploadReply,
  findButton,
  openOptionsStep,
  openStoryStep,
  pressEnabledButton,
  pressRadio,
  QUEUED_COMIC,
  STORY_TEXT,
} from '@test/create-flow';
import { createErrorReply, NETWORK_FAILURE } from '@test/fakes/api';
import { createComicPage } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  finishTransition,
  getCurrentRoute,
  navigateTo,
  pressButton,
  waitForRoute,
} from '@test/render-app';

const RETRIES_TIMEOUT = { timeout: 10_000 };

/** A server with one credit that applies `POST /comics` once for each key. */
function createServer({ isApplied = true } = {}) {
  const server = { bodiesByKey: new Map(), isReplyLost: true, isLookupLost: true };

  function createComic({ headers, body }) {
    const key = headers['Idempotency-Key'];
    if (isApplied && !server.bodiesByKey.has(key))
      server.bodiesByKey.set(key, JSON.stringify(body));
    if (server.isReplyLost) return NETWORK_FAILURE;
    const isRepeated = server.bodiesByKey.get(key) === JSON.stringify(body);
    return isRepeated ? QUEUED_COMIC : createErrorReply(409, 'idempotency_key_reused');
  }

  function listComics({ query: { idempotencyKey } }) {
    if (idempotencyKey && server.isLookupLost) return NETWORK_FAILURE;
    return createComicPage(server.bodiesByKey.has(idempotencyKey) ? [QUEUED_COMIC] : []);
  }

  server.handlers = {
    'POST /comics': createComic,
    'GET /comics': listComics,
    'GET /account': () => createUser({ freeCreditsLeft: 1 - server.bodiesByKey.size }),
  };
  return server;
}

async function renderWithLostReply(server) {
  const app = await openOptionsStep({ account: createUser(), handlers: server.handlers });
  await pressEnabledButton('Render');
  await screen.findByText(/couldn't confirm the start/, {}, RETRIES_TIMEOUT);
  return app;
}

const waitForRendering = () =>
  waitFor(() => expect(getCurrentRoute().name).toBe('Rendering'), RETRIES_TIMEOUT);

describe('after a lost reply', () => {
  test('the comic is found and opened', async () => {
    const server = createServer();
    server.isLookupLost = false;
    await openOptionsStep({ account: createUser(), handlers: server.handlers });

    await pressEnabledButton('Render');

    await waitForRendering();
    expect(draft$.peek().storyText).toBe('');
  });

  test('the comic opens automatically when the server is reachable', async () => {
    const server = createServer();
    await renderWithLostReply(server);

    server.isLookupLost = false;

    await waitForRendering();
  });

  test('the comic opens after a restart', async () => {
    const server = createServer();
    const { restartApp } = await renderWithLostReply(server);

    server.isLookupLost = false;

    await restartApp();

    await waitForRendering();
  });

  test('a restart does not start a comic whose request never arrived', async () => {
    const server = createServer({ isApplied: false });
    const { api, restartApp } = await renderWithLostReply(server);
    const requestCount = api.getRequests('POST /comics').length;
    server.isLookupLost = false;

    await restartApp();
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(api.getRequests('POST /comics')).toHaveLength(requestCount);
    expect(draft$.peek().storyText).toBe(STORY_TEXT);
  });

  test('Render opens the comic, not the paywall, when it took the last credit', async () => {
    const server = createServer();
    const { restartApp } = await renderWithLostReply(server);
    await restartApp();
    await navigateTo('CreateOptions');
    await screen.findByText(/No free comics left/);
    server.isReplyLost = false;

    await pressButton('Render');

    await waitForRendering();
  });

  test('changed choices start no second comic, and stay in the draft', async () => {
    const server = createServer();
    await renderWithLostReply(server);
    await pressRadio('6 panels');
    Object.assign(server, { isReplyLost: false, isLookupLost: false });

    await pressButton('Render');

    await screen.findByText(/Your later changes are saved/, {}, RETRIES_TIMEOUT);
    expect(server.bodiesByKey.size).toBe(1);
    expect(draft$.peek()).toMatchObject({ panelCount: 6, storyText: STORY_TEXT });
  });
});

describe('Back while a render starts', () => {
  async function startRenderWithDelayedReply(route, getReply) {
    let resolve;
    const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
    const { api } = await openStoryStep({
      account: createUser(),
      draft: { storyText: STORY_TEXT },
      handlers: { [route]: (request) => promise.then(() => getReply(request)) },
    });
    await continueToStep('CreateOptions');
    await pressEnabledButton('Render');
    await findButton('Starting…');
    await finishTransition();
    return { api, releaseReply: () => act(async () => resolve()) };
  }

  test('abandons it during the upload', async () => {
    const { api, releaseReply } = await startRenderWithDelayedReply(
      'POST /photos',
      createUploadReply,
    );

    await pressButton('Back');
    await releaseReply();
    await finishTransition();

    expect(getCurrentRoute().name).toBe('CreateStory');
    expect(api.getRequests('POST /comics')).toEqual([]);
  });

  test('waits for a request that is already sent', async () => {
    const { releaseReply } = await startRenderWithDelayedReply('POST /comics', () => QUEUED_COMIC);

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('CreateOptions');
    await releaseReply();
    await waitForRoute('Rendering');
  });
});
