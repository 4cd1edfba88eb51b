import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describePanel } from '@/utils/panels';

/** The current slide among `panels` of `comic`, and the visibility of the reader's controls. */
export function useReaderState(comic, panels, initialSlideIndex = 0) {
  const [slideIndex, setSlideIndex] = useState(initialSlideIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  function selectSlide(index) {
    setSlideIndex(index);
    AccessibilityInfo.announceForAccessibility(describePanel(panels[index], comic.subjectNames));
  }

  return {
    currentPanel: panels[slideIndex],
    slideProps: { panels, slideIndex, onSelect: selectSlide },
    areControlsVisible,
    setAreControlsVisible,
    toggleControls: () => setAreControlsVisible((isVisible) => !isVisible),
  };
}
