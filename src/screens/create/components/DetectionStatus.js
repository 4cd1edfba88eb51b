import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';

import { METHOD_ICONS } from '../photo-methods';
import { isPhotoRefusal } from '../render-problem';
import { AVATAR_SIZE } from './SubjectTile';

function ScanningStatus() {
  const { t } = useTranslation('photo');
  useAnnouncement(t('step.scanning'));

  return (
    <>
      <Text variant="heading">{t('step.scanning')}</Text>
      <View style={styles.faces}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
        ))}
      </View>
    </>
  );
}

/** Shown for a photo whose `status` is not ready. */
export function DetectionStatus({
  status: { name, error, retryDetection },
  onChangePhoto,
  onEditPhoto,
}) {
  const { t } = useTranslation('photo');

  if (name === 'scanning') return <ScanningStatus />;
  if (name === 'offline') {
    return <Notice tone="warning" icon="cloud-offline" message={t('step.offline')} />;
  }

  function getAction() {
    if (getErrorCode(error) === 'too_many_subjects') {
      return { icon: 'crop', label: t('step.cropToFit'), onPress: onEditPhoto };
    }
    if (name === 'unsafe' || isPhotoRefusal(error)) {
      return { icon: METHOD_ICONS.library, label: t('step.change'), onPress: onChangePhoto };
    }
    return { icon: 'refresh', label: t('common:retry'), onPress: retryDetection };
  }

  return (
    <>
      <Notice message={name === 'unsafe' ? t('step.unsafe') : getErrorMessage(error)} />
      <Button variant="secondary" {...getAction()} />
    </>
  );
}

const styles = StyleSheet.create({ faces: { flexDirection: 'row', gap: SPACING.md } });
