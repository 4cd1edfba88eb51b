import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export function findChromium() {
  const { CHROMIUM_PATH, PATH } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(
    `Chromium was not found ${CHROMIUM_PATH ? `at CHROMIUM_PATH=${CHROMIUM_PATH}` : 'on PATH'}. ` +
      'Install Chromium, or set CHROMIUM_PATH to the executable of Chromium or Chrome.',
  );
}

/** `hostMappings` has `[browserUrl, serverUrl]` pairs. No other host name resolves. */
export function createLaunchOptions(hostMappings) {
  const rules = hostMappings.map(
    ([browserUrl, serverUrl]) => `MAP ${new URL(browserUrl).host} ${new URL(serverUrl).host}`,
  );
  return {
    executablePath: findChromium(),
    args: [
      ...OFFLINE_FLAGS,
      '--disable-gpu',
      // Partial repaints vary the antialiasing of edges, so two screenshots would never be equal.
      '--disable-partial-raster',
      `--host-resolver-rules=${[...rules, 'MAP * ~NOTFOUND'].join(',')}`,
    ],
  };
}
