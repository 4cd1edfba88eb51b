import { compactText, MAX_DESCRIPTION_LENGTH, truncateText } from './prompt-text.js';
import { SUBJECT_ID_PATTERN } from './scene-text.js';
import { SHOT_DIRECTIONS } from './shot-types.js';

const MAX_SCENE_LENGTH = 700;

// Worded positively: naming an unwanted element, such as lettering, attracts it.
const LIKENESS_RULE =
  'Each character appears once and is instantly recognisable: keep their face, age, skin tone, ' +
  'hair, glasses and fur markings, and their clothes unless the scene gives a costume. ' +
  'Pose, expression and background come from the scene.';
const FINISH_RULE = 'One continuous picture that fills the canvas, with plain unmarked surfaces.';

/** The most important parts come first, because text encoders drop the end of a long prompt. */
export function buildPanelPrompt({ panel, style, subjects, photoLabel, cropLabels }) {
  const mentions = new Map(
    panel.subjectIndexes.map((subjectIndex, position) => [
      subjectIndex,
      `the ${subjects[subjectIndex].kind} from ${cropLabels[position]}`,
    ]),
  );
  const scene = cleanText(panel.scene).replace(
    SUBJECT_ID_PATTERN,
    (_, number) => mentions.get(number - 1) ?? 'a passer-by',
  );
  const characters = [...mentions].map(
    ([index, mention]) => `- ${mention}: ${getDescription(subjects[index])}`,
  );
  const absentSubjects = subjects.filter((_, index) => !mentions.has(index)).map(getDescription);

  return [
    `Create a new picture in this style: ${style.artDirection}`,
    `Camera: ${SHOT_DIRECTIONS[panel.shotType]}.`,
    `Scene: ${truncateText(scene, MAX_SCENE_LENGTH)}`,
    'Characters:',
    ...characters,
    LIKENESS_RULE,
    FINISH_RULE,
    `Use the photo in ${photoLabel} only for their build and clothes.`,
    absentSubjects.length > 0 &&
      `Others in that photo stay off-screen: ${absentSubjects.join('; ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function getDescription({ description }) {
  return truncateText(cleanText(description), MAX_DESCRIPTION_LENGTH);
}

// One server parses tags in the prompt as parameters, and models draw quoted text as lettering.
function cleanText(text) {
  return compactText(text.replace(/[<>"“”]/g, ' '));
}
