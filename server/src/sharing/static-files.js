import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const FONT_PACKAGES = ['bangers', 'comic-relief', 'poppins'];

const require = createRequire(import.meta.url);

function serveDirectory(relativePath) {
  return express.static(fileURLToPath(new URL(relativePath, import.meta.url)));
}

/** Serves the stylesheets, the icon and the web fonts of the link page. */
export function createStaticFileRouter() {
  const router = Router();
  for (const name of FONT_PACKAGES) {
    const directory = dirname(require.resolve(`@fontsource/${name}/400.css`));
    router.use(`/fonts/${name}`, express.static(directory, { maxAge: '7d' }));
  }
  return router.use('/brand', serveDirectory('../../assets/brand')).use(serveDirectory('static'));
}
