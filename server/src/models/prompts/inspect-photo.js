import { z } from 'zod';
import { REQUEST_PRIORITIES } from '../clients/request-queue.js';
import { compactText, DATA_RULE, MAX_DESCRIPTION_LENGTH, truncateText } from './prompt-text.js';
import {
  isSafeVerdict,
  requestSafeReply,
  SAFETY_POLICY,
  VERDICT_FORMAT,
  verdictShape,
} from './safety-policy.js';
import { getSubjectId } from './scene-text.js';

const MAX_NOUN_LENGTH = 24;

// Hair and markings tell subjects apart; a face described in words lowers the likeness. Clothes are
// left out, because the script sets one outfit for each subject.
const INSTRUCTIONS = `You check a photo and write character notes for an illustrator.
The last image is the photo. Each image before it is a crop centred on one entry of "subjects".

First judge the whole photo.
${SAFETY_POLICY}

Then, for each subject, in English:
"noun": one or two words, such as woman, old man, girl, baby, terrier, tabby cat or parrot.
"description": one phrase of at most 18 words, with what sets them apart from the others.
- A person: age group, build, skin tone, hair colour and style, facial hair, glasses, and a head \
covering such as a hijab or a turban. Example: older, slim, brown skin, short grey curls, round glasses
- A pet: size, breed if clear, coat colours, markings, ears. Example: small, white wiry coat, brown \
patch over left eye, folded ears
Be neutral and kind. Leave out clothes, facial features, expression, pose, background and any \
writing. Never name or identify anyone, and never guess ethnicity, religion or health.
${DATA_RULE}

Reply with JSON only: {${VERDICT_FORMAT}, "subjects": [{"noun": "...", "description": "..."}]}`;

function createReplySchema(subjectCount) {
  const subject = z.object({
    noun: z
      .string()
      .overwrite((noun) => formatPhrase(noun, MAX_NOUN_LENGTH).replace(/^(an?|the) /i, '')),
    description: z.string().overwrite((text) => formatPhrase(text, MAX_DESCRIPTION_LENGTH)),
  });
  // A model need not describe an unsafe photo, so the count and the text are required only if safe.
  return z
    .object({
      ...verdictShape,
      subjects: z.array(subject).meta({ minItems: subjectCount, maxItems: subjectCount }),
    })
    .refine(
      ({ subjects, ...verdict }) =>
        !isSafeVerdict(verdict) ||
        (subjects.length === subjectCount &&
          subjects.every(({ noun, description }) => noun && description)),
      { path: ['subjects'], error: `expected ${subjectCount}, each with a noun and a description` },
    );
}

function formatPhrase(text, maxLength) {
  return truncateText(compactText(text), maxLength);
}

export function buildInspectionPrompt({ photo, subjects }) {
  return {
    name: 'photo_inspection',
    instructions: INSTRUCTIONS,
    input: { subjects: subjects.map(({ kind }, index) => ({ id: getSubjectId(index), kind })) },
    references: subjects.map(({ crop }, index) => ({
      label: `Crop of ${getSubjectId(index)}`,
      image: crop,
    })),
    judgedImage: { label: 'The photo', image: photo },
    schema: createReplySchema(subjects.length),
    maxTokens: 1024,
    priority: REQUEST_PRIORITIES.check,
  };
}

/** Resolves to a safety verdict and, for a safe photo, a noun and a description for each subject. */
export async function inspectPhoto(storyModel, { signal, onBusy, ...images }) {
  const prompt = { ...buildInspectionPrompt(images), signal, onBusy };
  const reply = await requestSafeReply(storyModel, prompt);
  return { isSafe: reply !== undefined, subjects: reply?.subjects ?? [] };
}
