import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import limits from '@/services/api/limits.json';

import { migrateVersionOneDraft } from './draft-migration';

/**
 * @typedef {import('@/services/api/schema').components['schemas']} Schemas
 *
 * @typedef {object} DraftPhoto A local file. `fileName` is its key.
 * @property {Schemas['Subject'][] | null} detectedSubjects Null until detection has run. A detected
 *   subject that no draft subject refers to is removed, and the server blurs it. One with
 *   `isUndetected` is a region of `removedBoxes` in which the detector found nobody.
 * @property {object[]} [backgroundFaces] The faces that the server blurs unless they are marked.
 * @property {boolean} [isUnsafe] The server has refused the photo.
 * @property {object} [original] The picked file to which `edit` was applied.
 * @property {{ degrees: number, cropBox: Schemas['BoundingBox'] }} [edit]
 * @property {Partial<DraftSubject>[]} [previousSubjects] The subjects from before `edit` that are
 *   not restored yet, with boxes in fractions of `original`. 1.1.0 stored only `kind` and `name`.
 * @property {Schemas['BoundingBox'][]} [removedBoxes] The subjects removed before `edit`, in
 *   fractions of `original`. Each has its `kind` too, unless 1.1.0 stored it.
 *
 * @typedef {object} DraftSubject Has `subjectId`, or else `photoKey` and both boxes.
 * @property {string} key
 * @property {'person' | 'pet'} kind
 * @property {string} name
 * @property {string} [subjectId] A saved subject on the server.
 * @property {string} [photoKey]
 * @property {Schemas['BoundingBox']} [boundingBox]
 * @property {Schemas['BoundingBox'] | null} [detectedBox] Null for a subject that the user marked.
 */

const STORAGE_KEY = 'draft';

// A new field only needs a default below. Any other change needs a new version and a migration.
const DRAFT_VERSION = 2;

const TYPING_PAUSE_MS = 500;

const createEmptyDraft = () => ({
  /** @type {DraftPhoto[]} */
  photos: [],
  /** @type {DraftSubject[]} In the comic's order. */
  subjects: [],
  // The { kind, name } of saved subjects whose photo is deleted. New subjects take these names.
  missingSubjects: [],
  // The photo that the open picker replaces. Android can terminate the app meanwhile.
  replacedPhotoKey: null,
  leadKey: null,
  // Null selects `storyText`.
  templateId: null,
  storyText: '',
  detailText: '',
  // A null style follows the template, and a null language follows the device.
  styleId: null,
  captionLang: null,
  panelCount: limits.panelCounts[0],
  // The { id, title, styleId, nextEpisodeNumber } of the comic that this one continues.
  previousComic: null,
  scriptPreview: null,
  // The { comicId, scriptPreview } of the last render, for revising that comic's story.
  submittedScript: null,
  // The canceled or failed comic whose choices this draft holds.
  revisedComicId: null,
  lastRequest: null,
  // The { accountId, draft } of an expired session. No screen shows it.
  suspension: null,
  revision: 0,
});

export const draft$ = observable(createEmptyDraft());

/** Re-renders when the draft is saved, which for typed text is at a pause in typing. */
export function useDraft() {
  // Legend-State's deep comparison misses a change from null to [], but sees the new revision.
  useSelector(draft$.revision);
  return draft$.peek();
}

/** Re-renders whenever `selectValue(draft)` changes, so also on a keystroke. */
export const useDraftValue = (selectValue) => useSelector(() => selectValue(draft$.get()));

let pendingSave = null;

function cancelPendingSave() {
  clearTimeout(pendingSave?.timeoutId);
  pendingSave?.appStateSubscription.remove();
  pendingSave = null;
}

function setDraft(draft) {
  cancelPendingSave();
  draft$.set({ ...draft, revision: draft$.peek().revision + 1 });
}

function saveDraft(draft) {
  setDraft(draft);
  // After a failed write the draft still works from memory, and the next change writes it again.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: DRAFT_VERSION, draft })).catch(
    () => {},
  );
}

export function updateDraft(changes) {
  saveDraft({ ...draft$.peek(), ...changes });
}

/** Applies `changes` at once, and saves the draft when typing pauses or the user leaves the app. */
export function updateDraftText(changes) {
  draft$.set({ ...draft$.peek(), ...changes });
  cancelPendingSave();
  const saveCurrentDraft = () => saveDraft(draft$.peek());
  pendingSave = {
    timeoutId: setTimeout(saveCurrentDraft, TYPING_PAUSE_MS),
    appStateSubscription: AppState.addEventListener('change', saveCurrentDraft),
  };
}

/** Starts a new draft that has only `initialValues`. */
export function resetDraft(initialValues) {
  saveDraft({ ...createEmptyDraft(), ...initialValues });
}

/** Hides the draft until `accountId` signs in again. Meanwhile a guest has an empty one. */
export function suspendDraft(accountId) {
  const draft = draft$.peek();
  if (!draft.suspension) resetDraft({ suspension: { accountId, draft } });
}

/**
 * Restores the suspended draft of `accountId`, unless the guest has chosen a photo since, and
 * discards any other.
 */
export function resumeDraft(accountId) {
  const { suspension, photos } = draft$.peek();
  if (!suspension) return;
  if (suspension.accountId === accountId && photos.length === 0) resetDraft(suspension.draft);
  else updateDraft({ suspension: null });
}

/** The names of the photo files that `draft` needs. */
export const listDraftFileNames = ({ photos, suspension }) =>
  [...photos, ...(suspension?.draft.photos ?? [])].flatMap(({ fileName, original }) =>
    original ? [fileName, original.fileName] : fileName,
  );

function readStoredDraft(stored) {
  if (stored?.version === 1) return migrateVersionOneDraft(stored.draft);
  return stored?.version === DRAFT_VERSION ? stored.draft : {};
}

/** Runs once at startup, before the first screen. */
export async function restoreDraft() {
  const stored = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  setDraft({ ...createEmptyDraft(), ...readStoredDraft(stored) });
}
