import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/navigation/Header';
import { COLORS, RADII, SPACING } from '@/constants/theme';

const STEPS = ['photo', 'story', 'options'];

export function StepHeader({ step }) {
  const { t } = useTranslation('create');
  const stepIndex = STEPS.indexOf(step);

  return (
    <>
      <Header title={t(`${step}.title`)} />
      <View
        accessible
        role="progressbar"
        aria-label={t('step', { number: stepIndex + 1, total: STEPS.length })}
        style={styles.track}
      >
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.surfaceRaised },
  reached: { backgroundColor: COLORS.accent },
});
