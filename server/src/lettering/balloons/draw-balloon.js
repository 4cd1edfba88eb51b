import { range, sum } from 'es-toolkit';
import { getDistance, interpolatePoint } from '../geometry.js';
import { drawText } from '../typography/draw-text.js';
import { TAIL } from './aim-tail.js';
import { BALLOON_STYLES, OUTLINE_WIDTH } from './balloon-shapes.js';
import { projectOntoOutline, sampleOutline } from './superellipse.js';

// Lengths are in em. Bodies and tails are drawn around the body's centre.

const SCALLOP_WIDTH = 1.7;
const SPIKE_WIDTH = 1.5;
/** Uneven heights make scallops and spikes look drawn by hand. */
const RIM_RATIOS = [1, 0.62, 0.94, 0.7, 1, 0.82, 0.6];

function formatPoint({ x, y }) {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

function movePoint(point, direction, distance) {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

function createSpeechPath(radii, em) {
  return `M${sampleOutline(radii, { spacing: 0.2 * em })
    .map(formatPoint)
    .join('L')}Z`;
}

/** Joins every second point of the outline with `drawEdge([start, middle, end], rimRatio)`. */
function createRimPath(radii, { edgeWidth, minEdgeCount }, drawEdge) {
  const points = sampleOutline(radii, { spacing: edgeWidth / 2, minCount: 2 * minEdgeCount });
  const edges = Array.from({ length: points.length / 2 }, (_, index) =>
    drawEdge(
      [0, 1, 2].map((offset) => points[(2 * index + offset) % points.length]),
      RIM_RATIOS[index % RIM_RATIOS.length],
    ),
  );
  return `M${formatPoint(points[0])}${edges.join('')}Z`;
}

function createThoughtPath(radii, em) {
  return createRimPath(
    radii,
    { edgeWidth: SCALLOP_WIDTH * em, minEdgeCount: 8 },
    ([start, middle, end], rimRatio) => {
      const sag = getDistance(middle, interpolatePoint(start, end, 0.5));
      // A cubic curve rises three quarters as far as its control points.
      const rise = ((0.5 + rimRatio / 2) * BALLOON_STYLES.thought.rim * em + sag) / 0.75;
      const controls = [0.08, 0.92].map((ratio) =>
        movePoint(interpolatePoint(start, end, ratio), middle.normal, rise),
      );
      return `C${[...controls, end].map(formatPoint).join(' ')}`;
    },
  );
}

function createShoutPath(radii, em, tail) {
  return createRimPath(
    radii,
    { edgeWidth: SPIKE_WIDTH * em, minEdgeCount: 12 },
    ([start, middle, end], rimRatio) => {
      // The tail replaces the spike that it would run through, and lowers the next ones to stand out.
      const tailDistance = tail
        ? getDistance(middle, tail.start) / getDistance(start, end)
        : Infinity;
      if (tailDistance < 0.55) return `L${formatPoint(end)}`;
      const height = (tailDistance < 1.6 ? 0.45 : rimRatio) * BALLOON_STYLES.shout.rim * em;
      const tip = movePoint(middle, middle.normal, height);
      const [rising, falling] = [start, end].map((valley) =>
        movePoint(interpolatePoint(valley, middle, 0.62), middle.normal, 0.3 * height),
      );
      return `Q${formatPoint(rising)} ${formatPoint(tip)}Q${formatPoint(falling)} ${formatPoint(end)}`;
    },
  );
}

/** A wedge with its base on the outline. `bend` curves it, so that it leaves the body more steeply. */
function drawWedge({ start, end }, { radii, em, bend }) {
  const length = getDistance(start, end);
  const along = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const across = { x: -along.y, y: along.x };
  const halfWidth = (TAIL.baseWidth / 2 - OUTLINE_WIDTH / 2) * em;
  const bendOffset = Math.sign(along.x * along.y) * bend * length;
  const waist = movePoint(interpolatePoint(start, end, 0.45), across, bendOffset);
  const [left, right] = [-1, 1].map((side) => ({
    corner: formatPoint(projectOntoOutline(movePoint(start, across, side * halfWidth), radii)),
    control: formatPoint(movePoint(waist, across, side * 0.4 * halfWidth)),
  }));
  const tip = formatPoint(movePoint(end, along, -OUTLINE_WIDTH * em));
  return `<path d="M0,0L${left.corner}Q${left.control} ${tip}Q${right.control} ${right.corner}Z"/>`;
}

function drawTrailingCircles({ start, end }, { em }) {
  const length = getDistance(start, end) / em;
  const rim = BALLOON_STYLES.thought.rim + OUTLINE_WIDTH;
  const trailLength = length - rim;
  const count = Math.max(trailLength > 1.6 ? 3 : 2, Math.round(trailLength / 1.2));
  const largestRadius = Math.min(0.31, 0.14 * trailLength);
  const radii = range(count).map((index) => largestRadius * (1 - (0.55 * index) / (count - 1)));
  const outerRadii = radii.map((radius) => radius + OUTLINE_WIDTH);
  const gap = (trailLength - 2 * sum(outerRadii)) / radii.length;
  let distance = rim;
  return radii
    .map((radius, index) => {
      distance += gap + 2 * outerRadii[index];
      const { x, y } = interpolatePoint(start, end, (distance - outerRadii[index]) / length);
      return `<circle cx="${x}" cy="${y}" r="${radius * em}"/>`;
    })
    .join('');
}

const BALLOON_RENDERERS = {
  speech: { createPath: createSpeechPath, drawTail: drawWedge, bend: 0.13 },
  thought: { createPath: createThoughtPath, drawTail: drawTrailingCircles },
  shout: { createPath: createShoutPath, drawTail: drawWedge, bend: 0 },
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
  const { createPath, drawTail, bend } = BALLOON_RENDERERS[shape.kind];
  const { block, radii } = shape;
  const center = {
    x: bounds.x + bounds.width / 2,
    y: bounds.y + (bounds.height + shape.tagHeight) / 2,
  };
  const convertToLocal = (point) => movePoint(point, center, -1);
  const localTail = tail && { start: convertToLocal(tail.start), end: convertToLocal(tail.end) };
  const silhouette =
    `<path d="${createPath(radii, em, localTail)}"/>` +
    (tail ? drawTail(localTail, { radii, em, bend }) : '');
  // Filling over a stroke of twice the width leaves one outline around the body and its tail.
  return `<g transform="translate(${center.x} ${center.y})">
    <g fill="none" stroke="${palette.balloonInk}" stroke-width="${2 * OUTLINE_WIDTH * em}" stroke-linejoin="round">${silhouette}</g>
    <g fill="${palette.balloonFill}">${silhouette}</g>
    ${drawText(block, { x: -block.width / 2, y: -block.height / 2, fill: palette.balloonInk })}
    ${shape.tag ? drawNameTag(shape, { palette, em }) : ''}
  </g>`;
}
