import { basename } from 'node:path/posix';
import { ApiError } from '../http/api-error.js';
import {
  getLetteredFileName,
  getThumbnailFileName,
  PAGE_IMAGE_KINDS,
  readLetteredPanel,
  readPageImage,
  readPanelImage,
  readPanelThumbnail,
} from './comic-art.js';
import { listPanelVersions } from './comic-status.js';
import { getOwnedComic } from './owned-comic.js';

/** Maps the file name of each image that the owner may see to a function that reads it. */
function listImageReaders(context, comic) {
  const readers = new Map();
  for (const kind of PAGE_IMAGE_KINDS) {
    const key = comic[`${kind}ImageKey`];
    if (key) readers.set(basename(key), () => readPageImage(context, comic, kind));
  }
  for (const panel of comic.panels.flatMap(listPanelVersions)) {
    readers
      .set(basename(panel.imageKey), () => readPanelImage(context, comic, panel))
      .set(getLetteredFileName(comic, panel), () => readLetteredPanel(context, comic, panel))
      .set(getThumbnailFileName(comic, panel), () => readPanelThumbnail(context, comic, panel));
  }
  return readers;
}

export async function readComicImage(context, { fileName, ...reference }) {
  const comic = await getOwnedComic(context.database, reference);
  const readImage = listImageReaders(context, comic).get(fileName);
  if (!readImage) throw new ApiError(404, 'not_found', `Comic ${comic.id} has no such image.`);
  return readImage();
}
