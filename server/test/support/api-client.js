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

  async function postChoices(path, choices = {}, idempotencyKey = randomUUID()) {
    const { photoId, subjectIds, templateId, previousComicId } = choices;
    const hasSubjects = photoId || subjectIds || previousComicId;
    const photo = hasSubjects
      ? {}
      : { photoId: (await (defaultPhoto ??= client.uploadPhoto())).id };
    const story = templateId || previousComicId ? {} : { storyText: DEFAULT_STORY };
    return request
      .post(path)
      .set('Idempotency-Key', idempotencyKey)
      .send({ ...DEFAULT_CHOICES, ...story, ...photo, ...choices });
  }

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

    // These three return the response, whatever its status.
    postComic: (choices, idempotencyKey) => postChoices('/comics', choices, idempotencyKey),
    postScript: (choices, idempotencyKey) => postChoices('/scripts', choices, idempotencyKey),
    postRedraw: (comicId, { index = 0, note, idempotencyKey = randomUUID() } = {}) =>
      request
        .post(`/comics/${comicId}/panels/${index}/redraw`)
        .set('Idempotency-Key', idempotencyKey)
        .send({ note }),

    waitForScript: (scriptId) =>
      waitUntil(async () => {
        const script = await getBody(`/scripts/${scriptId}`);
        return script.status !== 'pending' && script;
      }),

    async writeScript(choices) {
      const { status, text, body } = await client.postScript(choices);
      if (status !== 201) throw new Error(`POST /scripts gave ${status}: ${text}`);
      return client.waitForScript(body.id);
    },

    async redrawPanel(comicId, options) {
      await client.postRedraw(comicId, options).expect(202);
      return client.waitForComic(comicId);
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
