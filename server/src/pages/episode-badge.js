import { getPrintedStrings } from './printed-strings.js';
import { insetRectangle } from './rectangles.js';
import { fillRectangle } from './shapes.js';
import { drawTextInBox } from './text-box.js';

/** Such as "Episode 2", in the comic's language. */
export function formatEpisodeNumber({ episodeNumber, captionLang }) {
  return getPrintedStrings(captionLang).episode.replace('{number}', episodeNumber);
}

/** '' for a first episode, whose page is composed before anyone knows that a second will follow. */
export function formatSequelLabel(comic) {
  return comic.episodeNumber > 1 ? formatEpisodeNumber(comic) : '';
}

/** The episode's number on a plate that fills `box`, like the issue number of a comic book. */
export function drawEpisodeBadge(comic, { box, fill, color }) {
  return (
    fillRectangle(box, fill, 0.08 * box.height) +
    drawTextInBox(formatEpisodeNumber(comic), {
      box: insetRectangle(box, 0.16 * box.height),
      language: comic.captionLang,
      typeface: 'display',
      fontSize: 0.6 * box.height,
      color,
    })
  );
}
