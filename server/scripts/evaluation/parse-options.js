import { mkdir, readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { findStyle } from '../../src/catalog/styles.js';
import { findTemplate } from '../../src/catalog/templates.js';
import { PAGE_GRIDS } from '../../src/http/api-contract.js';
import { StartupError } from '../../src/infrastructure/startup-error.js';

const USAGE =
  'Usage: npm run evaluate --prefix server -- <photo directory> <output directory> ' +
  '[--style cartoon] [--template big-adventure] [--panels 4]';

const OPTIONS = {
  style: { type: 'string', default: 'cartoon' },
  template: { type: 'string', default: 'big-adventure' },
  panels: { type: 'string', default: '4' },
};

function throwUsageError(problem) {
  throw new StartupError(`${problem}\n${USAGE}`);
}

function readArguments(args) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    return throwUsageError(error.message);
  }
}

async function listPhotoPaths(photoDirectory) {
  const fileNames = await readdir(photoDirectory).catch((error) => throwUsageError(error.message));
  const photoNames = fileNames.filter((name) => /\.(jpe?g|png)$/i.test(name)).toSorted();
  if (photoNames.length === 0) throwUsageError(`${photoDirectory} has no JPEG or PNG file.`);
  return photoNames.map((name) => join(photoDirectory, name));
}

/** Validates the arguments, and creates the output directory, before any model request. */
export async function parseOptions(args, workingDirectory) {
  const { values, positionals } = readArguments(args);
  if (positionals.length !== 2) throwUsageError('Expected two directories.');
  if (!Object.hasOwn(PAGE_GRIDS, values.panels)) {
    throwUsageError(`--panels must be one of ${Object.keys(PAGE_GRIDS).join(', ')}.`);
  }
  const [photoDirectory, outputDirectory] = positionals.map((path) =>
    resolve(workingDirectory, path),
  );
  const options = {
    style: findStyle(values.style) ?? throwUsageError(`Unknown --style ${values.style}.`),
    template:
      findTemplate(values.template) ?? throwUsageError(`Unknown --template ${values.template}.`),
    panelCount: Number(values.panels),
    photoPaths: await listPhotoPaths(photoDirectory),
    outputDirectory,
  };
  await mkdir(join(outputDirectory, 'images'), { recursive: true });
  return options;
}
