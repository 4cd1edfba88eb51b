import { fireEvent, screen } from '@testing-library/react-native';

import { SIZES } from '@/constants/theme';
import { CATALOG_HANDLERS } from '@test/fixtures/catalog';
import {
  finishTransition,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
} from '@test/render-app';

const renderFirstLaunch = (options) =>
  renderApp({ isTourSeen: false, handlers: CATALOG_HANDLERS, ...options });

async function completeTour() {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Get started');
  await finishTransition();
}

test('Next moves from the photo slide to the book slide', async () => {
  await renderFirstLaunch();

  await pressButton('Next');

  expect(screen.getByText('One line becomes a whole book')).toBeOnTheScreen();
  expect(screen.queryByText('Start with one photo')).not.toBeOnTheScreen();
});

test('swiping to the last slide offers Get started in place of Skip', async () => {
  await renderFirstLaunch();
  const contentOffset = { x: SIZES.maxContentWidth * 2, y: 0 };

  fireEvent.scroll(screen.getByTestId('tour-pager'), { nativeEvent: { contentOffset } });

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();
});

test('Get started opens Home with the templates and the free comics', async () => {
  await renderFirstLaunch();

  await completeTour();

  expect(await screen.findByText('Best Friends')).toBeOnTheScreen();
  expect(screen.getByText('2 free left')).toBeOnTheScreen();
});

test('a skipped tour is not shown at the next launch', async () => {
  const { restartApp } = await renderFirstLaunch();
  await pressButton('Skip');
  await finishTransition();

  await restartApp();

  expect(getCurrentRoute().name).toBe('Home');
});

test('a replayed tour returns to Settings', async () => {
  await renderApp();
  await navigateTo('Settings');
  await navigateTo('Tour');

  await completeTour();

  expect(getCurrentRoute().name).toBe('Settings');
});

test('the sample comic is lettered in the app language', async () => {
  await renderFirstLaunch({ language: 'de' });

  expect(
    screen.getByText('War das dein Magen?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
