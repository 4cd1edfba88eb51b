import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const TILE_SIZE = 512;
const MAX_COLUMN_COUNT = 4;

/** @param {'astronaut.jpg' | 'cat.jpg' | 'coffee.jpg' | 'drawn-couple.jpg'} name */
export function readFixture(name) {
  return readFile(new URL(`../fixtures/${name}`, import.meta.url));
}

/** Returns a JPEG of `personCount` astronauts, in rows of up to four. */
export function createGroupPhoto(personCount) {
  return createTiledPhoto(Array(personCount).fill('astronaut.jpg'));
}

/** Returns a JPEG with a person in its left half and a cat in its right half. */
export function createPersonAndPetPhoto() {
  return createTiledPhoto(['astronaut.jpg', 'cat.jpg']);
}

async function createTiledPhoto(fixtureNames) {
  const rowCount = Math.ceil(fixtureNames.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(fixtureNames.length / rowCount);
  const tiles = await Promise.all(
    fixtureNames.map(async (name, index) => ({
      input: await sharp(await readFixture(name))
        .resize(TILE_SIZE, TILE_SIZE)
        .toBuffer(),
      left: (index % columnCount) * TILE_SIZE,
      top: Math.floor(index / columnCount) * TILE_SIZE,
    })),
  );
  const size = { width: columnCount * TILE_SIZE, height: rowCount * TILE_SIZE };
  return sharp({ create: { ...size, channels: 3, background: 'gray' } })
    .composite(tiles)
    .jpeg({ quality: 90 })
    .toBuffer();
}
