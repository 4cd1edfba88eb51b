import * as Haptics from 'expo-haptics';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { getBoxStyle, moveBox } from '@/utils/boxes';

const NO_OFFSET = { x: 0, y: 0 };
const GRIP_SIZE = 22;

/** The outline by which balloon `number` is dragged. `box` is in fractions of `panelSize`. */
export function BalloonHandle({ number, box, panelSize, onMove }) {
  const offset = useSharedValue(NO_OFFSET);
  const isDragging = useSharedValue(false);
  const [dropCount, setDropCount] = useState(0);
  const shortSide = Math.min(box.width * panelSize.width, box.height * panelSize.height);

  // The offset resets in the render that applies the drop to `box`, so the outline does not flicker.
  // A clamped drop can leave `box` unchanged, so the effect depends on `dropCount`.
  useLayoutEffect(() => offset.set(NO_OFFSET), [offset, dropCount]);

  function dropBalloon({ x, y }) {
    Haptics.selectionAsync();
    setDropCount((count) => count + 1);
    onMove(moveBox(box, { x: x / panelSize.width, y: y / panelSize.height }));
  }

  const pan = Gesture.Pan()
    .withTestId(`balloon-drag-${number}`)
    .minDistance(2)
    .onStart(() => isDragging.set(true))
    .onUpdate(({ translationX: x, translationY: y }) => offset.set({ x, y }))
    .onEnd(({ translationX: x, translationY: y }, isCompleted) => {
      isDragging.set(false);
      if (isCompleted) scheduleOnRN(dropBalloon, { x, y });
      else offset.set(NO_OFFSET);
    });

  const dragStyle = useAnimatedStyle(() => ({
    backgroundColor: isDragging.get() ? `${COLORS.paper}B3` : 'transparent',
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        aria-hidden
        testID={`balloon-handle-${number}`}
        hitSlop={Math.max(SIZES.touchTarget - shortSide, 0) / 2}
        style={[styles.handle, getBoxStyle(box), dragStyle]}
      >
        <View style={styles.grip}>
          <Icon name="move" size={14} color="textOnColor" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.sm,
    borderColor: COLORS.primary,
  },
  grip: {
    position: 'absolute',
    bottom: -SPACING.sm,
    right: -SPACING.sm,
    width: GRIP_SIZE,
    height: GRIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});
