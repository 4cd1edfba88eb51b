import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useDraft } from '@/state/draft';

/** Asks for a new photo of saved subjects whose photo is deleted, and then for a check of their names. */
export function MissingSubjectsNotice() {
  const { t } = useTranslation('photo');
  const { photos, subjects, missingSubjects } = useDraft();
  const missingNames = missingSubjects.map(({ name }) => name).filter(Boolean);

  if (photos.length > 0) {
    const hasKeptName = subjects.some(
      ({ photoKey, name }) => photoKey && missingNames.includes(name),
    );
    return hasKeptName ? <Notice tone="primary" message={t('missing.namesKept')} /> : null;
  }

  const absentSubjects = missingSubjects.filter(
    ({ name }) => !name || subjects.every((subject) => subject.name !== name),
  );
  if (absentSubjects.length === 0) return null;
  const names = absentSubjects.map(({ name, kind }) => name || t(`kind.${kind}`));
  return (
    <Notice
      tone="warning"
      message={t('missing.photoDeleted', { names: names.join(t('nameSeparator')) })}
    />
  );
}
