import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { Badge } from '@/components/ui/Badge';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { PLAN_IDS } from '@/services/billing';

import { getAnnualSavingPercent } from '../plans';

function PlanOption({ plan, savingPercent, isSelected, ...props }) {
  const { t } = useTranslation('paywall');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      pressedScale={0.98}
      style={[styles.option, isSelected && styles.selected]}
      {...props}
    >
      <RadioIndicator isSelected={isSelected} />
      <View style={styles.name}>
        <Text variant="heading">{t(`plans.${plan.id}`)}</Text>
        {savingPercent > 0 && (
          <Badge label={t('saving', { percent: savingPercent })} style={styles.badge} />
        )}
      </View>
      <Text variant="heading">{plan.displayPrice}</Text>
    </Touchable>
  );
}

export function PlanPicker({ plans, selectedPlanId, isDisabled, onSelect }) {
  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={plan.id === 'annual' ? getAnnualSavingPercent(plans) : 0}
          isSelected={plan.id === selectedPlanId}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton() {
  return (
    <View style={styles.list}>
      {PLAN_IDS.map((planId) => (
        <Skeleton key={planId} height={SIZES.input} radius={RADII.lg} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  option: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.accent },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  badge: { alignSelf: 'center' },
});
