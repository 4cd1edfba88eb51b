import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES } from '@/constants/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'text',
  scrim: 'text',
  primary: 'textOnColor',
  plain: 'textSecondary',
};

/** Use the `scrim` variant over artwork. `label` is read by screen readers. */
export function IconButton({ icon, label, variant = 'surface', style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.9}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  surface: { backgroundColor: COLORS.surface },
  scrim: { backgroundColor: COLORS.scrim },
  primary: { backgroundColor: COLORS.primary },
});
