import { screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/services/api/errors';
import {
  choosePhoto,
  continueToStep,
  createDetection,
  findButton,
  openPhotoStep,
  renderCreateApp,
  SUBJECTS,
  waitForCorrections,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createFakePhotoSource } from '@test/fakes/photo-source';
import { createUser } from '@test/fixtures/user';
import {
  finishTransition,
  navigateTo,
  pressButton,
  pressButtonTwice,
  setOnline,
  waitForRoute,
} from '@test/render-app';

const DETECT_ROUTE = 'POST /photos/detect';

const choosePhotoWithReply = (reply) => choosePhoto({ handlers: { [DETECT_ROUTE]: reply } });

async function rejectPhotoPick(buttonName, code) {
  const app = await openPhotoStep();
  app.services.photoSource.pickPhoto.mockRejectedValueOnce(new AppError(code, code));
  await pressButton(buttonName);
  return app;
}

describe('picking', () => {
  test('the step shows the privacy notice', async () => {
    await openPhotoStep();

    expect(
      await screen.findByText(/never train a model, and your data is never sold/),
    ).toBeOnTheScreen();
  });

  test('a denied camera offers the system settings', async () => {
    const { services } = await rejectPhotoPick('Take a photo', 'permission_denied');

    await pressButton('Open settings');

    expect(services.photoSource.openSettings).toHaveBeenCalledTimes(1);
  });

  test('after a denied camera the library still works', async () => {
    await rejectPhotoPick('Take a photo', 'permission_denied');
    await screen.findByText('Camera access is off');

    await pressButton('Choose a photo');

    expect(await screen.findByText('2 characters found')).toBeOnTheScreen();
  });

  test.each([
    ['photo_too_small', /at least 512 px/],
    ['payload_too_large', /up to 15 MB/],
    ['photo_too_narrow', /Crop the panorama/],
  ])('the refusal %s names its cause', async (code, message) => {
    await rejectPhotoPick('Choose a photo', code);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a refused second pick shows that the new photo was not used', async () => {
    const { services } = await choosePhoto();
    await screen.findByText('2 characters found');
    services.photoSource.pickPhoto.mockRejectedValueOnce(new AppError('photo_too_small', ''));

    await pressButton('Choose a photo');

    expect(await screen.findByText(/^The new photo wasn't used.*512 px/)).toBeOnTheScreen();
  });

  test('a double tap opens one picker', async () => {
    const { services } = await openPhotoStep();

    await pressButtonTwice('Take a photo');

    expect(services.photoSource.pickPhoto).toHaveBeenCalledTimes(1);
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

  test('a photo taken while Android had terminated the app opens the Photo step', async () => {
    const photoSource = createFakePhotoSource({ hasPendingPhoto: true });

    await renderCreateApp({ services: { photoSource } });

    await waitForRoute('CreatePhoto');
    expect(await screen.findByText('2 characters found')).toBeOnTheScreen();
  });

  test('a photo taken while Android had terminated the app replaces the shown one', async () => {
    const { services, restartApp } = await choosePhoto();
    const { photoSource } = services;
    await screen.findByText('2 characters found');
    photoSource.getPendingPhoto.mockImplementation(photoSource.pickPhoto.getMockImplementation());
    photoSource.pickPhoto.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Take a photo');

    await restartApp();

    await screen.findByText('2 characters found');
    await waitFor(() => expect([...photoSource.fileNames]).toEqual(['photo-2.jpeg']));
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

  test('detection can be retried after server_busy', async () => {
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

describe('uploading', () => {
  test('no photo is uploaded before the AI consent', async () => {
    const { api } = await choosePhoto({ account: createUser({ hasAiConsent: null }) });

    await continueToStep('CreateStory');
    await finishTransition();

    expect(api.getRequests('POST /photos')).toEqual([]);
  });

  test('a photo that was refused as unsafe still disables Next after a restart', async () => {
    const { api, restartApp } = await choosePhoto({
      account: createUser(),
      handlers: { 'POST /photos': createErrorReply(422, 'unsafe') },
    });
    await waitForCorrections(api);
    await finishTransition();

    await restartApp();
    await navigateTo('CreatePhoto');

    expect(await screen.findByText(/This photo can't be drawn/)).toBeOnTheScreen();
    expect(await findButton('Next')).toBeDisabled();
  });
});
