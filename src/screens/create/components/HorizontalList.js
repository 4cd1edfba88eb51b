import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

/** A row that scrolls past the screen's gutter, and starts at `initialOffset`. */
export function HorizontalList({ initialOffset = 0, gap = SPACING.sm, ...props }) {
  const scrollRef = useRef(null);
  const [startOffset] = useState(Math.max(initialOffset, 0));

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() =>
        startOffset && scrollRef.current?.scrollTo({ x: startOffset, animated: false })
      }
      style={styles.list}
      contentContainerStyle={[styles.content, { gap }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
