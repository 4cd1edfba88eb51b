import { describe, expect, test, onTestFinished } from 'vitest';
import { createSession } from '../../src/accounts/sessions.js';
import { enqueueJob } from '../../src/infrastructure/queue.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = useTestServer();

const selectSessions = (user) => server.context.database('sessions').where({ userId: user.id });
const setExpiry = (user, dayCount) =>
  selectSessions(user).update({ expiresAt: new Date(Date.now() + dayCount * DAY_MS) });
const getAccountWithToken = (token) =>
  server.request.get('/account').auth(token, { type: 'bearer' });

describe('a session', () => {
  test('is stored without its token', async () => {
    const user = await server.signUp();

    const sessions = await selectSessions(user);

    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(user.token);
  });

  test('ends at logout', async () => {
    const user = await server.signUp();

    await user.request.post('/auth/logout').expect(204);

    const response = await user.request.get('/account');
    expect(response).toMatchObject(createErrorResponse(401, 'unauthenticated'));
  });

  test('stays valid after the logout of another device', async () => {
    const user = await server.signUp();
    const otherToken = await createSession(server.context.database, user.id);

    await user.request.post('/auth/logout').expect(204);

    expect((await getAccountWithToken(otherToken)).status).toBe(200);
  });

  test('is refused after its expiry', async () => {
    const user = await server.signUp();
    await setExpiry(user, -1);

    expect((await user.request.get('/account')).status).toBe(401);
  });

  test('is extended to 90 days when it is used near its expiry', async () => {
    const user = await server.signUp();
    await setExpiry(user, 1);

    await user.getAccount();

    const { expiresAt } = await selectSessions(user).first();
    expect((expiresAt - Date.now()) / DAY_MS).toBeCloseTo(90, 0);
  });

  test('is not written again when it was extended within the last day', async () => {
    const user = await server.signUp();
    await setExpiry(user, 89.5);
    const sessionsBefore = await selectSessions(user);

    await user.getAccount();

    expect(await selectSessions(user)).toEqual(sessionsBefore);
  });

  test.each([
    ['a JSON request', (request) => request.get('/account')],
    ['an upload', (request) => request.post('/photos').attach('photo', Buffer.alloc(1), 'a.jpg')],
  ])('gives %s a 500 when the database query fails', async (_, sendRequest) => {
    const user = await server.signUp();
    const { database } = server.context;
    await database.raw('alter table sessions rename to unavailable_sessions');
    onTestFinished(() => database.raw('alter table unavailable_sessions rename to sessions'));

    const response = await sendRequest(user.request);

    expect(response).toMatchObject(createErrorResponse(500, 'internal_error'));
  });

  test('is deleted by the scheduled job only once it has expired', async () => {
    const [expiredUser, activeUser] = [await server.signUp(), await server.signUp()];
    await setExpiry(expiredUser, -1);

    await enqueueJob(server.context.database, { task: 'delete_expired_credentials', payload: {} });
    await server.drainJobs();

    expect(await selectSessions(expiredUser)).toHaveLength(0);
    expect(await selectSessions(activeUser)).toHaveLength(1);
  });
});
