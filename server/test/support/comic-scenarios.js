/** Returns a comic whose render waits on the image model after `panelsDone` panels. */
export async function startStalledComic(server, user, { panelsDone = 0, ...choices } = {}) {
  const requestCount = server.listModelRequests('image').length;
  server.fakeModels.addRule({ task: 'image', skip: panelsDone, times: 1, action: 'hang' });
  const { id } = await user.startComic(choices);
  return user.waitForComic(
    id,
    (comic) =>
      comic.panelsDone === panelsDone &&
      comic.panels[0].captionText !== '' &&
      server.listModelRequests('image').length > requestCount + panelsDone,
  );
}

/** Renders four panels, of which `failedCount` in a row fail, starting at `firstFailedIndex`. */
export function renderWithFailedPanels(
  server,
  user,
  { firstFailedIndex = 2, failedCount = 1 } = {},
) {
  server.fakeModels.addRule({
    task: 'image',
    skip: firstFailedIndex,
    times: failedCount * 2,
    action: 'no-image',
  });
  return user.renderComic();
}

export function grantPro(server, user) {
  const changes = { proPlan: 'monthly', proExpiresAt: new Date(Date.now() + 3_600_000) };
  return server.context.database('users').where({ id: user.id }).update(changes);
}

export const listPanelStatuses = (comic) => comic.panels.map((panel) => panel.status);

export async function listComicFileNames(server, comicId) {
  const keys = await server.listStoredKeys();
  const comicKeys = keys.filter((key) => key.includes(`/comics/${comicId}/`));
  return comicKeys.map((key) => key.split('/').at(-1)).sort();
}

/** The stored files of a comic that its API response does not account for. */
export async function listOrphanedFileNames(server, comic) {
  const row = await server.context.database('comics').where({ id: comic.id }).first();
  const references = JSON.stringify([comic, row.linkPreviewImageKey]);
  const fileNames = await listComicFileNames(server, comic.id);
  return fileNames.filter((fileName) => !references.includes(fileName));
}

export function withdrawAiConsent(server, user) {
  return server.context.database('users').where({ id: user.id }).update({ hasAiConsent: false });
}

export function expireScripts(server, user) {
  const changes = { expiresAt: new Date(Date.now() - 1000) };
  return server.context.database('scripts').where({ userId: user.id }).update(changes);
}
