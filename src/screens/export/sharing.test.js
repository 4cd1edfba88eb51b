import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createErrorReply } from '@test/fakes/api';
import { createComic, JPEG_BYTES } from '@test/fixtures/comic';
import { pressButton, pressMenuItem, setOnline } from '@test/render-app';
import { chooseMoreAction, renderViewer } from '@test/render-viewer';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const LINK = { slug: 'abcdefghij', url: 'https://panelkin.test/s/abcdefghij' };
const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-'));

test('Share image shares the print-size page under its title', async () => {
  const { services, api } = await renderViewer(createComic());

  await pressButton('Share image');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      bytes: JPEG_BYTES,
      fileName: 'The Shortcut.jpg',
      mimeType: 'image/jpeg',
      title: 'The Shortcut',
    }),
  );
  expect(api.getRequests('GET /comics/:id/images/page-1.jpg')).toHaveLength(1);
});

test('Share link opens the share sheet with the link', async () => {
  const { services } = await renderViewer(createComic(), { 'POST /comics/:id/share': LINK });

  await pressButton('Share link');

  await waitFor(() =>
    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      url: LINK.url,
      title: 'The Shortcut',
    }),
  );
});

test('Copy link puts the link on the clipboard', async () => {
  await renderViewer(createComic(), { 'POST /comics/:id/share': LINK });

  await chooseMoreAction('Copy link');

  await screen.findByText('Link copied');
  expect(setStringAsync).toHaveBeenLastCalledWith(LINK.url);
});

test('a link that was just shared can be revoked', async () => {
  const { api } = await renderViewer(createComic(), {
    'POST /comics/:id/share': LINK,
    'DELETE /comics/:id/share': null,
  });
  await pressButton('Share link');

  await chooseMoreAction('Stop sharing');

  await screen.findByText(/The link no longer works/);
  expect(api.getRequests('DELETE /comics/:id/share')).toHaveLength(1);
});

test('a comic without a link does not offer Stop sharing', async () => {
  await renderViewer(createComic());

  await pressButton('More actions');

  await screen.findByRole('button', { name: 'Delete' });
  expect(screen.queryByRole('button', { name: 'Stop sharing' })).toBeNull();
});

test.each([
  ['PDF page (A4)', 'page', '猫が 逃げた！.pdf'],
  ['PDF book with cover', 'book', '猫が 逃げた！ (book).pdf'],
])('"%s" exports that layout under a safe, non-Latin name', async (label, layout, fileName) => {
  const { services } = await renderViewer(createComic({ title: '猫が/逃げた！' }), {
    [`GET /comics/:id/pdf.layout=${layout}`]: PDF_BYTES,
  });

  await pressButton('Save PDF');
  await pressMenuItem(label);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ bytes: PDF_BYTES, fileName, mimeType: 'application/pdf' }),
    ),
  );
});

test('a failed request is reported and opens no share sheet', async () => {
  const { services } = await renderViewer(createComic(), {
    'POST /comics/:id/share': createErrorReply(500, 'internal_error'),
  });

  await pressButton('Share link');

  await screen.findByText(/went wrong on our side/);
  expect(services.sharing.shareLink).not.toHaveBeenCalled();
});

test.each(['Share image', 'Share link', 'Copy link', 'Save PDF'])(
  '%s is disabled offline',
  async (name) => {
    await renderViewer(createComic());
    await screen.findByRole('button', { name });

    await setOnline(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
