import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII } from '@/constants/theme';
import { getBoxStyle } from '@/utils/boxes';

// The outline and its tag are offset from the box, so that they do not cover a small face.
const OUTLINE_OFFSET = 6;
const TAG_SIZE = 20;

// Outside these fractions of the photo the outline or its tag would be clipped, so both go inside.
const MIN_EDGE = 0.02;
const MAX_BOTTOM_EDGE = 0.88;

/** Without a `number`, the subject is a removed one. */
export function SubjectBox({ box, number }) {
  const { x, y, width, height } = box;
  const isRemoved = !number;
  const isAtEdge = Math.min(x, y, 1 - x - width) < MIN_EDGE || y + height > MAX_BOTTOM_EDGE;

  return (
    <Animated.View entering={FadeIn} style={getBoxStyle(box)}>
      <View style={[styles.outline, isAtEdge && styles.innerOutline, isRemoved && styles.removed]}>
        {isRemoved ? (
          <Icon name="eye-off" size={18} />
        ) : (
          <View style={[styles.tag, isAtEdge && styles.innerTag]}>
            <Text variant="badge" color="textOnColor" maxFontSizeMultiplier={1}>
              {number}
            </Text>
          </View>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -OUTLINE_OFFSET,
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: COLORS.accent,
    boxShadow: `0 0 4px ${COLORS.scrim}`,
  },
  innerOutline: { margin: 0 },
  removed: {
    borderColor: COLORS.borderStrong,
    borderStyle: 'dashed',
    backgroundColor: `${COLORS.background}44`,
  },
  tag: {
    position: 'absolute',
    bottom: OUTLINE_OFFSET - TAG_SIZE - 2,
    width: TAG_SIZE,
    height: TAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
  innerTag: { bottom: OUTLINE_OFFSET },
});
