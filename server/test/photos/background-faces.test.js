import { once } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { FULL_BOX, sortLeftToRight } from '../../src/photos/box-geometry.js';
import { readFixture } from '../support/photo-fixtures.js';
import {
  keepSubject,
  MAX_BLURRED_SHARPNESS,
  measureReferenceSharpness,
  MIN_INTACT_SHARPNESS,
  postDetection,
  postPhoto,
  useDetectingServer,
} from './photo-requests.js';

const server = useDetectingServer();
const streetPhoto = await createStreetPhoto();

/** Returns a JPEG with one person in its left half, and two much smaller ones in its right half. */
async function createStreetPhoto() {
  const astronaut = await readFixture('astronaut.jpg');
  const head = await sharp(astronaut)
    .resize(1024)
    .extract({ left: 200, top: 0, width: 512, height: 640 })
    .toBuffer();
  const smallPerson = await sharp(astronaut).resize(256).toBuffer();
  return sharp({ create: { width: 1024, height: 640, channels: 3, background: 'gray' } })
    .composite([
      { input: head, left: 0, top: 0 },
      { input: smallPerson, left: 512, top: 100 },
      { input: smallPerson, left: 768, top: 100 },
    ])
    .jpeg({ quality: 90 })
    .toBuffer();
}

const detectPeople = once(async () => {
  const { body } = await postDetection(server, streetPhoto).expect(200);
  const [firstFace, secondFace] = sortLeftToRight(body.backgroundFaces);
  return { detection: body, person: body.subjects[0], firstFace, secondFace };
});

const addSubject = (kind, boundingBox) => ({ kind, boundingBox, detectedBox: null });

async function uploadStreetPhoto(subjects, blurBoxes = []) {
  const upload = postPhoto(await server.signUp(), streetPhoto, subjects);
  return (await upload.field('blurBoxes', JSON.stringify(blurBoxes)).expect(201)).body;
}

async function expectBlurred(photo, face) {
  expect(await measureReferenceSharpness(server, photo, face)).toBeLessThan(MAX_BLURRED_SHARPNESS);
}

async function expectSharp(photo, face) {
  expect(await measureReferenceSharpness(server, photo, face)).toBeGreaterThan(
    MIN_INTACT_SHARPNESS,
  );
}

test('detection lists background faces apart from the subjects', async () => {
  const { detection } = await detectPeople();

  const face = { isFace: true, blurBox: expect.any(Object) };
  expect(detection).toMatchObject({ subjectCount: 1, backgroundFaces: [face, face] });
});

test('an upload without corrections blurs the background faces', async () => {
  const { firstFace, secondFace } = await detectPeople();

  const photo = await uploadStreetPhoto();

  await expectBlurred(photo, firstFace);
  await expectBlurred(photo, secondFace);
});

describe('the box of an added person that holds two background faces', () => {
  const BOX = { x: 0.5, y: 0, width: 0.5, height: 1 };

  test('keeps both', async () => {
    const { firstFace, secondFace } = await detectPeople();

    const photo = await uploadStreetPhoto([addSubject('person', BOX)]);

    await expectSharp(photo, firstFace);
    await expectSharp(photo, secondFace);
  });

  test('keeps only the one that is not in blurBoxes', async () => {
    const { firstFace, secondFace } = await detectPeople();

    const photo = await uploadStreetPhoto([addSubject('person', BOX)], [secondFace.boundingBox]);

    await expectSharp(photo, firstFace);
    await expectBlurred(photo, secondFace);
  });
});

test('a person whose box is moved onto a background face keeps that face', async () => {
  const { person, firstFace } = await detectPeople();

  const photo = await uploadStreetPhoto([
    { ...keepSubject(person), boundingBox: firstFace.blurBox },
  ]);

  await expectSharp(photo, firstFace);
});

test('a person whose box is enlarged keeps no background face', async () => {
  const { person, firstFace } = await detectPeople();

  const photo = await uploadStreetPhoto([{ ...keepSubject(person), boundingBox: FULL_BOX }]);

  await expectBlurred(photo, firstFace);
});

test('an added pet keeps no background face', async () => {
  const { firstFace } = await detectPeople();

  const photo = await uploadStreetPhoto([addSubject('pet', firstFace.blurBox)]);

  await expectBlurred(photo, firstFace);
});

test('an added person does not uncover a removed face', async () => {
  const { person } = await detectPeople();

  const photo = await uploadStreetPhoto([addSubject('person', FULL_BOX)]);

  await expectBlurred(photo, person);
});

test('blurBoxes blurs a region in which nobody is detected', async () => {
  const boundingBox = { x: 0.55, y: 0.4, width: 0.15, height: 0.15 };

  const photo = await uploadStreetPhoto(undefined, [boundingBox]);

  await expectBlurred(photo, { boundingBox });
});
