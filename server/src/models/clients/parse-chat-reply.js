import { ModelRefusalError, ModelResponseError } from './model-errors.js';
import { parseJson } from '../../infrastructure/parse-json.js';

const MAX_REPORTED_ISSUES = 5;

/** Returns the JSON content of a chat completion, validated with the zod `schema`. */
export function parseChatReply(completion, schema) {
  const { message, finish_reason: finishReason } = completion.choices?.[0] ?? {};
  if (message?.refusal || finishReason === 'content_filter') {
    throw new ModelRefusalError('The story model refused the request');
  }
  if (finishReason !== 'stop' || typeof message?.content !== 'string') {
    throw new ModelResponseError(
      'The reply is incomplete: no content, or finish_reason is not stop',
    );
  }
  const content = parseJson(removeReasoningAndFence(message.content));
  if (content === undefined) throw new ModelResponseError('The reply is not valid JSON');

  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new ModelResponseError(`The reply does not match the schema: ${issues.join('; ')}`);
}

// Anchored at the start, so that a "</think>" inside a caption does not cut the JSON.
function removeReasoningAndFence(content) {
  return content
    .trim()
    .replace(/^(?![{`]).*<\/think>\s*/s, '')
    .replace(/^```(?:json)?|```$/g, '');
}
