import { useTranslation } from 'react-i18next';

import { listKeptSubjects } from '../subjects';

/** Kept subjects are numbered as on the photo. Removed ones take the numbers after those. */
export function useSubjectLabel(subjects) {
  const { t } = useTranslation('create');
  const removedSubjects = (subjects ?? []).filter(({ isRemoved }) => isRemoved);
  const orderedIds = [...listKeptSubjects(subjects), ...removedSubjects].map(({ id }) => id);

  return ({ id, kind }) => t(`subject.${kind}`, { number: orderedIds.indexOf(id) + 1 });
}
