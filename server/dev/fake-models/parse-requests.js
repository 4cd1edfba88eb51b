const TASKS_BY_SCHEMA_NAME = {
  photo_inspection: 'photo',
  text_safety: 'safety',
  comic_script: 'script',
  text_rewrite: 'rewrite',
  scene_rewrite: 'scene',
  panel_review: 'review',
  comic_translation: 'translation',
};

/** Returns { task, prompt, input, images }. `prompt` is the text of both messages. */
export function parseChatRequest(request) {
  const { messages, response_format: responseFormat } = JSON.parse(request.body);
  const [systemMessage, { content: parts }] = messages;
  const texts = parts.filter(({ type }) => type === 'text').map(({ text }) => text);
  return {
    task: TASKS_BY_SCHEMA_NAME[responseFormat.json_schema.name],
    prompt: [systemMessage.content, ...texts].join('\n'),
    input: JSON.parse(texts.find((text) => text.startsWith('{'))),
    images: parts
      .filter(({ type }) => type === 'image_url')
      .map((part) => Buffer.from(part.image_url.url.split(',')[1], 'base64')),
  };
}

/** Returns { task, prompt, images, size, seed }. */
export async function parseImageRequest(request) {
  const headers = { 'content-type': request.get('content-type') };
  const form = await new Response(request.body, { headers }).formData();
  const [width, height] = form.get('size').split('x').map(Number);
  return {
    task: 'image',
    prompt: form.get('prompt').replaceAll('\r\n', '\n'),
    images: await Promise.all(
      form.getAll('image[]').map(async (file) => Buffer.from(await file.arrayBuffer())),
    ),
    size: { width, height },
    seed: Number(form.get('seed')),
  };
}
