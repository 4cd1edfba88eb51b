import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import limits from '@/services/api/limits.json';

import { BalloonMover } from './BalloonMover';
import { SpeakerPicker } from './SpeakerPicker';

/** `previewBox` is where the preview has the balloon. `onChange` takes the changed fields. */
export function BalloonCard(props) {
  const { comic, panel, balloon, number, previewBox, inputProps, onChange, onRemove } = props;
  const { t } = useTranslation('editor', { keyPrefix: 'balloon' });
  const kindOptions = limits.balloonKinds.map((value) => ({ value, label: t(`kinds.${value}`) }));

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
      <SpeakerPicker
        comic={comic}
        panel={panel}
        value={balloon.speakerIndex}
        onChange={(speakerIndex) => onChange({ speakerIndex })}
      />
      <SegmentedControl
        options={kindOptions}
        value={balloon.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <BalloonMover
        number={number}
        box={balloon.box ?? previewBox}
        isPinned={Boolean(balloon.box)}
        onChange={(box) => onChange({ box })}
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
