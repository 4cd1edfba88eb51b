import sharp from 'sharp';
import { STYLES } from '../../../src/catalog/styles.js';
import { getSheetColumnCount } from '../../../src/models/references/reference-sheet.js';
import { SHOT_DIRECTIONS } from '../../../src/models/prompts/shot-types.js';
import { parseScene } from '../stories/scene-format.js';

/** Reads from an image prompt and its references what a real model would understand. */
export async function interpretPanelRequest({ prompt, images }) {
  const style = STYLES.find(({ artDirection }) => prompt.includes(artDirection)) ?? STYLES[0];
  const kinds = [...prompt.matchAll(/^- the (person|pet) from/gm)].map(([, kind]) => kind);
  const crops = await getCrops(images, kinds.length);
  return {
    ...parseScene(/^Scene: (.*)/m.exec(prompt)?.[1] ?? prompt),
    styleId: style.id,
    shotType: Object.keys(SHOT_DIRECTIONS).find((key) => prompt.includes(SHOT_DIRECTIONS[key])),
    subjects: kinds.map((kind, index) => ({ kind, crop: crops[index] })),
  };
}

async function getCrops(images, subjectCount) {
  if (subjectCount === 0 || images.length === subjectCount + 1) return images.slice(1);
  const photoTileCount = images.length === 1 ? 1 : 0;
  const tileCount = photoTileCount + subjectCount;
  const columnCount = getSheetColumnCount(tileCount);
  const sheet = images.at(-1);
  const sheetSize = await sharp(sheet).metadata();
  const width = sheetSize.width / columnCount;
  const height = sheetSize.height / Math.ceil(tileCount / columnCount);
  return Promise.all(
    Array.from({ length: subjectCount }, async (_, index) => {
      const tileIndex = photoTileCount + index;
      const left = (tileIndex % columnCount) * width;
      const top = Math.floor(tileIndex / columnCount) * height;
      const tile = await sharp(sheet).extract({ left, top, width, height }).toBuffer();
      return sharp(tile).trim({ background: 'white', threshold: 24 }).png().toBuffer();
    }),
  );
}
