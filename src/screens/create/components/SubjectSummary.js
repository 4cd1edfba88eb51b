import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { listKeptSubjects } from '../subjects';

export function SubjectSummary({ subjects, canAdd }) {
  const { t } = useTranslation('create');
  const count = listKeptSubjects(subjects).length;
  const emptyMessage = t(subjects.length === 0 ? 'errors:no_subject' : 'photo.allRemoved');
  const message = count === 0 ? emptyMessage : t('photo.subjectCount', { count });

  // A Notice announces itself.
  useAnnouncement(count > 0 ? message : null);

  if (count === 0) {
    return (
      <>
        <Notice tone="warning" message={message} />
        {subjects.length === 0 && (
          <Text variant="caption" color="textSecondary">
            {t('photo.emptyHint')}
          </Text>
        )}
      </>
    );
  }
  return (
    <View>
      <Text variant="section">{message}</Text>
      {canAdd && (
        <Text variant="caption" color="textSecondary">
          {t('photo.addHint')}
        </Text>
      )}
    </View>
  );
}
