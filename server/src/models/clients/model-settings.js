import { toMerged } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../../infrastructure/parse-json.js';
import { StartupError } from '../../infrastructure/startup-error.js';
import { IMAGE_PRESETS, STORY_PRESETS } from './model-presets.js';

const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) URL that ends in /v1' })
  .transform((url) => url.replace(/\/+$/, ''));
const jsonObject = z
  .string()
  .transform(parseJson)
  .pipe(z.record(z.string(), z.unknown(), { error: 'must be a JSON object' }));
const positiveInteger = z.coerce.number().int().positive();

function createPresetSchema(presets) {
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(Object.keys(presets)))
    .optional();
}

export const modelSettingsShape = {
  STORY_MODEL_URL: baseUrl,
  STORY_MODEL_PRESET: createPresetSchema(STORY_PRESETS),
  STORY_MODEL_NAME: z.string().optional(),
  STORY_MODEL_KEY: z.string().optional(),
  STORY_MODEL_TIMEOUT_SECONDS: positiveInteger.default(180),
  STORY_MODEL_FIELDS: jsonObject.optional(),
  STORY_MODEL_CONCURRENCY: positiveInteger.optional(),
  IMAGE_MODEL_URL: baseUrl,
  IMAGE_MODEL_PRESET: createPresetSchema(IMAGE_PRESETS),
  IMAGE_MODEL_NAME: z.string().optional(),
  IMAGE_MODEL_KEY: z.string().optional(),
  IMAGE_MODEL_TIMEOUT_SECONDS: positiveInteger.default(600),
  IMAGE_MODEL_FIELDS: jsonObject.optional(),
  IMAGE_MODEL_REFERENCE_LIMIT: positiveInteger.optional(),
  IMAGE_MODEL_REFERENCE_LABEL: z.string().includes('{n}').optional(),
  IMAGE_MODEL_PROMPT_TAG: jsonObject.optional(),
};

function getServerConfiguration(settings, prefix, preset) {
  const name = settings[`${prefix}_NAME`];
  if (preset.isNameRequired && !name) {
    throw new StartupError(
      `${prefix}_NAME is required with ${prefix}_PRESET=${settings[`${prefix}_PRESET`]}.`,
    );
  }
  return {
    settingPrefix: prefix,
    url: settings[`${prefix}_URL`],
    name,
    key: settings[`${prefix}_KEY`],
    timeoutMs: settings[`${prefix}_TIMEOUT_SECONDS`] * 1000,
    fieldOverrides: { ...preset.fields, ...settings[`${prefix}_FIELDS`] },
  };
}

function getStoryConfiguration(settings) {
  const preset = STORY_PRESETS[settings.STORY_MODEL_PRESET] ?? {};
  return {
    ...getServerConfiguration(settings, 'STORY_MODEL', preset),
    concurrency: settings.STORY_MODEL_CONCURRENCY ?? preset.concurrency ?? 4,
    tokenLimitField: preset.tokenLimitField ?? 'max_tokens',
    reasoningTokenCount: preset.reasoningTokenCount ?? 0,
  };
}

function getImageConfiguration(settings) {
  const preset = IMAGE_PRESETS[settings.IMAGE_MODEL_PRESET] ?? {};
  const promptTag = settings.IMAGE_MODEL_PROMPT_TAG;
  return {
    ...getServerConfiguration(settings, 'IMAGE_MODEL', preset),
    referenceLimit: settings.IMAGE_MODEL_REFERENCE_LIMIT ?? preset.referenceLimit ?? 3,
    referenceLabel: settings.IMAGE_MODEL_REFERENCE_LABEL ?? preset.referenceLabel ?? 'image {n}',
    promptTagArguments: promptTag
      ? toMerged(preset.promptTagArguments ?? {}, promptTag)
      : preset.promptTagArguments,
    sizes: preset.sizes,
  };
}

/**
 * Each single setting overrides the preset's value.
 * @param settings the environment, parsed with modelSettingsShape
 */
export function getModelConfiguration(settings) {
  return {
    storyModel: getStoryConfiguration(settings),
    imageModel: getImageConfiguration(settings),
  };
}
