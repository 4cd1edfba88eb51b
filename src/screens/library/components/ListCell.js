import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The container of a FlashList item. A layout event can arrive after its item has moved or has been
 * removed, and FlashList then throws for the old index. So only the current handler gets it.
 */
export function ListCell({ index, onLayout, ...props }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => (onLayoutRef.current = null);
  }, [onLayout]);

  return <View testID="list-cell" onLayout={(event) => onLayoutRef.current?.(event)} {...props} />;
}
