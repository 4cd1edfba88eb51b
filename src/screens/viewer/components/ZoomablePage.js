import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { ErrorState } from '@/components/feedback/ErrorState';
import { ApiImage } from '@/components/ui/ApiImage';
import { COLORS, SPACING } from '@/constants/theme';
import { useImageUriQuery } from '@/queries/images';

import { fitInFrame, PAGE_ASPECT_RATIO } from '../reader-geometry';

const PAGE_MARGIN = SPACING.md;

// A double tap zooms to this scale too.
const MAX_SCALE = 3;

// A gesture can end a rounding error above the resting scale of 1.
const MIN_ZOOMED_SCALE = 1.01;

/** Shows the preview at once, and lays the print-size page over it after the first zoom. */
export function ZoomablePage({ comic, frame, onZoomChange, onTap }) {
  const { t } = useTranslation('library');
  const zoomRef = useRef(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasZoomed, setHasZoomed] = useState(false);
  const preview = useImageUriQuery(comic.previewImageUrl);
  const fullPage = useImageUriQuery(hasZoomed ? comic.pageImageUrl : null);
  const pageSize = fitInFrame(
    { width: frame.width - 2 * PAGE_MARGIN, height: frame.height },
    PAGE_ASPECT_RATIO,
  );
  const frameStyle = [styles.frame, { top: frame.y, height: frame.height }];

  const loadFullPage = () => setHasZoomed(true);

  function handleGestureEnd() {
    const isZoomedIn = zoomRef.current?.getState().scale > MIN_ZOOMED_SCALE;
    setIsZoomed(isZoomedIn);
    onZoomChange(isZoomedIn);
  }

  if (preview.isError && !preview.data) {
    return <ErrorState error={preview.error} onRetry={preview.refetch} style={frameStyle} />;
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      maxScale={MAX_SCALE}
      extendGestures
      // At rest, a drag belongs to the system's swipe back.
      panEnabled={isZoomed}
      onPinchStart={loadFullPage}
      onDoubleTapStart={loadFullPage}
      onGestureEnd={handleGestureEnd}
      onTap={onTap}
      style={frameStyle}
    >
      <View style={[styles.page, pageSize]}>
        {preview.isPending && <ActivityIndicator color={COLORS.ink} />}
        <ApiImage
          url={comic.previewImageUrl}
          label={t('pageLabel', { title: comic.title })}
          allowDownscaling={false}
          transition={0}
          style={StyleSheet.absoluteFill}
        />
        {fullPage.data && (
          <ApiImage
            url={comic.pageImageUrl}
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  page: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    backgroundColor: COLORS.paper,
    boxShadow: `0 8px 32px ${COLORS.scrim}`,
  },
});
