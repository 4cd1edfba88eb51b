import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBannerHeight } from '@/components/feedback/OfflineBanner';
import { BottomFade } from '@/components/ui/BottomFade';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { COLORS, SPACING } from '@/constants/theme';
import { useBottomInset, useTabBarInset } from '@/hooks/useInsets';

/**
 * Handles the safe areas and the keyboard. Scrollable content gets the gutter; other content fills
 * the space between `header` and `footer`. `isFullBleed` lets content run under the status bar.
 */
export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  isFullBleed = false,
  hasTabBar = false,
  contentStyle,
  children,
  ...scrollProps
}) {
  const { top } = useSafeAreaInsets();
  const bannerHeight = useBannerHeight();
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const edgeInset = hasTabBar ? tabBarInset : bottomInset;
  const paddingBottom = footer ? SPACING.lg : edgeInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bannerHeight}
      style={styles.screen}
    >
      {background}
      <View style={{ paddingTop: isFullBleed ? 0 : top }}>{header}</View>
      {isScrollable ? (
        <KeyboardScrollView
          contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
          {...scrollProps}
        >
          {children}
        </KeyboardScrollView>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: edgeInset }]}>
          {isScrollable && <BottomFade style={styles.fade} />}
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: { flex: 1 },
  fade: { top: -SPACING.lg, height: SPACING.lg },
  scrollContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
