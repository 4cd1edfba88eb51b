import { groupBy, sortBy } from 'es-toolkit';
import sharp from 'sharp';

import { findStyle } from '../../src/catalog/styles.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { createSubjectDetector } from '../../src/photos/detection/subject-detector.js';
import { listCatalogImages } from './catalog-images.js';
import { writeWebpFiles } from './image-files.js';
import { letterSample, listSceneFigures } from './letter-sample.js';
import { openImage } from './raster/image.js';
import { renderScene } from './render-scene.js';
import { getArtStyle } from './styles/art-styles.js';
import { WHITE } from './svg/color.js';
import { renderLayer } from './svg/render-layer.js';
import { drawGroupAt } from './svg/shapes.js';

// The plainest style, so that the prompt and not the reference decides the look.
const REFERENCE_STYLE_ID = 'cartoon';
const REFERENCE_SIZE = 768;

async function createSubject({ subject, draw }, photo) {
  const { figure } = getArtStyle(REFERENCE_STYLE_ID);
  const frame = { width: REFERENCE_SIZE, height: REFERENCE_SIZE };
  const portrait = await renderLayer(drawGroupAt([500, 440, 1.7], draw(figure)), figure, frame);
  const crop = await openImage(portrait).flatten({ background: WHITE }).jpeg().toBuffer();
  return { ...subject, crop, photo };
}

async function drawSample(imageModel, { scene, styleId, description }) {
  const photo = await sharp(await renderScene(scene, REFERENCE_STYLE_ID, REFERENCE_SIZE))
    .jpeg()
    .toBuffer();
  const subjects = await Promise.all(
    listSceneFigures(scene).map((figure) => createSubject(figure, photo)),
  );
  const panel = { scene: description, shotType: 'medium', subjectIndexes: [...subjects.keys()] };
  return drawPanel(imageModel, {
    panel,
    style: findStyle(styleId),
    subjects,
    aspectRatio: 1,
  });
}

// The model draws the subjects left to right, so faces tell who is who only when all are found.
async function findHeads(detector, image, scene) {
  const boxes = sortBy(await detector.detectDrawnFaces(image), ['x']);
  const areAllFound = boxes.length === listSceneFigures(scene).length;
  return boxes.map((box, index) => ({ subjectIndex: areAllFound ? index : null, box }));
}

/**
 * Redraws the samples of `ids` (all when empty) and yields each finished id. The samples of one id
 * are written only after the model drew them all, so a failure never mixes two looks in a story.
 */
export async function* redrawSamples(imageModel, { ids, outputDirectory }) {
  const allSamples = listCatalogImages(ids).filter(({ description }) => description);
  const detector = createSubjectDetector({ threadCount: 1, acceptsPhotos: false });
  try {
    for (const [id, samples] of Object.entries(groupBy(allSamples, (sample) => sample.id))) {
      const drawings = [];
      for (const sample of samples) {
        const art = await drawSample(imageModel, sample);
        const image = await letterSample(art, sample, await findHeads(detector, art, sample.scene));
        drawings.push({ image, files: sample.files });
      }
      for (const { image, files } of drawings) await writeWebpFiles(image, files, outputDirectory);
      yield id;
    }
  } finally {
    await detector.stopThreads();
  }
}
