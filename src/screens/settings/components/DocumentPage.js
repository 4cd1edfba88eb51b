import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';

/** `sectionIcons` maps each section's key under `name` in the translations to its icon. */
export function DocumentPage({ name, sectionIcons }) {
  const { t } = useTranslation('settings', { keyPrefix: name });

  return (
    <Screen header={<Header title={t('title')} />} contentStyle={styles.content}>
      <Text variant="section" style={styles.summary}>
        {t('summary')}
      </Text>
      {Object.entries(sectionIcons).map(([key, icon]) => (
        <View key={key} style={styles.section}>
          <View style={styles.heading}>
            <Icon name={icon} size={22} color="accent" />
            <Text role="heading" variant="heading" style={styles.headingText}>
              {t(`${key}.heading`)}
            </Text>
          </View>
          <Text color="textSecondary">{t(`${key}.text`)}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  summary: { marginVertical: SPACING.sm },
  section: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headingText: { flex: 1 },
});
