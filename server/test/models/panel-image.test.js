import sharp from 'sharp';
import { expect, test } from 'vitest';
import { preparePanelImage } from '../../src/models/draw-panel.js';
import { readFixture } from '../support/photo-fixtures.js';
import { createImage, drawShapes, PANEL_IMAGE } from './prompt-fixtures.js';

const SIZE = { width: 456, height: 600 };
const NOISE = { type: 'gaussian', mean: 6, sigma: 4 };
const photo = await readFixture('astronaut.jpg');
const crop = await readFixture('cat.jpg');

async function prepareImage(pipeline, subject = { photo, crop }) {
  const rawImage = await pipeline.png({ compressionLevel: 0 }).toBuffer();
  return preparePanelImage(rawImage, { aspectRatio: 0.76, subjects: [subject] });
}

test.each([
  ['black', createImage('#000000', SIZE), 'blank'],
  ['white', createImage('#ffffff', SIZE), 'blank'],
  ['one color', createImage('#3366cc', SIZE), 'blank'],
  ['transparent', createImage('#000000', SIZE).ensureAlpha(0), 'blank'],
  ['black with noise', sharp({ create: { ...SIZE, channels: 3, noise: NOISE } }), 'blank'],
  [
    'black with one dot',
    drawShapes('#000', '<circle cx="50" cy="50" r="2" fill="#fff"/>'),
    'blank',
  ],
  ['64 x 64', sharp(PANEL_IMAGE).resize(64, 64), 'usable pixels'],
  ['the photo', sharp(photo), 'unchanged'],
  ['the photo, stretched', sharp(photo).resize({ ...SIZE, fit: 'fill' }), 'unchanged'],
  ['the photo, cropped and blurred', sharp(photo).resize(SIZE).blur(2), 'unchanged'],
  ['the crop', sharp(crop), 'unchanged'],
])('an image that is %s is rejected', async (_, pipeline, reason) => {
  await expect(prepareImage(pipeline)).rejects.toMatchObject({
    name: 'ModelResponseError',
    message: expect.stringContaining(reason),
  });
});

const STICK_FIGURE =
  '<g fill="none" stroke="#000" stroke-width=".2"><circle cx="50" cy="50" r="6"/><path d="M50 56v16l-6 12m6-12l6 12M42 62h16"/></g>';

test.each([
  ['a dark night scene', sharp(await readFixture('coffee.jpg')).linear(0.1, 0)],
  ['a sparse ink drawing', drawShapes('#fff', STICK_FIGURE, 1024).greyscale()],
  ['another picture', sharp(PANEL_IMAGE)],
])('%s is accepted', async (_, pipeline) => {
  expect(await prepareImage(pipeline)).toBeInstanceOf(Buffer);
});

test('a dark scene is not rejected as a copy of a dark photo', async () => {
  const darkPhoto = await sharp(photo).linear(0.1, 0).toBuffer();

  const image = await prepareImage(sharp(crop).linear(0.15, 0), {
    photo: darkPhoto,
    crop: darkPhoto,
  });

  expect(image).toBeInstanceOf(Buffer);
});
