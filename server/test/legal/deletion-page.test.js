import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { DELETION_MAIL_TEXTS } from '../../src/accounts/deletion-mail.js';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { RATE_LIMITS } from '../../src/http/rate-limiter.js';
import { createVendorServices } from '../../src/vendors/vendor-services.js';
import { createUserClient } from '../support/api-client.js';
import { startSmtpInbox } from '../support/smtp-inbox.js';
import { useTestServer } from '../support/test-server.js';

const inbox = await startSmtpInbox();
const { mailer } = createVendorServices({ PUBLIC_URL: 'https://comics.test', SMTP_URL: inbox.url });
const settings = { RATE_LIMIT_MULTIPLIER: '1' };
const server = useTestServer(() => ({ settings, services: { mailer } }));
let user;

beforeEach(async () => {
  inbox.messages.length = 0;
  await server.context.database('rateLimits').delete();
  user = await server.signUp();
});

const postEmail = (email, query = '') =>
  server.request.post(`/delete-account${query}`).type('form').send({ email });
const postToken = (token) =>
  server.request.post('/delete-account/confirm').type('form').send({ token });
const getAccountStatus = async ({ request }) => (await request.get('/account')).status;

async function requestLink(email) {
  await postEmail(email).expect(200);
  await server.drainJobs();
  const url = new URL(inbox.messages.at(-1).text.match(/https:\S+/)[0]);
  return { path: url.pathname + url.search, token: url.searchParams.get('token') };
}

test('deletes the account and its files once the mailed link is confirmed', async () => {
  await user.uploadPhoto();
  const { path } = await requestLink(` ${user.email.toUpperCase()} `);
  const { text } = await server.request.get(path).expect(200);

  await postToken(text.match(/name="token" value="(.*?)"/)[1]).expect(200);

  expect(await getAccountStatus(user)).toBe(401);
  expect(await server.listStoredKeys()).toEqual([]);
});

test('deletes nothing when the link is only opened', async () => {
  await server.request.get((await requestLink(user.email)).path).expect(200);

  expect(await getAccountStatus(user)).toBe(200);
});

test('deletes every account with that address, and no other', async () => {
  const credentials = { idToken: 'fake:google:1', nonce: randomUUID() };
  const { body } = await server.request.post('/auth/google').send(credentials);
  const users = [createUserClient(server.url, body), await server.signUp(body.user.email), user];

  await postToken((await requestLink(body.user.email)).token);

  expect(await Promise.all(users.map(getAccountStatus))).toEqual([401, 401, 200]);
});

test('rejects an expired link', async () => {
  const { token } = await requestLink(user.email);
  await server.context.database('deletionTokens').update({ expiresAt: new Date(0) });

  await postToken(token).expect(410);

  expect(await getAccountStatus(user)).toBe(200);
});

test.each(['', '?token=unknown', '?token=a&token=b'])('rejects the link "%s"', async (query) => {
  expect((await server.request.get(`/delete-account/confirm${query}`)).status).toBe(410);
});

test('responds to an unknown address with the same page and sends no mail', async () => {
  const { text } = await postEmail('unknown@panelkin.test').expect(200);
  await server.drainJobs();

  expect(text).toContain('Check your inbox');
  expect(inbox.messages).toEqual([]);
});

test('retries the mail after an SMTP rejection', async () => {
  inbox.refusalCount = 1;

  expect((await postToken((await requestLink(user.email)).token)).status).toBe(200);
});

test.each(APP_LANGUAGES)('writes the mail in the language of the page, %s', async (language) => {
  await postEmail(user.email, `?lang=${language}`).expect(200);
  await server.drainJobs();

  expect(inbox.messages[0].text).toContain(DELETION_MAIL_TEXTS[language].instruction);
});

test('renders an invalid address escaped, with an error', async () => {
  const { text } = await postEmail('"><b>').expect(400);

  expect(text).toMatch(/value="&quot;&gt;&lt;b&gt;".*Enter an email address/s);
});

test('rejects an address of more than 254 characters', async () => {
  expect((await postEmail(`${'a'.repeat(250)}@comics.test`)).status).toBe(400);
});

test('shows the retry delay above the rate limit of one address', async () => {
  const { points } = RATE_LIMITS.deletionMailByEmailAndAddress;
  await Promise.all(Array.from({ length: points }, () => postEmail('unknown@panelkin.test')));

  const { text } = await postEmail('unknown@panelkin.test').expect(429);

  expect(text).toContain('Try again in 24 hours.');
});
