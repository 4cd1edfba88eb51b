import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { COLORS, RADII, SPACING } from '@/constants/theme';
import { fitSize, getBoxStyle, moveBox, resizeBox } from '@/utils/boxes';

import { BoxButtons } from './BoxButtons';

const HANDLE_SIZE = 18;
// A drag that starts this near to a corner resizes the box. Any other drag moves it.
const HANDLE_TOUCH_RADIUS = 30;
// Keeps the handles clear of the screen's edges, where a drag is the system's back gesture.
const STAGE_MARGIN = SPACING.xxl;

const CORNERS = [
  { isLeft: true, isTop: true },
  { isLeft: false, isTop: true },
  { isLeft: true, isTop: false },
  { isLeft: false, isTop: false },
];

const getHandleStyle = ({ isLeft, isTop }) => ({
  [isLeft ? 'left' : 'right']: -HANDLE_SIZE / 2,
  [isTop ? 'top' : 'bottom']: -HANDLE_SIZE / 2,
});

/** `point` is in points from the top left of an image that is shown at `size`. */
function findTouchedCorner(box, point, size) {
  const getDistance = ({ isLeft, isTop }) =>
    Math.hypot(
      (box.x + (isLeft ? 0 : box.width)) * size.width - point.x,
      (box.y + (isTop ? 0 : box.height)) * size.height - point.y,
    );
  // The middle of a small box must still move it.
  const centerDistance = Math.hypot(box.width * size.width, box.height * size.height) / 2;
  const radius = Math.min(HANDLE_TOUCH_RADIUS, centerDistance * 0.7);
  const [nearestCorner] = [...CORNERS].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return getDistance(nearestCorner) <= radius ? nearestCorner : undefined;
}

/** The four regions around `box`. */
const listOutsideBoxes = ({ x, y, width, height }) => [
  { x: 0, y: 0, width: 1, height: y },
  { x: 0, y: y + height, width: 1, height: 1 - y - height },
  { x: 0, y, width: x, height },
  { x: x + width, y, width: 1 - x - width, height },
];

/** Holds the box of a running drag, so that only the frame renders meanwhile. */
function DraggableFrame({ box, minSize, stageSize, size, onChange }) {
  const [draggedBox, setDraggedBox] = useState(null);
  const shownBox = draggedBox ?? box;

  function getDraggedBox({ x, y, translationX, translationY }) {
    const startPoint = {
      x: x - translationX - (stageSize.width - size.width) / 2,
      y: y - translationY - (stageSize.height - size.height) / 2,
    };
    const offset = { x: translationX / size.width, y: translationY / size.height };
    const corner = findTouchedCorner(box, startPoint, size);
    return corner ? resizeBox(box, { ...corner, offset }, minSize) : moveBox(box, offset);
  }

  const pan = Gesture.Pan()
    .withTestId('box-drag')
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onUpdate((event) => setDraggedBox(getDraggedBox(event)))
    .onEnd((event, isCompleted) => isCompleted && onChange(getDraggedBox(event)))
    .onFinalize(() => setDraggedBox(null));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.centered]}>
        <View style={[size, styles.overlay]}>
          {listOutsideBoxes(shownBox).map((outsideBox, index) => (
            <View key={index} style={[getBoxStyle(outsideBox), styles.outside]} />
          ))}
          <View testID="box-frame" style={[getBoxStyle(shownBox), styles.frame]}>
            {CORNERS.map((corner, index) => (
              <View key={index} style={[styles.handle, getHandleStyle(corner)]} />
            ))}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

/**
 * Lets the user move and resize `box` on an image with the proportions of `imageSize`, by dragging
 * or with buttons. `renderImage` gets the size to fill. `minSize` is in fractions, like `box`.
 */
export function BoxEditor({ imageSize, renderImage, box, minSize, onChange }) {
  const [stageSize, setStageSize] = useState(null);
  const size =
    stageSize &&
    fitSize(imageSize, {
      width: stageSize.width - 2 * STAGE_MARGIN,
      height: stageSize.height - 2 * HANDLE_SIZE,
    });

  return (
    <>
      <View
        testID="box-stage"
        onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
        style={[styles.stage, styles.centered]}
      >
        {size && (
          <>
            <View style={styles.image}>{renderImage(size)}</View>
            <DraggableFrame
              box={box}
              minSize={minSize}
              stageSize={stageSize}
              size={size}
              onChange={onChange}
            />
          </>
        )}
      </View>
      <BoxButtons box={box} minSize={minSize} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 100 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the image's size does not feed back into the stage's.
  image: { position: 'absolute' },
  overlay: { pointerEvents: 'none' },
  outside: { backgroundColor: `${COLORS.background}99` },
  frame: { borderWidth: 2, borderColor: COLORS.accent },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.text,
  },
});
