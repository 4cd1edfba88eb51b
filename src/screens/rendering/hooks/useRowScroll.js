import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';

/** Pass `scrollProps` to the Screen. `scrollToRow` takes a row's layout. */
export function useRowScroll() {
  const scrollRef = useRef(null);
  const viewportHeight = useRef(0);
  const isMotionReduced = useReducedMotion();

  function storeViewportHeight({ nativeEvent }) {
    viewportHeight.current = nativeEvent.layout.height;
  }

  // The row goes to the bottom edge, which leaves the most room for the panel that just arrived.
  function scrollToRow({ y, height }) {
    const offset = Math.min(y, y + height + SPACING.xxl - viewportHeight.current);
    scrollRef.current.scrollTo({ y: Math.max(offset, 0), animated: !isMotionReduced });
  }

  return { scrollProps: { ref: scrollRef, onLayout: storeViewportHeight }, scrollToRow };
}
