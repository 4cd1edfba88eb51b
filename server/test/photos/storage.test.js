import { afterEach, expect, test, vi } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limiter.js';
import { getUserPrefix } from '../../src/infrastructure/storage.js';
import { loadSubjectReferences } from '../../src/photos/subject-references.js';
import { readFixture } from '../support/photo-fixtures.js';
import { startTestServer, useTestServer } from '../support/test-server.js';
import { getStoredState, postPhoto } from './photo-requests.js';

// The reference and one crop.
const FILES_PER_PHOTO = 2;
const EMPTY_STATE = { rows: [], keys: [] };

const server = useTestServer();
const astronaut = await readFixture('astronaut.jpg');

afterEach(() => vi.restoreAllMocks());

/** Lets the first file write pass, and runs `callback` before the second. */
function interceptSecondWrite(callback) {
  const { writeFile } = server.context.storage;
  vi.spyOn(server.context.storage, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockImplementationOnce(async (key, content) => {
      await callback();
      await writeFile(key, content);
    });
}

const throwStorageError = () => Promise.reject(new Error('No space left on device'));

test('a repeated upload returns the same photo without detection or a model call', async () => {
  const user = await server.signUp();
  const photo = await user.uploadPhoto();
  const detectSubjects = vi.spyOn(server.context.subjectDetector, 'detectSubjects');

  const repeatedPhoto = await user.uploadPhoto();

  expect(repeatedPhoto).toEqual(photo);
  expect(detectSubjects).not.toHaveBeenCalled();
  expect(server.listModelRequests('photo')).toHaveLength(1);
});

test.each(['reference.jpg', 'subject-0.jpg'])(
  'a repeated upload stores a missing %s again, under the same ids',
  async (fileName) => {
    const user = await server.signUp();
    const photo = await user.uploadPhoto();
    const { keys } = await getStoredState(server, user);
    await server.context.storage.deleteFile(keys.find((key) => key.endsWith(fileName)));

    const repeatedPhoto = await user.uploadPhoto();
    await server.drainJobs();

    expect(repeatedPhoto).toEqual(photo);
    expect((await getStoredState(server, user)).keys.toSorted()).toEqual(keys.toSorted());
  },
);

test('a subject whose files are missing has no references', async () => {
  const user = await server.signUp();
  const { subjects } = await user.uploadPhoto();
  await server.context.storage.deleteFiles(getUserPrefix(user.id));

  expect(await loadSubjectReferences(server.context, [subjects[0].id])).toBeUndefined();
});

test('a storage failure is not mistaken for an expired subject', async () => {
  const user = await server.signUp();
  const { subjects } = await user.uploadPhoto();
  vi.spyOn(server.context.storage, 'readFileIfExists').mockImplementation(throwStorageError);

  await expect(loadSubjectReferences(server.context, [subjects[0].id])).rejects.toThrow('No space');
});

test('concurrent retries store one photo and one set of files', async () => {
  const user = await server.signUp();

  const photos = await Promise.all(Array.from({ length: 5 }, () => user.uploadPhoto()));

  const { rows, keys } = await getStoredState(server, user);
  expect(photos.map(({ id }) => id)).toEqual(Array(5).fill(rows[0].id));
  expect(keys).toEqual(Array(FILES_PER_PHOTO).fill(expect.stringContaining(rows[0].id)));
});

test('the same bytes with other corrections are a new photo', async () => {
  const user = await server.signUp();
  const photo = await user.uploadPhoto();
  const pet = { kind: 'pet', boundingBox: { x: 0.6, y: 0.6, width: 0.3, height: 0.3 } };

  const correctedPhoto = await user.uploadPhoto(astronaut, [...photo.subjects, pet]);

  expect(correctedPhoto.id).not.toBe(photo.id);
});

test('two users who upload the same bytes get separate photos', async () => {
  const users = [await server.signUp(), await server.signUp()];

  const [first, second] = await Promise.all(users.map((user) => user.uploadPhoto()));

  expect(first.id).not.toBe(second.id);
});

test('the cleanup job does not delete the files of a stored photo', async () => {
  const user = await server.signUp();
  await user.uploadPhoto();

  await server.drainJobs();

  expect((await getStoredState(server, user)).keys).toHaveLength(FILES_PER_PHOTO);
});

test('a failed write leaves no row and no file', async () => {
  const user = await server.signUp();
  interceptSecondWrite(throwStorageError);

  await postPhoto(user, astronaut).expect(500);

  expect(await getStoredState(server, user)).toEqual(EMPTY_STATE);
});

test('when the cleanup fails too, a job deletes the files later', async () => {
  const user = await server.signUp();
  interceptSecondWrite(throwStorageError);
  vi.spyOn(server.context.storage, 'deleteFiles').mockImplementationOnce(throwStorageError);
  await postPhoto(user, astronaut).expect(500);
  expect((await getStoredState(server, user)).keys).toHaveLength(1);

  await server.drainJobs();

  expect(await getStoredState(server, user)).toEqual(EMPTY_STATE);
});

test('deleting the account during an upload leaves no row and no file', async () => {
  const user = await server.signUp();
  interceptSecondWrite(async () => {
    await user.request.delete('/account').expect(204);
    await server.drainJobs();
  });

  await postPhoto(user, astronaut).expect(401);

  expect(await getStoredState(server, user)).toEqual(EMPTY_STATE);
});

test('an upload whose detection times out gets a retryable 503', async () => {
  const user = await server.signUp();
  vi.spyOn(server.context.subjectDetector, 'detectSubjects').mockReturnValue(new Promise(() => {}));
  const createTimeoutSignal = AbortSignal.timeout;
  vi.spyOn(AbortSignal, 'timeout').mockImplementationOnce(() => createTimeoutSignal(1));

  const { body, headers } = await postPhoto(user, astronaut).expect(503);

  expect(body.error.code).toBe('server_busy');
  expect(headers['retry-after']).toBe('2');
});

test('an upload above the hourly limit of a user gets 429', async ({ onTestFinished }) => {
  const limitedServer = await startTestServer({
    settings: { PROCESS_ROLE: 'api', RATE_LIMIT_MULTIPLIER: '1' },
  });
  onTestFinished(() => limitedServer.stopServer());
  const user = await limitedServer.signUp();
  for (let count = 0; count < RATE_LIMITS.photoUploadByUser.points; count += 1) {
    await limitedServer.context.rateLimiter.consumeLimit('photoUploadByUser', user.id);
  }

  const { body } = await postPhoto(user, astronaut).expect(429);

  expect(body.error.code).toBe('rate_limited');
});
