import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Badge } from '@/components/ui/Badge';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useCatalog } from '@/queries/catalog';
import { isAborted, isInProgress } from '@/utils/comic-status';

export const COVER_ASPECT_RATIO = 2 / 3;

/** Until a panel is finished, the cover shows the art of the comic's template or style. */
function CatalogArt({ comic }) {
  const { templates, artStyles } = useCatalog();
  const entry =
    templates?.find(({ id }) => id === comic.templateId) ??
    artStyles?.find(({ id }) => id === comic.styleId);

  return (
    <ApiImage
      testID="catalog-art"
      url={entry?.thumbUrl}
      recyclingKey={comic.id}
      style={[StyleSheet.absoluteFill, styles.dimmed]}
    />
  );
}

function CoverArt({ comic, isDimmed }) {
  if (!comic.thumbnailUrl) return <CatalogArt comic={comic} />;
  return (
    <ApiImage
      url={comic.thumbnailUrl}
      recyclingKey={comic.id}
      style={[StyleSheet.absoluteFill, (isDimmed || isAborted(comic)) && styles.dimmed]}
    />
  );
}

function ProgressBar({ comic }) {
  const width = `${(100 * comic.panelsDone) / comic.panelCount}%`;
  return (
    <View style={styles.track}>
      <View style={[styles.progress, { width }]} />
    </View>
  );
}

/** The lettered cover. A `badge` is at the bottom edge, clear of the title and the faces. */
export function ComicCover({ comic, badge, isDimmed }) {
  return (
    <View style={styles.cover}>
      <CoverArt comic={comic} isDimmed={isDimmed} />
      {badge && (
        <LinearGradient colors={['transparent', COLORS.scrim]} style={styles.marks}>
          <Badge {...badge} />
          {isInProgress(comic) && <ProgressBar comic={comic} />}
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.md,
    backgroundColor: COLORS.surface,
  },
  dimmed: { opacity: 0.4 },
  marks: { gap: SPACING.sm, padding: SPACING.sm, paddingTop: SPACING.xxl },
  track: { height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.borderStrong },
  progress: { height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.accent },
});
