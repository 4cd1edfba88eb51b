import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

import { AuthBackdrop } from './AuthBackdrop';

const MARK = require('@/assets/mark.png');

// In a lower window the mark would push the main button out of view.
const MIN_HEIGHT_FOR_MARK = 640;

export function AuthLayout({ title, subtitle, hasCloseButton = false, children }) {
  const { t } = useTranslation();
  const closeProps = hasCloseButton && { backIcon: 'close', backLabel: t('close') };
  const hasMark = useWindowDimensions().height >= MIN_HEIGHT_FOR_MARK;

  return (
    <Screen background={<AuthBackdrop />} contentStyle={styles.content}>
      <View style={styles.header}>
        <Header {...closeProps} />
      </View>
      <View style={styles.introduction}>
        {hasMark && (
          <Image source={MARK} contentFit="contain" accessible={false} style={styles.mark} />
        )}
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {subtitle}
        </Text>
      </View>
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
