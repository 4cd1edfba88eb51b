// Poses of a figure that faces right: `arms` and `legs` name the engine's limbs, back one first.
// `lean` is in degrees, and `lift` raises the figure by that many of its own units.
const POSES = {
  stand: { arms: ['hip', 'rest'] },
  walk: { arms: ['rest', 'swing'], legs: ['wide', 'step'], lean: 3 },
  run: { arms: ['hip', 'present'], legs: ['trail', 'stride'], lean: 11, lift: 25, isMoving: true },
  jump: { arms: ['raise', 'raise'], legs: ['bent', 'bent'], lean: -5, lift: 90, isAirborne: true },
  fly: {
    arms: ['hip', 'point'],
    legs: ['wide', 'bent'],
    lean: 32,
    lift: 60,
    isMoving: true,
    isAirborne: true,
  },
  fall: { arms: ['raise', 'shrug'], legs: ['wide', 'kick'], lean: -24, lift: 20, isAirborne: true },
  sneak: { arms: ['chest', 'shrug'], legs: ['wide', 'stride'], lean: 9 },
  dance: { arms: ['hip', 'point'], legs: ['kick', 'stand'], lean: -7 },
  cheer: { arms: ['punch', 'punch'], legs: ['wide', 'wide'] },
  panic: { arms: ['cheek', 'cheek'], legs: ['wide', 'wide'] },
  point: { arms: ['hip', 'aim'], legs: ['wide', 'wide'], lean: 2 },
  wave: { arms: ['rest', 'raise'], lean: -2 },
  shrug: { arms: ['shrug', 'shrug'] },
  think: { arms: ['hip', 'chin'] },
  hero: { arms: ['hip', 'hip'], legs: ['wide', 'wide'] },
  hug: { arms: ['shrug', 'hug'], lean: 6 },
  reach: { arms: ['shrug', 'raise'], legs: ['bent', 'stand'], lean: 5, lift: 15 },
  present: { arms: ['hip', 'present'] },
  carry: { arms: ['hold', 'hold'] },
  slump: { arms: ['rest', 'rest'], lean: 5, headTilt: 12 },
};

const HOLDING_ARMS = new Set(['present', 'hold', 'punch']);

/**
 * The pose of a figure. Its arms change to hold a `handProp`: out to the side, or when `isCrowded`
 * in front, where no neighbor hides it.
 */
export function getPose({ pose: poseId, handProp }, isCrowded) {
  const pose = { legs: ['stand', 'stand'], lean: 0, lift: 0, ...POSES[poseId ?? 'stand'] };
  if (handProp && isCrowded) return { ...pose, arms: POSES.carry.arms };
  if (!handProp || HOLDING_ARMS.has(pose.arms[1])) return pose;
  return { ...pose, arms: [pose.arms[0], 'present'] };
}
