import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';

/** One tab for each photo's status. `value` is the index of the shown photo. */
export function PhotoTabs({ statuses, value, onChange }) {
  const { t } = useTranslation('photo');

  return (
    <View role="tablist" style={styles.row}>
      {statuses.map(({ isRefused }, index) => (
        <Chip
          key={index}
          role="tab"
          icon={isRefused ? 'alert-circle' : 'image-outline'}
          label={t('photos.tab', { number: index + 1 })}
          isSelected={index === value}
          onPress={() => onChange(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
