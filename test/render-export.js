import { waitFor } from '@testing-library/react-native';

import { JPEG_BYTES } from './fixtures/comic';
import { renderComicScreen } from './render-viewer';

export const PDF_ROUTE = 'GET /comics/:id/pdf.*';

/** Opens the screen `routeName` on `comic`. `setComic` takes the changed fields. */
export async function renderExportScreen(routeName, comic, handlers) {
  const app = await renderComicScreen(routeName, comic, {
    handlers: {
      'PATCH /comics/:id': ({ body }) => app.patchComic(body),
      'GET /comics/:id/(cover|social-image).*': JPEG_BYTES,
      [PDF_ROUTE]: Uint8Array.from(Buffer.from('%PDF-')),
      ...handlers,
    },
  });

  /** Resolves to the file in the share sheet. */
  async function waitForSharedFile() {
    await waitFor(() => expect(app.services.sharing.shareFile).toHaveBeenCalled());
    return app.services.sharing.shareFile.mock.lastCall[0];
  }

  /** The query strings of the requests for `route`. */
  const listQueries = (route) => app.api.getRequests(route).map(({ path }) => path.split('?')[1]);

  return { ...app, setComic: app.patchComic, waitForSharedFile, listQueries };
}
