import { compactText, MAX_DESCRIPTION_LENGTH, truncateText } from './prompt-text.js';
import { SUBJECT_ID_PATTERN } from './scene-text.js';
import { SHOT_DIRECTIONS } from './shot-types.js';

const MAX_SCENE_LENGTH = 1600;

// Worded positively: naming an unwanted element, such as lettering or an absent subject, attracts it.
const HEADROOM_RULE =
  'Leave generous headroom: the top third of the picture is open background, and every head is ' +
  'whole and below it.';
const LIKENESS_RULE =
  'Each character appears once and is instantly recognisable: keep the face, age, skin tone, ' +
  'hair, glasses, head covering and fur markings of their reference. ' +
  'Pose, expression and background come from the scene.';
const FINISH_RULE = 'One continuous picture that fills the canvas, with plain unmarked surfaces.';
export const PET_RULE = 'An animal with natural anatomy.';
export const OWN_OUTFIT = 'the same as in the photo';

/** The most important parts come first, because text encoders drop the end of a long prompt. */
export function buildPanelPrompt({ panel, style, subjects, cropLabels, photoLabels }) {
  const mentions = new Map(
    panel.subjectIndexes.map((subjectIndex, index) => {
      const { noun, kind } = subjects[subjectIndex];
      return [subjectIndex, `the ${cleanText(noun || kind)} from ${cropLabels[index]}`];
    }),
  );
  const scene = cleanText(panel.scene).replace(
    SUBJECT_ID_PATTERN,
    (_, number) => mentions.get(number - 1) ?? 'a passer-by',
  );
  const characters = [...mentions].map(
    ([subjectIndex, mention], index) =>
      `- ${getPosition(index, mentions.size)}, ${mention}: ${describeSubject(subjects[subjectIndex])}`,
  );

  return [
    `Create a new picture in this style: ${style.artDirection}`,
    `Camera: ${SHOT_DIRECTIONS[panel.shotType]}. ${HEADROOM_RULE}`,
    `Scene: ${truncateText(scene, MAX_SCENE_LENGTH)}`,
    'Characters, from left to right:',
    ...characters,
    LIKENESS_RULE,
    FINISH_RULE,
    `The photo in ${photoLabels.join(' and ')} shows the build and height of these characters.`,
  ].join('\n');
}

function getPosition(index, count) {
  if (count === 1) return 'In the centre';
  if (index === 0) return 'On the left';
  if (index === count - 1) return 'On the right';
  return count === 3 ? 'In the middle' : `Number ${index + 1} from the left`;
}

function describeSubject({ kind, description, outfit }) {
  const formatPhrase = (text) => truncateText(cleanText(text), MAX_DESCRIPTION_LENGTH);
  return [
    `${formatPhrase(description)}.`,
    ...(kind === 'pet' ? [PET_RULE] : []),
    `Outfit: ${outfit ? formatPhrase(outfit) : OWN_OUTFIT}`,
  ].join(' ');
}

// One server parses tags in the prompt as parameters, and models draw quoted text as lettering.
function cleanText(text) {
  return compactText(text.replace(/[<>"“”]/g, ' '));
}
