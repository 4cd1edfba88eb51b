import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

/** The distance that a bottom control keeps from the screen's edge. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

/** The bottom padding that keeps scrolled content clear of the floating tab bar. */
export function useTabBarInset() {
  return useBottomInset() + SIZES.tabBar + SPACING.lg;
}
