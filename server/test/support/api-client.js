import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { readFixture } from './photo-fixtures.js';
import { waitUntil } from './wait-until.js';

export const TEST_PASSWORD = 'correct horse battery';

const DEFAULT_CHOICES = { styleId: 'cartoon', panelCount: 4, captionLang: 'en' };
const DEFAULT_STORY = 'We take a shortcut on a hike and get hopelessly lost';

const isSettled = (comic) => !['queued', 'rendering'].includes(comic.status) && !comic.isUpdating;

/** A signed-in user's view of the API. `request` is a supertest agent that sends the token. */
export function createUserClient(baseUrl, { token, user }) {
  const request = supertest.agent(baseUrl).auth(token, { type: 'bearer' });
  const getBody = async (path) => (await request.get(path).expect(200)).body;
  let defaultPhoto;

  const client = {
    ...user,
    token,
    request,
    getAccount: () => getBody('/account'),
    getComic: (comicId) => getBody(`/comics/${comicId}`),
    getCreditCount: async () => (await client.getAccount()).freeCreditsLeft,

    async uploadPhoto(photo, subjects) {
      const content = photo ?? (await readFixture('astronaut.jpg'));
      const upload = request.post('/photos').attach('photo', content, 'photo.jpg');
      if (subjects) upload.field('subjects', JSON.stringify(subjects));
      return (await upload.expect(201)).body;
    },

    /** Returns the response, whatever its status. */
    async postComic(choices = {}, idempotencyKey = randomUUID()) {
      const photoId = choices.photoId ?? (await (defaultPhoto ??= client.uploadPhoto())).id;
      const story = choices.templateId ? {} : { storyText: DEFAULT_STORY };
      return request
        .post('/comics')
        .set('Idempotency-Key', idempotencyKey)
        .send({ ...DEFAULT_CHOICES, ...story, photoId, ...choices });
    },

    async startComic(choices) {
      const { status, text, body } = await client.postComic(choices);
      if (status !== 201) throw new Error(`POST /comics gave ${status}: ${text}`);
      return body;
    },

    /** Waits until the comic meets `isExpected`; by default, until no job is working on it. */
    waitForComic: (comicId, isExpected = isSettled, options = {}) =>
      waitUntil(async () => {
        const comic = await client.getComic(comicId);
        return isExpected(comic) && comic;
      }, options),

    renderComic: async (choices) => client.waitForComic((await client.startComic(choices)).id),
  };
  return client;
}

export async function signUp(baseUrl, email = `${randomUUID()}@panelkin.test`) {
  const { body } = await supertest(baseUrl)
    .post('/auth/signup')
    .send({ email, password: TEST_PASSWORD })
    .expect(201);
  return createUserClient(baseUrl, body);
}
