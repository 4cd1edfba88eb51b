import { z } from 'zod';
import { ModelError } from '../clients/model-errors.js';
import { REQUEST_PRIORITIES } from '../clients/request-queue.js';
import { listComicTexts, replaceComicTexts } from './comic-text.js';
import { countCodePoints, DATA_RULE, truncateText } from './prompt-text.js';
import { SUBJECT_ID_PATTERN } from './scene-text.js';
import { getBalloonLengths, MAX_LENGTHS, optionalTextSchema } from './text-limits.js';

// A balloon is truncated only above this multiple of its length, since the lettering can enlarge it.
const BALLOON_TOLERANCE = 1.5;

const INSTRUCTIONS = `You edit lines of a family comic that do not fit their space.
Rewrite each entry of "texts" in "language", in clearly fewer than its "maxLength" characters.
- Keep the joke, the voice and the word that the line ends on. Cut set-up and filler first.
- Write a complete line; never cut one off.
- Every phrase of its "keep" stays in it exactly as written.
- Replace a label such as "Subject 1" with a pronoun or a fitting noun.
${DATA_RULE}

Reply with JSON only: {"texts": [one string for each entry, in order]}`;

/**
 * Resolves to the comic with every text within its limit. Texts that are too long are rewritten in
 * one request, and truncated if that fails, so that a long line never fails the comic.
 * `dialogueCapacities` has one number for each panel; a rewrite must preserve `fixedPhrases`.
 */
export async function fitComicText(storyModel, comic, options) {
  const entries = listComicTexts(comic).map((entry) => ({
    text: entry.text,
    ...getConstraints(entry, comic, options),
  }));
  const invalidEntries = entries.filter(
    ({ text, maxLength }) =>
      countCodePoints(text) > maxLength || text.search(SUBJECT_ID_PATTERN) >= 0,
  );
  if (invalidEntries.length === 0) return comic;

  const rewrites = await requestRewrites(storyModel, invalidEntries, options);
  const texts = entries.map((entry) => chooseText(entry, rewrites[invalidEntries.indexOf(entry)]));
  return replaceComicTexts(comic, texts);
}

function getConstraints({ text, field, panelIndex, balloonIndex }, comic, options) {
  const keep = options.fixedPhrases.filter((phrase) => text.includes(phrase));
  const limit = MAX_LENGTHS[field];
  if (field !== 'balloon') return { keep, maxLength: limit, cutLength: limit };

  const panelTexts = comic.panels[panelIndex].balloons.map((balloon) => balloon.text);
  const lengths = getBalloonLengths(panelTexts, options.dialogueCapacities[panelIndex]);
  const length = Math.max(lengths[balloonIndex], countCodePoints(keep.join(' ')));
  return {
    keep,
    maxLength: Math.min(limit, length),
    cutLength: Math.min(limit, Math.ceil(length * BALLOON_TOLERANCE)),
  };
}

async function requestRewrites(storyModel, entries, { language, signal, onBusy }) {
  try {
    const reply = await storyModel.requestJson({
      name: 'text_rewrite',
      instructions: INSTRUCTIONS,
      input: {
        language,
        texts: entries.map(({ text, maxLength, keep }) => ({ text, maxLength, keep })),
      },
      schema: z.object({ texts: z.array(optionalTextSchema).length(entries.length) }),
      temperature: 0.4,
      maxTokens: 256 + 128 * entries.length,
      priority: REQUEST_PRIORITIES.review,
      signal,
      onBusy,
    });
    return reply.texts;
  } catch (error) {
    if (signal?.aborted || !(error instanceof ModelError)) throw error;
    return [];
  }
}

function chooseText({ text, keep, cutLength }, rewrite) {
  const isRewriteUsable = rewrite && keep.every((phrase) => rewrite.includes(phrase));
  const candidates = isRewriteUsable ? [rewrite, text] : [text];
  const wholeText = candidates.find((candidate) => countCodePoints(candidate) <= cutLength);
  return wholeText ?? `${truncateText(candidates[0], cutLength - 1)}…`;
}
