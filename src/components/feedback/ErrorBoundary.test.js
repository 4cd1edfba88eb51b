import { render, screen, userEvent } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { Text } from '@/components/ui/Text';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

/** Returns a function that makes the next render succeed. */
function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed.');
    return <Text>Content</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return () => (shouldThrow = false);
}

test('a render error hides the splash screen', () => {
  renderFailingContent();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a render error shows a retry that mounts the content again', async () => {
  const clearFailure = renderFailingContent();
  clearFailure();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
