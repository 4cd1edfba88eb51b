import { range } from 'es-toolkit';

import { darkenColor, lightenColor } from '../svg/color.js';
import {
  createEllipsePath,
  drawGlow,
  drawLine,
  drawItems,
  drawSolidShape,
  drawUnlinedGroup,
} from '../svg/shapes.js';

function createCurlsPath([x, y, radius], curlCount) {
  const curlRadius = (radius * 3.7) / curlCount;
  const arcs = range(1, curlCount + 1).map((index) => {
    const angle = (index / curlCount) * Math.PI * 2;
    return `A${curlRadius} ${curlRadius} 0 0 1 ${x + Math.sin(angle) * radius} ${y - Math.cos(angle) * radius}`;
  });
  return `M${x} ${y - radius}${arcs.join('')}Z`;
}

const CENTER_PART =
  'M-102 14C-126-90-66-140 0-136C66-140 126-90 102 14C92-36 44-46 4-92C-36-46-92-36-102 14Z';
const SIDE_PART =
  'M-104 30C-132-80-76-142 6-138C80-144 130-76 104 30C94-10 70-40 48-84C14-46-50-50-84-26Q-98-10-104 30Z';

// `back` paths lie behind the head and the body, and `front` lies over the forehead.
const HAIRSTYLES = {
  short: {
    front:
      'M-98 14C-116-30-118-80-88-104C-84-146-10-166 52-146L84-154L80-128C120-100 114-36 98 14L86-14Q88-52 66-72C20-52-36-60-66-78Q-88-54-86-14Z',
  },
  spiky: {
    front:
      'M-100 18L-128-30L-112-38L-140-88L-104-90L-110-142L-66-126L-44-176L-10-138L32-180L50-134L104-152L98-106L140-90L114-54L128-26L100 18L84-46L62-28L48-70L14-24L2-72L-34-36L-44-72L-76-30L-84-46Z',
  },
  fade: {
    front:
      'M-97 6C-106-30-110-70-98-104Q-96-134-66-140Q-50-160-20-154Q4-168 28-154Q58-160 70-138Q98-132 98-102C110-70 106-30 97 6L86-16L80-60Q76-76 58-78H-58Q-76-76-80-60L-86-16Z',
    isCurly: true,
  },
  afro: {
    back: [createCurlsPath([0, -52, 156], 16)],
    front:
      'M-99 4C-116-90-66-126 0-126S116-90 99 4Q84-16 84-42Q60-46 52-70Q24-62 0-80Q-24-62-52-70Q-60-46-84-42Q-84-16-99 4Z',
    isCurly: true,
    isMerged: true,
  },
  puffs: {
    back: [createCurlsPath([-104, -112, 60], 9), createCurlsPath([104, -112, 60], 9)],
    front: CENTER_PART,
  },
  bun: { back: [createEllipsePath([0, -152, 54, 48])], front: CENTER_PART },
  bob: {
    back: [
      'M0-136C130-136 144 10 130 100Q110 132 60 124H-60Q-110 132-130 100C-144 10-130-136 0-136Z',
    ],
    front:
      'M-104 50C-134-70-84-140 0-140S134-70 104 50Q88 0 84-50L40-52L32-74L24-52L-30-52L-38-72L-44-52L-84-50Q-88 0-104 50Z',
  },
  long: {
    back: [
      'M0-134C130-134 128 0 142 70C160 130 130 160 150 214Q120 270 60 250H-60Q-120 270-150 214C-130 160-160 130-142 70C-128 0-130-134 0-134Z',
    ],
    front: SIDE_PART,
  },
  ponytail: {
    back: ['M50-120C110-200 206-130 180-20C168 40 180 80 204 116C130 116 104 50 112-10Z'],
    front: SIDE_PART,
  },
  braids: {
    back: [-1, 1].flatMap((side) =>
      range(5).map((index) =>
        createEllipsePath([side * (128 - index * 7), 190 - index * 40, 23, 28]),
      ),
    ),
    front: CENTER_PART,
  },
  hijab: {
    isFabric: true,
    back: [
      'M0-136C110-136 132-40 124 40C120 100 100 130 120 176Q0 250-120 176C-100 130-120 100-124 40C-132-40-110-136 0-136Z',
    ],
    front:
      'M0-136C110-136 132-40 122 40C118 100 96 134 112 180Q20 262-112 180C-96 134-118 100-122 40C-132-40-110-136 0-136ZM0-80C-60-76-92-40-90 20C-86 84-44 120 0 120S86 84 90 20C92-40 60-76 0-80Z',
  },
};

const drawCurls = (color) =>
  drawUnlinedGroup(
    drawItems(44, (_, random) =>
      drawLine(`M${random(-160, 140)} ${random(-200, 60)}q8-12 18-2`, color, 3.5),
    ),
    0.55,
  );

const drawStrands = (color) =>
  drawItems(70, (index, random) => {
    const x = random(-170, 170);
    const strandColor = index % 2 ? lightenColor(color, 0.16) : darkenColor(color, 0.35);
    return drawUnlinedGroup(
      drawLine(
        `M${random(-8, 30)} ${random(-175, -130)}C${x * 1.1} -130 ${x} -20 ${x * 1.05} 260`,
        strandColor,
        3,
      ),
      0.3,
    );
  });

// Styles with soft shading get single strands, and the others one graphic highlight.
function drawTexture({ hairstyle, hairColor }, { softness }) {
  const { isCurly, isFabric } = HAIRSTYLES[hairstyle];
  const sheenColor = lightenColor(hairColor, 0.3);
  if (isCurly) return drawCurls(sheenColor);
  if (isFabric)
    return drawLine(
      'M-104 90Q-50 180 90 136M-96 150Q0 214 100 168M-96-50Q0-150 96-50',
      darkenColor(hairColor, 0.3),
      3,
    );
  if (softness) return [drawStrands(hairColor), drawGlow([-48, -100, 60, 30], sheenColor, 0.6)];
  return [
    drawUnlinedGroup(drawLine('M-78-82Q-62-108-34-114M-16-117h10', sheenColor, 10), 0.85),
    drawLine('M40-118Q80-96 92-52M22-104Q52-88 66-66', darkenColor(hairColor, 0.35), 2.5),
  ];
}

export function drawBackHair(person, figureStyle) {
  const { back = [] } = HAIRSTYLES[person.hairstyle];
  const markings = drawTexture(person, figureStyle);
  return back.map((path) => drawSolidShape(path, person.hairColor, { markings }));
}

export function drawFrontHair(person, figureStyle) {
  const { front, isMerged } = HAIRSTYLES[person.hairstyle];
  const markings = drawTexture(person, figureStyle);
  const hair = drawSolidShape(front, person.hairColor, { depth: isMerged ? 0 : 10, markings });
  return isMerged ? drawUnlinedGroup(hair) : hair;
}

export const getFrontHairPath = ({ hairstyle }) => HAIRSTYLES[hairstyle].front;
