import { screen, userEvent } from '@testing-library/react-native';

import { openOptionsStep, pressEnabledButton } from './create-flow';
import { createUser } from './fixtures/user';
import { pressButton } from './render-app';

const BALLOONS = [
  { speakerIndex: 0, kind: 'speech', text: 'Trust me.', box: null },
  { speakerIndex: 1, kind: 'thought', text: 'Not again.', box: null },
];

export const createScript = (overrides) => ({
  id: 'script-1',
  status: 'done',
  failureCode: null,
  title: 'The Shortcut',
  panels: [1, 2, 3, 4].map((number) => ({
    summary: `Summary ${number}`,
    captionText: `Caption ${number}`,
    balloons: number === 1 ? BALLOONS : [],
    soundEffect: number === 2 ? 'SPLASH' : null,
  })),
  previewsLeft: 9,
  expiresAt: '2099-01-01T00:00:00.000Z',
  ...overrides,
});

export const PENDING_SCRIPT = createScript({ status: 'pending', title: null, panels: [] });

/** Presses "Preview script" on Options. */
export async function requestScript({ handlers, ...options } = {}) {
  const app = await openOptionsStep({
    account: createUser(),
    handlers: { 'POST /scripts': createScript(), ...handlers },
    ...options,
  });
  await pressEnabledButton('Preview script');
  return app;
}

export async function openScript(options) {
  const app = await requestScript(options);
  await screen.findByText('Summary 1');
  return app;
}

export async function editScriptText(label, text) {
  await pressButton(new RegExp(`^${label}:`));
  await userEvent.paste(screen.getByLabelText(label), text);
}
