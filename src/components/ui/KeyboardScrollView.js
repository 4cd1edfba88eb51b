import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { SPACING } from '@/constants/theme';

// The height of the character counter and the error below an input.
const INPUT_FOOTER_HEIGHT = 64;

/** A ScrollView that keeps the focused input among its descendants above the keyboard. */
export function KeyboardScrollView({ ref, onLayout, ...props }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  function revealFocusedInput() {
    if (!Keyboard.isVisible()) return;
    const scrollView = scrollViewRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    // The callback does not run for an input outside this scroll view.
    input?.measureLayout(scrollView.getInnerViewRef(), (...[, top, , height]) => {
      const viewport = viewportRef.current;
      const bottomAlignedOffset = top + height + INPUT_FOOTER_HEIGHT - viewport.height;
      const offset = Math.min(bottomAlignedOffset, top - SPACING.xs);
      if (offset > viewport.offset) scrollView.scrollTo({ y: offset });
    });
  }

  const handleKeyboardShow = useEffectEvent(revealFocusedInput);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealFocusedInput();
    onLayout?.(event);
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      {...props}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
      // An input's focus event bubbles.
      onFocus={revealFocusedInput}
    />
  );
}
