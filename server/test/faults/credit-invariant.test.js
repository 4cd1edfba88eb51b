import { setTimeout as sleep } from 'node:timers/promises';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALLOWANCES } from '../../src/http/api-contract.js';
import { listOrphanedFileNames } from '../support/comic-scenarios.js';
import { useTestServer } from '../support/test-server.js';

const GRANTED_CREDITS = 4;
const SPENDING_STATUSES = ['queued', 'rendering', 'done', 'partial'];

const server = useTestServer();

async function createComic({ user, comicIds }, choices) {
  const response = await user.postComic(choices);
  if (response.status === 201) comicIds.push(response.body.id);
  return response;
}

const getComicId = (path) => path.split('/').at(-1);

// `index` also selects an idempotency key, so that some requests are repeated.
const OPERATIONS = {
  createComic: (state) => createComic(state),
  createSequel: (state, path) => createComic(state, { previousComicId: getComicId(path) }),
  createFromScript: (state, path, index) =>
    createComic(state, { scriptId: state.scriptId, scriptEdits: { title: `Title ${index}` } }),
  async previewScript({ user, scriptKeys }, path, index) {
    const response = await user.postScript({}, `script-${index}`);
    if (response.status === 201) scriptKeys.add(index);
    return response;
  },
  redrawPanel: ({ user }, path, index) =>
    user.postRedraw(getComicId(path), {
      index,
      note: index % 2 === 0 ? '' : 'More snow',
      idempotencyKey: `redraw-${index}`,
    }),
  cancelComic: ({ user }, path) => user.request.post(`${path}/cancel`),
  deleteComic: ({ user }, path) => user.request.delete(path),
  redoPanel: ({ user }, path, index) => user.request.post(`${path}/panels/${index}/redo`),
  editPanel: ({ user }, path, index) =>
    user.request.patch(`${path}/panels/${index}`).send({ captionText: `Edit ${index}` }),
  failImages: (state, path, index) =>
    server.fakeModels.addRule({ task: 'image', times: 2 * index + 1, action: 'no-image' }),
  failScript: () => server.fakeModels.addRule({ task: 'script', times: 1, action: 'refuse' }),
  translateComic: ({ user }, path) =>
    user.request.post(`${path}/translate`).send({ captionLang: 'de' }),
  deferCheck: () => server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unavailable' }),
  refuseCheck: () => server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unsafe' }),
  failReviews: (state, path, index) =>
    server.fakeModels.addRule({ task: 'review', times: 2 * index + 1, action: 'unsafe' }),
  delayBatch: (state, path, index) => sleep(100 * index),
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'createComic',
    'delayBatch',
    'redrawPanel',
    'redrawPanel',
    ...Object.keys(OPERATIONS),
  ),
  comicIndex: fc.nat(7),
  index: fc.nat(3),
});
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 6,
  maxLength: 10,
});

async function runOperation(state, { name, comicIndex, index }) {
  const path = `/comics/${state.comicIds[comicIndex % state.comicIds.length]}`;
  const response = await OPERATIONS[name](state, path, index);
  expect(response?.status ?? 200).toBeLessThan(500);
}

// A deleted comic's row is gone, so a trigger records the status that it had.
const RECORD_DELETIONS_SQL = `
  create table deleted_comics (user_id uuid, status text);
  create function record_deletion() returns trigger language plpgsql
    as 'begin insert into deleted_comics values (old.user_id, old.status); return old; end';
  create trigger record_deletion after delete on comics
    for each row execute function record_deletion()`;

async function countAccountedCredits(userId) {
  const { rows } = await server.context.database.raw(
    `select free_credits_left + (
       select count(*)::int
       from (select user_id, status from comics union all table deleted_comics) all_comics
       where user_id = users.id and status = any(?)
     ) as total from users where id = ?`,
    [SPENDING_STATUSES, userId],
  );
  return rows[0].total;
}

async function createState() {
  const user = await server.signUp();
  const changes = { freeCreditsLeft: GRANTED_CREDITS };
  await server.context.database('users').where({ id: user.id }).update(changes);
  const [script, comic] = await Promise.all([user.writeScript(), user.renderComic()]);
  const comicIds = [comic.id, (await user.startComic()).id];
  return { user, comicIds, scriptId: script.id, scriptKeys: new Set() };
}

async function expectSettledComic(comic) {
  expect(comic).toMatchObject({
    status: expect.not.stringMatching(/queued|rendering/),
    isUpdating: false,
  });
  const redrawCount = sumBy(comic.panels, ({ versions }) => versions.slice(1).length);
  expect(comic.redrawsLeft + redrawCount).toBe(ALLOWANCES.redrawsPerComic.free);
  expect(comic.panels.filter(({ versions }) => versions.length > 2)).toEqual([]);
  expect(await listOrphanedFileNames(server, comic)).toEqual([]);
}

test('credits and allowances left plus those reserved or used always equal those granted', async () => {
  const { database } = server.context;
  await database.raw(RECORD_DELETIONS_SQL);

  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    server.fakeModels.resetState();
    const state = await createState();
    const { user } = state;

    for (const batch of batches) {
      await Promise.all(batch.map((operation) => runOperation(state, operation)));
      expect(await countAccountedCredits(user.id)).toBe(GRANTED_CREDITS);
    }
    await server.drainJobs();

    expect(await countAccountedCredits(user.id)).toBe(GRANTED_CREDITS);
    expect(await database('imageRequests').where({ isRunning: true })).toEqual([]);
    const scripts = await database('scripts').where({ userId: user.id });
    expect(scripts).toHaveLength(1 + state.scriptKeys.size);
    expect(scripts.filter(({ status }) => status === 'pending')).toEqual([]);
    for (const comic of (await user.request.get('/comics')).body.comics) {
      await expectSettledComic(comic);
    }
  });
  await fc.assert(property, { seed: 20270110, numRuns: 8, endOnFailure: true });
}, 180_000);
