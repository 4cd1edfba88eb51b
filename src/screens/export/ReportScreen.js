import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useDialogs } from '@/context/DialogContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreventBack } from '@/hooks/usePreventBack';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useReportComicMutation } from '@/queries/sharing';
import { getErrorMessage } from '@/services/api/errors';
import limits from '@/services/api/limits.json';
import { normalizeText } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

function ReasonPicker({ value, onChange }) {
  const { t } = useTranslation('export');

  return (
    <SettingsGroup>
      {limits.reportReasons.map((reason) => (
        <SettingsRow
          key={reason}
          role="radio"
          aria-checked={reason === value}
          label={t(`report.reasons.${reason}.label`)}
          description={t(`report.reasons.${reason}.description`)}
          trailing={<RadioIndicator isSelected={reason === value} />}
          onPress={() => onChange(reason)}
        />
      ))}
    </SettingsGroup>
  );
}

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation('export');
  const { showConfirmation } = useDialogs();
  const isOnline = useIsOnline();
  const mutation = useReportComicMutation(route.params.comicId);
  const [reason, setReason] = useState(null);
  const [commentText, setCommentText] = useState('');
  const comment = normalizeText(commentText) || undefined;
  const commentError = getLengthError(commentText, limits.reportComment);
  const header = <Header title={t('report.title')} />;

  const handleSend = useSingleFlight(async () => {
    Keyboard.dismiss();
    // The footer shows the error.
    await mutation.mutateAsync({ reason, comment }).catch(() => {});
  });

  usePreventBack(Boolean(comment) && !mutation.isSuccess, async (goBack) => {
    const isConfirmed = await showConfirmation({
      title: t('report.discard.title'),
      message: t('report.discard.message'),
      confirmLabel: t('report.discard.confirm'),
      cancelLabel: t('report.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) goBack();
  });

  if (mutation.isSuccess) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark"
          tone="accent"
          title={t('report.sent.title')}
          message={t('report.sent.message')}
          action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {mutation.isError && <Notice message={getErrorMessage(mutation.error)} />}
      <Button
        label={t('report.send')}
        isLoading={mutation.isPending}
        isDisabled={!isOnline || !reason || Boolean(commentError)}
        onPress={handleSend}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <Text variant="section">{t('report.question')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('report.intro')}
        </Text>
      </View>
      <ReasonPicker value={reason} onChange={setReason} />

      <Input
        label={t('report.comment')}
        error={commentError}
        characterLimit={limits.reportComment.maxLength}
        multiline
        value={commentText}
        onChangeText={setCommentText}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  introduction: { gap: SPACING.xs },
});
