import { escapeRegExp } from 'es-toolkit';
import sharp from 'sharp';
import { STYLES } from '../../src/catalog/styles.js';
import { OWN_OUTFIT, PET_RULE } from '../../src/models/prompts/panel-prompt.js';
import { getSubjectId } from '../../src/models/prompts/scene-text.js';
import { SHOT_DIRECTIONS } from '../../src/models/prompts/shot-types.js';
import { getSheetColumnCount } from '../../src/models/references/reference-sheet.js';

const CHARACTER_PATTERN =
  /^- [^,]+, (?<mention>the (?<noun>.+?) from \D*(?<imageNumber>\d+)[^:]*): (?<notes>.*) Outfit: (?<outfit>.*)$/gm;

/**
 * Reads from an image request what a real model would understand. `subjects` run from left to
 * right, and "Subject N" in `scene` is the Nth of them.
 */
export async function interpretPanelRequest({ prompt, images, size, seed }) {
  const style = STYLES.find(({ artDirection }) => prompt.includes(artDirection)) ?? STYLES[0];
  const characters = Array.from(prompt.matchAll(CHARACTER_PATTERN), ({ groups }) => groups);
  const subjects = await Promise.all(
    characters.map(async (character) => ({
      kind: character.notes.endsWith(PET_RULE) ? 'pet' : 'person',
      noun: character.noun,
      outfit: character.outfit === OWN_OUTFIT ? '' : character.outfit,
      crop: await getCrop(character, characters, images),
    })),
  );
  return {
    styleId: style.id,
    shotType: Object.keys(SHOT_DIRECTIONS).find((key) => prompt.includes(SHOT_DIRECTIONS[key])),
    scene: restoreSubjectIds(/^Scene: (.*)/m.exec(prompt)?.[1] ?? prompt, characters),
    subjects,
    size,
    seed,
  };
}

function restoreSubjectIds(scene, characters) {
  return characters.reduce(
    (text, { mention }, index) =>
      text.replace(new RegExp(escapeRegExp(mention), 'g'), getSubjectId(index)),
    scene,
  );
}

async function getCrop(character, characters, images) {
  const image = images[character.imageNumber - 1];
  const tiles = characters.filter(({ imageNumber }) => imageNumber === character.imageNumber);
  // A single reference has the photo as its last tile.
  const tileCount = tiles.length + (images.length === 1 ? 1 : 0);
  if (tileCount === 1) return image;

  const columnCount = getSheetColumnCount(tileCount);
  const tileIndex = tiles.indexOf(character);
  const tileSize = (await sharp(image).metadata()).width / columnCount;
  const left = (tileIndex % columnCount) * tileSize;
  const top = Math.floor(tileIndex / columnCount) * tileSize;
  const tile = await sharp(image)
    .extract({ left, top, width: tileSize, height: tileSize })
    .toBuffer();
  return sharp(tile).trim({ background: 'white', threshold: 24 }).jpeg({ quality: 95 }).toBuffer();
}
