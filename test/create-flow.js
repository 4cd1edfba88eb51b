import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDetectedSubjects } from '@/screens/create/subjects';
import { resetDraft, updateDraft } from '@/state/draft';

import { createFakePhotoSource } from './fakes/photo-source';
import { CAPTION_LANGUAGES } from './fixtures/caption-languages';
import { CATALOG_HANDLERS } from './fixtures/catalog';
import { createComic, JPEG_BYTES } from './fixtures/comic';
import { navigateTo, pressButton, renderApp, submitCredentials, waitForRoute } from './render-app';

export const STORY_TEXT = 'We take a shortcut and get lost';
export const STORY_IDEA = {
  id: 'moon',
  label: 'Moon bakery',
  storyText: 'We open a bakery on the moon',
};

export const createSubject = (x, kind = 'person') => ({
  kind,
  isFace: kind === 'person',
  boundingBox: { x, y: 0.2, width: 0.1, height: 0.25 },
});
export const SUBJECTS = [createSubject(0.3), createSubject(0.7, 'pet')];

export const QUEUED_COMIC = createComic({
  status: 'queued',
  panelStatuses: Array(4).fill('pending'),
});

export const createDetection = (subjects) => ({ subjectCount: subjects.length, subjects });

const HANDLERS = {
  ...CATALOG_HANDLERS,
  'GET /caption-languages': CAPTION_LANGUAGES,
  'GET /story-ideas': [STORY_IDEA],
  'POST /photos/detect': createDetection(SUBJECTS),
  'POST /photos': { id: 'photo-id', ...createDetection(SUBJECTS) },
  'POST /comics': QUEUED_COMIC,
  'GET /comics/:id': QUEUED_COMIC,
  'GET /comics/:id/images/:fileName': JPEG_BYTES,
};

export const findButton = (name) => screen.findByRole('button', { name });

export const pressRadio = async (name) =>
  userEvent.press(await screen.findByRole('radio', { name }));

export const pressTab = async (name) => userEvent.press(await screen.findByRole('tab', { name }));

export async function pressEnabledButton(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await pressButton(name);
}

export const renderCreateApp = (options = {}) =>
  renderApp({ ...options, handlers: { ...HANDLERS, ...options.handlers } });

export async function openPhotoStep(options) {
  const app = await renderCreateApp(options);
  await navigateTo('CreatePhoto');
  return app;
}

export async function choosePhoto(options) {
  const app = await openPhotoStep(options);
  await pressButton('Choose a photo');
  return app;
}

export async function continueToStep(routeName) {
  await pressEnabledButton('Next');
  await waitForRoute(routeName);
}

/** Opens `routeName` with the draft that the earlier steps leave, without running them. */
async function openStep(routeName, draft, options) {
  const photoSource = createFakePhotoSource();
  const photo = { ...(await photoSource.pickPhoto()), method: 'library' };
  resetDraft();
  updateDraft({ photo, subjects: createDetectedSubjects(SUBJECTS), ...draft });
  const app = await renderCreateApp({ ...options, services: { photoSource } });
  await navigateTo(routeName);
  return app;
}

export const openStoryStep = (options) => openStep('CreateStory', {}, options);

export const openOptionsStep = (options) =>
  openStep('CreateOptions', { storyText: STORY_TEXT }, options);

export async function submitSignIn() {
  await submitCredentials();
  await waitForRoute('CreateOptions');
}

/** Presses Render, and returns the body of the last request for a comic. */
export async function renderComic(api) {
  await pressEnabledButton('Render');
  await waitForRoute('Rendering');
  return api.getRequests('POST /comics').at(-1).body;
}
