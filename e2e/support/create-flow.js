import { expect } from '@playwright/test';

import { createPersonAndPetPhoto, readFixture } from '../../server/test/support/photo-fixtures.js';
import { sharp } from './server-packages.js';

export const STORY_TEXT = 'We take a shortcut on a hike and get hopelessly lost';

export const openCreate = (app) => app.pressButton(app.t('catalog:home.create'));

export const pressNext = (app) => app.pressButton(app.t('next'));

export const getRenderButton = (app) => app.getButton(app.t('create:options.render'));

export async function choosePhoto(app, buffer, buttonKey = 'photo:step.library') {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    // An open menu comes after the screen's own button of the same name.
    app.getButton(app.t(buttonKey)).last().click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function addPhoto(app, buffer) {
  await app.pressButton(app.t('photo:photos.add'));
  await expect(app.getButton(app.t('cancel'))).toBeVisible();
  await choosePhoto(app, buffer);
}

/** Gives `user` the saved characters Mia and Rex, and returns the comic that they come from. */
export async function seedCharacters(user, choices) {
  const { id: photoId } = await user.uploadPhoto(await createPersonAndPetPhoto());
  return user.renderComic({ photoId, subjectNames: ['Mia', 'Rex'], ...choices });
}

export async function typeStory(app, storyText = STORY_TEXT) {
  await app.getByRole('tab', app.t('create:story.ownTab')).click();
  await app.fillField(app.t('create:story.label'), storyText);
}

export const openTemplateTab = (app) =>
  app.getByRole('tab', app.t('create:story.templateTab')).click();

export const chooseTemplate = (app, { title }) =>
  app.page.getByRole('radio', { name: title }).click();

/** Goes from Home to Options with a portrait and STORY_TEXT. */
export async function openOptions(app) {
  await openCreate(app);
  await choosePhoto(app, await readFixture('astronaut.jpg'));
  await pressNext(app);
  await typeStory(app);
  await pressNext(app);
  await expect(getRenderButton(app)).toBeVisible();
}

/** Runs in the browser. Stores the draft that the Photo and Story steps leave. */
async function seedDraft({ photoBase64, draft }) {
  const [photo] = draft.photos;
  const bytes = Uint8Array.from(atob(photoBase64), (character) => character.charCodeAt(0));
  const response = new Response(new Blob([bytes], { type: photo.mimeType }));
  await (await caches.open('draft')).put(`/${photo.fileName}`, response);
  localStorage.setItem('draft', JSON.stringify({ version: 2, draft }));
}

/** Launches the app on Options with a portrait and STORY_TEXT, without the earlier steps. */
export async function launchOnOptions(app, user) {
  const buffer = await readFixture('astronaut.jpg');
  const { width, height } = await sharp(buffer).metadata();
  const photo = {
    fileName: 'photo.jpeg',
    mimeType: 'image/jpeg',
    width,
    height,
    detectedSubjects: null,
  };
  const seed = {
    photoBase64: buffer.toString('base64'),
    draft: { photos: [photo], storyText: STORY_TEXT },
  };
  await app.launchApp({ user, prepareDevice: () => app.page.evaluate(seedDraft, seed) });
  await app.waitForText(app.t('freeLeft', { count: await user.getCreditCount() }));
  await app.openRoute('CreateOptions');
  await expect(getRenderButton(app)).toBeVisible();
}

export const getPanelCountOption = (app, count) =>
  app.getByRole('radio', app.t('panelCount', { count }));

export async function chooseCaptionLanguage(app, languageName) {
  await app.pressItem(app.t('create:language.title'));
  await app.fillField(app.t('create:language.search'), languageName);
  await app.getByRole('radio', languageName).click();
}

/** Returns the comic that the server creates in response to `action`. */
export async function waitForNewComic(app, action) {
  const [response] = await Promise.all([
    app.page.waitForResponse(
      (response) => response.url().endsWith('/comics') && response.status() === 201,
    ),
    action(),
  ]);
  return response.json();
}

export const startRender = (app) => waitForNewComic(app, () => getRenderButton(app).click());

export async function renderFromPhotoStep(app) {
  await pressNext(app);
  await typeStory(app);
  await pressNext(app);
  return startRender(app);
}
