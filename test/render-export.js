import { waitFor } from '@testing-library/react-native';

import { createComicPage, JPEG_BYTES } from './fixtures/comic';
import { createUser } from './fixtures/user';
import { navigateTo, renderApp } from './render-app';

export const PDF_ROUTE = 'GET /comics/:id/pdf.*';

/** Opens the screen `routeName` on `comic`. `setComic` changes what the server returns. */
export async function renderExportScreen(routeName, comic, handlers) {
  let currentComic = comic;
  const setComic = (changes) => (currentComic = { ...currentComic, ...changes });
  const app = await renderApp({
    account: createUser(),
    handlers: {
      'GET /comics': () => createComicPage([currentComic]),
      'GET /comics/:id': () => currentComic,
      'PATCH /comics/:id': ({ body }) => setComic(body),
      'GET /comics/:id/(images/|cover|social-image).*': JPEG_BYTES,
      [PDF_ROUTE]: Uint8Array.from(Buffer.from('%PDF-')),
      ...handlers,
    },
  });
  await navigateTo(routeName, { comicId: comic.id });

  /** Resolves to the file in the share sheet. */
  async function waitForSharedFile() {
    await waitFor(() => expect(app.services.sharing.shareFile).toHaveBeenCalled());
    return app.services.sharing.shareFile.mock.lastCall[0];
  }

  /** The query strings of the requests for `route`. */
  const listQueries = (route) => app.api.getRequests(route).map(({ path }) => path.split('?')[1]);

  return { ...app, setComic, waitForSharedFile, listQueries };
}
