import { normalizeText } from '@/utils/text';

/**
 * What the panel editor edits. A balloon has a `key`, and a `box` only if the user positioned it.
 * @typedef {{ captionText: string, balloons: object[], soundEffect: string }} Lettering
 */

/** `request` is the body of a panel's PATCH. @returns {Lettering} */
export function parseLetteringRequest({ captionText, balloons, soundEffect }) {
  return {
    captionText,
    soundEffect: soundEffect ?? '',
    balloons: balloons.map(({ speakerIndex, kind, text, box = null }, key) => ({
      key,
      speakerIndex,
      kind,
      text,
      box,
    })),
  };
}

/** A panel that was cached in format 1 has no `balloons`. @returns {Lettering} */
export function getPanelLettering({ balloons = [], ...panel }) {
  return parseLetteringRequest({
    ...panel,
    balloons: balloons.map((balloon) => (balloon.isPinned ? balloon : { ...balloon, box: null })),
  });
}

/** The server sets the line breaks. */
export const normalizeLine = (text) => normalizeText(text.replace(/\s+/g, ' '));

/** A balloon with empty text is not printed. */
export const listFilledBalloons = ({ balloons }) =>
  balloons.filter(({ text }) => normalizeLine(text) !== '');

/** The body of a panel's PATCH and of its preview. */
export function createLetteringRequest(lettering) {
  return {
    captionText: normalizeLine(lettering.captionText),
    balloons: listFilledBalloons(lettering).map(({ speakerIndex, kind, text, box }) => ({
      speakerIndex,
      kind,
      text: normalizeLine(text),
      ...(box && { box }),
    })),
    soundEffect: normalizeLine(lettering.soundEffect),
  };
}

export const isSameLettering = (first, second) =>
  JSON.stringify(createLetteringRequest(first)) === JSON.stringify(createLetteringRequest(second));

const unpinBalloons = (lettering) => ({
  ...lettering,
  balloons: lettering.balloons.map((balloon) => ({ ...balloon, box: null })),
});

/** Ignores the boxes, which the server adjusts. */
export const hasSameText = (panel, request) =>
  isSameLettering(unpinBalloons(getPanelLettering(panel)), unpinBalloons(request));

/** The speaker is the first subject without a balloon, or else subject 0. */
export function createBalloon({ balloons }, subjectCount) {
  const unusedSpeakerIndex = Array.from({ length: subjectCount }).findIndex((_, index) =>
    balloons.every(({ speakerIndex }) => speakerIndex !== index),
  );
  return {
    key: Math.max(-1, ...balloons.map(({ key }) => key)) + 1,
    speakerIndex: Math.max(unusedSpeakerIndex, 0),
    kind: 'speech',
    text: '',
    box: null,
  };
}

export const changeBalloon = (lettering, key, changes) => ({
  ...lettering,
  balloons: lettering.balloons.map((balloon) =>
    balloon.key === key ? { ...balloon, ...changes } : balloon,
  ),
});
