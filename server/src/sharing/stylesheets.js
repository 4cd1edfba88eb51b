import { Router } from 'express';
import { THEMES } from '../pages/themes/themes.js';
import { serveDirectory } from '../web/middleware.js';

function formatPaletteStylesheet({ paper, text, tint, bandAccent }) {
  return `:root { --paper: ${paper}; --text: ${text}; --tint: ${tint}; --glow: ${bandAccent}30; }`;
}

/** Serves the link page's own stylesheet, and one for the palette of each theme. */
export function createStylesheetRouter() {
  const router = Router();
  for (const [styleId, { palette }] of Object.entries(THEMES)) {
    router.get(`/palettes/${styleId}.css`, (request, response) => {
      response.type('css').send(formatPaletteStylesheet(palette));
    });
  }
  return router.use(serveDirectory(new URL('static', import.meta.url)));
}
