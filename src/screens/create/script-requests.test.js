import { act, screen } from '@testing-library/react-native';

import { pressEnabledButton, renderComic } from '@test/create-flow';
import { createErrorReply, NETWORK_FAILURE } from '@test/fakes/api';
import {
  finishTransition,
  navigateTo,
  pressButton,
  typeText,
  waitForRoute,
} from '@test/render-app';
import {
  createScript,
  editScriptText,
  openScript,
  PENDING_SCRIPT,
  requestScript,
} from '@test/script-flow';

const ROUTE = 'POST /scripts';
const NOTE_LABEL = 'What should be different?';
const SECOND_SCRIPT = createScript({ id: 'script-2', title: 'Second Take', previewsLeft: 8 });

const findText = (text) => screen.findByText(text, {}, { timeout: 10_000 });

const countIdempotencyKeys = (api) =>
  new Set(api.getRequests(ROUTE).map(({ headers }) => headers['Idempotency-Key'])).size;

describe('the first version', () => {
  test('is polled until it is done, also after a restart', async () => {
    const { api, restartApp } = await requestScript({
      handlers: { [ROUTE]: PENDING_SCRIPT, 'GET /scripts/:id': PENDING_SCRIPT },
    });
    await findText('Writing your script…');
    await finishTransition();
    await restartApp();
    await navigateTo('CreateOptions');
    await pressEnabledButton('Preview script');
    await findText('Writing your script…');

    api.setHandler('GET /scripts/:id', createScript());

    await findText('Summary 1');
    expect(api.getRequests(ROUTE)).toHaveLength(1);
  });

  test('keeps its key after a lost reply and a restart', async () => {
    const { api, restartApp } = await requestScript({ handlers: { [ROUTE]: NETWORK_FAILURE } });
    await findText(/can't reach Panelkin/);
    await restartApp();
    api.setHandler(ROUTE, createScript());

    await navigateTo('CreateOptions');
    await pressEnabledButton('Preview script');

    await findText('Summary 1');
    expect(countIdempotencyKeys(api)).toBe(1);
  });

  test('is requested with a new key after a failure', async () => {
    const failedScript = { ...PENDING_SCRIPT, status: 'failed', failureCode: 'render_failed' };
    const { api } = await requestScript({ handlers: { [ROUTE]: failedScript } });
    await findText(/couldn't write this script/);
    api.setHandler(ROUTE, createScript());

    await pressButton('Try again');

    await findText('Summary 1');
    expect(countIdempotencyKeys(api)).toBe(2);
  });

  test('links to the Story step when the story is unsafe', async () => {
    const failedScript = { ...PENDING_SCRIPT, status: 'failed', failureCode: 'unsafe' };
    await requestScript({ handlers: { [ROUTE]: failedScript } });

    await pressButton('Change story');

    await waitForRoute('CreateStory');
  });

  test('leaves Render usable at the daily limit', async () => {
    const { api } = await requestScript({
      handlers: { [ROUTE]: createErrorReply(429, 'daily_limit_reached') },
    });
    await findText(/used today's previews/);

    await pressButton('Back to Options');

    expect(await renderComic(api)).not.toHaveProperty('scriptId');
  });
});

describe('another version', () => {
  async function requestRewrite(reply) {
    const app = await openScript();
    await editScriptText('Title', 'My Title');
    app.api.setHandler(ROUTE, reply);
    await typeText(NOTE_LABEL, ' Funnier ');
    await pressButton('Write another version');
    return app;
  }

  test('is requested with the note, and then selected', async () => {
    const { api } = await requestRewrite(SECOND_SCRIPT);

    await findText('Second Take');

    expect(api.getRequests(ROUTE).at(-1).body.note).toBe('Funnier');
    expect((await renderComic(api)).scriptId).toBe('script-2');
  });

  test('is based on the selected version with its edits', async () => {
    const { api } = await requestRewrite(SECOND_SCRIPT);
    await pressButton('Previous version');
    api.setHandler(ROUTE, createScript({ id: 'script-3', title: 'Third Take' }));

    await pressButton('Write another version');

    await findText('Third Take');
    expect(api.getRequests(ROUTE).at(-1).body).toMatchObject({
      scriptId: 'script-1',
      scriptEdits: { title: 'My Title' },
    });
  });

  test('is retried without a base version that has expired', async () => {
    const { api } = await requestRewrite(createErrorReply(410, 'script_expired'));
    await findText('No script this time');
    api.setHandler(ROUTE, SECOND_SCRIPT);

    await pressButton('Try again');

    await findText('Second Take');
    expect(api.getRequests(ROUTE).at(-1).body).not.toHaveProperty('scriptId');
  });

  test('leaves the earlier version and its edits available', async () => {
    const { api } = await requestRewrite(SECOND_SCRIPT);

    await pressButton('Previous version');

    expect(await renderComic(api)).toMatchObject({
      scriptId: 'script-1',
      scriptEdits: { title: 'My Title' },
    });
  });

  test('keeps the note and the edits when it is refused', async () => {
    await requestRewrite(createErrorReply(429, 'daily_limit_reached'));

    await findText(/used today's previews/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(' Funnier ');
    expect(screen.getByText('My Title')).toBeOnTheScreen();
  });

  test('reuses its idempotency key after a lost reply', async () => {
    const { api } = await requestRewrite(NETWORK_FAILURE);
    await findText(/can't reach Panelkin/);
    api.setHandler(ROUTE, SECOND_SCRIPT);

    await pressButton('Try again');

    await findText('Second Take');
    expect(countIdempotencyKeys(api)).toBe(2);
  });

  test('is not selected when its reply arrives after Back', async () => {
    let sendReply;
    const { api } = await requestRewrite(() => new Promise((resolve) => (sendReply = resolve)));
    await findText('Writing…');
    await pressButton('Back');

    await act(async () => sendReply(SECOND_SCRIPT));

    expect((await renderComic(api)).scriptId).toBe('script-1');
  });
});
