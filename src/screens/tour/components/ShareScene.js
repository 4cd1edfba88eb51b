import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { SAMPLE_PANELS } from '../sample-comic';
import { Reveal } from './Reveal';
import { SamplePanel } from './SamplePanel';
import { sceneStyles } from './scene-styles';
import { SceneText } from './SceneText';

const PREVIEW_PANELS = [SAMPLE_PANELS[0], SAMPLE_PANELS.at(-1)];

const REPLIES = [
  { textKey: 'tour.sample.firstReply', delayMs: 700, top: 288 },
  { textKey: 'tour.sample.secondReply', delayMs: 1200, top: 344 },
];

function LinkPreview() {
  return (
    <>
      <View style={styles.strip}>
        {PREVIEW_PANELS.map((panel) => (
          <SamplePanel key={panel.textKey} {...panel} />
        ))}
      </View>
      <SceneText textKey="tour.sample.title" variant="comicTitle" style={styles.title} />
      <View style={styles.link}>
        <Icon name="link" size={18} color="textOnColor" />
        <SceneText textKey="tour.sample.linkLabel" variant="label" style={styles.linkLabel} />
        <Icon name="checkmark-done" size={18} color="textOnColor" />
      </View>
    </>
  );
}

export function ShareScene({ isActive }) {
  return (
    <>
      <Reveal
        isActive={isActive}
        from={{ opacity: 1, y: 70, scale: 0.85, angle: -3 }}
        angle={2}
        style={[sceneStyles.floating, styles.message]}
      >
        <LinkPreview />
      </Reveal>
      <Reveal
        isActive={isActive}
        delayMs={400}
        from={{ scale: 0, angle: 30 }}
        angle={-10}
        style={[sceneStyles.floating, styles.reaction]}
      >
        <Icon name="heart" size={24} color="text" />
      </Reveal>
      {REPLIES.map(({ textKey, delayMs, top }) => (
        <Reveal
          key={textKey}
          isActive={isActive}
          delayMs={delayMs}
          from={{ x: -30, y: 16, scale: 0.7 }}
          style={[sceneStyles.floating, styles.reply, { top }]}
        >
          <SceneText textKey={textKey} variant="heading" color="text" />
        </Reveal>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    top: 26,
    right: 22,
    width: 264,
    overflow: 'hidden',
    borderRadius: RADII.lg,
    borderBottomRightRadius: 4,
    backgroundColor: COLORS.paper,
  },
  strip: { flexDirection: 'row', gap: 6, margin: SPACING.md, marginBottom: 0 },
  title: { marginHorizontal: SPACING.md, marginVertical: 6 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    backgroundColor: COLORS.primary,
  },
  linkLabel: { flex: 1 },
  reaction: {
    top: 4,
    left: 24,
    padding: 10,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.danger,
  },
  reply: {
    left: 22,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.xl,
    borderBottomLeftRadius: 4,
    backgroundColor: COLORS.surfaceRaised,
  },
});
