import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LightSweep } from '@/components/ui/LightSweep';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII } from '@/constants/theme';
import { getPanelAspectRatio } from '@/utils/aspect-ratios';
import { splitIntoRows } from '@/utils/rows';

import { getActivePanelIndex, getRenderStage, hasScript } from '../render-stage';
import { LivePanel } from './LivePanel';

const PAGE_PADDING = 10;
const CELL_GAP = 6;

// Lettering is unreadable in a narrower cell, so every grid is shown in two columns.
const COLUMN_COUNT = 2;

const SWEEP_COLORS = [
  `${COLORS.captionFill}00`,
  `${COLORS.captionFill}66`,
  `${COLORS.captionFill}00`,
];

/** Calls `onActiveRowChange` with the layout of the row that is being drawn. */
export function LivePage({ comic, isRightToLeft, onActiveRowChange }) {
  const [rowLayouts, setRowLayouts] = useState({});
  const activeIndex = getActivePanelIndex(comic);
  const activeLayout = rowLayouts[Math.floor(activeIndex / COLUMN_COUNT)];
  const rows = splitIntoRows(comic.panels, COLUMN_COUNT);

  const reportActiveRow = useEffectEvent(onActiveRowChange);
  useEffect(() => {
    if (activeLayout) reportActiveRow(activeLayout);
  }, [activeLayout]);

  return (
    <View style={styles.page}>
      {hasScript(comic) ? (
        <Text
          role="heading"
          variant="comicTitle"
          color="ink"
          align={isRightToLeft ? 'right' : undefined}
        >
          {comic.title}
        </Text>
      ) : (
        <View style={styles.titlePlaceholder} />
      )}
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          onLayout={({ nativeEvent: { layout } }) =>
            setRowLayouts((layouts) => ({ ...layouts, [rowIndex]: layout }))
          }
          style={[styles.row, isRightToLeft && styles.mirroredRow]}
        >
          {row.map((panel) => (
            <LivePanel
              key={panel.index}
              panel={panel}
              isActive={panel.index === activeIndex}
              subjectNames={comic.subjectNames}
              captionLang={comic.captionLang}
              aspectRatio={getPanelAspectRatio(comic)}
              isRightToLeft={isRightToLeft}
            />
          ))}
          {row.length < COLUMN_COUNT && <View style={styles.emptyCell} />}
        </View>
      ))}
      {getRenderStage(comic) !== 'drawing' && <LightSweep colors={SWEEP_COLORS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: CELL_GAP,
    padding: PAGE_PADDING,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.paper,
  },
  titlePlaceholder: {
    width: '55%',
    height: 20,
    marginVertical: 6,
    borderRadius: RADII.sm,
    backgroundColor: `${COLORS.ink}1A`,
  },
  row: { flexDirection: 'row', gap: CELL_GAP },
  mirroredRow: { flexDirection: 'row-reverse' },
  emptyCell: { flex: 1 },
});
