import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { getLeadIndex } from '@/utils/draft-choices';

import { useSubjectName } from '../hooks/useSubjectLabel';
import { SubjectAvatar } from './SubjectAvatar';

export function LeadPicker({ control, question, subjects }) {
  const { field } = useController({ control, name: 'leadKey' });
  const getSubjectName = useSubjectName(subjects);
  const leadIndex = getLeadIndex({ subjects, leadKey: field.value });

  return (
    <>
      <Text variant="section">{question}</Text>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {subjects.map((subject, index) => {
          const isSelected = index === leadIndex;
          const label = getSubjectName(subject);
          return (
            <Touchable
              key={subject.key}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(subject.key)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <SubjectAvatar subject={subject} size={44} isMuted={!isSelected} />
              <Text variant="label" color={isSelected ? 'accent' : 'text'} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentTint },
  label: { flexShrink: 1 },
});
