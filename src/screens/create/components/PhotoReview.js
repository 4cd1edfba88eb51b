import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/Footnote';
import limits from '@/services/api/limits.json';

import { useSubjectEditing } from '../hooks/useSubjectEditing';
import { listKeptSubjects } from '../subjects';
import { AddSubjectDialog } from './AddSubjectDialog';
import { DetectionStatus } from './DetectionStatus';
import { PhotoPreview } from './PhotoPreview';
import { SubjectList } from './SubjectList';
import { SubjectSummary } from './SubjectSummary';

export function PhotoReview({ photo, subjects, detection, onChangePhoto }) {
  const { t } = useTranslation('create');
  const [isAdding, setIsAdding] = useState(false);
  const { addSubjectAt, getToggleAction, showPointMenu } = useSubjectEditing({ photo, subjects });
  const canAdd = listKeptSubjects(subjects).length < limits.photo.maxSubjectCount;

  return (
    <>
      <PhotoPreview
        photo={photo}
        subjects={subjects}
        isScanning={detection.isScanning}
        onPressPoint={showPointMenu}
      />
      {subjects ? (
        <>
          <SubjectSummary subjects={subjects} canAdd={canAdd} />
          <SubjectList
            photo={photo}
            subjects={subjects}
            getToggleAction={getToggleAction}
            onAdd={canAdd ? () => setIsAdding(true) : undefined}
          />
          {subjects.some(({ isRemoved }) => isRemoved) && (
            <Footnote icon="eye-off-outline" text={t('photo.blurNote')} />
          )}
        </>
      ) : (
        <DetectionStatus detection={detection} onChangePhoto={onChangePhoto} />
      )}
      {isAdding && (
        <AddSubjectDialog photo={photo} onAdd={addSubjectAt} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
