import { z } from 'zod';
import { REQUEST_PRIORITIES } from '../clients/request-queue.js';
import { DATA_RULE } from './prompt-text.js';
import { requestSafeReply, SAFETY_POLICY, VERDICT_FORMAT, verdictShape } from './safety-policy.js';

const INSTRUCTIONS = `You moderate text in any language: story ideas, names, and the words of a comic.
${SAFETY_POLICY}

Judge each entry of "texts", and the entries read together. See through misspellings and symbols \
used as letters. An ordinary name is safe even when it resembles a rude word in another language.
${DATA_RULE}

Reply with JSON only: {${VERDICT_FORMAT}}`;

/** Resolves to true when all `texts` are safe. Rejects when the check cannot run. */
export async function checkTextSafety(storyModel, { texts, signal, onBusy }) {
  const reply = await requestSafeReply(storyModel, {
    name: 'text_safety',
    instructions: INSTRUCTIONS,
    input: { texts },
    schema: z.object(verdictShape),
    maxTokens: 1024,
    priority: REQUEST_PRIORITIES.check,
    signal,
    onBusy,
  });
  return reply !== undefined;
}

/** Checks every word that a reader would see of a script or a translation, like typed text. */
export function checkComicText(storyModel, { title, panels, signal, onBusy }) {
  const panelTexts = panels.flatMap(({ summary, captionText, balloons, soundEffect }) => [
    summary,
    captionText,
    ...balloons.map(({ text }) => text),
    soundEffect,
  ]);
  const texts = [title, ...panelTexts].filter(Boolean);
  return checkTextSafety(storyModel, { texts, signal, onBusy });
}
