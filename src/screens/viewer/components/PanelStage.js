import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';
import { getPanelAspectRatio } from '@/utils/aspect-ratios';

import { fitInFrame } from '../reader-geometry';

/** Calls `renderPanel(size)` with the largest panel size that fits in the available space. */
export function PanelStage({ comic, renderPanel, style }) {
  const { width } = useContentSize();
  const [frame, setFrame] = useState({ width: width / 2, height: width / 2 });
  const size = fitInFrame(frame, getPanelAspectRatio(comic));

  return (
    <View
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={[styles.stage, style]}
    >
      <View style={[styles.panel, size]}>{renderPanel(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: SPACING.sm },
  // Out of the flow, so that the panel's size cannot keep the stage from shrinking.
  panel: { position: 'absolute', backgroundColor: COLORS.paper },
});
