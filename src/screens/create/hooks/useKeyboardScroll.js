import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { SPACING } from '@/constants/theme';

/**
 * Keeps the focused field in view when the keyboard shrinks the scroll view. Pass `scrollProps` to
 * the Screen, and `getFieldProps(name)` to each field that is a direct child of it. A field inside
 * such a child takes `getFieldProps(name, parentName)`.
 */
export function useKeyboardScroll() {
  const scrollRef = useRef(null);
  const viewportHeight = useRef(Infinity);
  const fieldLayouts = useRef({});
  const focusedField = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      focusedField.current = null;
    });
    return () => subscription.remove();
  }, []);

  function revealFocusedField({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    const field = fieldLayouts.current[focusedField.current?.name];
    if (!field || !hasShrunk) return;
    const parentY = fieldLayouts.current[focusedField.current.parentName]?.y ?? 0;
    const y = parentY + field.y + field.height + SPACING.lg - layout.height;
    scrollRef.current.scrollTo({ y: Math.max(y, 0) });
  }

  const getFieldProps = useCallback(
    (name, parentName) => ({
      onLayout: ({ nativeEvent }) => (fieldLayouts.current[name] = nativeEvent.layout),
      onFocus: () => (focusedField.current = { name, parentName }),
    }),
    [],
  );

  return { scrollProps: { ref: scrollRef, onLayout: revealFocusedField }, getFieldProps };
}
