import { expect, test } from 'vitest';
import { assertAiConsent } from '../../src/accounts/ai-consent.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const setConsent = (hasAiConsent) =>
  user.request.patch('/account').send({ hasAiConsent }).expect(200);

test('is null for a new account', () => {
  expect(user.hasAiConsent).toBeNull();
});

test.each([true, false])('is stored as %s', async (hasAiConsent) => {
  await setConsent(hasAiConsent);

  expect((await user.getAccount()).hasAiConsent).toBe(hasAiConsent);
});

test('is required once it was withdrawn', async () => {
  await setConsent(false);

  await expect(assertAiConsent(server.context.database, user.id)).rejects.toMatchObject({
    status: 403,
    code: 'consent_required',
  });
});
