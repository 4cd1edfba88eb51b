/** Returns false for a repeated report from the app. */
export async function insertReport(database, { comicId, source, reason, comment }) {
  const rows = await database('reports')
    .insert({ comicId, source, reason, comment })
    .onConflict()
    .ignore()
    .returning('id');
  return rows.length > 0;
}

/** Oldest first. `columnValues` narrows the list. */
export function listReports(database, columnValues = {}) {
  return database('reports').where(columnValues).orderBy('id');
}

/** Returns the number of reports that were deleted. */
export function deleteReports(database, comicId) {
  return database('reports').where({ comicId }).delete();
}
