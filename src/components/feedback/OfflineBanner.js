import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

const BannerHeightContext = createContext(0);

/** The distance by which the banner moves the screens down. */
export const useBannerHeight = () => use(BannerHeightContext);

/** Shows the banner above `children`, whose top inset is then 0. */
export function OfflineBannerLayout({ children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [bannerHeight, setBannerHeight] = useState(0);
  useAnnouncement(!isOnline && t('offline.banner'));

  return (
    <View style={styles.layout}>
      {!isOnline && (
        <View
          accessible
          role="alert"
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
          style={[styles.banner, { paddingTop: insets.top + SPACING.sm }]}
        >
          <Icon name="cloud-offline" size={16} color="warning" />
          <Text variant="label" color="warning">
            {t('offline.banner')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        <BannerHeightContext value={isOnline ? 0 : bannerHeight}>{children}</BannerHeightContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, backgroundColor: COLORS.background },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    backgroundColor: COLORS.warningTint,
  },
});
