import { act, screen } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';
import { DeviceEventEmitter } from 'react-native';

const emitKeyboardEvent = (eventName) => act(async () => DeviceEventEmitter.emit(eventName, {}));

test('the tab bar is hidden while the keyboard is open', async () => {
  await renderApp();

  await emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('the tab bar returns when the keyboard closes', async () => {
  await renderApp();
  await emitKeyboardEvent('keyboardDidShow');

  await emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
