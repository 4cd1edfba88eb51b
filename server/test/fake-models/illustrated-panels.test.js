import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { createIllustratedPainter } from '../../dev/fake-models/painting/illustrated-painter.js';
import { createPlainPainter } from '../../dev/fake-models/painting/plain-painter.js';
import { formatScene } from '../../dev/fake-models/scene-format.js';
import { readFixture } from '../support/photo-fixtures.js';

const painter = createIllustratedPainter();
afterAll(() => painter.closePainter());

const PERSON = { kind: 'person', crop: await readFixture('astronaut.jpg') };
const PET = { kind: 'pet', crop: await readFixture('cat.jpg') };
const GREEN_PERSON = {
  kind: 'person',
  crop: await sharp({ create: { width: 96, height: 96, channels: 3, background: '#00c000' } })
    .jpeg()
    .toBuffer(),
};

function createRequest(overrides) {
  return {
    styleId: 'cartoon',
    shotType: 'medium',
    scene: formatScene({ backdrop: 'space' }),
    subjects: [PERSON],
    size: { width: 320, height: 320 },
    seed: 1,
    ...overrides,
  };
}

/** The mean [red, green, blue] of the middle of each head box. */
async function readHeadColors(image) {
  const pixels = await sharp(image).resize(40, 40, { fit: 'fill' }).raw().toBuffer();
  return (await painter.findHeadBoxes(image)).map(({ x, y, width, height }) => {
    const offset =
      3 * (Math.floor((y + height * 0.65) * 40) * 40 + Math.floor((x + width / 2) * 40));
    return [...pixels.subarray(offset, offset + 3)];
  });
}

test("each head box holds that subject's own head, left to right", async () => {
  const image = await painter.paintPanel(createRequest({ subjects: [PERSON, GREEN_PERSON, PET] }));

  const colors = await readHeadColors(image);

  expect(colors.map(([red, green]) => (red > green ? 'warm' : 'green'))).toEqual([
    'warm',
    'green',
    'warm',
  ]);
});

test.each([
  ['illustrated', painter],
  ['plain', createPlainPainter()],
])('the %s painter finds six heads in a re-encoded copy', async (_, testedPainter) => {
  const subjects = [PERSON, PET, PERSON, PERSON, PET, PERSON];
  const scene = 'Subject 1 builds a sandcastle on the beach.';
  const image = await testedPainter.paintPanel(createRequest({ subjects, scene }));

  const copy = await sharp(image).resize(256).jpeg({ quality: 70 }).toBuffer();

  expect(await testedPainter.findHeadBoxes(copy)).toHaveLength(6);
});

test('another seed moves the subject', async () => {
  const [first, second] = await Promise.all(
    [1, 2].map(async (seed) =>
      painter.findHeadBoxes(await painter.paintPanel(createRequest({ seed }))),
    ),
  );

  expect(first).not.toEqual(second);
});

test('a manga panel has no color', async () => {
  const image = await painter.paintPanel(createRequest({ styleId: 'manga-ink' }));

  const { channels } = await sharp(image).stats();

  expect(channels[0].mean).toBeCloseTo(channels[2].mean, 0);
});
