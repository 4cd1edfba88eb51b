import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAcceptedReply, createErrorReply } from '@test/fakes/api';
import { setDeviceLanguages } from '@test/fakes/localization';
import { COMIC_ID, createComic } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  finishTransition,
  navigateTo,
  pressButton,
  setOnline,
  submitCredentials,
  typeText,
  waitForRoute,
} from '@test/render-app';
import { PDF_ROUTE, renderExportScreen } from '@test/render-export';

const DEDICATION_LABEL = 'Dedication (optional)';
const EDIT_ROUTE = 'PATCH /comics/:id';
const COVER_ROUTE = 'GET /comics/:id/cover.*';

const renderBook = (fields, handlers) =>
  renderExportScreen('Book', createComic({ coverPanelIndex: 3, ...fields }), handlers);

const selectOption = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

/** Saves a dedication that the server accepts with status 202. */
async function startDeferredSave() {
  const book = await renderBook();
  book.api.setHandler(EDIT_ROUTE, () => createAcceptedReply(book.setComic({ isUpdating: true })));
  await typeText(DEDICATION_LABEL, 'For Mia');
  await pressButton('Save as PDF');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  return book;
}

beforeEach(() => setDeviceLanguages(['en-GB']));

test('selecting a panel previews its cover without a PATCH request', async () => {
  const { api } = await renderBook();

  await selectOption('radio', 'Panel 2');

  const getCoverSource = () =>
    JSON.stringify(screen.getByLabelText("The book's cover").props.source);
  await waitFor(() => expect(getCoverSource()).toMatch(/panelIndex~3d1/));
  expect(api.getRequests(EDIT_ROUTE)).toHaveLength(0);
});

test('a failed panel cannot be the cover', async () => {
  await renderBook({ status: 'partial', panelStatuses: ['done', 'failed', 'done', 'done'] });

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test('the cover and the dedication are saved with the book', async () => {
  const { api, waitForSharedFile } = await renderBook();
  await selectOption('radio', 'Panel 1');
  await typeText(DEDICATION_LABEL, ' For Mia\nWith love ');

  await pressButton('Save as PDF');

  expect((await waitForSharedFile()).fileName).toBe('The Shortcut (book).pdf');
  expect(api.getRequests(EDIT_ROUTE).map(({ body }) => body)).toEqual([
    { coverPanelIndex: 0, dedication: 'For Mia\nWith love' },
  ]);
});

test('a dedication can be saved without a PDF', async () => {
  const { listQueries } = await renderBook();
  await typeText(DEDICATION_LABEL, 'For Mia');

  await pressButton('Save changes only');

  await screen.findByText('Changes saved');
  expect(listQueries(PDF_ROUTE)).toEqual([]);
});

test("the paper size defaults to the region's and can be changed", async () => {
  setDeviceLanguages(['en-US']);
  const { listQueries } = await renderBook();
  await pressButton('Save as PDF');

  await selectOption('tab', 'A4');
  await pressButton('Save as PDF');

  await waitFor(() =>
    expect(listQueries(PDF_ROUTE)).toEqual([
      'layout=book&paperSize=letter',
      'layout=book&paperSize=a4',
    ]),
  );
});

test('each export downloads the PDF again', async () => {
  const { listQueries } = await renderBook();

  await pressButton('Save as PDF');
  await pressButton('Save as PDF');

  await waitFor(() => expect(listQueries(PDF_ROUTE)).toHaveLength(2));
});

test("the series book has the series' title", async () => {
  const { waitForSharedFile, listQueries } = await renderBook({
    episodeCount: 3,
    seriesTitle: 'Comet',
  });
  await selectOption('tab', 'Whole series');

  await pressButton('Save as PDF');

  expect((await waitForSharedFile()).fileName).toBe('Comet (series).pdf');
  expect(listQueries(PDF_ROUTE)).toEqual(['layout=series&paperSize=a4']);
  expect(listQueries(COVER_ROUTE).at(-1)).toContain('layout=series');
});

test.each([{ episodeCount: 2 }, { seriesTitle: 'Comet' }])(
  'the cover is downloaded again after the series changes to %j',
  async (changes) => {
    const { setComic, listQueries } = await renderBook();
    await screen.findByLabelText("The book's cover");
    await pressButton('Back');
    setComic(changes);

    await navigateTo('Book', { comicId: COMIC_ID });

    await waitFor(() => expect(listQueries(COVER_ROUTE)).toHaveLength(2));
  },
);

test('a comic that was cached without the newer fields offers a single book', async () => {
  await renderBook({ episodeCount: undefined, dedication: undefined, coverPanelIndex: undefined });

  await screen.findByLabelText("The book's cover");

  expect(screen.queryByRole('tab', { name: 'Whole series' })).toBeNull();
});

test('the PDF request waits for a deferred edit', async () => {
  const { setComic, listQueries, waitForSharedFile } = await startDeferredSave();
  expect(listQueries(PDF_ROUTE)).toEqual([]);

  setComic({ isUpdating: false, dedication: 'For Mia' });

  expect((await waitForSharedFile()).mimeType).toBe('application/pdf');
});

test('a deferred refusal keeps the typed dedication and requests no PDF', async () => {
  const { setComic, listQueries } = await startDeferredSave();

  setComic({ isUpdating: false, updateFailureCode: 'unsafe' });

  await screen.findByText(/These words can't go in a comic/);
  expect(screen.getByDisplayValue('For Mia')).toBeOnTheScreen();
  expect(listQueries(PDF_ROUTE)).toEqual([]);
});

test('an unsaved dedication is restored after an expired session', async () => {
  await renderBook(
    {},
    {
      [EDIT_ROUTE]: createErrorReply(401, 'unauthenticated'),
      'POST /auth/login': { token: 'next-token', user: createUser() },
    },
  );
  await typeText(DEDICATION_LABEL, 'For Mia');
  await pressButton('Save as PDF');
  await waitForRoute('SignIn');

  await submitCredentials();

  expect(await screen.findByDisplayValue('For Mia')).toBeOnTheScreen();
});

test('an unsaved dedication is restored after a restart', async () => {
  const { restartApp } = await renderBook();
  await typeText(DEDICATION_LABEL, 'For Mia');
  await finishTransition();

  await restartApp();
  await navigateTo('Book', { comicId: COMIC_ID });

  expect(await screen.findByDisplayValue('For Mia')).toBeOnTheScreen();
});

test.each([
  ['Use up to 200 characters', 'a'.repeat(201)],
  ['Use up to 6 lines', 'a\n'.repeat(7)],
  [/We can't print/, 'For \ue000'],
])('the error "%s" blocks saving', async (message, text) => {
  await renderBook();

  await typeText(DEDICATION_LABEL, text);

  await screen.findByText(message);
  expect(screen.getByRole('button', { name: 'Save as PDF' })).toBeDisabled();
});

test('a busy server is reported', async () => {
  await renderBook({}, { [PDF_ROUTE]: createErrorReply(503, 'server_busy') });

  await pressButton('Save as PDF');

  expect(await screen.findByText(/very busy/)).toBeOnTheScreen();
});

test('a cover that failed to load can be requested again', async () => {
  const { listQueries } = await renderBook(
    {},
    { [COVER_ROUTE]: createErrorReply(503, 'server_busy') },
  );

  await pressButton('Try again');

  await waitFor(() => expect(listQueries(COVER_ROUTE)).toHaveLength(2));
});

test('saving is disabled offline', async () => {
  await renderBook();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save as PDF' })).toBeDisabled();
});

test('a comic that returns 404 shows the not-found state', async () => {
  await renderBook({}, { 'GET /comics/:id': createErrorReply(404, 'not_found') });

  expect(await screen.findByText('This comic is no longer here')).toBeOnTheScreen();
});
