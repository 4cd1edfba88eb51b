import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { updateScriptPreview } from '@/state/script-preview';

export function VersionPager({ preview: { versions, versionIndex }, isLocked }) {
  const { t } = useTranslation('create', { keyPrefix: 'script' });
  const position = t('version', { number: versionIndex + 1, total: versions.length });
  useAnnouncement(position);

  const getStepProps = (index) => ({
    isDisabled: isLocked || !versions[index],
    onPress: () => updateScriptPreview({ versionIndex: index }),
  });

  return (
    <View style={styles.pager}>
      <IconButton
        icon="arrow-back"
        label={t('previousVersion')}
        {...getStepProps(versionIndex - 1)}
      />
      <Text variant="label" align="center" style={styles.position}>
        {position}
      </Text>
      <IconButton
        icon="arrow-forward"
        label={t('nextVersion')}
        {...getStepProps(versionIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
