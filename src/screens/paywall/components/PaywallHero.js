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

/** Lies over the hero's corner, and stays there when the content scrolls. */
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

export function PaywallHero() {
  const { t } = useTranslation('paywall');
  const isTall = useIsWindowTall();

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
      {BENEFITS.map(({ key, icon, allowance }) => (
        <IconListItem key={key} icon={icon} text={t(`benefits.${key}`, allowance)} />
      ))}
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
  closeButton: { position: 'absolute' },
  text: { flexShrink: 1 },
});
