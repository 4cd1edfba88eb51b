import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { dragOnPhoto, matchBox } from '@test/box-editor';
import {
  choosePhoto,
  createDetection,
  createSubject,
  findButton,
  pressTab,
  renderFromPhotoStep,
  SUBJECTS,
  waitForCorrections,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import { pressButton, pressMenuItem } from '@test/render-app';

const [PERSON, PET] = SUBJECTS.map(({ kind, boundingBox }) => ({
  kind,
  boundingBox,
  detectedBox: boundingBox,
}));

const choosePhotoAsUser = (detectionReply = createDetection(SUBJECTS)) =>
  choosePhoto({ account: createUser(), handlers: { 'POST /photos/detect': detectionReply } });

async function tapPhotoCorner() {
  await screen.findByText(/characters? found/);
  const photo = screen.getByLabelText('Your photo');
  fireEvent(photo, 'pressIn', { nativeEvent: { locationX: 0, locationY: 0 } });
  await act(async () => fireEvent.press(photo));
}

async function removeSubject(label) {
  await pressButton(`Adjust ${label}`);
  await pressButton(`Remove ${label}`);
}

async function openMarkEditor(menuItem) {
  await pressButton('Add someone');
  await pressMenuItem(menuItem);
}

describe('removing', () => {
  test('a removed subject is omitted from the upload', async () => {
    const { api } = await choosePhotoAsUser();

    await removeSubject('Person 1');

    expect(await waitForCorrections(api)).toEqual([PET]);
  });

  test('removing a subject shows the blur notice', async () => {
    await choosePhotoAsUser();

    await removeSubject('Person 1');

    expect(screen.getByText(/is blurred/)).toBeOnTheScreen();
  });

  test('a removal can be undone', async () => {
    const { api } = await choosePhotoAsUser();
    await removeSubject('Pet 2');

    await pressButton('Bring back Pet 2');

    expect(await waitForCorrections(api)).toEqual([PERSON, PET]);
  });

  test('a subject marked over a removed face does not keep that face', async () => {
    const { api } = await choosePhotoAsUser(createDetection([createSubject(0.45)]));
    await removeSubject('Person 1');
    await pressButton('Mark a pet');
    await screen.findByText('Anyone you removed stays blurred here too.');

    await pressButton('Done');

    expect(await waitForCorrections(api)).toMatchObject([{ kind: 'pet', detectedBox: null }]);
  });
});

describe('adjusting', () => {
  test('switching the kind keeps the detected box', async () => {
    const { api } = await choosePhotoAsUser();
    await pressButton('Adjust Person 1');

    await pressTab('Pet');
    await pressButton('Done');

    expect(await waitForCorrections(api)).toEqual([{ ...PERSON, kind: 'pet' }, PET]);
  });

  test.each([
    ['the middle moves', { x: 0.35, y: 0.4 }, { x: 0.35, y: 0.2, width: 0.2, height: 0.6 }],
    ['a corner resizes', { x: 0.45, y: 0.7 }, { x: 0.25, y: 0.1, width: 0.3, height: 0.7 }],
  ])('dragging %s the crop', async (_action, startPoint, expectedBox) => {
    const { api } = await choosePhotoAsUser();
    await pressButton('Adjust Person 1');

    await dragOnPhoto(startPoint, { x: startPoint.x + 0.1, y: startPoint.y + 0.1 });
    await pressButton('Done');

    const [correction] = await waitForCorrections(api);
    expect(correction).toEqual({ ...PERSON, boundingBox: matchBox(expectedBox) });
  });

  test('a button moves the crop and announces its position', async () => {
    await choosePhotoAsUser();
    await pressButton('Adjust Person 1');

    await pressButton('Move the frame left');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '20 to 40 percent across, 10 to 70 percent down',
    );
  });

  test.each([[['Reset', 'Done']], [['Cancel']]])('%j discards a moved box', async (buttonNames) => {
    const { api } = await choosePhotoAsUser();
    await pressButton('Adjust Person 1');
    await pressButton('Make the frame larger');

    for (const name of buttonNames) await pressButton(name);

    expect(await waitForCorrections(api)).toEqual([PERSON, PET]);
  });
});

describe('marking', () => {
  test('a subject marked left of the others gets its own id', async () => {
    const { api } = await choosePhotoAsUser();
    await tapPhotoCorner();
    await pressMenuItem('Mark a pet');
    await pressButton('Done');

    const { subjectIds } = await renderFromPhotoStep(api);

    expect(subjectIds).toEqual(['photo-1.jpeg:1', 'photo-1.jpeg:2', 'photo-1.jpeg:0']);
  });

  test('a pet can be marked in a photo without detected subjects', async () => {
    await choosePhotoAsUser(createErrorReply(422, 'no_subject'));

    await pressButton('Mark a pet');
    await pressButton('Done');

    expect(await findButton('Adjust Pet 1')).toBeOnTheScreen();
    expect(await findButton('Next')).toBeEnabled();
  });

  test('marking a person in the background removes the blur notice', async () => {
    await choosePhotoAsUser({
      ...createDetection(SUBJECTS),
      backgroundFaces: [createSubject(0.45)],
    });
    await screen.findByText(/in the background are blurred/);

    await openMarkEditor('Mark a person');
    await pressButton('Done');

    await screen.findByText('3 characters found');
    expect(screen.queryByText(/in the background are blurred/)).toBeNull();
  });

  test('a second pet at the same position is refused', async () => {
    await choosePhotoAsUser();
    await openMarkEditor('Mark a pet');
    await pressButton('Done');

    await openMarkEditor('Mark a pet');

    expect(await screen.findByText('This one is already in your comic.')).toBeOnTheScreen();
    expect(await findButton('Done')).toBeDisabled();
  });

  test('a seventh subject is refused', async () => {
    await choosePhotoAsUser(
      createDetection([0.2, 0.3, 0.4, 0.5, 0.6, 0.7].map((x) => createSubject(x))),
    );

    await tapPhotoCorner();
    await pressMenuItem('Mark a person');

    expect(await screen.findByText(/has room for 6/)).toBeOnTheScreen();
    expect(screen.getByText('6 characters found')).toBeOnTheScreen();
  });
});
