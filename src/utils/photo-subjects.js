import limits from '@/services/api/limits.json';

import {
  areBoxesEqual,
  containsPoint,
  createBoxAround,
  getArea,
  getCenter,
  getIntersectionOverUnion,
  getSquareSize,
} from './boxes';

// The side of a marked subject's first box, as a fraction of the photo's short side.
const MARKED_BOX_SIZE = 0.45;

const FACE_AVATAR_SCALE = 1.45;

// The server rejects an upload with more.
const MAX_BLUR_BOX_COUNT = 36;

const getShortSide = ({ width, height }) => Math.min(width, height);

export const findPhoto = (photos, photoKey) => photos.find(({ fileName }) => fileName === photoKey);

export const listPhotoSubjects = (subjects, photo) =>
  subjects.filter(({ photoKey }) => photoKey === photo.fileName);

/** The draft subject, without its key and name, that keeps `detected` unchanged. */
export const createDetectedFields = (photo, { kind, boundingBox }) => ({
  kind,
  photoKey: photo.fileName,
  boundingBox,
  detectedBox: boundingBox,
});

export const createMarkedFields = (photo, kind, point) => ({
  kind,
  photoKey: photo.fileName,
  boundingBox: createBoxAround(point, getSquareSize(photo, getShortSide(photo) * MARKED_BOX_SIZE)),
  detectedBox: null,
});

const isKeptBy = (detected, subject) => areBoxesEqual(subject.detectedBox, detected.boundingBox);

/** The detected subjects of `photo` that none of `subjects` keeps. */
export function listRemovedSubjects(photo, subjects) {
  const photoSubjects = listPhotoSubjects(subjects, photo);
  return (photo.detectedSubjects ?? []).filter(
    (detected) => !photoSubjects.some((subject) => isKeptBy(detected, subject)),
  );
}

/** The detected subject whose box `subject` still has. Undefined once the user has framed it. */
const findUnchangedDetection = (subject, photo) =>
  areBoxesEqual(subject.boundingBox, subject.detectedBox)
    ? photo.detectedSubjects.find((detected) => isKeptBy(detected, subject))
    : undefined;

/** The region that the server crops for the models. */
export const getCropBox = (subject, photo) =>
  findUnchangedDetection(subject, photo)?.cropBox ?? subject.boundingBox;

/** The square around a subject's face. */
export function getAvatarBox(subject, photo) {
  const { boundingBox } = subject;
  const isFace = findUnchangedDetection(subject, photo)?.isFace;
  const sideLength = isFace
    ? boundingBox.height * photo.height * FACE_AVATAR_SCALE
    : boundingBox.width * photo.width;
  const size = getSquareSize(photo, Math.min(sideLength, getShortSide(photo)));
  const center = getCenter(boundingBox);
  // In a tall body box the head is at the top.
  const y = isFace ? center.y : Math.min(center.y, boundingBox.y + size.height / 2);
  return createBoxAround({ x: center.x, y }, size);
}

/** Another of `subjects` that the server would refuse as a repetition of `subject`. */
export const findDuplicateSubject = (subject, subjects) =>
  subjects.find(
    (other) =>
      other.key !== subject.key &&
      other.photoKey === subject.photoKey &&
      other.kind === subject.kind &&
      getIntersectionOverUnion(other.boundingBox, subject.boundingBox) >
        limits.photo.maxSubjectOverlap,
  );

/** The `detectedBox` of `subject` for the upload. The server does not know an undetected region. */
export function getUploadDetectedBox(subject, photo) {
  const detection = photo.detectedSubjects?.find((detected) => isKeptBy(detected, subject));
  return detection?.isUndetected ? null : subject.detectedBox;
}

const containsCenter = (box, { boundingBox }) => containsPoint(box, getCenter(boundingBox));

const listUndetectedBoxes = (photo, subjects) =>
  listRemovedSubjects(photo, subjects)
    .filter(({ isUndetected }) => isUndetected)
    .map(({ blurBox }) => blurBox);

/** The boxes of the people who are marked, or moved off their detection. */
const listMarkedPersonBoxes = (photo, subjects) =>
  listPhotoSubjects(subjects, photo)
    .filter((subject) => {
      const detectedBox = getUploadDetectedBox(subject, photo);
      const hasDetection =
        detectedBox && containsPoint(subject.boundingBox, getCenter(detectedBox));
      return subject.kind === 'person' && !hasDetection;
    })
    .map(({ boundingBox }) => boundingBox);

function findCentralFace(box, faces) {
  const center = getCenter(box);
  const getDistance = (face) => {
    const { x, y } = getCenter(face.boundingBox);
    return Math.hypot(x - center.x, y - center.y);
  };
  return faces
    .filter((face) => containsCenter(box, face))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** The background faces of `photo`, except the most central one in each marked person's box. */
export function listBlurredFaces(photo, subjects) {
  const faces = photo.backgroundFaces ?? [];
  const undetectedBoxes = listUndetectedBoxes(photo, subjects);
  const keepableFaces = faces.filter(
    (face) => !undetectedBoxes.some((box) => containsCenter(box, face)),
  );
  const keptFaces = listMarkedPersonBoxes(photo, subjects).map((box) =>
    findCentralFace(box, keepableFaces),
  );
  return faces.filter((face) => !keptFaces.includes(face));
}

/** The regions of `photo` that the server blurs only if the upload lists them. */
export function listBlurBoxes(photo, subjects) {
  const personBoxes = listMarkedPersonBoxes(photo, subjects);
  const faceBoxes = listBlurredFaces(photo, subjects)
    .filter((face) => personBoxes.some((box) => containsCenter(box, face)))
    .map(({ boundingBox }) => boundingBox);
  return [...listUndetectedBoxes(photo, subjects), ...faceBoxes].slice(0, MAX_BLUR_BOX_COUNT);
}

/** The blurred and the sharp regions of `photo`, bottom to top, as the server composes them. */
export function listBlurLayers(photo, subjects) {
  const removedSubjects = [
    ...listRemovedSubjects(photo, subjects),
    ...listBlurredFaces(photo, subjects),
  ];
  if (removedSubjects.length === 0) return [];
  const keptSubjects = [...photo.detectedSubjects, ...(photo.backgroundFaces ?? [])].filter(
    (detected) => !removedSubjects.includes(detected),
  );
  const createLayer = (detected) => ({
    box: detected.boundingBox,
    isBlurred: removedSubjects.includes(detected),
  });
  const headsAndBodies = [
    ...keptSubjects.filter(({ isFace }) => !isFace).map(createLayer),
    ...removedSubjects.map(({ blurBox }) => ({ box: blurBox, isBlurred: true })),
  ];
  return [
    ...headsAndBodies.sort((first, second) => getArea(second.box) - getArea(first.box)),
    ...[...keptSubjects, ...removedSubjects].filter(({ isFace }) => isFace).map(createLayer),
  ];
}

/** The subjects of `photo` in the order in which the server stores them: left to right. */
export const listUploadSubjects = (subjects, photo) =>
  listPhotoSubjects(subjects, photo).sort(
    (first, second) => getCenter(first.boundingBox).x - getCenter(second.boundingBox).x,
  );
