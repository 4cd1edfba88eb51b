import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { normalizeText } from '@/utils/text';

import { AvatarRow } from './AvatarRow';

const joinTexts = (texts) => texts.filter(Boolean).join(' · ');

/** `storyLines` and `details` are lists of texts, of which the empty ones are omitted. */
export function ChoiceSummary({ subjects, storyLines, details }) {
  const [headline, ...otherLines] = storyLines.filter(Boolean);

  return (
    <View accessible style={styles.card}>
      <View style={styles.subjects}>
        <AvatarRow subjects={subjects} size={40} />
        <Text variant="caption" color="accent" style={styles.names}>
          {joinTexts(subjects.map(({ name }) => normalizeText(name)))}
        </Text>
      </View>
      <Text variant="label">{headline}</Text>
      {otherLines.map((line, index) => (
        <Text key={index} variant="caption">
          {line}
        </Text>
      ))}
      <Text variant="caption" color="textSecondary">
        {joinTexts(details)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 14, borderRadius: RADII.lg, backgroundColor: COLORS.surface },
  subjects: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  names: { flexShrink: 1 },
});
