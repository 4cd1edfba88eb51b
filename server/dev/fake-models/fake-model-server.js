import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { createChatCompletion } from './chat-replies.js';
import { createFailureRules } from './failure-rules.js';
import { parseChatRequest, parseImageRequest } from './parse-requests.js';
import { createPlainPainter } from './plain-painter.js';

const MAX_RECORDED_REQUESTS = 300;

/**
 * Serves the story model's and the image model's routes on the loopback interface.
 * `requests` holds the latest parsed requests (see parse-requests.js), oldest first.
 */
export async function startFakeModelServer(options = {}) {
  const { port = 0, storyDelayMs = 0, imageDelayMs = 0 } = options;
  const painter = createPlainPainter();
  const rules = createFailureRules();
  const requests = [];

  function reset() {
    rules.clearRules();
    requests.length = 0;
  }

  function createHandler({ parseRequest, delayMs, sendReply }) {
    return async (httpRequest, response) => {
      const request = await parseRequest(httpRequest);
      if (requests.push(request) > MAX_RECORDED_REQUESTS) requests.shift();
      const action = rules.takeAction(request.task);
      if (action === 'hang') return;
      await delay(delayMs);
      if (action === 'unavailable') sendError(response, 503, 'overloaded');
      else await sendReply(response, request, action);
    };
  }

  async function sendImage(response, request, action) {
    if (action === 'refuse' || action === 'unsafe') {
      return sendError(response, 400, 'moderation_blocked');
    }
    if (action === 'no-image') return response.json({ data: [] });
    const image = await painter.paintPanel(request);
    return response.json({ data: [{ b64_json: image.toString('base64') }] });
  }

  const server = express()
    .set('etag', false)
    .use(express.raw({ type: () => true, limit: '30mb' }))
    .post(
      '/v1/chat/completions',
      createHandler({ parseRequest: parseChatRequest, delayMs: storyDelayMs, sendReply: sendChat }),
    )
    .post(
      '/v1/images/edits',
      createHandler({
        parseRequest: parseImageRequest,
        delayMs: imageDelayMs,
        sendReply: sendImage,
      }),
    )
    .use(['/control/rules', '/v1/control/rules'], createControlRouter(rules.addRule, reset))
    .listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    addRule: rules.addRule,
    reset,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createControlRouter(addRule, reset) {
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
      reset();
      response.sendStatus(204);
    });
}

function sendChat(response, request, action) {
  response.json(createChatCompletion(request, action));
}

function sendError(response, status, code) {
  response.status(status).json({ error: { code, message: 'A failure rule applied.' } });
}
