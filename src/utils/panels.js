import { i18n } from '@/services/i18n';

/** @typedef {import('@/services/api/schema').components['schemas']['Panel']} Panel */

/** A comic that was cached in format 1 has only the bare art. */
export const getPanelImageUrl = (panel) => panel.letteredImageUrl ?? panel.imageUrl;

/** A comic that was cached in format 1 has no `subjects`. */
export const countSubjects = (comic) => (comic.subjects ?? comic.subjectNames).length;

export function getSpeakerName(speakerIndex, subjectNames) {
  if (speakerIndex === null) return i18n.t('viewer:lettering.otherSpeaker');
  return (
    subjectNames[speakerIndex] ||
    i18n.t('viewer:lettering.unnamedSpeaker', { number: speakerIndex + 1 })
  );
}

/**
 * The panel's number and words in reading order, for screen readers.
 * @param {Panel} panel
 */
export function describePanel({ index, captionText, balloons = [], soundEffect }, subjectNames) {
  const lines = [
    i18n.t('viewer:panelLabel', { number: index + 1 }),
    captionText,
    ...balloons.map(({ speakerIndex, kind, text }) =>
      i18n.t(`viewer:lettering.${kind}`, {
        name: getSpeakerName(speakerIndex, subjectNames),
        text,
      }),
    ),
    soundEffect && i18n.t('viewer:lettering.soundEffect', { text: soundEffect }),
  ];
  return lines.filter(Boolean).join('\n');
}
