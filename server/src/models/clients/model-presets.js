// In `fields`, null removes a field that the clients send by default.

const THINKING_OFF = { chat_template_kwargs: { enable_thinking: false } };

const STRICT_STORY_PRESET = {
  isNameRequired: true,
  concurrency: 16,
  tokenLimitField: 'max_completion_tokens',
};

export const STORY_PRESETS = {
  vllm: { concurrency: 16, fields: THINKING_OFF },
  // Its slots share one context, and it ignores reasoning_effort.
  'llama.cpp': { concurrency: 2, fields: THINKING_OFF },
  // It answers one request at a time by default, in order of arrival.
  ollama: { isNameRequired: true, concurrency: 2 },
  localai: { concurrency: 2 },
  openai: { ...STRICT_STORY_PRESET, fields: { reasoning_effort: null } },
  // Reasoning counts towards the token limit, and these models take no temperature.
  'openai-reasoning': {
    ...STRICT_STORY_PRESET,
    reasoningTokenCount: 8192,
    fields: { reasoning_effort: 'low', temperature: null },
  },
};

// Qwen applies guidance only when it has a negative prompt.
const NEGATIVE_PROMPT = 'text, letters, watermark, speech bubble, extra limbs, distorted face';

// `diffusersFields` are for vLLM-Omni and SGLang; `tagArguments` for stable-diffusion.cpp.
const IMAGE_MODELS = {
  'flux2-klein': {
    references: { referenceLimit: 4, referenceLabel: 'image {n}' },
    stepCount: 4,
    diffusersFields: { guidance_scale: 1 },
    tagArguments: { sample_params: { guidance: { txt_cfg: 1 } } },
  },
  'qwen-image-edit': {
    references: { referenceLimit: 3, referenceLabel: 'Picture {n}' },
    stepCount: 40,
    diffusersFields: { true_cfg_scale: 4, negative_prompt: NEGATIVE_PROMPT },
    tagArguments: {
      negative_prompt: NEGATIVE_PROMPT,
      sample_params: { guidance: { txt_cfg: 2.5 } },
    },
  },
  'qwen-image-2.1': {
    references: { referenceLimit: 10, referenceLabel: '<image{n}>' },
    stepCount: 40,
    diffusersFields: {},
    tagArguments: { sample_params: { guidance: { txt_cfg: 6 } } },
  },
};

function getDiffusersPreset({ stepCount, diffusersFields }) {
  return { fields: { num_inference_steps: stepCount, ...diffusersFields } };
}

const IMAGE_SERVERS = {
  'vllm-omni': getDiffusersPreset,
  sglang: getDiffusersPreset,
  'stable-diffusion.cpp': ({ stepCount, tagArguments }) => ({
    promptTagArguments: {
      ...tagArguments,
      sample_params: { sample_steps: stepCount, ...tagArguments.sample_params },
    },
  }),
  localai: ({ stepCount }) => ({ fields: { steps: stepCount } }),
  // This backend reads only the first reference.
  'localai-diffusers': ({ stepCount }) => ({ fields: { steps: stepCount }, referenceLimit: 1 }),
};

/** Named `<server>/<model>`, except for a server that follows the OpenAI specification strictly. */
export const IMAGE_PRESETS = {
  ...Object.fromEntries(
    Object.entries(IMAGE_SERVERS).flatMap(([serverName, getPreset]) =>
      Object.entries(IMAGE_MODELS).map(([modelName, model]) => [
        `${serverName}/${modelName}`,
        { ...model.references, ...getPreset(model) },
      ]),
    ),
  ),
  openai: {
    isNameRequired: true,
    referenceLimit: 16,
    fields: { response_format: null, seed: null },
    // The sizes that every model of the specification accepts.
    sizes: [
      { width: 1024, height: 1024 },
      { width: 1536, height: 1024 },
      { width: 1024, height: 1536 },
    ],
  },
};
