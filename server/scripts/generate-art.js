// Usage: npm run art:generate [-- <template or style id>...]
// Without ids it writes all catalog art, the brand images and the art that the app bundles.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { BRAND_IMAGES, renderBrandImage } from '../dev/illustration/brand-images.js';
import { CATALOG_DIRECTORY, listCatalogImages } from '../dev/illustration/catalog-images.js';
import { replaceFile, writeWebpFiles } from '../dev/illustration/image-files.js';
import { letterSample, listSceneHeads } from '../dev/illustration/letter-sample.js';
import { renderScene } from '../dev/illustration/render-scene.js';
import { APP_SCENES } from '../dev/illustration/scenes/app-scenes.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const APP_IMAGE_MAX_BYTE_COUNT = 80_000;

async function writeScene(catalogImage, outputDirectory) {
  const { scene, styleId, files } = catalogImage;
  const art = await renderScene(scene, styleId, files[0].size);
  const image = await letterSample(art, catalogImage, listSceneHeads(scene));
  await writeWebpFiles(image, files, outputDirectory);
  console.log(`Wrote ${files.map(({ path }) => path).join(', ')}`);
}

async function writeAppImages() {
  for (const image of BRAND_IMAGES) {
    await replaceFile(join(ROOT_DIRECTORY, image.path), await renderBrandImage(image));
  }
  for (const [name, { styleId, size, ...scene }] of Object.entries(APP_SCENES)) {
    const files = [
      { path: `src/assets/${name}.webp`, size, maxByteCount: APP_IMAGE_MAX_BYTE_COUNT },
    ];
    await writeScene({ scene, styleId, files }, ROOT_DIRECTORY);
  }
}

const ids = process.argv.slice(2);
if (ids.length === 0) await writeAppImages();
for (const image of listCatalogImages(ids)) await writeScene(image, CATALOG_DIRECTORY);
