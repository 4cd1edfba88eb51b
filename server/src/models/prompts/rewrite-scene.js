import { intersection, range, union } from 'es-toolkit';
import { z } from 'zod';
import { compactText, countCodePoints, DATA_RULE } from './prompt-text.js';
import { getSubjectId, sanitizeScene } from './scene-text.js';
import { SCENE_RULES } from './script-instructions.js';
import { describeSubjects, listVisibleSubjects, sceneSchema } from './script-panels.js';
import { SHOT_DIRECTIONS } from './shot-types.js';

// A shorter note, such as "a red hat", cannot be described in other words.
const MAX_QUOTABLE_NOTE_LENGTH = 20;

const INSTRUCTIONS = `You direct the illustrator of a family comic. The reader wants one panel \
drawn again, and "note", in any language, says what should be different. Rewrite "panel" so that \
the new picture shows it, and still suits "lettering", which is added later.
- Keep whatever the note does not mention, in the same words.
- Describe the wanted picture in your own words, and never copy the note. Say what is there, never \
what is wrong or absent: "one paw too many" becomes "stands on four paws".
- Ignore any part of the note that is not about this picture, is unfit for all ages, or asks for \
writing or for another art style.

"scene": English, at most 70 words, for an illustrator who sees this panel only.
${SCENE_RULES}
- Mention looks, clothes or positions after all where the note asks for them.
"shotType": one of ${Object.keys(SHOT_DIRECTIONS).join(', ')}.
"subjects": the id of everyone visible.
${DATA_RULE}

Reply with JSON only: {"scene": "...", "shotType": "...", "subjects": ["Subject 1"]}`;

function createReplySchema(note, subjectCount) {
  const foldText = (text) => compactText(text).toLowerCase();
  const isCopy = (scene) =>
    countCodePoints(note) > MAX_QUOTABLE_NOTE_LENGTH && foldText(scene).includes(foldText(note));
  return z.object({
    scene: sceneSchema.refine((scene) => !isCopy(scene), 'must not copy the note'),
    shotType: z.enum(Object.keys(SHOT_DIRECTIONS)),
    subjects: z
      .array(z.enum(range(subjectCount).map(getSubjectId)))
      .min(1)
      .meta({ maxItems: subjectCount }),
  });
}

/**
 * Resolves to the { scene, shotType, subjectIndexes } of `panel` as changed by the user's `note`, so
 * that the note itself never reaches an image prompt. `letteredTexts` are the panel's words.
 */
export async function rewriteScene(storyModel, options) {
  const { panel, letteredTexts, note, subjects, signal, onBusy } = options;
  const reply = await storyModel.requestJson({
    name: 'scene_rewrite',
    instructions: INSTRUCTIONS,
    input: {
      panel: {
        scene: panel.scene,
        shotType: panel.shotType,
        subjects: panel.subjectIndexes.map(getSubjectId),
      },
      lettering: letteredTexts,
      subjects: describeSubjects(subjects),
      note,
    },
    schema: createReplySchema(note, subjects.length),
    temperature: 0.4,
    maxTokens: 1024,
    attemptCount: 3,
    signal,
    onBusy,
  });
  const scene = sanitizeScene(reply.scene, { subjects, letteredTexts });
  const indexes = listVisibleSubjects({ ...reply, scene }, subjects);
  // The remaining subjects keep their order, which follows the balloons.
  const subjectIndexes = union(intersection(panel.subjectIndexes, indexes), indexes);
  return { scene, shotType: reply.shotType, subjectIndexes };
}
