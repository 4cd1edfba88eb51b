import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useEntitlement } from '@/queries/entitlement';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';

const STEP_ACTIONS = {
  photo: { routeName: 'CreatePhoto', labelKey: 'photo.change', unsafeKey: 'options.unsafePhoto' },
  story: {
    routeName: 'CreateStory',
    labelKey: 'options.changeStory',
    unsafeKey: 'options.unsafeStory',
  },
};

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

function Refusal({ error, step }) {
  const { t } = useTranslation('create');
  const navigation = useNavigation();
  const { routeName, labelKey, unsafeKey } = STEP_ACTIONS[step];

  return (
    <>
      <Notice message={getErrorMessage(error)} />
      <Button label={t(labelKey)} onPress={() => navigation.popTo(routeName)} />
      {getErrorCode(error) === 'unsafe' && <FooterCaption text={t(unsafeKey)} />}
    </>
  );
}

/** `problem` comes from getRenderProblem. */
export function RenderFooter({ problem, isReady, isStarting, onRender }) {
  const { t } = useTranslation('create');
  const isOnline = useIsOnline();
  if (problem?.step) return <Refusal {...problem} />;

  return (
    <>
      {problem && <Notice message={getErrorMessage(problem.error)} />}
      <Button
        icon="sparkles"
        label={t(isStarting ? 'options.starting' : 'options.render')}
        isLoading={isStarting}
        isDisabled={!isOnline || !isReady}
        onPress={onRender}
      />
      <CreditLine />
    </>
  );
}
