import { Directory, File, Paths } from 'expo-file-system';
import { createFileStore } from './file-store';

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => {
  jest.restoreAllMocks();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
});

test('a new installation lists no files', async () => {
  expect(await createFileStore().listFiles()).toEqual([]);
});

test('a written file is readable at its local URI', async () => {
  const fileStore = createFileStore();

  await fileStore.writeFile('page.jpg', BYTES);

  expect(await new File(await fileStore.findUri('page.jpg')).bytes()).toEqual(BYTES);
});

test('a write leaves only the finished file', async () => {
  const fileStore = createFileStore();

  await fileStore.writeFile('page.jpg', BYTES);

  expect(await fileStore.listFiles()).toEqual([{ name: 'page.jpg', size: 3 }]);
});

test('an interrupted write leaves no file under the name', async () => {
  const fileStore = createFileStore();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStore.writeFile('page.jpg', BYTES)).rejects.toThrow('No space');
  expect(await fileStore.findUri('page.jpg')).toBeUndefined();
});

test('a deleted file has no URI, and deleting it again is harmless', async () => {
  const fileStore = createFileStore();
  await fileStore.writeFile('page.jpg', BYTES);

  await fileStore.deleteFile('page.jpg');
  await fileStore.deleteFile('page.jpg');

  expect(await fileStore.findUri('page.jpg')).toBeUndefined();
});
