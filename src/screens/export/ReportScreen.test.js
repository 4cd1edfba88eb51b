import { screen, userEvent } from '@testing-library/react-native';

import { createErrorReply } from '@test/fakes/api';
import { createComic } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  getCurrentRoute,
  pressButton,
  submitCredentials,
  typeText,
  waitForRoute,
} from '@test/render-app';
import { renderExportScreen } from '@test/render-export';

const REPORT_ROUTE = 'POST /comics/:id/reports';
const COMMENT_LABEL = 'Comment (optional)';

const renderReport = (reply = null) =>
  renderExportScreen('Report', createComic(), { [REPORT_ROUTE]: reply });

async function sendReport(reasonName, comment) {
  await userEvent.press(await screen.findByRole('radio', { name: reasonName }));
  await typeText(COMMENT_LABEL, comment);
  await pressButton('Send report');
}

test('Send report is disabled without a reason', async () => {
  await renderReport();

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
});

test.each([
  [/^Offensive/, '  ', { reason: 'offensive' }],
  [/^Privacy/, ' That is my neighbour ', { reason: 'privacy', comment: 'That is my neighbour' }],
])('the reason %s with the comment %j sends %j', async (reasonName, comment, expectedBody) => {
  const { api } = await renderReport();

  await sendReport(reasonName, comment);

  await screen.findByText('Thank you for telling us');
  expect(api.getRequests(REPORT_ROUTE).map(({ body }) => body)).toEqual([expectedBody]);
});

test('a failure is shown and keeps the comment', async () => {
  await renderReport(createErrorReply(500, 'internal_error'));

  await sendReport(/^Something else/, 'Wrong names');

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByDisplayValue('Wrong names')).toBeOnTheScreen();
});

test('going back with a comment requires a confirmation', async () => {
  await renderReport();
  await typeText(COMMENT_LABEL, 'Wrong names');

  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('Report');
  await pressButton('Discard');

  await waitForRoute('Home');
});

test("an expired session's comment is not shown to another account", async () => {
  const { api } = await renderReport(createErrorReply(401, 'unauthenticated'));
  api.setHandler('POST /auth/login', {
    token: 'next-token',
    user: createUser({ id: 'other-user' }),
  });
  await sendReport(/^Something else/, 'Wrong names');
  await waitForRoute('SignIn');

  await submitCredentials();

  await waitForRoute('Home');
  expect(screen.queryByDisplayValue('Wrong names')).toBeNull();
});
