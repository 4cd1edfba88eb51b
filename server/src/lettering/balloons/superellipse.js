const EXPONENT = 2.4;
const SAMPLE_COUNT = 144;

/** 1 on the outline of the superellipse with `radii` around the origin, less inside, more outside. */
export function getRadialRatio({ x, y }, radii) {
  return (Math.abs(x / radii.x) ** EXPONENT + Math.abs(y / radii.y) ** EXPONENT) ** (1 / EXPONENT);
}

/** The width of the superellipse at `heightRatio` of its vertical radius, relative to its widest. */
export function getChordRatio(heightRatio) {
  return (1 - Math.abs(heightRatio) ** EXPONENT) ** (1 / EXPONENT);
}

/** The point of the outline that lies in `direction` from the origin. */
export function projectOntoOutline(direction, radii) {
  const ratio = getRadialRatio(direction, radii);
  return { x: direction.x / ratio, y: direction.y / ratio };
}

const UNIT_OUTLINE = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / SAMPLE_COUNT - Math.PI / 2;
  return projectOntoOutline({ x: Math.cos(angle), y: Math.sin(angle) }, { x: 1, y: 1 });
});

/**
 * Points around the outline, clockwise and about `spacing` apart, each with its outward `normal`.
 * Their count is even, and at least `minCount`.
 */
export function sampleOutline(radii, { spacing, minCount = 0 }) {
  const samples = UNIT_OUTLINE.map(({ x, y }) => ({ x: x * radii.x, y: y * radii.y }));
  let perimeter = 0;
  const edges = samples.slice(1).map((end, index) => {
    const start = samples[index];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    perimeter += length;
    const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
    return { end, direction, endDistance: perimeter };
  });
  const count = Math.max(minCount, 2 * Math.ceil(perimeter / spacing / 2));
  return Array.from({ length: count }, (_, index) => {
    const distance = (perimeter * index) / count;
    const { end, direction, endDistance } = edges.find((edge) => edge.endDistance >= distance);
    return {
      x: end.x - direction.x * (endDistance - distance),
      y: end.y - direction.y * (endDistance - distance),
      normal: { x: direction.y, y: -direction.x },
    };
  });
}
