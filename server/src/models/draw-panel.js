import { cropToAspectRatio, getRequestSize } from './references/panel-image.js';
import { buildPanelPrompt } from './prompts/panel-prompt.js';
import { arrangeReferences } from './references/panel-references.js';

/** Draws one panel of a script. Resolves to a JPEG in `aspectRatio` (width / height). */
export async function drawPanel(imageModel, options) {
  const { panel, style, photo, subjects, aspectRatio, signal } = options;
  const crops = panel.subjectIndexes.map((index) => subjects[index].crop);
  const { images, ...labels } = await arrangeReferences(imageModel, { photo, crops });
  const image = await imageModel.generateImage({
    prompt: buildPanelPrompt({ panel, style, subjects, ...labels }),
    references: images,
    size: getRequestSize(aspectRatio),
    signal,
  });
  return cropToAspectRatio(image, aspectRatio);
}
