import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/services/api/errors';
import {
  choosePhoto,
  continueToStep,
  createDetection,
  createSubject,
  findButton,
  openPhotoStep,
  pressRadio,
  renderCreateApp,
  SUBJECTS,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createFakePhotoSource } from '@test/fakes/photo-source';
import { createUser } from '@test/fixtures/user';
import { navigateTo, pressButton, pressMenuItem, setOnline, waitForRoute } from '@test/render-app';

const CORRECTIONS = SUBJECTS.map(({ kind, boundingBox }) => ({ kind, boundingBox }));

const DETECT_ROUTE = 'POST /photos/detect';

const choosePhotoWithReply = (reply) => choosePhoto({ handlers: { [DETECT_ROUTE]: reply } });

async function failPick(buttonName, code) {
  const app = await openPhotoStep();
  app.services.photoSource.pickPhoto.mockRejectedValueOnce(new AppError(code, code));
  await pressButton(buttonName);
  return app;
}

function tapPhoto(location) {
  const photo = screen.getByLabelText('Your photo');
  fireEvent(photo, 'pressIn', { nativeEvent: location });
  fireEvent.press(photo);
}

async function getUploadedSubjects(api) {
  await continueToStep('CreateStory');
  await waitFor(() => expect(api.getRequests('POST /photos')).toHaveLength(1));
  return JSON.parse(api.getRequests('POST /photos')[0].body.getAll('subjects')[0]);
}

describe('picking', () => {
  test('the step promises that photos train no model', async () => {
    await openPhotoStep();

    expect(
      await screen.findByText(/never train a model, and your data is never sold/),
    ).toBeOnTheScreen();
  });

  test('a denied camera offers the system settings', async () => {
    const { services } = await failPick('Take a photo', 'permission_denied');

    await pressButton('Open settings');

    expect(services.photoSource.openSettings).toHaveBeenCalledTimes(1);
  });

  test('after a denied camera the library still works', async () => {
    await failPick('Take a photo', 'permission_denied');
    await screen.findByText('Camera access is off');

    await pressButton('Choose a photo');

    expect(await screen.findByText('2 characters found')).toBeOnTheScreen();
  });

  test.each([
    ['photo_too_small', /at least 512 px/],
    ['payload_too_large', /up to 15 MB/],
    ['photo_too_narrow', /Crop the panorama/],
  ])('the refusal %s names its cause', async (code, message) => {
    await failPick('Choose a photo', code);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a canceled pick keeps the current photo', async () => {
    const { services } = await choosePhoto();
    await screen.findByText('2 characters found');
    services.photoSource.pickPhoto.mockResolvedValueOnce(null);

    await pressButton('Take a photo');

    expect(screen.getByText('2 characters found')).toBeOnTheScreen();
  });

  test('a new photo deletes the previous file', async () => {
    const { services } = await choosePhoto();
    await screen.findByText('2 characters found');

    await pressButton('Take a photo');

    await waitFor(() => expect([...services.photoSource.fileNames]).toEqual(['photo-2.jpeg']));
  });

  test('a photo taken while Android had ended the app opens the Photo step', async () => {
    const photoSource = createFakePhotoSource({ hasPendingPhoto: true });

    await renderCreateApp({ services: { photoSource } });

    await waitForRoute('CreatePhoto');
    expect(await screen.findByText('2 characters found')).toBeOnTheScreen();
  });

  test('a draft whose file is missing asks for a photo again', async () => {
    const { services, restartApp } = await choosePhoto();
    await screen.findByText('2 characters found');
    services.photoSource.fileNames.clear();

    await restartApp();
    await navigateTo('CreatePhoto');

    expect(await screen.findByText("Who's in your comic?")).toBeOnTheScreen();
  });
});

describe('detection', () => {
  test('too many subjects disable Next and cannot be corrected', async () => {
    await choosePhotoWithReply(createErrorReply(422, 'too_many_subjects'));

    await screen.findByText('Use a photo with up to 6 people or pets');

    expect(await findButton('Next')).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Add someone|Try again/ })).toBeNull();
  });

  test('a photo without subjects disables Next', async () => {
    await choosePhotoWithReply(createErrorReply(422, 'no_subject'));

    await screen.findByText("We couldn't find anyone in this photo");

    expect(await findButton('Next')).toBeDisabled();
  });

  test('a busy server can be retried', async () => {
    const { api } = await choosePhotoWithReply(createErrorReply(503, 'server_busy'));
    await screen.findByText(/very busy/);
    api.setHandler(DETECT_ROUTE, createDetection(SUBJECTS));

    await pressButton('Try again');

    expect(await screen.findByText('2 characters found')).toBeOnTheScreen();
  });

  test('offline, detection waits for the connection', async () => {
    await choosePhoto({ isOnline: false });
    await screen.findByText(/once you're back online/);

    await setOnline(true);

    expect(await screen.findByText('2 characters found')).toBeOnTheScreen();
  });

  test('a detected photo is tracked with its source and count', async () => {
    const { api } = await choosePhoto();

    const listEvents = () =>
      api.getRequests('POST /analytics/events').flatMap(({ body }) => body.events);
    await waitFor(() =>
      expect(listEvents()).toEqual([
        { name: 'photo_selected', properties: { method: 'library', subjectCount: 2 } },
      ]),
    );
  });
});

describe('corrections', () => {
  test('a removed subject is left out of the upload', async () => {
    const { api } = await choosePhoto({ account: createUser() });

    await pressButton('Remove Person 1');

    expect(await getUploadedSubjects(api)).toEqual([CORRECTIONS[1]]);
  });

  test('removing a subject says that they are blurred', async () => {
    await choosePhoto();

    await pressButton('Remove Person 1');

    expect(screen.getByText(/is blurred/)).toBeOnTheScreen();
  });

  test('a removal can be undone', async () => {
    await choosePhoto();
    await pressButton('Remove Pet 2');

    await pressButton('Bring back Pet 2');

    expect(screen.getByText('2 characters found')).toBeOnTheScreen();
  });

  test('a tap adds a subject at its position, in left-to-right order', async () => {
    const { api } = await choosePhoto({ account: createUser() });
    await screen.findByText('2 characters found');

    tapPhoto({ locationX: 0, locationY: 0 });
    await pressMenuItem('Add a pet here');

    await screen.findByText('3 characters found');
    const addedSubject = { kind: 'pet', boundingBox: expect.objectContaining({ x: 0, y: 0 }) };
    expect(await getUploadedSubjects(api)).toEqual([addedSubject, ...CORRECTIONS]);
  });

  test('after no subject was found, one can be added by a named position', async () => {
    await choosePhotoWithReply(createErrorReply(422, 'no_subject'));

    await pressButton('Add someone');
    await pressRadio('Bottom, right');
    await pressButton('Add a pet here');

    expect(await findButton('Remove Pet 1')).toBeOnTheScreen();
    expect(await findButton('Next')).toBeEnabled();
  });

  test('a seventh subject is refused', async () => {
    await choosePhotoWithReply(
      createDetection([0.2, 0.3, 0.4, 0.5, 0.6, 0.7].map((x) => createSubject(x))),
    );
    await screen.findByText('6 characters found');

    tapPhoto({ locationX: 0, locationY: 0 });
    await pressMenuItem('Add a person here');

    expect(await screen.findByText(/has room for 6/)).toBeOnTheScreen();
    expect(screen.getByText('6 characters found')).toBeOnTheScreen();
  });
});
