import { screen } from '@testing-library/react-native';

import { createErrorReply } from '@test/fakes/api';
import { createComic } from '@test/fixtures/comic';
import { pressButton, typeText } from '@test/render-app';
import { renderViewer, showPanels } from '@test/render-viewer';

const CAPTION_ROUTE = 'PATCH /comics/:id/panels/0';

async function saveCaption(captionText) {
  await showPanels();
  await pressButton('Edit caption');
  await typeText('Caption of panel 1', captionText);
  await pressButton('Save');
}

test('a caption can be cleared', async () => {
  const { api } = await renderViewer(createComic(), { [CAPTION_ROUTE]: createComic() });

  await saveCaption(' ');

  expect(api.getRequests(CAPTION_ROUTE)[0].body).toEqual({ captionText: '' });
});

test('an unprintable character is named without a request', async () => {
  const { api } = await renderViewer(createComic());

  await saveCaption('Hello 𒀀');

  expect(screen.getByText(/can't print “𒀀”/)).toBeOnTheScreen();
  expect(api.getRequests(CAPTION_ROUTE)).toEqual([]);
});

test('a caption that does not fit stays in the field, with the reason', async () => {
  await renderViewer(createComic(), {
    [CAPTION_ROUTE]: createErrorReply(422, 'text_does_not_fit'),
  });

  await saveCaption('A long caption');

  await screen.findByText(/doesn't fit in the panel/);
  expect(screen.getByDisplayValue('A long caption')).toBeOnTheScreen();
});

describe('an edit that the server applies later', () => {
  async function startDeferredRename() {
    const app = await renderViewer(createComic());
    app.api.setHandler('PATCH /comics/:id', () => app.setComic(createComic({ isUpdating: true })));
    await pressButton('Rename');
    await typeText('Title', 'Lost Again');
    await pressButton('Save');
    await screen.findByText('Saving your change…');
    return app;
  }

  test('shows once it is applied', async () => {
    const { setComic } = await startDeferredRename();

    setComic(createComic({ title: 'Lost Again', pageVersion: 2 }));

    expect(await screen.findByRole('heading', { name: 'Lost Again' })).toBeOnTheScreen();
  });

  test.each([
    ['unsafe', /can't print those words/],
    ['update_failed', /couldn't save your change/],
  ])('reports %s and keeps the typed text', async (updateFailureCode, message) => {
    const { setComic } = await startDeferredRename();

    setComic(createComic({ updateFailureCode }));
    await screen.findByText(message);
    await pressButton('Rename');

    expect(screen.getByDisplayValue('Lost Again')).toBeOnTheScreen();
  });
});

test('an update that waits says why', async () => {
  await renderViewer(
    createComic({ isUpdating: true, pendingCaptionLang: 'de', waitReason: 'queue' }),
  );

  expect(await screen.findByText('Waiting in the queue')).toBeOnTheScreen();
});
