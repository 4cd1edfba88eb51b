import { openOptionsStep, pressEnabledButton } from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import { submitCredentials, waitForRoute } from '@test/render-app';

test("an expired session's photo is not uploaded to another account", async () => {
  const { api } = await openOptionsStep({
    account: createUser(),
    handlers: {
      'POST /comics': createErrorReply(401, 'unauthenticated'),
      'POST /auth/login': { token: 'next-token', user: createUser({ id: 'other-user' }) },
    },
  });
  await pressEnabledButton('Render');
  await waitForRoute('SignIn');

  await submitCredentials();

  await waitForRoute('Home');
  const authorizations = api
    .getRequests('POST /photos')
    .map(({ headers }) => headers.Authorization);
  expect(authorizations).not.toContain('Bearer next-token');
});
