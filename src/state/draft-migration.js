// Version 1 stored no crop or blur region, so the previews use the subject's box for both.
const createDetectedSubject = ({ kind, boundingBox, isFace }) => ({
  kind,
  boundingBox,
  isFace,
  cropBox: boundingBox,
  blurBox: boundingBox,
});

function migratePhoto(photo, subjects) {
  const detectedSubjects = subjects?.filter(({ isManual }) => !isManual).map(createDetectedSubject);
  const keptSubjects = (subjects ?? []).filter(({ isRemoved }) => !isRemoved);
  return {
    photos: [{ ...photo, detectedSubjects: detectedSubjects ?? null }],
    subjects: keptSubjects.map(({ id, kind, name, boundingBox, isManual }) => ({
      key: id,
      kind,
      name,
      photoKey: photo.fileName,
      boundingBox,
      detectedBox: isManual ? null : boundingBox,
    })),
  };
}

/** Version 1 had one photo, listed its removed subjects too, and named its owner in `ownerId`. */
export function migrateVersionOneDraft({ photo, subjects, ownerId, lastRequest, ...choices }) {
  const draft = { ...choices, ...(photo ? migratePhoto(photo, subjects) : { photos: [] }) };
  return ownerId ? { suspension: { accountId: ownerId, draft } } : draft;
}
