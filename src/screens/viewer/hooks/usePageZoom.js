import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getMaxOffset, getZoomedOffset, MAX_SCALE, SWIPE_BACK_EXCLUSION } from '../zoom-geometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;

/**
 * Pinch, pan and double-tap zoom for a page of `pageSize` that rests in the centre of `frame`.
 * `frame` is in the coordinates of the view that takes the gesture.
 */
export function usePageZoom({ frame, pageSize, onZoomChange, onTap }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function getLimits(targetScale) {
    'worklet';
    return {
      x: getMaxOffset(pageSize.width, frame.width, targetScale),
      y: getMaxOffset(pageSize.height, frame.height, targetScale),
    };
  }

  function zoomToScale(requestedScale, point, animate) {
    'worklet';
    const targetScale = clamp(requestedScale, 1, MAX_SCALE);
    const factor = targetScale / scale.get();
    const limits = getLimits(targetScale);
    const x = getZoomedOffset(offsetX.get(), point.x - frame.x - frame.width / 2, factor);
    const y = getZoomedOffset(offsetY.get(), point.y - frame.y - frame.height / 2, factor);
    offsetX.set(animate(clamp(x, -limits.x, limits.x)));
    offsetY.set(animate(clamp(y, -limits.y, limits.y)));
    scale.set(animate(targetScale));
  }

  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoomToScale(scale.get() * scaleChange, { x: focalX, y: focalY }, (value) => value);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .hitSlop(SWIPE_BACK_EXCLUSION)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const limits = getLimits(scale.get());
      offsetX.set(clamp(offsetX.get() + changeX, -limits.x, limits.x));
      offsetY.set(clamp(offsetY.get() + changeY, -limits.y, limits.y));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const limits = getLimits(scale.get());
      if (limits.x) offsetX.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
      if (limits.y) offsetY.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('page-double-tap')
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(({ x, y }) => {
      const isZoomingIn = scale.get() === 1;
      zoomToScale(isZoomingIn ? DOUBLE_TAP_SCALE : 1, { x, y }, (value) => withTiming(value));
      scheduleOnRN(onZoomChange, isZoomingIn);
    });

  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
  return { gesture, zoomStyle };
}
