import { act } from '@testing-library/react-native';
import { openOptionsStep, pressEnabledButton, STORY_TEXT } from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import { navigateTo, submitCredentials, waitForRoute } from '@test/render-app';

import { draft$, setDraftPhoto } from '@/state/draft';

const OTHER_USER = createUser({ id: 'other-user' });

/** Fills in a draft and gets a 401 for Render. The next sign-in is that of `nextUser`. */
async function expireSession(nextUser) {
  const app = await openOptionsStep({
    account: createUser(),
    handlers: {
      'POST /comics': createErrorReply(401, 'unauthenticated'),
      'POST /auth/login': { token: 'next-token', user: nextUser },
    },
  });
  await pressEnabledButton('Render');
  await waitForRoute('SignIn');
  return app;
}

test('the same account returns to its draft', async () => {
  await expireSession(createUser());

  await submitCredentials();

  await waitForRoute('CreateOptions');
  expect(draft$.peek()).toMatchObject({ photo: expect.any(Object), storyText: STORY_TEXT });
});

test('another account starts on Home with an empty draft', async () => {
  await expireSession(OTHER_USER);

  await submitCredentials();

  await waitForRoute('Home');
  expect(draft$.peek()).toMatchObject({ photo: null, storyText: '' });
});

test('the photo is not uploaded to another account', async () => {
  const { api } = await expireSession(OTHER_USER);

  await submitCredentials();

  await waitForRoute('Home');
  const authorizations = api
    .getRequests('POST /photos')
    .map(({ headers }) => headers.Authorization);
  expect(authorizations).not.toContain('Bearer next-token');
});

test('another account gets an empty draft after a restart too', async () => {
  const { restartApp } = await expireSession(OTHER_USER);
  await restartApp();
  await navigateTo('SignIn');

  await submitCredentials();

  await waitForRoute('Home');
  expect(draft$.peek().photo).toBeNull();
});

test('a photo that a guest picks afterwards is kept for any account', async () => {
  await expireSession(OTHER_USER);
  await act(async () => setDraftPhoto(draft$.peek().photo));

  await submitCredentials();

  await waitForRoute('CreateOptions');
  expect(draft$.peek().photo).not.toBeNull();
});
