import { setTimeout as delay } from 'node:timers/promises';
import { Router } from 'express';
import { createChatCompletion } from './chat-replies.js';
import { parseChatRequest, parseImageRequest } from './parse-requests.js';

const ERROR_STATUSES = { unavailable: 503, 'server-error': 500 };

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
  function createChatReply(request, action) {
    return { body: createChatCompletion(request, action) };
  }

  async function createImageReply(request, action) {
    if (['refuse', 'unsafe'].includes(action)) return createErrorReply(400, 'moderation_blocked');
    if (action === 'no-image') return { body: { data: [] } };
    const image = await painter.paintPanel(request);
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
      const [{ status = 200, body }] = await Promise.all([pendingReply, delay(minDurationMs)]);
      response.status(status).json(body);
    };
  }

  return Router()
    .post('/chat/completions', createHandler(parseChatRequest, createChatReply, storyDelayMs))
    .post('/images/edits', createHandler(parseImageRequest, createImageReply, imageDelayMs));
}
