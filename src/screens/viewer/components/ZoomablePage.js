import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { ErrorState } from '@/components/feedback/ErrorState';
import { OfflineState } from '@/components/feedback/OfflineState';
import { ApiImage } from '@/components/ui/ApiImage';
import { COLORS, SPACING } from '@/constants/theme';
import { useImageUriQuery, useIsImageUnreachable } from '@/queries/images';
import { PAGE_ASPECT_RATIO } from '@/utils/aspect-ratios';
import { getBoxStyle } from '@/utils/boxes';

import { useStaleImageRefresh } from '../hooks/useStaleImageRefresh';
import { findPanelAt, fitInFrame, listLocatedPanels } from '../reader-geometry';
import { PageReveal } from './PageReveal';
import { PanelTargets } from './PanelTargets';
import { RedrawMark } from './RedrawMark';

const PAGE_MARGIN = SPACING.md;

// A double tap zooms to this scale too.
const MAX_SCALE = 3;

// A gesture can end a rounding error above the resting scale of 1.
const MIN_ZOOMED_SCALE = 1.01;

/**
 * Shows the preview at once, and lays the print-size page over it after the first zoom. At rest, a
 * tap on a panel calls `onSelectPanel`; any other tap calls `onTap`. `isChoosingPanel` makes each
 * panel a visible button.
 */
export function ZoomablePage(props) {
  const { comic, frame, revealProgress, isChoosingPanel, onZoomChange, onTap, onSelectPanel } =
    props;
  const { t } = useTranslation('viewer');
  const zoomRef = useRef(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [fullPageUrl, setFullPageUrl] = useState(null);
  const preview = useImageUriQuery(comic.previewImageUrl);
  const isUnreachable = useIsImageUnreachable(comic.previewImageUrl);
  const requestedUrl = isZoomed || fullPageUrl === comic.pageImageUrl ? comic.pageImageUrl : null;
  const fullPage = useImageUriQuery(requestedUrl);
  const pageSize = fitInFrame(
    { width: frame.width - 2 * PAGE_MARGIN, height: frame.height },
    PAGE_ASPECT_RATIO,
  );
  const frameStyle = [styles.frame, { top: frame.y, height: frame.height }];
  useStaleImageRefresh(comic.id, requestedUrl ?? comic.previewImageUrl);

  if (isChoosingPanel && isZoomed) setIsZoomed(false);

  useEffect(() => {
    if (isChoosingPanel) zoomRef.current?.reset();
  }, [isChoosingPanel]);

  const loadFullPage = () => setFullPageUrl(comic.pageImageUrl);

  function handleGestureEnd() {
    const isZoomedIn = zoomRef.current?.getState().scale > MIN_ZOOMED_SCALE;
    setIsZoomed(isZoomedIn);
    onZoomChange(isZoomedIn);
  }

  // `x` and `y` are relative to the frame, in which the page is centred.
  function handleTap({ x, y }) {
    const point = {
      x: 0.5 + (x - frame.width / 2) / pageSize.width,
      y: 0.5 + (y - frame.height / 2) / pageSize.height,
    };
    const panel = !isZoomed && findPanelAt(comic, point);
    if (panel) onSelectPanel(panel);
    else onTap();
  }

  if (isUnreachable && !preview.data) return <OfflineState style={frameStyle} />;
  if (preview.isError && !preview.data) {
    return <ErrorState error={preview.error} onRetry={preview.refetch} style={frameStyle} />;
  }

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_SCALE}
        extendGestures
        // At rest, a drag belongs to the system's swipe back.
        panEnabled={isZoomed}
        onPinchStart={loadFullPage}
        onDoubleTapStart={loadFullPage}
        onGestureEnd={handleGestureEnd}
        onTap={handleTap}
        style={frameStyle}
      >
        <PageReveal comic={comic} progress={revealProgress} style={pageSize}>
          {preview.isPending && <ActivityIndicator color={COLORS.ink} />}
          <ApiImage
            url={comic.previewImageUrl}
            label={t('pageLabel', { title: comic.title })}
            allowDownscaling={false}
            transition={0}
            style={StyleSheet.absoluteFill}
          />
          {fullPage.data && (
            <ApiImage url={requestedUrl} allowDownscaling={false} style={StyleSheet.absoluteFill} />
          )}
          {listLocatedPanels(comic).map((panel) => (
            <RedrawMark
              key={panel.index}
              comicId={comic.id}
              panel={panel}
              style={getBoxStyle(panel.pageBox)}
            />
          ))}
        </PageReveal>
      </ResumableZoom>
      {isChoosingPanel && (
        <View style={frameStyle}>
          <PanelTargets comic={comic} size={pageSize} onSelect={onSelectPanel} />
        </View>
      )}
    </>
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
});
