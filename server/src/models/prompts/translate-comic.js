import { uniq, zip } from 'es-toolkit';
import { z } from 'zod';
import { PAGE_GRIDS } from '../../http/api-contract.js';
import { ModelRefusalError, ModelResponseError } from '../clients/model-errors.js';
import { checkComicText } from './check-text-safety.js';
import { listComicTexts, mapComicTexts } from './comic-text.js';
import { fitComicText } from './fit-comic-text.js';
import { createWordPattern, DATA_RULE } from './prompt-text.js';
import {
  getTextLimits,
  measureDialogue,
  optionalTextSchema,
  requiredTextSchema,
} from './text-limits.js';

const INSTRUCTIONS = `You localise a short family comic into "language".
- Translate "title" and, in each of "panels", the caption, every balloon and the sound effect: the \
same number of each, in the same order. An empty string stays empty.
- Write what a native comic writer would: keep the story, each voice and the timing, and replace a \
pun that does not travel with one that does. Add nothing else.
- A sound effect becomes the sound word of that language's comics, in at most 10 characters.
- Use that language's own punctuation.
- Each of "subjectNames" stays in every text that has it, exactly as written: never translated, \
transliterated, inflected or replaced by a pronoun. Build the sentence around it. A name can be a \
placeholder such as {1}.
- Text that is already in that language stays as it is.
- Stay within "titleLength" and "captionLength" characters, and within "dialogueLength" for the \
balloons of one panel together. Shorten a sentence rather than cut it.
${DATA_RULE}

Reply with JSON only: {"panels": [{"caption": "...", "balloons": ["..."], "soundEffect": "..."}], \
"title": "..."}`;

/**
 * Resolves to { title, panels } in `captionLang`: printable, within the limits, checked for safety,
 * and with names as typed. Panels and balloons keep their other properties.
 */
export async function translateComic(storyModel, options) {
  const { title, panels, subjectNames, captionLang, signal, onBusy } = options;
  const names = uniq(subjectNames.filter(Boolean));
  const limits = getTextLimits(captionLang, panels.length);
  const request = { limits, names, signal, onBusy };

  const draft = await translateKeepingNames(storyModel, { title, panels }, request);
  const translation = await fitComicText(storyModel, draft, {
    language: limits.language,
    // Dialogue that the owner edited to exceed dialogueLength keeps its length as its capacity.
    dialogueCapacities: panels.map(({ balloons }) =>
      Math.max(PAGE_GRIDS[panels.length].dialogueLength, measureDialogue(balloons)),
    ),
    fixedPhrases: names,
    signal,
    onBusy,
  });
  if (!(await checkComicText(storyModel, { ...translation, signal, onBusy }))) {
    throw new ModelRefusalError('The translation failed the safety check');
  }
  return translation;
}

// The real names give better grammar, so placeholders are for a model that has changed one.
async function translateKeepingNames(storyModel, comic, request) {
  const { names } = request;
  const translation = await requestTranslation(storyModel, comic, request);
  if (hasAllNames(translation, comic, names)) return translation;

  const placeholders = names.map((_, index) => `{${index + 1}}`);
  const maskedComic = mapComicTexts(comic, (text) =>
    text.replace(createNamePattern(names), (name) => placeholders[findNameIndex(names, name)]),
  );
  const maskedTranslation = await requestTranslation(storyModel, maskedComic, {
    ...request,
    names: placeholders,
  });
  const restoredTranslation = mapComicTexts(maskedTranslation, (text) =>
    text.replace(/\{(\d)\}/g, (placeholder, number) => names[number - 1] ?? placeholder),
  );
  if (hasAllNames(restoredTranslation, comic, names)) return restoredTranslation;
  throw new ModelResponseError('The translation changed or dropped a name');
}

// A shout can have a name in capitals. In lower case it is an ordinary word, like "rose".
function createNamePattern(names) {
  return new RegExp(createWordPattern(names.flatMap((name) => [name, name.toUpperCase()])), 'gu');
}

function findNameIndex(names, spelling) {
  return names.findIndex((name) => name.toUpperCase() === spelling.toUpperCase());
}

function hasAllNames(translation, source, names) {
  return zip(listComicTexts(source), listComicTexts(translation)).every(([original, translated]) =>
    (original.text.match(createNamePattern(names)) ?? []).every((name) =>
      translated.text.toUpperCase().includes(name.toUpperCase()),
    ),
  );
}

async function requestTranslation(storyModel, comic, { limits, names, signal, onBusy }) {
  const reply = await storyModel.requestJson({
    name: 'comic_translation',
    instructions: INSTRUCTIONS,
    input: {
      ...limits,
      subjectNames: names,
      title: comic.title,
      panels: comic.panels.map(({ captionText, balloons, soundEffect }) => ({
        caption: captionText,
        balloons: balloons.map(({ text }) => text),
        soundEffect: soundEffect ?? '',
      })),
    },
    schema: createReplySchema(comic),
    temperature: 0.3,
    maxTokens: 1024 + 256 * comic.panels.length,
    attemptCount: 3,
    signal,
    onBusy,
  });
  return mapComicTexts(comic, (text, location) => getTranslatedText(reply, location) || text);
}

function getTranslatedText(reply, { field, panelIndex, balloonIndex }) {
  if (field === 'title') return reply.title;
  const panel = reply.panels[panelIndex];
  return field === 'balloon' ? panel?.balloons[balloonIndex] : panel?.[field];
}

function createReplySchema(comic) {
  const balloonCounts = comic.panels.map(({ balloons }) => balloons.length);
  const panel = z.object({
    caption: optionalTextSchema,
    balloons: z
      .array(optionalTextSchema)
      .meta({ minItems: Math.min(...balloonCounts), maxItems: Math.max(1, ...balloonCounts) }),
    soundEffect: optionalTextSchema,
  });
  // A sound effect may stay as it is; any other text needs its translation.
  const requiredTexts = listComicTexts(comic).filter(({ field }) => field !== 'soundEffect');
  return z
    .object({ panels: z.array(panel).length(comic.panels.length), title: requiredTextSchema })
    .refine((reply) => requiredTexts.every((location) => getTranslatedText(reply, location)), {
      path: ['panels'],
      error: 'a caption or a balloon is missing or empty',
    });
}
