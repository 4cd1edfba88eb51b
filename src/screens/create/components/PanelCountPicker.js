import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GridGlyph } from '@/components/comic/GridGlyph';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import limits from '@/services/api/limits.json';

export function PanelCountPicker({ value, onChange }) {
  const { t } = useTranslation('create');

  return (
    <View role="radiogroup" aria-label={t('options.panels')} style={styles.row}>
      {limits.panelCounts.map((count) => {
        const isSelected = count === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('common:panelCount', { count })}
            aria-checked={isSelected}
            onPress={() => onChange(count)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <GridGlyph cellColors={Array(count).fill(color)} />
            <Text variant="label" color={color}>
              {count}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentTint },
});
