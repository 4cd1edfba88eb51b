import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { FONTS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { BlurredBar } from '@/screens/catalog/components/BlurredBar';

import { EntitlementBadge } from './EntitlementBadge';

const APP_NAME = 'Panelkin';
const COLLAPSED_TITLE_SCALE = TYPOGRAPHY.section.fontSize / TYPOGRAPHY.title.fontSize;

/** The scroll distance over which the header collapses, and the height that it loses. */
export const COLLAPSE_DISTANCE = 26;

/** `position` is the scroll offset in units of COLLAPSE_DISTANCE. */
export function HomeHeader({ position }) {
  const { t } = useTranslation('catalog');
  const expansion = useDerivedValue(() => 1 - clamp(position.get(), 0, 1));

  const greetingStyle = useAnimatedStyle(() => ({ opacity: expansion.get() * 2 - 1 }));
  const titleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: expansion.get() * COLLAPSE_DISTANCE },
      { scale: COLLAPSED_TITLE_SCALE + expansion.get() * (1 - COLLAPSED_TITLE_SCALE) },
    ],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: expansion.get() * COLLAPSE_DISTANCE }],
  }));

  return (
    <BlurredBar progress={position}>
      <Animated.View style={[styles.greeting, greetingStyle]}>
        <Text variant="label" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('home.greeting')}
        </Text>
      </Animated.View>
      <Animated.View style={[styles.title, titleStyle]}>
        <Text variant="title" allowFontScaling={false} style={styles.wordmark}>
          {APP_NAME}
        </Text>
      </Animated.View>
      <Animated.View style={badgeStyle}>
        <EntitlementBadge />
      </Animated.View>
    </BlurredBar>
  );
}

const styles = StyleSheet.create({
  greeting: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: (SIZES.header + TYPOGRAPHY.title.lineHeight) / 2 - COLLAPSE_DISTANCE,
    pointerEvents: 'none',
  },
  title: { transformOrigin: 'left', pointerEvents: 'none' },
  // The name keeps its typeface in the languages for which Text uses the system font.
  wordmark: { fontFamily: FONTS.bold, fontWeight: 'normal' },
});
