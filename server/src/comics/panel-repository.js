import { stringifyColumns } from './json-columns.js';

function selectCandidate(database, { comicId, index }) {
  return database('panelVersions').where({ comicId, panelIndex: index, isCandidate: true });
}

export async function updatePanel(transaction, { comicId, index }, changes) {
  await transaction('panels').where({ comicId, index }).update(stringifyColumns(changes));
}

export async function deletePendingPanels(transaction, comicId) {
  await transaction('panels').where({ comicId, status: 'pending' }).delete();
}

export async function failPendingPanels(transaction, comicId) {
  await transaction('panelVersions').where({ comicId, isCandidate: true }).delete();
  await transaction('panels')
    .where({ comicId, status: 'pending' })
    .update({ status: 'failed', unreviewedImageKey: null });
}

/** Makes `version` the panel's candidate, unless the current candidate's review is as good. */
export async function saveBetterCandidate(transaction, panelReference, version) {
  const candidate = await selectCandidate(transaction, panelReference).first('reviewScore');
  if (candidate?.reviewScore >= version.reviewScore) return;
  await selectCandidate(transaction, panelReference).delete();
  await transaction('panelVersions').insert({
    ...stringifyColumns(version),
    comicId: panelReference.comicId,
    panelIndex: panelReference.index,
    isCandidate: true,
  });
}

/** Returns the accepted version, or undefined when the panel has no candidate. */
export async function acceptCandidate(transaction, panelReference) {
  const [version] = await selectCandidate(transaction, panelReference).update(
    { isCandidate: false },
    ['id', 'artAspectRatio', 'heads'],
  );
  return version;
}

export async function updateVersion(transaction, versionId, changes) {
  await transaction('panelVersions').where({ id: versionId }).update(changes);
}

export function findRedrawRequest(database, { comicId, idempotencyKey }) {
  return database('redrawRequests').where({ comicId, idempotencyKey }).first();
}

export async function insertRedrawRequest(transaction, columns) {
  await transaction('redrawRequests').insert(columns);
}
