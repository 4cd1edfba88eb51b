import { screen } from '@testing-library/react-native';
import { createComic } from '@test/fixtures/comic';
import { pressButton } from '@test/render-app';
import { renderViewer } from '@test/render-viewer';
import { AccessibilityInfo } from 'react-native';

test('with TalkBack, an open menu hides the screen behind it', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await renderViewer(createComic());

  await pressButton('More actions');

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});
