import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function IconListItem({ icon, text, variant = 'label' }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="accent" />
      <Text variant={variant} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
