import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorReply } from '@test/fakes/api';
import { COMIC_ID, createComic, JPEG_BYTES } from '@test/fixtures/comic';
import { navigateTo, pressButton, renderApp, waitForRoute } from '@test/render-app';
import { fireGesture, renderViewer, showPanels } from '@test/render-viewer';

const FULL_PAGE_ROUTE = 'GET /comics/:id/images/page-1.jpg';

const swipePanel = (translationX, velocityX = 0) =>
  fireGesture('panel-swipe', [{ translationX: 0 }, { translationX, velocityX }]);

test('the page opens as its preview, without the print-size image', async () => {
  const { api } = await renderViewer(createComic());
  const page = await screen.findByLabelText('Comic page: The Shortcut');

  await waitFor(() => expect(JSON.stringify(page.props.source)).toMatch(/file:.*preview-1\.jpg/));
  expect(api.getRequests(FULL_PAGE_ROUTE)).toHaveLength(0);
});

test('in a short frame the panel keeps the aspect ratio of its cell', async () => {
  await renderViewer(createComic());
  await showPanels();
  const layout = { x: 0, y: 120, width: 320, height: 300 };

  fireEvent(screen.getByTestId('reader-frame'), 'layout', { nativeEvent: { layout } });

  expect(screen.getByTestId('panel-card')).toHaveStyle({ width: 228, height: 300 });
});

test("a private image stays out of the image library's disk cache", async () => {
  await renderViewer(createComic());

  expect(await screen.findByLabelText('Comic page: The Shortcut')).toHaveProp(
    'cachePolicy',
    'memory',
  );
});

test.each([
  ['a double tap', 'doubleTap', [{ x: 100, y: 100 }]],
  ['a pinch', 'pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]],
])('%s loads the print-size page', async (_description, testId, events) => {
  const { api } = await renderViewer(createComic());
  await screen.findByLabelText('Comic page: The Shortcut');

  await fireGesture(testId, events);

  await waitFor(() => expect(api.getRequests(FULL_PAGE_ROUTE)).toHaveLength(1));
});

test('a page that failed to load offers a retry', async () => {
  const { api } = await renderViewer(createComic(), {
    'GET /comics/:id/images/:fileName': createErrorReply(500, 'internal_error'),
  });
  await screen.findByText("That didn't work");
  api.setHandler('GET /comics/:id/images/:fileName', JPEG_BYTES);

  await pressButton('Try again');

  expect(await screen.findByLabelText('Comic page: The Shortcut')).toBeOnTheScreen();
});

test('only the current panel is exposed to screen readers', async () => {
  await renderViewer(createComic());

  await showPanels();

  expect(screen.getByLabelText(/Caption 1/)).toHaveProp('accessibilityLanguage', 'en');
  expect(screen.queryByLabelText(/Caption 2/)).toBeNull();
});

test('a panel label has the caption, the speakers with their text, and the sound effect', async () => {
  const comic = createComic({ subjectNames: ['Mia', ''] });
  const balloons = [
    { speakerIndex: 0, kind: 'speech', text: 'This way.' },
    { speakerIndex: 1, kind: 'thought', text: 'It is not.' },
    { speakerIndex: null, kind: 'shout', text: 'Stop!' },
  ];
  const panel = { ...comic.panels[0], balloons, soundEffect: 'CRACK' };
  await renderViewer({ ...comic, panels: comic.panels.with(0, panel) });

  await showPanels();

  expect(screen.getByLabelText(/^Panel 1/)).toHaveAccessibleName(
    'Panel 1 Caption 1 Mia says: This way. Character 2 thinks: It is not. Someone shouts: Stop! Sound: CRACK',
  );
});

test.each([
  ['a long swipe left shows the next panel', [-500], 'Panel 2 of 4'],
  ['a quick flick left shows the next panel', [-40, -2000], 'Panel 2 of 4'],
  ['a short drag stays on the panel', [-40], 'Panel 1 of 4'],
  ['a swipe right stays on the first panel', [500], 'Panel 1 of 4'],
])('%s', async (_description, swipeArguments, expectedPosition) => {
  await renderViewer(createComic());
  await showPanels();

  await swipePanel(...swipeArguments);

  expect(await screen.findByText(expectedPosition)).toBeOnTheScreen();
});

test('selecting the next panel announces its label', async () => {
  await renderViewer(createComic());
  await showPanels();

  await pressButton('Next panel');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Panel 2\nCaption 2');
});

test('a tap toggles the controls', async () => {
  await renderViewer(createComic());
  await showPanels();

  await fireGesture('panel-tap');
  expect(screen.queryByRole('button', { name: 'Next panel' })).toBeNull();

  await fireGesture('panel-tap');
  expect(screen.getByRole('button', { name: 'Next panel' })).toBeOnTheScreen();
});

test('a comic in progress is redirected to its render', async () => {
  await renderViewer(createComic({ status: 'queued', panelStatuses: Array(4).fill('pending') }));

  await waitForRoute('Rendering');
});

test('a comic that returns 404 shows the not-found state, which opens My Comics', async () => {
  await renderViewer(createComic(), { 'GET /comics/:id': createErrorReply(404, 'not_found') });
  await screen.findByText('This comic is no longer here');

  await pressButton('See my comics');

  await waitForRoute('MyComics');
});

test('the viewer offers Sign in to a guest', async () => {
  await renderApp();
  await navigateTo('Viewer', { comicId: COMIC_ID });

  await pressButton('Sign in');

  await waitForRoute('SignIn');
});
