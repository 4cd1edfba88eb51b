import { drawCard } from '../card.js';
import { findCoverPanel } from '../cover-panel.js';
import { drawEpisodeBadge, formatEpisodeNumber } from '../episode-badge.js';
import { fitRectangle, projectBox } from '../rectangles.js';
import { getTheme } from '../themes/themes.js';
import { drawTitle } from '../title.js';

// Boxes are in fractions of the page.
const BADGE_BOX = { x: 0.32, y: 0.06, width: 0.36, height: 0.07 };
const TITLE_BOX = { x: 0.07, y: 0.15, width: 0.86, height: 0.2 };
const CARD_BOX = { x: 0.11, y: 0.39, width: 0.78, height: 0.53 };

/** Opens an episode in a series' book: its number and title above its cover's art. */
export function drawEpisodePage(comic, size) {
  const { palette, drawBackdrop } = getTheme(comic);
  const [badgeBox, titleBox, cardBox] = [BADGE_BOX, TITLE_BOX, CARD_BOX].map((box) =>
    projectBox(box, { left: 0, top: 0, ...size }),
  );
  const { image, artAspectRatio } = findCoverPanel(comic);
  const rectangle = fitRectangle({ width: artAspectRatio, height: 1 }, cardBox);
  const angle = comic.episodeNumber % 2 ? -2 : 2;
  return {
    content:
      drawBackdrop(size) +
      drawCard(image, { rectangle, palette, angle, matRatio: 0.03 }) +
      drawEpisodeBadge(comic, { box: badgeBox, fill: palette.band, color: palette.bandAccent }) +
      drawTitle(comic, { box: titleBox, fontSize: 0.15 * size.width }),
    texts: [
      { text: formatEpisodeNumber(comic), box: badgeBox },
      { text: comic.title, box: titleBox },
    ],
  };
}
