import { loadSubjectReferences } from '../../photos/subject-references.js';
import { listSubjectIds } from '../comic-status.js';
import { PhotoExpiredError } from './step-errors.js';

/** The subjects as the models get them. Each job loads them, so a deleted photo is not sent again. */
export async function loadComicReferences(context, comic) {
  const references = await loadSubjectReferences(context, listSubjectIds(comic));
  if (!references?.length) throw new PhotoExpiredError('A photo of the subjects is deleted');
  return references.map((reference, index) => {
    const { name, outfit } = comic.subjects[index];
    return { ...reference, name: name || undefined, outfit: outfit ?? undefined };
  });
}
