import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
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
        icon="caret-back"
        label={t('previousVersion')}
        {...getStepProps(versionIndex - 1)}
      />
      <Text variant="label" align="center" style={styles.position}>
        {position}
      </Text>
      <IconButton
        icon="caret-forward"
        label={t('nextVersion')}
        {...getStepProps(versionIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  position: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
