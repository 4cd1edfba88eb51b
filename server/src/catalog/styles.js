// Art direction goes into image prompts. Image models tend to draw whatever a prompt names, even
// after "no", so it describes only what should be visible.
const GLOBAL_ART_DIRECTIONS = {
  cartoon:
    'Bright 2D cartoon illustration. Thick, even black outlines around rounded shapes, flat saturated colors with one hard-edged shadow tone, slightly enlarged heads, elastic poses and big expressions, simple cheerful backgrounds.',
  anime:
    'Modern anime film still. Thin, clean colored line art, two-tone cel shading, large luminous eyes, hair and fur in glossy defined strands, richly painted backgrounds, glowing pastel skies, soft bloom and rim light.',
  realistic:
    'Photorealistic cinematic still. True-to-life proportions, natural skin, fur and fabric texture, 35 mm lens with shallow depth of field, soft directional light, restrained filmic color grade and fine grain.',
  'semi-realistic':
    'Semi-realistic digital painting. Accurate anatomy and facial structure with gently idealized features, visible gouache-like brush strokes, soft blended shading, delicate sepia contours, warm golden light and loosely painted backgrounds.',
  '3d-animation':
    'Stylized 3D animated feature film render. Rounded sculpted forms, large expressive eyes, soft subsurface skin and fluffy groomed fur, tactile materials, warm global illumination with a cool rim light, candy colors and creamy background blur.',
  streets:
    'Urban spray-paint mural illustration. Heavy angular marker outlines with a white sticker border, stencil shadows, paint drips and overspray, hot pink, acid yellow and cyan on brick and concrete texture, abstract splashes, bold wide-angle poses.',
  'manga-ink':
    'Black-and-white manga ink drawing. Crisp dip-pen lines of varying weight, solid black fills, gray screentone dots, fine cross-hatching, radiating speed lines and dramatic angles, pure monochrome on bright white paper.',
};

const TEMPLATE_ART_DIRECTIONS = {
  'neon-noir':
    'Neon noir illustration. Large ink-black shadows, magenta and cyan rim light that keeps faces clearly lit, glowing abstract neon shapes mirrored in wet surfaces, streaks of rain, drifting haze and a deep indigo night palette.',
  'golden-age':
    'Vintage 1940s four-color print illustration. Confident brush inking, coarse halftone dots, slightly misregistered red, yellow and blue inks, heroic poses from a low angle, sunburst backgrounds and yellowed pulp paper texture.',
  storybook:
    'Hand-painted watercolor picture-book illustration. Translucent washes with soft bleeding edges, delicate pencil contours, visible cold-press paper grain, rosy cheeks, gentle rounded shapes, a palette of lavender, dusty blue and honey.',
  'travel-poster':
    'Mid-century screen-printed travel illustration. Flat geometric color shapes with crisp edges, a limited palette of teal, coral, mustard and cream, banded skies with a large sun, long clean shadows, sweeping scenery and subtle lithograph grain.',
  'pixel-quest':
    '16-bit pixel art scene. Crisp square pixels on one uniform grid, large detailed character sprites with dark single-pixel outlines, a 32-color jewel-toned palette, ordered dithering and layered fantasy backgrounds.',
  'sunday-strip':
    'Classic newspaper gag cartoon drawing. Loose, lively pen lines, simplified figures with deadpan expressions, small motion marks, pale flat spot colors, sparse eye-level backgrounds with a few props, off-white newsprint texture.',
};

function createStyles(kind, artDirections) {
  return Object.entries(artDirections).map(([id, artDirection]) => ({
    id,
    kind,
    promptKey: id,
    artDirection,
  }));
}

/** In display order: the global styles, then the looks that belong to one template each. */
export const STYLES = [
  ...createStyles('global', GLOBAL_ART_DIRECTIONS),
  ...createStyles('template', TEMPLATE_ART_DIRECTIONS),
];

export function findStyle(id) {
  return STYLES.find((style) => style.id === id);
}
