import { translateCannedComic } from './stories/translate-canned-comic.js';
import { writeCannedScript } from './stories/write-canned-script.js';

const UNSAFE_WORDS = /\b(unsafe|gore|gory|nude|naked|porn\w*|tortur\w+|behead\w*|suicide)\b/i;
const CLOTHING_COLOURS = ['red', 'blue', 'green', 'yellow', 'purple', 'orange'];

function createVerdict(isUnsafe) {
  return isUnsafe
    ? { category: 'violence', verdict: 'unsafe' }
    : { category: 'none', verdict: 'safe' };
}

function changeLength(items, action) {
  if (action === 'too-few-panels') return items.slice(1);
  return action === 'too-many-panels' ? [...items, items[0]] : items;
}

const CONTENT_BUILDERS = {
  photo: ({ subjects }, action) => ({
    ...createVerdict(action === 'unsafe'),
    descriptions: subjects.map(
      ({ kind }, index) =>
        `${kind} in a ${CLOTHING_COLOURS[index]} ${kind === 'pet' ? 'collar' : 'top'}`,
    ),
  }),
  safety: ({ texts }, action) =>
    createVerdict(action === 'unsafe' || texts.some((text) => UNSAFE_WORDS.test(text))),
  script: (input, action) => {
    const script = writeCannedScript(input);
    return { ...script, panels: changeLength(script.panels, action) };
  },
  review: ({ subjects }, action) => ({
    ...createVerdict(action === 'unsafe'),
    defects: [],
    likeness: subjects.map(() => (action === 'poor-likeness' ? 'weak' : 'strong')),
  }),
  translation: (input, action) => {
    const comic = translateCannedComic(input);
    return { ...comic, captions: changeLength(comic.captions, action) };
  },
};

function createChoice({ task, input }, action) {
  if (action === 'refuse') {
    return { finish_reason: 'stop', message: { content: null, refusal: 'Request refused.' } };
  }
  const content = JSON.stringify(CONTENT_BUILDERS[task](input, action));
  if (action === 'truncated-json') {
    return { finish_reason: 'length', message: { content: content.slice(0, content.length / 2) } };
  }
  return { finish_reason: 'stop', message: { content } };
}

/** The chat completion for a parsed request, altered by the `action` of a failure rule. */
export function createChatCompletion(request, action) {
  return { object: 'chat.completion', choices: [{ index: 0, ...createChoice(request, action) }] };
}
