import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Screen } from '@/components/navigation/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { useScrollPosition } from '@/hooks/useScrollPosition';
import { updateDraft } from '@/state/draft';

import { BlurredBar } from './BlurredBar';
import { DetailHero, useHeroHeight } from './DetailHero';
import { Section } from './Section';

/** `position` is the scroll offset in hero heights. */
function TitleBar({ title, position }) {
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
      <Animated.View aria-hidden style={[styles.barTitle, titleStyle]}>
        <Text variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
    </BlurredBar>
  );
}

/** The frame of a template's or a style's screen. "Use this" applies `draftChanges`. */
export function DetailLayout({ heroUrl, category, title, description, draftChanges, children }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const { position, scrollProps } = useScrollPosition('y', useHeroHeight());

  function startCreateFlow() {
    updateDraft(draftChanges);
    navigation.navigate('CreatePhoto');
  }

  return (
    <Screen
      isFullBleed
      isScrollable={false}
      contentStyle={styles.content}
      footer={<Button label={t('detail.useThis')} icon="sparkles" onPress={startCreateFlow} />}
    >
      <TitleBar title={title} position={position} />
      <Animated.ScrollView
        indicatorStyle="white"
        contentContainerStyle={styles.scrollContent}
        {...scrollProps}
      >
        <DetailHero url={heroUrl} position={position} />
        <Section style={styles.summary}>
          <Badge label={category} />
          <Text variant="title">{title}</Text>
          <Text color="textSecondary">{description}</Text>
        </Section>
        {children}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: COLORS.border },
  scrollContent: { paddingBottom: SPACING.xl },
  barTitle: { flex: 1, marginRight: SIZES.touchTarget + SPACING.sm, pointerEvents: 'none' },
  summary: { gap: SPACING.xs, marginTop: -SPACING.sm },
});
