import { createBearerTokenHandler } from '../accounts/sessions.js';
import { createBatchLoader } from '../infrastructure/batch-loader.js';
import { findComicVersions } from './comic-repository.js';
import { getComicEtag } from './serialize-comic.js';

const COMIC_PATH_PATTERN = /^\/comics\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
// Nobody waits for a poll, so it can wait for others to share its queries.
const BATCH_DELAY_MS = 10;

/**
 * Wraps the HTTP request handler to answer 304 for a comic that has not changed. Most requests are
 * such polls, and Express would take several times as long to reach the same answer. Every other
 * request, and every failure, is left to `handleRequest`.
 */
export function answerUnchangedPolls(context, handleRequest) {
  const authenticateRequest = createBearerTokenHandler(context, BATCH_DELAY_MS);
  const loadVersion = createBatchLoader((ids) => findComicVersions(context.database, ids), {
    keyColumn: 'id',
    delayMs: BATCH_DELAY_MS,
  });

  async function isUnchanged(request, comicId) {
    const [isAuthenticated, comic] = await Promise.all([
      authenticateRequest(request),
      loadVersion(comicId),
    ]);
    const isOwner = isAuthenticated && comic?.userId === request.userId;
    return isOwner && getComicEtag(comic) === request.headers['if-none-match'];
  }

  return async (request, response) => {
    const etag = request.headers['if-none-match'];
    const comicId = request.method === 'GET' && etag && COMIC_PATH_PATTERN.exec(request.url)?.[1];
    if (comicId && (await isUnchanged(request, comicId).catch(() => false))) {
      response.writeHead(304, { ETag: etag, 'Cache-Control': 'private, no-cache' }).end();
    } else {
      handleRequest(request, response);
    }
  };
}
