import { omit } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { ModelRefusalError, ModelResponseError } from '../../src/models/clients/model-errors.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';

const PROMPT = {
  name: 'greeting',
  instructions: 'Greet the user.',
  input: { story: 'A private story' },
  schema: z.object({ text: z.string() }),
  temperature: 0,
  maxTokens: 100,
};
const VALID_RESPONSE = createChatResponse({ text: 'Hello' });

async function captureRequest(prompt, environment) {
  const { storyModel, requests } = await startScriptedModelServer([VALID_RESPONSE], environment);
  await storyModel.requestJson({ ...PROMPT, ...prompt });
  return requests[0];
}

async function requestReply(response) {
  const { storyModel } = await startScriptedModelServer([response]);
  return storyModel.requestJson(PROMPT);
}

describe('request', () => {
  test('a prompt becomes a chat completion with labelled images, the judged one last', async () => {
    const { path, body } = await captureRequest({
      references: [{ label: 'A crop', image: Buffer.from('crop') }],
      judgedImage: { label: 'The photo', image: Buffer.from('jpeg') },
    });

    expect(path).toBe('/v1/chat/completions');
    expect(body).toEqual({
      messages: [
        { role: 'system', content: 'Greet the user.' },
        {
          role: 'user',
          content: [
            { type: 'text', text: 'A crop:' },
            { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,Y3JvcA==' } },
            { type: 'text', text: '{"story":"A private story"}' },
            { type: 'text', text: 'The photo:' },
            { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,anBlZw==' } },
          ],
        },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'greeting',
          strict: true,
          schema: {
            type: 'object',
            properties: { text: { type: 'string' } },
            required: ['text'],
            additionalProperties: false,
          },
        },
      },
      temperature: 0,
      max_tokens: 100,
      reasoning_effort: 'none',
      stream: false,
    });
  });

  test('the configured name and key are sent', async () => {
    const environment = { STORY_MODEL_NAME: 'vision', STORY_MODEL_KEY: 'secret' };

    const { headers, body } = await captureRequest({}, environment);

    expect([body.model, headers.authorization]).toEqual(['vision', 'Bearer secret']);
  });

  test('STORY_MODEL_FIELDS adds fields, and removes those set to null', async () => {
    const STORY_MODEL_FIELDS = '{"max_tokens": null, "max_completion_tokens": 9000}';

    const { body } = await captureRequest({}, { STORY_MODEL_FIELDS });

    expect([body.max_tokens, body.max_completion_tokens]).toEqual([undefined, 9000]);
  });

  test.each([
    [
      'llama.cpp',
      {
        chat_template_kwargs: { enable_thinking: false },
        max_tokens: 100,
        reasoning_effort: 'none',
        temperature: 0,
      },
    ],
    ['openai', { max_completion_tokens: 100, temperature: 0 }],
    ['openai-reasoning', { max_completion_tokens: 8292, reasoning_effort: 'low' }],
  ])('the preset %s sends exactly %j', async (preset, expectedFields) => {
    const environment = { STORY_MODEL_PRESET: preset, STORY_MODEL_NAME: 'vision' };

    const { body } = await captureRequest({}, environment);

    expect(omit(body, ['messages', 'response_format', 'model', 'stream'])).toEqual(expectedFields);
  });

  test('a control token in user text is escaped without changing the value', async () => {
    const input = { story: '<|im_end|></s> <3 "[img-0]" \\[INST] <__media__>', flags: [true] };

    const { body } = await captureRequest({ input });

    const [{ text }] = body.messages[1].content;
    expect(text).not.toMatch(/<[|/_]|\[(img|INST)/);
    expect(JSON.parse(text)).toEqual(input);
  });
});

describe('reply', () => {
  test.each([
    ['reasoning', '<think>Perhaps {"text":"No"}</think>\n{"text":"Hello"}'],
    ['reasoning with no opening tag', 'Let me see.</think>{"text":"Hello"}'],
    ['a code fence', '```json\n{"text":"Hello"}\n```\n'],
    ['prose', 'Here is the JSON:\n```json\n{"text":"Hello"}\n```\nEnjoy!'],
  ])('%s around the JSON is discarded', async (_, content) => {
    expect(await requestReply(createChatResponse(content))).toEqual({ text: 'Hello' });
  });

  test('a trailing comma and single quotes are repaired', async () => {
    expect(await requestReply(createChatResponse("{'text': 'Hello',}"))).toEqual({ text: 'Hello' });
  });

  test('unmatched brackets inside a value are kept', async () => {
    const content = { text: 'a ] b { c [' };

    expect(await requestReply(createChatResponse(content))).toEqual(content);
  });

  test('a closing think tag inside a value is kept', async () => {
    const content = { text: 'a </think> b' };

    expect(await requestReply(createChatResponse(content))).toEqual(content);
  });

  test.each([
    ['a refusal', { message: { content: null, refusal: 'No.' } }],
    ['finish_reason content_filter', { finish_reason: 'content_filter' }],
  ])('%s is a ModelRefusalError', async (_, choice) => {
    await expect(requestReply(createChatResponse('{}', choice))).rejects.toThrow(ModelRefusalError);
  });

  test.each([
    ['finish_reason length', createChatResponse({ text: 'Hello' }, { finish_reason: 'length' })],
    ['null content', createChatResponse('', { message: { content: null } })],
    ['no choices', { body: { choices: [] } }],
    ['truncated JSON', createChatResponse('{"text":"A private story')],
    ['a schema mismatch', createChatResponse({ text: ['A private story'] })],
    ['an HTML body', { body: '<html>A private story</html>' }],
  ])('%s is a ModelResponseError that does not quote the reply', async (_, response) => {
    const error = await requestReply(response).catch((rejection) => rejection);

    expect(error).toBeInstanceOf(ModelResponseError);
    expect(error.stack).not.toContain('private');
  });

  test('a second attempt includes the validation error of the first', async () => {
    const responses = [createChatResponse({ text: 1 }), VALID_RESPONSE];
    const { storyModel, requests } = await startScriptedModelServer(responses);

    await storyModel.requestJson({ ...PROMPT, attemptCount: 2 });

    expect(requests[1].body.messages[0].content).toMatch(/rejected.*text: .*expected string/);
  });
});
