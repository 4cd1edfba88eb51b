import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';

const OUTCOME_TONES = {
  pending: 'warning',
  unconfirmed: 'warning',
  canceled: 'primary',
  notFound: 'primary',
};

function CheckoutNotice({ checkout: { error, outcome } }) {
  const { t } = useTranslation('paywall');
  if (error) return <Notice message={getErrorMessage(error)} />;
  const tone = OUTCOME_TONES[outcome];
  return tone ? <Notice tone={tone} message={t(`outcomes.${outcome}`)} /> : null;
}

/** While a purchase is unconfirmed or pending, the button does not start a second one. */
function CheckoutAction({ plan, checkout }) {
  const { t } = useTranslation('paywall');
  const isOnline = useIsOnline();

  if (checkout.outcome === 'unconfirmed') {
    return (
      <Button
        label={t('confirmPurchase')}
        isLoading={checkout.isRestoring}
        isDisabled={!isOnline}
        onPress={checkout.restorePurchases}
      />
    );
  }
  if (checkout.outcome === 'pending') {
    return (
      <Button variant="plain" isCompact label={t('chooseAgain')} onPress={checkout.resetPurchase} />
    );
  }
  if (!plan) return null;
  return (
    <>
      <Button
        label={t('common:continue')}
        isLoading={checkout.isPurchasing}
        isDisabled={!isOnline || checkout.isRestoring}
        onPress={() => checkout.purchasePlan(plan.id)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(`renewal.${plan.id}`, { price: plan.displayPrice })}
      </Text>
    </>
  );
}

/** `plan` is undefined until the store's plans are loaded. */
export function CheckoutFooter({ plan, checkout }) {
  return (
    <>
      <CheckoutNotice checkout={checkout} />
      <CheckoutAction plan={plan} checkout={checkout} />
    </>
  );
}
