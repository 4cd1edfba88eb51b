import { StyleSheet, View } from 'react-native';

import { LetteredPanel } from '@/components/comic/LetteredPanel';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { getPanelAspectRatio } from '@/utils/aspect-ratios';
import { describePanel } from '@/utils/panels';

/** The finished `panels` of `comic`, on a sheet of paper. */
export function PanelGrid({ comic, panels, onSelect }) {
  return (
    <View style={styles.sheet}>
      {panels.map((panel, slideIndex) => (
        <View key={panel.index} style={styles.cell}>
          <Touchable
            aria-label={describePanel(panel, comic.subjectNames)}
            pressedScale={0.97}
            onPress={() => onSelect(slideIndex)}
          >
            <View aria-hidden>
              <LetteredPanel
                panel={panel}
                subjectNames={comic.subjectNames}
                style={{ aspectRatio: getPanelAspectRatio(comic) }}
              />
            </View>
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
});
