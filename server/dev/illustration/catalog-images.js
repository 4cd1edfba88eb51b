import { fileURLToPath } from 'node:url';

import { STYLES } from '../../src/catalog/styles.js';
import { TEMPLATES } from '../../src/catalog/templates.js';
import { SAMPLE_LETTERING } from './scenes/sample-lettering.js';
import { STYLE_SCENES } from './scenes/style-scenes.js';
import { TEMPLATE_SCENES } from './scenes/template-scenes.js';

export const CATALOG_DIRECTORY = fileURLToPath(new URL('../../assets/catalog', import.meta.url));

const COVER = { size: 1024, maxByteCount: 130_000 };
const SAMPLE = { size: 720, maxByteCount: 64_000 };
const TEMPLATE_THUMBNAIL = { size: 640, maxByteCount: 58_000 };
const STYLE_THUMBNAIL = { size: 480, maxByteCount: 58_000 };

// The set-up, the turn and the ending.
const SAMPLE_BEAT_INDEXES = [0, 3, -1];

// A template's look is sampled by that template's story, so those scenes fill two directories.
function listTemplateImages({ id, defaultStyleId, lookStyleId, setting, beats }) {
  const { cover, samples } = TEMPLATE_SCENES[id];
  const styleId = lookStyleId ?? defaultStyleId;
  const lookDirectories = lookStyleId ? [`styles/${lookStyleId}`] : [];
  const coverFiles = [
    { path: `templates/${id}/cover.webp`, ...COVER },
    { path: `templates/${id}/thumbnail.webp`, ...TEMPLATE_THUMBNAIL },
    ...lookDirectories.map((directory) => ({
      path: `${directory}/thumbnail.webp`,
      ...STYLE_THUMBNAIL,
    })),
  ];
  const sampleImages = samples.map((scene, index) => ({
    id,
    scene,
    styleId,
    lettering: SAMPLE_LETTERING[id][index],
    description: `${setting}. The characters live this moment: ${beats.at(SAMPLE_BEAT_INDEXES[index])}`,
    files: [`templates/${id}`, ...lookDirectories].map((directory) => ({
      path: `${directory}/sample-${index + 1}.webp`,
      ...SAMPLE,
    })),
  }));
  return [{ id, scene: cover, styleId, files: coverFiles }, ...sampleImages];
}

function listStyleImages({ id }) {
  return STYLE_SCENES[id].map((scene, index) => ({
    id,
    scene,
    styleId: id,
    lettering: SAMPLE_LETTERING[id][index],
    description: scene.description,
    files: [
      { path: `styles/${id}/sample-${index + 1}.webp`, ...SAMPLE },
      ...(index === 0 ? [{ path: `styles/${id}/thumbnail.webp`, ...STYLE_THUMBNAIL }] : []),
    ],
  }));
}

/**
 * Every catalog scene, with the files that show it, largest first. Samples also have a
 * `description` for an image model, and most have `lettering`. `ids` selects a subset.
 */
export function listCatalogImages(ids = []) {
  const images = [
    ...TEMPLATES.flatMap(listTemplateImages),
    ...STYLES.filter(({ kind }) => kind === 'global').flatMap(listStyleImages),
  ];
  const unknownId = ids.find((id) => !images.some((image) => image.id === id));
  if (unknownId) throw new Error(`"${unknownId}" is not the id of a template or a global style`);
  return ids.length > 0 ? images.filter(({ id }) => ids.includes(id)) : images;
}
