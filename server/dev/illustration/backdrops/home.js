import {
  drawBalloon,
  drawBunting,
  drawCloud,
  drawConfetti,
  drawRays,
  drawSky,
  drawStars,
  drawSun,
  PARTY_COLORS,
} from '../scenery/atmosphere.js';
import {
  drawBookshelf,
  drawCabinets,
  drawCurtain,
  drawHouseplant,
  drawPendantLamp,
  drawPicture,
  drawRoom,
  drawWindow,
} from '../scenery/interior.js';
import { drawFoliage, drawHills } from '../scenery/nature.js';
import { WHITE } from '../svg/color.js';
import { drawProp } from '../svg/props.js';
import {
  drawEllipse,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawItems,
  drawUnlinedGroup,
} from '../svg/shapes.js';

const drawGardenView = () => [
  drawSky(['#5cc4ff', '#e2f8ff'], 480),
  drawCloud([520, 190, 0.55]),
  drawHills(400, '#92dd5c', 40),
  drawFoliage([330, 400, 0.7], '#3fb55a'),
  drawFoliage([680, 420, 0.6], '#3fb55a'),
];

export const drawKitchen = () => [
  drawRoom('#ffdf9e', '#d9925c'),
  drawItems(32, (index) =>
    drawUnlinedGroup(
      drawRect(
        [(index % 16) * 50, 452 + Math.floor(index / 16) * 44, 46, 40, 5],
        index % 3 ? '#fffaf0' : '#8fdcd0',
      ),
    ),
  ),
  drawWindow([330, 130, 330, 270], drawGardenView()),
  drawCabinets([-20, 90, 2, 220], '#2fb5a8'),
  drawCabinets([-10, 566, 6, 200], '#2fb5a8'),
  drawRect([-10, 540, 796, 30, 8], '#fff6e5'),
  drawProp('teapot', [80, 484, 140]),
  drawProp('potted-plant', [700, 486, 120]),
  drawRect([780, 230, 250, 560, 36], '#f4695c'),
  drawLine('M782 420H1000', '#8c2f39', 6),
  drawLine('M812 330v60M812 456v110', '#fff6e5', 14),
  drawPath('M880 470l74 6l-6 90l-74-6Z', '#fffaf0'),
  drawProp('paw-prints', [914, 522, 56]),
  drawPendantLamp([495, 30], '#f4695c'),
];

export const drawLivingRoom = () => [
  drawRoom('#7fcfd6', '#d9925c'),
  drawWindow([340, 110, 330, 340], drawGardenView()),
  drawCurtain([316, 70, 0.95], '#ff8a6b'),
  drawCurtain([694, 70, 0.95], '#ff8a6b'),
  drawRect([250, 58, 510, 14, 7], '#8a5a3c'),
  drawPicture([120, 210, 1.1], '#a56bff'),
  drawBookshelf([890, 230]),
  drawBookshelf([890, 381]),
  drawEllipse([500, 900, 450, 84], '#f4695c'),
  drawEllipse([500, 900, 370, 60], '#ffd9a8'),
  drawRect([190, 520, 620, 200, 56], '#f2b134'),
  drawRect([210, 670, 580, 110, 26], '#ffc94d'),
  [150, 770].map((x) => drawRect([x, 610, 84, 180, 36], '#e8a023')),
  drawHouseplant([50, 850, 1.25]),
  drawGlow([920, 520, 200], '#fff0b8'),
  drawLine('M920 540V830m-44 0h88', '#5a4466', 12),
  drawPath('M876 450h88l26 106H850Z', '#fff3c9'),
];

export const drawBedroom = () => [
  drawRoom('#6a63b8', '#9a7aa8'),
  drawWindow(
    [570, 100, 330, 360],
    [drawSky(['#1c1a5e', '#4a55b5']), drawStars(), drawSun([810, 200, 52])],
  ),
  drawCurtain([550, 60], '#f2a6c2'),
  drawCurtain([924, 60], '#f2a6c2'),
  drawBookshelf([150, 250]),
  drawPicture([380, 190, 0.85], '#4a9fd9'),
  drawPath('M190 860V560Q500 380 810 560V860Z', '#c98f5c'),
  drawRect([220, 610, 270, 150, 56], '#fffaf0'),
  drawRect([510, 610, 270, 150, 56], '#fffaf0'),
  drawPath('M190 740H810L930 1020H70Z', '#8fc4ee'),
  drawRect([-10, 650, 160, 200, 10], '#c98f5c'),
  drawGlow([76, 540, 330], '#ffe08a', 0.85),
  drawRect([66, 580, 20, 70], '#8a5a3c'),
  drawPath('M36 490h80l26 96H10Z', '#fff0b0'),
  drawProp('teddy-bear', [910, 790, 190, 8]),
];

export const drawPartyHall = () => [
  drawRoom('#ff7fae', '#a56bff'),
  drawRays([500, 560], '#ffe98a', 0.3),
  drawGlow([500, 480, 460], '#fff3c9', 0.8),
  drawBunting(10),
  [
    [70, 330],
    [170, 420],
    [40, 500],
    [930, 300],
    [840, 400],
    [965, 480],
  ].map(([x, y], index) =>
    drawBalloon([x, y, 1.15, index * 4 - 10], PARTY_COLORS[(index + 1) % 6]),
  ),
  drawProp('wrapped-gift', [80, 790, 220]),
  drawProp('wrapped-gift', [930, 810, 170, 8]),
  drawConfetti(),
];

export const drawBurst = () => [
  drawSky(['#7a3df0', '#ff4d9d', '#ffb347'], 1000),
  drawRays([500, 480], WHITE),
  drawGlow([500, 480, 460], '#fff3b0', 0.9),
  drawUnlinedGroup(
    drawItems(400, (index) => {
      const [x, y] = [
        (index % 20) * 50 + (Math.floor(index / 20) % 2) * 25,
        Math.floor(index / 20) * 52,
      ];
      return drawEllipse([x, y, Math.max(0, Math.hypot(x - 500, y - 480) - 380) / 16], '#3a1470');
    }),
    0.35,
  ),
];
