import { drawText } from '../lettering/typography/draw-text.js';
import { isRightToLeft } from '../lettering/typography/languages.js';
import { drawEpisodeBadge, formatEpisodeLabel } from './episode-badge.js';
import { insetRectangle, splitRectangle } from './rectangles.js';
import { clipToRectangle, moveElements, transformElements } from './shapes.js';
import { typesetInBox } from './text-box.js';
import { getTheme } from './themes/themes.js';

/** Room for outlines and shadows around a title, in em. */
const EFFECT_MARGIN = 0.1;

/** The comic's title, or `text`, in the lettering of its theme and inside `box`. */
export function drawTitle(comic, { text = comic.title, box, fontSize, align }) {
  const { typeface, font, isUppercase, sizeRatio, layers } = getTheme(comic).title;
  const { block, x, y } = typesetInBox(text, {
    box: insetRectangle(box, EFFECT_MARGIN * fontSize * sizeRatio),
    language: comic.captionLang,
    fontSize: fontSize * sizeRatio,
    typeface,
    font,
    isUppercase,
    align,
  });
  const drawLayer = ({ fill, outlineColor = fill, outlineWidth, offset = [0, 0], opacity = 1 }) => {
    const letters = drawText(block, {
      x: x + offset[0] * block.fontSize,
      y: y + offset[1] * block.fontSize,
      fill,
      outline: outlineWidth && { color: outlineColor, width: outlineWidth },
    });
    return `<g opacity="${opacity}">${letters}</g>`;
  };
  return layers.map(drawLayer).join('');
}

/** The title on the strip of its theme, which is mirrored for a right-to-left language. */
export function drawTitleStrip(comic, { width, height }) {
  const theme = getTheme(comic);
  const { align, insets, heightRatio } = theme.title;
  const isMirrored = isRightToLeft(comic.captionLang);
  const [leftInset, rightInset] = isMirrored ? insets.toReversed() : insets;
  const box = {
    left: leftInset * height,
    top: (height * (1 - heightRatio)) / 2,
    width: width - (leftInset + rightInset) * height,
    height: height * heightRatio,
  };
  const strip = clipToRectangle({ width, height }, theme.drawMasthead({ width, height }));
  return (
    (isMirrored ? transformElements(`translate(${width}) scale(-1 1)`, strip) : strip) +
    drawTitle(comic, { box, fontSize: 0.86 * height, align })
  );
}

/** The title strip, after the episode's number if it has one. */
export function drawMasthead(comic, { width, height }) {
  if (!formatEpisodeLabel(comic)) return drawTitleStrip(comic, { width, height });
  const { palette } = getTheme(comic);
  const { start, end } = splitRectangle(
    { width, height },
    {
      startWidth: Math.min(1.3 * height, 0.22 * width),
      gap: 0.08 * height,
      isMirrored: isRightToLeft(comic.captionLang),
    },
  );
  return (
    drawEpisodeBadge(comic, { box: start, fill: palette.text, color: palette.paper }) +
    moveElements(drawTitleStrip(comic, end), end, end)
  );
}
