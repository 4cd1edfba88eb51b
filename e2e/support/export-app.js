import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { findChromium } from './browser-options.js';
import { APP_DIRECTORY, resolveProjectPath } from './locations.js';

/** Exports the dev entry in development mode, in which React reports its warnings. */
export default async function exportApp() {
  // Fails before the slow export.
  findChromium();

  console.log('Exporting the app for the browser...');
  const { EXPO_PUBLIC_API_URL, ...environment } = process.env;
  const options = ['--platform', 'web', '--dev', '--no-minify', '--output-dir', APP_DIRECTORY];
  await promisify(execFile)(
    process.execPath,
    [resolveProjectPath('node_modules/expo/bin/cli'), 'export', ...options, 'dev'],
    {
      cwd: resolveProjectPath('.'),
      env: { ...environment, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}
