import sharp from 'sharp';

// Text encoders see a reference at about this size, so larger tiles add nothing.
const TILE_SIZE = 384;

/** Up to three tiles make one row; more make two rows. */
export function getSheetColumnCount(tileCount) {
  return tileCount <= 3 ? tileCount : Math.ceil(tileCount / 2);
}

/** The position of a tile in words, such as "left" or "bottom middle". */
export function getTilePosition(tileIndex, tileCount) {
  const columnCount = getSheetColumnCount(tileCount);
  const innerColumns = { 2: [], 3: ['middle'], 4: ['middle left', 'middle right'] }[columnCount];
  const column = ['left', ...innerColumns, 'right'][tileIndex % columnCount];
  if (tileCount === columnCount) return column;
  return `${tileIndex < columnCount ? 'top' : 'bottom'} ${column}`;
}

/** Combines 2 to 7 images into one JPEG grid, with no labels that the model could copy. */
export async function createReferenceSheet(images) {
  const columnCount = getSheetColumnCount(images.length);
  const tile = { width: TILE_SIZE, height: TILE_SIZE, channels: 3 };
  const tiles = await Promise.all(
    images.map(async (image, index) => ({
      input: await sharp(image)
        .resize(TILE_SIZE, TILE_SIZE, { fit: 'contain', background: 'white' })
        .raw()
        .toBuffer(),
      raw: tile,
      left: (index % columnCount) * TILE_SIZE,
      top: Math.floor(index / columnCount) * TILE_SIZE,
    })),
  );
  const width = columnCount * TILE_SIZE;
  const height = Math.ceil(images.length / columnCount) * TILE_SIZE;
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(tiles)
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer();
}
