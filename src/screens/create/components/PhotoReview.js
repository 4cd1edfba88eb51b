import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/components/feedback/useActionMenu';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { IconButton } from '@/components/ui/IconButton';
import limits from '@/services/api/limits.json';
import { useDraft } from '@/state/draft';
import { removeDraftPhoto } from '@/state/draft-subjects';
import { listBlurredFaces, listPhotoSubjects } from '@/utils/photo-subjects';

import { useSubjectEditing } from '../hooks/useSubjectEditing';
import { METHOD_ICONS } from '../photo-methods';
import { DetectionStatus } from './DetectionStatus';
import { PhotoPreview } from './PhotoPreview';
import { PhotoTabs } from './PhotoTabs';
import { SubjectList } from './SubjectList';
import { SubjectSummary } from './SubjectSummary';

const { maxSubjectCount } = limits.photo;

function AddPhotoButton({ picker }) {
  const { t } = useTranslation('photo');
  const showActionMenu = useActionMenu();
  const actions = Object.entries(METHOD_ICONS).map(([method, icon]) => ({
    label: t(`step.${method}`),
    icon,
    onPress: () => picker.addPhoto(method),
  }));

  return (
    <Button
      variant="outline"
      isCompact
      icon="duplicate-outline"
      label={t('photos.add')}
      isDisabled={Boolean(picker.pendingMethod)}
      onPress={() => showActionMenu({ title: t('photos.add'), actions })}
    />
  );
}

/** The draft's photo at `photoIndex`, and the subjects of all its photos. */
export function PhotoReview({ photoIndex, statuses, picker, onSelectPhoto }) {
  const { t } = useTranslation('photo');
  const navigation = useNavigation();
  const { photos, subjects } = useDraft();
  const photo = photos[photoIndex];
  const status = statuses[photoIndex];
  const editing = useSubjectEditing(photo);
  const isReady = status.name === 'ready';
  const hasSubjects = listPhotoSubjects(subjects, photo).length > 0;
  const isBelowLimit = subjects.length < maxSubjectCount;
  const openPhotoEditor = () => navigation.navigate('PhotoEditor', { photoKey: photo.fileName });

  return (
    <>
      <PhotoPreview
        photo={photo}
        subjects={subjects}
        isScanning={status.name === 'scanning'}
        isCompact={status.name !== 'scanning' && !(isReady && hasSubjects)}
        onPressPoint={isReady ? editing.showPointMenu : undefined}
      >
        <Button
          variant="plain"
          isCompact
          icon="crop"
          label={t('crop.title')}
          onPress={openPhotoEditor}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('photos.remove')}
          onPress={() => removeDraftPhoto(photo.fileName)}
        />
      </PhotoPreview>
      {photos.length > 1 && (
        <PhotoTabs statuses={statuses} value={photoIndex} onChange={onSelectPhoto} />
      )}
      {isReady ? (
        <>
          <SubjectSummary photo={photo} editing={editing} onEditPhoto={openPhotoEditor} />
          <SubjectList editing={editing} canMark={isBelowLimit && hasSubjects} />
          {editing.removedSubjects.length > 0 && (
            <Footnote icon="eye-off-outline" text={t('step.blurNote')} />
          )}
          {listBlurredFaces(photo, subjects).length > 0 && (
            <Footnote icon="eye-off-outline" text={t('step.backgroundNote')} />
          )}
        </>
      ) : (
        <DetectionStatus
          status={status}
          onChangePhoto={() => picker.changePhoto('library')}
          onEditPhoto={openPhotoEditor}
        />
      )}
      {hasSubjects && isBelowLimit && !status.isRefused && <AddPhotoButton picker={picker} />}
    </>
  );
}
