import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { createRandom } from '../../illustration/random.js';
import { applyEffects, compositeImages, openImage } from '../../illustration/raster/image.js';
import { drawBackdrop, renderBackdrop } from '../../illustration/render-backdrop.js';
import { getArtStyle } from '../../illustration/styles/art-styles.js';
import { renderLayer } from '../../illustration/svg/render-layer.js';
import { CANVAS_SIZE, drawGroupAt, drawFlippedGroup } from '../../illustration/svg/shapes.js';
import { parseScene } from '../scene-format.js';
import { composePanel } from './compose-panel.js';
import { getHead, prepareHead } from './heads/head-cache.js';
import { drawBurst } from './scenery.js';
import { getShot } from './staging.js';

// Consecutive seeds would give the generator similar first values.
const hashSeed = (seed) => createHash('sha1').update(String(seed)).digest().readUInt16BE();

// The seed mirrors and pans the backdrop, so that a redraw looks different.
function frameBackdrop(parts, { width, height, shotType, random }) {
  const { zoom, roll = 0 } = getShot(shotType);
  const scale = zoom * random(1, 1.06);
  // A rolled backdrop needs spare margin to cover the corners.
  const margin = Math.abs(roll) * 10;
  const [slackX, slackY] = [width, height].map((side) =>
    Math.max(0, (CANVAS_SIZE * scale - side) / 2 - margin),
  );
  const verticalPosition = { 'low-angle': 0.8, medium: 0.1 }[shotType] ?? -0.8;
  const centered = drawGroupAt([-CANVAS_SIZE / 2, -CANVAS_SIZE / 2], parts);
  return drawGroupAt(
    [width / 2 + slackX * random(-1, 1), height / 2 + slackY * verticalPosition, scale, roll],
    random() < 0.5 ? drawFlippedGroup(centered) : centered,
  );
}

/** Runs in a worker thread, because segmentation and the style effects block for long. */
export async function paintPanel({ styleId, shotType, scene: sceneText, subjects, size, seed }) {
  const scene = parseScene(sceneText);
  const artStyle = getArtStyle(styleId);
  const unitSize = Math.max(size.width, size.height) / CANVAS_SIZE;
  const [width, height] = [size.width / unitSize, size.height / unitSize];
  const stage = { width, height, shotType, random: createRandom(hashSeed(seed)) };
  const frame = { ...size, viewBox: [0, 0, width, height] };

  const subjectsWithHeads = await Promise.all(
    subjects.map(async (subject) => ({ ...subject, head: await getHead(subject, styleId) })),
  );
  const { effectParts, figureParts, headBoxes } = composePanel(scene, subjectsWithHeads, stage);
  const isBurst = shotType === 'close-up' || scene.backdrop === 'burst';
  const backdropParts = isBurst ? drawBurst(hashSeed(seed)) : drawBackdrop(scene.backdrop);
  const [backdrop, figures] = await Promise.all([
    renderBackdrop([frameBackdrop(backdropParts, stage), effectParts], artStyle, frame),
    // Blurring each shape's shadow would take several seconds.
    renderLayer(figureParts, { ...artStyle.figure, softness: 0 }, frame).then((layer) =>
      applyEffects(layer, artStyle.figureEffects),
    ),
  ]);
  const panel = await applyEffects(await compositeImages(backdrop, figures), artStyle.printEffects);
  const image = await openImage(panel).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
  return { image, headBoxes };
}

export async function prepareHeads(subjects) {
  await Promise.all(subjects.map(prepareHead));
}

/** A thread's first panel also compiles both networks and loads the props, which takes seconds. */
async function warmUpThread() {
  const size = { width: 256, height: 256 };
  const crop = await sharp({ create: { ...size, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
  const subjects = [{ kind: 'person', crop }];
  await paintPanel({
    styleId: 'cartoon',
    scene: 'Subject 1 holds a cake.',
    subjects,
    size,
    seed: 0,
  });
}

await warmUpThread();
