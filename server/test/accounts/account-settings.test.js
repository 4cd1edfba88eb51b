import { expect, test } from 'vitest';
import { assertAiConsent } from '../../src/accounts/ai-consent.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const setConsent = (hasAiConsent) =>
  user.request.patch('/account').send({ hasAiConsent }).expect(200);

test('hasAiConsent is null for a new account', () => {
  expect(user.hasAiConsent).toBeNull();
});

test.each([true, false])('hasAiConsent is stored as %s', async (hasAiConsent) => {
  await setConsent(hasAiConsent);

  expect((await user.getAccount()).hasAiConsent).toBe(hasAiConsent);
});

test('assertAiConsent rejects after the consent is withdrawn', async () => {
  await setConsent(false);

  await expect(assertAiConsent(server.context.database, user.id)).rejects.toMatchObject({
    status: 403,
    code: 'consent_required',
  });
});

test('the locale and tourSeen are stored', async () => {
  await user.request.patch('/account').send({ locale: 'ja', tourSeen: true }).expect(200);

  expect(await user.getAccount()).toMatchObject({ locale: 'ja', tourSeen: true });
});

test.each([
  { freeCreditsLeft: 99 },
  { proExpiresAt: '2099-01-01T00:00:00Z' },
  { locale: 'xx' },
  {},
])('the change %j is refused', async (changes) => {
  const response = await user.request.patch('/account').send(changes);

  expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
});
