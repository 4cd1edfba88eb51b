import { customAlphabet } from 'nanoid';
import { findComic, incrementRevision } from '../comics/comic-repository.js';
import { assertHasPage } from '../comics/comic-status.js';
import { changeOwnedComic } from '../comics/owned-comic.js';
import { findShareLink, insertShareLink, revokeShareLink } from './share-link-repository.js';
import { assertNotTakenDown } from './takedown.js';

// No "-" or "_": chat apps drop them from the end of a link, or read them as formatting.
const SLUG_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SLUG_PATTERN = /^[0-9A-Za-z]{10}$/;

const createSlug = customAlphabet(SLUG_ALPHABET, 10);

export const getLinkPath = (slug) => `/s/${slug}`;

async function ensureShareLink(transaction, comic) {
  assertHasPage(comic);
  assertNotTakenDown(comic);
  if (comic.shareSlug) return;
  await insertShareLink(transaction, { slug: createSlug(), comicId: comic.id });
  await incrementRevision(transaction, comic.id);
}

/** Returns the comic's active link. The comic's row lock makes concurrent calls share one. */
export async function shareComic({ configuration, database, rateLimiter }, reference) {
  const { shareSlug } = await rateLimiter.runWithinLimit('editByUser', reference.userId, () =>
    changeOwnedComic(database, reference, ensureShareLink),
  );
  return { slug: shareSlug, url: configuration.publicUrl + getLinkPath(shareSlug) };
}

export async function stopSharingComic({ database }, reference) {
  await changeOwnedComic(database, reference, async (transaction, comic) => {
    await revokeShareLink(transaction, comic.id);
    await incrementRevision(transaction, comic.id);
  });
}

/** Returns the comic that `slug` shares, or undefined for a revoked, deleted or unknown link. */
export async function findSharedComic(database, slug) {
  const link = SLUG_PATTERN.test(slug) && (await findShareLink(database, { slug, revoked: false }));
  const comic = link && (await findComic(database, { id: link.comicId }));
  return comic?.shareSlug === slug ? comic : undefined;
}
