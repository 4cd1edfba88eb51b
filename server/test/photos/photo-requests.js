import sharp from 'sharp';
import { convertToPixelRegion } from '../../src/photos/box-geometry.js';
import { createSubjectDetector } from '../../src/photos/detection/subject-detector.js';
import { useTestServer } from '../support/test-server.js';

export const MAX_BLURRED_SHARPNESS = 0.5;
export const MIN_INTACT_SHARPNESS = 1.5;

export const keepSubject = ({ kind, boundingBox }) => ({
  kind,
  boundingBox,
  detectedBox: boundingBox,
});

export function useDetectingServer() {
  return useTestServer(() => ({
    services: { subjectDetector: createSubjectDetector({ threadCount: 2 }) },
  }));
}

export function postDetection(client, photo) {
  return client.request.post('/photos/detect').attach('photo', photo, 'a.jpg');
}

export function postPhoto(user, photo, subjects) {
  const upload = user.request.post('/photos').attach('photo', photo, 'a.jpg');
  return subjects ? upload.field('subjects', JSON.stringify(subjects)) : upload;
}

/** Returns the user's photo rows and stored files. */
export async function getStoredState(server, user) {
  const keys = await server.listStoredKeys();
  return {
    rows: await server.context.database('photos').where({ userId: user.id }),
    keys: keys.filter((key) => key.includes(user.id)),
  };
}

export async function readStoredImage(server, photo, fileName) {
  const keys = await server.listStoredKeys();
  return server.context.storage.readFile(
    keys.find((key) => key.endsWith(`${photo.id}/${fileName}`)),
  );
}

/** Returns sharp's estimate of the sharpness inside `box`: near 0 for a blurred region. */
export async function measureSharpness(image, box) {
  const region = convertToPixelRegion(box, await sharp(image).metadata());
  const patch = await sharp(image).extract(region).png().toBuffer();
  return (await sharp(patch).stats()).sharpness;
}

export async function measureReferenceSharpness(server, photo, { boundingBox }) {
  return measureSharpness(await readStoredImage(server, photo, 'reference.jpg'), boundingBox);
}
