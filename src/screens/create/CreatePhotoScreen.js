import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { Footnote } from '@/components/ui/Footnote';
import { SPACING } from '@/constants/theme';
import { useDraft } from '@/state/draft';

import { MissingSubjectsNotice } from './components/MissingSubjectsNotice';
import { PermissionExplainer } from './components/PermissionExplainer';
import { PhotoFooter } from './components/PhotoFooter';
import { PhotoIntro } from './components/PhotoIntro';
import { PhotoReview } from './components/PhotoReview';
import { SavedSubjectPicker } from './components/SavedSubjectPicker';
import { StepHeader } from './components/StepHeader';
import { usePhotoPicker } from './hooks/usePhotoPicker';
import { usePhotoStatuses } from './hooks/usePhotoStatuses';

export function CreatePhotoScreen({ navigation }) {
  const { t } = useTranslation('photo');
  const { photos } = useDraft();
  const scrollRef = useRef(null);
  const [selectedIndex, setSelectedIndex] = useState(Infinity);
  const photoIndex = Math.min(selectedIndex, photos.length - 1);
  const picker = usePhotoPicker({ shownPhoto: photos[photoIndex], onPick: setSelectedIndex });
  const statuses = usePhotoStatuses(photos);
  const hasPhoto = photos.length > 0;

  // The outcome of a pick appears at the top.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [picker.pendingMethod]);

  return (
    <Screen
      ref={scrollRef}
      header={<StepHeader step="photo" />}
      footer={
        <PhotoFooter
          statuses={statuses}
          photoIndex={photoIndex}
          picker={picker}
          onNext={() => navigation.navigate('CreateStory')}
        />
      }
      contentStyle={styles.content}
    >
      {picker.deniedMethod && <PermissionExplainer method={picker.deniedMethod} />}
      <MissingSubjectsNotice />
      {hasPhoto && (
        <PhotoReview
          photoIndex={photoIndex}
          statuses={statuses}
          picker={picker}
          onSelectPhoto={setSelectedIndex}
        />
      )}
      {hasPhoto || picker.deniedMethod ? (
        <SavedSubjectPicker />
      ) : (
        <PhotoIntro>
          <SavedSubjectPicker />
        </PhotoIntro>
      )}
      <Footnote icon="lock-closed-outline" text={t('step.privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
