import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { THEMES } from '../pages/themes/themes.js';

const FONT_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@fontsource/poppins/400.css'),
);

function serveDirectory(relativePath) {
  return express.static(fileURLToPath(new URL(relativePath, import.meta.url)));
}

function formatPaletteStylesheet({ paper, text, tint, bandAccent }) {
  return `:root { --paper: ${paper}; --text: ${text}; --tint: ${tint}; --glow: ${bandAccent}30; }`;
}

/** Serves the stylesheets, the icon and the web font of the link page. */
export function createStaticFileRouter() {
  const router = Router();
  for (const [styleId, { palette }] of Object.entries(THEMES)) {
    router.get(`/palettes/${styleId}.css`, (request, response) => {
      response.type('css').send(formatPaletteStylesheet(palette));
    });
  }
  return router
    .use('/fonts/poppins', express.static(FONT_DIRECTORY, { maxAge: '7d' }))
    .use('/brand', serveDirectory('../../assets/brand'))
    .use(serveDirectory('static'));
}
