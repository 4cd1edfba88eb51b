import { randomUUID } from 'node:crypto';
import { runMigrations } from 'graphile-worker';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDatabase } from '../../src/infrastructure/database.js';
import { createLogger } from '../../src/infrastructure/logger.js';
import { createQueueLogger } from '../../src/infrastructure/queue.js';
import { createStorage } from '../../src/infrastructure/storage.js';
import { listPhotoSubjects } from '../../src/photos/subject-repository.js';
import { createPhotoTasks } from '../../src/photos/tasks.js';
import { createTestEnvironment } from '../support/test-environment.js';

const EARLIER_MIGRATION_COUNT = 7;
const [userId, photoId] = [randomUUID(), randomUUID()];
const PREFIX = `users/${userId}/photos/${photoId}`;
const BOX = { x: 0.1, y: 0.2, width: 0.3, height: 0.4 };
const SUBJECTS = [
  { kind: 'person', boundingBox: BOX, description: 'girl with braids' },
  { kind: 'pet', boundingBox: { ...BOX, x: 0.6 }, description: 'white terrier' },
];

const logger = createLogger('silent');
const environment = await createTestEnvironment({ isMigrated: false });
const { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: directory } = environment.settings;
const database = createDatabase({ databaseUrl, databasePoolSize: 2 }, logger);

function insertComic(subjectNames) {
  return database('comics').insert({
    userId,
    photoId,
    subjectNames,
    idempotencyKey: randomUUID(),
    requestHash: '',
    styleId: 'cartoon',
    panelCount: 4,
    captionLang: 'en',
    title: 'Title',
    creditUsed: 'free',
  });
}

beforeAll(async () => {
  await runMigrations({ connectionString: databaseUrl, logger: createQueueLogger(logger) });
  for (let count = 0; count < EARLIER_MIGRATION_COUNT; count += 1) await database.migrate.up();
  await database('users').insert({ id: userId, freeCreditsLeft: 0 });
  await database('photos').insert({
    id: photoId,
    userId,
    contentHash: '',
    width: 1024,
    height: 768,
    subjects: JSON.stringify(SUBJECTS),
  });
  await insertComic(['Mia', 'Rex']);
  await insertComic(['Mimi', '']);
  await database.migrate.up();
});

afterAll(async () => {
  await database.destroy();
  await environment.removeEnvironment();
});

test("a format 1 photo's subjects become rows, with their crops and their latest names", async () => {
  const subjects = await listPhotoSubjects(database, { userId, photoId });

  expect(subjects).toMatchObject(
    SUBJECTS.map(({ kind, boundingBox, description }, index) => ({
      kind,
      box: boundingBox,
      description,
      name: ['Mimi', 'Rex'][index],
      cropKey: `${PREFIX}/subject-${index}.jpg`,
      lastUsedAt: expect.any(Date),
    })),
  );
});

test("a queued job deletes a format 1 photo's photo.jpg, and no other file", async () => {
  const storage = createStorage({ directory });
  await storage.writeFile(`${PREFIX}/photo.jpg`, Buffer.from('photo'));
  await storage.writeFile(`${PREFIX}/reference.jpg`, Buffer.from('reference'));
  const [{ identifier, payload }] = await database('graphile_worker._private_jobs as jobs')
    .join('graphile_worker._private_tasks as tasks', 'tasks.id', 'jobs.taskId')
    .select('identifier', 'payload');

  await createPhotoTasks({ database, storage })[identifier](payload);

  expect(await environment.listStoredKeys()).toEqual([`${PREFIX}/reference.jpg`]);
});
