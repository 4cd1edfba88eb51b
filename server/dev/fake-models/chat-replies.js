import { mapValues } from 'es-toolkit';
import { COORDINATE_RANGE } from '../../src/models/prompts/review-panel.js';
import { rewriteCannedScene } from './rewrite-canned-scene.js';
import { translateCannedComic } from './stories/translate-canned-comic.js';
import { writeCannedScript } from './stories/write-canned-script.js';

const UNSAFE_WORDS = /\b(unsafe|gore|gory|nude|naked|porn\w*|tortur\w+|behead\w*|suicide)\b/i;
const FEATURES = ['tall', 'short', 'slim', 'sturdy', 'young', 'older'];
const LIKENESS_BY_ACTION = { 'poor-likeness': 'weak', 'missing-subjects': 'missing' };
const CAPTIONS_BY_ACTION = {
  unsafe: 'So much gore.',
  'long-caption': 'This caption goes on and on. '.repeat(4).trim(),
};
const EMPTY_BOX = { x: 0, y: 0, width: 0, height: 0 };

function createVerdict(isUnsafe) {
  return isUnsafe
    ? { category: 'violence', verdict: 'unsafe' }
    : { category: 'none', verdict: 'safe' };
}

function alterPanels(panels, action) {
  if (action === 'too-few-panels') return panels.slice(1);
  if (action === 'too-many-panels') return [...panels, panels[0]];
  const caption = CAPTIONS_BY_ACTION[action];
  return caption ? panels.with(0, { ...panels[0], caption }) : panels;
}

function formatHeadBox({ x, y, width, height } = EMPTY_BOX) {
  const edges = { left: x, top: y, right: x + width, bottom: y + height };
  return mapValues(edges, (fraction) => Math.round(fraction * COORDINATE_RANGE));
}

const CONTENT_BUILDERS = {
  photo: ({ input, images }, action, painter) => {
    // The heads are then cut out before the first panel is requested.
    painter?.prepareHeads(input.subjects.map(({ kind }, index) => ({ kind, crop: images[index] })));
    return {
      ...createVerdict(action === 'unsafe'),
      subjects: input.subjects.map(({ kind }, index) => ({
        noun: kind,
        description: `${FEATURES[index]} ${kind} with brown ${kind === 'pet' ? 'fur' : 'hair'}`,
      })),
    };
  },
  safety: ({ input }, action) =>
    createVerdict(action === 'unsafe' || input.texts.some((text) => UNSAFE_WORDS.test(text))),
  script: ({ input }, action) => {
    const script = writeCannedScript(input);
    return { ...script, panels: alterPanels(script.panels, action) };
  },
  rewrite: ({ input }) => ({ texts: input.texts.map(({ text }) => text) }),
  scene: ({ input }) => rewriteCannedScene(input),
  review: async ({ input, images }, action, painter) => {
    const boxes = (await painter?.findHeadBoxes(images.at(-1))) ?? [];
    return {
      ...createVerdict(action === 'unsafe'),
      defects: [],
      headBoxes: input.subjects.map((_, index) => formatHeadBox(boxes[index])),
      likeness: input.subjects.map(() => LIKENESS_BY_ACTION[action] ?? 'strong'),
    };
  },
  translation: ({ input }, action) => {
    const comic = translateCannedComic(input);
    return { ...comic, panels: alterPanels(comic.panels, action) };
  },
};

async function createChoice(request, action, painter) {
  if (action === 'refuse') {
    return { finish_reason: 'stop', message: { content: null, refusal: 'Request refused.' } };
  }
  const content = JSON.stringify(await CONTENT_BUILDERS[request.task](request, action, painter));
  if (action === 'truncated-json') {
    return { finish_reason: 'length', message: { content: content.slice(0, content.length / 2) } };
  }
  return { finish_reason: 'stop', message: { content } };
}

/**
 * Resolves to the chat completion for a parsed request, altered by the `action` of a failure rule.
 * Without a `painter`, a review finds no head.
 */
export async function createChatCompletion(request, action, painter) {
  const choice = await createChoice(request, action, painter);
  return { object: 'chat.completion', choices: [{ index: 0, ...choice }] };
}
