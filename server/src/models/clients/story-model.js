import { omit } from 'es-toolkit';
import { z } from 'zod';
import { ModelResponseError } from './model-errors.js';
import { buildRequestFields, postModelRequest } from './model-request.js';
import { parseChatReply } from './parse-chat-reply.js';

/**
 * @typedef {object} StoryPrompt
 * @property {string} name schema name
 * @property {string} instructions system message; never contains user text
 * @property {object} input sent as JSON in the user message, so that user text is quoted data
 * @property {Buffer[]} [images] JPEG images, in the order that the instructions refer to
 * @property {z.ZodType} schema constrains the decoding and validates the reply
 * @property {number} temperature
 * @property {number} maxTokens
 * @property {number} [attemptCount] requests to make until a reply is valid; 1 by default
 * @property {AbortSignal} [signal]
 */

/** Client for an OpenAI-compatible chat completions server whose model reads images. */
export function createStoryModel(configuration) {
  return {
    /** @param {StoryPrompt} prompt */
    requestJson: (prompt) => requestValidReply(configuration, prompt),
  };
}

async function requestValidReply(configuration, { attemptCount = 1, ...prompt }) {
  const completion = await postModelRequest(configuration, {
    path: '/chat/completions',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(buildRequestFields(configuration, buildChatFields(prompt))),
    signal: prompt.signal,
  });
  try {
    return parseChatReply(completion, prompt.schema);
  } catch (error) {
    if (attemptCount === 1 || !(error instanceof ModelResponseError)) throw error;
    return requestValidReply(configuration, {
      ...prompt,
      attemptCount: attemptCount - 1,
      correction: `\n\nYour previous reply was rejected. ${error.message}`,
    });
  }
}

function buildChatFields(prompt) {
  const { name, instructions, correction = '', input, images = [], schema } = prompt;
  const imageParts = images.map((image) => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  }));
  return {
    messages: [
      { role: 'system', content: instructions + correction },
      { role: 'user', content: [...imageParts, { type: 'text', text: formatInput(input) }] },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name, strict: true, schema: omit(z.toJSONSchema(schema), ['$schema']) },
    },
    temperature: prompt.temperature,
    max_tokens: prompt.maxTokens,
    reasoning_effort: 'none',
    stream: false,
  };
}

// Tokenizers read text such as <|im_end|> or </s> as a control token, even inside a JSON string.
function formatInput(input) {
  return JSON.stringify(input).replace(/<(?=[|｜/a-z])/gi, '\\u003c');
}
