import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/services/api/errors';

import { METHOD_ICONS } from '../photo-methods';
import { isPhotoRefusal } from '../render-problem';
import { CHIP_SIZE } from './SubjectList';

/** Shown while the photo has no list of subjects. */
export function DetectionStatus({ detection: { isPaused, error, retry }, onChangePhoto }) {
  const { t } = useTranslation('create');
  useAnnouncement(isPaused || error ? null : t('photo.scanning'));

  if (isPaused) return <Notice tone="warning" icon="cloud-offline" message={t('photo.offline')} />;
  if (error) {
    return (
      <>
        <Notice message={getErrorMessage(error)} />
        {isPhotoRefusal(error) ? (
          <Button
            variant="secondary"
            icon={METHOD_ICONS.library}
            label={t('photo.change')}
            onPress={onChangePhoto}
          />
        ) : (
          <Button variant="secondary" icon="refresh" label={t('common:retry')} onPress={retry} />
        )}
      </>
    );
  }
  return (
    <>
      <Text variant="heading">{t('photo.scanning')}</Text>
      <View style={styles.faces}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width={CHIP_SIZE} height={CHIP_SIZE} radius={RADII.pill} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ faces: { flexDirection: 'row', gap: SPACING.md } });
