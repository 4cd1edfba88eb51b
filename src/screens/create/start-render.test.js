import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { draft$ } from '@/state/draft';
import {
  continueToStep,
  createUploadReply,
  openOptionsStep,
  openStoryStep,
  pressEnabledButton,
  pressRadio,
  QUEUED_COMIC,
  renderComic,
  STORY_TEXT,
  SUBJECT_IDS,
  submitSignIn,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import {
  navigateTo,
  pressButton,
  pressButtonTwice,
  typeText,
  waitForRoute,
} from '@test/render-app';

const COMICS_ROUTE = 'POST /comics';
const UPLOAD_ROUTE = 'POST /photos';

const openOptionsAsUser = (handlers) => openOptionsStep({ account: createUser(), handlers });

const createStoredPhoto = (id) => ({ id, subjects: [{ id: `${id}:0` }, { id: `${id}:1` }] });

const countIdempotencyKeys = (api) =>
  new Set(api.getRequests(COMICS_ROUTE).map(({ headers }) => headers['Idempotency-Key'])).size;

async function failFirstRender() {
  const app = await openOptionsAsUser({ [COMICS_ROUTE]: createErrorReply(500, 'internal_error') });
  await pressEnabledButton('Render');
  await screen.findByText('Something went wrong on our side. Please try again.');
  app.api.setHandler(COMICS_ROUTE, QUEUED_COMIC);
  return app;
}

describe('a started render', () => {
  test('removes the Create screens from the stack', async () => {
    const { api } = await openOptionsAsUser();

    await renderComic(api);

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
      'Tabs',
      'Rendering',
    ]);
  });

  test('resets the draft and deletes its photo', async () => {
    const { api, services } = await openOptionsAsUser();

    await renderComic(api);

    expect(draft$.peek()).toMatchObject({ photos: [], storyText: '', lastRequest: null });
    await waitFor(() => expect(services.photoSource.fileNames.size).toBe(0));
  });

  test('opens while the notification prompt is still unanswered', async () => {
    const { api, services } = await openOptionsAsUser();
    services.push.requestPermission = jest.fn(() => new Promise(() => {}));

    await renderComic(api);

    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is tracked without its story', async () => {
    const { api } = await openOptionsAsUser();

    await renderComic(api);

    expect(api.getRequests('POST /analytics/events').at(-1).body.events).toEqual([
      {
        name: 'render_started',
        properties: { styleId: 'cartoon', panelCount: 4, captionLang: 'en', subjectCount: 1 },
      },
    ]);
  });
});

describe('idempotency', () => {
  test('a double tap sends one request', async () => {
    const { api } = await openOptionsAsUser();
    await screen.findByText('Cartoon · 4 panels · English');

    await pressButtonTwice('Render');

    await waitForRoute('Rendering');
    expect(api.getRequests(COMICS_ROUTE)).toHaveLength(1);
  });

  test('a retry keeps the key', async () => {
    const { api } = await failFirstRender();

    await renderComic(api);

    expect(countIdempotencyKeys(api)).toBe(1);
  });

  test('a retry after a restart keeps the key', async () => {
    const { api, restartApp } = await failFirstRender();
    await restartApp();
    await navigateTo('CreatePhoto');
    await continueToStep('CreateStory');
    await continueToStep('CreateOptions');

    await renderComic(api);

    expect(countIdempotencyKeys(api)).toBe(1);
  });

  test('a retry replaces the key of a comic that was deleted', async () => {
    const { api } = await failFirstRender();
    const usedKey = api.getRequests(COMICS_ROUTE)[0].headers['Idempotency-Key'];
    api.setHandler(COMICS_ROUTE, ({ headers }) =>
      headers['Idempotency-Key'] === usedKey
        ? createErrorReply(409, 'idempotency_key_reused')
        : QUEUED_COMIC,
    );

    await renderComic(api);

    expect(countIdempotencyKeys(api)).toBe(2);
  });

  test('changed choices keep the key of a request that may have been applied', async () => {
    const { api } = await failFirstRender();
    await pressRadio('6 panels');

    await renderComic(api);

    expect(countIdempotencyKeys(api)).toBe(1);
  });
});

describe('the photo', () => {
  test('is uploaded once', async () => {
    const { api } = await openStoryStep({ account: createUser() });
    await typeText('Your story', STORY_TEXT);
    await continueToStep('CreateOptions');

    await renderComic(api);

    expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  test('is uploaded by Render after the background upload failed', async () => {
    const { api } = await openOptionsAsUser({
      [UPLOAD_ROUTE]: createErrorReply(503, 'server_busy'),
    });
    await screen.findByText('Cartoon · 4 panels · English');
    api.setHandler(UPLOAD_ROUTE, createUploadReply);

    expect((await renderComic(api)).subjectIds).toEqual(SUBJECT_IDS);
  });

  test('is uploaded again when its id has expired', async () => {
    const { api } = await openOptionsAsUser({
      [COMICS_ROUTE]: ({ body }) =>
        body.subjectIds[0] === 'new:0' ? QUEUED_COMIC : createErrorReply(404, 'photo_not_found'),
    });
    await waitFor(() => expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
    api.setHandler(UPLOAD_ROUTE, createStoredPhoto('new'));

    await renderComic(api);

    expect(api.getRequests(COMICS_ROUTE).map(({ body }) => body.subjectIds)).toEqual([
      SUBJECT_IDS,
      ['new:0', 'new:1'],
    ]);
  });

  test('gets a new id in a new session', async () => {
    const { api } = await openOptionsAsUser({
      [UPLOAD_ROUTE]: ({ headers }) => createStoredPhoto(headers.Authorization),
      [COMICS_ROUTE]: createErrorReply(401, 'unauthenticated'),
      'POST /auth/login': { token: 'next-token', user: createUser() },
    });
    await pressEnabledButton('Render');
    await submitSignIn();
    api.setHandler(COMICS_ROUTE, QUEUED_COMIC);

    expect((await renderComic(api)).subjectIds[0]).toBe('Bearer next-token:0');
  });
});

describe('unsafe content', () => {
  test('an unsafe story links to the Story step', async () => {
    await openOptionsAsUser({ [COMICS_ROUTE]: createErrorReply(422, 'unsafe') });
    await pressEnabledButton('Render');
    await screen.findByText("This story can't be drawn");

    await pressButton('Change story');

    await waitForRoute('CreateStory');
  });

  test('an unsafe photo links to the Photo step', async () => {
    await openOptionsAsUser({ [UPLOAD_ROUTE]: createErrorReply(422, 'unsafe') });
    await screen.findByText("This story can't be drawn");

    await pressButton('Change photo');

    await waitForRoute('CreatePhoto');
  });
});

test('a character that the server cannot print is named, and links to the Story step', async () => {
  await openOptionsAsUser({
    [COMICS_ROUTE]: createErrorReply(422, 'unprintable_text', { character: '𒀀' }),
  });
  await pressEnabledButton('Render');
  await screen.findByText(/can't print “𒀀”/);

  await pressButton('Change story');

  await waitForRoute('CreateStory');
});

test('the daily limit is explained', async () => {
  await openOptionsAsUser({ [COMICS_ROUTE]: createErrorReply(429, 'daily_limit_reached') });

  await pressEnabledButton('Render');

  expect(await screen.findByText(/reached today's limit/)).toBeOnTheScreen();
});
