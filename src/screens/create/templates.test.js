import { screen, within } from '@testing-library/react-native';

import { draft$ } from '@/state/draft';
import { createSavedSubject } from '@/state/draft-subjects';
import {
  continueToStep,
  openPhotoStep,
  openStoryStep,
  pressRadio,
  pressTab,
  renderComic,
  SAVED_SUBJECTS,
  STORY_TEXT,
} from '@test/create-flow';
import { createUser } from '@test/fixtures/user';
import { getCurrentRoute, navigateTo, pressButton, typeText, waitForRoute } from '@test/render-app';

const LEAD_QUESTION = "Who's the detective?";

async function chooseTemplate(title, draft) {
  const app = await openStoryStep({ account: createUser(), draft });
  await pressTab('Template');
  await pressRadio(title);
  return app;
}

async function renderFromStoryStep(api) {
  await continueToStep('CreateOptions');
  return renderComic(api);
}

test('the grid groups the templates by occasion', async () => {
  await openStoryStep();

  await pressTab('Template');

  const adventures = within(await screen.findByLabelText('Adventures'));
  expect(adventures.getByRole('radio')).toHaveAccessibleName('Tokyo Detective');
});

describe('the lead', () => {
  test('is requested as chosen', async () => {
    const { api } = await chooseTemplate('Tokyo Detective');

    await pressRadio('Pet 2');

    expect((await renderFromStoryStep(api)).leadIndex).toBe(1);
  });

  test('is in the summary', async () => {
    await chooseTemplate('Tokyo Detective');
    await typeText('Name of Person 1', 'Mia');

    await continueToStep('CreateOptions');

    expect(await screen.findByText(`${LEAD_QUESTION} Mia`)).toBeOnTheScreen();
  });

  test('is not asked for with one subject', async () => {
    await chooseTemplate('Tokyo Detective', { subjects: [createSavedSubject(SAVED_SUBJECTS[0])] });

    await screen.findByLabelText('A personal detail');

    expect(screen.queryByText(LEAD_QUESTION)).toBeNull();
  });

  test('is not requested for a template without one', async () => {
    const { api } = await chooseTemplate('Tokyo Detective');
    await pressRadio('Pet 2');

    await pressButton(/Change template/);
    await pressRadio('Best Friends');

    expect(await renderFromStoryStep(api)).not.toHaveProperty('leadIndex');
  });
});

describe('the personal detail', () => {
  test('is requested with its template', async () => {
    const { api } = await chooseTemplate('Best Friends');

    await typeText('A personal detail', ' Mia hates geese ');

    expect((await renderFromStoryStep(api)).detailText).toBe('Mia hates geese');
  });

  test('is not requested with an own story', async () => {
    const { api } = await chooseTemplate('Best Friends', { storyText: STORY_TEXT });
    await typeText('A personal detail', 'a'.repeat(91));

    await pressTab('My own story');

    expect(await renderFromStoryStep(api)).not.toHaveProperty('detailText');
  });

  test('is refused above its limit', async () => {
    await chooseTemplate('Best Friends');
    await typeText('A personal detail', 'a'.repeat(91));

    await pressButton('Next');

    expect(await screen.findByText('Use up to 90 characters')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('CreateStory');
  });
});

test("a style from the catalog is kept when the template changes, even if it was that template's default", async () => {
  const { api } = await openStoryStep({ account: createUser() });
  await navigateTo('TemplateDetail', { templateId: 'tokyo-detective' });
  await pressButton('Use this');
  await navigateTo('StyleDetail', { styleId: 'manga-ink' });
  await pressButton('Use this');
  await continueToStep('CreateStory');

  await pressButton(/Change template/);
  await pressRadio('Best Friends');

  expect(await renderFromStoryStep(api)).toMatchObject({
    templateId: 'best-friends',
    styleId: 'manga-ink',
  });
});

describe('Start over', () => {
  test('empties the draft and returns to the Photo step', async () => {
    await openStoryStep({ draft: { storyText: STORY_TEXT } });

    await pressButton('Start over');
    await pressButton('Discard draft');

    await waitForRoute('CreatePhoto');
    expect(draft$.peek()).toMatchObject({ photos: [], subjects: [], storyText: '' });
  });

  test('keeps the draft when the user declines', async () => {
    await openStoryStep({ draft: { storyText: STORY_TEXT } });

    await pressButton('Start over');
    await pressButton('Keep draft');

    expect(draft$.peek().storyText).toBe(STORY_TEXT);
  });

  test('is not offered for an empty draft', async () => {
    await openPhotoStep();

    await screen.findByRole('button', { name: 'Choose a photo' });

    expect(screen.queryByRole('button', { name: 'Start over' })).toBeNull();
  });
});
