import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'comicUpdates';

const KINDS_WITH_TYPED_TEXT = ['title', 'lettering', 'redraw'];

/**
 * A change to a finished comic that the user has begun. It outlives its screen and a restart, so
 * that its outcome is reported and its typed text is kept.
 *
 * @typedef {object} ComicUpdate
 * @property {string} comicId
 * @property {'title' | 'lettering' | 'translation' | 'redo' | 'redraw' | 'book'} kind
 * @property {number} [index] The panel, for a lettering, a redo or a redraw.
 * @property {*} [value] The title, the lettering, the language code, the redraw's note, or the
 *   book's `{ dedication, coverPanelIndex }`, which is only ever a draft.
 * @property {'draft' | 'sent' | 'pending' | 'ready'} status `draft`: unsent or refused. `sent`: no
 *   reply has arrived. `pending`: the server works on it. `ready`: a new picture awaits a choice.
 * @property {string} [failureCode] Why the server abandoned the update that is now a draft.
 */

const updates$ = observable([]);

const hasSameTarget = (first, second) =>
  first.comicId === second.comicId && first.kind === second.kind && first.index === second.index;

function storeUpdates(updates) {
  updates$.set(updates);
  // After a failed write the updates still work from memory, and the next change writes them again.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(updates)).catch(() => {});
}

const listOtherUpdates = (target) =>
  updates$.peek().filter((update) => !hasSameTarget(update, target));

/** @returns {ComicUpdate[]} */
export const useComicUpdates = () => useSelector(updates$);

/** `target` is `{ comicId, kind, index? }`, which identifies an update. */
export const useComicUpdate = (target) =>
  useComicUpdates().find((update) => hasSameTarget(update, target));

export const findComicUpdate = (target) =>
  updates$.peek().find((update) => hasSameTarget(update, target));

export function saveComicUpdate(update) {
  storeUpdates([...listOtherUpdates(update), update]);
}

export function removeComicUpdate(target) {
  storeUpdates(listOtherUpdates(target));
}

/** Keeps the typed text of an update that changed nothing, as a draft. */
export function failComicUpdate({ comicId, kind, index, value }, failureCode) {
  const draft = { comicId, kind, index, value, failureCode, status: 'draft' };
  if (KINDS_WITH_TYPED_TEXT.includes(kind)) saveComicUpdate(draft);
  else removeComicUpdate(draft);
}

export function removeComicUpdates(comicId) {
  storeUpdates(updates$.peek().filter((update) => update.comicId !== comicId));
}

export function resetComicUpdates() {
  storeUpdates([]);
}

/** Runs once at startup, before the first screen. */
export async function restoreComicUpdates() {
  updates$.set(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? []);
}
