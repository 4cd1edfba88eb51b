import { act, screen } from '@testing-library/react-native';
import { createComic } from '@test/fixtures/comic';
import { finishTransition, getCurrentRoute, navigateTo, pressButton } from '@test/render-app';
import { renderViewer } from '@test/render-viewer';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

test('with TalkBack, an open menu hides the screen behind it', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await renderViewer(createComic());

  await pressButton('More actions');

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

async function openMenu() {
  await renderViewer(createComic());
  await pressButton('More actions');
  await finishTransition();
}

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await finishTransition();
}

test('the back button closes only the open menu', async () => {
  await openMenu();

  await pressHardwareBack();

  expect(screen.queryByText('Rename')).toBeNull();
  expect(getCurrentRoute().name).toBe('Viewer');
});

test('the back button navigates after the app has closed a menu', async () => {
  await openMenu();
  await navigateTo('Credits');

  await pressHardwareBack();

  expect(getCurrentRoute().name).toBe('Viewer');
});
