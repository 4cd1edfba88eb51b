import { expect, test } from 'vitest';
import { createStorage } from '../../src/infrastructure/storage.js';
import { startVendorMock } from '../support/vendor-mock.js';

const { app, url } = await startVendorMock();

function createBucketStorage(bucket) {
  const credentials = { accessKeyId: 'test', secretAccessKey: 'test' };
  return createStorage({ bucket, region: 'eu', endpoint: url, credentials });
}

/** Serves a bucket that lists one key a page, and refuses batch deletions without Content-MD5. */
function addBucket(bucket, { canDelete }) {
  const keys = new Set(['users/1/a.jpg', 'users/1/b.jpg']);
  app.get(`/${bucket}`, ({ query }, response) => {
    const [key, nextKey] = [...keys].filter((name) => name >= (query['continuation-token'] ?? ''));
    const contents = key ? `<Contents><Key>${key}</Key></Contents>` : '';
    const token = nextKey ? `<NextContinuationToken>${nextKey}</NextContinuationToken>` : '';
    response.type('xml').send(`<ListBucketResult>${contents}${token}</ListBucketResult>`);
  });
  app.post(`/${bucket}`, (request, response) => {
    response.status(400).type('xml').send('<Error><Code>MissingContentMD5</Code></Error>');
  });
  app.delete(`/${bucket}/*key`, ({ params }, response) => {
    if (canDelete) keys.delete(params.key.join('/'));
    response.status(canDelete ? 204 : 403).end();
  });
  return createBucketStorage(bucket);
}

test('readFileIfExists gives undefined for a key that a bucket does not have', async () => {
  app.get('/empty/a.jpg', (request, response) => {
    response.status(404).type('xml').send('<Error><Code>NoSuchKey</Code></Error>');
  });

  expect(await createBucketStorage('empty').readFileIfExists('a.jpg')).toBeUndefined();
});

test('readFileIfExists rejects when a bucket refuses the request', async () => {
  app.get('/refusing/a.jpg', (request, response) => response.status(403).end());

  await expect(createBucketStorage('refusing').readFileIfExists('a.jpg')).rejects.toThrow('a.jpg');
});

test('listKeys reads every page of a bucket', async () => {
  const storage = addBucket('paged', { canDelete: true });

  expect(await storage.listKeys('users/1')).toEqual(['users/1/a.jpg', 'users/1/b.jpg']);
});

test('deleteFiles empties a prefix of a bucket that requires Content-MD5', async () => {
  const storage = addBucket('healthy', { canDelete: true });

  await storage.deleteFiles('users/1');

  expect(await storage.listKeys('users/1')).toEqual([]);
});

test('deleteFiles rejects when the bucket keeps a file', async () => {
  const storage = addBucket('failing', { canDelete: false });

  await expect(storage.deleteFiles('users/1')).rejects.toThrow('users/1');
});
