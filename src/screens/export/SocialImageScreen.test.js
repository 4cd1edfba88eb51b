import { screen, userEvent } from '@testing-library/react-native';

import { createComic } from '@test/fixtures/comic';
import { finishTransition, pressButton } from '@test/render-app';
import { renderExportScreen } from '@test/render-export';

const IMAGE_ROUTE = 'GET /comics/:id/social-image.*';

async function renderSocialImage() {
  const app = await renderExportScreen('SocialImage', createComic());
  await screen.findByLabelText('Preview of the image');
  return app;
}

test('the previewed post of the page is shared without a second download', async () => {
  const { waitForSharedFile, listQueries } = await renderSocialImage();

  await pressButton('Share');

  expect((await waitForSharedFile()).fileName).toBe('The Shortcut (post).jpg');
  expect(listQueries(IMAGE_ROUTE)).toEqual(['format=portrait']);
});

test('one panel can be shared as a story', async () => {
  const { waitForSharedFile, listQueries } = await renderSocialImage();
  await userEvent.press(screen.getByRole('tab', { name: 'Story 9:16' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Panel 1' }));

  await pressButton('Share');

  expect((await waitForSharedFile()).fileName).toBe('The Shortcut (story).jpg');
  expect(listQueries(IMAGE_ROUTE).at(-1)).toBe('format=story&panelIndex=0');
});

test('an edit on another device replaces the stored image', async () => {
  const { setComic, waitForSharedFile, listQueries } = await renderSocialImage();
  await finishTransition();
  setComic(createComic({ pageVersion: 2 }));

  await pressButton('Share');

  await waitForSharedFile();
  expect(listQueries(IMAGE_ROUTE)).toHaveLength(2);
});
