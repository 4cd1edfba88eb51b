import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { HorizontalList } from './HorizontalList';

const TILE_SIZE = 124;
const GAP = SPACING.sm;

/** A radio button with a square picture. `option` is `{ label, imageUrl, badge? }`. */
export function ArtTile({ option, size = TILE_SIZE, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width: size }}
    >
      <View style={[styles.ring, { height: size }, isSelected && styles.selectedRing]}>
        <ApiImage url={option.imageUrl} style={styles.image} />
        {option.badge && <Badge label={option.badge} tone="warning" style={styles.badge} />}
        {isSelected && (
          <View style={styles.check}>
            <Icon name="checkmark" size={14} color="textOnColor" />
          </View>
        )}
      </View>
      <Text
        variant="badge"
        color={isSelected ? 'accent' : 'text'}
        align="center"
        style={styles.label}
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

/** A scrolling radio group. Each option is `{ id, label, imageUrl, badge? }`. */
export function ArtPicker({ label, options, selectedId, onSelect }) {
  const selectedIndex = options.findIndex(({ id }) => id === selectedId);

  return (
    <HorizontalList
      role="radiogroup"
      aria-label={label}
      gap={GAP}
      initialOffset={(selectedIndex - 1) * (TILE_SIZE + GAP)}
    >
      {options.map((option) => (
        <ArtTile
          key={option.id}
          option={option}
          isSelected={option.id === selectedId}
          onPress={() => onSelect(option.id)}
        />
      ))}
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 2,
    borderRadius: RADII.lg + 4,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: COLORS.accent },
  image: { flex: 1, borderRadius: RADII.lg, backgroundColor: COLORS.surface },
  badge: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
  check: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: COLORS.ink,
    backgroundColor: COLORS.accent,
  },
  label: { marginTop: SPACING.xs },
});
