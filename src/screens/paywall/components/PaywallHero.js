import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { COLORS, SPACING } from '@/constants/theme';

const HERO_IMAGE = require('@/assets/paywall-hero.webp');
const HERO_HEIGHT_FRACTION = 0.31;
const BENEFIT_KEYS = ['unlimited', 'keep', 'cancel'];

export function PaywallHero() {
  const { t } = useTranslation('paywall');
  const { height } = useWindowDimensions();

  return (
    <View>
      <View style={[styles.artwork, { height: height * HERO_HEIGHT_FRACTION }]}>
        <Image
          source={HERO_IMAGE}
          contentFit="cover"
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[`${COLORS.background}00`, COLORS.background]}
          style={styles.fade}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="title">{t('title')}</Text>
        {BENEFIT_KEYS.map((key) => (
          <View key={key} style={styles.benefit}>
            <Icon name="checkmark" color="accent" />
            <Text variant="label" style={styles.benefitText}>
              {t(`benefits.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { marginHorizontal: -SPACING.gutter },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '28%' },
  texts: { gap: 6 },
  benefit: { flexDirection: 'row', gap: SPACING.sm },
  benefitText: { flex: 1 },
});
