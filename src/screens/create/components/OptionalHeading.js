import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

export function OptionalHeading({ title }) {
  const { t } = useTranslation('create');

  return (
    <View style={styles.row}>
      <Text variant="section">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {t('story.optional')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
