import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

const TOOL_HEIGHT = 56;
const MIN_TOOL_WIDTH = 72;
// In a narrower window each tool takes its label's width, so that the labels keep to one line.
const MIN_WIDTH_FOR_EQUAL_TOOLS = 375;

function ToolButton({ label, icon, isLoading, isDisabled, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.tool, style]}
    >
      <View style={styles.icon}>
        {isLoading ? <ActivityIndicator color={COLORS.text} /> : <Icon name={icon} size={22} />}
      </View>
      <Text variant="badge" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Toolbar({ actions }) {
  const { width, fontScale } = useContentSize();
  const toolStyle = width >= MIN_WIDTH_FOR_EQUAL_TOOLS * fontScale && styles.equalWidth;

  return (
    <View style={styles.toolbar}>
      {actions.map((action) => (
        <ToolButton key={action.label} {...action} style={toolStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: TOOL_HEIGHT, flexDirection: 'row', gap: SPACING.sm },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOOL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  equalWidth: { flexBasis: 0 },
  icon: { height: 24, justifyContent: 'center' },
});
