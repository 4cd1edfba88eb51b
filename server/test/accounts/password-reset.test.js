import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { RESET_MAIL_TEXTS } from '../../src/accounts/reset-mail.js';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { MAX_DELIVERY_ATTEMPTS } from '../../src/notifications/delivery-task.js';
import { createVendorServices } from '../../src/vendors/vendor-services.js';
import { TEST_PASSWORD } from '../support/api-client.js';
import { createErrorResponse } from '../support/error-response.js';
import { startSmtpInbox } from '../support/smtp-inbox.js';
import { useTestServer } from '../support/test-server.js';

const NEW_PASSWORD = 'a brand new password';
const INVALID_CODE = createErrorResponse(400, 'invalid_reset_code');

const inbox = await startSmtpInbox();
const { mailer } = createVendorServices({ PUBLIC_URL: 'https://comics.test', SMTP_URL: inbox.url });
const server = useTestServer(() => ({ services: { mailer } }));

const postReset = (email) => server.request.post('/auth/password-reset').send({ email });
const postLogIn = (email, password) => server.request.post('/auth/login').send({ email, password });
const confirmReset = ({ email }, code) =>
  server.request.post('/auth/password-reset/confirm').send({ email, code, password: NEW_PASSWORD });

async function requestMail({ email }) {
  await postReset(email).expect(204);
  await server.drainJobs();
  return inbox.messages.findLast(({ to }) => to === email);
}

const requestCode = async (user) => (await requestMail(user)).text.match(/\d{6}/)[0];
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

const sendWrongCodes = (user, code, count) =>
  Promise.all(Array.from({ length: count }, () => confirmReset(user, getWrongCode(code))));

describe('requesting a reset', () => {
  test("sends the mail from the public URL's host when MAIL_FROM is unset", async () => {
    expect((await requestMail(await server.signUp())).from).toBe('no-reply@comics.test');
  });

  test.each(APP_LANGUAGES)('sends the mail in the account locale %s', async (locale) => {
    const user = await server.signUp();
    await user.request.patch('/account').send({ locale });

    expect((await requestMail(user)).text).toContain(RESET_MAIL_TEXTS[locale].instruction);
  });

  test.each([
    ['ja-JP', 'ja'],
    ['*', 'de'],
    ['sv', 'de'],
  ])(
    'with Accept-Language %s and the account locale de sends the mail in %s',
    async (header, language) => {
      const user = await server.signUp();
      await user.request.patch('/account').send({ locale: 'de' });

      await postReset(user.email).set('Accept-Language', header).expect(204);
      await server.drainJobs();

      expect(inbox.messages.at(-1).text).toContain(RESET_MAIL_TEXTS[language].instruction);
    },
  );

  test('delivers to an international domain', async () => {
    await server.signUp('info@müller.test');

    await requestMail({ email: 'INFO@MÜLLER.test' });

    expect(inbox.messages.at(-1).to).toMatch(/^info@(müller|xn--mller-kva)\.test$/);
  });

  test('logs a mail that the SMTP server keeps refusing, and deletes its job', async () => {
    const user = await server.signUp();
    inbox.refusalCount = MAX_DELIVERY_ATTEMPTS;

    expect(await requestMail(user)).toBeUndefined();
    expect(server.logLines.join()).toContain('dropped after its last attempt');
  });

  test('gives an unknown address the usual reply and no mail', async () => {
    expect(await requestMail({ email: 'unknown@panelkin.test' })).toBeUndefined();
  });

  test('sends nothing to the address of an account that has no password', async () => {
    const credentials = { idToken: 'fake:apple:1', nonce: randomUUID() };
    const { body } = await server.request.post('/auth/apple').send(credentials).expect(200);

    expect(await requestMail(body.user)).toBeUndefined();
  });

  test('stores the code as an argon2id hash', async () => {
    const user = await server.signUp();
    await requestMail(user);

    const reset = await server.context
      .database('passwordResets')
      .where({ userId: user.id })
      .first();
    expect(reset.codeHash).toMatch(/^\$argon2id\$/);
  });

  test('delivers a working code after the SMTP server refused once', async () => {
    const user = await server.signUp();
    inbox.refusalCount = 1;

    expect((await confirmReset(user, await requestCode(user))).status).toBe(200);
  });

  test("keeps the address in the SMTP server's refusal out of the logs", async () => {
    const user = await server.signUp();
    inbox.refusalCount = 1;

    await requestMail(user);

    expect(server.logLines.join()).toContain('response code 450');
    expect(server.logLines.join()).not.toContain(user.email);
  });
});

describe('confirming a reset', () => {
  test('replaces the password', async () => {
    const user = await server.signUp();

    await confirmReset(user, await requestCode(user)).expect(200);

    expect((await postLogIn(user.email, TEST_PASSWORD)).status).toBe(401);
    expect((await postLogIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('ends every session but the new one', async () => {
    const user = await server.signUp();

    const { body } = await confirmReset(user, await requestCode(user));

    const newSession = await server.request.get('/account').auth(body.token, { type: 'bearer' });
    expect(newSession.status).toBe(200);
    expect((await user.request.get('/account')).status).toBe(401);
  });

  test('accepts a code once, even from simultaneous requests', async () => {
    const user = await server.signUp();
    const code = await requestCode(user);

    const responses = await Promise.all([1, 2, 3].map(() => confirmReset(user, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('accepts the right code after four wrong ones', async () => {
    const user = await server.signUp();
    const code = await requestCode(user);
    await sendWrongCodes(user, code, 4);

    expect((await confirmReset(user, code)).status).toBe(200);
  });

  test('refuses the right code after five simultaneous wrong ones', async () => {
    const user = await server.signUp();
    const code = await requestCode(user);
    await sendWrongCodes(user, code, 5);

    expect(await confirmReset(user, code)).toMatchObject(INVALID_CODE);
  });

  test('refuses an expired code', async () => {
    const user = await server.signUp();
    const code = await requestCode(user);
    await server.context.database('passwordResets').update({ expiresAt: new Date(0) });

    expect(await confirmReset(user, code)).toMatchObject(INVALID_CODE);
  });

  test('refuses a code that a newer one replaced', async () => {
    const user = await server.signUp();
    const firstCode = await requestCode(user);
    await requestCode(user);

    expect(await confirmReset(user, firstCode)).toMatchObject(INVALID_CODE);
  });

  test("refuses another user's code", async () => {
    const [user, otherUser] = [await server.signUp(), await server.signUp()];
    await requestCode(user);

    expect(await confirmReset(user, await requestCode(otherUser))).toMatchObject(INVALID_CODE);
  });

  test('answers an unknown address like a wrong code', async () => {
    const user = await server.signUp();
    const [wrongCode] = await sendWrongCodes(user, await requestCode(user), 1);

    const unknownAddress = await confirmReset({ email: 'unknown@panelkin.test' }, '123456');

    expect(unknownAddress).toMatchObject({ status: wrongCode.status, text: wrongCode.text });
  });
});
