import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'comicUpdates';

const KINDS_WITH_TYPED_TEXT = ['title', 'lettering', 'redraw'];

/**
 * A change to a finished comic that the user has begun. It is persisted, so that its outcome is
 * reported and its typed text is kept after its screen closes or the app restarts.
 *
 * @typedef {object} ComicUpdate
 * @property {string} comicId
 * @property {'title' | 'lettering' | 'translation' | 'redo' | 'redraw' | 'book'} kind
 * @property {number} [index] The panel, for a lettering, a redo or a redraw.
 * @property {*} [value] The title, the lettering, the language code, the redraw's note, or the
 *   book's `{ dedication, coverPanelIndex }`, which is only ever a draft.
 * @property {'draft' | 'sent' | 'pending' | 'ready'} status `draft`: unsent or refused. `sent`: no
 *   reply has arrived. `pending`: the server is processing it. `ready`: a redraw has finished and
 *   the user has not chosen a version.
 * @property {string} [previousImageUrl] The panel's `letteredImageUrl` when a lettering was sent.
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

/** Returns `select(updates)`. The component re-renders only when that result changes. */
export const useComicUpdates = (select = (updates) => updates) =>
  useSelector(() => select(updates$.get()));

const findByTarget = (updates, target) => updates.find((update) => hasSameTarget(update, target));

/** `target` is `{ comicId, kind, index? }`, which identifies an update. */
export const useComicUpdate = (target) =>
  useComicUpdates((updates) => findByTarget(updates, target));

export const findComicUpdate = (target) => findByTarget(updates$.peek(), target);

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
