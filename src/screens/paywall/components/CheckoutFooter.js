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

export function CheckoutFooter({ plan, checkout }) {
  const { t } = useTranslation('paywall');
  const isOnline = useIsOnline();

  // Once the user has paid, the button must not start a second purchase.
  const buttonProps = checkout.isAwaitingConfirmation
    ? {
        label: t('confirmPurchase'),
        isLoading: checkout.isRestoring,
        isDisabled: !isOnline,
        onPress: checkout.restore,
      }
    : {
        label: t('common:continue'),
        isLoading: checkout.isPurchasing,
        isDisabled: !isOnline || checkout.isRestoring,
        onPress: () => checkout.purchase(plan.id),
      };

  return (
    <>
      <CheckoutNotice checkout={checkout} />
      <Button {...buttonProps} />
      <Text variant="caption" color="textSecondary" align="center">
        {t(`renewal.${plan.id}`, { price: plan.displayPrice })}
      </Text>
    </>
  );
}
