import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LightSweep } from '@/components/ui/LightSweep';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { listKeptSubjects } from '../subjects';
import { DraftPhoto } from './DraftPhoto';
import { SubjectBox } from './SubjectBox';
import { ViewfinderCorners } from './ViewfinderCorners';

const MAX_HEIGHT_FRACTION = 0.44;
// The header, the footer and a message with its button need this much on a small phone.
const MESSAGE_LAYOUT_HEIGHT = 410;
const MIN_HEIGHT = 120;
const BACKDROP_BLUR_RADIUS = 30;
const SCAN_COLORS = [`${COLORS.accent}00`, `${COLORS.accent}66`, COLORS.accent];
const SCAN_LOCATIONS = [0, 0.96, 1];

function usePreviewSize(photo, hasMessage) {
  const window = useWindowDimensions();
  const maxWidth = window.width - 2 * SPACING.gutter;
  const maxHeight = Math.min(
    window.height * MAX_HEIGHT_FRACTION,
    hasMessage ? Math.max(window.height - MESSAGE_LAYOUT_HEIGHT, MIN_HEIGHT) : Infinity,
  );
  const scale = Math.min(maxWidth / photo.width, maxHeight / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** The whole photo with its subjects. `onPressPoint` gets a point in fractions of the photo. */
export function PhotoPreview({ photo, subjects, isScanning, onPressPoint }) {
  const { t } = useTranslation('create');
  const size = usePreviewSize(photo, !subjects && !isScanning);
  const touchPoint = useRef(null);
  const keptSubjects = listKeptSubjects(subjects);

  function storeTouchPoint({ nativeEvent: { locationX, locationY } }) {
    touchPoint.current = { x: locationX / size.width, y: locationY / size.height };
  }

  return (
    <View style={styles.card}>
      <DraftPhoto
        photo={photo}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Pressable
        role="img"
        aria-label={t('photo.preview')}
        disabled={!subjects}
        onPressIn={storeTouchPoint}
        // A screen reader's activation has no touch, and so no point.
        onPress={() => touchPoint.current && onPressPoint(touchPoint.current)}
      >
        <View aria-hidden style={[size, styles.photo]}>
          <DraftPhoto photo={photo} style={size} />
          {subjects?.map((subject) => (
            <SubjectBox
              key={subject.id}
              subject={subject}
              number={keptSubjects.indexOf(subject) + 1}
            />
          ))}
        </View>
      </Pressable>
      {isScanning && (
        <View style={[StyleSheet.absoluteFill, styles.scanOverlay]}>
          <LightSweep colors={SCAN_COLORS} locations={SCAN_LOCATIONS} />
          <ViewfinderCorners />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The blurred backdrop fills the height that a landscape photo leaves.
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.xl,
    backgroundColor: COLORS.surface,
  },
  backdrop: { opacity: 0.55 },
  // A touch's location is relative to the view that it hits, which must be the Pressable.
  photo: { pointerEvents: 'none' },
  scanOverlay: { backgroundColor: `${COLORS.background}55` },
});
