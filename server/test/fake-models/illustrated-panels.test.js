import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { interpretPanelRequest } from '../../dev/fake-models/painting/panel-request.js';
import { formatScene } from '../../dev/fake-models/stories/scene-format.js';
import { findStyle } from '../../src/catalog/styles.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { createImage, PHOTO, SUBJECTS } from '../models/prompt-fixtures.js';
import { createModelClients } from '../support/model-clients.js';
import { readFixture } from '../support/photo-fixtures.js';

const plainFake = await startFakeModelServer();
const illustratedFake = await startFakeModelServer({ isIllustrated: true, imageDelayMs: 0 });
afterAll(() => Promise.all([plainFake.close(), illustratedFake.close()]));

function requestPanel(fake, { subjects, scene = formatScene({ setting: 'space' }), environment }) {
  return drawPanel(createModelClients(fake.url, environment).imageModel, {
    panel: { scene, shotType: 'medium', subjectIndexes: subjects.map((_, index) => index) },
    style: findStyle('realistic'),
    photo: PHOTO,
    subjects,
    aspectRatio: 1,
  });
}

/** The fraction of pixels in the bottom `rowFraction` of `image` that satisfy `isMatch`. */
async function measureColourShare(image, isMatch, rowFraction = 1) {
  const pixels = await sharp(image).resize(100, 100).raw().toBuffer();
  const rows = pixels.subarray(pixels.length * (1 - rowFraction));
  let matchCount = 0;
  for (let offset = 0; offset < rows.length; offset += 3) {
    if (isMatch(...rows.subarray(offset, offset + 3))) matchCount += 1;
  }
  return matchCount / (rows.length / 3);
}

const isOrange = (red, green, blue) => red > 150 && green < red * 0.7 && blue < red * 0.5;

test('the style, the shot type and the scene are read from the prompt', async () => {
  const scene = formatScene({ setting: 'beach', props: [null, 'crab'], effect: 'rain' });
  await requestPanel(plainFake, { subjects: SUBJECTS.slice(0, 1), scene });

  expect(await interpretPanelRequest(plainFake.requests.at(-1))).toMatchObject({
    styleId: 'realistic',
    shotType: 'medium',
    setting: 'beach',
    floatingProp: 'crab',
    effect: 'rain',
  });
});

test.each([
  [2, '3'],
  [5, '3'],
  [6, '1'],
])('%i crops are recovered at a reference limit of %s', async (subjectCount, limit) => {
  const subjects = SUBJECTS.slice(0, subjectCount);
  await requestPanel(plainFake, { subjects, environment: { IMAGE_MODEL_REFERENCE_LIMIT: limit } });

  const panel = await interpretPanelRequest(plainFake.requests.at(-1));

  const readColour = async ({ crop }) =>
    (await sharp(crop).resize(1, 1).raw().toBuffer()).map((value) => value > 127);
  expect(await Promise.all(panel.subjects.map(readColour))).toEqual(
    await Promise.all(subjects.map(readColour)),
  );
});

test("a person's orange suit is in the bottom quarter of the panel", async () => {
  const subject = {
    kind: 'person',
    description: 'adult',
    crop: await readFixture('astronaut.jpg'),
  };

  const image = await requestPanel(illustratedFake, { subjects: [subject] });

  expect(await measureColourShare(image, isOrange, 0.25)).toBeGreaterThan(0.1);
});

test('a crop in which the mask finds nobody is shown whole', async () => {
  const crop = await createImage('#f06010').jpeg().toBuffer();

  const image = await requestPanel(illustratedFake, { subjects: [{ ...SUBJECTS[0], crop }] });

  expect(await measureColourShare(image, isOrange)).toBeGreaterThan(0.25);
});

test("six subjects in a real story model's scene are painted", async () => {
  const scene = 'Subject 1 builds a sandcastle on the beach.';

  const image = await requestPanel(illustratedFake, { subjects: SUBJECTS, scene });

  expect(await sharp(image).metadata()).toMatchObject({ width: 1024, height: 1024 });
});
