import { clamp, omit, sortBy } from 'es-toolkit';
import { drawNamedObject } from '../../illustration/objects/named-objects.js';
import { drawGroupAt, drawFlippedGroup } from '../../illustration/svg/shapes.js';
import { parseOutfit } from '../scene-format.js';
import { getCostume } from './figures/costumes.js';
import { drawBody } from './figures/draw-body.js';
import { composeHead } from './figures/draw-head.js';
import { getPose } from './figures/poses.js';
import { CHIN_Y } from './heads/head-frame.js';
import { drawDistantProps, drawEffect, drawForeground } from './scenery.js';
import { FRONT_ROW, getRow, needsTwoRows, stageFigures } from './staging.js';

const MIN_WIDTH_FOR_HELD_OUT_PROP = 420;

function createFigure({ kind, head, outfit }, index, { scene, isCrowded, figureCount }) {
  const hasTwoRows = needsTwoRows(figureCount);
  const direction = scene.figures.find(({ subjectNumber }) => subjectNumber === index + 1) ?? {};
  const costume = getCostume(head, scene.outfit ?? parseOutfit(outfit));
  // A hat in the front row would cover a face behind it.
  const isBareheaded =
    hasTwoRows && getRow(index, figureCount) === FRONT_ROW && costume.headwear !== 'helmet';
  const figure = {
    ...direction,
    kind,
    head,
    pose: getPose(direction, isCrowded),
    costume: isBareheaded ? omit(costume, ['headwear']) : costume,
    isLegless: Boolean(scene.foreground) && !hasTwoRows,
  };
  const { markup, bounds } = composeHead(figure);
  return { ...figure, headMarkup: markup, headBounds: bounds };
}

// The body mirrors to face left, but never the head: a mirrored face looks subtly wrong.
function drawLayers(figure) {
  const { x, y, chinY, bodyScale, headScale, facing, lean, headTilt } = figure;
  const drawOnBody = (parts) =>
    drawGroupAt(
      [x, y, bodyScale, lean],
      drawGroupAt([0, -chinY], facing < 0 ? drawFlippedGroup(parts) : parts),
    );
  const { behindHead, heldProp, overHead } = drawBody(figure);
  return [
    drawOnBody(behindHead),
    drawOnBody(heldProp),
    drawGroupAt([x, y, headScale, headTilt], drawGroupAt([0, -CHIN_Y], figure.headMarkup)),
    drawOnBody(overHead),
  ];
}

// Within a row all bodies come first, so that no arm or prop covers a neighbor's face.
function drawFigures(figures) {
  const layers = figures.flatMap((figure) =>
    drawLayers(figure).map((markup, layerIndex) => ({ markup, layerIndex, row: figure.row })),
  );
  return sortBy(layers, ['row', 'layerIndex']).map(({ markup }) => markup);
}

function getHeadBox({ x, y, headScale, headTilt, headBounds }, { width, height }) {
  // A tilt about the chin mostly shifts the head sideways.
  const centerY = (headBounds.top + headBounds.bottom) / 2 - CHIN_Y;
  const shift = -Math.sin((headTilt * Math.PI) / 180) * centerY;
  const [left, right] = [headBounds.left - 8, headBounds.right + 8].map((offset) =>
    clamp((x + (offset + shift) * headScale) / width, 0, 1),
  );
  const [top, bottom] = [headBounds.top - 8, headBounds.bottom].map((offset) =>
    clamp((y + (offset - CHIN_Y) * headScale) / height, 0, 1),
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}

// A panel without subjects shows one prop large.
function composeInsert(scene, stage) {
  const name = scene.groundProp ?? scene.giantProp ?? scene.skyProp;
  const focus = [stage.width / 2, stage.height * 0.64];
  return {
    effectParts: drawEffect(scene.effect ?? 'rays', { ...stage, focus }),
    figureParts: name && drawNamedObject(name, [...focus, stage.height * 0.54, -5]),
    headBoxes: [],
  };
}

/**
 * Takes a parsed `scene` and `subjects` with their heads, left to right. Returns the markup of the
 * effect and of the figures with their props, and the subjects' `headBoxes` in fractions.
 */
export function composePanel(scene, subjects, stage) {
  if (subjects.length === 0) return composeInsert(scene, stage);
  const isCrowded = stage.width / subjects.length < MIN_WIDTH_FOR_HELD_OUT_PROP;
  const unplacedFigures = subjects.map((subject, index) =>
    createFigure(subject, index, { scene, isCrowded, figureCount: subjects.length }),
  );
  // A small group steps aside for a giant or a sky prop, as it does for a ground prop.
  const hasSlotForDistantProp = Boolean(scene.giantProp ?? scene.skyProp) && subjects.length < 3;
  const { placements, groundProp } = stageFigures(unplacedFigures, {
    ...stage,
    hasGroundProp: Boolean(scene.groundProp) || hasSlotForDistantProp,
    hasForeground: Boolean(scene.foreground),
  });
  const figures = unplacedFigures.map((figure, index) => ({ ...figure, ...placements[index] }));
  const foreground = drawForeground(scene.foreground, stage);
  const focus = scene.groundProp ? groundProp.slice(0, 2) : [stage.width / 2, stage.height * 0.62];
  return {
    effectParts: drawEffect(scene.effect, { ...stage, focus }),
    figureParts: [
      drawDistantProps(scene, stage, hasSlotForDistantProp && !scene.groundProp),
      foreground.behind,
      drawFigures(figures),
      foreground.over,
      scene.groundProp && drawNamedObject(scene.groundProp, groundProp),
    ],
    headBoxes: figures.map((figure) => getHeadBox(figure, stage)),
  };
}
