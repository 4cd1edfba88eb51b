import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { getBoxStyle } from '@/utils/boxes';
import { describePanel } from '@/utils/panels';

import { listLocatedPanels } from '../reader-geometry';

/** A button over each panel of a page of `size`. */
export function PanelTargets({ comic, size, onSelect }) {
  return (
    <View style={size}>
      {listLocatedPanels(comic).map((panel) => (
        <Touchable
          key={panel.index}
          aria-label={describePanel(panel, comic.subjectNames)}
          pressedScale={0.97}
          onPress={() => onSelect(panel)}
          style={[styles.target, getBoxStyle(panel.pageBox)]}
        >
          <View style={styles.icon}>
            <Icon name="create" size={14} color="textOnColor" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    padding: SPACING.xs,
    borderWidth: 3,
    borderColor: COLORS.primary,
  },
  icon: { padding: 5, borderRadius: RADII.pill, backgroundColor: COLORS.primary },
});
