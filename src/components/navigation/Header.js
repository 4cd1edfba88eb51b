import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';

export function Header({ title, subtitle, backIcon = 'chevron-back', backLabel, onBack, right }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        label={backLabel ?? t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text role="heading" variant="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

/** The large title of a tab screen. */
export function LargeHeader({ title, right }) {
  return (
    <View style={[styles.header, styles.large]}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    marginTop: SPACING.xs,
  },
  large: { marginTop: SPACING.md },
  title: { flex: 1 },
  right: { minWidth: SIZES.touchTarget, alignItems: 'flex-end' },
});
