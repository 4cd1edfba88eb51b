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
import { chooseMoreAction, listStoredFiles, renderViewer } from '@test/render-viewer';

const RENAME_ROUTE = 'PATCH /comics/:id';
const TRANSLATE_ROUTE = 'POST /comics/:id/translate';
const GERMAN = { code: 'de', name: 'German', nativeName: 'Deutsch', englishName: 'German' };
const TRANSLATING_COMIC = createComic({ isUpdating: true, pendingCaptionLang: 'de' });

async function renderEditableViewer() {
  const app = await renderViewer(createComic());
  app.api.setHandler(RENAME_ROUTE, ({ body }) =>
    app.setComic(createComic({ ...body, pageVersion: 2 })),
  );
  return app;
}

async function renameComic(title) {
  await chooseMoreAction('Rename');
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

test('a refused title is kept in the field, with the error', async () => {
  await renderViewer(createComic(), { [RENAME_ROUTE]: createErrorReply(422, 'unsafe') });

  await renameComic('Something rude');

  await screen.findByRole('alert');
  expect(screen.getByDisplayValue('Something rude')).toBeOnTheScreen();
});

test('a rename cannot be canceled while it is saved', async () => {
  await renderViewer(createComic(), { [RENAME_ROUTE]: () => new Promise(() => {}) });

  await renameComic('Lost Again');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

describe('a title that the server applies later', () => {
  async function startDeferredRename() {
    const app = await renderViewer(createComic());
    app.api.setHandler(RENAME_ROUTE, () => app.setComic(createComic({ isUpdating: true })));
    await renameComic('Lost Again');
    await screen.findByText('Updating the page…');
    return app;
  }

  test('shows once it is applied', async () => {
    const { setComic } = await startDeferredRename();

    setComic(createComic({ title: 'Lost Again', pageVersion: 2 }));

    expect(await screen.findByRole('heading', { name: 'Lost Again' })).toBeOnTheScreen();
  });

  test.each([
    ['unsafe', /can't print that title/],
    ['update_failed', /couldn't rename/],
  ])('reports %s and keeps the typed text', async (updateFailureCode, message) => {
    const { setComic } = await startDeferredRename();

    setComic(createComic({ updateFailureCode }));
    await screen.findByText(message);
    await chooseMoreAction('Rename');

    expect(screen.getByDisplayValue('Lost Again')).toBeOnTheScreen();
  });
});

describe('translating', () => {
  async function startTranslation() {
    const app = await renderViewer(createComic(), { 'GET /caption-languages': [GERMAN] });
    app.api.setHandler(TRANSLATE_ROUTE, () => app.setComic(TRANSLATING_COMIC));
    await chooseMoreAction('Translate');
    await userEvent.press(await screen.findByText('Deutsch'));
    await screen.findByText('Translating your comic…');
    return app;
  }

  test('the chosen language is requested', async () => {
    const { api } = await startTranslation();

    expect(api.getRequests(TRANSLATE_ROUTE)[0].body).toEqual({ captionLang: 'de' });
  });

  test('a finished translation is reported', async () => {
    const { setComic } = await startTranslation();

    setComic(createComic({ captionLang: 'de' }));

    expect(await screen.findByText('“The Shortcut” is translated')).toBeOnTheScreen();
  });

  test('a failure is reported after the user has left the viewer', async () => {
    const { setComic } = await startTranslation();
    await pressButton('Back');

    setComic(createComic({ updateFailureCode: 'update_failed' }));

    expect(await screen.findByText(/couldn't translate “The Shortcut”/)).toBeOnTheScreen();
  });

  test('Edit is disabled during a translation', async () => {
    await renderViewer(TRANSLATING_COMIC);

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeDisabled();
  });

  test('a queued translation shows its waitReason', async () => {
    await renderViewer({ ...TRANSLATING_COMIC, waitReason: 'queue' });

    expect(await screen.findByText('Waiting in the queue')).toBeOnTheScreen();
  });

  test('the language picker closes when another screen opens', async () => {
    await renderViewer(createComic(), { 'GET /caption-languages': [GERMAN] });
    await chooseMoreAction('Translate');
    await screen.findByText('Deutsch');

    await navigateTo('Credits');

    expect(screen.queryByText('Deutsch', { includeHiddenElements: true })).toBeNull();
  });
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
    await pressMenuItem('Cancel');
    expect(screen.getByRole('heading', { name: 'The Shortcut' })).toBeOnTheScreen();
  });
});
