// Everything in a panel but its figures, on a canvas of `width` by `height` units.
import { range } from 'es-toolkit';
import { drawNamedObject } from '../../illustration/objects/named-objects.js';
import { drawFoam, drawSplash, drawTable } from '../../illustration/objects/objects.js';
import {
  drawCamperBody,
  drawCamperInterior,
  drawConvertible,
  drawHeadboard,
  drawQuilt,
} from '../../illustration/objects/vehicles.js';
import {
  drawCloud,
  drawConfetti,
  drawRain,
  drawRays,
  drawSky,
  drawSparkle,
  drawSpeedLines,
} from '../../illustration/scenery/atmosphere.js';
import { drawFoliage, drawWater } from '../../illustration/scenery/nature.js';
import { WHITE } from '../../illustration/svg/color.js';
import { drawProp } from '../../illustration/svg/props.js';
import {
  CANVAS_SIZE,
  createStarPath,
  drawGroupAt,
  drawClippedGroup,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawSolidShape,
  drawUnlinedGroup,
} from '../../illustration/svg/shapes.js';
import { FOREGROUND_Y } from './staging.js';

// Top and bottom colors of the backdrop of a close-up.
const BURST_COLORS = [
  ['#ff4d5e', '#ff9a3d'],
  ['#12a4f0', '#6fe0f0'],
  ['#6a35e6', '#b57aff'],
  ['#ff9f1c', '#ffe66d'],
  ['#12b58a', '#b5f06b'],
  ['#f0409a', '#ffa8cb'],
];

const drawTint = (color, opacity) =>
  drawUnlinedGroup(drawRect([0, 0, CANVAS_SIZE, CANVAS_SIZE], color), opacity);

function scatterItems(count, { width, height, random }, drawItem) {
  return range(count).map((index) =>
    drawItem([((index + random()) / count) * width, random(0.06, 0.9) * height], index),
  );
}

const scatterProps = (name, stage) =>
  scatterItems(7, stage, ([x, y]) =>
    drawProp(name, [x, y, stage.random(60, 110), stage.random(-20, 20)]),
  );

// Effects lie behind the figures. `focus` is the point of the action.
const EFFECTS = {
  impact: ({ focus }) => [
    drawPath(createStarPath([...focus, 380, 220], 12), '#ff8a2e'),
    drawPath(createStarPath([...focus, 290, 170], 12), '#fff08a'),
  ],
  splash: ({ focus, height }) => drawSplash([focus[0], height * 1.04, 2], '#7fd6ff'),
  mess: (stage) => [
    drawSplash([stage.focus[0], stage.height * 1.02, 1.8], '#ff8fb8'),
    scatterItems(6, stage, (point) => drawCloud([...point, 0.25, 30], '#ff8fb8')),
  ],
  smoke: ({ focus, height }) =>
    range(5).map((index) =>
      drawCloud(
        [focus[0] + (index % 2 ? 90 : -70), height * (0.85 - index * 0.12), 1 + index * 0.15],
        index % 2 ? '#8a869e' : '#6b6780',
      ),
    ),
  rain: () => [drawTint('#1d2b55', 0.35), drawRain(), drawGroupAt([30, 20], drawRain())],
  snow: (stage) => [
    drawTint('#e6f4ff', 0.4),
    scatterItems(60, stage, (point) => drawSparkle([...point, stage.random(8, 18)], WHITE)),
  ],
  confetti: () => [drawConfetti(), drawGroupAt([40, 190], drawConfetti())],
  hearts: (stage) => scatterProps('red-heart', stage),
  music: (stage) => scatterProps('musical-notes', stage),
  sparkles: (stage) =>
    scatterItems(14, stage, (point) => drawSparkle([...point, stage.random(16, 44)])),
  speed: ({ width, height }) =>
    drawGroupAt([width / 2 - 500, height * 0.6 - 470], drawSpeedLines(WHITE, 330)),
  rays: ({ focus }) => [
    drawRays(focus, '#ffe98a', 0.45),
    drawGlow([...focus, 380], '#fff6c2', 0.8),
  ],
  night: () => drawTint('#14148c', 0.7),
};

// Each takes the canvas and the `y` of its upper edge, and has a part over the figures' legs.
const FOREGROUNDS = {
  car: ({ width }, y) => ({ over: drawConvertible([width / 2, y - 20, width / 800], '#e8483c') }),
  van: ({ width }, y) => {
    const placement = [width / 2, y - 20, width / 740];
    return {
      behind: [drawCamperInterior(placement), drawCamperBody(placement)],
      over: drawClippedGroup(`M0 ${y - 24}H${width}V${CANVAS_SIZE}H0Z`, drawCamperBody(placement)),
    };
  },
  bed: ({ width }, y) => ({
    behind: drawHeadboard([width / 2, y, width / 760]),
    over: drawQuilt([width / 2, y, width / 760]),
  }),
  boat: ({ width }, y) => ({
    behind: drawWater(y - 130, ['#5cc9f0', '#1f7fc4']),
    over: [
      drawSolidShape(
        `M10 ${y - 50}Q${width / 2} ${y + 30} ${width - 10} ${y - 50}L${width - 110} ${y + 170}H110Z`,
        '#c9743f',
      ),
      drawLine(`M44 ${y + 20}Q${width / 2} ${y + 90} ${width - 44} ${y + 20}`, '#7d4e35', 5),
      drawWater(y + 95, ['#3fb0e6', '#1f7fc4']),
    ],
  }),
  table: (_, y) => ({ over: drawTable(y, '#2f9fe6') }),
  bushes: ({ width }, y) => ({
    over: range(5).map((index) =>
      drawFoliage([(index * width) / 4, y + 110, 1.25], index % 2 ? '#1f8a5b' : '#2fa35c'),
    ),
  }),
  foam: (_, y) => ({ over: drawFoam(y + 20, '#fff3e0') }),
  water: (_, y) => ({ over: drawWater(y, ['#5cc9f0', '#1f7fc4']) }),
};

export function drawBurst(seed) {
  const colors = BURST_COLORS[seed % BURST_COLORS.length];
  return [drawSky(colors, CANVAS_SIZE), drawRays([500, 620], WHITE, 0.22)];
}

export function drawEffect(effect, stage) {
  return EFFECTS[effect]?.(stage);
}

/** Returns { behind, over }: the markup on each side of the figures. */
export function drawForeground(foreground, stage) {
  return FOREGROUNDS[foreground]?.(stage, FOREGROUND_Y * stage.height) ?? {};
}

/** The props behind the figures. The giant stays below the balloons, and with `isRightSideFree` the sky prop does too. */
export function drawDistantProps({ giantProp, skyProp }, { width, height }, isRightSideFree) {
  const skyPlacement =
    isRightSideFree && !giantProp
      ? [width * 0.82, height * 0.62, height * 0.26, 10]
      : [width * 0.88, height * 0.46, height * 0.17, 10];
  return [
    giantProp && drawNamedObject(giantProp, [width * 0.76, height * 0.75, height * 0.66, 4]),
    skyProp && drawNamedObject(skyProp, skyPlacement),
  ];
}
