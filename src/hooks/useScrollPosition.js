import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/**
 * Follows an animated scroll view on the UI thread. `position` is the offset along `axis`
 * ('x' or 'y') divided by `unitLength`, so a page width gives a fractional page index.
 */
export function useScrollPosition(axis, unitLength) {
  const position = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    position.set(contentOffset[axis] / unitLength);
  });
  return { position, scrollProps: { onScroll, scrollEventThrottle: 16 } };
}
