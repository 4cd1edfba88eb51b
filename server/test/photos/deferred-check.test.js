import { expect, test } from 'vitest';
import { loadSubjectReferences } from '../../src/photos/subject-references.js';
import { useTestServer } from '../support/test-server.js';
import { getStoredState } from './photo-requests.js';

const server = useTestServer();

async function uploadUncheckedPhoto(action = 'unavailable') {
  const user = await server.signUp();
  server.fakeModels.addRule({ task: 'photo', action });
  const photo = await user.uploadPhoto();
  server.fakeModels.resetState();
  return { user, photo };
}

test.each(['unavailable', 'truncated-json', 'hang'])(
  'after the model failure "%s", the upload succeeds and the render checks the photo first',
  async (action) => {
    const { user, photo } = await uploadUncheckedPhoto(action);

    const comic = await user.renderComic({ photoId: photo.id });

    const tasks = server.fakeModels.requests.map(({ task }) => task);
    expect(comic.status).toBe('done');
    expect(tasks.filter((task) => task !== 'safety').slice(0, 2)).toEqual(['photo', 'script']);
  },
);

test('a photo is checked once, however many comics use it', async () => {
  const { user, photo } = await uploadUncheckedPhoto();

  await user.renderComic({ photoId: photo.id });
  await user.renderComic({ photoId: photo.id });

  expect(server.listModelRequests('photo')).toHaveLength(1);
});

test('a photo that is found unsafe late is never drawn, and is deleted', async () => {
  const { user, photo } = await uploadUncheckedPhoto();
  server.fakeModels.addRule({ task: 'photo', action: 'unsafe' });

  const comic = await user.renderComic({ photoId: photo.id });

  expect(comic).toMatchObject({ status: 'failed', failureCode: 'unsafe' });
  expect(server.listModelRequests('image')).toEqual([]);
  expect(await getStoredState(server, user)).toEqual({ rows: [], keys: [] });
});

test('the references of an unchecked photo cannot be loaded', async () => {
  const { photo } = await uploadUncheckedPhoto();

  const references = loadSubjectReferences(server.context, [photo.subjects[0].id]);

  await expect(references).rejects.toThrow('unchecked');
});
