import { Children, Fragment } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SettingsGroup({ title, style, children }) {
  return (
    <View style={[styles.group, style]}>
      {title && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

/** `tone` colours the icon tile. `trailing` replaces the chevron. */
export function SettingsRow({
  icon,
  tone = 'primary',
  label,
  description,
  value,
  trailing,
  isLoading = false,
  ...props
}) {
  const chevron = <Icon name="chevron-forward" size={18} color="textSecondary" />;

  return (
    <Touchable pressedScale={0.98} isDisabled={isLoading} style={styles.row} {...props}>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: COLORS[`${tone}Tint`] }]}>
          <Icon name={icon} size={18} color={tone} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'} style={styles.label}>
            {label}
          </Text>
          {value && (
            <Text variant="caption" color="textSecondary">
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {isLoading ? <ActivityIndicator color={COLORS.textSecondary} /> : (trailing ?? chevron)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  groupTitle: { marginLeft: SPACING.xs },
  card: { borderRadius: RADII.lg, backgroundColor: COLORS.surface },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: 14,
    backgroundColor: COLORS.border,
  },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  iconTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
