import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { IconListItem } from '@/components/ui/IconListItem';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import limits from '@/services/api/limits.json';

const HERO_IMAGE = require('@/assets/paywall-hero.webp');
const BENEFITS = [
  { key: 'comics', icon: 'albums-outline', allowance: { free: limits.initialFreeCredits } },
  { key: 'redraws', icon: 'brush-outline', allowance: limits.allowances.redrawsPerComic },
  { key: 'scripts', icon: 'document-text-outline', allowance: limits.allowances.scriptsPerDay },
];

// Below this window height the large artwork would push the plans out of view.
const MIN_TALL_WINDOW_HEIGHT = 740;

const useIsWindowTall = () => useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

/** Positioned over the hero's corner, outside the scroll view. */
export function PaywallCloseButton({ onPress }) {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + SPACING.lg;
  const right = SPACING.gutter + (useIsWindowTall() ? SPACING.sm : 0);

  return (
    <IconButton
      icon="close"
      label={t('close')}
      onPress={onPress}
      style={[styles.closeButton, { top, right }]}
    />
  );
}

/** In a low window the title stays beside the close button, which would otherwise cover a price. */
export function PaywallHeader() {
  const { t } = useTranslation('paywall');
  if (useIsWindowTall()) return null;

  return (
    <View style={styles.header}>
      <Image source={HERO_IMAGE} accessible={false} style={styles.thumbnail} />
      <Text variant="section" style={styles.text}>
        {t('title')}
      </Text>
    </View>
  );
}

export function PaywallHero() {
  const { t } = useTranslation('paywall');
  const isTall = useIsWindowTall();

  return (
    <View style={styles.hero}>
      {isTall && (
        <View style={styles.tallHeading}>
          <Image
            source={HERO_IMAGE}
            contentPosition="top"
            accessible={false}
            style={styles.artwork}
          />
          <Text variant="title">{t('title')}</Text>
        </View>
      )}
      {BENEFITS.map(({ key, icon, allowance }) => (
        <IconListItem
          key={key}
          icon={icon}
          variant={isTall ? 'label' : 'caption'}
          text={t(`benefits.${key}`, allowance)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6 },
  tallHeading: { gap: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.gutter + SIZES.touchTarget + SPACING.sm,
  },
  artwork: { width: '100%', aspectRatio: 1.5, borderRadius: RADII.xl },
  thumbnail: { width: 64, height: 64, borderRadius: RADII.lg },
  closeButton: { position: 'absolute' },
  text: { flexShrink: 1 },
});
