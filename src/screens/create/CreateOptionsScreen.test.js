import { screen } from '@testing-library/react-native';

import { i18n } from '@/services/i18n';
import {
  continueToStep,
  findButton,
  openOptionsStep,
  openStoryStep,
  pressEnabledButton,
  pressRadio,
  pressTab,
  renderComic,
  STORY_TEXT,
  SUBJECT_IDS,
  submitSignIn,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createProUser, createUser } from '@test/fixtures/user';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  setOnline,
  typeText,
  waitForRoute,
} from '@test/render-app';

async function chooseTemplate(title) {
  await pressTab('Template');
  await pressRadio(title);
  await continueToStep('CreateOptions');
}

describe('choices', () => {
  test('the chosen style, panel count and language are requested', async () => {
    const { api } = await openOptionsStep({ account: createUser() });

    await pressRadio('Anime');
    await pressRadio('9 panels');
    await pressButton(/Caption language/);
    await pressRadio('German');

    expect(await renderComic(api)).toEqual({
      subjectIds: SUBJECT_IDS,
      storyText: STORY_TEXT,
      subjectNames: ['', ''],
      styleId: 'anime',
      panelCount: 9,
      captionLang: 'de',
    });
  });

  test('the summary shows the defaults', async () => {
    await openOptionsStep();

    expect(await screen.findByText('Cartoon · 4 panels · English')).toBeOnTheScreen();
  });

  test('the language search narrows the list', async () => {
    await openOptionsStep();
    await pressButton(/Caption language/);

    await typeText('Search languages', ' FRANCAIS ');

    expect(screen.getByRole('radio', { name: 'French' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'German' })).toBeNull();
  });

  test('the language picker does not cover Sign in', async () => {
    await openOptionsStep();
    await pressButton(/Caption language/);

    await navigateTo('SignIn');

    expect(screen.queryByLabelText('Search languages', { includeHiddenElements: true })).toBeNull();
  });

  test('an own story offers no template look', async () => {
    await openOptionsStep();

    await screen.findByRole('radio', { name: 'Cartoon' });

    expect(screen.queryByRole('radio', { name: 'Neon Noir' })).toBeNull();
  });

  test('a template preselects its default style', async () => {
    await openStoryStep();

    await chooseTemplate('Tokyo Detective');

    expect(await screen.findByRole('radio', { name: 'Manga Ink' })).toBeChecked();
  });

  test("a template's look and default style come first", async () => {
    await openStoryStep();

    await chooseTemplate('Tokyo Detective');

    await screen.findByRole('radio', { name: 'Neon Noir' });
    const [first, second] = screen.getAllByRole('radio', { name: /Noir|Ink|Cartoon/ });
    expect(first).toHaveAccessibleName('Neon Noir');
    expect(second).toHaveAccessibleName('Manga Ink');
  });

  test('a look is dropped when the template changes', async () => {
    const { api } = await openStoryStep({ account: createUser() });
    await chooseTemplate('Tokyo Detective');
    await pressRadio('Neon Noir');
    await pressButton('Back');
    await pressButton(/Change template/);

    await chooseTemplate('Best Friends');

    expect((await renderComic(api)).styleId).toBe('cartoon');
  });
});

describe('the AI consent', () => {
  const account = createUser({ hasAiConsent: null });

  test.each(['Render', 'Preview script'])('declining it after %s sends nothing', async (label) => {
    const { api } = await openOptionsStep({ account });

    await pressEnabledButton(label);
    await pressButton(i18n.t('settings:consent.decline'));

    const routes = ['POST /photos', 'POST /scripts', 'POST /comics'];
    expect(routes.flatMap(api.getRequests)).toEqual([]);
    expect(getCurrentRoute().name).toBe('CreateOptions');
  });

  test('giving it starts the render', async () => {
    await openOptionsStep({ account });

    await pressEnabledButton('Render');
    await pressButton(i18n.t('settings:consent.allow'));

    await waitForRoute('Rendering');
  });
});

describe('entitlement', () => {
  test.each([
    [createUser(), 'Uses 1 of your 2 free comics'],
    [createUser({ freeCreditsLeft: 1 }), 'Uses your last free comic'],
    [createProUser(), 'Included with Pro'],
  ])('the credit line matches the account (%#)', async (account, text) => {
    await openOptionsStep({ account });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('a guest signs in and returns with the choices kept', async () => {
    const handlers = {
      'POST /auth/login': { token: 'new-token', user: createUser() },
      'GET /account': createUser(),
    };
    const { api } = await openOptionsStep({ handlers });
    await pressRadio('12 panels');

    await pressEnabledButton('Render');
    await submitSignIn();

    expect(await renderComic(api)).toMatchObject({ storyText: STORY_TEXT, panelCount: 12 });
  });

  test('without a credit, a purchase starts the render', async () => {
    const handlers = { 'POST /subscription': createProUser() };
    const { api } = await openOptionsStep({
      account: createUser({ freeCreditsLeft: 0 }),
      handlers,
    });

    await pressEnabledButton('Render');
    await pressRadio(/Monthly/);
    await pressButton('Continue');

    await waitForRoute('Rendering');
    expect(api.getRequests('POST /comics')).toHaveLength(1);
  });

  test('a 402 opens the paywall', async () => {
    const handlers = { 'POST /comics': createErrorReply(402, 'no_credit') };
    await openOptionsStep({ account: createUser(), handlers });

    await pressEnabledButton('Render');

    await waitForRoute('Paywall');
  });

  test('offline, Render is disabled', async () => {
    await openOptionsStep({ account: createUser() });
    await screen.findByText('Cartoon · 4 panels · English');

    await setOnline(false);

    expect(await findButton('Render')).toBeDisabled();
  });
});
