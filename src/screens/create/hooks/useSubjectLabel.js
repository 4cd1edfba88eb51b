import { useTranslation } from 'react-i18next';

import { normalizeText } from '@/utils/text';

/** Returns a function that gives a subject's kind and its number in `subjects`: "Person 1". */
export function useSubjectLabel(subjects) {
  const { t } = useTranslation('photo');

  return ({ key, kind }) =>
    t(`subject.${kind}`, { number: subjects.findIndex((subject) => subject.key === key) + 1 });
}

/** Returns a function that gives a subject's name, or its label if it has none. */
export function useSubjectName(subjects) {
  const getSubjectLabel = useSubjectLabel(subjects);

  return (subject) => normalizeText(subject.name) || getSubjectLabel(subject);
}
