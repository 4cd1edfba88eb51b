import { act, screen } from '@testing-library/react-native';
import { setDeviceLanguages } from '@test/fakes/localization';
import { renderApp } from '@test/render-app';

beforeEach(() => setDeviceLanguages(['en-US']));

test('a changed device language applies without a restart', async () => {
  await renderApp();

  await act(async () => setDeviceLanguages(['de-DE']));

  expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a language chosen in Settings overrides a changed device language', async () => {
  await renderApp({ language: 'en' });

  await act(async () => setDeviceLanguages(['de-DE']));

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});
