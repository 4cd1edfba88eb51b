import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import limits from '@/services/api/limits.json';
import { useDraft } from '@/state/draft';
import { listPhotoSubjects } from '@/utils/photo-subjects';

const { maxSubjectCount } = limits.photo;

function SubjectCount({ message }) {
  const { t } = useTranslation('photo');
  useAnnouncement(message);

  return (
    <View>
      <Text variant="section">{message}</Text>
      <Text variant="caption" color="textSecondary">
        {t('step.editHint')}
      </Text>
    </View>
  );
}

/** The ways to continue with a photo that has no subject: mark one, or rotate the photo. */
function EmptyPhotoActions({ editing, onEditPhoto }) {
  const { t } = useTranslation('photo');
  const hasRemovedSubjects = editing.removedSubjects.length > 0;

  return (
    <View style={styles.actions}>
      <Notice
        tone="warning"
        message={t(hasRemovedSubjects ? 'step.allRemoved' : 'errors:no_subject')}
      />
      <View style={styles.buttons}>
        {editing.listMarkActions().map((action) => (
          <Button
            key={action.label}
            variant="secondary"
            isCompact
            style={styles.button}
            {...action}
          />
        ))}
      </View>
      {!hasRemovedSubjects && (
        <Button
          variant="plain"
          isCompact
          icon="refresh"
          label={t('step.rotateHint')}
          onPress={onEditPhoto}
        />
      )}
    </View>
  );
}

export function SubjectSummary({ photo, editing, onEditPhoto }) {
  const { t } = useTranslation('photo');
  const { subjects } = useDraft();
  const count = listPhotoSubjects(subjects, photo).length;

  if (count === 0) return <EmptyPhotoActions editing={editing} onEditPhoto={onEditPhoto} />;
  const message =
    count === subjects.length
      ? t('step.subjectCount', { count })
      : t('step.totalCount', { subjectCount: subjects.length, maxSubjectCount });
  return <SubjectCount message={message} />;
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
