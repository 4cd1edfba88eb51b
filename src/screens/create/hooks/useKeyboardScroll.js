import { useRef } from 'react';

import { SPACING } from '@/constants/theme';

/**
 * Keeps the focused field in view when the keyboard shrinks the scroll view. Pass `scrollProps` to
 * the Screen, and `getFieldProps(name)` to each field that is a direct child of it.
 */
export function useKeyboardScroll() {
  const scrollRef = useRef(null);
  const fieldLayouts = useRef({});
  const focusedName = useRef(null);

  function revealFocusedField({ nativeEvent }) {
    const field = fieldLayouts.current[focusedName.current];
    if (!field) return;
    const y = field.y + field.height + SPACING.lg - nativeEvent.layout.height;
    scrollRef.current.scrollTo({ y: Math.max(y, 0) });
  }

  const getFieldProps = (name) => ({
    onLayout: ({ nativeEvent }) => (fieldLayouts.current[name] = nativeEvent.layout),
    onFocus: () => (focusedName.current = name),
  });

  return { scrollProps: { ref: scrollRef, onLayout: revealFocusedField }, getFieldProps };
}
