import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { grantPro } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

// No worker runs, because these tests end when a comic is queued.
const server = useTestServer(() => ({ settings: { PROCESS_ROLE: 'api' } }));
let user;

beforeEach(async () => {
  user = await server.signUp();
});

const listComics = async () => (await user.request.get('/comics')).body.comics;
const updateUser = (changes) =>
  server.context.database('users').where({ id: user.id }).update(changes);

describe('credits', () => {
  test('a queued comic reserves one free credit', async () => {
    const comic = await user.startComic();

    expect(comic).toMatchObject({ status: 'queued', creditUsed: 'free', panelsDone: 0 });
    expect(await user.getCreditCount()).toBe(1);
  });

  test('a user without credits gets 402 before any model request', async () => {
    await updateUser({ freeCreditsLeft: 0 });

    expect(await user.postComic()).toMatchObject(createErrorResponse(402, 'no_credit'));
    expect(server.listModelRequests('safety')).toEqual([]);
  });

  test('a Pro user keeps the free credits', async () => {
    await grantPro(server, user);

    expect((await user.startComic()).creditUsed).toBe('pro');
    expect(await user.getCreditCount()).toBe(2);
  });

  test('an expired subscription allows no render', async () => {
    await updateUser({ freeCreditsLeft: 0, proPlan: 'monthly', proExpiresAt: new Date(0) });

    expect(await user.postComic()).toMatchObject(createErrorResponse(402, 'no_credit'));
  });

  test('twenty simultaneous requests on one credit start exactly one render', async () => {
    await updateUser({ freeCreditsLeft: 1 });

    const responses = await Promise.all(Array.from({ length: 20 }, () => user.postComic()));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(402)]);
    expect(await listComics()).toHaveLength(1);
    expect(await user.getCreditCount()).toBe(0);
  });
});

describe('idempotency', () => {
  test('three requests with one key make one comic for one credit', async () => {
    const key = randomUUID();

    const first = await user.postComic({}, key);
    const retries = [await user.postComic({}, key), await user.postComic({}, key)];

    expect(retries.map(({ body }) => body.id)).toEqual([first.body.id, first.body.id]);
    expect(await listComics()).toHaveLength(1);
    expect(await user.getCreditCount()).toBe(1);
  });

  test('simultaneous requests with one key on the last credit all get the comic', async () => {
    await updateUser({ freeCreditsLeft: 1 });
    const key = randomUUID();

    const responses = await Promise.all(Array.from({ length: 8 }, () => user.postComic({}, key)));

    const [comic] = await listComics();
    expect(responses.map(({ body }) => body.id)).toEqual(Array(8).fill(comic.id));
  });

  test('a key that is reused with other choices is refused', async () => {
    const key = randomUUID();
    await user.postComic({}, key);

    const response = await user.postComic({ panelCount: 9 }, key);

    expect(response).toMatchObject(createErrorResponse(409, 'idempotency_key_reused'));
  });
});

describe('safety', () => {
  test.each([
    ['story', { storyText: 'A story full of gore' }],
    ['name', { templateId: 'best-friends', subjectNames: ['gore'] }],
  ])('an unsafe %s is refused and uses no credit', async (_, choices) => {
    const { status, body } = await user.postComic(choices);

    expect([status, body.error]).toEqual([
      422,
      { code: 'unsafe', message: "This story can't be drawn" },
    ]);
    expect(await user.getCreditCount()).toBe(2);
  });
});

describe('validation', () => {
  test.each([
    ['a story of 4 characters inside spaces', { storyText: '   abcd   ' }, 'storyText'],
    ['a story of 201 characters', { storyText: 'a'.repeat(201) }, 'storyText'],
    ['a name of 21 characters', { subjectNames: ['a'.repeat(21)] }, 'subjectNames'],
    ['more names than subjects', { subjectNames: ['Ada', 'Bo'] }, 'subjectNames'],
    ['5 panels', { panelCount: 5 }, 'panelCount'],
    ['an unknown style', { styleId: 'oil' }, 'styleId'],
    ['an unknown template', { templateId: 'heist' }, 'templateId'],
    ['an unknown language', { captionLang: 'xx' }, 'captionLang'],
    ["another template's look", { templateId: 'best-friends', styleId: 'neon-noir' }, 'styleId'],
    [
      'both a template and a story',
      { templateId: 'best-friends', storyText: 'We fly' },
      'exactly one',
    ],
    ['neither a template nor a story', { storyText: undefined }, 'exactly one'],
  ])('%s gets a 400 that names the cause', async (_, choices, expectedCause) => {
    const response = await user.postComic(choices);

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
    expect(response.body.error.message).toContain(expectedCause);
  });

  test('a story of 200 emoji is within the limit', async () => {
    const storyText = '🐶'.repeat(200);

    expect((await user.startComic({ storyText })).storyText).toBe(storyText);
  });

  test('text is trimmed, composed and kept on one line', async () => {
    const comic = await user.startComic({
      storyText: '  Cafe\u0301\nat\u0000noon ',
      subjectNames: [` ${'e\u0301'.repeat(20)} `],
    });

    expect(comic).toMatchObject({ storyText: 'Café at noon', subjectNames: ['é'.repeat(20)] });
  });

  test.each([
    ['story', { storyText: 'We meet 𓀀 today' }],
    ['name', { subjectNames: ['𓀀'] }],
  ])('a %s that no font can print is refused, naming the character', async (_, choices) => {
    const { status, body } = await user.postComic(choices);

    expect(status).toBe(422);
    expect(body.error).toMatchObject({ code: 'unprintable_text', character: '𓀀' });
  });

  test('a template accepts its own look', async () => {
    const comic = await user.startComic({ templateId: 'tokyo-detective', styleId: 'neon-noir' });

    expect(comic).toMatchObject({ title: 'Tokyo Detective', styleId: 'neon-noir' });
  });

  test("another user's photo is not found", async () => {
    const photo = await (await server.signUp()).uploadPhoto();

    expect(await user.postComic({ photoId: photo.id })).toMatchObject(
      createErrorResponse(404, 'photo_not_found'),
    );
  });
});

test.each(['styleId', 'panelCount', 'captionLang'])(
  'a comic that is not a sequel requires %s',
  async (field) => {
    expect(await user.postComic({ [field]: undefined })).toMatchObject(
      createErrorResponse(400, 'invalid_request'),
    );
  },
);
