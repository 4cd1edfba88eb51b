import { useRef, useState } from 'react';
import { useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useContentSize } from '@/hooks/useContentSize';
import { useScrollPosition } from '@/hooks/useScrollPosition';

/** Drives an Animated.ScrollView of full-width pages. Spread `pagerProps` on it. */
export function usePager() {
  const { width } = useContentSize();
  const isMotionReduced = useReducedMotion();
  const ref = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const { position, scrollProps } = useScrollPosition('x', width);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (nearestIndex, previousIndex) => {
      if (previousIndex !== null && nearestIndex !== previousIndex) {
        scheduleOnRN(setPageIndex, nearestIndex);
      }
    },
  );

  function showPage(index) {
    setPageIndex(index);
    ref.current.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  const pagerProps = {
    ref,
    horizontal: true,
    pagingEnabled: true,
    bounces: false,
    showsHorizontalScrollIndicator: false,
    ...scrollProps,
  };
  return { pageIndex, position, showPage, pagerProps };
}
