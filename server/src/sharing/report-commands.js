import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { readPageImage } from '../comics/comic-art.js';
import { findComic } from '../comics/comic-repository.js';
import { assertHasPage } from '../comics/comic-status.js';
import { deleteComic } from '../comics/delete-comic.js';
import { ApiError } from '../http/api-error.js';
import { deleteReports, listReports } from '../reports/report-repository.js';
import { findShareLink } from './share-link-repository.js';
import { getLinkPath } from './share-links.js';
import { reinstateComic, takeDownComic } from './takedown.js';

const USAGE = `Usage: npm run reports -- [COMMAND COMIC]
COMIC is a comic's id, or any link or slug that it has had.
  list              Lists the open reports (the default).
  save-page COMIC   Saves the page as a JPEG in a temporary directory, for review.
  take-down COMIC   Revokes the link, bars new links and exports, and closes the reports.
  reinstate COMIC   Lets a comic that was taken down be shared and exported again.
  dismiss COMIC     Closes the reports and changes nothing else.
  delete COMIC      Deletes the comic and its files for good.`;

/** JSON, with further escapes for the characters that a terminal would act on. */
function quoteText(text) {
  return JSON.stringify(text).replace(
    /[\p{Control}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function formatReportedComic(comic, reports, publicUrl) {
  const link = comic.shareSlug ? publicUrl + getLinkPath(comic.shareSlug) : 'not shared';
  const lines = reports.map(
    ({ createdAt, source, reason, comment }) =>
      `  ${createdAt.toISOString()}  ${source}  ${reason}  ${quoteText(comment)}`,
  );
  return [`${comic.id}  ${quoteText(comic.title)}  ${link}`, ...lines].join('\n');
}

async function formatOpenReports({ configuration, database }) {
  const reportsByComicId = groupBy(await listReports(database), ({ comicId }) => comicId);
  const entries = [];
  for (const [id, reports] of Object.entries(reportsByComicId)) {
    const comic = await findComic(database, { id });
    if (comic) entries.push(formatReportedComic(comic, reports, configuration.publicUrl));
  }
  return entries.join('\n\n') || 'No open reports.';
}

async function getTargetComic(database, target) {
  const slug = target.match(/\/s\/(\w+)/)?.[1] ?? target;
  const id = z.guid().safeParse(target).data ?? (await findShareLink(database, { slug }))?.comicId;
  const comic = id && (await findComic(database, { id }));
  if (!comic) throw new ApiError(404, 'not_found', `No comic has the id, link or slug ${target}.`);
  return comic;
}

const COMIC_COMMANDS = {
  async 'save-page'(context, comic) {
    assertHasPage(comic);
    const path = join(await mkdtemp(join(tmpdir(), 'panelkin-')), `${comic.id}.jpg`);
    await writeFile(path, await readPageImage(context, comic, 'page'));
    return `Saved ${path}`;
  },
  async 'take-down'({ database }, { id }) {
    await takeDownComic(database, id);
    return `Took down comic ${id}.`;
  },
  async reinstate({ database }, { id }) {
    await reinstateComic(database, id);
    return `Reinstated comic ${id}.`;
  },
  async dismiss({ database }, { id }) {
    return `Reports closed: ${await deleteReports(database, id)}.`;
  },
  async delete(context, { id, userId }) {
    await deleteComic(context, { comicId: id, userId });
    return `Deleted comic ${id}.`;
  },
};

/** Runs the operator's command line, and resolves to its output. */
export async function runReportCommand(context, [commandName = 'list', ...targets]) {
  if (commandName === 'list') return formatOpenReports(context);
  if (!Object.hasOwn(COMIC_COMMANDS, commandName) || targets.length !== 1) {
    throw new ApiError(400, 'invalid_request', USAGE);
  }
  return COMIC_COMMANDS[commandName](context, await getTargetComic(context.database, targets[0]));
}
