import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { KeyboardScrollView } from './KeyboardScrollView';

const { scrollTo } = ScrollView.prototype;

const emitKeyboardEvent = (eventName) => act(() => DeviceEventEmitter.emit(eventName, {}));

const setViewportHeight = (height) =>
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });

function focusInput({ top, height }) {
  const input = { measureLayout: (container, callback) => callback(0, top, 280, height) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  fireEvent(screen.root, 'focus');
}

beforeEach(() => {
  scrollTo.mockClear();
  emitKeyboardEvent('keyboardDidHide');
  render(<KeyboardScrollView />);
  setViewportHeight(300);
});

test('scrolls the focused input and its footer into view when the keyboard opens', () => {
  focusInput({ top: 340, height: 56 });

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo.mock.calls).toEqual([[{ y: 160 }]]);
});

test('scrolls to an input that gets the focus while the keyboard is open', () => {
  focusInput({ top: 0, height: 56 });
  emitKeyboardEvent('keyboardDidShow');

  focusInput({ top: 340, height: 56 });

  expect(scrollTo.mock.calls).toEqual([[{ y: 160 }]]);
});

test('keeps the top of an input visible when the viewport shrinks below its height', () => {
  focusInput({ top: 100, height: 104 });
  emitKeyboardEvent('keyboardDidShow');

  setViewportHeight(90);

  expect(scrollTo.mock.calls).toEqual([[{ y: 96 }]]);
});

test('does not scroll when the focused input is visible', () => {
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 300 } } });
  focusInput({ top: 340, height: 56 });

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).not.toHaveBeenCalled();
});
