import { updateComic } from '../comic-repository.js';

export function setTakenDown(transaction, comic, isTakenDown) {
  return updateComic(transaction, comic.id, { isTakenDown });
}
