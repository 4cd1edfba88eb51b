// In fractions of the panel. `offset` moves a lone figure from the centre, away from the props.
const FRAMINGS = {
  wide: { height: 0.6, width: 0.6, offset: 0.17, tilt: 0, zoom: 1 },
  medium: { height: 0.76, width: 0.76, offset: 0.14, tilt: 2, zoom: 1.15 },
  'close-up': { height: 1.02, width: 1.05, offset: 0.1, tilt: -3, lift: -0.05 },
  'low-angle': { height: 0.86, width: 0.82, offset: 0.14, tilt: -4, zoom: 1.3 },
  'high-angle': { height: 0.64, width: 0.64, offset: 0.17, tilt: 4, zoom: 1.2 },
  action: { height: 0.74, width: 0.74, offset: 0.15, tilt: 9, zoom: 1.25 },
};

// By group size: the maximum width of a figure, and the centres of the back and the front row.
const GROUPS = {
  2: { width: 0.62, back: [], front: [0.26, 0.74] },
  3: { width: 0.56, back: [0.5], front: [0.22, 0.78] },
  4: { width: 0.42, back: [0.36, 0.8], front: [0.18, 0.6] },
  5: { width: 0.4, back: [0.33, 0.67], front: [0.16, 0.5, 0.84] },
  6: { width: 0.38, back: [0.26, 0.56, 0.86], front: [0.13, 0.42, 0.72] },
};

export function getFraming(shotType) {
  return FRAMINGS[shotType] ?? FRAMINGS.medium;
}

/**
 * Returns a slot for each figure, back row first: its centre `x`, its maximum `width` and `height`,
 * its `tilt` in degrees, and `lift`, the fraction of its own height by which it is raised.
 * `side` is 1 or -1.
 */
export function getFigureSlots(figureCount, shotType, side) {
  const { width, height, offset, tilt, lift = 0 } = getFraming(shotType);
  if (figureCount === 0) return [];
  if (figureCount === 1)
    return [{ x: 0.5 + side * offset, width, height, tilt: side * tilt, lift }];

  const group = GROUPS[figureCount];
  const createSlot = (x, lift) => ({
    x,
    width: group.width * (shotType === 'wide' ? 0.9 : 1),
    height: Math.min(height, group.back.length > 0 ? 0.54 : 0.68),
    tilt: shotType === 'action' ? side * tilt : (0.5 - x) * 10,
    lift,
  });
  const backLift = { 3: 0.36, 4: 0.5, 5: 0.55, 6: 0.55 }[figureCount];
  return [
    ...group.back.map((x) => createSlot(x, backLift)),
    ...group.front.map((x) => createSlot(x, 0)),
  ];
}
