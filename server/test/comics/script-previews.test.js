import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { enqueueJob } from '../../src/infrastructure/queue.js';
import { expireScripts, grantPro } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const selectScripts = () => server.context.database('scripts').where({ userId: user.id });
const setCreditCount = (freeCreditsLeft) =>
  server.context.database('users').where({ id: user.id }).update({ freeCreditsLeft });

test('a preview has a title and the lettering of each panel, and costs no credit and no image', async () => {
  const script = await user.writeScript();

  const panel = { summary: expect.any(String), captionText: expect.any(String) };
  expect(script).toMatchObject({
    status: 'done',
    title: expect.any(String),
    panels: Array(4).fill(panel),
    previewsLeft: 9,
  });
  expect(await user.getCreditCount()).toBe(2);
  expect(server.listModelRequests('image')).toEqual([]);
});

test('a preview needs a credit left or Pro', async () => {
  await setCreditCount(0);
  const response = await user.postScript();
  await grantPro(server, user);

  expect(response).toMatchObject(createErrorResponse(402, 'no_credit'));
  expect((await user.writeScript()).previewsLeft).toBe(99);
});

test('a preview is written once for a repeated request, even with no credit left', async () => {
  const responses = await Promise.all(range(3).map(() => user.postScript({}, 'key')));
  await setCreditCount(0);
  responses.push(await user.postScript({}, 'key'));
  await server.drainJobs();

  expect(responses.map(({ body }) => body.id)).toEqual(Array(4).fill(responses[0].body.id));
  expect(server.listModelRequests('script')).toHaveLength(1);
});

test('a preview refuses a key that was used with another note', async () => {
  await user.postScript({}, 'key');

  expect(await user.postScript({ note: 'Sillier' }, 'key')).toMatchObject(
    createErrorResponse(409, 'idempotency_key_reused'),
  );
});

test('a preview is limited to 10 a day, also for simultaneous requests', async () => {
  const responses = await Promise.all(range(12).map(() => user.postScript()));

  const refusals = responses.filter(({ status }) => status !== 201);
  expect(refusals).toMatchObject(Array(2).fill(createErrorResponse(429, 'daily_limit_reached')));
  expect(Number(refusals[0].headers['retry-after'])).toBeGreaterThan(23 * 3600);
});

test('a preview with unsafe text fails, returns no text and is not counted', async () => {
  server.fakeModels.addRule({ task: 'script', action: 'unsafe' });

  expect(await user.writeScript()).toMatchObject({
    status: 'failed',
    failureCode: 'unsafe',
    title: null,
    panels: [],
    previewsLeft: 10,
  });
});

test('a preview with a note is written against the previous one', async () => {
  const previous = await user.writeScript();

  const script = await user.writeScript({ note: 'Sillier' });

  expect(script.panels).not.toEqual(previous.panels);
  expect(server.listModelRequests('script')[1].input).toMatchObject({
    note: 'Sillier',
    previousVersion: { panels: previous.panels.map(({ summary }) => ({ summary })) },
  });
});

test('a preview with a scriptId is written against that version, not the latest', async () => {
  const selected = await user.writeScript();
  await user.writeScript();

  await user.writeScript({ scriptId: selected.id, note: 'Sillier' });

  expect(server.listModelRequests('script')[2].input.previousVersion).toMatchObject({
    panels: selected.panels.map(({ summary }) => ({ summary })),
  });
});

test('a preview with scriptEdits is written against the edited text, even if it overflows', async () => {
  const { id: scriptId } = await user.writeScript();
  const text = '語'.repeat(90);
  const balloons = Array(4).fill({ speakerIndex: 0, kind: 'speech', text });

  await user.writeScript({
    scriptId,
    scriptEdits: { title: 'Our hike', panels: [{ captionText: 'At dawn', balloons }] },
  });

  const { title, panels } = server.listModelRequests('script')[1].input.previousVersion;
  expect(title).toBe('Our hike');
  expect(panels[0].words).toEqual(['At dawn', text, text, text, text]);
});

test('a preview with unsafe scriptEdits gives 422', async () => {
  const { id: scriptId } = await user.writeScript();

  expect(await user.postScript({ scriptId, scriptEdits: { title: 'Gore' } })).toMatchObject(
    createErrorResponse(422, 'unsafe'),
  );
});

test('a preview checks its scriptEdits in the job when the story model is down', async () => {
  const { id: scriptId } = await user.writeScript();
  server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unavailable' });

  const script = await user.writeScript({ scriptId, scriptEdits: { title: 'Gore' } });

  expect(script.failureCode).toBe('unsafe');
  expect(server.listModelRequests('script')).toHaveLength(1);
});

test('a preview with an unsafe note gives 422', async () => {
  expect(await user.postScript({ note: 'More gore' })).toMatchObject(
    createErrorResponse(422, 'unsafe'),
  );
});

test('a preview checks its note in the job when the story model is down', async () => {
  server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unavailable' });

  expect((await user.writeScript({ note: 'More gore' })).failureCode).toBe('unsafe');
  expect(server.listModelRequests('script')).toEqual([]);
});

test('a preview is retried after an outage of the story model', async () => {
  server.fakeModels.addRule({ task: 'script', times: 2, action: 'unavailable' });
  const { body } = await user.postScript();

  await server.drainJobs();

  expect((await user.waitForScript(body.id)).status).toBe('done');
});

test("a preview does not wait for another user's previews", async () => {
  server.fakeModels.addRule({ task: 'script', times: 1, action: 'hang' });
  await Promise.all(range(5).map(() => user.postScript()));
  await waitUntil(() => server.listModelRequests('script').length > 0);

  const script = await (await server.signUp()).writeScript();

  expect(script.status).toBe('done');
  expect(server.listModelRequests('script')).toHaveLength(2);
  server.fakeModels.releaseOldestRequest();
});

test('a preview gives 410 once it has expired, and is then deleted', async () => {
  const { id } = await user.writeScript();
  await expireScripts(server, user);

  const responses = [
    await user.request.get(`/scripts/${id}`),
    await user.postComic({ scriptId: id }),
  ];
  await enqueueJob(server.context.database, { task: 'delete_expired_scripts', payload: {} });
  await server.drainJobs();

  expect(responses).toMatchObject(Array(2).fill(createErrorResponse(410, 'script_expired')));
  expect(await selectScripts()).toEqual([]);
});

test('a preview gives another user 404 on every route', async () => {
  const { id } = await user.writeScript();
  const otherUser = await server.signUp();

  const responses = [
    await otherUser.request.get(`/scripts/${id}`),
    await otherUser.request.post(`/scripts/${id}/panels/0/fit`).send({}),
    await otherUser.postScript({ scriptId: id }),
    await otherUser.postComic({ scriptId: id }),
  ];

  expect(responses).toMatchObject(Array(4).fill(createErrorResponse(404, 'not_found')));
});

test('a preview is deleted with the account', async () => {
  await user.writeScript();

  await user.request.delete('/account').expect(204);

  expect(await selectScripts()).toEqual([]);
});
