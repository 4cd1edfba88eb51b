import { postChatRequest } from '../../src/models/clients/chat-request.js';
import { findConnectionProblem } from '../../src/models/clients/check-model-servers.js';
import { createImageModel } from '../../src/models/clients/image-model.js';
import { ModelError } from '../../src/models/clients/model-errors.js';
import { createStoryModel } from '../../src/models/clients/story-model.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { checkTextSafety } from '../../src/models/prompts/check-text-safety.js';
import { buildInspectionPrompt, inspectPhoto } from '../../src/models/prompts/inspect-photo.js';
import { reviewPanel } from '../../src/models/prompts/review-panel.js';
import { translateComic } from '../../src/models/prompts/translate-comic.js';
import { writeScript } from '../../src/models/prompts/write-script.js';
import { COMIC, PANEL_REQUEST, PHOTO, STORY_TEXT, SUBJECTS } from './sample-comic.js';

// The instructions alone have more tokens, so a lower count is not a measurement.
const MIN_PROMPT_TOKEN_COUNT = 300;

// Unlike a render, the check fails at once when the server is busy.
function onBusy() {
  throw new ModelError('The server is busy, and answered with Retry-After. Try again later');
}

function assertSafe(isSafe) {
  if (!isSafe) throw new ModelError('A harmless sample was judged unsafe. Check STORY_MODEL_NAME');
}

async function findDroppedImages(configuration) {
  const prompt = { ...buildInspectionPrompt({ photo: PHOTO, subjects: SUBJECTS }), onBusy };
  async function countTokens(references) {
    const { usage } = await postChatRequest(configuration, { ...prompt, references });
    return usage?.prompt_tokens ?? 0;
  }
  const tokenCount = await countTokens(prompt.references);
  if (tokenCount < MIN_PROMPT_TOKEN_COUNT) return undefined;
  if (tokenCount > (await countTokens(prompt.references.slice(1)))) return undefined;
  return `The server kept ${tokenCount} tokens and dropped the first images, so groups get poor descriptions and reviews. Give it a context of 16384 tokens (OLLAMA_CONTEXT_LENGTH for Ollama)`;
}

/**
 * Returns one { name, sendRequests } for each kind of request. `sendRequests` rejects when the check fails, and resolves to
 * a warning or to undefined when it passes.
 */
export function listChecks(configuration) {
  const storyModel = createStoryModel(configuration.storyModel);
  const imageModel = createImageModel(configuration.imageModel);
  // The review is checked even when no panel could be drawn.
  let image = PHOTO;

  const checks = {
    'Story model: connection': () => findConnectionProblem(configuration.storyModel),
    'Story model: text safety': async () => {
      assertSafe(await checkTextSafety(storyModel, { texts: [STORY_TEXT], onBusy }));
    },
    'Story model: photo inspection': async () => {
      const options = { photo: PHOTO, subjects: SUBJECTS.slice(0, 1), onBusy };
      assertSafe((await inspectPhoto(storyModel, options)).isSafe);
    },
    'Story model: seven images in one request': () => findDroppedImages(configuration.storyModel),
    'Story model: script of 16 panels': async () => {
      const options = { storyText: STORY_TEXT, subjects: SUBJECTS, panelCount: 16 };
      await writeScript(storyModel, { ...options, captionLang: 'en', onBusy });
    },
    'Story model: translation': async () => {
      await translateComic(storyModel, { ...COMIC, captionLang: 'de', onBusy });
    },
    'Image model: connection': () => findConnectionProblem(configuration.imageModel),
    'Image model: panel with six subjects': async () => {
      image = await drawPanel(imageModel, { ...PANEL_REQUEST, onBusy });
    },
    'Story model: panel review': async () => {
      assertSafe((await reviewPanel(storyModel, { ...PANEL_REQUEST, image, onBusy })).isSafe);
    },
  };
  return Object.entries(checks).map(([name, sendRequests]) => ({ name, sendRequests }));
}
