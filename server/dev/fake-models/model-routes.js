import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import { createChatCompletion } from './chat-replies.js';
import { createPanelImage } from './image-replies.js';
import { parseChatRequest, parseImageRequest } from './parse-requests.js';

const ERROR_STATUSES = { unavailable: 503, 'server-error': 500, busy: 429 };

function createErrorReply(status, code) {
  return { status, body: { error: { code, message: 'A failure rule applied.' } } };
}

/** `receiveRequest(request)` returns the action of the failure rule that applies, if any. */
export function createModelRouter({
  painter,
  receiveRequest,
  waitForRelease,
  storyDelayMs,
  imageDelayMs,
}) {
  async function createChatReply(request, action) {
    return { body: await createChatCompletion(request, action, painter) };
  }

  async function createImageReply(request, action) {
    if (['refuse', 'unsafe'].includes(action)) return createErrorReply(400, 'moderation_blocked');
    if (action === 'no-image') return { body: { data: [] } };
    const image = await createPanelImage(request, action, painter);
    return { body: { data: [{ b64_json: image.toString('base64') }] } };
  }

  function createHandler(parseRequest, createReply, minDurationMs) {
    return async (httpRequest, response) => {
      const request = await parseRequest(httpRequest);
      const action = receiveRequest(request);
      if (action === 'hang') await waitForRelease(response);
      const pendingReply = ERROR_STATUSES[action]
        ? createErrorReply(ERROR_STATUSES[action], action)
        : createReply(request, action);
      const [{ status = 200, body }] = await Promise.all([pendingReply, sleep(minDurationMs)]);
      if (action === 'busy') response.set('Retry-After', '1');
      response.status(status).json(body);
    };
  }

  return Router()
    .post('/chat/completions', createHandler(parseChatRequest, createChatReply, storyDelayMs))
    .post('/images/edits', createHandler(parseImageRequest, createImageReply, imageDelayMs));
}
