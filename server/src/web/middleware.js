import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import helmet from 'helmet';

const FONT_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@fontsource/poppins/400.css'),
);

/** A page has no script, and neither loads from nor posts to another origin. */
export const setContentSecurityPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    imgSrc: ["'self'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

export const serveDirectory = (url) => express.static(fileURLToPath(url));

/** Serves the stylesheets, the icon and the web font that all pages share. */
export function createStaticFileRouter() {
  return Router()
    .use('/static/fonts/poppins', express.static(FONT_DIRECTORY, { maxAge: '7d' }))
    .use('/static/brand', serveDirectory(new URL('../../assets/brand', import.meta.url)))
    .use('/static', serveDirectory(new URL('static', import.meta.url)));
}
