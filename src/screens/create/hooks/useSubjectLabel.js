import { useTranslation } from 'react-i18next';

/** Returns a function that gives a subject's kind and its number in `subjects`: "Person 1". */
export function useSubjectLabel(subjects) {
  const { t } = useTranslation('photo');

  return ({ key, kind }) =>
    t(`subject.${kind}`, { number: subjects.findIndex((subject) => subject.key === key) + 1 });
}
