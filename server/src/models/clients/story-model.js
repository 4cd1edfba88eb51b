import { postChatRequest } from './chat-request.js';
import { ModelResponseError } from './model-errors.js';
import { parseChatReply } from './parse-chat-reply.js';
import { createRequestQueue } from './request-queue.js';

/** Client for an OpenAI-compatible chat completions server whose model reads images. */
export function createStoryModel(configuration) {
  const { runRequest } = createRequestQueue(configuration.concurrency);
  return {
    /** @param {import('./chat-request.js').StoryPrompt} prompt */
    requestJson: (prompt) => runRequest(() => requestValidReply(configuration, prompt), prompt),
  };
}

async function requestValidReply(configuration, { attemptCount = 1, ...prompt }) {
  let instructions = prompt.instructions;
  for (let attempt = 1; ; attempt += 1) {
    const completion = await postChatRequest(configuration, { ...prompt, instructions });
    try {
      return parseChatReply(completion, prompt.schema);
    } catch (error) {
      if (attempt === attemptCount || !(error instanceof ModelResponseError)) throw error;
      instructions = `${prompt.instructions}\n\nYour previous reply was rejected. ${error.message}`;
    }
  }
}
