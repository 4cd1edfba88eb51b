import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ComicCard } from './ComicCard';

const CARD_WIDTH = 120;
const INITIAL_CARD_COUNT = 5;

/** A horizontal row of small cards. It has its own gutter, so give it the screen's whole width. */
export function CoverStrip({ comics, isSeries = false, style }) {
  return (
    <FlatList
      horizontal
      data={comics}
      renderItem={({ item }) => <ComicCard comic={item} isEpisode={isSeries} style={styles.card} />}
      initialNumToRender={INITIAL_CARD_COUNT}
      showsHorizontalScrollIndicator={false}
      style={style}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  card: { width: CARD_WIDTH },
});
