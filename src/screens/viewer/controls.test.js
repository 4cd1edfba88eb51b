import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createErrorReply } from '@test/fakes/api';
import { COMIC_ID, createComic, updatePanel } from '@test/fixtures/comic';
import {
  finishTransition,
  getCurrentRoute,
  pressButton,
  pressMenuItem,
  waitForRoute,
} from '@test/render-app';
import {
  chooseMoreAction,
  fireGesture,
  getPanelSource,
  renderViewer,
  showPanels,
} from '@test/render-viewer';

const HIDDEN = { includeHiddenElements: true };

async function tapPage(point) {
  await screen.findByLabelText('Comic page: The Shortcut');
  const layout = { x: 0, y: 100, width: 400, height: 600 };
  fireEvent(screen.getByTestId('reader-frame'), 'layout', { nativeEvent: { layout } });
  // A gesture takes over its new callbacks asynchronously.
  await finishTransition();
  await fireGesture('tap', [point]);
}

test('with the menu open, each action is listed once', async () => {
  await renderViewer(createComic());

  await pressButton('More actions');

  const names = ['Share link', 'Edit', 'Next episode', 'Rename', 'Translate', 'Delete'];
  const counts = names.map((name) => screen.getAllByText(name, HIDDEN).length);
  expect(counts).toEqual(names.map(() => 1));
});

test("Next episode opens the story step with the comic's characters", async () => {
  await renderViewer(createComic());

  await pressButton('Next episode');

  await waitForRoute('CreateStory');
  expect(screen.getByDisplayValue('Mia')).toBeOnTheScreen();
});

test('the menu opens Report', async () => {
  await renderViewer(createComic());

  await chooseMoreAction(/^Report/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Report', params: { comicId: COMIC_ID } });
});

test.each([
  ['AI-made', {}],
  ['Episode 1 · AI-made', { episodeCount: 2 }],
  ['Episode 3 · AI-made', { episodeNumber: 3 }],
])('the header reads "%s" for %j', async (text, fields) => {
  await renderViewer(createComic(fields));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a comic that was taken down shows a notice and disables sharing', async () => {
  await renderViewer(createComic({ isTakenDown: true }));

  await screen.findByText(/was taken down after a report/);
  expect(screen.getByRole('button', { name: 'Share link' })).toBeDisabled();
});

test('a tap on a panel of the page offers its actions', async () => {
  await renderViewer(createComic());

  await tapPage({ x: 100, y: 450 });
  await pressMenuItem('Read from here');

  expect(screen.getByText('Panel 3 of 4')).toBeOnTheScreen();
});

test('a tap beside the panels hides the controls', async () => {
  await renderViewer(createComic());

  await tapPage({ x: 200, y: 10 });

  expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
});

test('a thumbnail of the filmstrip shows its panel', async () => {
  await renderViewer(createComic({ panelStatuses: Array(6).fill('done') }));
  await showPanels();

  fireEvent.press(screen.getAllByTestId('filmstrip-thumbnail', HIDDEN)[4]);

  expect(screen.getByText('Panel 5 of 6')).toBeOnTheScreen();
});

describe('in a short window with a notice', () => {
  const PARTIAL_COMIC = createComic({
    status: 'partial',
    panelStatuses: ['failed', 'done', 'done', 'done'],
  });

  const defaultWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('the tools are icon buttons', async () => {
    await renderViewer(PARTIAL_COMIC);

    expect(await screen.findByRole('button', { name: 'Next episode' })).toBeOnTheScreen();
    expect(screen.queryByText('Next episode')).toBeNull();
  });

  test("the panel mode offers only the panel's own Redo", async () => {
    await renderViewer(PARTIAL_COMIC);

    await showPanels();

    expect(screen.getAllByRole('button', { name: 'Redo' })).toHaveLength(1);
  });
});

describe('after an edit on another device', () => {
  const EDITED_COMIC = createComic({ title: 'Lost Again', pageVersion: 2 });

  test('a zoom into the replaced page refetches the comic', async () => {
    const { setComic } = await renderViewer(createComic(), {
      'GET /comics/:id/images/page-1.jpg': createErrorReply(404, 'not_found'),
    });
    await screen.findByLabelText('Comic page: The Shortcut');
    setComic(EDITED_COMIC);

    await fireGesture('doubleTap', [{ x: 100, y: 100 }]);

    expect(await screen.findByLabelText('Comic page: Lost Again')).toBeOnTheScreen();
  });

  test('a replaced panel refetches the comic', async () => {
    const { setComic } = await renderViewer(createComic(), {
      'GET /comics/:id/images/lettered-0.jpg': createErrorReply(404, 'not_found'),
    });
    await screen.findByLabelText('Comic page: The Shortcut');
    const letteredImageUrl = `/comics/${COMIC_ID}/images/lettered-edited.jpg`;
    setComic(updatePanel(EDITED_COMIC, 0, { letteredImageUrl }));

    await showPanels();

    await waitFor(() => expect(getPanelSource(/^Panel 1/)).toMatch(/lettered-edited/));
  });
});
