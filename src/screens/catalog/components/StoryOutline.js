import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';

const MARKER_SIZE = 28;

export function StoryOutline({ beats }) {
  return (
    <View role="list">
      {beats.map((beat, index) => {
        const isLast = index === beats.length - 1;
        return (
          <View key={beat} accessible role="listitem" style={styles.beat}>
            <View style={styles.timeline}>
              <View style={styles.marker}>
                <Text variant="comicCaption" color="ink" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
              {!isLast && <View style={styles.connector} />}
            </View>
            <Text style={[styles.text, !isLast && styles.spacedText]}>{beat}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  beat: { flexDirection: 'row', gap: SPACING.md },
  timeline: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    backgroundColor: COLORS.captionFill,
  },
  connector: { flex: 1, width: 2, marginVertical: SPACING.xs, backgroundColor: COLORS.border },
  text: { flex: 1, paddingTop: 2 },
  spacedText: { paddingBottom: SPACING.lg },
});
