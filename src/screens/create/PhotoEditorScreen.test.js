import { screen, waitFor } from '@testing-library/react-native';

import { FULL_BOX } from '@/utils/boxes';
import { dragOnPhoto, matchBox } from '@test/box-editor';
import { choosePhoto, createDetection, SUBJECTS } from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { pressButton } from '@test/render-app';

const ORIGINAL = expect.objectContaining({ fileName: 'photo-1.jpeg' });

/** Only an edited copy of the photo has subjects. */
async function chooseRefusedPhoto(code) {
  const detectSubjects = ({ body }) =>
    body.getAll('photo')[0] === 'photo-1.jpeg'
      ? createErrorReply(422, code)
      : createDetection(SUBJECTS);
  const { services } = await choosePhoto({ handlers: { 'POST /photos/detect': detectSubjects } });
  return services.photoSource;
}

async function rotatePhoto(buttonName = 'Crop and rotate') {
  await pressButton(buttonName);
  await pressButton('Rotate');
  await pressButton('Done');
  await screen.findByText('2 characters found');
}

test('a sideways photo can be rotated, and then its subjects are found', async () => {
  const photoSource = await chooseRefusedPhoto('no_subject');

  await rotatePhoto('Sideways? Rotate it');

  expect(photoSource.editPhoto).toHaveBeenCalledWith(ORIGINAL, { degrees: 90, cropBox: FULL_BOX });
});

test('a photo with too many subjects can be cropped', async () => {
  const photoSource = await chooseRefusedPhoto('too_many_subjects');
  await pressButton('Crop the photo');

  await dragOnPhoto({ x: 1, y: 1 }, { x: 0.5, y: 1 });
  await pressButton('Done');

  await screen.findByText('2 characters found');
  const cropBox = matchBox({ ...FULL_BOX, width: 0.5 });
  expect(photoSource.editPhoto).toHaveBeenCalledWith(ORIGINAL, { degrees: 0, cropBox });
});

test('a second edit starts from the original, and deletes the first copy', async () => {
  const { photoSource } = (await choosePhoto()).services;
  await rotatePhoto();

  await rotatePhoto();

  expect(photoSource.editPhoto).toHaveBeenLastCalledWith(ORIGINAL, {
    degrees: 180,
    cropBox: FULL_BOX,
  });
  await waitFor(() => expect([...photoSource.fileNames]).toEqual(['photo-1.jpeg', 'photo-3.jpeg']));
});

test('removing an edited photo deletes the original too', async () => {
  const { photoSource } = (await choosePhoto()).services;
  await rotatePhoto();

  await pressButton('Remove this photo');

  await waitFor(() => expect([...photoSource.fileNames]).toEqual([]));
});

test('Done without a change keeps the photo', async () => {
  const { photoSource } = (await choosePhoto()).services;
  await pressButton('Crop and rotate');

  await pressButton('Done');

  expect(photoSource.editPhoto).not.toHaveBeenCalled();
});

test('a failed edit is shown in the editor', async () => {
  const { photoSource } = (await choosePhoto()).services;
  photoSource.editPhoto.mockRejectedValueOnce(new Error('No space left on device'));
  await pressButton('Crop and rotate');
  await pressButton('Rotate');

  await pressButton('Done');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
