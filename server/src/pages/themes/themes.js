import { mapValues } from 'es-toolkit';
import { threeDimensionalTheme } from './3d-animation.js';
import { animeTheme } from './anime.js';
import { cartoonTheme } from './cartoon.js';
import { goldenAgeTheme } from './golden-age.js';
import { mangaInkTheme } from './manga-ink.js';
import { neonNoirTheme } from './neon-noir.js';
import { pixelQuestTheme } from './pixel-quest.js';
import { realisticTheme } from './realistic.js';
import { semiRealisticTheme } from './semi-realistic.js';
import { storybookTheme } from './storybook.js';
import { streetsTheme } from './streets.js';
import { sundayStripTheme } from './sunday-strip.js';
import { travelPosterTheme } from './travel-poster.js';

/** The theme of each style of the catalog. docs/pages.md describes the fields. */
export const THEMES = mapValues(
  {
    cartoon: cartoonTheme,
    anime: animeTheme,
    realistic: realisticTheme,
    'semi-realistic': semiRealisticTheme,
    '3d-animation': threeDimensionalTheme,
    streets: streetsTheme,
    'manga-ink': mangaInkTheme,
    'neon-noir': neonNoirTheme,
    'golden-age': goldenAgeTheme,
    storybook: storybookTheme,
    'travel-poster': travelPosterTheme,
    'pixel-quest': pixelQuestTheme,
    'sunday-strip': sundayStripTheme,
  },
  (theme) => ({
    ...theme,
    palette: { text: theme.palette.ink, bandText: '#FFFFFF', ...theme.palette },
    title: { typeface: 'display', heightRatio: 1, sizeRatio: 1, ...theme.title },
  }),
);

export function getTheme({ styleId }) {
  return THEMES[styleId];
}
