import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

import { SAMPLE_PANELS } from '../sample-comic';
import { Reveal } from './Reveal';
import { SamplePanel } from './SamplePanel';
import { sceneStyles } from './scene-styles';
import { SceneText } from './SceneText';

const PANEL_STAGGER_MS = 260;
const BOOK_DELAY_MS = (SAMPLE_PANELS.length + 0.5) * PANEL_STAGGER_MS;

// The sheets that fan out behind the page once its panels are drawn, from back to front.
const BOOK_SHEETS = [
  { angle: -13, x: -26, backgroundColor: COLORS.primary },
  { angle: -8, x: -16, backgroundColor: COLORS.captionFill },
  { angle: -3, x: -8, backgroundColor: COLORS.paper },
];
const PAGE_ANGLE = 3;
const PAGE_LEFT = 56;

export function BookScene({ isActive }) {
  return (
    <>
      {BOOK_SHEETS.map(({ angle, x, backgroundColor }) => (
        <Reveal
          key={angle}
          isActive={isActive}
          delayMs={BOOK_DELAY_MS}
          from={{ x: -x, angle: PAGE_ANGLE }}
          angle={angle}
          style={[styles.sheet, { left: PAGE_LEFT + x, backgroundColor }]}
        />
      ))}
      <View style={[styles.sheet, styles.page]}>
        <SceneText textKey="tour.sample.title" variant="comicTitle" numberOfLines={1} />
        <View style={styles.grid}>
          {SAMPLE_PANELS.map((panel, index) => (
            <Reveal
              key={panel.textKey}
              isActive={isActive}
              delayMs={index * PANEL_STAGGER_MS}
              from={{ scale: 1.25 }}
            >
              <SamplePanel {...panel} />
            </Reveal>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { ...sceneStyles.floating, ...sceneStyles.paper, top: 18, width: 256, height: 366 },
  page: {
    left: PAGE_LEFT,
    gap: SPACING.xs,
    padding: SPACING.sm,
    transform: [{ rotate: `${PAGE_ANGLE}deg` }],
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
