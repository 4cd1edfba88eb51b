import { createRequire } from 'node:module';

import { uniq } from 'es-toolkit';

const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji-flat/icons.json');
const ICON_SIZE = 32;

export const isEmojiName = (name) => Object.hasOwn(icons, name);

/** Places the Fluent Emoji `name`, centered on x and y. A negative `size` flips it. */
export function drawProp(name, [x, y, size, rotation = 0]) {
  const scale = size / ICON_SIZE;
  const lineScale = Math.min(0.75, Math.abs(size) / 260) / Math.abs(scale);
  return `<use href="#prop-${name}" stroke-width="${lineScale}em" transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale} ${Math.abs(scale)}) translate(-16 -16)"/>`;
}

/** Returns the definitions of the props that `markup` refers to. */
export function createPropDefinitions(markup) {
  const names = uniq([...markup.matchAll(/#prop-([\w-]+)/g)].map(([, name]) => name));
  const definitions = names.map((name) => {
    if (!icons[name]) throw new Error(`Unknown prop name "${name}"`);
    return `<g id="prop-${name}">${icons[name].body}</g>`;
  });
  return `<defs>${definitions.join('')}</defs>`;
}
