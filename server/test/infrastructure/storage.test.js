import { expect, test } from 'vitest';
import { createStorage } from '../../src/infrastructure/storage.js';
import { startVendorMock } from '../support/vendor-mock.js';

const { app, url } = await startVendorMock();

function createBucketStorage(bucket) {
  const credentials = { accessKeyId: 'test', secretAccessKey: 'test' };
  return createStorage({ bucket, region: 'eu', endpoint: url, credentials });
}

/** Serves a bucket with one file. S3 answers a batch deletion with 200, even for a failed key. */
function addBucket(bucket, { canDelete }) {
  const key = '<Key>users/1/photo.jpg</Key>';
  let contents = `<Contents>${key}</Contents>`;
  app.get(`/${bucket}`, (request, response) => {
    response.type('xml').send(`<ListBucketResult>${contents}</ListBucketResult>`);
  });
  app.post(`/${bucket}`, (request, response) => {
    if (canDelete) contents = '';
    const errors = canDelete ? '' : `<Error>${key}<Code>InternalError</Code></Error>`;
    response.type('xml').send(`<DeleteResult>${errors}</DeleteResult>`);
  });
  return createBucketStorage(bucket);
}

test('deleteFiles empties a prefix of a bucket', async () => {
  const storage = addBucket('healthy', { canDelete: true });

  await storage.deleteFiles('users/1');

  expect(await storage.listKeys('users/1')).toEqual([]);
});

test('deleteFiles rejects when the bucket keeps a file', async () => {
  const storage = addBucket('failing', { canDelete: false });

  await expect(storage.deleteFiles('users/1')).rejects.toThrow('users/1');
});
