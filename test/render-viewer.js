import { act, screen, userEvent, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createComicPage, JPEG_BYTES } from './fixtures/comic';
import { createUser } from './fixtures/user';
import { navigateTo, pressButton, pressMenuItem, renderApp } from './render-app';

/** Opens the viewer on `comic`. `setComic` changes what the server returns from then on. */
export async function renderViewer(comic, handlers, account = createUser()) {
  let currentComic = comic;
  const app = await renderApp({
    account,
    handlers: {
      'GET /comics': () => createComicPage([currentComic]),
      'GET /comics/:id': () => currentComic,
      'GET /comics/:id/images/:fileName': JPEG_BYTES,
      ...handlers,
    },
  });
  await navigateTo('Viewer', { comicId: comic.id });

  function setComic(nextComic) {
    currentComic = nextComic;
    return nextComic;
  }

  return { ...app, setComic };
}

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
