import { join } from 'node:path';
import { parseSettings, readEnvironment } from '../src/infrastructure/configuration.js';
import { StartupError } from '../src/infrastructure/startup-error.js';
import { createImageModel } from '../src/models/clients/image-model.js';
import { getModelConfiguration, modelSettingsShape } from '../src/models/clients/model-settings.js';
import { createStoryModel } from '../src/models/clients/story-model.js';
import { createSubjectDetector } from '../src/photos/detection/subject-detector.js';
import { evaluatePhoto } from './evaluation/evaluate-photo.js';
import { parseOptions } from './evaluation/parse-options.js';
import { formatSummary } from './evaluation/summary.js';
import { CONTACT_SHEET_FILE_NAME, writeReport } from './evaluation/write-report.js';

async function evaluateLikeness() {
  // npm runs scripts in the package directory, and INIT_CWD is where the command was typed.
  const options = await parseOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const configuration = getModelConfiguration(parseSettings(modelSettingsShape, readEnvironment()));
  const services = {
    storyModel: createStoryModel(configuration.storyModel),
    imageModel: createImageModel(configuration.imageModel),
    subjectDetector: createSubjectDetector({ threadCount: 2 }),
  };

  const results = [];
  for (const photoPath of options.photoPaths) {
    const result = await evaluatePhoto(services, photoPath, options);
    console.log(`${result.fileName}: ${result.error ?? formatSummary(result.panels)}`);
    results.push(result);
    // A real run takes hours, so an interruption keeps the results so far.
    await writeReport(results, { ...options, configuration });
  }
  await services.subjectDetector.stopThreads();

  const panels = results.flatMap((result) => result.panels);
  console.log(`Total: ${formatSummary(panels)}`);
  console.log(`Contact sheet: ${join(options.outputDirectory, CONTACT_SHEET_FILE_NAME)}`);
  if (panels.length === 0) process.exitCode = 1;
}

try {
  await evaluateLikeness();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
