import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useComicsQuery } from '@/queries/comics';
import { CatalogRow } from '@/screens/catalog/components/CatalogRow';
import { Section } from '@/screens/catalog/components/Section';
import { filterPanels, getCurrentPanelNumber, isInProgress } from '@/utils/comic-status';

const SEGMENT_COLORS = { done: COLORS.accent, failed: COLORS.warning, pending: COLORS.border };

function RenderRow({ comic, artStyles }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const latestPanel = filterPanels(comic, 'done').at(-1);
  const artStyle = artStyles?.find(({ id }) => id === comic.styleId);
  const progress = { number: getCurrentPanelNumber(comic), total: comic.panelCount };
  const descriptionKey = comic.waitReason
    ? `common:waitReason.${comic.waitReason}`
    : `home.activeComic.${comic.status}`;

  return (
    <CatalogRow
      thumbUrl={latestPanel?.imageUrl ?? artStyle?.thumbUrl}
      title={comic.title}
      description={t(descriptionKey, progress)}
      onPress={() => navigation.navigate('Rendering', { comicId: comic.id })}
    >
      <View style={styles.segments}>
        {comic.panels.map(({ index, status }) => (
          <View key={index} style={[styles.segment, { backgroundColor: SEGMENT_COLORS[status] }]} />
        ))}
      </View>
    </CatalogRow>
  );
}

/** Shows every render in progress. */
export function ActiveRenders({ artStyles }) {
  const comics = useComicsQuery().data?.filter(isInProgress) ?? [];
  if (comics.length === 0) return null;

  return (
    <Section style={styles.section}>
      {comics.map((comic) => (
        <RenderRow key={comic.id} comic={comic} artStyles={artStyles} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  segments: { flexDirection: 'row', gap: 3, marginTop: SPACING.sm },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
