import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'textOnColor',
  secondary: 'text',
  outline: 'text',
  danger: 'textOnColor',
  light: 'textOnColor',
  plain: 'primary',
};

/** A button without a `label` needs an `aria-label`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const color = isDisabled ? 'textSecondary' : CONTENT_COLORS[variant];
  const variantStyle = isDisabled && variant !== 'plain' ? styles.disabled : styles[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, variantStyle, isCompact && styles.compact, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={COLORS[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
      {Boolean(label) && (
        <Text
          variant={isCompact ? 'label' : 'heading'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: COLORS.primary },
  secondary: { backgroundColor: COLORS.surfaceRaised },
  outline: { borderWidth: 1.5, borderColor: COLORS.borderStrong },
  danger: { backgroundColor: COLORS.danger },
  light: { backgroundColor: COLORS.text },
  // A border would change the width, and rewrap a row of buttons when one becomes enabled.
  disabled: { boxShadow: `inset 0 0 0 1.5px ${COLORS.border}`, backgroundColor: COLORS.surface },
});
