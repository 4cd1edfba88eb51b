import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { resetDraft, updateDraft } from '@/state/draft';
import { applyDetection, applyPickedPhoto } from '@/state/draft-subjects';

import { createFakePhotoSource } from './fakes/photo-source';
import { CAPTION_LANGUAGES } from './fixtures/caption-languages';
import { CATALOG_HANDLERS } from './fixtures/catalog';
import { createComic, JPEG_BYTES } from './fixtures/comic';
import {
  navigateTo,
  pressButton,
  renderApp,
  submitCredentials,
  typeText,
  waitForRoute,
} from './render-app';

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
  cropBox: { x: x - 0.05, y: 0.1, width: 0.2, height: 0.6 },
  blurBox: { x: x - 0.02, y: 0.1, width: 0.14, height: 0.4 },
});
export const SUBJECTS = [createSubject(0.3), createSubject(0.7, 'pet')];

export const QUEUED_COMIC = createComic({
  status: 'queued',
  panelStatuses: Array(4).fill('pending'),
});

export const createDetection = (subjects) => ({ subjectCount: subjects.length, subjects });

export const createSavedSubjectReply = (id, overrides) => ({
  id,
  photoId: 'saved-photo-id',
  kind: 'person',
  name: '',
  imageUrl: `/subjects/${id}/image`,
  expiresAt: '2099-03-15T12:00:00.000Z',
  ...overrides,
});

export const SAVED_SUBJECTS = [
  createSavedSubjectReply('mia-id', { name: 'Mia' }),
  createSavedSubjectReply('rex-id', { name: 'Rex', kind: 'pet' }),
];

/** The `subjects` field of an upload. */
const getCorrections = ({ body }) => JSON.parse(body.getAll('subjects')[0]);

/** Gives the subjects of photo-1.jpeg the ids `photo-1.jpeg:0`, `photo-1.jpeg:1` and so on. */
export function createUploadReply(request) {
  const [fileName] = request.body.getAll('photo');
  const subjects = getCorrections(request).map(({ kind, boundingBox }, index) => ({
    id: `${fileName}:${index}`,
    kind,
    boundingBox,
  }));
  return { id: `${fileName}:photo`, ...createDetection(subjects) };
}

/** The ids of SUBJECTS after the first photo's upload. */
export const SUBJECT_IDS = ['photo-1.jpeg:0', 'photo-1.jpeg:1'];

const HANDLERS = {
  ...CATALOG_HANDLERS,
  'GET /caption-languages': CAPTION_LANGUAGES,
  'GET /story-ideas': [STORY_IDEA],
  'POST /photos/detect': createDetection(SUBJECTS),
  'POST /photos': createUploadReply,
  'GET /subjects': { subjects: [] },
  'GET /subjects/:id/image': JPEG_BYTES,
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
export async function openStep(routeName, { draft, ...options } = {}) {
  const photoSource = createFakePhotoSource();
  const photo = { ...(await photoSource.pickPhoto()), method: 'library' };
  resetDraft();
  applyPickedPhoto(photo);
  applyDetection(photo.fileName, SUBJECTS);
  updateDraft(draft);
  const app = await renderCreateApp({ ...options, services: { ...options.services, photoSource } });
  await navigateTo(routeName);
  return app;
}

export const openStoryStep = (options) => openStep('CreateStory', options);

export const openOptionsStep = (options) =>
  openStep('CreateOptions', { ...options, draft: { storyText: STORY_TEXT, ...options?.draft } });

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

/** Goes from the Photo step through to Render, and returns the body of the request for a comic. */
export async function renderFromPhotoStep(api) {
  await continueToStep('CreateStory');
  await typeText('Your story', STORY_TEXT);
  await continueToStep('CreateOptions');
  return renderComic(api);
}

/** Leaves the Photo step, and returns the corrections that the background upload sends. */
export async function waitForCorrections(api) {
  await continueToStep('CreateStory');
  await waitFor(() => expect(api.getRequests('POST /photos')).toHaveLength(1));
  return getCorrections(api.getRequests('POST /photos')[0]);
}
