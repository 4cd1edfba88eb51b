import { SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

const NEXT_CARD_VISIBLE_WIDTH = 36;
const MAX_WIDTH_TO_WINDOW_HEIGHT = 0.37;
const ART_ASPECT_RATIO = 1.06;

export const CARD_GAP = SPACING.md;

/** Sizes a carousel card so that the next card shows, and its title too on a short screen. */
export function useCardSize() {
  const contentSize = useContentSize();
  const availableWidth = contentSize.width - SPACING.gutter - CARD_GAP - NEXT_CARD_VISIBLE_WIDTH;
  const width = Math.round(
    Math.min(availableWidth, contentSize.height * MAX_WIDTH_TO_WINDOW_HEIGHT),
  );
  return { width, artHeight: Math.round(width / ART_ASPECT_RATIO) };
}
