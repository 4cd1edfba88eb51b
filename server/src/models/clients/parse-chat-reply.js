import { attempt } from 'es-toolkit';
import { jsonrepair } from 'jsonrepair';
import { parseJson } from '../../infrastructure/parse-json.js';
import { ModelRefusalError, ModelResponseError } from './model-errors.js';

const MAX_REPORTED_ISSUES = 5;

/** Returns the JSON content of a chat completion, validated with the zod `schema`. */
export function parseChatReply(completion, schema) {
  const createError = (message) =>
    new ModelResponseError(message, { responseText: JSON.stringify(completion) });

  const { message, finish_reason: finishReason } = completion.choices?.[0] ?? {};
  if (message?.refusal || finishReason === 'content_filter') {
    throw new ModelRefusalError('The story model refused the request');
  }
  if (finishReason === 'length') {
    throw createError(
      'The reply reached the token limit, which thinking uses up unless STORY_MODEL_PRESET turns it off',
    );
  }
  if (finishReason !== 'stop' || typeof message?.content !== 'string') {
    throw createError('The reply is incomplete: no content, or finish_reason is not stop');
  }
  const content = parseJsonObject(message.content);
  if (!content) throw createError('The reply is not valid JSON');

  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw createError(`The reply does not match the schema: ${issues.join('; ')}`);
}

// Not every server enforces the schema, so reasoning, prose or a code fence can surround the object.
function parseJsonObject(content) {
  // Anchored at the start, so that a "</think>" inside a caption does not cut the JSON.
  const answer = content.trim().replace(/^(?![{`]).*<\/think>/s, '');
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  // jsonrepair can reject valid JSON that has an unmatched bracket inside a string.
  return parseJson(json) ?? attempt(() => JSON.parse(jsonrepair(json)))[1];
}
