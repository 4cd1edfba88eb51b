import { drawAlien, drawDragon, drawLuckyStar, drawRobot } from '../figures/creatures.js';
import { drawProp } from '../svg/props.js';
import { drawAt } from '../svg/shapes.js';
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

// Each draws its object centered on the origin, about 100 units across.
const OBJECTS = {
  'tiered-cake': () => drawTieredCake([0, 46, 0.23]),
  'treasure-map': () => drawTrailMap([0, 0, 0.36]),
  'treasure-chest': () => drawTreasureChest([0, -4, 0.25]),
  'treat-jar': () => drawTreatJar([0, 4, 0.44]),
  'moving-box': () => drawMovingBox([0, 8, 0.38]),
  'coffee-machine': () => drawCoffeeMachine([0, 48, 0.36]),
  'dragon-egg': () => drawSpeckledEgg([0, 2, 0.34]),
  mug: () => drawMug([0, 14, 0.7]),
  'smiling-star': () => drawLuckyStar([0, 0, 0.52]),
  'three-eyed-alien': () => drawAlien([0, 0, 0.32], '#7fe05a'),
  robot: () => drawRobot([0, -31, 0.108]),
  dragon: () => drawAt([0, -17, 0.175], drawDragon('cheer', { eyeShape: 'round' })),
};

export const isObjectName = (name) => Object.hasOwn(OBJECTS, name);

/** Like `drawProp`, but the engine's own object of that `name` takes precedence over the emoji. */
export function drawNamedObject(name, [x, y, size, rotation = 0]) {
  if (!isObjectName(name)) return drawProp(name, [x, y, size, rotation]);
  return drawAt([x, y, Math.abs(size) / 100, rotation], OBJECTS[name]());
}
