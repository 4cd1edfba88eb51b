import { sendRequest } from './model-request.js';
import { getSettingAdvice } from './setting-advice.js';

const PROBE_TIMEOUT_MS = 5000;

/** Resolves to a sentence that names the setting to check, or to undefined. Runs no model. */
export async function findConnectionProblem(configuration) {
  try {
    const { status } = await sendRequest(
      { ...configuration, timeoutMs: PROBE_TIMEOUT_MS },
      { method: 'GET', path: '/models' },
    );
    // Some servers have no model list, so 404 and 405 are accepted for a URL that ends in /v1.
    const isListMissing = [404, 405].includes(status) && configuration.url.endsWith('/v1');
    if (status < 300 || isListMissing) return undefined;
    return `GET /models returned status ${status}. ${getSettingAdvice(configuration, status)}`;
  } catch (error) {
    return error.message;
  }
}

/** Logs an error for each server that cannot be used. It never rejects: a model may be loading. */
export async function checkModelServers({ configuration, logger }) {
  await Promise.all(
    [configuration.storyModel, configuration.imageModel].map(async (server) => {
      const problem = await findConnectionProblem(server);
      if (problem) logger.error(`A model server is not usable yet. ${problem}`);
    }),
  );
}
