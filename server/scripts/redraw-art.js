// Usage: npm run art:redraw [-- [--output-directory <path>] <template or style id>...]
// Redraws the catalog's sample panels through the image model at IMAGE_MODEL_URL.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { omit } from 'es-toolkit';

import { CATALOG_DIRECTORY } from '../dev/illustration/catalog-images.js';
import { redrawSamples } from '../dev/illustration/redraw-samples.js';
import { parseSettings, readEnvironment } from '../src/infrastructure/configuration.js';
import { createImageModel } from '../src/models/clients/image-model.js';
import { getModelConfiguration, modelSettingsShape } from '../src/models/clients/model-settings.js';

async function redrawArt() {
  const { values, positionals: ids } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string', default: CATALOG_DIRECTORY } },
  });
  // npm runs scripts in the package directory, and INIT_CWD is where the command was typed.
  const outputDirectory = resolve(process.env.INIT_CWD ?? '.', values['output-directory']);
  const settings = parseSettings(omit(modelSettingsShape, ['STORY_MODEL_URL']), readEnvironment());
  const imageModel = createImageModel(getModelConfiguration(settings).imageModel);
  for await (const id of redrawSamples(imageModel, { ids, outputDirectory })) {
    console.log(`Redrew the samples of ${id}`);
  }
}

try {
  await redrawArt();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
