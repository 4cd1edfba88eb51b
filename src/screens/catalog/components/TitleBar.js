import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';

import { BlurredBar } from './BlurredBar';

/** `position` is the scroll offset in hero heights. */
export function TitleBar({ title, position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useDerivedValue(() => interpolate(position.get(), [0.5, 0.75], [0, 1]));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(position.get(), [0.8, 0.95], [0, 1], 'clamp'),
  }));

  return (
    <BlurredBar progress={progress}>
      <IconButton
        icon="chevron-back"
        variant="scrim"
        label={t('back')}
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <Text variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
    </BlurredBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginRight: SIZES.touchTarget + SPACING.sm, pointerEvents: 'none' },
});
