import sharp from 'sharp';
import { expect, test } from 'vitest';
import { containsCenter, getContainment } from '../../src/photos/box-geometry.js';
import {
  createSubjectDetector,
  MAX_PENDING_PHOTOS_PER_THREAD_PAIR,
} from '../../src/photos/detection/subject-detector.js';
import {
  createGroupPhoto,
  createPersonAndPetPhoto,
  readFixture,
} from '../support/photo-fixtures.js';
import { postDetection, useDetectingServer } from './photo-requests.js';

const ASTRONAUT_NOSE = { x: 0.44, y: 0.25, width: 0, height: 0 };
// The heads of drawn-couple.jpg, from ear to ear and from inside the hair to the chin.
const DRAWN_HEAD_BOXES = [
  { x: 0.17, y: 0.17, width: 0.27, height: 0.33 },
  { x: 0.56, y: 0.19, width: 0.29, height: 0.33 },
];

const server = useDetectingServer();
const astronaut = await readFixture('astronaut.jpg');
const drawing = await readFixture('drawn-couple.jpg');

const listKinds = ({ subjects }) => subjects.map(({ kind }) => kind);

test('a portrait gives one person, with a box on the face', async () => {
  const { body } = await postDetection(server, astronaut).expect(200);

  expect(listKinds(body)).toEqual(['person']);
  expect(containsCenter(body.subjects[0].boundingBox, ASTRONAUT_NOSE)).toBe(true);
  expect(body.subjects[0].boundingBox.height).toBeLessThan(0.3);
  expect(body.subjects[0].isFace).toBe(true);
});

test('a photo of one pet gives one pet and no person', async () => {
  const { body } = await postDetection(server, await readFixture('cat.jpg')).expect(200);

  expect(body).toMatchObject({ subjectCount: 1, subjects: [{ kind: 'pet', isFace: false }] });
});

test('subjects are listed from left to right', async () => {
  const mirroredPhoto = await sharp(await createPersonAndPetPhoto())
    .flop()
    .toBuffer();

  const { body } = await postDetection(server, mirroredPhoto).expect(200);

  expect(listKinds(body)).toEqual(['pet', 'person']);
});

test('six people are accepted', async () => {
  const { body } = await postDetection(server, await createGroupPhoto(6)).expect(200);

  expect(body.subjectCount).toBe(6);
});

test.each([7, 8])('%i people are refused as too many', async (personCount) => {
  const { body } = await postDetection(server, await createGroupPhoto(personCount)).expect(422);

  expect(body.error).toEqual({
    code: 'too_many_subjects',
    message: 'Use a photo with up to 6 people or pets',
  });
});

test('a photo with no person or pet is refused', async () => {
  const { body } = await postDetection(server, await readFixture('coffee.jpg')).expect(422);

  expect(body.error).toEqual({
    code: 'no_subject',
    message: "We couldn't find anyone in this photo",
  });
});

test.each([
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['grayscale JPEG', (image) => image.toColourspace('b-w').jpeg()],
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['16-bit PNG with alpha', (image) => image.ensureAlpha().toColourspace('rgb16').png()],
  ['palette PNG', (image) => image.png({ palette: true, effort: 1 })],
])('a portrait saved as a %s gives one person', async (_, encodeImage) => {
  const photo = await encodeImage(sharp(astronaut)).toBuffer();

  const { body } = await postDetection(server, photo).expect(200);

  expect(listKinds(body)).toEqual(['person']);
});

test('detection stores nothing and calls no model', async () => {
  await postDetection(server, astronaut).expect(200);

  expect(await server.listStoredKeys()).toEqual([]);
  expect(await server.context.database('photos')).toEqual([]);
  expect(server.fakeModels.requests).toEqual([]);
});

test('a full queue refuses one more photo, but finishes the queued ones and a panel', async () => {
  const { subjectDetector } = server.context;
  const queuedDetections = Array.from({ length: MAX_PENDING_PHOTOS_PER_THREAD_PAIR }, () =>
    subjectDetector.detectSubjects(astronaut),
  );

  const overflow = subjectDetector.detectSubjects(astronaut);
  const drawnFaces = subjectDetector.detectDrawnFaces(drawing);

  await expect(overflow).rejects.toMatchObject({ status: 503, code: 'server_busy' });
  expect(await drawnFaces).toHaveLength(2);
  expect((await Promise.all(queuedDetections)).flat()).toHaveLength(queuedDetections.length);
});

test("a worker's detector finds whole heads in a drawing", async ({ onTestFinished }) => {
  const detector = createSubjectDetector({ threadCount: 2, acceptsPhotos: false });
  onTestFinished(() => detector.stopThreads());
  await detector.waitUntilReady();

  const boxes = await detector.detectDrawnFaces(drawing);

  const containments = boxes
    .toSorted((first, second) => first.x - second.x)
    .map((box, index) => getContainment(DRAWN_HEAD_BOXES[index], box));
  expect(containments).toEqual([expect.closeTo(1), expect.closeTo(1)]);
});
