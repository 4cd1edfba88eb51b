import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// A hit slop that leaves the screen's left edge to the system's swipe back.
const SWIPE_BACK_EXCLUSION = { left: -24 };

const SPRING = { duration: 250, dampingRatio: 1 };
const ACTIVATION_DISTANCE = 12;
const MAX_OVERSCROLL = 0.15;

// A flick counts as the distance that it would cover in this time.
const MOMENTUM_SECONDS = 0.25;

/** Moves a row of slides, each `slideWidth` wide, by one slide for each horizontal swipe. */
export function usePanelSwipe({ slideIndex, slideCount, slideWidth, onSelect, onTap }) {
  const position = useSharedValue(slideIndex);
  const lastIndex = slideCount - 1;

  useEffect(() => {
    position.set(withSpring(slideIndex, SPRING));
  }, [position, slideIndex]);

  const pan = Gesture.Pan()
    .withTestId('panel-swipe')
    .hitSlop(SWIPE_BACK_EXCLUSION)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      const draggedPosition = position.get() - changeX / slideWidth;
      position.set(clamp(draggedPosition, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = -(translationX + velocityX * MOMENTUM_SECONDS) / slideWidth;
      const step = clamp(Math.round(distance), -1, 1);
      const targetIndex = clamp(slideIndex + step, 0, lastIndex);
      position.set(withSpring(targetIndex, SPRING));
      scheduleOnRN(onSelect, targetIndex);
    });

  const tap = Gesture.Tap()
    .withTestId('panel-tap')
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * slideWidth }],
  }));

  return { gesture: Gesture.Race(pan, tap), rowStyle };
}
