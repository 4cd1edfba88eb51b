import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { BottomFade } from '@/components/ui/BottomFade';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SIZES, SPACING, SPRING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useInsets';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

const TAB_ICONS = { Home: 'home', MyComics: 'albums', Settings: 'settings' };

function TabButton({ icon, label, isFocused, onPress }) {
  const color = isFocused ? 'accent' : 'textSecondary';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isFocused ? 1.12 : 1, SPRING) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={iconStyle}>
        <Icon name={isFocused ? icon : `${icon}-outline`} size={22} color={color} />
      </Animated.View>
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation }) {
  const bottom = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  function selectTab(route) {
    // Lists scroll to the top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <BottomFade style={{ bottom: 0, height: bottom + SIZES.tabBar + SPACING.xl }} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            icon={TAB_ICONS[route.name]}
            label={descriptors[route.key].options.title}
            isFocused={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: '5%',
    right: '5%',
    height: SIZES.tabBar,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceRaised,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.6)',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11 },
});
