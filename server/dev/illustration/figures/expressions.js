import { WHITE } from '../svg/color.js';
import {
  drawClippedGroup,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawUnlinedGroup,
} from '../svg/shapes.js';

const MOUTH_LINE_COLOR = '#3a1018';

// `brows` holds the vertical offsets of the inner and outer end of each eyebrow.
export const EXPRESSIONS = {
  smile: { eyes: ['open'], brows: [0, 3], mouth: 'smile' },
  grin: { eyes: ['open'], brows: [-4, 0], mouth: 'grin' },
  laugh: { eyes: ['happy'], brows: [-3, 3], mouth: 'laugh' },
  cheer: { eyes: ['open'], brows: [-8, -2], mouth: 'laugh' },
  wink: { eyes: ['open', 'happy'], brows: [-2, -1], mouth: 'grin' },
  content: { eyes: ['happy'], brows: [0, 5], mouth: 'smile' },
  surprised: { eyes: ['wide'], brows: [-14, -6], mouth: 'gasp' },
  panicked: { eyes: ['wide'], brows: [-16, 2], mouth: 'shout' },
  worried: { eyes: ['open'], brows: [-10, 8], mouth: 'wobble' },
  sad: { eyes: ['open'], brows: [-9, 10], mouth: 'frown' },
  determined: { eyes: ['narrow'], brows: [15, -1], mouth: 'grin' },
  fierce: { eyes: ['narrow'], brows: [17, -3], mouth: 'shout' },
  sly: { eyes: ['narrow'], brows: [12, 0], mouth: 'smirk' },
  deadpan: { eyes: ['narrow'], brows: [9, 9], mouth: 'flat' },
  asleep: { eyes: ['closed'], brows: [4, 9], mouth: 'smile' },
};

const CLOSED_MOUTHS = {
  smile: 'M-28-2Q0 24 28-2',
  smirk: 'M-20 8Q8 16 29-5',
  flat: 'M-19 8H19',
  frown: 'M-20 14Q0-4 20 14',
  wobble: 'M-25 11q8-12 16-3t17-1t17 4',
};

const OPEN_MOUTHS = {
  grin: 'M-35-5Q0 3 35-5C28 32-28 32-35-5Z',
  laugh: 'M-36-8Q0 0 36-8C34 48-34 48-36-8Z',
  gasp: 'M0-6C20-6 21 32 0 32S-20-6 0-6Z',
  shout: 'M-26-2Q0-12 26-2Q38 36 20 34H-20Q-38 36-26-2Z',
};

export const isMouthOpen = (mouth) => Object.hasOwn(OPEN_MOUTHS, mouth);

export function drawMouth(mouth) {
  if (!isMouthOpen(mouth)) return drawLine(CLOSED_MOUTHS[mouth], MOUTH_LINE_COLOR, 5);
  const path = OPEN_MOUTHS[mouth];
  return [
    drawUnlinedGroup([
      drawPath(path, '#5c1426'),
      drawClippedGroup(path, [
        drawEllipse([3, 34, 22, 15], '#f5707f'),
        mouth !== 'gasp' && drawRect([-40, -14, 80, mouth === 'grin' ? 24 : 20], WHITE),
      ]),
    ]),
    drawLine(path, MOUTH_LINE_COLOR, 3),
  ];
}
