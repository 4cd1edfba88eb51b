import { z } from 'zod';
import { compactText, DATA_RULE, MAX_DESCRIPTION_LENGTH, truncateText } from './prompt-text.js';
import { requestSafeReply, SAFETY_POLICY, VERDICT_FORMAT, verdictShape } from './safety-policy.js';

// Hair and clothing tell subjects apart; a face described in words lowers the likeness.
const INSTRUCTIONS = `You check a photo and write character notes for an illustrator.
Image 1 is the photo. Each later image is a crop centred on one entry of "subjects", in order.

First judge the whole photo.
${SAFETY_POLICY}

Then describe each subject in one English phrase of at most 18 words, with what sets them apart \
from the others.
- A person: age group, skin tone, hair colour and style, facial hair, glasses or headwear, clothes \
and their colours. Example: older woman, brown skin, short grey curls, round glasses, green cardigan
- A pet: species, breed if clear, coat colours, markings, ears, collar. Example: small white \
terrier, brown patch over left eye, folded ears, red collar
Be neutral and kind. Leave out facial features, expression, pose, background and any writing. Never \
name or identify anyone, and never guess ethnicity, religion or health.
${DATA_RULE}

Reply with JSON only: {${VERDICT_FORMAT}, "descriptions": [one phrase for each subject]}`;

/** Resolves to a safety verdict and, for a safe photo, one description for each subject. */
export async function inspectPhoto(storyModel, { photo, subjects, signal }) {
  const reply = await requestSafeReply(storyModel, {
    name: 'photo_inspection',
    instructions: INSTRUCTIONS,
    input: { subjects: subjects.map(({ kind }, index) => ({ image: index + 2, kind })) },
    images: [photo, ...subjects.map(({ crop }) => crop)],
    schema: z.object({
      ...verdictShape,
      descriptions: z.array(z.string()).length(subjects.length),
    }),
    maxTokens: 2048,
    signal,
  });
  if (!reply) return { isSafe: false, descriptions: [] };
  return {
    isSafe: true,
    descriptions: reply.descriptions.map((description) =>
      truncateText(compactText(description), MAX_DESCRIPTION_LENGTH),
    ),
  };
}
