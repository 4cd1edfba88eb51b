import { uniq } from 'es-toolkit';
import { buildPanelPrompt } from './prompts/panel-prompt.js';
import { assertUsableImage, cropToAspectRatio, getRequestSize } from './references/panel-image.js';
import { arrangeReferences } from './references/panel-references.js';

/** Requests one panel of a script. Resolves to the server's bytes, which are not decoded. */
export async function requestPanelImage(imageModel, options) {
  const { panel, style, subjects, aspectRatio, signal, onBusy } = options;
  const panelSubjects = panel.subjectIndexes.map((index) => subjects[index]);
  const { images: references, ...labels } = await arrangeReferences(imageModel, {
    crops: panelSubjects.map(({ crop }) => crop),
    photos: uniq(panelSubjects.map(({ photo }) => photo)),
  });
  return imageModel.generateImage({
    prompt: buildPanelPrompt({ panel, style, subjects, ...labels }),
    references,
    size: getRequestSize(aspectRatio, imageModel.sizes),
    signal,
    onBusy,
  });
}

/**
 * Resolves to the server's image as a JPEG in `aspectRatio` (width / height). Rejects with
 * ModelResponseError when it is undecodable, tiny, blank, or a photo or crop of `subjects`.
 */
export async function preparePanelImage(rawImage, { aspectRatio, subjects }) {
  const image = await cropToAspectRatio(rawImage, aspectRatio);
  await assertUsableImage(image, uniq(subjects.flatMap(({ crop, photo }) => [crop, photo])));
  return image;
}

/** Requests and prepares the image, for a caller that has no other panel to request meanwhile. */
export async function drawPanel(imageModel, options) {
  return preparePanelImage(await requestPanelImage(imageModel, options), options);
}
