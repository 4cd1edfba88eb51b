import { getPrintedStrings } from './printed-strings.js';
import { insetRectangle } from './rectangles.js';
import { fillRectangle } from './shapes.js';
import { drawTextInBox } from './text-box.js';

/** Such as "Episode 2", in the comic's language. */
export function formatEpisodeNumber({ episodeNumber, captionLang }) {
  return getPrintedStrings(captionLang).episode.replace('{number}', episodeNumber);
}

/** '' for a first episode without `hasSequel`, which is unknown when its page is composed. */
export function formatEpisodeLabel(comic) {
  return comic.episodeNumber > 1 || comic.hasSequel ? formatEpisodeNumber(comic) : '';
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
