import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getIntersectionOverUnion } from '../../src/photos/box-geometry.js';
import { loadSubjectReferences } from '../../src/photos/subject-references.js';
import { createPersonAndPetPhoto, readFixture } from '../support/photo-fixtures.js';
import {
  getStoredState,
  postPhoto,
  readStoredImage,
  useDetectingServer,
} from './photo-requests.js';

const server = useDetectingServer();
const astronaut = await readFixture('astronaut.jpg');

test('an upload prepares a crop and a description of each subject, in order', async () => {
  const user = await server.signUp();

  const photo = await user.uploadPhoto(await createPersonAndPetPhoto());

  const subjectIds = photo.subjects.map(({ id }) => id);
  const [person, pet] = await loadSubjectReferences(server.context, subjectIds);
  expect([person, pet]).toMatchObject([
    { kind: 'person', noun: 'person', description: 'tall person with brown hair' },
    { kind: 'pet', noun: 'pet', description: 'short pet with brown fur' },
  ]);
  expect(pet.photo).toBe(person.photo);
  expect(server.listModelRequests('photo')[0].images).toEqual([person.crop, pet.crop, pet.photo]);
});

test('a 4000 x 3000 JPEG with orientation 6 is stored upright, with matching boxes', async () => {
  const user = await server.signUp();
  const upright = await sharp(astronaut).resize(3000, 4000).toBuffer();
  const sideways = await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).toBuffer();

  const [photo, expectedPhoto] = [
    await user.uploadPhoto(sideways),
    await user.uploadPhoto(upright),
  ];

  const { rows } = await getStoredState(server, user);
  expect(rows.find(({ id }) => id === photo.id)).toMatchObject({ width: 1536, height: 2048 });
  const metadata = await sharp(await readStoredImage(server, photo, 'reference.jpg')).metadata();
  expect(metadata).toMatchObject({ width: 768, height: 1024 });
  const [box, expectedBox] = [photo, expectedPhoto].map(({ subjects }) => subjects[0].boundingBox);
  expect(getIntersectionOverUnion(box, expectedBox)).toBeGreaterThan(0.9);
});

test('transparent corners of a PNG are stored white', async () => {
  const user = await server.signUp();
  const circle = Buffer.from(
    '<svg width="768" height="768"><circle cx="384" cy="384" r="384"/></svg>',
  );
  const png = await sharp(astronaut)
    .composite([{ input: circle, blend: 'dest-in' }])
    .png()
    .toBuffer();

  const photo = await user.uploadPhoto(png);

  const pixels = await sharp(await readStoredImage(server, photo, 'reference.jpg'))
    .raw()
    .toBuffer();
  expect([...pixels.subarray(0, 3), ...pixels.subarray(-3)]).toEqual(Array(6).fill(255));
});

test('GPS coordinates reach neither the storage nor the model', async () => {
  const user = await server.signUp();
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
  const taggedPhoto = await sharp(astronaut).withExif({ IFD3: gpsTags }).toBuffer();

  await user.uploadPhoto(taggedPhoto);

  const { keys } = await getStoredState(server, user);
  const storedImages = await Promise.all(keys.map((key) => server.context.storage.readFile(key)));
  const images = [taggedPhoto, ...storedImages, ...server.listModelRequests('photo')[0].images];
  const metadata = await Promise.all(images.map((image) => sharp(image).metadata()));
  expect(metadata.map(({ exif }) => Boolean(exif))).toEqual([true, ...Array(4).fill(false)]);
});

test('a photo with no subject is refused before the model sees it', async () => {
  const user = await server.signUp();

  const { body } = await postPhoto(user, await readFixture('coffee.jpg')).expect(422);

  expect(body.error.code).toBe('no_subject');
  expect(server.fakeModels.requests).toEqual([]);
});

test.each(['unsafe', 'refuse'])('the verdict "%s" gives 422 and stores nothing', async (action) => {
  const user = await server.signUp();
  server.fakeModels.addRule({ task: 'photo', action });

  const { body } = await postPhoto(user, astronaut).expect(422);

  expect(body.error).toEqual({ code: 'unsafe', message: "This story can't be drawn" });
  expect(await getStoredState(server, user)).toEqual({ rows: [], keys: [] });
});
