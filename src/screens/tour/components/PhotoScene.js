import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { SAMPLE_PHOTO } from '../sample-comic';
import { Reveal } from './Reveal';
import { sceneStyles } from './scene-styles';
import { SceneText } from './SceneText';

export function PhotoScene({ isActive }) {
  return (
    <>
      <Reveal
        isActive={isActive}
        from={{ opacity: 1, scale: 0.88, angle: 3 }}
        angle={-5}
        style={[sceneStyles.floating, sceneStyles.paper, styles.print]}
      >
        <Image source={SAMPLE_PHOTO} style={sceneStyles.square} />
      </Reveal>
      <Reveal
        isActive={isActive}
        delayMs={350}
        from={{ scale: 0, angle: -40 }}
        angle={10}
        style={[sceneStyles.floating, styles.camera]}
      >
        <Icon name="camera" size={28} color="textOnColor" />
      </Reveal>
      <Reveal
        isActive={isActive}
        delayMs={700}
        from={{ y: 40, scale: 0.9 }}
        style={[sceneStyles.floating, styles.story]}
      >
        <SceneText textKey="tour.sample.story" color="text" style={styles.storyText} />
        <View style={styles.sparkles}>
          <Icon name="sparkles" size={20} color="textOnColor" />
        </View>
      </Reveal>
    </>
  );
}

const styles = StyleSheet.create({
  print: { top: 22, left: 36, width: 268, padding: SPACING.md, paddingBottom: 44 },
  camera: {
    top: 4,
    right: 22,
    padding: 14,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
  story: {
    top: 298,
    left: 22,
    right: 14,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderWidth: 1.5,
    borderColor: COLORS.primary,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  storyText: { flex: 1 },
  sparkles: { padding: 10, borderRadius: RADII.pill, backgroundColor: COLORS.primary },
});
