import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/navigation/Header';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { StartOverButton } from './StartOverButton';

const TITLE_KEYS = { photo: 'photo.title', story: 'story.title', options: 'options.title' };
const STEPS = Object.keys(TITLE_KEYS);

export function StepHeader({ step, canStartOver = true }) {
  const { t } = useTranslation('create');
  const stepIndex = STEPS.indexOf(step);

  return (
    <>
      <View>
        <Header title={t(TITLE_KEYS[step])} />
        {canStartOver && <StartOverButton style={styles.startOver} />}
      </View>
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
  // Inside the header's row, its width would push the title off centre.
  startOver: { position: 'absolute', top: SPACING.xs, bottom: 0, right: SPACING.gutter },
  track: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.surfaceRaised },
  reached: { backgroundColor: COLORS.accent },
});
