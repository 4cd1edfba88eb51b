import { screen, waitFor } from '@testing-library/react-native';

import { rotateBox } from '@/utils/boxes';
import { matchBox } from '@test/box-editor';
import {
  choosePhoto,
  continueToStep,
  createDetection,
  findButton,
  SUBJECTS,
  waitForCorrections,
} from '@test/create-flow';
import { createUser } from '@test/fixtures/user';
import { pressButton, pressMenuItem, typeText } from '@test/render-app';

const DETECT_ROUTE = 'POST /photos/detect';

const [ROTATED_PERSON, ROTATED_PET] = SUBJECTS.map((subject) => ({
  ...subject,
  boundingBox: rotateBox(subject.boundingBox),
}));

async function rotatePhoto(api, detectedSubjects) {
  api.setHandler(DETECT_ROUTE, createDetection(detectedSubjects));
  await pressButton('Crop and rotate');
  await pressButton('Rotate');
  await pressButton('Done');
  await waitFor(() => expect(api.getRequests(DETECT_ROUTE)).toHaveLength(2));
  await screen.findByText(/characters? found/);
}

async function removePerson() {
  const app = await choosePhoto({ account: createUser() });
  await pressButton('Adjust Person 1');
  await pressButton('Remove Person 1');
  return app;
}

describe('a rotation', () => {
  test('keeps the typed names', async () => {
    const { api } = await choosePhoto();
    await continueToStep('CreateStory');
    await typeText('Name of Pet 2', 'Rex');
    await pressButton('Back');

    await rotatePhoto(api, [ROTATED_PERSON, ROTATED_PET]);

    expect(await findButton('Adjust Rex')).toBeOnTheScreen();
  });

  test('keeps a marked subject', async () => {
    const { api } = await choosePhoto({ account: createUser() });
    await pressButton('Add someone');
    await pressMenuItem('Mark a pet');
    await pressButton('Done');

    await rotatePhoto(api, [ROTATED_PERSON, ROTATED_PET]);

    expect(await waitForCorrections(api)).toContainEqual({
      kind: 'pet',
      boundingBox: matchBox({ x: 0.275, y: 0.3875, width: 0.45, height: 0.225 }),
      detectedBox: null,
    });
  });

  test('does not restore a removed subject', async () => {
    const { api } = await removePerson();

    await rotatePhoto(api, [ROTATED_PERSON, ROTATED_PET]);

    expect(await waitForCorrections(api)).toMatchObject([{ kind: 'pet' }]);
  });

  test('requests the blur of a removed subject that is no longer detected', async () => {
    const { api } = await removePerson();

    await rotatePhoto(api, [ROTATED_PET]);

    await waitForCorrections(api);
    const [blurBoxes] = api.getRequests('POST /photos')[0].body.getAll('blurBoxes').map(JSON.parse);
    expect(blurBoxes).toEqual([matchBox(rotateBox(SUBJECTS[0].blurBox))]);
  });
});
