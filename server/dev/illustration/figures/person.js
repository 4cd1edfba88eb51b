import { drawProp } from '../svg/props.js';
import { drawGroupAt, drawFlippedGroup } from '../svg/shapes.js';
import { PEOPLE } from './character-presets.js';
import { drawBackHair } from './hair.js';
import { drawHead } from './head.js';
import { ARM_POSES, drawArm, drawLeg } from './limbs.js';
import { drawCape, drawTorso } from './torso.js';

const NECK_Y = 120;
const ELBOW_RATIO = 0.5;

const drawPair = (poseNames, drawLimb) => [
  drawFlippedGroup(drawLimb(poseNames[0])),
  drawLimb(poseNames[1]),
];

// Each held item is `[propName, size]`, listed left hand first.
function drawHeldProps(heldProps, arms) {
  return heldProps.map((heldProp, index) => {
    if (!heldProp) return '';
    const [name, size] = heldProp;
    const [x, y] = ARM_POSES[arms[index]].wrist;
    return drawProp(name, [(index ? 1 : -1) * (x + 8), y - 24 - size * 0.34, size]);
  });
}

/** The legs, arms and torso of a person with `arms` and `legs`. */
export const drawPersonBody = (person) => [
  !person.isInVehicle && drawPair(person.legs, (name) => drawLeg(name, person)),
  drawPair(person.arms, (name) => drawArm(ARM_POSES[name], person, 0)),
  drawTorso(person),
];

/** The forearms that lie in front of the torso or the head. */
export const drawForearms = (person) =>
  drawPair(
    person.arms,
    (name) => ARM_POSES[name].isInFront && drawArm(ARM_POSES[name], person, ELBOW_RATIO),
  );

function drawPerson(person, figureStyle) {
  const { arms, heldProps = [], tilt = 0 } = person;
  const drawOnNeck = (parts) =>
    drawGroupAt([0, NECK_Y, figureStyle.headScale, tilt], drawGroupAt([0, -NECK_Y], parts));
  return [
    person.capeColor && drawCape(person.capeColor),
    drawOnNeck(drawBackHair(person, figureStyle)),
    drawPersonBody(person),
    drawOnNeck(drawHead(person, figureStyle)),
    person.carriedParts,
    drawForearms(person),
    drawHeldProps(heldProps, arms),
  ];
}

/**
 * Returns a figure for a scene. `placement` is `[x, y, scale, rotation]` of the center of the head,
 * and the soles are 740 units below it.
 */
export function placePerson(name, placement, traits) {
  const person = { arms: ['rest', 'rest'], legs: ['stand', 'stand'], ...PEOPLE[name], ...traits };
  return {
    subject: { kind: 'person', description: person.description },
    placement,
    hasHeadwear: Boolean(person.headwear),
    draw: (figureStyle) => drawPerson(person, figureStyle),
  };
}
