import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

import { ArtTile } from './ArtPicker';

const GAP = SPACING.xs;

// At the default text size, the longest word of a title fits this width.
const MIN_TILE_SIZE = 88;

/** A template that was cached in format 1 has no occasion. */
function groupTemplatesByOccasion(templates) {
  const occasionIds = new Set(templates.map(({ occasion }) => occasion?.id));
  return [...occasionIds].map((id) => templates.filter(({ occasion }) => occasion?.id === id));
}

function useTileSize() {
  const { width, fontScale } = useContentSize();
  const rowWidth = width - 2 * SPACING.gutter + GAP;
  const columnCount = rowWidth / 3 - GAP >= MIN_TILE_SIZE * fontScale ? 3 : 2;
  return Math.floor(rowWidth / columnCount - GAP);
}

export function TemplateGrid({ templates, selectedId, onSelect }) {
  const tileSize = useTileSize();

  return groupTemplatesByOccasion(templates).map((group) => {
    const [{ id: firstId, occasion }] = group;
    return (
      <View key={firstId} style={styles.group}>
        {occasion && (
          <Text role="heading" variant="heading">
            {occasion.name}
          </Text>
        )}
        <View role="radiogroup" aria-label={occasion?.name} style={styles.tiles}>
          {group.map(({ id, title, thumbUrl }) => (
            <ArtTile
              key={id}
              option={{ label: title, imageUrl: thumbUrl }}
              size={tileSize}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs, marginTop: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: SPACING.sm },
});
