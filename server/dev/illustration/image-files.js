import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

// Lossless fits only pixel art, which lossy encoding would blur.
const WEBP_OPTIONS = [
  { lossless: true, effort: 2 },
  ...[86, 78, 68, 56, 46, 36, 26, 16, 8].map((quality) => ({ quality, smartSubsample: true })),
];

async function encodeWebp(image, { path, size, maxByteCount }) {
  for (const options of WEBP_OPTIONS) {
    const webp = await sharp(image).resize({ height: size }).removeAlpha().webp(options).toBuffer();
    if (webp.length <= maxByteCount) return webp;
  }
  throw new Error(`${path} exceeds ${maxByteCount} bytes at every WebP quality`);
}

/** Writes through a rename, so that an interrupted run leaves the previous file intact. */
export async function replaceFile(path, content) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.tmp`, content);
  await rename(`${path}.tmp`, path);
}

/** Writes the encoded `image` as each of `files`, at the best quality within its `maxByteCount`. */
export async function writeWebpFiles(image, files, outputDirectory) {
  const contents = await Promise.all(files.map((file) => encodeWebp(image, file)));
  await Promise.all(
    files.map(({ path }, index) => replaceFile(join(outputDirectory, path), contents[index])),
  );
}
