import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import limits from '@/services/api/limits.json';

import { BalloonMover } from './BalloonMover';
import { SpeakerPicker } from './SpeakerPicker';
import { useStableCallback } from './useStableCallback';

// Memoized, because each keystroke re-renders the form, which has up to 60 of these buttons.
const BalloonControls = memo(function BalloonControls(props) {
  const { comic, panel, number, speakerIndex, kind, box, isPinned, onChange } = props;
  const { t } = useTranslation('editor', { keyPrefix: 'balloon' });
  const kindOptions = limits.balloonKinds.map((value) => ({ value, label: t(`kinds.${value}`) }));

  return (
    <>
      <SpeakerPicker
        comic={comic}
        panel={panel}
        value={speakerIndex}
        onChange={(value) => onChange({ speakerIndex: value })}
      />
      <SegmentedControl
        options={kindOptions}
        value={kind}
        onChange={(value) => onChange({ kind: value })}
      />
      <BalloonMover
        number={number}
        box={box}
        isPinned={isPinned}
        onChange={(value) => onChange({ box: value })}
      />
    </>
  );
});

/** `previewBox` is the balloon's box in the preview. `onChange` takes the changed fields. */
export function BalloonCard(props) {
  const { comic, panel, balloon, number, previewBox, inputProps, onChange, onRemove } = props;
  const { t } = useTranslation('editor', { keyPrefix: 'balloon' });
  const handleChange = useStableCallback(onChange);

  const removeButton = (
    <IconButton
      icon="trash-outline"
      variant="plain"
      label={t('remove', { number })}
      onPress={onRemove}
    />
  );

  return (
    <View style={styles.card}>
      <Input
        label={t('label', { number })}
        placeholder={t('placeholder')}
        trailing={removeButton}
        {...inputProps}
      />
      <BalloonControls
        comic={comic}
        panel={panel}
        number={number}
        speakerIndex={balloon.speakerIndex}
        kind={balloon.kind}
        box={balloon.box ?? previewBox}
        isPinned={Boolean(balloon.box)}
        onChange={handleChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.lg,
    borderColor: COLORS.border,
  },
});
