import { drawAlien, drawDragon, drawLuckyStar, drawRobot } from '../figures/creatures.js';
import { drawProp } from '../svg/props.js';
import { drawGroupAt } from '../svg/shapes.js';
import {
  drawMovingBox,
  drawMug,
  drawSpeckledEgg,
  drawTieredCake,
  drawTrailMap,
  drawTreasureChest,
  drawTreatJar,
} from './objects.js';
import { drawCoffeeMachine } from '../scenery/interior.js';

// The drawing function, and the vertical offset and scale that fit it in a square of 100 units.
const OBJECTS = {
  'tiered-cake': [drawTieredCake, 46, 0.23],
  'treasure-map': [drawTrailMap, 0, 0.36],
  'treasure-chest': [drawTreasureChest, -4, 0.25],
  'treat-jar': [drawTreatJar, 4, 0.44],
  'moving-box': [drawMovingBox, 8, 0.38],
  'coffee-machine': [drawCoffeeMachine, 48, 0.3],
  'dragon-egg': [drawSpeckledEgg, 2, 0.34],
  mug: [drawMug, 14, 0.7],
  'smiling-star': [drawLuckyStar, 0, 0.52],
  'three-eyed-alien': [(placement) => drawAlien(placement, '#7fe05a'), 0, 0.32],
  robot: [drawRobot, -31, 0.108],
  dragon: [
    (placement) => drawGroupAt(placement, drawDragon('cheer', { eyeShape: 'round' })),
    -17,
    0.175,
  ],
};

export const isObjectName = (name) => Object.hasOwn(OBJECTS, name);

/** Like `drawProp`, but the engine's own object of that `name` takes precedence over the emoji. */
export function drawNamedObject(name, [x, y, size, rotation = 0]) {
  if (!isObjectName(name)) return drawProp(name, [x, y, size, rotation]);
  const [drawObject, offsetY, scale] = OBJECTS[name];
  return drawObject([x, y + (offsetY * size) / 100, (scale * size) / 100, rotation]);
}
