import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';

const GRADIENT_COLORS = [`${COLORS.background}00`, COLORS.background];

/** Fades scrolled content into the background. `style` gives its height and vertical position. */
export function BottomFade({ style }) {
  return <LinearGradient colors={GRADIENT_COLORS} style={[styles.fade, style]} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
