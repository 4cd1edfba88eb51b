import { isRightToLeft } from '../lettering/typography/languages.js';
import { drawEpisodeBadge, formatEpisodeLabel } from './episode-badge.js';
import { formatNames } from './format-names.js';
import { getPrintedStrings } from './printed-strings.js';
import { insetRectangle, splitRectangle } from './rectangles.js';
import { fillRectangle } from './shapes.js';
import { drawTextInBox } from './text-box.js';
import { getTheme } from './themes/themes.js';

/** "Starring Mia and Rex" in the comic's language, or '' when no subject has a name. */
export function formatCredits({ subjectNames, captionLang }) {
  const names = formatNames(subjectNames, captionLang);
  return names && getPrintedStrings(captionLang).credits.replace('{names}', () => names);
}

/** The words that drawCredits and drawCreditsBand show, for a PDF's text layer. */
export function formatCreditLine(comic) {
  const { aiLabel } = getPrintedStrings(comic.captionLang);
  return [formatEpisodeLabel(comic), formatCredits(comic), aiLabel].filter(Boolean).join(' · ');
}

function splitRow({ captionLang }, row, { startWidth, gap }) {
  return splitRectangle(row, { startWidth, gap, isMirrored: isRightToLeft(captionLang) });
}

function drawNames(comic, options) {
  const language = comic.captionLang;
  return drawTextInBox(formatCredits(comic), { ...options, language, align: 'start' });
}

function drawAiLabel({ captionLang: language }, options) {
  return drawTextInBox(getPrintedStrings(language).aiLabel, { ...options, language, align: 'end' });
}

function drawWordmark({ captionLang }, options) {
  const align = isRightToLeft(captionLang) ? 'start' : 'end';
  return drawTextInBox('Panelkin', { ...options, language: 'en', typeface: 'display', align });
}

/** One line: the credits at the start of `box`, and the AI label and the wordmark at its end. */
export function drawCredits(comic, { box, fontSize, color, wordmarkColor }) {
  const gap = fontSize / 2;
  const line = splitRow(comic, box, { startWidth: box.width - 15 * fontSize, gap });
  const marks = splitRow(comic, line.end, { startWidth: 10.2 * fontSize, gap });
  return (
    drawNames(comic, { box: line.start, fontSize, color }) +
    drawAiLabel(comic, { box: marks.start, fontSize: 0.8 * fontSize, color }) +
    drawWordmark(comic, { box: marks.end, fontSize: 1.2 * fontSize, color: wordmarkColor })
  );
}

/** The wordmark above the AI label, at the end of `box`. */
function drawStackedMarks(comic, box, fontSize) {
  const { palette } = getTheme(comic);
  const middle = box.top + 0.55 * box.height;
  const [wordmarkHeight, labelHeight] = [1.05 * fontSize, 0.75 * fontSize];
  return (
    drawWordmark(comic, {
      box: { ...box, top: middle - wordmarkHeight, height: wordmarkHeight },
      fontSize: 1.1 * fontSize,
      color: palette.bandAccent,
    }) +
    drawAiLabel(comic, {
      box: { ...box, top: middle, height: labelHeight },
      fontSize: 0.55 * fontSize,
      color: palette.bandText,
    })
  );
}

/** The episode's number, the credits and the marks, on a band that fills `rectangle`. */
export function drawCreditsBand(comic, rectangle) {
  const { palette } = getTheme(comic);
  const box = insetRectangle(rectangle, 0.05 * rectangle.width, 0.22 * rectangle.height);
  const fontSize = 0.034 * rectangle.width;
  const gap = fontSize / 2;
  const line = splitRow(comic, box, { startWidth: box.width - 6.5 * fontSize, gap });
  const badgeSplit =
    formatEpisodeLabel(comic) && splitRow(comic, line.start, { startWidth: 4.6 * fontSize, gap });
  const badgeColors = { fill: palette.bandAccent, color: palette.band };
  return (
    fillRectangle(rectangle, palette.band) +
    (badgeSplit && drawEpisodeBadge(comic, { box: badgeSplit.start, ...badgeColors })) +
    drawNames(comic, { box: badgeSplit.end ?? line.start, fontSize, color: palette.bandText }) +
    drawStackedMarks(comic, line.end, fontSize)
  );
}
