import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { SPACING } from '@/constants/theme';
import { useAnalytics } from '@/context/ServicesContext';
import { useEntitlement } from '@/queries/entitlement';
import { usePlansQuery } from '@/queries/subscription';
import { CoverFan } from '@/screens/library/components/CoverFan';

import { CheckoutFooter } from './components/CheckoutFooter';
import { PaywallCloseButton, PaywallHeader, PaywallHero } from './components/PaywallHero';
import { PaywallLinks } from './components/PaywallLinks';
import { PlanPicker, PlanPickerSkeleton } from './components/PlanPicker';
import { sortPlans } from './plans';
import { useCheckout } from './useCheckout';

function ActiveSubscription({ onContinue }) {
  const { t } = useTranslation('paywall');

  return (
    <Screen header={<Header backIcon="close" backLabel={t('common:close')} />}>
      <EmptyState
        illustration={<CoverFan />}
        title={t('active.title')}
        message={t('active.message')}
        action={{ label: t('common:continue'), onPress: onContinue }}
      />
    </Screen>
  );
}

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation('paywall');
  const { trackEvent } = useAnalytics();
  const { isPro } = useEntitlement();
  const plansQuery = usePlansQuery();
  const checkout = useCheckout();
  const [selectedPlanId, setSelectedPlanId] = useState(null);

  const plans = sortPlans(plansQuery.data ?? []);
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  const isPurchaseUnfinished = ['pending', 'unconfirmed'].includes(checkout.outcome);
  const hasFooter = Boolean(selectedPlan || checkout.outcome || checkout.error);
  const handleClose = () => navigation.goBack();

  useEffect(() => {
    trackEvent('paywall_viewed');
  }, [trackEvent]);

  if (isPro) return <ActiveSubscription onContinue={checkout.returnToOpener} />;

  function renderContent() {
    if (!plansQuery.data) {
      return <QueryFallback query={plansQuery} skeleton={<PlanPickerSkeleton />} />;
    }
    if (!selectedPlan) {
      const action = {
        label: t('unavailable.dismiss'),
        variant: 'secondary',
        onPress: handleClose,
      };
      return (
        <EmptyState
          icon="storefront-outline"
          tone="warning"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={action}
        />
      );
    }
    return (
      <PlanPicker
        plans={plans}
        selectedPlanId={selectedPlan.id}
        isDisabled={checkout.isPurchasing || checkout.isRestoring || isPurchaseUnfinished}
        onSelect={setSelectedPlanId}
      />
    );
  }

  return (
    <>
      <Screen
        header={<PaywallHeader />}
        contentStyle={styles.content}
        footer={hasFooter && <CheckoutFooter plan={selectedPlan} checkout={checkout} />}
      >
        <PaywallHero />
        <View>
          {renderContent()}
          <PaywallLinks checkout={checkout} />
        </View>
      </Screen>
      <PaywallCloseButton onPress={handleClose} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
