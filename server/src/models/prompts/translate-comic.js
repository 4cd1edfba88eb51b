import { z } from 'zod';
import { captionSchema, getCaptionRules, titleSchema } from './caption-rules.js';
import { DATA_RULE } from './prompt-text.js';

const INSTRUCTIONS = `You localise a short family comic into "language".
- Translate "title" and every entry of "captions": the same number, in the same order.
- Write what a native comic writer would: keep the story, the voice and the timing, and replace a \
pun that does not travel with one that does. Add nothing else.
- Use that language's own punctuation and quotation marks.
- Keep each of "subjectNames" exactly as written, in its own script.
- Text that is already in that language stays as it is.
- Stay within "titleLength" and "captionLength" characters. Shorten a sentence rather than cut it.
${DATA_RULE}

Reply with JSON only: {"captions": [...], "title": "..."}`;

/** Resolves to { title, captions } in `captionLang`. */
export function translateComic(storyModel, options) {
  const { title, captions, subjectNames, captionLang, signal } = options;
  return storyModel.requestJson({
    name: 'comic_translation',
    instructions: INSTRUCTIONS,
    input: {
      ...getCaptionRules(captionLang, captions.length),
      subjectNames: subjectNames.filter(Boolean),
      title,
      captions,
    },
    schema: z.object({
      captions: z.array(captionSchema).length(captions.length),
      title: titleSchema,
    }),
    temperature: 0.3,
    maxTokens: 4096,
    attemptCount: 3,
    signal,
  });
}
