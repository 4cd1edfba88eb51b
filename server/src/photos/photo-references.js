import { loadSubjectReferences } from './subject-references.js';
import { listPhotoSubjects } from './subject-repository.js';

export async function loadPhotoReferences(context, photoReference) {
  const rows = await listPhotoSubjects(context.database, photoReference);
  const subjects = await loadSubjectReferences(
    context,
    rows.map(({ id }) => id),
  );
  return subjects?.length ? { photo: subjects[0].photo, subjects } : undefined;
}
