import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useActiveComic } from '@/queries/comics';
import { CatalogRow } from '@/screens/catalog/components/CatalogRow';
import { Section } from '@/screens/catalog/components/Section';
import { filterPanels, getCurrentPanelNumber } from '@/utils/comic-status';

const SEGMENT_COLORS = { done: COLORS.accent, failed: COLORS.warning, pending: COLORS.border };

/** Shows the render in progress, if there is one. A poll redraws this card alone. */
export function ActiveComicCard({ artStyles }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const comic = useActiveComic();
  if (!comic) return null;

  const latestPanel = filterPanels(comic, 'done').at(-1);
  const artStyle = artStyles?.find(({ id }) => id === comic.styleId);
  const progress = { number: getCurrentPanelNumber(comic), total: comic.panelCount };
  const descriptionKey = comic.waitReason
    ? `common:waitReason.${comic.waitReason}`
    : `home.activeComic.${comic.status}`;

  return (
    <Section style={styles.section}>
      <CatalogRow
        thumbUrl={latestPanel?.imageUrl ?? artStyle?.thumbUrl}
        title={comic.title}
        description={t(descriptionKey, progress)}
        onPress={() => navigation.navigate('Rendering', { comicId: comic.id })}
      >
        <View style={styles.segments}>
          {comic.panels.map(({ index, status }) => (
            <View
              key={index}
              style={[styles.segment, { backgroundColor: SEGMENT_COLORS[status] }]}
            />
          ))}
        </View>
      </CatalogRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm, marginBottom: SPACING.sm },
  segments: { flexDirection: 'row', gap: 3, marginTop: SPACING.sm },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
