import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

export function PromptLink({ prompt, style, ...buttonProps }) {
  return (
    <View style={[styles.row, style]}>
      <Text variant="label" color="textSecondary">
        {prompt}
      </Text>
      <Button variant="plain" isCompact style={styles.button} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  button: { paddingHorizontal: SPACING.sm },
});
