import { ANIMATION_3D } from './styles/3d-animation.js';
import { ANIME } from './styles/anime.js';
import { CARTOON } from './styles/cartoon.js';
import { MANGA_INK } from './styles/manga-ink.js';
import { REALISTIC } from './styles/realistic.js';
import { SEMI_REALISTIC } from './styles/semi-realistic.js';
import { STREETS } from './styles/streets.js';

/** Three samples for each global style. The first is also its thumbnail, so it is a close shot. */
export const STYLE_SCENES = {
  cartoon: CARTOON,
  anime: ANIME,
  realistic: REALISTIC,
  'semi-realistic': SEMI_REALISTIC,
  '3d-animation': ANIMATION_3D,
  streets: STREETS,
  'manga-ink': MANGA_INK,
};
