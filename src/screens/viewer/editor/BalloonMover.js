import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { getCenter, moveBox } from '@/utils/boxes';

// In fractions of the panel.
const STEP = 0.08;

const DIRECTIONS = {
  left: { icon: 'arrow-back', offset: { x: -STEP, y: 0 } },
  up: { icon: 'arrow-up', offset: { x: 0, y: -STEP } },
  down: { icon: 'arrow-down', offset: { x: 0, y: STEP } },
  right: { icon: 'arrow-forward', offset: { x: STEP, y: 0 } },
};

/** Buttons that move a balloon without a drag. `onChange(null)` lets the server position the balloon. */
export function BalloonMover({ number, box, isPinned, onChange }) {
  const { t } = useTranslation('editor', { keyPrefix: 'move' });

  function moveBalloon(offset) {
    const movedBox = moveBox(box, offset);
    onChange(movedBox);
    const { x, y } = getCenter(movedBox);
    const percentages = { x: Math.round(x * 100), y: Math.round(y * 100) };
    AccessibilityInfo.announceForAccessibility(t('position', percentages));
  }

  return (
    <View style={styles.row}>
      {Object.entries(DIRECTIONS).map(([direction, { icon, offset }]) => (
        <IconButton
          key={direction}
          icon={icon}
          label={t(direction, { number })}
          isDisabled={!box}
          onPress={() => moveBalloon(offset)}
        />
      ))}
      <IconButton
        icon="color-wand-outline"
        label={t('automatic', { number })}
        isDisabled={!isPinned}
        onPress={() => onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
