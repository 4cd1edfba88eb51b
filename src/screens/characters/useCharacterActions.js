import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { useDeleteSubjectMutation, useRenameSubjectMutation } from '@/queries/subjects';
import limits from '@/services/api/limits.json';

/** `subjects` is the whole saved list. */
export function useCharacterActions(subjects) {
  const { t } = useTranslation('photo');
  const { showConfirmation, showPrompt } = useDialogs();
  const { showToast } = useToast();
  const renaming = useRenameSubjectMutation();
  const deletion = useDeleteSubjectMutation();

  const getName = ({ name, kind }) => name || t(`kind.${kind}`);

  const promptForName = ({ id, name }) =>
    showPrompt({
      title: t('characters.renameTitle'),
      message: t('characters.renameMessage'),
      label: t('editor.name'),
      initialValue: name,
      limits: limits.subjectName,
      onSubmit: (newName) => renaming.mutateAsync({ id, name: newName }),
    });

  function confirmDeletion(subject) {
    const otherNames = subjects
      .filter(({ id, photoId }) => photoId === subject.photoId && id !== subject.id)
      .map(getName);
    const othersDetail = {
      icon: 'people-outline',
      text: t('characters.deleteOthers', { names: otherNames.join(t('nameSeparator')) }),
    };

    showConfirmation({
      title: t('characters.deleteTitle', { name: getName(subject) }),
      details: [
        { icon: 'image-outline', text: t('characters.deletePhoto') },
        ...(otherNames.length > 0 ? [othersDetail] : []),
        { icon: 'book-outline', text: t('characters.deleteComics') },
      ],
      confirmLabel: t('common:delete'),
      isDestructive: true,
      async onConfirm() {
        await deletion.mutateAsync(subject);
        showToast(t('characters.deleted'));
      },
    });
  }

  return { getName, promptForName, confirmDeletion };
}
