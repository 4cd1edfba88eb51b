import { describe, expect, test } from 'vitest';
import { INITIAL_FREE_CREDITS } from '../../src/http/api-contract.js';
import { getUserPrefix } from '../../src/infrastructure/storage.js';
import { markSubjectsUsed } from '../../src/photos/subject-repository.js';
import { readFixture } from '../support/photo-fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { getStoredState, readStoredImage } from './photo-requests.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERSON = { kind: 'person', boundingBox: { x: 0.35, y: 0.12, width: 0.18, height: 0.22 } };
const PET = { kind: 'pet', boundingBox: { x: 0.6, y: 0.6, width: 0.3, height: 0.3 } };

const server = useTestServer();
const astronaut = await readFixture('astronaut.jpg');

/** Does what creating a comic does to its subjects, without the time of a render. */
function markSubjectsAsUsed(user, subjects, names) {
  const subjectIds = subjects.map(({ id }) => id);
  return server.context.database.transaction((transaction) =>
    markSubjectsUsed(transaction, { userId: user.id, subjectIds, names }),
  );
}

async function createUserWithSubjects() {
  const user = await server.signUp();
  const photo = await user.uploadPhoto(astronaut, [PERSON, PET]);
  await markSubjectsAsUsed(user, photo.subjects, ['Mia', 'Rex']);
  const [person, pet] = photo.subjects;
  return { user, photo, person, pet };
}

const listSubjects = async (user) =>
  (await user.request.get('/subjects').expect(200)).body.subjects;
const listNames = async (user) => (await listSubjects(user)).map(({ name }) => name);

describe('GET /subjects', () => {
  test("lists a comic's subjects with their names, their photo and their expiry", async () => {
    const user = await server.signUp();
    const photo = await user.uploadPhoto(astronaut, [PERSON, PET]);
    await user.renderComic({ photoId: photo.id, subjectNames: ['Mia', 'Rex'] });

    const subjects = await listSubjects(user);

    expect(subjects).toMatchObject([
      { id: photo.subjects[0].id, photoId: photo.id, kind: 'person', name: 'Mia' },
      { id: photo.subjects[1].id, photoId: photo.id, kind: 'pet', name: 'Rex' },
    ]);
    expect((Date.parse(subjects[0].expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(30, 0);
  });

  test('omits a photo that no comic has used', async () => {
    const user = await server.signUp();
    await user.uploadPhoto();

    expect(await listSubjects(user)).toEqual([]);
  });

  test('lists the last used subject first', async () => {
    const { user, pet } = await createUserWithSubjects();

    await markSubjectsAsUsed(user, [pet]);

    expect(await listNames(user)).toEqual(['Rex', 'Mia']);
  });

  test('lists an unused subject that shares its photo with a used one', async () => {
    const user = await server.signUp();
    const { subjects } = await user.uploadPhoto(astronaut, [PERSON, PET]);

    await markSubjectsAsUsed(user, [subjects[1]], ['Rex']);

    expect(await listNames(user)).toEqual(['Rex', '']);
  });

  test('keeps a name when a later comic gives none', async () => {
    const { user, person, pet } = await createUserWithSubjects();

    await markSubjectsAsUsed(user, [person, pet], ['', 'King']);

    expect(await listNames(user)).toEqual(['Mia', 'King']);
  });
});

describe('GET /subjects/:id/image', () => {
  test('serves the crop, and keeps it out of HTTP caches', async () => {
    const { user, photo } = await createUserWithSubjects();
    const [, { imageUrl }] = await listSubjects(user);

    const { body, headers } = await user.request.get(imageUrl).expect(200);

    expect(body).toEqual(await readStoredImage(server, photo, 'subject-1.jpg'));
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, no-store',
    });
  });

  test('gives 404 for a missing file', async () => {
    const { user, pet } = await createUserWithSubjects();
    await server.context.storage.deleteFiles(getUserPrefix(user.id));

    await user.request.get(`/subjects/${pet.id}/image`).expect(404);
  });
});

describe('PATCH /subjects/:id', () => {
  test.each([
    ['  Zoe\u0301 ', 'Zoé'],
    ['', ''],
  ])('stores the name "%s" as "%s"', async (name, expectedName) => {
    const { user, person } = await createUserWithSubjects();

    const { body } = await user.request.patch(`/subjects/${person.id}`).send({ name }).expect(200);

    expect(body).toMatchObject({ id: person.id, name: expectedName });
    expect(await listNames(user)).toEqual([expectedName, 'Rex']);
  });

  test.each([
    ['over 20 characters', 'a'.repeat(21), 'invalid_request'],
    ['that no font can print', 'Mia \u{13000}', 'unprintable_text'],
  ])('refuses a name %s and keeps the old one', async (_, name, code) => {
    const { user, person } = await createUserWithSubjects();

    const { body } = await user.request.patch(`/subjects/${person.id}`).send({ name });

    expect(body.error.code).toBe(code);
    expect(await listNames(user)).toEqual(['Mia', 'Rex']);
  });
});

describe('DELETE /subjects/:id', () => {
  test("deletes the photo, its files and its other subjects at once, and no other photo's", async () => {
    const { user, pet } = await createUserWithSubjects();
    const otherPhoto = await user.uploadPhoto();
    await markSubjectsAsUsed(user, otherPhoto.subjects, ['Ben']);

    await user.request.delete(`/subjects/${pet.id}`).expect(204);

    const { rows, keys } = await getStoredState(server, user);
    expect(await listNames(user)).toEqual(['Ben']);
    expect(rows).toMatchObject([{ id: otherPhoto.id }]);
    expect(keys.filter((key) => !key.includes(otherPhoto.id))).toEqual([]);
  });

  test('deletes an unused upload of the same image with other corrections', async () => {
    const { user, pet } = await createUserWithSubjects();
    await user.uploadPhoto(astronaut, [PET]);
    const unrelatedPhoto = await user.uploadPhoto(await readFixture('cat.jpg'));

    await user.request.delete(`/subjects/${pet.id}`).expect(204);

    const { rows, keys } = await getStoredState(server, user);
    expect(rows).toMatchObject([{ id: unrelatedPhoto.id }]);
    expect(keys.filter((key) => !key.includes(unrelatedPhoto.id))).toEqual([]);
  });

  test('keeps a finished comic', async () => {
    const user = await server.signUp();
    const comic = await user.renderComic();
    const [subject] = await listSubjects(user);

    await user.request.delete(`/subjects/${subject.id}`).expect(204);

    const { body } = await user.request.get(`/comics/${comic.id}`).expect(200);
    expect(body).toMatchObject({ status: 'done', subjectNames: comic.subjectNames });
    await user.request.get(body.pageImageUrl).expect(200);
  });

  test('ends a running render as expired, with its credit returned', async () => {
    const user = await server.signUp();
    server.fakeModels.addRule({ task: 'image', action: 'unavailable' });
    const comic = await user.startComic();
    const [subject] = await listSubjects(user);

    await user.request.delete(`/subjects/${subject.id}`).expect(204);
    await server.drainJobs();

    const { body } = await user.request.get(`/comics/${comic.id}`).expect(200);
    const { body: account } = await user.request.get('/account').expect(200);
    expect(body).toMatchObject({ status: 'failed', failureCode: 'photo_expired' });
    expect(account.freeCreditsLeft).toBe(INITIAL_FREE_CREDITS);
  });
});

describe('ownership', () => {
  test.each([
    ['get', '/image', undefined],
    ['patch', '', { name: 'Eve' }],
    ['delete', '', undefined],
  ])('%s /subjects/:id%s is refused for a guest and another user', async (method, suffix, body) => {
    const { user, person } = await createUserWithSubjects();
    const otherUser = await server.signUp();
    const path = `/subjects/${person.id}${suffix}`;

    await server.request[method](path).send(body).expect(401);
    await otherUser.request[method](path).send(body).expect(404);

    expect(await listNames(user)).toEqual(['Mia', 'Rex']);
  });

  test("a user neither lists nor uses another user's subjects", async () => {
    const { user, person } = await createUserWithSubjects();
    const otherUser = await server.signUp();

    expect(await markSubjectsAsUsed(otherUser, [person], ['Eve'])).toBe(false);

    expect(await listSubjects(otherUser)).toEqual([]);
    expect(await listNames(user)).toEqual(['Mia', 'Rex']);
  });

  test('deleting the account deletes its subjects and their files', async () => {
    const { user } = await createUserWithSubjects();

    await user.request.delete('/account').expect(204);

    expect(await server.context.database('subjects').where({ userId: user.id })).toEqual([]);
    expect(await getStoredState(server, user)).toEqual({ rows: [], keys: [] });
  });
});
