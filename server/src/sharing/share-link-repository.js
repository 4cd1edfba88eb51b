export async function insertShareLink(transaction, { slug, comicId }) {
  await transaction('shareLinks').insert({ slug, comicId });
}

export async function revokeShareLink(transaction, comicId) {
  await transaction('shareLinks').where({ comicId, revoked: false }).update({ revoked: true });
}

export function findShareLink(database, columnValues) {
  return database('shareLinks').where(columnValues).first();
}
