import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import limits from '@/services/api/limits.json';
import { updateScriptPreview } from '@/state/script-preview';

import { useScriptCheck } from '../../hooks/useScriptCheck';

/** Asks for another version with a note. `writing` comes from useScriptWriting. */
export function RewriteForm({ preview, writing, isLocked, onLayout, onFocus }) {
  const { t } = useTranslation('create');
  const isOnline = useIsOnline();
  const noteError = useScriptCheck().getFieldError(preview.note, 'note');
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
    <View onLayout={onLayout} style={styles.card}>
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
        // The request that is under way holds this note.
        readOnly={isWriting || isUnanswered}
        value={preview.note}
        error={noteError}
        onChangeText={(note) => updateScriptPreview({ note })}
        onFocus={onFocus}
      />
      {problem && <Notice message={problem.message} />}
      <Button
        variant="outline"
        icon="shuffle"
        isCompact
        label={getButtonLabel()}
        isLoading={isWriting}
        isDisabled={!isOnline || isLocked || Boolean(noteError)}
        onPress={submitNote}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('script.rewrite.left', { total: preview.previewsLeft })}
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
