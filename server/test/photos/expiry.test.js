import { expect, test } from 'vitest';
import { markSubjectsUsed } from '../../src/photos/subject-repository.js';
import { createPhotoTasks } from '../../src/photos/tasks.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';
import { getStoredState } from './photo-requests.js';

const server = useTestServer();

function setDaysSinceLastUse(user, dayCount) {
  const { database } = server.context;
  return database('photos')
    .where({ userId: user.id })
    .update({ lastUsedAt: database.raw('now() - make_interval(days => ?)', [dayCount]) });
}

async function createUserWithPhoto(daysSinceLastUse) {
  const user = await server.signUp();
  const photo = await user.uploadPhoto();
  await setDaysSinceLastUse(user, daysSinceLastUse);
  return { user, photoId: photo.id, subjectIds: photo.subjects.map(({ id }) => id) };
}

const runExpiryTask = () => createPhotoTasks(server.context).delete_expired_photos();
const countPhotos = async (user) => (await getStoredState(server, user)).rows.length;

test('30 days after its last use, a photo is deleted with its subjects and files', async () => {
  const { user } = await createUserWithPhoto(30);

  await runExpiryTask();
  await server.drainJobs();

  expect(await getStoredState(server, user)).toEqual({ rows: [], keys: [] });
  expect(await server.context.database('subjects').where({ userId: user.id })).toEqual([]);
});

test('the deletion of expired files has a lower priority than other jobs', async () => {
  await createUserWithPhoto(30);

  // The worker cannot take a job that is not committed.
  const transaction = await server.context.database.transaction();
  await createPhotoTasks({ database: transaction }).delete_expired_photos();
  const priorities = await transaction('graphile_worker.jobs')
    .where({ taskIdentifier: 'delete_files' })
    .pluck('priority');
  await transaction.commit();

  expect(priorities).toEqual([100]);
});

test('29 days after its last use, a photo is kept', async () => {
  const { user } = await createUserWithPhoto(29);

  await runExpiryTask();

  expect(await countPhotos(user)).toBe(1);
});

test('a new comic restarts the 30 days', async () => {
  const { user, photoId } = await createUserWithPhoto(30);
  await user.renderComic({ photoId });

  await runExpiryTask();

  expect(await countPhotos(user)).toBe(1);
});

test('a script preview restarts the 30 days', async () => {
  const { user, subjectIds } = await createUserWithPhoto(30);
  await user.writeScript({ subjectIds });

  await runExpiryTask();

  expect(await countPhotos(user)).toBe(1);
});

test('a repeated upload restarts the 30 days', async () => {
  const { user } = await createUserWithPhoto(30);
  await user.uploadPhoto();

  await runExpiryTask();

  expect(await countPhotos(user)).toBe(1);
});

test('a comic keeps its page after its photo has expired', async () => {
  const user = await server.signUp();
  const comic = await user.renderComic();
  await setDaysSinceLastUse(user, 30);

  await runExpiryTask();
  await server.drainJobs();

  expect(await countPhotos(user)).toBe(0);
  await user.request.get(comic.pageImageUrl).expect(200);
});

test('the photo of a comic that is still rendering is kept', async () => {
  const user = await server.signUp();
  server.fakeModels.addRule({ task: 'image', action: 'unavailable' });
  const comic = await user.startComic();
  await waitUntil(() => server.listModelRequests('image').length > 0);
  await setDaysSinceLastUse(user, 30);

  await runExpiryTask();

  expect(await countPhotos(user)).toBe(1);
  await user.request.post(`/comics/${comic.id}/cancel`);
});

test('a photo that an open transaction has marked as used is kept', async () => {
  const { user, subjectIds } = await createUserWithPhoto(30);

  await server.context.database.transaction(async (transaction) => {
    await markSubjectsUsed(transaction, { userId: user.id, subjectIds });
    await runExpiryTask();
  });

  expect(await countPhotos(user)).toBe(1);
});
