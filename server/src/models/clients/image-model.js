import { randomInt } from 'node:crypto';
import { FormData } from 'undici';
import { ModelResponseError } from './model-errors.js';
import { buildRequestFields, postModelRequest } from './model-request.js';

const SEED_LIMIT = 2 ** 31;

/** Client for an OpenAI-compatible image edits server whose model takes reference images. */
export function createImageModel(configuration) {
  return {
    referenceLimit: configuration.referenceLimit,

    /** The sizes that the server accepts; undefined when it takes any multiple of 64. */
    sizes: configuration.sizes,

    /** The model's own term for the reference at `index`, such as "image 2" or "Picture 2". */
    getReferenceLabel: (index) => configuration.referenceLabel.replaceAll('{n}', index + 1),

    /** Takes JPEG `references` in prompt order. Returns image bytes of any format and size. */
    async generateImage({ prompt, references, size, signal, onBusy }) {
      const response = await postModelRequest(configuration, {
        path: '/images/edits',
        body: buildForm(configuration, { prompt, references, size }),
        signal,
        onBusy,
      });
      const encodedImage = response.data?.[0]?.b64_json;
      if (!encodedImage || typeof encodedImage !== 'string') {
        throw new ModelResponseError(
          'The image model returned no data[0].b64_json. If it never does, check IMAGE_MODEL_PRESET',
          { responseText: JSON.stringify(response) },
        );
      }
      return Buffer.from(encodedImage, 'base64');
    },
  };
}

function buildForm(configuration, { prompt, references, size }) {
  // Some servers default to a fixed seed, which would make a second attempt repeat the first.
  const seed = randomInt(SEED_LIMIT);
  const fields = buildRequestFields(configuration, {
    prompt: prompt + formatPromptTag(configuration.promptTagArguments, seed),
    size: `${size.width}x${size.height}`,
    n: 1,
    response_format: 'b64_json',
    output_format: 'png',
    seed,
  });
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  references.forEach((reference, index) => {
    form.append('image[]', new Blob([reference], { type: 'image/jpeg' }), `${index + 1}.jpg`);
  });
  return form;
}

// stable-diffusion.cpp reads its parameters from this tag; other servers would draw it.
function formatPromptTag(tagArguments, seed) {
  if (!tagArguments) return '';
  return ` <sd_cpp_extra_args>${JSON.stringify({ seed, ...tagArguments })}</sd_cpp_extra_args>`;
}
