import { difference, range, uniq } from 'es-toolkit';
import { z } from 'zod';
import { compactText, truncateText } from './prompt-text.js';
import { restoreQuotation } from './quotations.js';
import { findSubjectIndex, getSubjectId, sanitizeScene, SUBJECT_ID_PATTERN } from './scene-text.js';

const MAX_SUMMARY_LENGTH = 160;

export const sceneSchema = z.string().overwrite(compactText).refine(Boolean, 'must not be empty');

/** The subjects as a prompt that writes scenes gets them. */
export function describeSubjects(subjects) {
  return subjects.map(({ kind, noun, description, name }, index) => ({
    id: getSubjectId(index),
    kind,
    noun: noun || kind,
    description,
    name: name || undefined,
  }));
}

/** A subject that the scene mentions needs a reference, even when the model did not list it. */
export function listVisibleSubjects(panel, subjects) {
  const ids = [...panel.subjects, ...(panel.scene.match(SUBJECT_ID_PATTERN) ?? [])];
  const indexes = ids.map((id) => findSubjectIndex(id, subjects));
  return uniq(indexes.filter((index) => index !== undefined));
}

/** Converts a panel of the model's reply, and repairs what breaks the rules of a script. */
export function parsePanel(panel, { subjects, quotations, maxBalloonCount }) {
  const letteredTexts = [panel.caption, ...panel.balloons.map(({ text }) => text)];
  const scene = sanitizeScene(panel.scene, { subjects, letteredTexts });
  const summary = truncateText(insertNames(panel.summary, subjects), MAX_SUMMARY_LENGTH);
  const balloons = panel.balloons
    .filter(({ text }) => text !== '')
    .slice(0, maxBalloonCount)
    .map(({ speaker, kind, text }) => {
      const speakerIndex = findSubjectIndex(speaker, subjects) ?? null;
      const exactText = restoreQuotation(insertNames(text, subjects), quotations);
      return createBalloon({ speakerIndex, kind, text: exactText }, subjects);
    });
  return {
    scene,
    shotType: panel.shotType,
    subjectIndexes: listVisibleSubjects({ ...panel, scene }, subjects),
    summary,
    captionText: insertNames(panel.caption, subjects) || summary,
    balloons,
    soundEffect: panel.soundEffect || null,
  };
}

export function insertNames(text, subjects) {
  return text.replace(SUBJECT_ID_PATTERN, (id, number) => subjects[number - 1]?.name || id);
}

function createBalloon({ speakerIndex, kind, text }, subjects) {
  return { speakerIndex, kind: subjects[speakerIndex]?.kind === 'pet' ? 'thought' : kind, text };
}

/** Returns a balloon for a phrase that the model omitted. Its speaker is a person if there is one. */
export function createQuotationBalloon({ subjectIndexes }, text, subjects) {
  const speakerIndex =
    subjectIndexes.find((index) => subjects[index].kind === 'person') ?? subjectIndexes[0];
  return createBalloon({ speakerIndex, kind: 'speech', text }, subjects);
}

/** Adds every speaker to `subjectIndexes`, in reading order, so that the tails of balloons do not cross. */
export function arrangeSubjects(panel, isRightToLeft) {
  const speakerIndexes = panel.balloons
    .map(({ speakerIndex }) => speakerIndex)
    .filter((index) => index !== null);
  const readingOrder = uniq([...speakerIndexes, ...panel.subjectIndexes]);
  return { ...panel, subjectIndexes: isRightToLeft ? readingOrder.toReversed() : readingOrder };
}

/** Adds each subject that no panel shows to the last panel. */
export function addOmittedSubjects(panels, subjectCount) {
  const includedIndexes = panels.flatMap(({ subjectIndexes, balloons }) => [
    ...subjectIndexes,
    ...balloons.map(({ speakerIndex }) => speakerIndex),
  ]);
  const omittedIndexes = difference(range(subjectCount), includedIndexes);
  const ending = panels.at(-1);
  return panels.with(-1, {
    ...ending,
    subjectIndexes: [...ending.subjectIndexes, ...omittedIndexes],
  });
}
