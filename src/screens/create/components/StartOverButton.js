import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/theme';
import { useDialogs } from '@/context/DialogContext';
import { draft$, resetDraft, useDraft } from '@/state/draft';
import { hasUserContent } from '@/utils/draft-choices';

/** Discards the draft and returns to the Photo step. An empty draft has no button. */
export function StartOverButton({ style }) {
  const { t } = useTranslation('create', { keyPrefix: 'startOver' });
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();
  const draft = useDraft();
  if (!hasUserContent(draft) && !draft.templateId && !draft.styleId) return null;

  async function discardDraft() {
    const confirmation = {
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      cancelLabel: t('keep'),
      isDestructive: true,
    };
    if (hasUserContent(draft$.peek()) && !(await showConfirmation(confirmation))) return;
    navigation.popTo('CreatePhoto');
    // An expired session's draft belongs to another user, so it is kept.
    resetDraft({ suspension: draft.suspension });
  }

  return (
    <Touchable onPress={discardDraft} style={[styles.button, style]}>
      <Text variant="badge" color="primary" align="right" numberOfLines={2}>
        {t('button')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: SIZES.touchTarget, maxWidth: '27%', justifyContent: 'center' },
});
