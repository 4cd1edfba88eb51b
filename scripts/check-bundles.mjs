// Exports the iOS and Android release bundles, and fails when one holds development code or is
// over the size budget.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;
// A source map's paths start with a slash and are relative to the project root.
const RELEASE_ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|server|test|e2e)\//;

function exportBundles(options) {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const args = ['export', ...platformOptions, ...options, '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('expo', args, { stdio: 'inherit' });
}

async function findBundleFile(platform, extension) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith(extension));
  return join(directory, fileName);
}

async function checkSources(platform) {
  const { sources } = JSON.parse(await readFile(await findBundleFile(platform, '.map'), 'utf8'));
  if (!sources.includes(RELEASE_ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${RELEASE_ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
}

async function checkSize(platform) {
  const { size } = await stat(await findBundleFile(platform, '.hbc'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
}

exportBundles(['--source-maps']);
for (const platform of PLATFORMS) await checkSources(platform);

// Without a source map the bytecode keeps its debug information, so this export is the larger one.
exportBundles([]);
for (const platform of PLATFORMS) await checkSize(platform);
