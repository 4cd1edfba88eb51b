import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { FULL_BOX, getBoxStyle, getIntersectionArea, getRelativeBox } from '@/utils/boxes';
import { listBlurLayers } from '@/utils/photo-subjects';

import { DraftPhoto } from './DraftPhoto';

// iOS measures the radius in pixels of the file, where a face can be 1000 wide.
const BLUR_RADIUS = 100;

function ClippedPhoto({ photo, box, isBlurred, style }) {
  return (
    <View style={[styles.clip, isBlurred && styles.blurred, style]}>
      <DraftPhoto
        photo={photo}
        contentFit="fill"
        blurRadius={isBlurred ? BLUR_RADIUS : 0}
        style={getBoxStyle(getRelativeBox(FULL_BOX, box))}
      />
    </View>
  );
}

/**
 * Stretches the region `box` of `photo` over the size in `style`, as the models get it: whoever
 * was detected and is not among `subjects` is blurred.
 */
export function PhotoRegion({ photo, subjects, box = FULL_BOX, style }) {
  const layers = listBlurLayers(photo, subjects).filter(
    (layer) => getIntersectionArea(layer.box, box) > 0,
  );

  return (
    <View aria-hidden style={[styles.clip, style]}>
      <ClippedPhoto photo={photo} box={box} style={StyleSheet.absoluteFill} />
      {layers.map((layer, index) => (
        <ClippedPhoto
          key={index}
          photo={photo}
          {...layer}
          style={getBoxStyle(getRelativeBox(layer.box, box))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  // Covers the sharp face while the blurred copy loads.
  blurred: { backgroundColor: COLORS.textSecondary },
});
