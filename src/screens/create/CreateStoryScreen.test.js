import { screen, waitFor } from '@testing-library/react-native';

import {
  choosePhoto,
  continueToStep,
  openStoryStep,
  pressRadio,
  pressTab,
  renderComic,
  STORY_IDEA,
  STORY_TEXT,
} from '@test/create-flow';
import { createUser } from '@test/fixtures/user';
import {
  changeAppState,
  getCurrentRoute,
  navigateTo,
  pressButton,
  typeText,
} from '@test/render-app';

const getStoryText = () => screen.getByLabelText('Your story').props.value;

describe('validation', () => {
  test.each([
    ['  Hi   ', 'Use at least 5 characters'],
    ['\u200b'.repeat(5), 'Use at least 5 characters'],
    ['a'.repeat(201), 'Use up to 200 characters'],
  ])('a story outside the limits is refused (%#)', async (storyText, message) => {
    await openStoryStep();
    await typeText('Your story', storyText);

    await pressButton('Next');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('CreateStory');
  });

  test('the counter counts an emoji as one character', async () => {
    await openStoryStep();

    await typeText('Your story', 'Dog 🐕');

    expect(screen.getByText('5/200')).toBeOnTheScreen();
  });

  test('a name of 21 characters is refused', async () => {
    await openStoryStep();
    await typeText('Your story', STORY_TEXT);
    await typeText('Name of Pet 2', 'a'.repeat(21));

    await pressButton('Next');

    expect(await screen.findByText('Use up to 20 characters')).toBeOnTheScreen();
  });

  test.each(['Your story', 'Name of Pet 2'])(
    'an unprintable character in "%s" is named as it is typed, and blocks Next',
    async (label) => {
      await openStoryStep();
      await typeText('Your story', STORY_TEXT);

      await typeText(label, 'Hello 𒀀');
      await screen.findByText(/can't print “𒀀”/);
      await pressButton('Next');

      expect(getCurrentRoute().name).toBe('CreateStory');
    },
  );

  test('the Template tab needs a template', async () => {
    await openStoryStep();
    await pressTab('Template');

    await pressButton('Next');

    expect(await screen.findByText('Choose a template')).toBeOnTheScreen();
  });

  test('an invalid story does not block a template', async () => {
    const { api } = await openStoryStep({ account: createUser() });
    await typeText('Your story', 'Hi');
    await pressTab('Template');
    await pressRadio('Best Friends');
    await continueToStep('CreateOptions');

    const request = await renderComic(api);

    expect(request.templateId).toBe('best-friends');
    expect(request).not.toHaveProperty('storyText');
  });
});

describe('typed text', () => {
  test('an idea fills an empty story', async () => {
    await openStoryStep();

    await pressButton(STORY_IDEA.label);

    expect(getStoryText()).toBe(STORY_IDEA.storyText);
  });

  test('an idea replaces a typed story only after a confirmation', async () => {
    await openStoryStep();
    await typeText('Your story', STORY_TEXT);

    await pressButton(STORY_IDEA.label);
    await pressButton('Cancel');

    expect(getStoryText()).toBe(STORY_TEXT);
  });

  test('the story is kept when the tab changes', async () => {
    await openStoryStep();
    await typeText('Your story', STORY_TEXT);

    await pressTab('Template');
    await pressTab('My own story');

    expect(getStoryText()).toBe(STORY_TEXT);
  });

  test('the story and the names persist across a restart', async () => {
    const { restartApp } = await openStoryStep();
    await typeText('Your story', STORY_TEXT);
    await typeText('Name of Pet 2', 'Rex');

    await changeAppState('background');
    await restartApp();
    await navigateTo('CreatePhoto');
    await continueToStep('CreateStory');

    expect(getStoryText()).toBe(STORY_TEXT);
    expect(screen.getByLabelText('Name of Pet 2')).toHaveDisplayValue('Rex');
  });

  test('a name stays with its subject when another is removed', async () => {
    const { api } = await choosePhoto({ account: createUser() });
    await continueToStep('CreateStory');
    await typeText('Your story', STORY_TEXT);
    await typeText('Name of Person 1', 'Mia');
    await typeText('Name of Pet 2', ' Rex ');
    await pressButton('Back');

    await pressButton('Adjust Mia');
    await pressButton('Remove Mia');
    await continueToStep('CreateStory');
    await continueToStep('CreateOptions');

    expect((await renderComic(api)).subjectNames).toEqual(['Rex']);
  });
});

describe('the upload', () => {
  test('starts on this step for a signed-in user', async () => {
    const { api } = await openStoryStep({ account: createUser() });

    await waitFor(() => expect(api.getRequests('POST /photos')).toHaveLength(1));
  });

  test('does not start for a guest', async () => {
    const { api } = await openStoryStep();

    await typeText('Your story', STORY_TEXT);

    expect(api.getRequests('POST /photos')).toEqual([]);
  });
});
