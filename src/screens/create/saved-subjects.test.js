import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { resetDraft } from '@/state/draft';
import {
  continueToStep,
  createDetection,
  createSavedSubjectReply,
  createSubject,
  findButton,
  openPhotoStep,
  pressEnabledButton,
  pressRadio,
  renderFromPhotoStep,
  SAVED_SUBJECTS,
  STORY_TEXT,
  SUBJECT_IDS,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import { navigateTo, pressButton, typeText } from '@test/render-app';

const openPhotoStepWithSubjects = (subjects = SAVED_SUBJECTS, handlers = {}) =>
  openPhotoStep({
    account: createUser(),
    handlers: { 'GET /subjects': { subjects }, ...handlers },
  });

const toggleSubject = async (name) =>
  userEvent.press(await screen.findByRole('checkbox', { name }));

describe('choosing', () => {
  test('a comic of saved subjects needs no photo and no typed name', async () => {
    const { api } = await openPhotoStepWithSubjects();
    await toggleSubject('Rex');
    await toggleSubject('Mia');

    const request = await renderFromPhotoStep(api);

    expect(request).toMatchObject({
      subjectIds: ['rex-id', 'mia-id'],
      subjectNames: ['Rex', 'Mia'],
    });
    expect(api.getRequests('POST /photos')).toEqual([]);
  });

  test('a second tap deselects the subject', async () => {
    await openPhotoStepWithSubjects();
    await toggleSubject('Mia');

    await toggleSubject('Mia');

    expect(screen.getByRole('checkbox', { name: 'Mia' })).not.toBeChecked();
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  test('a saved subject is combined with the subjects of a new photo', async () => {
    const { api } = await openPhotoStepWithSubjects();
    await toggleSubject('Mia');
    await pressButton('Choose a photo');
    await screen.findByText('3 of 6 characters');

    const { subjectIds } = await renderFromPhotoStep(api);

    expect(subjectIds).toEqual(['mia-id', ...SUBJECT_IDS]);
  });

  test('a photo that is picked again does not repeat its saved subject', async () => {
    const { api } = await openPhotoStepWithSubjects([
      createSavedSubjectReply(SUBJECT_IDS[0], { name: 'Mia' }),
    ]);
    await toggleSubject('Mia');
    await pressButton('Choose a photo');

    const request = await renderFromPhotoStep(api);

    expect(request).toMatchObject({ subjectIds: SUBJECT_IDS, subjectNames: ['Mia', ''] });
  });

  test('a seventh subject is refused', async () => {
    const detection = createDetection([0.1, 0.2, 0.3, 0.4, 0.5, 0.6].map((x) => createSubject(x)));
    await openPhotoStepWithSubjects(SAVED_SUBJECTS, { 'POST /photos/detect': detection });
    await pressButton('Choose a photo');
    await screen.findByText('6 characters found');

    await toggleSubject('Mia');

    expect(screen.getByText(/has room for 6/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Mia' })).not.toBeChecked();
  });

  test('a list that failed to load can be retried', async () => {
    const { api } = await openPhotoStepWithSubjects([], {
      'GET /subjects': createErrorReply(500, 'internal_error'),
    });
    await findButton('Reload your characters');
    api.setHandler('GET /subjects', { subjects: SAVED_SUBJECTS });

    await pressButton('Reload your characters');

    expect(await screen.findByRole('checkbox', { name: 'Mia' })).toBeOnTheScreen();
  });
});

describe('a subject whose photo is deleted', () => {
  test('is not offered after its expiry', async () => {
    const expiresAt = '2020-01-01T00:00:00.000Z';
    await openPhotoStepWithSubjects([{ ...SAVED_SUBJECTS[0], expiresAt }, SAVED_SUBJECTS[1]]);

    await screen.findByRole('checkbox', { name: 'Rex' });

    expect(screen.queryByRole('checkbox', { name: 'Mia' })).toBeNull();
  });

  test('is removed from a stored draft, with a notice', async () => {
    const { api, restartApp } = await openPhotoStepWithSubjects();
    await toggleSubject('Mia');
    api.setHandler('GET /subjects', { subjects: [] });

    await restartApp();
    await navigateTo('CreatePhoto');

    expect(await screen.findByText(/no longer have a photo of: Mia\./)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  test('is named on the Photo step when Render finds it deleted', async () => {
    const { api } = await openPhotoStepWithSubjects();
    await toggleSubject('Mia');
    await continueToStep('CreateStory');
    await typeText('Your story', STORY_TEXT);
    await continueToStep('CreateOptions');
    api.setHandler('GET /subjects', { subjects: [] });
    api.setHandler('POST /comics', createErrorReply(404, 'photo_not_found'));

    await pressEnabledButton('Render');
    await pressButton('Change photo');

    expect(await screen.findByText(/no longer have a photo of: Mia\./)).toBeOnTheScreen();
  });
});

describe('the names of missing subjects', () => {
  async function chooseNewPhoto(missingSubjects, handlers) {
    resetDraft({ missingSubjects });
    const app = await openPhotoStepWithSubjects([], handlers);
    await pressButton('Choose a photo');
    await screen.findByText(/We kept the names/);
    return app;
  }

  test('are assigned to the new subjects of the same kind', async () => {
    const { api } = await chooseNewPhoto([
      { kind: 'pet', name: 'Rex' },
      { kind: 'person', name: 'Mia' },
    ]);

    const { subjectNames } = await renderFromPhotoStep(api);

    expect(subjectNames).toEqual(['Mia', 'Rex']);
  });

  test('can be swapped', async () => {
    await chooseNewPhoto(
      ['Mia', 'Tom'].map((name) => ({ kind: 'person', name })),
      { 'POST /photos/detect': createDetection([createSubject(0.2), createSubject(0.6)]) },
    );
    await pressButton('Adjust Mia');

    await pressRadio('Tom');
    await pressButton('Done');

    const listLabels = () =>
      screen
        .getAllByRole('button', { name: /^Adjust/ })
        .map((tile) => tile.props.accessibilityLabel);
    await waitFor(() => expect(listLabels()).toEqual(['Adjust Tom', 'Adjust Mia']));
  });
});
