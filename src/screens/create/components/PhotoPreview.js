import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { LightSweep } from '@/components/ui/LightSweep';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';
import { fitSize } from '@/utils/boxes';
import { listPhotoSubjects, listRemovedSubjects } from '@/utils/photo-subjects';

import { DraftPhoto } from './DraftPhoto';
import { PhotoRegion } from './PhotoRegion';
import { SubjectBox } from './SubjectBox';
import { ViewfinderCorners } from './ViewfinderCorners';

const MAX_HEIGHT_FRACTION = 0.36;
// The header, the footer and a message with its button need this much on a small phone.
const MESSAGE_LAYOUT_HEIGHT = 460;
const MIN_HEIGHT = 120;
const BACKDROP_BLUR_RADIUS = 30;
const SCAN_COLORS = [`${COLORS.accent}00`, `${COLORS.accent}66`, COLORS.accent];
const SCAN_LOCATIONS = [0, 0.96, 1];

function usePreviewSize(photo, isCompact) {
  const contentSize = useContentSize();
  const maxWidth = contentSize.width - 2 * SPACING.gutter;
  const maxHeight = Math.min(
    contentSize.height * MAX_HEIGHT_FRACTION,
    isCompact ? Math.max(contentSize.height - MESSAGE_LAYOUT_HEIGHT, MIN_HEIGHT) : Infinity,
  );
  return fitSize(photo, { width: maxWidth, height: maxHeight });
}

/**
 * The whole photo with its subjects, and the buttons in `children` beneath it. `isCompact`
 * leaves room for a message. `onPressPoint` gets a point in fractions of the photo.
 */
export function PhotoPreview({ photo, subjects, isScanning, isCompact, onPressPoint, children }) {
  const { t } = useTranslation('photo');
  const size = usePreviewSize(photo, isCompact);
  const touchPoint = useRef(null);

  function storeTouchPoint({ nativeEvent: { locationX, locationY } }) {
    touchPoint.current = { x: locationX / size.width, y: locationY / size.height };
  }

  return (
    <View style={styles.card}>
      <View style={styles.stage}>
        <DraftPhoto
          photo={photo}
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <Pressable
          role="img"
          aria-label={t('step.preview')}
          disabled={!onPressPoint}
          onPressIn={storeTouchPoint}
          // A screen reader's activation has no touch, and so no point.
          onPress={() => touchPoint.current && onPressPoint(touchPoint.current)}
        >
          <View aria-hidden style={[size, styles.photo]}>
            <PhotoRegion photo={photo} subjects={subjects} style={size} />
            {listRemovedSubjects(photo, subjects).map(({ blurBox }) => (
              <SubjectBox key={`${blurBox.x},${blurBox.y}`} box={blurBox} />
            ))}
            {listPhotoSubjects(subjects, photo).map((subject) => (
              <SubjectBox
                key={subject.key}
                box={subject.boundingBox}
                number={subjects.indexOf(subject) + 1}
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
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.xl,
    backgroundColor: COLORS.surface,
  },
  // The blurred backdrop fills the height that a landscape photo leaves.
  stage: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', overflow: 'hidden' },
  backdrop: { opacity: 0.55 },
  // A touch's location is relative to the view that it hits, which must be the Pressable.
  photo: { pointerEvents: 'none' },
  scanOverlay: { backgroundColor: `${COLORS.background}55` },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
});
