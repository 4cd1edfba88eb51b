import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const STORY_TEXT = 'Zanzibar the ferret steals a lighthouse';
const SUBJECT_NAME = 'Quillonette';
const DEVICE_TOKEN = randomUUID();
const RECEIPT = `fake:weekly:${randomUUID()}`;
const BASE64_JPEG_PREFIX = '/9j/';

const server = useTestServer();
const secrets = { password: TEST_PASSWORD, image: BASE64_JPEG_PREFIX };

async function renderAndShare(user) {
  server.fakeModels.addRule({ task: 'script', times: 1, action: 'truncated-json' });
  server.fakeModels.addRule({ task: 'image', times: 1, action: 'no-image' });
  const comic = await user.renderComic({ storyText: STORY_TEXT, subjectNames: [SUBJECT_NAME] });
  const { body } = await user.request.post(`/comics/${comic.id}/share`).expect(200);
  await server.request.get(`/s/${body.slug}`).expect(200);
  return { story: STORY_TEXT, name: SUBJECT_NAME, slug: body.slug };
}

async function logInWithDeviceCookie({ email }) {
  const postLogin = () =>
    server.request.post('/auth/login').send({ email, password: TEST_PASSWORD });
  const [cookie] = (await postLogin()).headers['set-cookie'][0].split(';');
  await postLogin().set('Cookie', cookie).expect(200);
  return cookie.split('=')[1];
}

async function sendFailingRequests(user) {
  const { database } = server.context;
  const malformedJson = `{"password": "${TEST_PASSWORD}`;
  await server.request.post('/auth/login').type('json').send(malformedJson).expect(400);
  // PostgreSQL's error quotes the whole refused row.
  await database.raw('alter table comics add check (false) not valid');
  const response = await user.postComic({ storyText: STORY_TEXT, subjectNames: [SUBJECT_NAME] });
  expect(response.status).toBe(500);
}

beforeAll(async () => {
  const user = await server.signUp();
  await user.request
    .put('/device-token')
    .send({ platform: 'ios', token: DEVICE_TOKEN })
    .expect(204);
  await user.request.post('/subscription').send({ store: 'fake', token: RECEIPT }).expect(200);
  Object.assign(secrets, await renderAndShare(user), { token: user.token, email: user.email });
  Object.assign(secrets, { deviceToken: DEVICE_TOKEN, receipt: RECEIPT });
  secrets.deviceCookie = await logInWithDeviceCookie(user);
  await sendFailingRequests(user);
  await server.drainJobs();
});

test('logs the requests and the failure', () => {
  expect(server.logLines.join()).toContain('/auth/signup');
  expect(server.logLines.join()).toContain('Request failed');
});

test.each([
  'token',
  'password',
  'email',
  'deviceToken',
  'deviceCookie',
  'receipt',
  'story',
  'name',
  'slug',
  'image',
])('logs no %s', (name) => {
  expect(server.logLines.filter((line) => line.includes(secrets[name]))).toEqual([]);
});
