import { screen, waitFor } from '@testing-library/react-native';

import {
  findButton,
  pressEnabledButton,
  pressRadio,
  QUEUED_COMIC,
  renderComic,
} from '@test/create-flow';
import { createErrorReply } from '@test/fakes/api';
import { createProUser, createUser } from '@test/fixtures/user';
import { advanceTime, navigateTo, pressButton, setOnline, waitForRoute } from '@test/render-app';
import { createScript, editScriptText, openScript, requestScript } from '@test/script-flow';

describe('reading', () => {
  test('shows the title, the captions, the balloons and the sound effects', async () => {
    await openScript();

    for (const name of [
      'Title: The Shortcut',
      'Caption of panel 4: Caption 4',
      'Panel 1, Person 1 says: Trust me.',
      'Panel 1, Pet 2 thinks: Not again.',
      'Sound in panel 2: SPLASH',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('an unedited script is rendered by its id alone', async () => {
    const { api } = await openScript();

    const request = await renderComic(api);

    expect(request).toEqual({ ...api.getRequests('POST /scripts')[0].body, scriptId: 'script-1' });
  });

  test('opens again offline', async () => {
    await openScript();
    await pressButton('Back');
    await setOnline(false);

    await pressButton('Edit script');

    expect(await screen.findByText('Summary 1')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('the comic is requested with the edited text', async () => {
    const { api } = await openScript();

    await editScriptText('Title', ' Lost Again ');
    await editScriptText('Caption of panel 1', 'Sunday.');
    await editScriptText('Panel 1, Pet 2 thinks', 'Snacks?');

    const { scriptEdits } = await renderComic(api);
    expect(scriptEdits.title).toBe('Lost Again');
    expect(scriptEdits.panels[0]).toEqual({
      captionText: 'Sunday.',
      balloons: [
        { speakerIndex: 0, kind: 'speech', text: 'Trust me.' },
        { speakerIndex: 1, kind: 'thought', text: 'Snacks?' },
      ],
      soundEffect: null,
    });
  });

  test('an emptied balloon is omitted', async () => {
    const { api } = await openScript();

    await editScriptText('Panel 1, Person 1 says', ' ');

    const { scriptEdits } = await renderComic(api);
    expect(scriptEdits.panels[0].balloons.map(({ text }) => text)).toEqual(['Not again.']);
  });

  test.each([
    ['Caption of panel 3', 'a'.repeat(91), /Use up to 90 characters/],
    ['Panel 1, Person 1 says', 'Hi 𒀀', /can't print “𒀀”/],
    ['Title', ' ', /can't be empty/],
  ])('invalid text in "%s" shows an error and disables Render', async (label, text, error) => {
    await openScript();

    await editScriptText(label, text);

    expect(await screen.findByText(error)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Render' })).toBeDisabled();
  });

  test('edits persist across a restart, and Render on Options uses them', async () => {
    const { api, restartApp } = await openScript();
    await editScriptText('Title', 'Lost Again');
    await advanceTime(1000);

    await restartApp();
    await navigateTo('CreateOptions');

    await screen.findByText('Drawn from your script “Lost Again”');
    expect((await renderComic(api)).scriptEdits.title).toBe('Lost Again');
  });

  test('text that does not fit its panel disables Render when typing pauses', async () => {
    await openScript({ handlers: { 'POST /scripts/script-1/panels/2/fit': { isFitting: false } } });

    await editScriptText('Caption of panel 3', 'A long caption');

    expect(await screen.findByText("The words in panel 3 don't fit. Try fewer.")).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Render' })).toBeDisabled());
  });

  test('text that Render refuses as too long is kept, and its panel is named', async () => {
    const refusal = createErrorReply(422, 'text_does_not_fit', { panelIndex: 2 });
    await openScript({ handlers: { 'POST /comics': refusal } });
    await editScriptText('Caption of panel 3', 'A long caption');

    await pressEnabledButton('Render');

    await screen.findByText("The words in panel 3 don't fit. Try fewer.");
    expect(screen.getByText('A long caption')).toBeOnTheScreen();
  });
});

describe('changed choices', () => {
  async function changeChoice(label) {
    const app = await openScript();
    await pressButton('Back');
    await pressRadio(label);
    return app;
  }

  test('another panel count drops the script, and shows a warning', async () => {
    const { api } = await changeChoice('6 panels');

    await screen.findByText(/the script you previewed won't be used/);

    expect(await renderComic(api)).not.toHaveProperty('scriptId');
  });

  test('changing back restores the script', async () => {
    const { api } = await changeChoice('6 panels');

    await pressRadio('4 panels');

    expect((await renderComic(api)).scriptId).toBe('script-1');
  });

  test('another style keeps the script', async () => {
    const { api } = await changeChoice('Anime');

    expect(await renderComic(api)).toMatchObject({ scriptId: 'script-1', styleId: 'anime' });
  });
});

describe('a script that can no longer be drawn', () => {
  test.each([
    [410, 'script_expired'],
    [404, 'not_found'],
    [409, 'script_mismatch'],
  ])('after %i %s it stays readable, and nothing else is drawn', async (status, code) => {
    const { api } = await openScript({
      handlers: { 'POST /comics': createErrorReply(status, code) },
    });

    await pressEnabledButton('Render');

    await findButton('Write a new script');
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
    expect(api.getRequests('POST /comics')).toHaveLength(1);
  });

  test('Options shows the expiry warning', async () => {
    const script = createScript({ expiresAt: '2020-01-01T00:00:00.000Z' });
    await openScript({ handlers: { 'POST /scripts': script } });

    await pressButton('Back');

    expect(await screen.findByText(/The script you previewed has expired/)).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('a guest signs in first', async () => {
    await requestScript({ account: undefined });

    await waitForRoute('SignIn');
  });

  test('a purchase for a preview returns to Options, and starts no render', async () => {
    const { api } = await requestScript({
      account: createUser({ freeCreditsLeft: 0 }),
      handlers: { 'POST /subscription': createProUser() },
    });

    await pressRadio(/Monthly/);
    await pressButton('Continue');

    await waitForRoute('CreateOptions');
    await findButton('Preview script');
    expect(api.getRequests('POST /comics')).toEqual([]);
  });

  test('a purchase for a render draws the open script', async () => {
    const { api } = await openScript({
      handlers: {
        'POST /comics': createErrorReply(402, 'no_credit'),
        'POST /subscription': createProUser(),
      },
    });
    await pressEnabledButton('Render');
    await pressRadio(/Monthly/);
    api.setHandler('POST /comics', QUEUED_COMIC);

    await pressButton('Continue');

    await waitForRoute('Rendering');
    expect(api.getRequests('POST /comics').at(-1).body.scriptId).toBe('script-1');
  });
});
