import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '@test/fakes/api';
import { createComic } from '@test/fixtures/comic';
import {
  finishTransition,
  navigateTo,
  pressButton,
  pressMenuItem,
  typeText,
  waitForRoute,
} from '@test/render-app';
import { chooseMoreAction, listStoredFiles, renderViewer, showPanels } from '@test/render-viewer';

const RENAME_ROUTE = 'PATCH /comics/:id';
const TRANSLATING_COMIC = createComic({ isUpdating: true, pendingCaptionLang: 'de' });

async function renderEditableViewer() {
  const app = await renderViewer(createComic());
  app.api.setHandler(RENAME_ROUTE, ({ body }) =>
    app.setComic(createComic({ ...body, pageVersion: 2 })),
  );
  return app;
}

async function renameComic(title) {
  await pressButton('Rename');
  await typeText('Title', title);
  await pressButton('Save');
}

test('a new title shows in the viewer and in My Comics', async () => {
  await renderEditableViewer();

  await renameComic('  Lost Again ');

  await screen.findByRole('heading', { name: 'Lost Again' });
  await navigateTo('Tabs', { screen: 'MyComics' });
  await finishTransition();
  expect(await screen.findByRole('button', { name: /^Lost Again, Done/ })).toBeOnTheScreen();
});

test('an edit replaces the stored page', async () => {
  const { services } = await renderEditableViewer();

  await renameComic('Lost Again');

  await waitFor(() =>
    expect(listStoredFiles(services).filter((name) => name.includes('preview'))).toEqual([
      expect.stringContaining('preview-2'),
    ]),
  );
});

test('a title of 60 emoji is within the limit', async () => {
  await renderEditableViewer();

  await renameComic('🐶'.repeat(60));

  expect(await screen.findByRole('heading', { name: '🐶'.repeat(60) })).toBeOnTheScreen();
});

test('a title of 61 characters is refused without a request', async () => {
  const { api } = await renderEditableViewer();

  await renameComic('a'.repeat(61));

  expect(screen.getByText('Use up to 60 characters')).toBeOnTheScreen();
  expect(api.getRequests(RENAME_ROUTE)).toHaveLength(0);
});

test('a refused title stays in the field, with the reason', async () => {
  await renderViewer(createComic(), { [RENAME_ROUTE]: createErrorReply(422, 'unsafe') });

  await renameComic('Something rude');

  await screen.findByText("This story can't be drawn");
  expect(screen.getByDisplayValue('Something rude')).toBeOnTheScreen();
});

test('an edited caption shows on its panel', async () => {
  const comic = createComic();
  await renderViewer(comic, {
    'PATCH /comics/:id/panels/1': ({ body }) => ({
      ...comic,
      panels: comic.panels.with(1, { ...comic.panels[1], ...body }),
    }),
  });
  await showPanels();
  await pressButton('Next panel');

  await pressButton('Edit caption');
  await typeText('Caption of panel 2', 'Wrong way!');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Panel 2\sWrong way!$/)).toBeOnTheScreen();
});

test('choosing a language starts a translation and shows its progress', async () => {
  const { api, setComic } = await renderViewer(createComic(), {
    'GET /caption-languages': [
      {
        code: 'de',
        name: 'German',
        nativeName: 'Deutsch',
        englishName: 'German',
        isRightToLeft: false,
      },
    ],
  });
  api.setHandler('POST /comics/:id/translate', () => setComic(TRANSLATING_COMIC));

  await pressButton('Translate');
  await userEvent.press(await screen.findByText('Deutsch'));

  await screen.findByText('Translating your comic…');
  expect(api.getRequests('POST /comics/:id/translate')[0].body).toEqual({ captionLang: 'de' });
});

test.each([
  ['de', 'Your comic is translated'],
  ['en', /We couldn't translate it/],
])('a translation to de that ends with captionLang %s reports %s', async (captionLang, message) => {
  const { setComic } = await renderViewer(TRANSLATING_COMIC);
  await screen.findByText('Translating your comic…');

  setComic(createComic({ captionLang }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('renaming is disabled during a translation', async () => {
  await renderViewer(TRANSLATING_COMIC);

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeDisabled();
});

describe('deleting', () => {
  async function openConfirmation(reply = null) {
    const app = await renderViewer(createComic(), { 'DELETE /comics/:id': reply });
    await chooseMoreAction('Delete');
    await screen.findByText('Delete this comic?');
    return app;
  }

  test('a confirmed deletion removes the comic from My Comics', async () => {
    await openConfirmation();

    await pressMenuItem('Delete');

    await waitForRoute('MyComics');
    await finishTransition();
    expect(await screen.findByText('No comics yet – create your first')).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the stored images', async () => {
    const { services } = await openConfirmation();
    expect(listStoredFiles(services)).not.toEqual([]);

    await pressMenuItem('Delete');

    await waitFor(() => expect(listStoredFiles(services)).toEqual([]));
    await finishTransition();
  });

  test('a declined confirmation deletes nothing', async () => {
    const { api } = await openConfirmation();

    await pressMenuItem('Cancel');

    expect(api.getRequests('DELETE /comics/:id')).toHaveLength(0);
  });

  test('a failed deletion is reported and keeps the comic open', async () => {
    await openConfirmation(createErrorReply(500, 'internal_error'));

    await pressMenuItem('Delete');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByRole('heading', { name: 'The Shortcut' })).toBeOnTheScreen();
  });
});
