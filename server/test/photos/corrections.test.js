import sharp from 'sharp';
import { expect, test } from 'vitest';
import { expandBox } from '../../src/photos/box-geometry.js';
import { createGroupPhoto, readFixture } from '../support/photo-fixtures.js';
import {
  measureSharpness,
  postDetection,
  postPhoto,
  readStoredImage,
  useDetectingServer,
} from './photo-requests.js';

const MAX_BLURRED_SHARPNESS = 0.5;
const MIN_INTACT_SHARPNESS = 1.5;
const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };
const ADDED_PET = { kind: 'pet', boundingBox: { x: 0, y: 0.6, width: 0.2, height: 0.3 } };

const server = useDetectingServer();
const couple = await createGroupPhoto(2);

async function detectCouple() {
  return (await postDetection(server, couple).expect(200)).body.subjects;
}

async function uploadCouple(subjects) {
  const user = await server.signUp();
  return user.uploadPhoto(couple, subjects);
}

async function measureReferenceSharpness(photo, { boundingBox }) {
  return measureSharpness(await readStoredImage(server, photo, 'reference.jpg'), boundingBox);
}

test('an added subject is stored in left-to-right order', async () => {
  const people = await detectCouple();

  const photo = await uploadCouple([...people, ADDED_PET]);

  expect(photo).toMatchObject({ subjectCount: 3, subjects: [ADDED_PET, ...people] });
});

test('a subject can be added to a photo in which none was detected', async () => {
  const user = await server.signUp();

  const photo = await user.uploadPhoto(await readFixture('coffee.jpg'), [ADDED_PET]);

  expect(photo.subjects).toEqual([ADDED_PET]);
});

test('a removed face is blurred and the kept face stays sharp', async () => {
  const [kept, removed] = await detectCouple();

  const photo = await uploadCouple([kept]);

  expect(await measureReferenceSharpness(photo, removed)).toBeLessThan(MAX_BLURRED_SHARPNESS);
  expect(await measureReferenceSharpness(photo, kept)).toBeGreaterThan(MIN_INTACT_SHARPNESS);
});

test("a removed face is blurred inside another subject's crop", async () => {
  const [kept, removed] = await detectCouple();

  const photo = await uploadCouple([kept, { kind: 'pet', boundingBox: WHOLE_PHOTO }]);

  const petCrop = await readStoredImage(server, photo, 'subject-1.jpg');
  expect(await measureSharpness(petCrop, removed.boundingBox)).toBeLessThan(MAX_BLURRED_SHARPNESS);
});

test('a person who was removed and added again as a pet stays sharp', async () => {
  const [first, second] = await detectCouple();
  const boundingBox = expandBox(second.boundingBox, { horizontal: 1, top: 0.4, bottom: 0.4 });

  const photo = await uploadCouple([first, { kind: 'pet', boundingBox }]);

  expect(await measureReferenceSharpness(photo, second)).toBeGreaterThan(MIN_INTACT_SHARPNESS);
});

test('a box thinner than a pixel still gives a crop', async () => {
  const boundingBox = { x: 0.5, y: 0, width: 1e-6, height: 1 };

  const photo = await uploadCouple([{ kind: 'pet', boundingBox }]);

  const crop = await readStoredImage(server, photo, 'subject-0.jpg');
  expect(await sharp(crop).metadata()).toMatchObject({ format: 'jpeg', height: 512 });
});

test('removing subjects does not rescue a photo of too many people', async () => {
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
  JSON.stringify([{ kind: 'pet', boundingBox: { ...WHOLE_PHOTO, ...fields } }]);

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
