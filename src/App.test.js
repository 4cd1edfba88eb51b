import { screen } from '@testing-library/react-native';
import { getCurrentRoute, renderApp, setOnline } from '@test/render-app';

test('the first launch opens the tour', async () => {
  await renderApp({ isTourSeen: false });

  expect(getCurrentRoute().name).toBe('Tour');
});

test('losing the connection shows the offline banner', async () => {
  await renderApp();

  await setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
