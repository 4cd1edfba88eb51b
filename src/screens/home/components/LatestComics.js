import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { flattenComicList } from '@/queries/comic-cache';
import { useComicsQuery } from '@/queries/comics';
import { Section } from '@/screens/catalog/components/Section';
import { CoverStrip } from '@/screens/library/components/CoverStrip';
import { isInProgress } from '@/utils/comic-status';

const MAX_COMIC_COUNT = 8;

// A failed comic is included, so that Home shows the outcome of every render that was not canceled.
const selectLatestComics = (list) =>
  flattenComicList(list)
    .filter((comic) => !isInProgress(comic) && comic.status !== 'canceled')
    .slice(0, MAX_COMIC_COUNT);

export function LatestComics() {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const { data: comics = [] } = useComicsQuery({ select: selectLatestComics });
  if (comics.length === 0) return null;

  return (
    <Section style={styles.section}>
      <View style={styles.header}>
        <Text variant="section" style={styles.title}>
          {t('home.latestComics')}
        </Text>
        <Button
          label={t('home.seeAll')}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('MyComics')}
        />
      </View>
      <CoverStrip comics={comics} style={styles.strip} />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
  strip: { marginHorizontal: -SPACING.gutter },
});
