import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { StyleRow } from '@/screens/catalog/components/StyleRow';
import { splitIntoRows } from '@/utils/rows';

const COLUMN_COUNT = 3;

function StyleTile({ artStyle }) {
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('StyleDetail', { styleId: artStyle.id })}
      style={styles.tile}
    >
      <ApiImage url={artStyle.thumbUrl} style={styles.thumbnail} />
      <Text variant="badge" align="center" numberOfLines={2}>
        {artStyle.name}
      </Text>
    </Touchable>
  );
}

/** Styles that would leave the last row incomplete get a full-width row each. */
export function StyleGrid({ artStyles }) {
  const tileCount = artStyles.length - (artStyles.length % COLUMN_COUNT);
  const tileRows = splitIntoRows(artStyles.slice(0, tileCount), COLUMN_COUNT);

  return (
    <>
      {tileRows.map((row) => (
        <View key={row[0].id} style={styles.row}>
          {row.map((artStyle) => (
            <StyleTile key={artStyle.id} artStyle={artStyle} />
          ))}
        </View>
      ))}
      {artStyles.slice(tileCount).map((artStyle) => (
        <StyleRow key={artStyle.id} artStyle={artStyle} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  tile: { flex: 1, gap: SPACING.sm },
  thumbnail: { aspectRatio: 1, borderRadius: RADII.lg, backgroundColor: COLORS.surfaceRaised },
});
