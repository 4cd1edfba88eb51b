import { once } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { expandBox, FULL_BOX } from '../../src/photos/box-geometry.js';
import { loadSubjectReferences } from '../../src/photos/subject-references.js';
import { createGroupPhoto } from '../support/photo-fixtures.js';
import {
  keepSubject,
  MAX_BLURRED_SHARPNESS,
  measureSharpness,
  MIN_INTACT_SHARPNESS,
  postDetection,
  readStoredImage,
  useDetectingServer,
} from './photo-requests.js';

const CROP_CENTER_BOX = { x: 0.3, y: 0.2, width: 0.4, height: 0.4 };

const server = useDetectingServer();
const couple = await createGroupPhoto(2);

const detectCouple = once(async () => (await postDetection(server, couple)).body.subjects);

async function uploadCouple(subjects) {
  const user = await server.signUp();
  const photo = await user.uploadPhoto(couple, subjects);
  return { user, photo, subjectIds: photo.subjects.map(({ id }) => id) };
}

/** The first person's crop is the whole photo, so it shows the second person too. */
async function uploadOverlappingCouple() {
  const [first, second] = await detectCouple();
  return uploadCouple([{ ...keepSubject(first), boundingBox: FULL_BOX }, keepSubject(second)]);
}

async function listVisibleFaces(image) {
  const faces = await detectCouple();
  const values = await Promise.all(faces.map((face) => measureSharpness(image, face.boundingBox)));
  return values.map((sharpness) => {
    if (sharpness < MAX_BLURRED_SHARPNESS) return 'blurred';
    return sharpness > MIN_INTACT_SHARPNESS ? 'sharp' : sharpness;
  });
}

test('panel and review requests blur a subject who is not in the comic', async () => {
  const { user, subjectIds } = await uploadOverlappingCouple();

  await user.renderComic({ subjectIds: [subjectIds[0]] });

  const [crop, photo] = server.listModelRequests('image')[0].images;
  const [reviewCrop] = server.listModelRequests('review')[0].images;
  expect(await listVisibleFaces(photo)).toEqual(['sharp', 'blurred']);
  expect(await listVisibleFaces(crop)).toEqual(['sharp', 'blurred']);
  expect(reviewCrop).toEqual(crop);
});

test("a chosen face stays sharp inside an omitted subject's box", async () => {
  const { subjectIds } = await uploadOverlappingCouple();

  const [{ photo }] = await loadSubjectReferences(server.context, [subjectIds[1]]);

  expect(await listVisibleFaces(photo)).toEqual(['blurred', 'sharp']);
});

test("a chosen subject's hair stays sharp inside an omitted subject's box", async () => {
  const { subjectIds } = await uploadOverlappingCouple();
  const [, { blurBox, boundingBox }] = await detectCouple();
  const hairBox = { ...blurBox, height: 0.9 * (boundingBox.y - blurBox.y) };

  const [{ photo }] = await loadSubjectReferences(server.context, [subjectIds[1]]);

  expect(await measureSharpness(photo, hairBox)).toBeGreaterThan(MIN_INTACT_SHARPNESS);
});

test("an omitted face is blurred inside a chosen pet's box", async () => {
  const [first, second] = await detectCouple();
  const boundingBox = expandBox(second.boundingBox, { horizontal: 0.1, top: 0, bottom: 0 });
  const { photo: stored } = await uploadCouple([
    first,
    second,
    { kind: 'pet', boundingBox, detectedBox: null },
  ]);
  const pet = stored.subjects.find(({ kind }) => kind === 'pet');

  const [{ photo }] = await loadSubjectReferences(server.context, [pet.id]);

  expect(await listVisibleFaces(photo)).toEqual(['blurred', 'blurred']);
});

test('after two boxes are swapped, the face in the chosen box stays sharp', async () => {
  const [first, second] = await detectCouple();
  const { subjectIds } = await uploadCouple([
    { ...keepSubject(first), boundingBox: second.cropBox },
    { ...keepSubject(second), boundingBox: first.cropBox },
  ]);

  const [{ photo }] = await loadSubjectReferences(server.context, [subjectIds[0]]);

  expect(await listVisibleFaces(photo)).toEqual(['sharp', 'blurred']);
});

describe('a face that a box was moved away from', () => {
  const CORNER_BOX = { x: 0.8, y: 0.8, width: 0.2, height: 0.2 };

  test('stays sharp for a person who is added over it', async () => {
    const [first] = await detectCouple();
    const { subjectIds } = await uploadCouple([
      { ...keepSubject(first), boundingBox: CORNER_BOX },
      { kind: 'person', boundingBox: first.cropBox, detectedBox: null },
    ]);

    const [{ photo }] = await loadSubjectReferences(server.context, [subjectIds[0]]);

    expect((await listVisibleFaces(photo))[0]).toBe('sharp');
  });

  test('is otherwise blurred when its subject is omitted', async () => {
    const [first, second] = await detectCouple();
    const { subjectIds } = await uploadCouple([
      keepSubject(first),
      { ...keepSubject(second), boundingBox: CORNER_BOX },
    ]);

    const [{ photo }] = await loadSubjectReferences(server.context, [subjectIds[0]]);

    expect(await listVisibleFaces(photo)).toEqual(['sharp', 'blurred']);
  });
});

test('with every subject chosen, the stored files are passed on unchanged', async () => {
  const { photo, subjectIds } = await uploadOverlappingCouple();

  const [reference] = await loadSubjectReferences(server.context, subjectIds);

  expect(reference.photo.equals(await readStoredImage(server, photo, 'reference.jpg'))).toBe(true);
  expect(reference.crop.equals(await readStoredImage(server, photo, 'subject-0.jpg'))).toBe(true);
});

test('a crop that shows no omitted subject is passed on unchanged', async () => {
  const { photo, subjectIds } = await uploadCouple();

  const [{ crop }] = await loadSubjectReferences(server.context, [subjectIds[0]]);

  expect(crop.equals(await readStoredImage(server, photo, 'subject-0.jpg'))).toBe(true);
});

test('a crop that was stored without a cropBox does not show an omitted subject', async () => {
  const { photo, subjectIds } = await uploadOverlappingCouple();
  await server.context.database('subjects').where({ photoId: photo.id }).update({ cropBox: null });

  const [{ crop }] = await loadSubjectReferences(server.context, [subjectIds[0]]);

  expect((await listVisibleFaces(crop))[1]).toBe('blurred');
});

describe('a photo stored by an earlier release', () => {
  /** Both faces are sharp in the files. The second row is a pet whose box holds a face. */
  async function storePetOverFace({ hasHeadBox }) {
    const { photo, subjectIds } = await uploadCouple();
    const selectRows = () => server.context.database('subjects').where({ photoId: photo.id });
    await selectRows().update({
      cropBox: null,
      isFace: false,
      headBox: hasHeadBox ? undefined : null,
    });
    await selectRows().where({ index: 1 }).update({ kind: 'pet' });
    return { photo, subjectIds };
  }

  test('a removed face under a pet that was added in 1.0.0 is blurred', async () => {
    const { subjectIds } = await storePetOverFace({ hasHeadBox: false });

    const [, pet] = await loadSubjectReferences(server.context, subjectIds);

    expect(await listVisibleFaces(pet.photo)).toEqual(['sharp', 'blurred']);
    expect(await measureSharpness(pet.crop, CROP_CENTER_BOX)).toBeLessThan(MAX_BLURRED_SHARPNESS);
  });

  test('a detected face that was switched to a pet stays sharp', async () => {
    const { subjectIds } = await storePetOverFace({ hasHeadBox: true });

    const [, pet] = await loadSubjectReferences(server.context, subjectIds);

    expect(await listVisibleFaces(pet.photo)).toEqual(['sharp', 'sharp']);
  });

  test('blurring leaves the stored reference unchanged', async () => {
    const { photo, subjectIds } = await storePetOverFace({ hasHeadBox: false });

    await loadSubjectReferences(server.context, subjectIds);

    const reference = await readStoredImage(server, photo, 'reference.jpg');
    expect(await listVisibleFaces(reference)).toEqual(['sharp', 'sharp']);
  });

  test('a crop that is cut again from a face box includes the hair', async () => {
    const { subjectIds } = await storePetOverFace({ hasHeadBox: false });

    const [{ crop }] = await loadSubjectReferences(server.context, [subjectIds[0]]);

    const [faceBox] = await server.context.subjectDetector.detectPhotoFaces(crop, []);
    expect(faceBox.y).toBeGreaterThan(0.45 * faceBox.height);
  });

  test('a repeated upload does not blur a subject whose box an earlier detector found', async () => {
    const { user, photo, subjectIds } = await uploadCouple();
    const selectRows = () => server.context.database('subjects').where({ photoId: photo.id });
    await selectRows().update({ cropBox: null, isFace: false, headBox: null });
    await selectRows()
      .where({ index: 0 })
      .update({ box: { ...FULL_BOX, width: 0.5 } });

    await user.uploadPhoto(couple);

    const [reference] = await loadSubjectReferences(server.context, subjectIds);
    expect(await listVisibleFaces(reference.photo)).toEqual(['sharp', 'sharp']);
  });

  test('its faces are detected only once', async () => {
    const { subjectIds } = await storePetOverFace({ hasHeadBox: false });
    const detectPhotoFaces = vi.spyOn(server.context.subjectDetector, 'detectPhotoFaces');
    onTestFinished(() => detectPhotoFaces.mockRestore());

    await loadSubjectReferences(server.context, subjectIds);
    await loadSubjectReferences(server.context, subjectIds);

    expect(detectPhotoFaces).toHaveBeenCalledOnce();
  });
});
