import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, SIZES, SPACING } from '@/constants/theme';

// In a lower window the page needs the space. The menu has the same actions.
const MIN_HEIGHT_FOR_TOOLS = 760;
const MIN_WIDTH_FOR_LARGE_BUTTONS = 380;

function ToolButton({ label, icon, isLoading, isDisabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.tool}
    >
      <View style={styles.toolIcon}>
        {isLoading ? <ActivityIndicator color={COLORS.text} /> : <Icon name={icon} size={22} />}
      </View>
      <Text variant="badge" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function PageControls({ tools, shareImage, shareLink }) {
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LARGE_BUTTONS;
  const sizeProps = isNarrow ? { icon: undefined } : { style: [styles.button, styles.tallButton] };

  return (
    <>
      {height >= MIN_HEIGHT_FOR_TOOLS && (
        <View style={styles.tools}>
          {tools.map((tool) => (
            <ToolButton key={tool.label} {...tool} />
          ))}
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          style={styles.button}
          {...shareImage}
          {...sizeProps}
        />
        <Button isCompact style={styles.button} {...shareLink} {...sizeProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  tool: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  toolIcon: { height: 24, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
  tallButton: { minHeight: SIZES.button },
});
