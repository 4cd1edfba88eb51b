import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentBar } from '@/components/comic/SegmentBar';
import { SPACING } from '@/constants/theme';
import { useComicsQuery } from '@/queries/comics';
import { CatalogRow } from '@/screens/catalog/components/CatalogRow';
import { Section } from '@/screens/catalog/components/Section';
import { filterPanels, getCurrentPanelNumber, isInProgress } from '@/utils/comic-status';

const SEGMENT_COLORS = { done: 'accent', failed: 'warning', pending: 'border' };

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
      <SegmentBar
        colors={comic.panels.map(({ status }) => SEGMENT_COLORS[status])}
        style={styles.segments}
      />
    </CatalogRow>
  );
}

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
  segments: { marginTop: SPACING.sm },
});
