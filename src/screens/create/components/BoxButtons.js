import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { moveBox, scaleBox } from '@/utils/boxes';

const MOVE_STEP = 0.05;
const SCALE_STEP = 1.15;

const ADJUSTMENTS = [
  { name: 'left', icon: 'arrow-back', adjustBox: (box) => moveBox(box, { x: -MOVE_STEP, y: 0 }) },
  {
    name: 'right',
    icon: 'arrow-forward',
    adjustBox: (box) => moveBox(box, { x: MOVE_STEP, y: 0 }),
  },
  { name: 'up', icon: 'arrow-up', adjustBox: (box) => moveBox(box, { x: 0, y: -MOVE_STEP }) },
  { name: 'down', icon: 'arrow-down', adjustBox: (box) => moveBox(box, { x: 0, y: MOVE_STEP }) },
  {
    name: 'smaller',
    icon: 'contract',
    adjustBox: (box, minSize) => scaleBox(box, 1 / SCALE_STEP, minSize),
  },
  {
    name: 'larger',
    icon: 'expand',
    adjustBox: (box, minSize) => scaleBox(box, SCALE_STEP, minSize),
  },
];

const convertToPercent = (fraction) => Math.round(fraction * 100);

const getEdgePercents = ({ x, y, width, height }) => ({
  left: convertToPercent(x),
  right: convertToPercent(x + width),
  top: convertToPercent(y),
  bottom: convertToPercent(y + height),
});

/** Moves and resizes `box` in steps, for screen readers and for anyone who cannot drag. */
export function BoxButtons({ box, minSize, onChange }) {
  const { t } = useTranslation('photo');

  function changeBox(newBox) {
    onChange(newBox);
    AccessibilityInfo.announceForAccessibility(t('box.position', getEdgePercents(newBox)));
  }

  return (
    <View style={styles.row}>
      {ADJUSTMENTS.map(({ name, icon, adjustBox }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`box.${name}`)}
          onPress={() => changeBox(adjustBox(box, minSize))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.gutter },
});
