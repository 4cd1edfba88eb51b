import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useEntitlement } from '@/queries/entitlement';

import { STEP_ACTIONS } from '../render-problem';

function FooterCaption({ text }) {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

function CreditLine() {
  const { t } = useTranslation('create', { keyPrefix: 'options.credit' });
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const { isKnown, isPro, freeCreditsLeft } = useEntitlement();

  function getCreditKey() {
    if (!isOnline) return 'offline';
    if (!isSignedIn) return 'guest';
    if (isPro) return 'pro';
    if (freeCreditsLeft === 0) return 'none';
    return freeCreditsLeft === 1 ? 'last' : 'free';
  }

  return isKnown && <FooterCaption text={t(getCreditKey(), { total: freeCreditsLeft })} />;
}

function Refusal({ message, step, isUnsafe }) {
  const { t } = useTranslation('create');
  const navigation = useNavigation();
  const { routeName, labelKey, unsafeKey } = STEP_ACTIONS[step];

  return (
    <>
      <Notice message={message} />
      <Button label={t(labelKey)} onPress={() => navigation.popTo(routeName)} />
      {isUnsafe && <FooterCaption text={t(unsafeKey)} />}
    </>
  );
}

/** `render` comes from useStartRender. `secondaryAction` holds the props of a second Button. */
export function RenderFooter({ render, warning, secondaryAction }) {
  const { t } = useTranslation('create');
  const isOnline = useIsOnline();
  const { problem, isReady, isStarting, startRender } = render;
  if (problem?.step) return <Refusal {...problem} />;

  return (
    <>
      {problem && <Notice message={problem.message} />}
      {warning && <Notice message={warning} tone="warning" />}
      <View style={styles.buttons}>
        {secondaryAction && !isStarting && (
          <Button variant="secondary" isCompact style={styles.secondary} {...secondaryAction} />
        )}
        <Button
          icon="sparkles"
          label={t(isStarting ? 'options.starting' : 'options.render')}
          isLoading={isStarting}
          isDisabled={!isOnline || !isReady}
          onPress={startRender}
          style={styles.primary}
        />
      </View>
      <CreditLine />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 2, maxWidth: '100%' },
});
