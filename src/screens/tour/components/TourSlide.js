import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

import { SceneStage } from './SceneStage';

export function TourSlide({ slide: { name, Scene }, isActive }) {
  const { t } = useTranslation('catalog');
  const { width } = useContentSize();

  return (
    <View aria-hidden={!isActive} style={[styles.slide, { width }]}>
      <SceneStage>
        <Scene isActive={isActive} />
      </SceneStage>
      <View style={styles.text}>
        <Text variant="title" align="center" maxFontSizeMultiplier={1.3}>
          {t(`tour.${name}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`tour.${name}.body`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { height: '100%', overflow: 'hidden' },
  // Two lines of title and two of body fit, so that the scenes of all slides line up.
  text: {
    minHeight: 144,
    maxWidth: 380,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
  },
});
