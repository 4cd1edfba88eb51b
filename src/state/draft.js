import { observable } from '@legendapp/state';

const createEmptyDraft = () => ({ templateId: null, styleId: null });

export const draft$ = observable(createEmptyDraft());

export function updateDraft(changes) {
  draft$.assign(changes);
}

export function resetDraft() {
  draft$.set(createEmptyDraft());
}

/** Runs once at startup, before the first screen. */
export async function restoreDraft() {
  resetDraft();
}
