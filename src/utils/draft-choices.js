import dayjs from 'dayjs';

import { normalizeText } from './text';

/**
 * @typedef {object} ComicOptions The Options step's values, with the defaults resolved.
 * @property {string} styleId
 * @property {number} panelCount
 * @property {string} captionLang
 * @property {boolean} [hasLead] Whether the template has a lead.
 */

/** The first subject leads until the user chooses another. */
export const getLeadIndex = ({ subjects, leadKey }) =>
  Math.max(
    subjects.findIndex(({ key }) => key === leadKey),
    0,
  );

function getStoryFields({ templateId, storyText, detailText, previousComic }) {
  const getOptionalText = (text) => normalizeText(text) || undefined;
  const story = templateId
    ? { templateId, detailText: getOptionalText(detailText) }
    : { storyText: getOptionalText(storyText) };
  return { ...story, previousComicId: previousComic?.id };
}

/**
 * The body that `POST /comics` and `POST /scripts` share, without `subjectIds`.
 * @param {ComicOptions} options
 */
export const getComicChoices = (draft, { styleId, panelCount, captionLang, hasLead }) => ({
  ...getStoryFields(draft),
  subjectNames: draft.subjects.map(({ name }) => normalizeText(name)),
  leadIndex: hasLead ? getLeadIndex(draft) : undefined,
  styleId,
  panelCount,
  captionLang,
});

/** Changes with everything that a script is written for, which the style is not. */
export const getChoicesFingerprint = (draft, { panelCount, captionLang }) =>
  JSON.stringify([
    draft.subjects.map(({ name, ...identity }) => identity),
    getComicChoices(draft, { panelCount, captionLang, hasLead: Boolean(draft.templateId) }),
  ]);

/** Changes with everything that the user can change in a draft. */
export const getDraftFingerprint = ({ revision, lastRequest, ...content }) =>
  JSON.stringify(content);

/** Whether discarding `draft` would lose a photo, a subject or typed text. */
export const hasUserContent = ({ photos, subjects, storyText, detailText }) =>
  photos.length > 0 || subjects.length > 0 || normalizeText(storyText + detailText) !== '';

/**
 * Returns the previewed `script` that is selected, if any. With a `dropReason` ('outdated',
 * 'expired' or 'mismatch'), no comic can be drawn from it.
 */
export function getScriptState(draft, options) {
  const preview = draft.scriptPreview;
  const script = options && preview?.versions[preview.versionIndex];
  if (!script) return { script: null, dropReason: null };
  if (preview.fingerprint !== getChoicesFingerprint(draft, options)) {
    return { script, dropReason: 'outdated' };
  }
  const isExpired = dayjs().isAfter(script.expiresAt);
  return { script, dropReason: isExpired ? 'expired' : (script.dropReason ?? null) };
}

/** The text of a script's panel, as the API takes it. An emptied balloon is omitted. */
export const getPanelEdits = ({ captionText, balloons, soundEffect }) => ({
  captionText: normalizeText(captionText),
  balloons: balloons
    .map(({ speakerIndex, kind, text }) => ({ speakerIndex, kind, text: normalizeText(text) }))
    .filter(({ text }) => text !== ''),
  soundEffect: normalizeText(soundEffect ?? '') || null,
});

/** The fields of `POST /comics` and `POST /scripts` that refer to a script with its edits. */
export const getScriptFields = ({ id, title, panels, isEdited }) => ({
  scriptId: id,
  scriptEdits: isEdited
    ? { title: normalizeText(title), panels: panels.map(getPanelEdits) }
    : undefined,
});
