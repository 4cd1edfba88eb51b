import { once } from 'node:events';
import express from 'express';
import { createFailureRules } from './failure-rules.js';
import { createHangingRequests } from './hanging-requests.js';
import { createModelRouter } from './model-routes.js';
import { createIllustratedPainter } from './painting/illustrated-painter.js';
import { createPlainPainter } from './painting/plain-painter.js';

const MAX_RECORDED_REQUESTS = 300;

/**
 * Serves the story model's and the image model's routes on the loopback interface. The delays are
 * minimum durations. `requests` holds the latest parsed requests (parse-requests.js), oldest first.
 */
export async function startFakeModelServer({
  port = 0,
  isIllustrated = false,
  storyDelayMs = isIllustrated ? 300 : 0,
  imageDelayMs = isIllustrated ? 1200 : 0,
} = {}) {
  const painter = isIllustrated ? createIllustratedPainter() : createPlainPainter();
  const { addRule, clearRules, takeAction } = createFailureRules();
  const { waitForRelease, releaseOldestRequest } = createHangingRequests();
  const requests = [];

  function receiveRequest(request) {
    if (requests.push(request) > MAX_RECORDED_REQUESTS) requests.shift();
    return takeAction(request.task);
  }

  function resetState() {
    clearRules();
    requests.length = 0;
  }

  const server = express()
    .set('etag', false)
    .use(express.raw({ type: () => true, limit: '30mb' }))
    .use(
      '/v1',
      createModelRouter({ painter, receiveRequest, waitForRelease, storyDelayMs, imageDelayMs }),
    )
    .use('/control/rules', createControlRouter(addRule, resetState))
    .post('/control/releases', (request, response) =>
      response.sendStatus(releaseOldestRequest() ? 204 : 409),
    )
    .listen(port, '127.0.0.1');
  await once(server, 'listening');

  async function closeServer() {
    server.close();
    server.closeAllConnections();
    await Promise.all([once(server, 'close'), painter.closePainter()]);
  }

  const url = `http://127.0.0.1:${server.address().port}/v1`;
  return { url, requests, addRule, resetState, releaseOldestRequest, closeServer };
}

function createControlRouter(addRule, resetState) {
  return express
    .Router()
    .post('/', (request, response) => {
      try {
        addRule(JSON.parse(request.body));
        response.sendStatus(204);
      } catch (error) {
        response.status(400).json({ error: { code: 'invalid_rule', message: error.message } });
      }
    })
    .delete('/', (request, response) => {
      resetState();
      response.sendStatus(204);
    });
}
