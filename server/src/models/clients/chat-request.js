import { omit } from 'es-toolkit';
import { z } from 'zod';
import { buildRequestFields, postModelRequest } from './model-request.js';

/**
 * @typedef {object} StoryPrompt
 * @property {string} name schema name
 * @property {string} instructions system message; never contains user text
 * @property {object} input sent as JSON in the user message, so that user text is quoted data
 * @property {{ label: string, image: Buffer }[]} [references] JPEG images for comparison
 * @property {{ label: string, image: Buffer }} [judgedImage] the JPEG image that gets the verdict
 * @property {z.ZodType} schema constrains the decoding and validates the reply
 * @property {number} temperature
 * @property {number} maxTokens
 * @property {number} [priority] one of REQUEST_PRIORITIES; `writing` by default
 * @property {number} [attemptCount] requests to make until a reply is valid; 1 by default
 * @property {AbortSignal} [signal]
 * @property {() => unknown} [onBusy]
 */

/** Sends one StoryPrompt and resolves to the chat completion. */
export function postChatRequest(configuration, prompt) {
  const { name, instructions, schema, signal, onBusy } = prompt;
  const fields = buildRequestFields(configuration, {
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: buildContentParts(prompt) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name, strict: true, schema: omit(z.toJSONSchema(schema), ['$schema']) },
    },
    temperature: prompt.temperature,
    [configuration.tokenLimitField]: prompt.maxTokens + configuration.reasoningTokenCount,
    reasoning_effort: 'none',
    stream: false,
  });
  return postModelRequest(configuration, {
    path: '/chat/completions',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(fields),
    signal,
    onBusy,
  });
}

// Ollama silently drops the first parts of a request that exceeds its context, and always keeps the
// last. With the judged image last, no verdict is given for an image that the model did not get.
function buildContentParts({ input, references = [], judgedImage }) {
  return [
    ...references.flatMap(buildImageParts),
    { type: 'text', text: formatInput(input) },
    ...(judgedImage ? buildImageParts(judgedImage) : []),
  ];
}

function buildImageParts({ label, image }) {
  return [
    { type: 'text', text: `${label}:` },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` } },
  ];
}

// Servers read text such as <|im_end|>, <__media__>, [INST] or [img-0] as a control token, even
// inside a JSON string. A JSON escape of the bracket keeps the value and breaks the token.
function formatInput(input) {
  return JSON.stringify(input).replace(/"(?:[^"\\]|\\.)*"/g, (literal) =>
    literal.replace(/[<[](?=[|｜/_a-z])/gi, (bracket) => (bracket === '<' ? '\\u003c' : '\\u005b')),
  );
}
