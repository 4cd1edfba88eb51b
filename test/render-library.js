import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createComic, JPEG_BYTES } from './fixtures/comic';
import { createUser } from './fixtures/user';
import { renderApp, selectTab } from './render-app';

export const createNumberedComics = (count) =>
  Array.from({ length: count }, (_, index) =>
    createComic({ id: `id-${index}`, title: `Comic ${index}` }),
  );

export async function renderLibrary(listReply, options) {
  const app = await renderApp({
    account: createUser(),
    // On Wi-Fi the app loads further pages by itself.
    connectionType: 'CELLULAR',
    ...options,
    handlers: {
      'GET /comics': listReply,
      'GET /comics/:id/images/:fileName': JPEG_BYTES,
      ...options?.handlers,
    },
  });
  await selectTab('My Comics');
  return app;
}

export const pullToRefresh = () =>
  act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
