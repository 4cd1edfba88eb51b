import { groupBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { composePanel } from '../../dev/fake-models/painting/compose-panel.js';
import {
  BACKDROPS,
  EFFECTS,
  FOREGROUNDS,
  formatScene,
  OUTFITS,
  parseScene,
  POSES,
  REACTIONS,
} from '../../dev/fake-models/scene-format.js';
import { createRandom } from '../../dev/illustration/random.js';
import { joinMarkup } from '../../dev/illustration/svg/shapes.js';
import { SHOT_DIRECTIONS } from '../../src/models/prompts/shot-types.js';
import { getRow } from '../../dev/fake-models/painting/staging.js';

const PARAMETERS = { seed: 12, numRuns: 200 };
const HEAD = {
  imageUrl: '',
  imageBox: { x: -140, y: -200, width: 280, height: 330 },
  bounds: { left: -125, top: -190, right: 125, bottom: 118 },
  crownY: -190,
  skinColor: '#a07e56',
  eyes: [
    { x: -45, y: -35 },
    { x: 45, y: -35 },
  ],
  mouth: { x: 0, y: 55 },
};

const createKeyArbitrary = (vocabulary) => fc.constantFrom(...Object.keys(vocabulary));
const propName = fc.constantFrom('tiered-cake', 't-rex', 'goose', 'magnifying-glass-tilted-right');
const figure = fc.record(
  {
    pose: createKeyArbitrary(POSES),
    reaction: createKeyArbitrary(REACTIONS),
    handProp: propName,
    headProp: propName,
  },
  { requiredKeys: ['pose'] },
);
const scene = fc.record(
  {
    backdrop: createKeyArbitrary(BACKDROPS),
    effect: createKeyArbitrary(EFFECTS),
    foreground: createKeyArbitrary(FOREGROUNDS),
    outfit: createKeyArbitrary(OUTFITS),
    groundProp: propName,
    giantProp: propName,
    skyProp: propName,
    figures: fc
      .array(figure, { minLength: 1, maxLength: 6 })
      .map((figures) => figures.map((value, index) => ({ ...value, subjectNumber: index + 1 }))),
  },
  { requiredKeys: ['backdrop', 'figures'] },
);
const panel = fc
  .record({
    scene,
    kinds: fc.array(fc.constantFrom('person', 'pet'), { minLength: 6, maxLength: 6 }),
    size: fc.constantFrom([760, 1000], [1000, 971], [1000, 855]),
    shotType: createKeyArbitrary(SHOT_DIRECTIONS),
    seed: fc.nat(),
  })
  .map(({ scene, kinds, size: [width, height], shotType, seed }) =>
    composePanel(
      scene,
      scene.figures.map((_, index) => ({ kind: kinds[index], head: HEAD })),
      { width, height, shotType, random: createRandom(seed % 1000) },
    ),
  );

test('parseScene inverts formatScene', () => {
  fc.assert(
    fc.property(scene, (value) => void expect(parseScene(formatScene(value))).toEqual(value)),
    PARAMETERS,
  );
});

test("a real story model's scene gives a backdrop, poses and props", () => {
  const text =
    'Subject 1 and Subject 2 run along the beach, laughing and holding pizzas. A crab follows.';

  expect(parseScene(text)).toEqual({
    backdrop: 'beach',
    groundProp: 'crab',
    figures: [1, 2].map((subjectNumber) => ({
      subjectNumber,
      pose: 'run',
      reaction: 'laugh',
      handProp: 'pizza',
    })),
  });
});

test('formatScene names a value that is outside the vocabulary', () => {
  expect(() => formatScene({ backdrop: 'saloon' })).toThrow('"saloon" is not in the vocabulary');
});

test('the heads of a row run from left to right', () => {
  fc.assert(
    fc.property(panel, ({ headBoxes }) => {
      const rows = groupBy(headBoxes, (box) => getRow(headBoxes.indexOf(box), headBoxes.length));
      for (const boxes of Object.values(rows)) {
        const centers = boxes.map(({ x, width }) => x + width / 2);
        expect(centers).toEqual(centers.toSorted((first, second) => first - second));
      }
    }),
    PARAMETERS,
  );
});

test('every head is large enough to recognise, and its chin is in the lower part of the panel', () => {
  fc.assert(
    fc.property(panel, ({ headBoxes }) =>
      headBoxes.every(({ y, height }) => height > 0.14 && y + height > 0.42 && y + height < 0.95),
    ),
    PARAMETERS,
  );
});

test('every value of the vocabulary gives valid coordinates and colors', () => {
  fc.assert(
    fc.property(panel, ({ effectParts, figureParts }) => {
      expect(joinMarkup([effectParts, figureParts])).not.toMatch(/NaN|undefined/);
    }),
    PARAMETERS,
  );
});
