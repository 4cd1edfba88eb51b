import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { PHOTO_LIMITS } from '../../src/http/api-contract.js';
import { readFixture } from '../support/photo-fixtures.js';
import { getStoredState, postDetection, useDetectingServer } from './photo-requests.js';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

const server = useDetectingServer();
const astronaut = await readFixture('astronaut.jpg');
const astronautPng = await sharp(astronaut).png().toBuffer();

/** Rewrites the size in a PNG's header. Its pixel data no longer fits, so decoding would fail. */
function replacePngSize(png, side) {
  const copy = Buffer.from(png);
  copy.writeUInt32BE(side, 16);
  copy.writeUInt32BE(side, 20);
  copy.writeUInt32BE(crc32(copy.subarray(12, 29)), 29);
  return copy;
}

describe.each(['/photos/detect', '/photos'])('POST %s', (path) => {
  async function postFile(content) {
    const user = await server.signUp();
    const { status, body } = await user.request.post(path).attach('photo', content, 'a.jpg');
    return { status, ...body.error, storedState: await getStoredState(server, user) };
  }

  test.each([
    ['HEIC', () => HEIC_HEADER],
    ['GIF', () => sharp(astronaut).resize(64).gif().toBuffer()],
    ['WEBP', () => sharp(astronaut).webp().toBuffer()],
    ['text', () => Buffer.from('<svg width="600" height="600"></svg>')],
    ['empty', () => Buffer.alloc(0)],
    ['unknown format', () => Buffer.from([0x80, 0x81, 0x82, 0x83])],
  ])('a file named a.jpg is refused by its bytes: %s', async (format, createContent) => {
    expect(await postFile(await createContent())).toMatchObject({
      status: 415,
      code: 'unsupported_format',
      message: expect.stringContaining(format),
    });
  });

  test.each([
    ['JPEG cut off in its header', astronaut.subarray(0, 30)],
    ['JPEG cut off in its pixel data', astronaut.subarray(0, astronaut.length / 2)],
    ['PNG cut off in its pixel data', astronautPng.subarray(0, astronautPng.length / 2)],
  ])('a %s is refused as corrupt and not stored', async (_, content) => {
    expect(await postFile(content)).toMatchObject({
      status: 422,
      code: 'corrupt_image',
      storedState: { rows: [], keys: [] },
    });
  });

  test('a short side of 511 px is refused with the size', async () => {
    expect(await postFile(await sharp(astronaut).resize(900, 511).toBuffer())).toMatchObject({
      status: 422,
      code: 'photo_too_small',
      message: expect.stringContaining('900 x 511'),
    });
  });

  test.each([8100, 50_000])('a header of %i px a side is refused before decoding', async (side) => {
    expect(await postFile(replacePngSize(astronautPng, side))).toMatchObject({
      status: 422,
      code: 'too_many_pixels',
    });
  });

  test('an interlaced PNG is refused above 25 megapixels', async () => {
    const interlacedPng = await sharp(astronaut).resize(8).png({ progressive: true }).toBuffer();

    expect(await postFile(replacePngSize(interlacedPng, 5001))).toMatchObject({
      status: 422,
      code: 'too_many_pixels',
      message: expect.stringContaining('25 megapixels'),
    });
  });

  test('a file over 15 MB is refused', async () => {
    expect(await postFile(Buffer.concat([astronaut], PHOTO_LIMITS.maxBytes + 1))).toMatchObject({
      status: 413,
      code: 'payload_too_large',
    });
  });

  test('a text part in place of the file is refused', async () => {
    const user = await server.signUp();

    const { body } = await user.request.post(path).field('photo', '[object Object]').expect(400);

    expect(body.error.message).toContain('must be a file');
  });
});

test('a file of exactly 15 MB is accepted', async () => {
  const paddedPhoto = Buffer.concat([astronaut], PHOTO_LIMITS.maxBytes);

  const { status } = await server.request
    .post('/photos/detect')
    .attach('photo', paddedPhoto, 'a.jpg');

  expect(status).toBe(200);
});

test('the 9248 x 6936 px of a 64 megapixel phone camera are accepted', async () => {
  const photo = await sharp(astronaut)
    .resize(9248, 6936, { fit: 'contain', kernel: 'nearest' })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  const { body } = await postDetection(server, photo).expect(200);

  expect(body.subjectCount).toBe(1);
});
