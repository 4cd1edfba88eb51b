import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import AsyncStorage from '@react-native-async-storage/async-storage';

import limits from '@/services/api/limits.json';

const STORAGE_KEY = 'draft';

// A new field only needs a default below. Any other change needs a new version and a migration.
const DRAFT_VERSION = 1;

const createEmptyDraft = () => ({
  photo: null,
  // Null until detection has run, then left to right.
  subjects: null,
  // Null selects `storyText`.
  templateId: null,
  storyText: '',
  // A null style follows the template, and a null language follows the device.
  styleId: null,
  captionLang: null,
  panelCount: limits.panelCounts[0],
  lastRequest: null,
  // The account whose session expired with this draft open. Null lets any account continue it.
  ownerId: null,
  revision: 0,
});

export const draft$ = observable(createEmptyDraft());

export const useDraft = () => useSelector(draft$);

function saveDraft(draft) {
  // Legend-State's deep comparison misses a change from null to [], but sees the new revision.
  draft$.set({ ...draft, revision: draft$.peek().revision + 1 });
  // After a failed write the draft still works from memory, and the next change writes it again.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: DRAFT_VERSION, draft })).catch(
    () => {},
  );
}

export function updateDraft(changes) {
  saveDraft({ ...draft$.peek(), ...changes });
}

export function setDraftPhoto(photo) {
  updateDraft({ photo, subjects: null, ownerId: null });
}

export function resetDraft() {
  saveDraft(createEmptyDraft());
}

/** Discards a draft that an account other than `accountId` owns, and returns whether it did. */
export function discardForeignDraft(accountId) {
  const { ownerId } = draft$.peek();
  const isForeign = Boolean(ownerId) && ownerId !== accountId;
  if (isForeign) resetDraft();
  return isForeign;
}

/** Runs once at startup, before the first screen. */
export async function restoreDraft() {
  const stored = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  draft$.set({ ...createEmptyDraft(), ...(stored?.version === DRAFT_VERSION && stored.draft) });
}
