import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';
import { fitSize } from '@/utils/boxes';

import { PhotoRegion } from './PhotoRegion';

const BOUNDS = { width: 92, height: 92 };

/** The region `box` of `photo`, exactly as the models get it. */
export function CropPreview({ photo, subjects, box, label }) {
  const size = fitSize(
    { width: box.width * photo.width, height: box.height * photo.height },
    BOUNDS,
  );

  return (
    <View accessible role="img" aria-label={label} style={[BOUNDS, styles.card]}>
      <PhotoRegion photo={photo} subjects={subjects} box={box} style={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.md,
    backgroundColor: COLORS.surface,
  },
});
