import { isRightToLeft } from '../lettering/typography/languages.js';
import { drawTextInBox } from './text-box.js';
import { formatNames } from './format-names.js';
import { getPrintedStrings } from './printed-strings.js';
import { insetRectangle } from './rectangles.js';
import { fillRectangle } from './shapes.js';
import { getTheme } from './themes/themes.js';

/** "Starring Mia and Rex" in the comic's language, or '' when no subject has a name. */
export function formatCredits({ subjectNames, captionLang }) {
  const names = formatNames(subjectNames, captionLang);
  return names && getPrintedStrings(captionLang).credits.replace('{names}', () => names);
}

/** The credits at the start of `box`, and the wordmark at its end. */
export function drawCredits(comic, { box, fontSize, color, wordmarkColor }) {
  const language = comic.captionLang;
  const isMirrored = isRightToLeft(language);
  const wordmarkWidth = 5.5 * fontSize;
  const namesBox = {
    ...box,
    left: box.left + (isMirrored ? wordmarkWidth : 0),
    width: box.width - wordmarkWidth,
  };
  return (
    drawTextInBox(formatCredits(comic), {
      box: namesBox,
      language,
      fontSize,
      color,
      align: 'start',
    }) +
    drawTextInBox('Panelkin', {
      box,
      language: 'en',
      typeface: 'display',
      fontSize: 1.2 * fontSize,
      color: wordmarkColor,
      align: isMirrored ? 'start' : 'end',
    })
  );
}

/** The credits on a band that fills `rectangle`. */
export function drawCreditsBand(comic, rectangle) {
  const { palette } = getTheme(comic);
  const box = insetRectangle(rectangle, 0.05 * rectangle.width, 0.25 * rectangle.height);
  const fontSize = 0.034 * rectangle.width;
  return (
    fillRectangle(rectangle, palette.band) +
    drawCredits(comic, {
      box,
      fontSize,
      color: palette.bandText,
      wordmarkColor: palette.bandAccent,
    })
  );
}
