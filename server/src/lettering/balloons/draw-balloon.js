import { getDistance, interpolatePoint } from '../geometry.js';
import { drawText } from '../typography/draw-text.js';
import { TAIL } from './aim-tail.js';
import { BALLOON_STYLES, OUTLINE_WIDTH } from './balloon-shapes.js';
import { sampleOutline } from './superellipse.js';

// Lengths are in em. Bodies and tails are drawn around the body's centre.

const SCALLOP_WIDTH = 1.7;
const SPIKE_WIDTH = 1.25;
/** Uneven heights make scallops and spikes look drawn by hand. */
const RIM_RATIOS = [1, 0.72, 0.94, 0.66, 0.86, 1, 0.76];

function formatPoint({ x, y }) {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

function movePoint(point, direction, distance) {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

function createSpeechPath(radii, em) {
  return `M${sampleOutline(radii, { spacing: 0.15 * em })
    .map(formatPoint)
    .join('L')}Z`;
}

/** Joins every second point of the outline with `drawEdge([start, middle, end], rimRatio)`. */
function createRimPath(radii, edgeWidth, drawEdge) {
  const points = sampleOutline(radii, { spacing: edgeWidth / 2, countMultiple: 2 });
  const edges = Array.from({ length: points.length / 2 }, (_, index) =>
    drawEdge(
      [0, 1, 2].map((offset) => points[(2 * index + offset) % points.length]),
      RIM_RATIOS[index % RIM_RATIOS.length],
    ),
  );
  return `M${formatPoint(points[0])}${edges.join('')}Z`;
}

function createThoughtPath(radii, em) {
  return createRimPath(radii, SCALLOP_WIDTH * em, ([start, middle, end], rimRatio) => {
    const sag = getDistance(middle, interpolatePoint(start, end, 0.5));
    // A cubic curve rises three quarters as far as its control points.
    const rise = ((0.5 + rimRatio / 2) * BALLOON_STYLES.thought.rim * em + sag) / 0.75;
    const controls = [0.08, 0.92].map((ratio) =>
      movePoint(interpolatePoint(start, end, ratio), middle.normal, rise),
    );
    return `C${[...controls, end].map(formatPoint).join(' ')}`;
  });
}

function createShoutPath(radii, em) {
  return createRimPath(radii, SPIKE_WIDTH * em, ([, middle, end], rimRatio) => {
    const tip = movePoint(middle, middle.normal, rimRatio * BALLOON_STYLES.shout.rim * em);
    return `L${formatPoint(tip)}L${formatPoint(end)}`;
  });
}

/** A wedge whose base is hidden inside the body. `bend` curves it away from the body's centre. */
function drawWedge({ start, end }, { em, bend }) {
  const length = getDistance(start, end);
  const along = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const across = { x: -along.y, y: along.x };
  const halfWidth = (TAIL.baseWidth / 2) * em;
  const base = movePoint(start, along, -0.6 * em);
  const bendSign = Math.sign(along.x * along.y);
  const waist = movePoint(interpolatePoint(start, end, 0.4), across, bendSign * bend * em);
  const [left, right] = [-1, 1].map((side) => ({
    corner: formatPoint(movePoint(base, across, side * halfWidth)),
    control: formatPoint(movePoint(waist, across, side * 0.42 * halfWidth)),
  }));
  const tip = formatPoint(movePoint(end, along, -OUTLINE_WIDTH * em));
  return `<path d="M${left.corner}Q${left.control} ${tip}Q${right.control} ${right.corner}Z"/>`;
}

function drawTrailingCircles({ start, end }, em) {
  const length = getDistance(start, end) / em;
  const rim = BALLOON_STYLES.thought.rim + OUTLINE_WIDTH;
  const radii = length - rim > 1.75 ? [0.3, 0.21, 0.13] : [0.22, 0.13];
  const outerRadii = radii.map((radius) => radius + OUTLINE_WIDTH);
  const gap = (length - rim - 2 * outerRadii.reduce((sum, radius) => sum + radius)) / radii.length;
  let distance = rim;
  return radii
    .map((radius, index) => {
      distance += gap + 2 * outerRadii[index];
      const { x, y } = interpolatePoint(start, end, (distance - outerRadii[index]) / length);
      return `<circle cx="${x}" cy="${y}" r="${radius * em}"/>`;
    })
    .join('');
}

const PAINTERS = {
  speech: {
    createPath: createSpeechPath,
    drawTail: (tail, em) => drawWedge(tail, { em, bend: 0.22 }),
  },
  thought: { createPath: createThoughtPath, drawTail: drawTrailingCircles },
  shout: { createPath: createShoutPath, drawTail: (tail, em) => drawWedge(tail, { em, bend: 0 }) },
};

function drawNameTag({ tag, height, tagHeight }, { palette, em }) {
  const top = -(height + tagHeight) / 2 + (OUTLINE_WIDTH / 2) * em;
  const { block } = tag;
  const textY = top + (tag.height - block.height) / 2;
  return `<rect x="${-tag.width / 2}" y="${top}" width="${tag.width}" height="${tag.height}" rx="${0.2 * em}"
      fill="${palette.captionFill}" stroke="${palette.balloonInk}" stroke-width="${0.8 * OUTLINE_WIDTH * em}"/>
    ${drawText(block, { x: -block.width / 2, y: textY, fill: palette.captionInk })}`;
}

/** The SVG of one balloon of a layout. */
export function drawBalloon({ shape, bounds, tail }, { palette, fontSize: em }) {
  const { createPath, drawTail } = PAINTERS[shape.kind];
  const { block } = shape;
  const center = {
    x: bounds.x + bounds.width / 2,
    y: bounds.y + (bounds.height + shape.tagHeight) / 2,
  };
  const toLocal = (point) => movePoint(point, center, -1);
  const silhouette =
    `<path d="${createPath(shape.radii, em)}"/>` +
    (tail ? drawTail({ start: toLocal(tail.start), end: toLocal(tail.end) }, em) : '');
  // Filling over a stroke of twice the width leaves one outline around the body and its tail.
  return `<g transform="translate(${center.x} ${center.y})">
    <g fill="none" stroke="${palette.balloonInk}" stroke-width="${2 * OUTLINE_WIDTH * em}" stroke-linejoin="round">${silhouette}</g>
    <g fill="${palette.balloonFill}">${silhouette}</g>
    ${drawText(block, { x: -block.width / 2, y: -block.height / 2, fill: palette.balloonInk })}
    ${shape.tag ? drawNameTag(shape, { palette, em }) : ''}
  </g>`;
}
