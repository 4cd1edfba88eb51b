import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

import { AuthBackdrop } from './AuthBackdrop';

const MARK = require('@/assets/mark.png');

// In a lower window the mark would push the buttons out of view.
const MIN_TALL_WINDOW_HEIGHT = 640;

/** With `isCollapsible`, a low window shows the title in the header, and no subtitle. */
export function AuthLayout({
  title,
  subtitle,
  hasCloseButton = false,
  isCollapsible = false,
  children,
}) {
  const { t } = useTranslation();
  const closeProps = hasCloseButton && { backIcon: 'close', backLabel: t('close') };
  const isWindowTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const isCollapsed = isCollapsible && !isWindowTall;

  return (
    <Screen background={<AuthBackdrop />} contentStyle={styles.content}>
      <View style={styles.header}>
        <Header title={isCollapsed && title} {...closeProps} />
      </View>
      {!isCollapsed && (
        <View style={styles.introduction}>
          {isWindowTall && (
            <Image source={MARK} contentFit="contain" accessible={false} style={styles.mark} />
          )}
          <Text variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {subtitle}
          </Text>
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: 0 },
  header: { marginHorizontal: -SPACING.gutter },
  introduction: {
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.md,
    marginBottom: SPACING.sm,
    pointerEvents: 'none',
  },
  mark: { width: 72, height: 72, marginTop: -SPACING.md, marginBottom: SPACING.sm },
});
