import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import limits from '@/services/api/limits.json';
import { useDraftValue } from '@/state/draft';
import { editScriptNote } from '@/state/script-preview';

import { useScriptCheck, useScriptTextError } from '../../hooks/useScriptCheck';

/** Requests another version of `script` with a note. `writing` comes from useScriptWriting. */
export function RewriteForm({ script, previewsLeft, writing, isLocked }) {
  const { t } = useTranslation('create');
  const isOnline = useIsOnline();
  const note = useDraftValue(({ scriptPreview }) => scriptPreview?.note ?? '');
  const getFieldError = useScriptCheck();
  const scriptError = useScriptTextError(script.id);
  const noteError = getFieldError(note, 'note');
  const { isWriting, isUnanswered, problem, writeScript } = writing;

  function getButtonLabel() {
    if (isWriting) return t('script.rewrite.writing');
    return isUnanswered ? t('common:retry') : t('script.rewrite.submit');
  }

  function submitNote() {
    Keyboard.dismiss();
    writeScript();
  }

  return (
    <View style={styles.card}>
      <View>
        <Text variant="section">{t('script.rewrite.heading')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('script.rewrite.message')}
        </Text>
      </View>
      <Input
        label={t('script.rewrite.label')}
        placeholder={t('script.rewrite.placeholder')}
        multiline
        isCompact
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        characterLimit={limits.note.maxLength}
        // The pending request contains this note.
        readOnly={isWriting || isUnanswered}
        value={note}
        error={noteError}
        onChangeText={editScriptNote}
      />
      {problem && <Notice message={problem.message} />}
      <Button
        variant="outline"
        icon="shuffle"
        isCompact
        label={getButtonLabel()}
        isLoading={isWriting}
        isDisabled={!isOnline || isLocked || Boolean(noteError || scriptError)}
        onPress={submitNote}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('script.rewrite.left', { total: previewsLeft })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
});
