import sharp from 'sharp';

const MAX_TILE_SIZE = 512;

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

/** Reduces the photo to the size of a crop, because the largest tile sets the size of every cell. */
export function createPhotoTile(photo) {
  return sharp(photo)
    .resize(MAX_TILE_SIZE, MAX_TILE_SIZE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}

/** Combines 2 to 7 images into one JPEG grid, with no labels that the model could copy. */
export function createReferenceSheet(tiles) {
  const across = getSheetColumnCount(tiles.length);
  return sharp(tiles, { join: { across, background: 'white', halign: 'centre', valign: 'centre' } })
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer();
}
