import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';

const BORDER_WIDTH = 2;

/** Finished panels with their captions, on a sheet of paper. */
export function PanelGrid({ panels, onSelect }) {
  const { t } = useTranslation('library');

  return (
    <View style={styles.sheet}>
      {panels.map((panel, slideIndex) => (
        <View key={panel.index} style={styles.cell}>
          <Touchable
            aria-label={`${t('panelLabel', { number: panel.index + 1 })}: ${panel.captionText}`}
            pressedScale={0.97}
            onPress={() => onSelect(slideIndex)}
            style={styles.panel}
          >
            <Text variant="comicCaption" color="ink" style={styles.caption}>
              {panel.captionText}
            </Text>
            <ApiImage url={panel.imageUrl} style={styles.art} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.paper,
  },
  cell: { flexBasis: '50%', flexGrow: 1, padding: SPACING.xs },
  panel: { flexGrow: 1, gap: BORDER_WIDTH, padding: BORDER_WIDTH, backgroundColor: COLORS.ink },
  caption: {
    flexGrow: 1,
    padding: 6,
    fontSize: 12,
    lineHeight: 16,
    backgroundColor: COLORS.captionBand,
  },
  art: { aspectRatio: 1 },
});
