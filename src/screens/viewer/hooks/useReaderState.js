import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The current slide among `panels`, and the visibility of the reader's controls. */
export function useReaderState(panels, initialSlideIndex = 0) {
  const [slideIndex, setSlideIndex] = useState(initialSlideIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  function selectSlide(index) {
    setSlideIndex(index);
    AccessibilityInfo.announceForAccessibility(panels[index].captionText);
  }

  return {
    currentPanel: panels[slideIndex],
    slideProps: { panels, slideIndex, onSelect: selectSlide },
    areControlsVisible,
    setAreControlsVisible,
    toggleControls: () => setAreControlsVisible((isVisible) => !isVisible),
  };
}
