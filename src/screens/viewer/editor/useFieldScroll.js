import { useRef } from 'react';

import { SPACING } from '@/constants/theme';

/**
 * Keeps the focused field at the top of a scroll view, above the keyboard. Pass `scrollProps` to
 * the view, and call `storeOffset` from the `onLayout` of each direct child that holds a field.
 */
export function useFieldScroll() {
  const scrollRef = useRef(null);
  const offsets = useRef({});
  const focusedName = useRef(null);

  function revealFocusedField() {
    const offset = offsets.current[focusedName.current];
    if (offset !== undefined) scrollRef.current.scrollTo({ y: Math.max(offset - SPACING.xs, 0) });
  }

  function storeOffset(name, { nativeEvent }) {
    const isMoved = offsets.current[name] !== nativeEvent.layout.y;
    offsets.current[name] = nativeEvent.layout.y;
    if (isMoved && name === focusedName.current) revealFocusedField();
  }

  const getFocusProps = (name) => ({
    onFocus() {
      focusedName.current = name;
      revealFocusedField();
    },
    onBlur() {
      if (focusedName.current === name) focusedName.current = null;
    },
  });

  return {
    scrollProps: { ref: scrollRef, onLayout: revealFocusedField },
    storeOffset,
    getFocusProps,
  };
}
