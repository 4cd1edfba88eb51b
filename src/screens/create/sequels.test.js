import { screen } from '@testing-library/react-native';

import { draft$ } from '@/state/draft';
import {
  continueToStep,
  pressEnabledButton,
  QUEUED_COMIC,
  renderComic,
  renderCreateApp,
  SAVED_SUBJECTS,
} from '@test/create-flow';
import { createComic } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import { getCurrentRoute, navigateTo, pressButton, typeText, waitForRoute } from '@test/render-app';
import { editScriptText, openScript } from '@test/script-flow';

const SUBJECTS = SAVED_SUBJECTS.map(({ id, kind, name }) => ({ id, kind, name }));
const SUBJECTS_AND_OPTIONS = {
  subjectNames: ['Mia', 'Rex'],
  styleId: 'neon-noir',
  panelCount: 6,
  captionLang: 'de',
};
const STORY = { templateId: 'tokyo-detective', leadIndex: 1, detailText: 'Rex loves ramen' };
const COMIC_ID = '11111111-2222-4333-8444-555555555555';

const createEpisode = (overrides) =>
  createComic({
    id: COMIC_ID,
    panelStatuses: Array(6).fill('done'),
    subjects: SUBJECTS,
    storyText: null,
    ...SUBJECTS_AND_OPTIONS,
    ...STORY,
    ...overrides,
  });

async function openComic(comic, draft) {
  const app = await renderCreateApp({
    account: createUser(),
    handlers: { [`GET /comics/${comic.id}`]: comic, 'GET /subjects': { subjects: SAVED_SUBJECTS } },
    storage: draft && { draft: { version: 2, draft } },
  });
  await navigateTo('Viewer', { comicId: comic.id });
  return app;
}

async function renderFromStoryStep(api) {
  await waitForRoute('CreateStory');
  await continueToStep('CreateOptions');
  return renderComic(api);
}

describe('Next episode', () => {
  test('keeps the characters, names, look and language, and needs no story text', async () => {
    const { api } = await openComic(createEpisode());

    await pressEnabledButton('Next episode');

    expect(await renderFromStoryStep(api)).toEqual({
      ...SUBJECTS_AND_OPTIONS,
      subjectIds: ['mia-id', 'rex-id'],
      previousComicId: COMIC_ID,
    });
  });

  test('of an earlier episode is numbered after the later ones', async () => {
    await openComic(createEpisode({ episodeCount: 3 }));

    await pressEnabledButton('Next episode');

    expect(await screen.findByText('Episode 4')).toBeOnTheScreen();
  });

  test('accepts a story text', async () => {
    const { api } = await openComic(createEpisode());
    await pressEnabledButton('Next episode');

    await typeText('Your story', 'The kitten returns');

    expect((await renderFromStoryStep(api)).storyText).toBe('The kitten returns');
  });

  test('requires a new photo when the previous one has expired, and keeps the other choices', async () => {
    const subjects = SUBJECTS.map((subject) => ({ ...subject, id: null }));
    const { api } = await openComic(createEpisode({ subjects }));

    await pressEnabledButton('Next episode');
    await pressButton('Choose a photo');
    await continueToStep('CreateStory');

    expect(await renderFromStoryStep(api)).toMatchObject({
      ...SUBJECTS_AND_OPTIONS,
      previousComicId: COMIC_ID,
    });
  });

  test('can become a separate story', async () => {
    const { api } = await openComic(createEpisode());
    await pressEnabledButton('Next episode');

    await pressButton('Make this a separate story');
    await typeText('Your story', 'Something new');

    expect(await renderFromStoryStep(api)).not.toHaveProperty('previousComicId');
  });

  test('keeps an unfinished draft when the user declines to replace it', async () => {
    await openComic(createEpisode(), { storyText: 'Another story' });

    await pressEnabledButton('Next episode');
    await pressButton('Keep draft');

    expect(getCurrentRoute().name).toBe('Viewer');
    expect(draft$.peek().storyText).toBe('Another story');
  });

  test('replaces an unfinished draft when the user agrees', async () => {
    await openComic(createEpisode(), { storyText: 'Another story' });

    await pressEnabledButton('Next episode');
    await pressButton('Discard draft');

    expect(await screen.findByLabelText('Your story')).toHaveDisplayValue('');
  });

  test('resumes its own unfinished draft', async () => {
    await openComic(createEpisode());
    await pressEnabledButton('Next episode');
    await typeText('Your story', 'The kitten returns');
    await pressButton('Back');
    await pressButton('Back');

    await pressEnabledButton('Next episode');

    expect(await screen.findByLabelText('Your story')).toHaveDisplayValue('The kitten returns');
  });
});

describe('changing the story of an unfinished comic', () => {
  test.each([
    { status: 'canceled' },
    { status: 'failed' },
    { status: 'failed', failureCode: 'unsafe' },
  ])('keeps every choice (%j)', async (outcome) => {
    const { api } = await openComic(createEpisode(outcome));

    await pressEnabledButton('Change the story');

    expect(await renderFromStoryStep(api)).toEqual({
      ...SUBJECTS_AND_OPTIONS,
      ...STORY,
      subjectIds: ['mia-id', 'rex-id'],
    });
  });

  test('keeps previousComicId', async () => {
    const sequelFields = { previousComicId: QUEUED_COMIC.id, episodeNumber: 2 };
    const { api } = await openComic(createEpisode({ status: 'canceled', ...sequelFields }));

    await pressEnabledButton('Change the story');

    expect((await renderFromStoryStep(api)).previousComicId).toBe(QUEUED_COMIC.id);
  });

  test('keeps the edited script', async () => {
    const comic = createComic({
      status: 'failed',
      subjects: SUBJECTS,
      subjectNames: ['Mia', 'Rex'],
    });
    await openScript({
      handlers: { 'GET /comics/:id': comic, 'GET /subjects': { subjects: SAVED_SUBJECTS } },
    });
    await editScriptText('Title', 'Lost Again');
    await pressEnabledButton('Render');

    await pressEnabledButton('Change the story');
    await continueToStep('CreateOptions');

    expect(await screen.findByText('Drawn from your script “Lost Again”')).toBeOnTheScreen();
  });
});
