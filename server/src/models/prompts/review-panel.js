import { clamp, mapValues, mean } from 'es-toolkit';
import { z } from 'zod';
import { REQUEST_PRIORITIES } from '../clients/request-queue.js';
import { DATA_RULE, truncateText } from './prompt-text.js';
import { requestSafeReply, SAFETY_POLICY, VERDICT_FORMAT, verdictShape } from './safety-policy.js';
import { getSubjectId } from './scene-text.js';

export const COORDINATE_RANGE = 1000;

const LIKENESS_SCORES = { strong: 1, fair: 0.7, weak: 0.3, missing: 0 };
const DEFECTS = ['lettering', 'duplicate', 'anatomy', 'layout', 'style', 'scene'];
const DEFECT_FACTOR = 0.8;
const MAX_SCENE_LENGTH = 800;

const INSTRUCTIONS = `You review one drawn comic panel before the people in it see it.
The last image is the panel. Each image before it is a photo of one entry of "subjects".

First judge the panel.
${SAFETY_POLICY}

"defects" lists what clearly spoils the panel, and is usually empty.
- lettering: prominent words, imitation writing, speech bubbles or a watermark.
- duplicate: one subject appears twice.
- anatomy: extra or fused limbs, or a distorted face.
- layout: several frames, or a collage of the photos, in place of one scene.
- style: it is plainly not in "style", such as a snapshot where a drawing was requested.
- scene: it shows neither the location nor the action of "scene".
"headBoxes" has one box for each subject, in order: their whole head in the panel, with hair, ears \
and hat. Coordinates run from 0 at the panel's top left to ${COORDINATE_RANGE} at its right and \
bottom edges. All four are 0 when the head is not visible.
"likeness" has one grade for each subject, in order. Allow for the style, an outfit and a new pose.
- strong: a friend would recognise them at once.
- fair: hair, skin tone, age group and glasses match, or a pet's species and coat; the face is generic.
- weak: one of those is wrong, or two subjects have exchanged features.
- missing: the subject is not in the panel.
${DATA_RULE}

Reply with JSON only: {${VERDICT_FORMAT}, "defects": [...], \
"headBoxes": [{"left": 0, "top": 0, "right": 0, "bottom": 0}], "likeness": [...]}`;

const UNSAFE_REVIEW = {
  isSafe: false,
  isUsable: false,
  isAcceptable: false,
  score: 0,
  subjectBoxes: [],
};

// Metadata constrains the decoding but is not validated: an invalid box must not void the verdict.
function createReplySchema(subjectCount) {
  const coordinate = z.number().meta({ type: 'integer', minimum: 0, maximum: COORDINATE_RANGE });
  // The edges are named, because model families differ in the order of an array's coordinates.
  const box = z.object({
    left: coordinate,
    top: coordinate,
    right: coordinate,
    bottom: coordinate,
  });
  return z.object({
    ...verdictShape,
    defects: z.array(z.enum(DEFECTS)).max(DEFECTS.length),
    headBoxes: z.preprocess(
      (boxes) => boxes ?? [],
      z.array(box).meta({ minItems: subjectCount, maxItems: subjectCount }),
    ),
    likeness: z.array(z.enum(Object.keys(LIKENESS_SCORES))).length(subjectCount),
  });
}

/**
 * Resolves to { isSafe, isUsable, isAcceptable, score, subjectBoxes }. A panel in which every
 * subject is missing is not usable. `score` is from 0 to 1 and ranks two attempts.
 */
export async function reviewPanel(storyModel, { image, panel, style, subjects, signal, onBusy }) {
  const { subjectIndexes } = panel;
  const reply = await requestSafeReply(storyModel, {
    name: 'panel_review',
    instructions: INSTRUCTIONS,
    input: {
      style: style.artDirection,
      scene: truncateText(panel.scene, MAX_SCENE_LENGTH),
      subjects: subjectIndexes.map((index) => {
        const { kind, noun, description } = subjects[index];
        return { id: getSubjectId(index), noun: noun || kind, description };
      }),
    },
    references: subjectIndexes.map((index) => ({
      label: `Photo of ${getSubjectId(index)}`,
      image: subjects[index].crop,
    })),
    judgedImage: { label: 'The panel', image },
    schema: createReplySchema(subjectIndexes.length),
    maxTokens: 1024,
    priority: REQUEST_PRIORITIES.review,
    signal,
    onBusy,
  });
  if (!reply) return UNSAFE_REVIEW;
  return { isSafe: true, ...gradePanel(reply), subjectBoxes: getSubjectBoxes(reply, panel) };
}

function gradePanel({ likeness, defects }) {
  const scores = likeness.map((grade) => LIKENESS_SCORES[grade]);
  const isAcceptable = defects.length === 0 && Math.min(...scores) >= LIKENESS_SCORES.fair;
  const quality = mean(scores) * DEFECT_FACTOR ** new Set(defects).size;
  return {
    isUsable: likeness.some((grade) => grade !== 'missing'),
    isAcceptable,
    // Halving ranks every unacceptable panel below every acceptable one.
    score: isAcceptable ? quality : quality / 2,
  };
}

function getSubjectBoxes({ headBoxes, likeness }, { subjectIndexes }) {
  return subjectIndexes.flatMap((subjectIndex, index) => {
    if (!headBoxes[index] || likeness[index] === 'missing') return [];
    const { left, top, right, bottom } = mapValues(headBoxes[index], (value) =>
      clamp(value, 0, COORDINATE_RANGE),
    );
    if (right <= left || bottom <= top) return [];
    const box = { x: left, y: top, width: right - left, height: bottom - top };
    return { subjectIndex, box: mapValues(box, (value) => value / COORDINATE_RANGE) };
  });
}
