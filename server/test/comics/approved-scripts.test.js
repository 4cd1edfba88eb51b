import { expect, test } from 'vitest';
import { expireScripts } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const postEdits = async (scriptEdits) =>
  user.postComic({ scriptId: (await user.writeScript()).id, scriptEdits });

test("the comic has the script's text, in any style, with no further script or check", async () => {
  const script = await user.writeScript();
  server.fakeModels.resetState();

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

test('the comic has the edits, trimmed', async () => {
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
])(
  'POST /comics refuses a bad edit with %i %s, and keeps the credit',
  async (status, code, scriptEdits) => {
    expect(await postEdits(scriptEdits)).toMatchObject(createErrorResponse(status, code));
    expect(await user.getCreditCount()).toBe(2);
  },
);

test.each([
  [true, 201, { captionText: 'At dawn' }],
  [false, 422, { balloons: Array(4).fill(longBalloon) }],
])(
  'the fit check gives %s for text that POST /comics answers with %i',
  async (isFitting, status, edits) => {
    const { id: scriptId } = await user.writeScript();

    await user.request
      .post(`/scripts/${scriptId}/panels/1/fit`)
      .send(edits)
      .expect(200, { isFitting });

    const response = await user.postComic({ scriptId, scriptEdits: { panels: [{}, edits] } });
    expect(response.status).toBe(status);
  },
);

test('the fit check accepts any text for a script that 1.1.0 stored without its choices', async () => {
  const { id } = await user.writeScript();
  await server.context.database('scripts').where({ id }).update({ input: null });

  const response = await user.request
    .post(`/scripts/${id}/panels/0/fit`)
    .send({ captionText: 'Hi' });

  expect(response.body).toEqual({ isFitting: true });
});

test('the comic never shows an unsafe edit whose check was deferred', async () => {
  const { id: scriptId } = await user.writeScript();
  server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unavailable' });

  const started = await user.startComic({ scriptId, scriptEdits: { title: 'Gore' } });
  const comic = await user.waitForComic(started.id);

  expect(JSON.stringify([started, comic])).not.toContain('Gore');
  expect(comic.failureCode).toBe('unsafe');
  expect(await user.getCreditCount()).toBe(2);
});

test.each([{ panelCount: 6 }, { subjectNames: ['Mia'] }, { storyText: 'Another story' }])(
  'POST /comics refuses the changed choice %o',
  async (choices) => {
    const { id: scriptId } = await user.writeScript();

    expect(await user.postComic({ scriptId, ...choices })).toMatchObject(
      createErrorResponse(409, 'script_mismatch'),
    );
  },
);

test('the comic is returned by a repeated request after the script has expired', async () => {
  const choices = { scriptId: (await user.writeScript()).id, scriptEdits: { title: 'Our hike' } };
  const { body } = await user.postComic(choices, 'key');
  await expireScripts(server, user);

  expect((await user.postComic(choices, 'key')).body.id).toBe(body.id);
  expect(await user.getCreditCount()).toBe(1);
});

test('POST /comics refuses a key that was used with other edits', async () => {
  const { id: scriptId } = await user.writeScript();
  await user.postComic({ scriptId, scriptEdits: { title: 'One' } }, 'key');

  const response = await user.postComic({ scriptId, scriptEdits: { title: 'Two' } }, 'key');

  expect(response).toMatchObject(createErrorResponse(409, 'idempotency_key_reused'));
});
