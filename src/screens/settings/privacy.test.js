import { screen } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import { navigateTo, pressButton, renderApp, selectTab, setOnline } from '@test/render-app';

const createDocument = ({ path }) => ({
  title: 'Legal document',
  updatedAt: '2027-01-10',
  sections: [{ heading: 'Operator', paragraphs: [`The text of ${path}`] }],
});

describe('legal documents', () => {
  const handlers = { 'GET /legal/:document': createDocument };

  test.each([
    ['Privacy', 'The text of /legal/privacy'],
    ['Terms', 'The text of /legal/terms'],
  ])("%s shows the server's text", async (name, expectedText) => {
    await renderApp({ handlers });
    await selectTab('Settings');

    await pressButton(name);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a cached document opens offline', async () => {
    const { restartApp } = await renderApp({ handlers });
    await navigateTo('Terms');
    await screen.findByText('Operator');
    await setOnline(false);
    await restartApp();

    await navigateTo('Terms');

    expect(screen.getByText('Operator')).toBeOnTheScreen();
  });

  test('an uncached document shows the offline state', async () => {
    await renderApp({ handlers, isOnline: false });

    await navigateTo('Terms');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('a failed request can be retried', async () => {
    const { api } = await renderApp({
      handlers: { 'GET /legal/:document': createErrorReply(500, 'internal_error') },
    });
    await navigateTo('Terms');
    await screen.findByText("That didn't work");
    api.setHandler('GET /legal/:document', createDocument);

    await pressButton('Try again');

    expect(await screen.findByText('Operator')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  async function openConsentDialog(hasAiConsent, handlers) {
    const app = await renderApp({ account: createUser({ hasAiConsent }), handlers });
    await selectTab('Settings');
    await pressButton(/Drawing with AI/);
    return app;
  }

  test('is saved to the account after the disclosure', async () => {
    const { api } = await openConsentDialog(null);
    await screen.findByText(/go to AI models/);

    await pressButton('Allow');

    await screen.findByText('Allowed');
    expect(api.getRequests('PATCH /account')[0].body).toEqual({ hasAiConsent: true });
  });

  test('is not saved when the user declines', async () => {
    const { api } = await openConsentDialog(null);

    await pressButton('Not now');

    expect(api.getRequests('PATCH /account')).toEqual([]);
  });

  test('is not shown as refused while the account is unknown', async () => {
    await renderApp({
      account: createUser(),
      handlers: { 'GET /account': createErrorReply(500, 'internal_error') },
    });

    await selectTab('Settings');

    expect(screen.queryByText('Not allowed')).toBeNull();
  });

  test('can be withdrawn', async () => {
    const { api } = await openConsentDialog(true);

    await pressButton('Withdraw permission');

    await screen.findByText('Not allowed');
    expect(api.getRequests('PATCH /account')[0].body).toEqual({ hasAiConsent: false });
  });

  test('a withdrawal on another device is detected from a consent_required response', async () => {
    await renderApp({
      account: createUser(),
      handlers: { 'GET /subjects': createErrorReply(403, 'consent_required') },
    });
    await selectTab('Settings');
    await pressButton('Your characters');

    await pressButton('Back');

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  test('a failed save keeps the dialog open with the reason', async () => {
    await openConsentDialog(null, { 'PATCH /account': createErrorReply(500, 'internal_error') });

    await pressButton('Allow');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow' })).toBeEnabled();
  });
});
