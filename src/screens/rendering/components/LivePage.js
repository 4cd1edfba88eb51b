import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LightSweep } from '@/components/ui/LightSweep';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import limits from '@/services/api/limits.json';

import { getActivePanelIndex, getRenderStage } from '../render-stage';
import { LivePanel } from './LivePanel';

const PAGE_PADDING = 10;
const CELL_GAP = 6;

// Captions are unreadable in a narrower cell, so such a page is shown in two columns.
const MIN_CELL_WIDTH = 100;
const REFLOWED_COLUMN_COUNT = 2;

const SWEEP_COLORS = [
  `${COLORS.captionBand}00`,
  `${COLORS.captionBand}66`,
  `${COLORS.captionBand}00`,
];

function useColumnCount(panelCount) {
  const gridWidth = useWindowDimensions().width - 2 * (SPACING.gutter + PAGE_PADDING);
  const { columnCount } = limits.pageGrids[panelCount];
  return gridWidth / columnCount >= MIN_CELL_WIDTH ? columnCount : REFLOWED_COLUMN_COUNT;
}

/** Calls `onActiveRowChange` with the layout of the row that is being drawn. */
export function LivePage({ comic, isRightToLeft, onActiveRowChange }) {
  const { panels, panelCount } = comic;
  const columnCount = useColumnCount(panelCount);
  const [rowLayouts, setRowLayouts] = useState({});
  const stage = getRenderStage(comic);
  const hasScript = stage === 'drawing' || stage === 'composing';
  const activeIndex = getActivePanelIndex(comic);
  const activeLayout = rowLayouts[Math.floor(activeIndex / columnCount)];
  const rows = Array.from({ length: Math.ceil(panelCount / columnCount) }, (_, rowIndex) =>
    panels.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  const reportActiveRow = useEffectEvent(onActiveRowChange);
  useEffect(() => {
    if (activeLayout) reportActiveRow(activeLayout);
  }, [activeLayout]);

  return (
    <View style={styles.page}>
      {hasScript ? (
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
              aspectRatio={limits.pageGrids[panelCount].artAspectRatio}
              isRightToLeft={isRightToLeft}
            />
          ))}
          {row.length < columnCount && <View style={styles.emptyCell} />}
        </View>
      ))}
      {stage !== 'drawing' && <LightSweep colors={SWEEP_COLORS} />}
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
