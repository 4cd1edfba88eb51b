import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useEntitlement } from '@/queries/entitlement';

function Pill({ icon, label, color, backgroundColor }) {
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

/** The Pro badge, or the count of free comics, which opens the plans for a signed-in user. */
export function EntitlementBadge() {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { isKnown, isPro, freeCreditsLeft } = useEntitlement();

  if (!isKnown) return null;
  if (isPro) {
    return (
      <Pill
        icon="star"
        label={t('common:pro')}
        color="textOnColor"
        backgroundColor={COLORS.accent}
      />
    );
  }

  const tone = freeCreditsLeft > 0 ? 'accent' : 'warning';
  const counter = (
    <Pill
      icon="sparkles"
      label={t('common:freeLeft', { count: freeCreditsLeft })}
      color={tone}
      backgroundColor={COLORS[`${tone}Tint`]}
    />
  );
  if (!isSignedIn) return counter;

  return (
    <Touchable
      accessibilityHint={t('home.plansHint')}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.touchTarget}
    >
      {counter}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
