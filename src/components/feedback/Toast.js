import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { TONE_ICONS } from './Notice';
import { useBannerHeight } from './OfflineBanner';

/** Shown below a screen's header, so that the back button stays visible. */
export function Toast({ message, tone }) {
  const top = useSafeAreaInsets().top + useBannerHeight() + SIZES.header + SPACING.sm;
  useAnnouncement(message);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.toast, { top }]}
    >
      <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceRaised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
