import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/navigation/Screen';
import { Footnote } from '@/components/ui/Footnote';
import { SPACING } from '@/constants/theme';
import { usePhotoUriQuery } from '@/queries/photos';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import { setDraftPhoto, useDraft } from '@/state/draft';

import { PermissionExplainer } from './components/PermissionExplainer';
import { PhotoFooter } from './components/PhotoFooter';
import { PhotoIntro } from './components/PhotoIntro';
import { PhotoReview } from './components/PhotoReview';
import { StepHeader } from './components/StepHeader';
import { usePhotoPicker } from './hooks/usePhotoPicker';
import { useSubjectDetection } from './hooks/useSubjectDetection';
import { listKeptSubjects } from './subjects';

export function CreatePhotoScreen({ navigation }) {
  const { t } = useTranslation('create');
  const { photo, subjects } = useDraft();
  const scrollRef = useRef(null);
  const picker = usePhotoPicker();
  const detection = useSubjectDetection({ photo, subjects });
  const isFileMissing = usePhotoUriQuery(photo).data === null;

  useEffect(() => {
    if (isFileMissing) setDraftPhoto(null);
  }, [isFileMissing]);

  // The outcome of a pick appears at the top.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [picker.pendingMethod]);

  const isTooNarrow = getErrorCode(picker.error) === 'photo_too_narrow';
  const footer = (
    <>
      {picker.error && (
        <Notice message={isTooNarrow ? t('photo.tooNarrow') : getErrorMessage(picker.error)} />
      )}
      <PhotoFooter
        hasPhoto={Boolean(photo)}
        canContinue={detection.isPaused || listKeptSubjects(subjects).length > 0}
        picker={picker}
        onNext={() => navigation.navigate('CreateStory')}
      />
    </>
  );

  return (
    <Screen
      ref={scrollRef}
      header={<StepHeader step="photo" />}
      footer={footer}
      contentStyle={styles.content}
    >
      {picker.deniedMethod && <PermissionExplainer method={picker.deniedMethod} />}
      {photo && (
        <PhotoReview
          photo={photo}
          subjects={subjects}
          detection={detection}
          onChangePhoto={() => picker.pickPhoto('library')}
        />
      )}
      {!photo && !picker.deniedMethod && <PhotoIntro />}
      <Footnote icon="lock-closed-outline" text={t('photo.privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
