import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/components/feedback/useActionMenu';
import { useToast } from '@/context/ToastContext';
import limits from '@/services/api/limits.json';
import { updateDraft } from '@/state/draft';

import {
  addSubject,
  containsPoint,
  listKeptSubjects,
  removeSubject,
  restoreSubject,
} from '../subjects';
import { useSubjectLabel } from './useSubjectLabel';

const { maxSubjectCount } = limits.photo;

const KIND_ICONS = { person: 'person-add-outline', pet: 'paw-outline' };

export function useSubjectEditing({ photo, subjects }) {
  const { t } = useTranslation('create');
  const { showToast } = useToast();
  const showActionMenu = useActionMenu();
  const getLabel = useSubjectLabel(subjects);

  function saveSubjects(newSubjects) {
    if (listKeptSubjects(newSubjects).length <= maxSubjectCount) {
      updateDraft({ subjects: newSubjects });
    } else {
      showToast(t('photo.limitReached', { maxSubjectCount }), 'warning');
    }
  }

  const addSubjectAt = (kind, point) =>
    saveSubjects(addSubject(subjects, photo, { id: randomUUID(), kind, point }));

  const getToggleAction = (subject) => ({
    label: t(subject.isRemoved ? 'subject.restore' : 'subject.remove', {
      subject: getLabel(subject),
    }),
    icon: subject.isRemoved ? 'arrow-undo-outline' : 'person-remove-outline',
    onPress: () =>
      saveSubjects((subject.isRemoved ? restoreSubject : removeSubject)(subjects, subject.id)),
  });

  /** Adding is offered inside a box too, because a held pet lies inside its owner's box. */
  function showPointMenu(point) {
    const tappedSubjects = subjects.filter(({ boundingBox }) => containsPoint(boundingBox, point));
    const addActions = Object.entries(KIND_ICONS).map(([kind, icon]) => ({
      label: t(`add.${kind}`),
      icon,
      onPress: () => addSubjectAt(kind, point),
    }));
    showActionMenu({ actions: [...tappedSubjects.map(getToggleAction), ...addActions] });
  }

  return { addSubjectAt, getToggleAction, showPointMenu };
}
