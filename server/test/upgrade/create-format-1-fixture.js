// Writes format-1/ by running the release that stored that format, as if it were killed mid-work.
// Usage: node create-format-1-fixture.js <server directory of an installed checkout of 2ee825b>
import { cp, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = new URL('./format-1/', import.meta.url);
const TABLE_NAMES = [
  'users',
  'sessions',
  'photos',
  'comics',
  'panels',
  'share_links',
  'free_render_cancellations',
  'worker_heartbeats',
];
// As many as the jobs that hang below, so that the last comic stays queued.
const WORKER_CONCURRENCY = '5';

const importSupport = (name) =>
  import(pathToFileURL(resolve(process.argv[2], `test/support/${name}.js`)));
const { startTestServer } = await importSupport('test-server');
const { renderWithFailedPanels, startStalledComic } = await importSupport('comic-scenarios');
const { readFixture } = await importSupport('photo-fixtures');
const { waitUntil } = await importSupport('wait-until');

const server = await startTestServer({ settings: { WORKER_CONCURRENCY } });
const { database, imageModel, storage } = server.context;

// That release's fake returns small images of one color, which a review now takes for blank.
const SHAPES = Buffer.from(
  '<svg width="400" height="400"><rect width="400" height="400"/><circle cx="200" cy="200" r="150" fill="#fff"/></svg>',
);
const { generateImage } = imageModel;
imageModel.generateImage = async (request) =>
  sharp(await generateImage(request))
    .resize(request.size)
    .composite([{ input: SHAPES }])
    .toBuffer();

const user = await server.signUp('format-1@panelkin.test');
await database('users').update({ freeCreditsLeft: 10 });

/** Runs `sendRequest`, and waits until the next model request of `task` hangs. */
async function runUntilHanging(task, sendRequest) {
  server.fakeModels.reset();
  server.fakeModels.addRule({ task, times: 1, action: 'hang' });
  const result = await sendRequest();
  await waitUntil(() => server.listModelRequests(task).length > 0);
  return result;
}

const comics = {};
comics.done = await user.renderComic({ subjectNames: ['Eileen'] });
await user.request.post(`/comics/${comics.done.id}/share`);
comics.partial = await renderWithFailedPanels(server, user);
comics.updating = await renderWithFailedPanels(server, user);

const expiringPhoto = await user.uploadPhoto(await readFixture('cat.jpg'));
comics.canceled = await startStalledComic(server, user, {
  panelsDone: 1,
  panelCount: 6,
  photoId: expiringPhoto.id,
  subjectNames: ['Chelsea'],
});
await user.request.post(`/comics/${comics.canceled.id}/cancel`);
await database('photos').where({ id: expiringPhoto.id }).delete();
await storage.deleteFiles(`users/${user.id}/photos/${expiringPhoto.id}`);
await server.drainJobs();

const { writeFile: writeStoredFile } = storage;
let releasePageWrite;
storage.writeFile = async (key, content) => {
  if (key.includes('/page-')) await new Promise((release) => (releasePageWrite = release));
  return writeStoredFile(key, content);
};
comics.composing = await user.startComic();
await waitUntil(() => releasePageWrite);

const updatingPath = `/comics/${comics.updating.id}`;
await runUntilHanging('image', () => user.request.post(`${updatingPath}/panels/2/redo`));
await runUntilHanging('translation', () =>
  user.request.post(`${updatingPath}/translate`).send({ captionLang: 'de' }),
);

// Panel 1 is done, and panel 2 has a weak first image and waits for its second.
server.fakeModels.reset();
server.fakeModels.addRule({ task: 'review', skip: 1, times: 1, action: 'poor-likeness' });
server.fakeModels.addRule({ task: 'image', skip: 2, times: 1, action: 'hang' });
comics.drawing = await user.startComic();
await waitUntil(() => server.listModelRequests('image').length === 3);

comics.reviewing = await runUntilHanging('review', () => user.startComic());
await waitUntil(() => database('panels').whereNotNull('unreviewedImageKey').first());
comics.writing = await runUntilHanging('script', () => user.startComic());
comics.queued = await user.startComic();

async function dumpRows(relation) {
  const { rows } = await database.raw(`select json_agg(item) as items from ${relation} as item`);
  return rows[0].items;
}

const fixture = { capturedAt: new Date(), token: user.token, responses: {}, tables: {} };
for (const [name, { id }] of Object.entries(comics)) {
  fixture.responses[name] = await user.getComic(id);
}
for (const tableName of TABLE_NAMES) fixture.tables[tableName] = await dumpRows(tableName);
fixture.jobs = await dumpRows(`(
  select identifier, payload, priority, attempts, locked_at, locked_by
  from graphile_worker._private_jobs join graphile_worker._private_tasks as tasks on tasks.id = task_id
)`);

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await cp(server.settings.STORAGE_DIRECTORY, new URL('files', OUTPUT_DIRECTORY), {
  recursive: true,
});
await writeFile(new URL('database.json', OUTPUT_DIRECTORY), JSON.stringify(fixture));
releasePageWrite();
await server.stop();
