import { darkenColor, INK, lightenColor, WHITE } from '../svg/color.js';
import {
  createEllipsePath,
  drawGroupAt,
  drawClippedGroup,
  drawEllipse,
  drawFlippedGroup,
  drawLine,
  drawPath,
  drawUnlinedGroup,
} from '../svg/shapes.js';

const EYE_SHAPES = {
  round: { width: 23, height: 26, iris: [17, 20], lidWidth: 5 },
  glossy: { width: 26, height: 28, iris: [19, 20], lidWidth: 5 },
  anime: { width: 26, height: 28, iris: [18, 26], lidWidth: 8 },
  natural: { width: 23, height: 14, iris: [14, 14.5], lidWidth: 5 },
  lifelike: { width: 21, height: 11, iris: [11.5, 12], lidWidth: 3.5 },
};

const EYEBROW_OFFSETS = { natural: -32, lifelike: -25, dot: -32 };

function drawIris([radiusX, radiusY], color) {
  return [
    drawEllipse([0, 0, radiusX, radiusY], darkenColor(color, 0.4)),
    drawEllipse([0, radiusY * 0.3, radiusX * 0.8, radiusY * 0.62], lightenColor(color, 0.1)),
    drawEllipse([0, 0, radiusX * 0.54, radiusY * 0.54], INK),
    drawEllipse([-radiusX * 0.36, -radiusY * 0.36, radiusX * 0.32], WHITE),
    drawEllipse([radiusX * 0.4, radiusY * 0.42, radiusX * 0.14], WHITE),
  ];
}

function drawOpenEye(state, { eyeShape, eyeColor, gaze, hasLashes }, side) {
  const { width, iris, lidWidth, ...shape } = EYE_SHAPES[eyeShape];
  const height = shape.height * (state === 'wide' ? 1.2 : 1);
  const top = state === 'narrow' ? Math.max(10, height * 0.4) : height;
  const lidPath = `M${-width} 2C${-width} ${-top * 1.3} ${width} ${-top * 1.3} ${width} 2`;
  const path = `${lidPath}C${width} ${height * 1.15} ${-width} ${height * 1.15} ${-width} 2Z`;
  const lashes =
    hasLashes && eyeShape !== 'lifelike' && drawLine(`M${width - 4} ${-top * 0.4}l13-8`, INK, 5);
  return [
    drawUnlinedGroup(
      drawClippedGroup(path, [
        drawEllipse([0, 0, 44], '#fffdfa'),
        drawGroupAt(
          [gaze[0] * 6, gaze[1] * height * 0.2, state === 'wide' ? 0.76 : 1],
          drawIris(iris, eyeColor),
        ),
        drawUnlinedGroup(drawLine(lidPath, INK, 12), 0.18),
      ]),
    ),
    eyeShape === 'round' && drawLine(path, INK, 2.5),
    drawLine(lidPath, INK, lidWidth),
    side < 0 ? drawFlippedGroup(lashes) : lashes,
  ];
}

function drawDotEye(state, { gaze }) {
  const height = { narrow: 8, open: 13, wide: 16 }[state];
  const [x, y] = [gaze[0] * 4, gaze[1] * 4];
  return drawUnlinedGroup([
    drawPath(createEllipsePath([x, y, 10, height]), INK),
    drawEllipse([x - 3, y - height * 0.35, 3.2], WHITE),
  ]);
}

function drawEye(state, features, side) {
  if (state === 'happy') return drawLine('M-20 8Q0-20 20 8', INK, 7);
  if (state === 'closed') return drawLine('M-20 2Q0 20 20 2', INK, 6);
  return features.eyeShape === 'dot'
    ? drawDotEye(state, features)
    : drawOpenEye(state, features, side);
}

/** Both eyes and eyebrows around the origin, for people and animals alike. */
export function drawEyes({ eyes, brows: [innerY, outerY] }, features) {
  const browY = EYEBROW_OFFSETS[features.eyeShape] ?? -43;
  return [-1, 1].map((side, index) => [
    drawGroupAt([side * 43, 0], drawEye(eyes[index] ?? eyes[0], features, side)),
    drawLine(
      `M${side * 22} ${browY + innerY}Q${side * 44} ${browY - 8 + (innerY + outerY) / 2} ${side * 66} ${browY + outerY}`,
      features.browColor,
      features.hasLashes ? 6 : 8.5,
    ),
  ]);
}
