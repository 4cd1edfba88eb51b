import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import { AuthBackdrop } from './AuthBackdrop';

const MARK = require('@/assets/mark.png');

export function AuthLayout({ title, subtitle, hasCloseButton = false, children }) {
  const { t } = useTranslation();
  const closeProps = hasCloseButton && { backIcon: 'close', backLabel: t('close') };

  return (
    <Screen background={<AuthBackdrop />} contentStyle={styles.content}>
      <View style={styles.header}>
        <Header {...closeProps} />
      </View>
      <View style={styles.introduction}>
        <Image source={MARK} contentFit="contain" accessible={false} style={styles.mark} />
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
    marginTop: -SPACING.xl,
    marginBottom: SPACING.sm,
    pointerEvents: 'none',
  },
  mark: { width: 72, height: 72, marginBottom: SPACING.sm },
});
