import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LetteredPanel } from '@/components/comic/LetteredPanel';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { BalloonHandle } from './BalloonHandle';

/** The stored panel, under the server's preview of the edits and a handle for each balloon. */
export function LetteringPreview({ comic, panel, balloons, preview, size, onMoveBalloon }) {
  function renderHandle({ key, box: pinnedBox }, index) {
    const previewBox = preview.boxes.get(key);
    if (!previewBox) return null;
    return (
      <BalloonHandle
        key={key}
        number={index + 1}
        // The server moves a balloon that covers a head, so a current preview takes precedence.
        box={preview.isCurrent ? previewBox : (pinnedBox ?? previewBox)}
        panelSize={size}
        onMove={(box) => onMoveBalloon(key, box)}
      />
    );
  }

  return (
    <>
      <LetteredPanel panel={panel} subjectNames={comic.subjectNames} style={size} />
      {preview.imageUri && (
        <Image
          testID="lettering-preview"
          source={{ uri: preview.imageUri }}
          cachePolicy="none"
          contentFit="fill"
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {balloons.map(renderHandle)}
      {preview.isLoading && <ActivityIndicator color={COLORS.text} style={styles.spinner} />}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.scrim,
  },
});
