import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/components/feedback/useActionMenu';
import { useToast } from '@/context/ToastContext';
import { useDraft } from '@/state/draft';
import { addPhotoSubject, removeDraftSubject } from '@/state/draft-subjects';
import { containsPoint } from '@/utils/boxes';
import {
  createDetectedFields,
  findDuplicateSubject,
  listPhotoSubjects,
  listRemovedSubjects,
} from '@/utils/photo-subjects';

import { useSubjectName } from './useSubjectLabel';
import { useSubjectLimit } from './useSubjectLimit';

const KIND_ICONS = { pet: 'paw-outline', person: 'person-add-outline' };

const PHOTO_CENTER = { x: 0.5, y: 0.5 };

/** The corrections that the user can make to the subjects of `photo`. */
export function useSubjectEditing(photo) {
  const { t } = useTranslation('photo');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const showActionMenu = useActionMenu();
  const runActionWithinLimit = useSubjectLimit();
  const { subjects } = useDraft();
  const getName = useSubjectName(subjects);

  const openEditor = ({ photoKey, key }) =>
    navigation.navigate('SubjectEditor', { photoKey, subjectKey: key });

  function restoreSubject(fields) {
    if (findDuplicateSubject(fields, subjects)) showToast(t('editor.duplicate'), 'warning');
    else runActionWithinLimit(() => addPhotoSubject(fields));
  }

  const getEditAction = (subject) => ({
    label: t('subject.edit', { subject: getName(subject) }),
    icon: 'scan-outline',
    onPress: () => openEditor(subject),
  });

  const getRemoveAction = (subject) => ({
    label: t('subject.remove', { subject: getName(subject) }),
    icon: 'person-remove-outline',
    onPress: () => removeDraftSubject(subject.key),
  });

  // Removed subjects take the numbers after the kept ones.
  const removedSubjects = listRemovedSubjects(photo, subjects).map((detected, index) => {
    const fields = createDetectedFields(photo, detected);
    const subject = t(`subject.${detected.kind}`, { number: subjects.length + index + 1 });
    const restoreAction = {
      label: t('subject.restore', { subject }),
      icon: 'arrow-undo-outline',
      onPress: () => restoreSubject(fields),
    };
    return { ...fields, restoreAction };
  });

  const listMarkActions = (point = PHOTO_CENTER) =>
    Object.entries(KIND_ICONS).map(([kind, icon]) => ({
      label: t(`mark.${kind}`),
      icon,
      onPress: () =>
        runActionWithinLimit(() =>
          navigation.navigate('SubjectEditor', { photoKey: photo.fileName, kind, point }),
        ),
    }));

  /** Marking is offered inside a box too, because a held pet lies inside its owner's box. */
  function showPointMenu(point) {
    const isTapped = ({ boundingBox }) => containsPoint(boundingBox, point);
    const tappedSubjects = listPhotoSubjects(subjects, photo).filter(isTapped);
    showActionMenu({
      actions: [
        ...tappedSubjects.flatMap((subject) => [getEditAction(subject), getRemoveAction(subject)]),
        ...removedSubjects.filter(isTapped).map(({ restoreAction }) => restoreAction),
        ...listMarkActions(point),
      ],
    });
  }

  return {
    removedSubjects,
    getName,
    getEditAction,
    listMarkActions,
    showPointMenu,
    showMarkMenu: () => showActionMenu({ actions: listMarkActions() }),
  };
}
