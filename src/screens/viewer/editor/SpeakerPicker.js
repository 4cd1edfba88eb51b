import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { countSubjects, getSpeakerName } from '@/utils/panels';

import { SpeakerFace } from './SpeakerFace';

/** The comic's subjects, and null for anyone else. */
export function SpeakerPicker({ comic, panel, value, onChange }) {
  const { t } = useTranslation('editor');

  function renderSpeaker(speakerIndex) {
    const isSelected = speakerIndex === value;
    const name = getSpeakerName(speakerIndex, comic.subjectNames);
    return (
      <Touchable
        key={String(speakerIndex)}
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => onChange(speakerIndex)}
        style={[styles.speaker, isSelected && styles.selected]}
      >
        <SpeakerFace comic={comic} panel={panel} speakerIndex={speakerIndex} />
        <Text
          variant="label"
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('balloon.speaker')} style={styles.speakers}>
      {[...Array(countSubjects(comic)).keys(), null].map(renderSpeaker)}
    </View>
  );
}

const styles = StyleSheet.create({
  speakers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  speaker: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 3,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: COLORS.border,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentTint },
  name: { flexShrink: 1 },
});
