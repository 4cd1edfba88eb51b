import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createSavedSubjectReply,
  findButton,
  renderCreateApp,
  SAVED_SUBJECTS,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import { navigateTo, pressButton, selectTab, setOnline, typeText } from '@test/render-app';

const TOM = createSavedSubjectReply('tom-id', {
  name: 'Tom',
  photoId: 'other-photo-id',
  expiresAt: '2099-02-01T12:00:00.000Z',
});

async function openCharacters(handlers) {
  const app = await renderCreateApp({
    account: createUser(),
    handlers: {
      'GET /subjects': { subjects: [...SAVED_SUBJECTS, TOM] },
      'PATCH /subjects/:id': ({ body }) => ({ ...TOM, ...body }),
      'DELETE /subjects/:id': null,
      ...handlers,
    },
  });
  await navigateTo('Characters');
  return app;
}

async function deleteFirstSubject() {
  await pressButton('Delete Mia');
  await pressButton('Delete');
}

const listCachedImages = ({ fileStore }) =>
  [...fileStore.files.keys()].filter((name) => name.includes('subjects'));

test('Settings opens the list', async () => {
  await renderCreateApp({ account: createUser() });
  await selectTab('Settings');

  await pressButton('Your characters');

  expect(await screen.findByText('No characters yet')).toBeOnTheScreen();
});

test('each photo shows the date of its deletion', async () => {
  await openCharacters();

  expect(await screen.findByText('Kept until March 15, 2099')).toBeOnTheScreen();
  expect(screen.getByText('Kept until February 1, 2099')).toBeOnTheScreen();
});

test('a list that failed to load can be retried', async () => {
  const { api } = await openCharacters({
    'GET /subjects': createErrorReply(500, 'internal_error'),
  });
  await findButton('Try again');
  api.setHandler('GET /subjects', { subjects: [TOM] });

  await pressButton('Try again');

  expect(await screen.findByText('Tom')).toBeOnTheScreen();
});

test('offline, the list is shown and its actions are disabled', async () => {
  await openCharacters();
  await screen.findByText('Tom');

  await setOnline(false);

  expect(await findButton('Delete Tom')).toBeDisabled();
});

test('a new name is saved and shown', async () => {
  const { api } = await openCharacters();
  await pressButton('Rename Tom');

  await typeText('Name', ' Thomas ');
  await pressButton('Save');

  expect(await screen.findByText('Thomas')).toBeOnTheScreen();
  expect(api.getRequests('PATCH /subjects/tom-id')[0].body).toEqual({ name: 'Thomas' });
});

describe('deleting', () => {
  test('lists the other subjects of the photo before any request', async () => {
    const { api } = await openCharacters();

    await pressButton('Delete Mia');

    expect(screen.getByText('Also in this photo, and deleted with it: Rex')).toBeOnTheScreen();
    expect(api.getRequests('DELETE /subjects/:id')).toEqual([]);
  });

  test.each([
    ['succeeds', null],
    ['finds it already deleted', createErrorReply(404, 'not_found')],
  ])('removes the whole photo from the list when the request %s', async (_outcome, reply) => {
    await openCharacters({ 'DELETE /subjects/mia-id': reply });

    await deleteFirstSubject();

    await screen.findByText('Photo deleted');
    expect(screen.queryByText(/^(Mia|Rex)$/)).toBeNull();
    expect(screen.getByText('Tom')).toBeOnTheScreen();
  });

  test('removes the cached images', async () => {
    const { services } = await openCharacters();
    await waitFor(() => expect(listCachedImages(services)).toHaveLength(3));

    await deleteFirstSubject();

    await waitFor(() =>
      expect(listCachedImages(services)).toEqual([expect.stringContaining('tom-id')]),
    );
  });

  test('removes the subject from the draft', async () => {
    const { api } = await openCharacters();
    await navigateTo('CreatePhoto');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Rex' }));
    await pressButton('Back');
    await deleteFirstSubject();
    await screen.findByText('Photo deleted');
    api.setHandler('GET /subjects', { subjects: [TOM] });

    await navigateTo('CreatePhoto');

    await screen.findByRole('checkbox', { name: 'Tom' });
    expect(screen.queryByText(/Rex/)).toBeNull();
  });

  test('a failure is shown, and the subject is kept', async () => {
    await openCharacters({ 'DELETE /subjects/:id': createErrorReply(500, 'internal_error') });

    await deleteFirstSubject();

    await screen.findByText(/went wrong on our side/);
    await pressButton('Cancel');
    expect(screen.getByText('Mia')).toBeOnTheScreen();
  });
});
