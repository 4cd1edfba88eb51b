import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { ApiError } from '../../src/http/api-error.js';
import { ModelError, ModelRefusalError } from '../../src/models/clients/model-errors.js';
import { getPanelAspectRatio } from '../../src/pages/page-layout.js';
import { applyCorrections } from '../../src/photos/corrections.js';
import { detectPhotoSubjects } from '../../src/photos/detect-photo-subjects.js';
import { assertAnySubject } from '../../src/photos/photo-errors.js';
import { prepareImages } from '../../src/photos/prepare-images.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { inspectPhoto } from '../../src/models/prompts/inspect-photo.js';
import { reviewPanel } from '../../src/models/prompts/review-panel.js';
import { writeScript } from '../../src/models/prompts/write-script.js';
import { MAX_PANEL_ATTEMPTS } from '../../src/comics/comic-status.js';

function getExpectedErrorMessage(error) {
  if (error instanceof ApiError || error instanceof ModelError) return error.message;
  throw error;
}

async function prepareReferences(services, imageBuffer) {
  const selection = applyCorrections(await detectPhotoSubjects(services, imageBuffer));
  assertAnySubject(selection.subjects);
  const { reference: photo, crops } = await prepareImages(imageBuffer, selection);
  const subjects = selection.subjects.map(({ kind }, index) => ({
    kind,
    photo,
    crop: crops[index],
  }));
  const inspection = await inspectPhoto(services.storyModel, { photo, subjects });
  if (!inspection.isSafe) throw new ModelRefusalError('The story model judged the photo unsafe');
  return {
    photo,
    subjects: subjects.map((subject, index) => ({ ...subject, ...inspection.subjects[index] })),
  };
}

async function runAttempt({ storyModel, imageModel }, request, saveImage) {
  try {
    const image = await drawPanel(imageModel, request);
    const review = await reviewPanel(storyModel, { ...request, image });
    if (!review.isSafe) return { isAcceptable: false, error: 'The review judged the panel unsafe' };
    return { ...review, imagePath: await saveImage(image) };
  } catch (error) {
    return { isAcceptable: false, error: getExpectedErrorMessage(error) };
  }
}

async function evaluatePanel(services, request, saveImage) {
  const startTime = performance.now();
  const attempts = [];
  while (attempts.length < MAX_PANEL_ATTEMPTS && !attempts.at(-1)?.isAcceptable) {
    attempts.push(await runAttempt(services, request, saveImage));
  }
  return { ...request.panel, attempts, seconds: (performance.now() - startTime) / 1000 };
}

/** Renders one photo as the server would. Resolves to its panels, or to the `error` that stopped it. */
export async function evaluatePhoto(services, photoPath, options) {
  const { style, template, panelCount, outputDirectory } = options;
  const fileName = basename(photoPath);
  let imageCount = 0;
  async function saveImage(image) {
    const imagePath = `images/${fileName}-${imageCount++}.jpg`;
    await writeFile(join(outputDirectory, imagePath), image);
    return imagePath;
  }

  try {
    const { photo, subjects } = await prepareReferences(services, await readFile(photoPath));
    const scriptOptions = { template, subjects, panelCount, captionLang: 'en' };
    const script = await writeScript(services.storyModel, scriptOptions);
    const imagePath = await saveImage(photo);
    const request = {
      style,
      subjects: subjects.map((subject, index) => ({ ...subject, outfit: script.outfits[index] })),
      aspectRatio: getPanelAspectRatio(panelCount),
    };
    const panels = [];
    for (const panel of script.panels) {
      panels.push(await evaluatePanel(services, { ...request, panel }, saveImage));
    }
    return {
      fileName,
      imagePath,
      descriptions: subjects.map(({ noun, description }) => `${noun}: ${description}`),
      panels,
    };
  } catch (error) {
    return { fileName, panels: [], error: getExpectedErrorMessage(error) };
  }
}
