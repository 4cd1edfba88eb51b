import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePanelSwipe } from '../hooks/usePanelSwipe';
import { PanelSlide } from './PanelSlide';

/** One panel at a time, centred in `frame`. Only the current slide and its neighbours are mounted. */
export function PanelPager({ comic, panels, slideIndex, frame, onSelect, onTap }) {
  const { gesture, rowStyle } = usePanelSwipe({
    slideIndex,
    slideCount: panels.length,
    slideWidth: frame.width,
    onSelect,
    onTap,
  });

  function renderSlide(panel, index) {
    if (Math.abs(index - slideIndex) > 1) return null;
    const { y: top, width, height } = frame;
    return (
      <View
        key={panel.index}
        aria-hidden={index !== slideIndex}
        style={[styles.slide, { left: index * width, top, width, height }]}
      >
        <PanelSlide comic={comic} panel={panel} frame={frame} />
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, { width: panels.length * frame.width }, rowStyle]}>
          {panels.map(renderSlide)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slide: { position: 'absolute', justifyContent: 'center' },
});
