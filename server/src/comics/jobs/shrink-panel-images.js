import { basename } from 'node:path/posix';
import { getComicPrefix } from '../../infrastructure/storage.js';
import { readPanelImage } from '../comic-art.js';
import { commitChange } from '../comic-files.js';
import { findComic } from '../comic-repository.js';
import { filterPanels } from '../comic-status.js';
import { saveImageKeys } from '../state/panel-state.js';

// The file name stays the same, and with it the URL that the owner already has.
const getReducedKey = (comic, { imageKey }) =>
  `${getComicPrefix(comic)}/reduced/${basename(imageKey)}`;

/** Replaces the stored art of a refunded comic with the preview size at which it is served. */
export async function shrinkPanelImages(context, { comicId }) {
  const comic = await findComic(context.database, { id: comicId });
  if (!comic) return;
  const files = {};
  const versions = [];
  for (const panel of filterPanels(comic, 'done')) {
    const imageKey = getReducedKey(comic, panel);
    if (imageKey === panel.imageKey) continue;
    files[imageKey] = await readPanelImage(context, comic, panel);
    versions.push({ versionId: panel.versionId, imageKey });
  }
  if (versions.length === 0) return;
  await commitChange(context, comic, {
    files,
    applyChange: (transaction) => saveImageKeys(transaction, comic, versions),
  });
}
