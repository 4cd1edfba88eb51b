import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { RADII, SIZES, SPACING } from '@/constants/theme';

const HERO_IMAGE = require('@/assets/paywall-hero.webp');
const BENEFIT_KEYS = ['unlimited', 'keep', 'cancel'];

// Below this window height the large artwork would push the plans out of view.
const MIN_TALL_WINDOW_HEIGHT = 740;

export function PaywallHero({ onClose }) {
  const { t } = useTranslation('paywall');
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={styles.hero}>
      <View style={isTall ? styles.tallHeading : styles.compactHeading}>
        <Image
          source={HERO_IMAGE}
          contentPosition="top"
          accessible={false}
          style={isTall ? styles.artwork : styles.thumbnail}
        />
        <Text variant={isTall ? 'title' : 'section'} style={styles.text}>
          {t('title')}
        </Text>
      </View>
      {BENEFIT_KEYS.map((key) => (
        <View key={key} style={styles.benefit}>
          <Icon name="checkmark" color="accent" />
          <Text variant="label" style={styles.text}>
            {t(`benefits.${key}`)}
          </Text>
        </View>
      ))}
      <IconButton
        variant={isTall ? 'scrim' : 'surface'}
        icon="close"
        label={t('common:close')}
        onPress={onClose}
        style={[styles.closeButton, isTall && styles.closeButtonOnArtwork]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6 },
  tallHeading: { gap: SPACING.lg },
  compactHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: SIZES.touchTarget + SPACING.sm,
    marginBottom: 6,
  },
  artwork: { width: '100%', aspectRatio: 1.5, borderRadius: RADII.xl },
  thumbnail: { width: 64, height: 64, borderRadius: RADII.lg },
  closeButton: { position: 'absolute', top: SPACING.sm, right: 0 },
  closeButtonOnArtwork: { right: SPACING.sm },
  benefit: { flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
