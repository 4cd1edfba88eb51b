import { mean, once } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { convertToPixelRegion, expandBox, FULL_BOX } from '../../src/photos/box-geometry.js';
import { createGroupPhoto, readFixture } from '../support/photo-fixtures.js';
import {
  keepSubject,
  MAX_BLURRED_SHARPNESS,
  measureReferenceSharpness,
  measureSharpness,
  MIN_INTACT_SHARPNESS,
  postDetection,
  postPhoto,
  readStoredImage,
  useDetectingServer,
} from './photo-requests.js';

const MAX_JPEG_ERROR = 5;
const ADDED_PET = { kind: 'pet', boundingBox: { x: 0, y: 0.6, width: 0.2, height: 0.3 } };

const server = useDetectingServer();
const couple = await createGroupPhoto(2);

const detectCouple = once(
  async () => (await postDetection(server, couple).expect(200)).body.subjects,
);

async function uploadCouple(subjects) {
  const user = await server.signUp();
  return user.uploadPhoto(couple, subjects);
}

/** Returns the mean difference, 0 to 255, between `crop` and the couple's region at `box`. */
async function measureDifferenceFromRegion(crop, box) {
  const region = convertToPixelRegion(box, await sharp(couple).metadata());
  const { data: pixels, info } = await sharp(crop).raw().toBuffer({ resolveWithObject: true });
  const expectedPixels = await sharp(couple)
    .extract(region)
    .resize(info.width, info.height, { fit: 'fill' })
    .raw()
    .toBuffer();
  return mean(Array.from(pixels, (value, index) => Math.abs(value - expectedPixels[index])));
}

test('an added subject is stored in left-to-right order', async () => {
  const people = await detectCouple();

  const photo = await uploadCouple([...people, ADDED_PET]);

  expect(photo).toMatchObject({
    subjectCount: 3,
    subjects: [
      { ...ADDED_PET, isFace: false },
      ...people.map(({ kind, boundingBox }) => ({ kind, boundingBox, isFace: true })),
    ],
  });
});

test('a subject can be added to a photo in which none was detected', async () => {
  const user = await server.signUp();

  const photo = await user.uploadPhoto(await readFixture('coffee.jpg'), [ADDED_PET]);

  expect(photo.subjects).toEqual([{ ...ADDED_PET, id: expect.any(String), isFace: false }]);
});

test('a removed face is blurred and the kept face stays sharp', async () => {
  const [kept, removed] = await detectCouple();

  const photo = await uploadCouple([kept]);

  expect(await measureReferenceSharpness(server, photo, removed)).toBeLessThan(
    MAX_BLURRED_SHARPNESS,
  );
  expect(await measureReferenceSharpness(server, photo, kept)).toBeGreaterThan(
    MIN_INTACT_SHARPNESS,
  );
});

test("a removed face is blurred inside another subject's crop", async () => {
  const [kept, removed] = await detectCouple();

  const photo = await uploadCouple([kept, { kind: 'pet', boundingBox: FULL_BOX }]);

  const petCrop = await readStoredImage(server, photo, 'subject-1.jpg');
  expect(await measureSharpness(petCrop, removed.boundingBox)).toBeLessThan(MAX_BLURRED_SHARPNESS);
});

test('a removed face stays blurred under an added pet', async () => {
  const [kept, removed] = await detectCouple();
  const boundingBox = expandBox(removed.boundingBox, { horizontal: 0.05, top: 0.05, bottom: 0 });

  const photo = await uploadCouple([kept, { kind: 'pet', boundingBox }]);

  expect(await measureReferenceSharpness(server, photo, removed)).toBeLessThan(
    MAX_BLURRED_SHARPNESS,
  );
});

test('a subject whose kind was switched stays sharp', async () => {
  const [first, second] = await detectCouple();

  const photo = await uploadCouple([first, { kind: 'pet', boundingBox: second.boundingBox }]);

  expect(photo.subjects[1].kind).toBe('pet');
  expect(await measureReferenceSharpness(server, photo, second)).toBeGreaterThan(
    MIN_INTACT_SHARPNESS,
  );
});

test('a subject whose box was enlarged stays sharp', async () => {
  const [first, second] = await detectCouple();
  const boundingBox = expandBox(second.boundingBox, { horizontal: 1, top: 0.4, bottom: 2 });

  const photo = await uploadCouple([first, { ...keepSubject(second), kind: 'pet', boundingBox }]);

  expect(await measureReferenceSharpness(server, photo, second)).toBeGreaterThan(
    MIN_INTACT_SHARPNESS,
  );
});

test("a box from an earlier release's detector, narrower and taller, keeps its face", async () => {
  const [first, second] = await detectCouple();
  const boundingBox = expandBox(second.boundingBox, { horizontal: -0.1, top: 0.4, bottom: 0 });

  const photo = await uploadCouple([first, { kind: 'person', boundingBox }]);

  expect(await measureReferenceSharpness(server, photo, second)).toBeGreaterThan(
    MIN_INTACT_SHARPNESS,
  );
});

test('an unedited subject is cropped to the cropBox of its detection', async () => {
  const [person] = await detectCouple();

  const photo = await uploadCouple([keepSubject(person), { ...ADDED_PET, detectedBox: null }]);

  const crop = await readStoredImage(server, photo, 'subject-1.jpg');
  expect(await measureDifferenceFromRegion(crop, person.cropBox)).toBeLessThan(MAX_JPEG_ERROR);
});

test('an added subject is cropped to exactly its box', async () => {
  const people = await detectCouple();

  const photo = await uploadCouple([...people, { ...ADDED_PET, detectedBox: null }]);

  const crop = await readStoredImage(server, photo, 'subject-0.jpg');
  expect(await measureDifferenceFromRegion(crop, ADDED_PET.boundingBox)).toBeLessThan(
    MAX_JPEG_ERROR,
  );
});

test('a resized subject is cropped to exactly its box', async () => {
  const [first, second] = await detectCouple();
  const boundingBox = { x: 0.05, y: 0.1, width: 0.3, height: 0.7 };

  const photo = await uploadCouple([{ ...keepSubject(first), boundingBox }, second]);

  const crop = await readStoredImage(server, photo, 'subject-0.jpg');
  expect(await measureDifferenceFromRegion(crop, boundingBox)).toBeLessThan(MAX_JPEG_ERROR);
});

test('a pet that was added twice at one position is refused, naming both', async () => {
  const user = await server.signUp();
  const shiftedPet = { kind: 'pet', boundingBox: { ...ADDED_PET.boundingBox, x: 0.01 } };

  const { body } = await postPhoto(user, couple, [ADDED_PET, shiftedPet]).expect(400);

  expect(body.error.message).toBe('subjects/1: Repeats the kind and position of subjects/0');
});

test('a box thinner than a pixel still gives a crop', async () => {
  const boundingBox = { x: 0.5, y: 0, width: 1e-6, height: 1 };

  const photo = await uploadCouple([{ kind: 'pet', boundingBox }]);

  const crop = await readStoredImage(server, photo, 'subject-0.jpg');
  expect(await sharp(crop).metadata()).toMatchObject({ format: 'jpeg', height: 512 });
});

test('a photo with too many people is refused even if corrections remove them', async () => {
  const user = await server.signUp();

  const { body } = await postPhoto(user, await createGroupPhoto(8), [ADDED_PET]).expect(422);

  expect(body.error.code).toBe('too_many_subjects');
});

test.each([
  [0, 'no_subject'],
  [7, 'too_many_subjects'],
])('a list of %i subjects is refused with %s', async (subjectCount, code) => {
  const user = await server.signUp();

  const { body } = await postPhoto(user, couple, Array(subjectCount).fill(ADDED_PET)).expect(422);

  expect(body.error.code).toBe(code);
});

const stringifyBox = (fields) =>
  JSON.stringify([{ kind: 'pet', boundingBox: { ...FULL_BOX, ...fields } }]);

test.each([
  ['invalid JSON', '[{', 'subjects: Expected a JSON array'],
  ['an unknown kind', JSON.stringify([{ ...ADDED_PET, kind: 'car' }]), 'subjects/0/kind'],
  ['an empty box', stringifyBox({ width: 0 }), 'subjects/0/boundingBox/width'],
  ['a box beyond the photo', stringifyBox({ x: 0.5 }), 'extends beyond the photo'],
])('corrections with %s are refused with the cause', async (_, subjectsJson, cause) => {
  const user = await server.signUp();

  const { body } = await postPhoto(user, couple).field('subjects', subjectsJson).expect(400);

  expect(body.error.message).toContain(cause);
});
