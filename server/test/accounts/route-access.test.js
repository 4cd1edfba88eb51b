import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/http/api-contract.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const operations = Object.entries(parse(readFileSync(OPENAPI_PATH, 'utf8')).paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({ ...operation, path, method })),
);
const isPublic = ({ security }) => security?.length === 0;
const privateOperations = operations.filter((operation) => !isPublic(operation));
const resourceOperations = privateOperations.filter(({ path }) => path.includes('{'));

const VALID_BODIES = {
  checkScriptPanelFit: { captionText: 'Mine now' },
  editComic: { title: 'Mine now' },
  translateComic: { captionLang: 'de' },
  editPanel: { captionText: 'Mine now' },
  previewPanel: { captionText: 'Mine now' },
  redrawPanel: {},
  reportComic: { reason: 'other' },
  updateSubject: { name: 'Mine now' },
};
const REQUIRED_QUERIES = { getComicSocialImage: { format: 'story' } };

const server = useTestServer();
let owner;
let otherUser;
let comic;
let idsByResource;

beforeAll(async () => {
  [owner, otherUser] = [await server.signUp(), await server.signUp()];
  const { id } = await owner.renderComic();
  await owner.request.post(`/comics/${id}/share`).expect(200);
  comic = await owner.getComic(id);
  const script = await owner.writeScript();
  idsByResource = { comics: id, scripts: script.id, subjects: comic.subjects[0].id };
});

function callOperation(request, { method, path, operationId }) {
  const id = idsByResource[path.split('/')[1]];
  const parameters = { id, index: 0, fileName: comic.pageImageUrl.split('/').at(-1) };
  const url = path.replace(/\{(\w+)\}/g, (match, name) => parameters[name]);
  return request[method](url)
    .query(REQUIRED_QUERIES[operationId] ?? {})
    .set('Idempotency-Key', randomUUID())
    .send(VALID_BODIES[operationId]);
}

test('declares no route under /comics, /account or /device-token as public', () => {
  const publicPaths = operations.filter(isPublic).map(({ path }) => path);

  expect(publicPaths.filter((path) => /^\/(comics|account|device-token)/.test(path))).toEqual([]);
});

describe.each(privateOperations)('$method $path', (operation) => {
  const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated');

  test('refuses a guest', async () => {
    expect(await callOperation(server.request, operation)).toMatchObject(UNAUTHENTICATED);
  });

  test('refuses an unknown token', async () => {
    const request = callOperation(server.request, operation).auth('unknown', { type: 'bearer' });

    expect(await request).toMatchObject(UNAUTHENTICATED);
  });
});

describe('another user', () => {
  test.each(resourceOperations)(
    'gets 404 from $method $path and changes nothing',
    async (operation) => {
      const response = await callOperation(otherUser.request, operation);

      expect(response).toMatchObject(createErrorResponse(404, 'not_found'));
      expect(await owner.getComic(comic.id)).toEqual(comic);
    },
  );

  test("does not see the owner's comic in the list", async () => {
    const response = await otherUser.request.get('/comics').expect(200);

    expect(response.text).not.toContain(comic.id);
  });

  test("cannot render the owner's photo", async () => {
    const response = await otherUser.postComic({ photoId: (await owner.uploadPhoto()).id });

    expect(response).toMatchObject(createErrorResponse(404, 'photo_not_found'));
  });
});

test.each(['/ACCOUNT', '/account/', '//account', '/%61ccount'])(
  'gives a guest no account at the path variant %s',
  async (path) => {
    expect([401, 404]).toContain((await server.request.get(path)).status);
  },
);
