import { expect, test } from 'vitest';
import { ModelResponseError } from '../../src/models/clients/model-errors.js';
import { createImageResponse, startScriptedModelServer } from '../support/scripted-model-server.js';

const REQUEST = {
  prompt: 'A park.',
  references: [Buffer.from('photo'), Buffer.from('crop')],
  size: { width: 832, height: 1216 },
};
const IMAGE_RESPONSE = createImageResponse(Buffer.from('image'));

async function captureRequest(environment) {
  const { imageModel, requests } = await startScriptedModelServer([IMAGE_RESPONSE], environment);
  await imageModel.generateImage(REQUEST);
  return requests[0];
}

test('the form has the fields that every supported server accepts', async () => {
  const { path, body } = await captureRequest();

  expect(path).toBe('/v1/images/edits');
  expect(Object.fromEntries(body)).toEqual({
    prompt: 'A park.',
    size: '832x1216',
    n: '1',
    response_format: 'b64_json',
    output_format: 'png',
    seed: expect.stringMatching(/^\d+$/),
    'image[]': expect.objectContaining({ name: '2.jpg', type: 'image/jpeg' }),
  });
});

test('references are sent in order', async () => {
  const { body } = await captureRequest();

  const contents = await Promise.all(body.getAll('image[]').map((file) => file.text()));
  expect(contents).toEqual(['photo', 'crop']);
});

test('the form has a Content-Length', async () => {
  const { headers } = await captureRequest();

  expect(Number(headers['content-length'])).toBeGreaterThan(0);
});

test('each request has a new seed', async () => {
  const [first, second] = [await captureRequest(), await captureRequest()];

  expect(first.body.get('seed')).not.toBe(second.body.get('seed'));
});

test('IMAGE_MODEL_FIELDS adds fields, and removes those set to null', async () => {
  const { body } = await captureRequest({
    IMAGE_MODEL_FIELDS: '{"num_inference_steps": 4, "seed": null}',
  });

  expect([body.get('num_inference_steps'), body.get('seed')]).toEqual(['4', null]);
});

test('IMAGE_MODEL_PROMPT_TAG appends its arguments and the seed to the prompt', async () => {
  const { body } = await captureRequest({ IMAGE_MODEL_PROMPT_TAG: '{"negative_prompt": "text"}' });

  const tagArguments = `{"seed":${body.get('seed')},"negative_prompt":"text"}`;
  expect(body.get('prompt')).toBe(`A park. <sd_cpp_extra_args>${tagArguments}</sd_cpp_extra_args>`);
});

test('b64_json is returned as bytes', async () => {
  const { imageModel } = await startScriptedModelServer([IMAGE_RESPONSE]);

  expect(await imageModel.generateImage(REQUEST)).toEqual(Buffer.from('image'));
});

test.each([{}, { data: [] }, { data: [{ b64_json: '' }] }, { data: [{ url: '/outputs/1.png' }] }])(
  'status 200 with %j is a ModelResponseError',
  async (body) => {
    const { imageModel } = await startScriptedModelServer([{ body }]);

    await expect(imageModel.generateImage(REQUEST)).rejects.toThrow(ModelResponseError);
  },
);

test.each([
  ['vllm-omni/flux2-klein', { num_inference_steps: '4', guidance_scale: '1' }],
  [
    'sglang/qwen-image-edit',
    { num_inference_steps: '40', true_cfg_scale: '4', negative_prompt: expect.any(String) },
  ],
  ['localai/flux2-klein', { steps: '4', response_format: 'b64_json' }],
  [
    'stable-diffusion.cpp/qwen-image-edit',
    { prompt: expect.stringContaining('"sample_steps":40,"guidance":{"txt_cfg":2.5}') },
  ],
])('the preset %s sends its steps and guidance', async (preset, expectedFields) => {
  const { body } = await captureRequest({ IMAGE_MODEL_PRESET: preset });

  expect(Object.fromEntries(body)).toMatchObject(expectedFields);
});
