import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { ApiImage } from '@/components/ui/ApiImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { useCardSize } from '../hooks/useCardSize';

const PARALLAX_WIDTH_RATIO = 0.06;
const TITLE_SIZE_RATIO = 0.084;
const SIDE_CARD_SCALE_DROP = 0.06;

/** The title is below the art, so that it never covers a face. */
export function TemplateCard({ template, index, position }) {
  const navigation = useNavigation();
  const { width, artHeight } = useCardSize();
  const motionFactor = useReducedMotion() ? 0 : 1;
  const overscan = Math.round(width * PARALLAX_WIDTH_RATIO);
  const fontSize = Math.round(width * TITLE_SIZE_RATIO);

  const cardStyle = useAnimatedStyle(() => {
    const distance = Math.min(1, Math.abs(position.get() - index)) * motionFactor;
    return { transform: [{ scale: 1 - distance * SIDE_CARD_SCALE_DROP }] };
  });
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(position.get() - index, -1, 1) * overscan * motionFactor }],
  }));

  return (
    <Animated.View style={[{ width }, cardStyle]}>
      <Touchable
        pressedScale={0.98}
        onPress={() => navigation.navigate('TemplateDetail', { templateId: template.id })}
        style={styles.card}
      >
        <Animated.View style={[{ height: artHeight, marginHorizontal: -overscan }, parallaxStyle]}>
          <ApiImage url={template.coverUrl} contentPosition="top" style={styles.art} />
        </Animated.View>
        <View style={styles.textArea}>
          <Text
            variant="comicTitle"
            color="ink"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ fontSize }}
          >
            {template.title}
          </Text>
          <Text variant="caption" color="ink" numberOfLines={2}>
            {template.tagline}
          </Text>
          <View style={styles.genre}>
            <Text variant="badge" color="ink" maxFontSizeMultiplier={1.2}>
              {template.genre}
            </Text>
          </View>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: RADII.xl },
  art: { flex: 1, backgroundColor: COLORS.surfaceRaised },
  textArea: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md + 2,
    paddingBottom: SPACING.md,
    borderTopWidth: 3,
    borderTopColor: COLORS.ink,
    backgroundColor: COLORS.paper,
  },
  genre: {
    position: 'absolute',
    top: -16,
    left: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: COLORS.ink,
    backgroundColor: COLORS.captionFill,
    transform: [{ rotate: '-2deg' }],
  },
});
