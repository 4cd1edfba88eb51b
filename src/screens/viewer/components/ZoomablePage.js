import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ErrorState } from '@/components/feedback/ErrorState';
import { ApiImage } from '@/components/ui/ApiImage';
import { COLORS, SPACING } from '@/constants/theme';
import { useImageUriQuery } from '@/queries/images';

import { usePageZoom } from '../hooks/usePageZoom';
import { fitPage } from '../zoom-geometry';

const PAGE_MARGIN = SPACING.md;

/** Shows the preview at once, and lays the print-size page over it after the first zoom. */
export function ZoomablePage({ comic, frame, onZoomChange, onTap }) {
  const { t } = useTranslation('library');
  const [hasZoomed, setHasZoomed] = useState(false);
  const preview = useImageUriQuery(comic.previewImageUrl);
  const fullPage = useImageUriQuery(hasZoomed ? comic.pageImageUrl : null);
  const pageSize = fitPage({ width: frame.width - 2 * PAGE_MARGIN, height: frame.height });
  const frameStyle = [styles.frame, { top: frame.y, height: frame.height }];

  function handleZoomChange(isZoomed) {
    if (isZoomed) setHasZoomed(true);
    onZoomChange(isZoomed);
  }

  const { gesture, zoomStyle } = usePageZoom({
    frame,
    pageSize,
    onZoomChange: handleZoomChange,
    onTap,
  });

  if (preview.isError && !preview.data) {
    return <ErrorState error={preview.error} onRetry={preview.refetch} style={frameStyle} />;
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <View style={frameStyle}>
          <Animated.View style={[styles.page, pageSize, zoomStyle]}>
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
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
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
