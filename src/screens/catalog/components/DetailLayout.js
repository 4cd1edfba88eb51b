import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Screen } from '@/components/navigation/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { useScrollPosition } from '@/hooks/useScrollPosition';
import { updateDraft } from '@/state/draft';

import { DetailHero, useHeroHeight } from './DetailHero';
import { Section } from './Section';
import { TitleBar } from './TitleBar';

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
  summary: { gap: SPACING.xs, marginTop: -SPACING.sm },
});
