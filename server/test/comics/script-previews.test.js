import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { enqueueJob } from '../../src/infrastructure/queue.js';
import { grantPro } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const selectScripts = () => server.context.database('scripts').where({ userId: user.id });
const expireScripts = () => selectScripts().update({ expiresAt: new Date(Date.now() - 1000) });
const setCreditCount = (freeCreditsLeft) =>
  server.context.database('users').where({ id: user.id }).update({ freeCreditsLeft });

describe('a preview', () => {
  test('has a title and the words of each panel, and costs no credit and no image', async () => {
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

  test('needs a credit left or Pro', async () => {
    await setCreditCount(0);
    const response = await user.postScript();
    await grantPro(server, user);

    expect(response).toMatchObject(createErrorResponse(402, 'no_credit'));
    expect((await user.writeScript()).previewsLeft).toBe(99);
  });

  test('is written once for a repeated request, even with no credit left', async () => {
    const responses = await Promise.all(range(3).map(() => user.postScript({}, 'key')));
    await setCreditCount(0);
    responses.push(await user.postScript({}, 'key'));
    await server.drainJobs();

    expect(responses.map(({ body }) => body.id)).toEqual(Array(4).fill(responses[0].body.id));
    expect(server.listModelRequests('script')).toHaveLength(1);
  });

  test('refuses a key that was used with another note', async () => {
    await user.postScript({}, 'key');

    expect(await user.postScript({ note: 'Sillier' }, 'key')).toMatchObject(
      createErrorResponse(409, 'idempotency_key_reused'),
    );
  });

  test('is limited to 10 a day, also for simultaneous requests', async () => {
    const responses = await Promise.all(range(12).map(() => user.postScript()));

    const refusals = responses.filter(({ status }) => status !== 201);
    expect(refusals).toMatchObject(Array(2).fill(createErrorResponse(429, 'daily_limit_reached')));
    expect(Number(refusals[0].headers['retry-after'])).toBeGreaterThan(23 * 3600);
  });

  test('with unsafe words fails, shows none and is not counted', async () => {
    server.fakeModels.addRule({ task: 'script', action: 'unsafe' });

    expect(await user.writeScript()).toMatchObject({
      status: 'failed',
      failureCode: 'unsafe',
      title: null,
      panels: [],
      previewsLeft: 10,
    });
  });

  test('with a note is written against the previous one', async () => {
    const previous = await user.writeScript();

    const script = await user.writeScript({ note: 'Sillier' });

    expect(script.panels).not.toEqual(previous.panels);
    expect(server.listModelRequests('script')[1].input).toMatchObject({
      note: 'Sillier',
      previousVersion: { panels: previous.panels.map(({ summary }) => ({ summary })) },
    });
  });

  test('with an unsafe note gives 422', async () => {
    expect(await user.postScript({ note: 'More gore' })).toMatchObject(
      createErrorResponse(422, 'unsafe'),
    );
  });

  test('checks its note in the job when the story model is down', async () => {
    server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unavailable' });

    expect((await user.writeScript({ note: 'More gore' })).failureCode).toBe('unsafe');
    expect(server.listModelRequests('script')).toEqual([]);
  });

  test('outlasts an outage of the story model', async () => {
    server.fakeModels.addRule({ task: 'script', times: 2, action: 'unavailable' });
    const { body } = await user.postScript();

    await server.drainJobs();

    expect((await user.waitForScript(body.id)).status).toBe('done');
  });

  test("does not wait for another user's previews", async () => {
    server.fakeModels.addRule({ task: 'script', times: 1, action: 'hang' });
    await Promise.all(range(5).map(() => user.postScript()));
    await waitUntil(() => server.listModelRequests('script').length > 0);

    const script = await (await server.signUp()).writeScript();

    expect(script.status).toBe('done');
    expect(server.listModelRequests('script')).toHaveLength(2);
    server.fakeModels.releaseOldest();
  });

  test('gives 410 once it has expired, and is then deleted', async () => {
    const { id } = await user.writeScript();
    await expireScripts();

    const responses = [
      await user.request.get(`/scripts/${id}`),
      await user.postComic({ scriptId: id }),
    ];
    await enqueueJob(server.context.database, { task: 'delete_expired_scripts', payload: {} });
    await server.drainJobs();

    expect(responses).toMatchObject(Array(2).fill(createErrorResponse(410, 'script_expired')));
    expect(await selectScripts()).toEqual([]);
  });

  test('can be neither read nor drawn by another user', async () => {
    const { id } = await user.writeScript();
    const otherUser = await server.signUp();

    const responses = [
      await otherUser.request.get(`/scripts/${id}`),
      await otherUser.postComic({ scriptId: id }),
    ];

    expect(responses).toMatchObject(Array(2).fill(createErrorResponse(404, 'not_found')));
  });

  test('is deleted with the account', async () => {
    await user.writeScript();

    await user.request.delete('/account').expect(204);

    expect(await selectScripts()).toEqual([]);
  });
});

describe('a comic from a script', () => {
  const postEdits = async (scriptEdits) =>
    user.postComic({ scriptId: (await user.writeScript()).id, scriptEdits });

  test("has the script's words, in any style, with no further script or check", async () => {
    const script = await user.writeScript();
    server.fakeModels.reset();

    const comic = await user.renderComic({ scriptId: script.id, styleId: 'anime' });

    expect(comic).toMatchObject({
      status: 'done',
      title: script.title,
      panels: script.panels.map(({ captionText, balloons, soundEffect }) => ({
        captionText,
        balloons,
        soundEffect,
      })),
    });
    expect(new Set(server.fakeModels.requests.map(({ task }) => task))).toEqual(
      new Set(['image', 'review']),
    );
  });

  test('has the edits, trimmed', async () => {
    const balloon = { speakerIndex: 0, kind: 'shout', text: ' Left! ' };
    const { body } = await postEdits({
      title: ' Our hike ',
      panels: [{}, { captionText: '', balloons: [balloon], soundEffect: 'BONK' }],
    });

    const comic = await user.waitForComic(body.id);

    expect(comic.title).toBe('Our hike');
    expect(comic.panels[1]).toMatchObject({
      captionText: '',
      balloons: [{ ...balloon, text: 'Left!' }],
      soundEffect: 'BONK',
    });
  });

  const longBalloon = { speakerIndex: 0, kind: 'speech', text: '語'.repeat(90) };
  test.each([
    [422, 'unsafe', { panels: [{ captionText: 'So much gore' }] }],
    [422, 'unprintable_text', { title: '\u{13000}' }],
    [422, 'text_does_not_fit', { panels: [{ balloons: Array(4).fill(longBalloon) }] }],
    [400, 'invalid_request', { panels: [{ balloons: [{ ...longBalloon, speakerIndex: 1 }] }] }],
    [400, 'invalid_request', { panels: Array(5).fill({}) }],
  ])('refuses a bad edit with %i %s, and keeps the credit', async (status, code, scriptEdits) => {
    expect(await postEdits(scriptEdits)).toMatchObject(createErrorResponse(status, code));
    expect(await user.getCreditCount()).toBe(2);
  });

  test('never shows an unsafe edit whose check was deferred', async () => {
    const { id: scriptId } = await user.writeScript();
    server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unavailable' });

    const started = await user.startComic({ scriptId, scriptEdits: { title: 'Gore' } });
    const comic = await user.waitForComic(started.id);

    expect(JSON.stringify([started, comic])).not.toContain('Gore');
    expect(comic.failureCode).toBe('unsafe');
    expect(await user.getCreditCount()).toBe(2);
  });

  test.each([{ panelCount: 6 }, { subjectNames: ['Mia'] }, { storyText: 'Another story' }])(
    'refuses the changed choice %o',
    async (choices) => {
      const { id: scriptId } = await user.writeScript();

      expect(await user.postComic({ scriptId, ...choices })).toMatchObject(
        createErrorResponse(409, 'script_mismatch'),
      );
    },
  );

  test('is returned by a repeated request after the script has expired', async () => {
    const choices = { scriptId: (await user.writeScript()).id, scriptEdits: { title: 'Our hike' } };
    const { body } = await user.postComic(choices, 'key');
    await expireScripts();

    expect((await user.postComic(choices, 'key')).body.id).toBe(body.id);
    expect(await user.getCreditCount()).toBe(1);
  });

  test('refuses a key that was used with other edits', async () => {
    const { id: scriptId } = await user.writeScript();
    await user.postComic({ scriptId, scriptEdits: { title: 'One' } }, 'key');

    const response = await user.postComic({ scriptId, scriptEdits: { title: 'Two' } }, 'key');

    expect(response).toMatchObject(createErrorResponse(409, 'idempotency_key_reused'));
  });
});
