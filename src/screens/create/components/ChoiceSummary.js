import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { DraftPhoto } from './DraftPhoto';

const SEPARATOR = ' · ';

export function ChoiceSummary({ photo, story, names, details }) {
  const nameLine = names.filter(Boolean).join(SEPARATOR);

  return (
    <View accessible style={styles.card}>
      <DraftPhoto photo={photo} contentPosition="top" style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={3}>
          {story}
        </Text>
        {nameLine !== '' && (
          <Text variant="caption" color="accent" numberOfLines={2}>
            {nameLine}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(SEPARATOR)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  photo: { width: 68, height: 68, borderRadius: RADII.md, backgroundColor: COLORS.surfaceRaised },
  texts: { flex: 1, gap: 2 },
});
