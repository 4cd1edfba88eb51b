import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

const TOOL_HEIGHT = 56;
const MIN_TOOL_WIDTH = 72;
// In a narrower window each tool takes its label's width, so that the labels keep to one line.
const MIN_WIDTH_FOR_EQUAL_TOOLS = 375;

function ToolButton({ label, icon, isLoading, isDisabled, isIconOnly, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.tool, isIconOnly ? styles.iconTool : styles.labelledTool, style]}
    >
      <View style={styles.icon}>
        {isLoading ? <ActivityIndicator color={COLORS.text} /> : <Icon name={icon} size={22} />}
      </View>
      {!isIconOnly && (
        <Text variant="badge" align="center" numberOfLines={2}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function Toolbar({ actions, isIconOnly = false }) {
  const { width, fontScale } = useContentSize();
  const hasEqualWidths = !isIconOnly && width >= MIN_WIDTH_FOR_EQUAL_TOOLS * fontScale;

  return (
    <View style={styles.toolbar}>
      {actions.map((action) => (
        <ToolButton
          key={action.label}
          {...action}
          isIconOnly={isIconOnly}
          style={hasEqualWidths && styles.equalWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm },
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  labelledTool: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TOOL_WIDTH, minHeight: TOOL_HEIGHT },
  iconTool: { width: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  equalWidth: { flexBasis: 0 },
  icon: { height: 24, justifyContent: 'center' },
});
