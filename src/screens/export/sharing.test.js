import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createErrorReply } from '@test/fakes/api';
import { setDeviceLanguages } from '@test/fakes/localization';
import { createComic } from '@test/fixtures/comic';
import {
  finishTransition,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressMenuItem,
  setOnline,
} from '@test/render-app';
import { PDF_ROUTE, renderExportScreen } from '@test/render-export';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const LINK = { slug: 'abcdefghij', url: 'https://panelkin.test/s/abcdefghij' };
const REVOCATION_ROUTE = 'DELETE /comics/:id/share';

const renderViewer = (fields, handlers) =>
  renderExportScreen('Viewer', createComic(fields), {
    'POST /comics/:id/share': LINK,
    [REVOCATION_ROUTE]: null,
    ...handlers,
  });

async function chooseShareAction(name) {
  await pressButton('Share or print');
  await pressMenuItem(name);
}

beforeEach(() => setDeviceLanguages(['en-GB']));

test('Share link opens the share sheet in one tap', async () => {
  const { services } = await renderViewer();

  await pressButton('Share link');

  await waitFor(() =>
    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      url: LINK.url,
      title: 'The Shortcut',
    }),
  );
});

test('a link that arrives after the screen has lost the focus opens no share sheet', async () => {
  let sendReply;
  const reply = new Promise((resolve) => (sendReply = resolve));
  const { services } = await renderViewer({}, { 'POST /comics/:id/share': () => reply });
  await pressButton('Share link');
  await navigateTo('Language');

  await act(async () => sendReply(LINK));
  await finishTransition();

  expect(services.sharing.shareLink).not.toHaveBeenCalled();
});

test('a failed request is reported and opens no share sheet', async () => {
  const handlers = { 'POST /comics/:id/share': createErrorReply(500, 'internal_error') };
  const { services } = await renderViewer({}, handlers);

  await pressButton('Share link');

  await screen.findByText(/went wrong on our side/);
  expect(services.sharing.shareLink).not.toHaveBeenCalled();
});

test('Copy link writes the link to the clipboard', async () => {
  await renderViewer();

  await chooseShareAction('Copy link');

  await screen.findByText('Link copied');
  expect(setStringAsync).toHaveBeenLastCalledWith(LINK.url);
});

test('Share image shares the print-size page under its title', async () => {
  const { waitForSharedFile } = await renderViewer();

  await chooseShareAction('Share image');

  expect(await waitForSharedFile()).toEqual({
    uri: expect.stringMatching(/^file:.*page-1\.jpg$/),
    fileName: 'The Shortcut.jpg',
    mimeType: 'image/jpeg',
    title: 'The Shortcut',
  });
});

test('Share image shares the new page after an edit on another device', async () => {
  const { setComic, waitForSharedFile } = await renderViewer();
  await finishTransition();
  setComic(createComic({ pageVersion: 2 }));

  await chooseShareAction('Share image');

  expect((await waitForSharedFile()).uri).toMatch(/page-2\.jpg$/);
});

test.each([
  ['en-US', 'US Letter', 'letter'],
  ['en-GB', 'A4', 'a4'],
])('a device in %s saves the page on %s', async (languageTag, paperName, paperSize) => {
  setDeviceLanguages([languageTag]);
  const { waitForSharedFile, listQueries } = await renderViewer({ title: '猫が/逃げた！' });

  await chooseShareAction(`Page as PDF (${paperName})`);

  expect(await waitForSharedFile()).toMatchObject({
    fileName: '猫が 逃げた！.pdf',
    mimeType: 'application/pdf',
  });
  expect(listQueries(PDF_ROUTE)).toEqual([`layout=page&paperSize=${paperSize}`]);
});

test.each([
  ['Post or story', 'SocialImage'],
  ['Make a book', 'Book'],
])('"%s" opens %s', async (label, routeName) => {
  await renderViewer();

  await chooseShareAction(label);

  expect(getCurrentRoute().name).toBe(routeName);
});

test('a link that was just shared can be revoked', async () => {
  const { api } = await renderViewer();
  await pressButton('Share link');
  await chooseShareAction('Stop sharing');

  await pressMenuItem('Stop sharing');

  await screen.findByText(/The link no longer works/);
  expect(api.getRequests(REVOCATION_ROUTE)).toHaveLength(1);
});

test('Stop sharing keeps the link until it is confirmed', async () => {
  const { api } = await renderViewer({ shareSlug: LINK.slug });

  await chooseShareAction('Stop sharing');

  await screen.findByText('Stop sharing this comic?');
  expect(api.getRequests(REVOCATION_ROUTE)).toHaveLength(0);
});

test('a comic without a link does not offer Stop sharing', async () => {
  await renderViewer();

  await pressButton('Share or print');

  await screen.findByRole('button', { name: 'Copy link' });
  expect(screen.queryByRole('button', { name: 'Stop sharing' })).toBeNull();
});

test('sharing is disabled offline', async () => {
  await renderViewer();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Share link' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share or print' })).toBeDisabled();
});
