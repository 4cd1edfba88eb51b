import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';

import { getFaceCrop } from '../subjects';
import { DraftPhoto } from './DraftPhoto';

const RING_WIDTH = 2;
const REMOVED_BLUR_RADIUS = 14;

export function FaceChip({ photo, subject, size = 58 }) {
  const crop = getFaceCrop(subject, photo);
  const scale = (size - 2 * RING_WIDTH) / crop.size;
  const imageFrame = {
    left: -crop.left * scale,
    top: -crop.top * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };

  return (
    <View
      aria-hidden
      style={[styles.chip, { width: size, height: size }, subject.isRemoved && styles.removed]}
    >
      <DraftPhoto
        photo={photo}
        blurRadius={subject.isRemoved ? REMOVED_BLUR_RADIUS : 0}
        style={[styles.image, imageFrame]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    overflow: 'hidden',
    borderRadius: RADII.pill,
    borderWidth: RING_WIDTH,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.surface,
  },
  removed: { borderColor: COLORS.borderStrong, opacity: 0.6 },
  image: { position: 'absolute' },
});
