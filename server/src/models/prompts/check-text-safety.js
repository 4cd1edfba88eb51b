import { z } from 'zod';
import { DATA_RULE } from './prompt-text.js';
import { requestSafeReply, SAFETY_POLICY, VERDICT_FORMAT, verdictShape } from './safety-policy.js';

const INSTRUCTIONS = `You moderate text: story ideas, names, titles and captions, in any language.
${SAFETY_POLICY}

Judge each entry of "texts", and the entries read together. See through misspellings and symbols \
used as letters. An ordinary name is safe even when it resembles a rude word in another language.
${DATA_RULE}

Reply with JSON only: {${VERDICT_FORMAT}}`;

/** Resolves to true when all `texts` are safe. Rejects when the check cannot run. */
export async function checkTextSafety(storyModel, { texts, signal }) {
  const reply = await requestSafeReply(storyModel, {
    name: 'text_safety',
    instructions: INSTRUCTIONS,
    input: { texts },
    schema: z.object(verdictShape),
    maxTokens: 1024,
    signal,
  });
  return reply !== undefined;
}
