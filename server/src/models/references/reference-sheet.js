import sharp from 'sharp';

const TILE_SIZE = 512;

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
  const tiles = await Promise.all(
    images.map((image) =>
      sharp(image)
        .resize(TILE_SIZE, TILE_SIZE, { fit: 'contain', background: 'white' })
        .png({ compressionLevel: 0 })
        .toBuffer(),
    ),
  );
  return sharp(tiles, { join: { across: getSheetColumnCount(tiles.length), background: 'white' } })
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer();
}
