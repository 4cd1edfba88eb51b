import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { draft$ } from '@/state/draft';
import {
  continueToStep,
  findButton,
  openOptionsStep,
  openStoryStep,
  pressEnabledButton,
  pressRadio,
  QUEUED_COMIC,
  renderComic,
  STORY_TEXT,
  submitSignIn,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import { navigateTo, pressButton, typeText, waitForRoute } from '@test/render-app';

const COMICS_ROUTE = 'POST /comics';
const UPLOAD_ROUTE = 'POST /photos';

const openSignedIn = (handlers) => openOptionsStep({ account: createUser(), handlers });

const countKeys = (api) =>
  new Set(api.getRequests(COMICS_ROUTE).map(({ headers }) => headers['Idempotency-Key'])).size;

async function failFirstRender() {
  const app = await openSignedIn({ [COMICS_ROUTE]: createErrorReply(500, 'internal_error') });
  await pressEnabledButton('Render');
  await screen.findByText('Something went wrong on our side. Please try again.');
  app.api.setHandler(COMICS_ROUTE, QUEUED_COMIC);
  return app;
}

describe('a started render', () => {
  test('removes the Create screens from the stack', async () => {
    const { api } = await openSignedIn();

    await renderComic(api);

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
      'Tabs',
      'Rendering',
    ]);
  });

  test('resets the draft and deletes its photo', async () => {
    const { api, services } = await openSignedIn();

    await renderComic(api);

    expect(draft$.peek()).toMatchObject({ photo: null, storyText: '', lastRequest: null });
    await waitFor(() => expect(services.photoSource.fileNames.size).toBe(0));
  });

  test('opens while the notification prompt is still unanswered', async () => {
    const { api, services } = await openSignedIn();
    services.push.requestPermission = jest.fn(() => new Promise(() => {}));

    await renderComic(api);

    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is tracked without its story', async () => {
    const { api } = await openSignedIn();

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
    const { api } = await openSignedIn();
    await screen.findByText('Cartoon · 4 panels · English');
    const button = await findButton('Render');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitForRoute('Rendering');
    expect(api.getRequests(COMICS_ROUTE)).toHaveLength(1);
  });

  test('a retry keeps the key', async () => {
    const { api } = await failFirstRender();

    await renderComic(api);

    expect(countKeys(api)).toBe(1);
  });

  test('a retry after a restart keeps the key', async () => {
    const { api, restartApp } = await failFirstRender();
    await restartApp();
    await navigateTo('CreatePhoto');
    await continueToStep('CreateStory');
    await continueToStep('CreateOptions');

    await renderComic(api);

    expect(countKeys(api)).toBe(1);
  });

  test('changed choices get a new key', async () => {
    const { api } = await failFirstRender();
    await pressRadio('6 panels');

    await renderComic(api);

    expect(countKeys(api)).toBe(2);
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
    const { api } = await openSignedIn({
      [UPLOAD_ROUTE]: createErrorReply(503, 'model_unavailable'),
    });
    await screen.findByText('Cartoon · 4 panels · English');
    api.setHandler(UPLOAD_ROUTE, { id: 'late-id' });

    expect((await renderComic(api)).photoId).toBe('late-id');
  });

  test('is uploaded again when its id has expired', async () => {
    const { api } = await openSignedIn({
      [COMICS_ROUTE]: ({ body }) =>
        body.photoId === 'new-id' ? QUEUED_COMIC : createErrorReply(404, 'photo_not_found'),
    });
    api.setHandler(UPLOAD_ROUTE, { id: 'new-id' });

    await renderComic(api);

    expect(api.getRequests(COMICS_ROUTE).map(({ body }) => body.photoId)).toEqual([
      'photo-id',
      'new-id',
    ]);
  });

  test('gets a new id in a new session', async () => {
    const { api } = await openSignedIn({
      [UPLOAD_ROUTE]: ({ headers }) => ({ id: headers.Authorization }),
      [COMICS_ROUTE]: createErrorReply(401, 'unauthenticated'),
      'POST /auth/login': { token: 'next-token', user: createUser() },
    });
    await pressEnabledButton('Render');
    await submitSignIn();
    api.setHandler(COMICS_ROUTE, QUEUED_COMIC);

    expect((await renderComic(api)).photoId).toBe('Bearer next-token');
  });
});

describe('unsafe content', () => {
  test('an unsafe story leads back to the Story step', async () => {
    await openSignedIn({ [COMICS_ROUTE]: createErrorReply(422, 'unsafe') });
    await pressEnabledButton('Render');
    await screen.findByText("This story can't be drawn");

    await pressButton('Change story');

    await waitForRoute('CreateStory');
  });

  test('an unsafe photo leads back to the Photo step', async () => {
    await openSignedIn({ [UPLOAD_ROUTE]: createErrorReply(422, 'unsafe') });
    await screen.findByText("This story can't be drawn");

    await pressButton('Change photo');

    await waitForRoute('CreatePhoto');
  });
});

test('a character that the server cannot print is named, and leads back to the Story step', async () => {
  await openSignedIn({
    [COMICS_ROUTE]: createErrorReply(422, 'unprintable_text', { character: '𒀀' }),
  });
  await pressEnabledButton('Render');
  await screen.findByText(/can't print “𒀀”/);

  await pressButton('Change story');

  await waitForRoute('CreateStory');
});

test('the daily limit is explained', async () => {
  await openSignedIn({ [COMICS_ROUTE]: createErrorReply(429, 'daily_limit_reached') });

  await pressEnabledButton('Render');

  expect(await screen.findByText(/reached today's limit/)).toBeOnTheScreen();
});
