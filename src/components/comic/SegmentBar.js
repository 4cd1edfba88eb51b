import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';

/** A bar with one segment for each panel. `colors` are keys of COLORS. */
export function SegmentBar({ colors, style }) {
  return (
    <View style={[styles.bar, style]}>
      {colors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: COLORS[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill },
});
