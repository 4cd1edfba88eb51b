import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input } from '@/components/ui/Input';
import { SPACING } from '@/constants/theme';
import limits from '@/services/api/limits.json';

import { useTextField } from '../hooks/useTextField';
import { SubjectAvatar } from './SubjectAvatar';

/** Without `onNext`, the return key closes the keyboard. */
export function NameField({ control, subject, subjectLabel, onNext }) {
  const { t } = useTranslation('create');
  const inputProps = useTextField({
    control,
    name: `names.${subject.key}`,
    defaultValue: subject.name,
    lengthLimits: limits.subjectName,
  });

  return (
    <View style={styles.row}>
      <SubjectAvatar subject={subject} />
      <Input
        {...inputProps}
        label={t('story.nameLabel', { subject: subjectLabel })}
        isLabelHidden
        placeholder={t('story.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={onNext}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  input: { flex: 1 },
});
