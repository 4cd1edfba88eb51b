import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input } from '@/components/ui/Input';
import { SPACING } from '@/constants/theme';
import { usePrintCheck } from '@/queries/printable-characters';
import limits from '@/services/api/limits.json';
import { validateLength } from '@/utils/validation';

import { SubjectAvatar } from './SubjectAvatar';

/** Without `onNext`, the return key closes the keyboard. */
export function NameField({ control, subject, subjectLabel, onNext, onLayout, onFocus }) {
  const { t } = useTranslation('create');
  const getPrintError = usePrintCheck();
  const { field, fieldState } = useController({
    control,
    name: `names.${subject.key}`,
    defaultValue: subject.name,
    rules: { validate: (name) => getPrintError(name) ?? validateLength(name, limits.subjectName) },
  });
  const { ref, value, onChange, onBlur } = field;

  return (
    <View onLayout={onLayout} style={styles.row}>
      <SubjectAvatar subject={subject} />
      <Input
        ref={ref}
        label={t('story.nameLabel', { subject: subjectLabel })}
        isLabelHidden
        placeholder={t('story.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        value={value}
        error={getPrintError(value) ?? fieldState.error?.message}
        onChangeText={onChange}
        onSubmitEditing={onNext}
        onFocus={onFocus}
        onBlur={onBlur}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  input: { flex: 1 },
});
