import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '@test/render-app';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

test('the keyboard scrolls the focused field into view', async () => {
  await renderApp();
  await navigateTo('SignIn');
  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const passwordField = { measureLayout: (container, callback) => callback(20, 340, 280, 56) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(passwordField);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  const [{ y }] = scrollView.instance.scrollTo.mock.lastCall;
  expect(y + 300).toBeGreaterThanOrEqual(340 + 56);
});
