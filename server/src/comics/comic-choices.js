import { isNil, pick, uniq } from 'es-toolkit';
import { ApiError, assertValid } from '../http/api-error.js';
import { assertPrintableText } from '../photos/printable-text.js';
import { findOwnedSubjects, listPhotoSubjects } from '../photos/subject-repository.js';
import { assertHasPage, assertHasPhotos, listSubjectIds } from './comic-status.js';
import { getOwnedComic } from './owned-comic.js';
import { summarizeEpisode } from './series.js';
import { listStoryTexts } from './text-safety.js';
import { assertValidChoices, INHERITED_FIELDS } from './valid-choices.js';

export const createPhotoNotFoundError = () =>
  new ApiError(404, 'photo_not_found', 'A photo of photoId or subjectIds does not exist.');

async function getPreviousComic(database, { userId, body }) {
  if (!body.previousComicId) return undefined;
  const comic = await getOwnedComic(database, { userId, comicId: body.previousComicId });
  assertHasPage(comic);
  return comic;
}

/** Resolves to the subjects' rows, each with the `name` that it has unless the request gives one. */
async function findRequestedSubjects(database, { userId, body }, previousComic) {
  const { photoId, subjectIds } = body;
  if (photoId) {
    const subjects = await listPhotoSubjects(database, { userId, photoId });
    return subjects.map((subject) => ({ ...subject, name: undefined }));
  }
  if (!subjectIds) assertHasPhotos(previousComic);
  const subjects = await findOwnedSubjects(database, {
    userId,
    subjectIds: subjectIds ?? listSubjectIds(previousComic),
  });
  const namedSubjects = subjectIds ? subjects : previousComic.subjects;
  return subjects.map((subject, index) => ({ ...subject, name: namedSubjects[index].name ?? '' }));
}

function assertValidSubjects(subjects, { subjectNames, leadIndex }) {
  const subjectCount = subjects.length;
  if (subjectCount === 0) throw createPhotoNotFoundError();
  assertValid(
    uniq(subjects.map(({ id }) => id)).length === subjectCount,
    'subjectIds has a subject twice.',
  );
  assertValid(
    subjectNames.length <= subjectCount,
    `subjectNames has ${subjectNames.length} items, but subjectCount is ${subjectCount}.`,
  );
  assertValid(
    isNil(leadIndex) || leadIndex < subjectCount,
    `leadIndex is ${leadIndex}, but subjectCount is ${subjectCount}.`,
  );
}

/**
 * Validates what POST /comics and POST /scripts have in common. Resolves to `choices`, which has
 * the form of a comic, and for a sequel to its `previousComic`.
 */
export async function resolveChoices(database, request) {
  const previousComic = await getPreviousComic(database, request);
  const body = { ...pick(previousComic ?? {}, INHERITED_FIELDS), ...request.body };
  assertValidChoices(body, previousComic);
  const rows = await findRequestedSubjects(database, request, previousComic);
  assertValidSubjects(rows, body);

  const subjects = rows.map(({ id, kind, name }, index) => ({
    subjectId: id,
    kind,
    name: body.subjectNames[index] ?? name,
  }));
  const choices = {
    photoId: rows[0].photoId,
    subjects,
    subjectNames: subjects.map(({ name }) => name ?? ''),
    templateId: body.templateId ?? null,
    storyText: body.storyText ?? null,
    leadIndex: body.leadIndex ?? null,
    detailText: body.detailText || null,
    previousComicId: previousComic?.id ?? null,
    previousEpisode: previousComic ? summarizeEpisode(previousComic) : null,
    styleId: body.styleId,
    panelCount: body.panelCount,
    captionLang: body.captionLang,
  };
  assertPrintableText(listStoryTexts(choices));
  return { choices, previousComic };
}
