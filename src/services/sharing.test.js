import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const storedFile = new File(Paths.cache, 'page.jpg');
storedFile.create();
storedFile.write(BYTES);

const IMAGE = {
  uri: storedFile.uri,
  fileName: 'Lost.jpg',
  mimeType: 'image/jpeg',
  title: 'Lost',
};

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('an image is shared as a local file URI with its MIME type', async () => {
  await sharing.shareFile(IMAGE);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:\/\/.*\/Lost\.jpg$/), {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
    dialogTitle: 'Lost',
  });
});

test('the shared file is still readable after the share sheet closes', async () => {
  await sharing.shareFile(IMAGE);

  expect(await getSharedFile().bytes()).toEqual(BYTES);
});

test('a PDF keeps its non-Latin file name', async () => {
  await sharing.shareFile({ ...IMAGE, fileName: '猫が 逃げた.pdf', mimeType: 'application/pdf' });

  expect(getSharedFile().name).toBe('猫が 逃げた.pdf');
});

test('an export replaces the previous one', async () => {
  await sharing.shareFile(IMAGE);
  const previousFile = getSharedFile();

  await sharing.shareFile({ ...IMAGE, fileName: 'Found.jpg' });

  expect(previousFile.exists).toBe(false);
});

test('clearing the exports deletes the shared file', async () => {
  await sharing.shareFile(IMAGE);

  sharing.clearExports();

  expect(getSharedFile().exists).toBe(false);
});

test('a link is shared in the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareLink({ url: 'https://panelkin.test/s/abcdefghij', title: 'Lost' });

  expect(share.mock.lastCall[0]).toEqual({
    message: 'https://panelkin.test/s/abcdefghij',
    title: 'Lost',
  });
});
