// Usage: npm sendRequests check:models
// Sends each kind of request to the configured model servers, with bundled samples only.
import { parseSettings, readEnvironment } from '../src/infrastructure/configuration.js';
import { StartupError } from '../src/infrastructure/startup-error.js';
import { ModelError } from '../src/models/clients/model-errors.js';
import { getModelConfiguration, modelSettingsShape } from '../src/models/clients/model-settings.js';
import { listChecks } from './model-check/checks.js';

async function runCheck(sendRequests) {
  try {
    const warning = await sendRequests();
    return warning ? { outcome: 'WARN', details: [warning] } : { outcome: 'PASS', details: [] };
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    // No request holds a user's data, so the response body can be shown in full.
    const responseText = error.getResponseText();
    const answer = responseText ? [`The server answered: ${responseText.trim()}`] : [];
    return { outcome: 'FAIL', details: [error.message, ...answer] };
  }
}

async function checkModels() {
  const configuration = getModelConfiguration(parseSettings(modelSettingsShape, readEnvironment()));
  let failureCount = 0;
  for (const { name, sendRequests } of listChecks(configuration)) {
    const startTime = performance.now();
    const { outcome, details } = await runCheck(sendRequests);
    const seconds = (performance.now() - startTime) / 1000;
    console.log(`${outcome}  ${name} (${seconds.toFixed(1)} s)`);
    for (const line of details) console.log(`      ${line}`);
    if (outcome === 'FAIL') failureCount += 1;
  }
  console.log(failureCount === 0 ? 'No check failed.' : `Failed checks: ${failureCount}.`);
  if (failureCount > 0) process.exitCode = 1;
}

try {
  await checkModels();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
