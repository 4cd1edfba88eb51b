import { screen, waitFor } from '@testing-library/react-native';

import {
  choosePhoto,
  createDetection,
  createSubject,
  findButton,
  pressTab,
  renderFromPhotoStep,
  SUBJECT_IDS,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import { pressButton, pressMenuItem } from '@test/render-app';

async function addPhoto(api, detectionReply) {
  await screen.findByText('2 characters found');
  api.setHandler('POST /photos/detect', detectionReply);
  await pressButton('Add from another photo');
  await pressMenuItem('Choose a photo');
}

test('a comic gets the subjects of both photos, in the order in which they were added', async () => {
  const { api } = await choosePhoto({ account: createUser() });
  await addPhoto(api, createDetection([createSubject(0.1)]));
  await screen.findByText('3 of 6 characters');

  const { subjectIds } = await renderFromPhotoStep(api);

  expect(subjectIds).toEqual([...SUBJECT_IDS, 'photo-2.jpeg:0']);
});

test('more than six subjects in all disable Next', async () => {
  const { api } = await choosePhoto();

  await addPhoto(api, createDetection([0.1, 0.3, 0.5, 0.7, 0.8].map((x) => createSubject(x))));

  expect(await screen.findByText(/room for 6. Remove 1 to continue/)).toBeOnTheScreen();
  expect(await findButton('Next')).toBeDisabled();
});

test('a refused photo is named while another one is shown', async () => {
  const { api } = await choosePhoto();
  await addPhoto(api, createErrorReply(422, 'too_many_subjects'));
  await screen.findByText('Use a photo with up to 6 people or pets');

  await pressTab('Photo 1');

  expect(screen.getByText('Fix or remove photo 2 to continue.')).toBeOnTheScreen();
  expect(await findButton('Next')).toBeDisabled();
});

test('removing a photo removes its subjects and its file', async () => {
  const { api, services } = await choosePhoto();
  await addPhoto(api, createDetection([createSubject(0.1)]));
  await screen.findByText('3 of 6 characters');

  await pressButton('Remove this photo');

  expect(screen.getByText('2 characters found')).toBeOnTheScreen();
  await waitFor(() => expect([...services.photoSource.fileNames]).toEqual(['photo-1.jpeg']));
});
