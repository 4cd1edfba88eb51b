import { clamp } from 'es-toolkit';
import { HEADWEAR } from '../../../illustration/figures/accessories.js';
import { drawNamedObject } from '../../../illustration/objects/named-objects.js';
import {
  drawGroupAt,
  drawClippedGroup,
  drawEllipse,
  drawPath,
  drawSolidShape,
  drawSymmetricGroup,
  drawUnlinedGroup,
} from '../../../illustration/svg/shapes.js';
import { drawReaction } from './reactions.js';

// In the coordinates of the engine's hats. A hat with a `brimY` covers the hair above that line.
const HATS = {
  fedora: { top: -192, halfWidth: 176, brimY: -78 },
  'sun-hat': { top: -192, halfWidth: 176, brimY: -78 },
  'safari-hat': { top: -178, halfWidth: 152, brimY: -80 },
  cap: { top: -156, halfWidth: 150, brimY: -80 },
  nightcap: { top: -180, halfWidth: 170, brimY: -84 },
  'wizard-hat': { top: -262, halfWidth: 180, brimY: -82 },
  'pirate-hat': { top: -200, halfWidth: 176, brimY: -82 },
  'chef-hat': { top: -236, halfWidth: 130, brimY: -82 },
  'party-hat': { top: -260, halfWidth: 0 },
  crown: { top: -200, halfWidth: 0 },
};
// Opaque, because a style's outline would fill translucent glass with ink.
const HELMET_BACK = drawEllipse([0, -12, 172, 168], '#c9ecff');
const HEAD_PROP_SIZE = 130;
const PERCHED_HAT_SCALE = 0.8;
// Above this a head already wears a hat or has tall hair, which a costume must not cut off.
const TALL_HEAD_TOP = -250;

function fitHat({ bounds, crownY, mouth }, headwear) {
  const hat = HATS[headwear];
  const x = (bounds.left + bounds.right) / 2;
  const isCovering = hat.brimY && mouth && bounds.top > TALL_HEAD_TOP;
  if (!isCovering) {
    const scale = hat.brimY ? PERCHED_HAT_SCALE : 0.9;
    return { ...hat, x, y: crownY + 34 + 84 * scale, scale };
  }
  const scale = clamp((bounds.right - bounds.left) / 215, 1, 1.3);
  const clipY = -112;
  return { ...hat, x, y: clipY - hat.brimY * scale, scale, clipY };
}

// The helmet's glass is an ellipse of 172 by 168 units, centered at y = -12.
function fitHelmet({ bounds: { left, top, right } }) {
  const scale = Math.max((right - left) / 310, (150 - top) / 325);
  return { top: -180, halfWidth: 172, x: (left + right) / 2, y: 135 - 140 * scale, scale };
}

function drawEars({ skinColor }) {
  return drawSymmetricGroup([
    drawSolidShape('M30-104Q76-160 128-184Q156-110 138-30Z', skinColor),
    drawUnlinedGroup(drawPath('M66-108Q92-138 118-152Q132-112 126-70Z', '#ffa8b5')),
  ]);
}

function drawPhoto({ imageUrl, imageBox: { x, y, width, height } }, clipY) {
  const image = `<image x="${x}" y="${y}" width="${width}" height="${height}" href="${imageUrl}"/>`;
  return clipY ? drawClippedGroup(`M${x} ${clipY}h${width}v${height}h${-width}Z`, image) : image;
}

/** Returns the `markup` of a figure's head with all that it wears, and its `bounds`, in head coordinates. */
export function composeHead({ kind, head, costume: { headwear }, reaction, headProp }) {
  const hasEars = kind === 'pet' && head.isEarless;
  const hasHelmet = headwear === 'helmet';
  const isHatWorn = headwear && !headProp && reaction !== 'innocent';
  const hat = hasHelmet ? fitHelmet(head) : isHatWorn && fitHat(head, headwear);
  const { left, top, right, bottom } = head.bounds;
  const propY = head.crownY - HEAD_PROP_SIZE * 0.25;
  const tops = [
    hat?.clipY ?? top,
    hasEars && -184,
    hat && hat.y + hat.top * hat.scale,
    headProp && propY - HEAD_PROP_SIZE / 2,
    reaction === 'innocent' && top - 44,
  ];
  const hatRadius = hat ? hat.halfWidth * hat.scale : 0;
  const center = (left + right) / 2;
  // A turned head lies to one side of its face, and is centered over the body.
  return {
    bounds: {
      left: Math.min(left - center, -hatRadius),
      top: Math.min(...tops.filter(Boolean)),
      right: Math.max(right - center, hatRadius),
      bottom,
    },
    markup: drawGroupAt(
      [-center, 0],
      [
        hasHelmet && drawGroupAt([hat.x, hat.y, hat.scale], HELMET_BACK),
        hasEars && drawEars(head),
        drawPhoto(head, hat?.clipY),
        hat && drawGroupAt([hat.x, hat.y, hat.scale], HEADWEAR[headwear]),
        headProp && drawNamedObject(headProp, [center, propY, HEAD_PROP_SIZE, 8]),
        drawReaction(head, headProp && reaction === 'innocent' ? 'happy' : reaction),
      ],
    ),
  };
}
