import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

// Room for the field's error below it.
const BOTTOM_MARGIN = 40;

/** Returns the props of a Screen that scrolls its focused input out from under the keyboard. */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!isKeyboardVisible) return;
    const scrollView = scrollRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(scrollView.getInnerViewRef(), (...[, top, , height]) => {
      const hiddenHeight = top + height + BOTTOM_MARGIN - viewportHeight;
      if (hiddenHeight > 0) scrollView.scrollTo({ y: hiddenHeight });
    });
  }, [isKeyboardVisible, viewportHeight]);

  return {
    ref: scrollRef,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
  };
}
