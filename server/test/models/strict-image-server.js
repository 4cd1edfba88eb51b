import { once } from 'node:events';
import express from 'express';
import { createPanelImage } from '../../dev/fake-models/image-replies.js';
import { createPlainPainter } from '../../dev/fake-models/painting/plain-painter.js';
import { parseImageRequest } from '../../dev/fake-models/parse-requests.js';

const MAX_IMAGE_COUNT = 16;
const REQUIRED_FIELDS = ['model', 'prompt', 'image[]'];

// CreateImageEditRequest in openai/openai-openapi at 8485dc7, reduced to what all of its current
// models accept. That leaves out response_format and custom sizes. It has no seed.
const FIELD_VALIDATORS = {
  'image[]': (file) => ['image/png', 'image/webp', 'image/jpeg'].includes(file.type),
  model: (value) => value !== '',
  prompt: (value) => value.length <= 32_000,
  n: (value) => /^([1-9]|10)$/.test(value),
  size: (value) => ['1024x1024', '1536x1024', '1024x1536', 'auto'].includes(value),
  output_format: (value) => ['png', 'jpeg', 'webp'].includes(value),
  output_compression: (value) => /^\d{1,3}$/.test(value),
  background: (value) => ['transparent', 'opaque', 'auto'].includes(value),
  quality: (value) => ['low', 'medium', 'high', 'auto'].includes(value),
  moderation: (value) => ['low', 'auto'].includes(value),
};

function findViolation(form) {
  for (const [param, value] of form) {
    if (!Object.hasOwn(FIELD_VALIDATORS, param)) return { code: 'unknown_parameter', param };
    if (!FIELD_VALIDATORS[param](value)) return { code: 'invalid_value', param };
  }
  if (form.getAll('image[]').length > MAX_IMAGE_COUNT) {
    return { code: 'invalid_value', param: 'image[]' };
  }
  const param = REQUIRED_FIELDS.find((name) => !form.has(name));
  return param && { code: 'missing_required_parameter', param };
}

/** An image server on the loopback interface that rejects anything outside the specification. */
export async function startStrictImageServer() {
  const painter = createPlainPainter();
  const server = express()
    .use(express.raw({ type: () => true, limit: '30mb' }))
    .post('/v1/images/edits', async (request, response) => {
      const headers = { 'content-type': request.get('content-type') };
      const violation = findViolation(await new Response(request.body, { headers }).formData());
      if (violation) {
        const message = `The parameter '${violation.param}' was rejected.`;
        response
          .status(400)
          .json({ error: { message, type: 'invalid_request_error', ...violation } });
        return;
      }
      const image = await createPanelImage(await parseImageRequest(request), undefined, painter);
      response.json({ created: 0, data: [{ b64_json: image.toString('base64') }] });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  function closeServer() {
    server.close();
    server.closeAllConnections();
  }
  return { url: `http://127.0.0.1:${server.address().port}/v1`, closeServer };
}
