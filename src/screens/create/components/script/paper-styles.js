import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';

// The theme's secondary and danger colours are made for a dark background.
export const PAPER_COLORS = { secondary: '#5B5566', danger: '#B3202A', rule: `${COLORS.ink}24` };

export const paperStyles = StyleSheet.create({
  sheet: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.paper,
  },
  secondaryText: { color: PAPER_COLORS.secondary },
  avatar: { borderColor: COLORS.ink },
});
