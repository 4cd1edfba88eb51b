// How each catalog style draws. `backdrop` and `figure` set the vector line, palette and shading.
// `backdropEffects`, `figureEffects` and `headEffects` (a head cut from a photo) are raster passes
// on one layer, and `printEffects` run last on all of them.
import {
  applyCelShading,
  createHalo,
  createInkLines,
  createOutline,
  createRimLight,
  smoothPhoto,
} from '../raster/figure-effects.js';
import { blurImage } from '../raster/image.js';
import { applyWatercolor, createBrushEffect } from '../raster/paint-effects.js';
import {
  applyHalftone,
  applyInkWash,
  applyPixelGrid,
  applyScreentone,
  createColorGrade,
} from '../raster/print-effects.js';
import { findNearestColor, INK, lightenColor, mixColors, WHITE } from '../svg/color.js';
import {
  drawAnimeOverlay,
  drawBokehOverlay,
  drawMangaOverlay,
  drawNoirOverlay,
  drawStreetsOverlay,
} from './overlays.js';

const POSTER_INKS = [
  '#12404f',
  '#1b7f86',
  '#6cc0b3',
  '#fdeccb',
  '#f2b134',
  '#f59e6b',
  '#e8604c',
  '#8c3f45',
];
const PULP_INKS = [
  INK,
  '#1d4fa8',
  '#39a7e0',
  '#e5322d',
  '#ffd21f',
  '#f79a3e',
  '#3f9d53',
  '#fff6dc',
];

const createPaletteMap = (palette, ratio) => (color) =>
  mixColors(color, findNearestColor(color, palette), ratio);
const createSaturation = (saturation) => createColorGrade('#000000', WHITE, saturation);

// Slightly desaturated, because flat tones make warm-lit dark skin look orange.
const INKED_HEAD = [smoothPhoto, createInkLines(0.7), applyCelShading, createSaturation(0.92)];
const STICKER_BORDER = [createOutline(INK, 5), createOutline(WHITE, 13), createHalo(INK, 12, 1.2)];
const FIGURE_BRUSH = createBrushEffect({ strokeLength: 14, tolerance: 0.05, variation: 5 });

const ART_STYLES = {
  cartoon: {
    backdrop: { lineWidth: 3.2, lineColor: '#2c2147' },
    figure: { lineWidth: 5, eyeShape: 'round' },
    figureEffects: [createOutline(INK, 3)],
    headEffects: [...INKED_HEAD, createOutline(INK, 11)],
  },
  anime: {
    backdrop: { shading: 0.14, drawOverlay: drawAnimeOverlay },
    figure: { lineWidth: 2.6, lineColor: '#4a2440', rimColor: '#fff0f5', eyeShape: 'anime' },
    figureEffects: [createHalo('#fff0f8', 14, 1.1)],
    headEffects: [smoothPhoto, createInkLines(0.5), applyCelShading, createOutline('#4a2440', 7)],
    printEffects: [createColorGrade('#080410', '#fffcff', 1.1)],
  },
  realistic: {
    backdrop: { shading: 0.4, drawOverlay: drawBokehOverlay },
    backdropEffects: [(image) => blurImage(image, 7), createSaturation(1.05)],
    figure: { shading: 0.32, softness: 9, eyeShape: 'lifelike', headScale: 0.84 },
    figureEffects: [createRimLight('#ffe6b8', -6), createSaturation(0.94)],
    headEffects: [],
    printEffects: [createColorGrade('#020404', '#fffaee')],
  },
  'semi-realistic': {
    backdrop: { shading: 0.3 },
    backdropEffects: [createBrushEffect({ strokeLength: 26, tolerance: 0.16, variation: 11 })],
    figure: {
      lineWidth: 1.8,
      lineColor: '#5a3320',
      shading: 0.18,
      softness: 4,
      eyeShape: 'natural',
      headScale: 0.9,
    },
    figureEffects: [FIGURE_BRUSH, createRimLight('#ffd58a', -7)],
    headEffects: [smoothPhoto, createInkLines(0.3), createOutline('#5a3320', 4)],
    printEffects: [createColorGrade('#1c0e08', '#fff0d0')],
  },
  '3d-animation': {
    backdrop: { shading: 0.36 },
    backdropEffects: [(image) => blurImage(image, 3.5)],
    figure: { shading: 0.3, softness: 7, eyeShape: 'glossy', headScale: 1.08 },
    figureEffects: [createRimLight('#c9ecff', 5), createHalo('#1d0f3a', 18, 0.75)],
    headEffects: [smoothPhoto, createRimLight('#ffe0b0', -10)],
    printEffects: [createSaturation(1.12)],
  },
  streets: {
    backdrop: { lineWidth: 6, drawOverlay: drawStreetsOverlay },
    figure: { lineWidth: 7, rimColor: '#12e3ff', eyeShape: 'round' },
    figureEffects: STICKER_BORDER,
    headEffects: [smoothPhoto, createInkLines(0.85), applyCelShading, createOutline(INK, 15)],
    printEffects: [createSaturation(1.12)],
  },
  'manga-ink': {
    backdrop: {
      lineWidth: 3.5,
      mapColor: (color) => (color === INK ? INK : lightenColor(color, 0.1)),
      drawOverlay: drawMangaOverlay,
    },
    backdropEffects: [applyScreentone],
    figure: { lineWidth: 4, eyeShape: 'anime' },
    figureEffects: [createOutline(INK, 2), createOutline(WHITE, 8)],
    headEffects: [smoothPhoto, createInkLines(0.9), applyCelShading, createOutline(INK, 10)],
    printEffects: [applyInkWash],
  },
  'neon-noir': {
    backdrop: { lineWidth: 3, lineColor: '#0a0620', drawOverlay: drawNoirOverlay },
    figure: { lineWidth: 4.5, lineColor: '#0a0620', rimColor: '#3df0ff', eyeShape: 'natural' },
    figureEffects: [createRimLight('#ff4fb0', -12), createOutline('#0a0620', 3)],
    headEffects: [...INKED_HEAD, createRimLight('#3df0ff', 14), createOutline('#0a0620', 11)],
    printEffects: [createColorGrade('#030210', '#fcf6ff', 1.1)],
  },
  'golden-age': {
    backdrop: { lineWidth: 4, mapColor: createPaletteMap(PULP_INKS, 0.6) },
    figure: { lineWidth: 5.5, eyeShape: 'natural', headScale: 0.92 },
    figureEffects: [createOutline(INK, 3)],
    headEffects: [...INKED_HEAD, createOutline(INK, 13)],
    printEffects: [applyHalftone, createColorGrade('#1c1218', '#fff0c8')],
  },
  storybook: {
    backdrop: { lineWidth: 1.6, lineColor: '#6f5a86', shading: 0.12 },
    figure: { lineWidth: 2.2, lineColor: '#6b4a52', eyeShape: 'dot', headScale: 1.1 },
    headEffects: [smoothPhoto, createInkLines(0.35), createOutline('#6b4a52', 6)],
    printEffects: [applyWatercolor, createColorGrade('#180c10', '#fffaec', 1.14)],
  },
  'travel-poster': {
    backdrop: { mapColor: createPaletteMap(POSTER_INKS, 0.72) },
    figure: { mapColor: createPaletteMap(POSTER_INKS, 0.25), eyeShape: 'dot' },
    figureEffects: [createOutline('#fdeccb', 5)],
    headEffects: [
      smoothPhoto,
      applyCelShading,
      createColorGrade('#0c2a36', '#fff0d4'),
      createOutline('#12404f', 6),
    ],
  },
  'pixel-quest': {
    backdrop: { shading: 0.25 },
    figure: { lineWidth: 6, eyeShape: 'anime', headScale: 1.1 },
    figureEffects: [createOutline(INK, 4)],
    headEffects: [createInkLines(0.6), createOutline(INK, 15)],
    printEffects: [applyPixelGrid],
  },
  'sunday-strip': {
    backdrop: {
      lineWidth: 3,
      mapColor: (color) => (color === INK ? INK : lightenColor(color, 0.35)),
    },
    figure: { lineWidth: 4.2, eyeShape: 'dot', headScale: 1.08 },
    headEffects: [smoothPhoto, createInkLines(0.85), applyCelShading, createOutline(INK, 10)],
    printEffects: [createColorGrade('#141018', '#fcf4e0', 0.92)],
  },
};

export function getArtStyle(styleId) {
  if (!Object.hasOwn(ART_STYLES, styleId)) throw new Error(`Unknown styleId "${styleId}"`);
  return ART_STYLES[styleId];
}
