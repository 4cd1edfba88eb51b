import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  getModelConfiguration,
  modelSettingsShape,
} from '../../src/models/clients/model-settings.js';

const URLS = { STORY_MODEL_URL: 'http://127.0.0.1:1/v1', IMAGE_MODEL_URL: 'http://127.0.0.1:2/v1' };
const schema = z.object(modelSettingsShape);

const parseConfiguration = (environment) =>
  getModelConfiguration(schema.parse({ ...URLS, ...environment }));

test.each([
  ['STORY_MODEL_URL', undefined],
  ['IMAGE_MODEL_URL', undefined],
  ['STORY_MODEL_URL', 'localhost:8000/v1'],
  ['STORY_MODEL_PRESET', 'unknown'],
  ['IMAGE_MODEL_PRESET', 'vllm-omni'],
  ['STORY_MODEL_CONCURRENCY', '0'],
  ['IMAGE_MODEL_FIELDS', '{steps: 4}'],
  ['STORY_MODEL_FIELDS', '[1]'],
  ['IMAGE_MODEL_REFERENCE_LIMIT', '0'],
  ['IMAGE_MODEL_REFERENCE_LABEL', 'Picture'],
  ['IMAGE_MODEL_TIMEOUT_SECONDS', 'ten'],
])('%s set to %s is rejected by name', (name, value) => {
  const { error } = schema.safeParse({ ...URLS, [name]: value });

  expect(error.issues.map(({ path }) => path[0])).toEqual([name]);
});

test('a trailing slash is removed from a URL', () => {
  const settings = schema.parse({ ...URLS, STORY_MODEL_URL: 'http://127.0.0.1:1/v1/' });

  expect(settings.STORY_MODEL_URL).toBe('http://127.0.0.1:1/v1');
});

test('a preset, in any letter case, sets the reference limit and label', () => {
  const { imageModel } = parseConfiguration({ IMAGE_MODEL_PRESET: ' SGLang/Qwen-Image-2.1' });

  expect(imageModel).toMatchObject({ referenceLimit: 10, referenceLabel: '<image{n}>' });
});

test('single settings override the preset', () => {
  const { imageModel } = parseConfiguration({
    IMAGE_MODEL_PRESET: 'vllm-omni/flux2-klein',
    IMAGE_MODEL_FIELDS: '{"num_inference_steps": 8}',
    IMAGE_MODEL_REFERENCE_LIMIT: '2',
    IMAGE_MODEL_REFERENCE_LABEL: 'photo {n}',
  });

  expect(imageModel).toMatchObject({
    fieldOverrides: { num_inference_steps: 8, guidance_scale: 1 },
    referenceLimit: 2,
    referenceLabel: 'photo {n}',
  });
});

test("IMAGE_MODEL_PROMPT_TAG keeps the preset's other arguments", () => {
  const { imageModel } = parseConfiguration({
    IMAGE_MODEL_PRESET: 'stable-diffusion.cpp/flux2-klein',
    IMAGE_MODEL_PROMPT_TAG: '{"sample_params": {"sample_steps": 8}}',
  });

  expect(imageModel.promptTagArguments).toEqual({
    sample_params: { sample_steps: 8, guidance: { txt_cfg: 1 } },
  });
});

test('a preset that requires a model name is rejected without one', () => {
  expect(() => parseConfiguration({ STORY_MODEL_PRESET: 'ollama' })).toThrow(
    'STORY_MODEL_NAME is required',
  );
});
