import { z } from 'zod';
import { parseJson } from '../../infrastructure/parse-json.js';

const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) URL that ends in /v1' })
  .transform((url) => url.replace(/\/+$/, ''));
const jsonObject = z
  .string()
  .transform(parseJson)
  .pipe(z.record(z.string(), z.unknown(), { error: 'must be a JSON object' }));
const positiveInteger = z.coerce.number().int().positive();

export const modelSettingsShape = {
  STORY_MODEL_URL: baseUrl,
  STORY_MODEL_NAME: z.string().optional(),
  STORY_MODEL_KEY: z.string().optional(),
  STORY_MODEL_TIMEOUT_SECONDS: positiveInteger.default(180),
  STORY_MODEL_FIELDS: jsonObject.optional(),
  IMAGE_MODEL_URL: baseUrl,
  IMAGE_MODEL_NAME: z.string().optional(),
  IMAGE_MODEL_KEY: z.string().optional(),
  IMAGE_MODEL_TIMEOUT_SECONDS: positiveInteger.default(600),
  IMAGE_MODEL_FIELDS: jsonObject.optional(),
  IMAGE_MODEL_REFERENCE_LIMIT: positiveInteger.default(3),
  IMAGE_MODEL_REFERENCE_LABEL: z.string().includes('{n}').default('image {n}'),
  IMAGE_MODEL_PROMPT_TAG: jsonObject.optional(),
};

function getServerConfiguration(settings, prefix) {
  return {
    url: settings[`${prefix}_URL`],
    name: settings[`${prefix}_NAME`],
    key: settings[`${prefix}_KEY`],
    timeoutMs: settings[`${prefix}_TIMEOUT_SECONDS`] * 1000,
    fieldOverrides: settings[`${prefix}_FIELDS`],
  };
}

/** @param settings the environment, parsed with modelSettingsShape */
export function getModelConfiguration(settings) {
  return {
    storyModel: getServerConfiguration(settings, 'STORY_MODEL'),
    imageModel: {
      ...getServerConfiguration(settings, 'IMAGE_MODEL'),
      referenceLimit: settings.IMAGE_MODEL_REFERENCE_LIMIT,
      referenceLabel: settings.IMAGE_MODEL_REFERENCE_LABEL,
      promptTagArguments: settings.IMAGE_MODEL_PROMPT_TAG,
    },
  };
}
