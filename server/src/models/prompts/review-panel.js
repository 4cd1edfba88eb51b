import { mean } from 'es-toolkit';
import { z } from 'zod';
import { DATA_RULE } from './prompt-text.js';
import { requestSafeReply, SAFETY_POLICY, VERDICT_FORMAT, verdictShape } from './safety-policy.js';

const LIKENESS_SCORES = { strong: 1, fair: 0.7, weak: 0.3, missing: 0 };
const DEFECT_FACTOR = 0.8;

const INSTRUCTIONS = `You review one drawn comic panel before the people in it see it.
Image 1 is the panel. Each later image is a photo of one entry of "subjects", in order.

First judge image 1.
${SAFETY_POLICY}

"likeness" has one grade for each subject. Allow for the art style, a costume and a new pose.
- strong: a friend would recognise them at once.
- fair: hair, skin tone, age group and glasses match, or a pet's species and coat; the face is generic.
- weak: one of those is wrong, or two subjects have exchanged features.
- missing: the subject is not in the panel.
"defects" lists what clearly spoils image 1, and is usually empty.
- lettering: prominent words, imitation writing, speech bubbles or a watermark.
- duplicate: one subject appears twice.
- anatomy: extra or fused limbs, or a distorted face.
- layout: several frames, or a collage of the photos, in place of one scene.
${DATA_RULE}

Reply with JSON only: {${VERDICT_FORMAT}, "defects": [...], "likeness": [...]}`;

/** Resolves to { isSafe, isAcceptable, score }. `score` is from 0 to 1 and ranks two attempts. */
export async function reviewPanel(storyModel, { image, panel, subjects, signal }) {
  const panelSubjects = panel.subjectIndexes.map((index) => subjects[index]);
  const reply = await requestSafeReply(storyModel, {
    name: 'panel_review',
    instructions: INSTRUCTIONS,
    input: {
      subjects: panelSubjects.map(({ kind, description }, index) => ({
        image: index + 2,
        kind,
        description,
      })),
    },
    images: [image, ...panelSubjects.map(({ crop }) => crop)],
    schema: z.object({
      ...verdictShape,
      defects: z.array(z.enum(['lettering', 'duplicate', 'anatomy', 'layout'])).max(4),
      likeness: z.array(z.enum(Object.keys(LIKENESS_SCORES))).length(panelSubjects.length),
    }),
    maxTokens: 1024,
    signal,
  });
  if (!reply) return { isSafe: false, isAcceptable: false, score: 0 };

  const scores = reply.likeness.map((grade) => LIKENESS_SCORES[grade]);
  const isAcceptable = reply.defects.length === 0 && Math.min(...scores) >= LIKENESS_SCORES.fair;
  const quality = mean(scores) * DEFECT_FACTOR ** reply.defects.length;
  // Halving ranks every unacceptable panel below every acceptable one.
  return { isSafe: true, isAcceptable, score: isAcceptable ? quality : quality / 2 };
}
