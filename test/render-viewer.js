import { act, screen, userEvent, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createComicPage, JPEG_BYTES } from './fixtures/comic';
import { createUser } from './fixtures/user';
import { navigateTo, pressButton, pressMenuItem, renderApp } from './render-app';

/** Opens the screen `routeName` on `comic`. `setComic` replaces the comic that the API returns. */
export async function renderComicScreen(routeName, comic, { handlers, account = createUser() }) {
  let currentComic = comic;
  const setComic = (nextComic) => (currentComic = nextComic);
  const patchComic = (changes) => setComic({ ...currentComic, ...changes });
  const app = await renderApp({
    account,
    handlers: {
      'GET /comics': () => createComicPage([currentComic]),
      'GET /comics/:id': () => currentComic,
      'GET /comics/:id/images/:fileName': JPEG_BYTES,
      ...handlers,
    },
  });
  await navigateTo(routeName, { comicId: comic.id });
  return { ...app, setComic, patchComic };
}

export const renderViewer = (comic, handlers, account) =>
  renderComicScreen('Viewer', comic, { handlers, account });

export async function showPanels() {
  await userEvent.press(await screen.findByRole('tab', { name: 'Panels' }));
}

export async function chooseMoreAction(name) {
  await pressButton('More actions');
  await pressMenuItem(name);
}

/** Chooses the action `name` for the panel at `index`, through the page's Edit button. */
export async function choosePanelAction(index, name) {
  await pressButton('Edit');
  await pressButton(new RegExp(`^Panel ${index + 1}\\b`));
  await pressMenuItem(name);
}

export const fireGesture = (testId, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(testId), events));

export const listStoredFiles = (services) => [...services.fileStore.files.keys()];

/** The URI of the image inside the panel whose label matches `label`. */
export const getPanelSource = (label) =>
  JSON.stringify(within(screen.getByLabelText(label)).getByTestId('panel-art').props.source);
