import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const CANVAS_WIDTH = 340;
const CANVAS_HEIGHT = 400;
const MAX_SCALE = 1.2;

/** Scales an illustration, laid out on a fixed canvas, to the space that the slide leaves for it. */
export function SceneStage({ children }) {
  const [scale, setScale] = useState(0);

  function fitCanvas({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT, MAX_SCALE));
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.stage}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginTop: SPACING.xs },
  canvas: { position: 'absolute', width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
});
