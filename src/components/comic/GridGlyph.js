import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import limits from '@/services/api/limits.json';
import { splitIntoRows } from '@/utils/rows';

const GAP = 2;

/** A miniature of the page's grid. `cellColors` has one key of COLORS for each panel. */
export function GridGlyph({ cellColors, isRightToLeft = false }) {
  const { columnCount } = limits.pageGrids[cellColors.length];

  return (
    <View aria-hidden style={styles.page}>
      {splitIntoRows(cellColors, columnCount).map((rowColors, rowIndex) => (
        <View key={rowIndex} style={[styles.row, isRightToLeft && styles.mirroredRow]}>
          {rowColors.map((color, index) => (
            <View key={index} style={[styles.cell, { backgroundColor: COLORS[color] }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: 30, height: 40, gap: GAP },
  row: { flex: 1, flexDirection: 'row', gap: GAP },
  mirroredRow: { flexDirection: 'row-reverse' },
  cell: { flex: 1, borderRadius: 1.5 },
});
