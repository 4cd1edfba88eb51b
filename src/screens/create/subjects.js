import { normalizeText } from '@/utils/text';

/**
 * @typedef {import('@/services/api/schema').components['schemas']['Subject']} Subject
 * @typedef {Subject & { id: string, name: string, isManual: boolean, isRemoved: boolean }} DraftSubject
 */

// The side of an added subject's box, as a fraction of the photo's short side.
const MANUAL_BOX_SIZE = 0.28;

const FACE_CROP_SCALE = 1.45;

const clampOffset = (value, max) => Math.min(Math.max(value, 0), max);

const getCenterX = ({ boundingBox }) => boundingBox.x + boundingBox.width / 2;

export const createDetectedSubjects = (subjects) =>
  subjects.map(({ kind, boundingBox, isFace }, index) => ({
    id: `detected${index}`,
    kind,
    boundingBox,
    isFace,
    name: '',
    isManual: false,
    isRemoved: false,
  }));

export const listKeptSubjects = (subjects) =>
  (subjects ?? []).filter(({ isRemoved }) => !isRemoved);

/** The `subjects` field of an upload. Null leaves the detection to the server. */
export const getCorrections = (subjects) =>
  subjects && listKeptSubjects(subjects).map(({ kind, boundingBox }) => ({ kind, boundingBox }));

export const listSubjectNames = (subjects) =>
  listKeptSubjects(subjects).map(({ name }) => normalizeText(name));

/** Keeps the server's order: left to right, by the centre of the box. `point` is in fractions. */
export function addSubject(subjects, photo, { id, kind, point }) {
  const side = Math.min(photo.width, photo.height) * MANUAL_BOX_SIZE;
  const width = side / photo.width;
  const height = side / photo.height;
  const boundingBox = {
    x: clampOffset(point.x - width / 2, 1 - width),
    y: clampOffset(point.y - height / 2, 1 - height),
    width,
    height,
  };
  const subject = {
    id,
    kind,
    boundingBox,
    isFace: false,
    name: '',
    isManual: true,
    isRemoved: false,
  };
  return [...subjects, subject].sort((first, second) => getCenterX(first) - getCenterX(second));
}

export const restoreSubject = (subjects, id) =>
  subjects.map((subject) => (subject.id === id ? { ...subject, isRemoved: false } : subject));

/** A detected subject stays in the list, to be blurred. An added one is dropped. */
export const removeSubject = (subjects, id) =>
  subjects
    .filter((subject) => !(subject.id === id && subject.isManual))
    .map((subject) => (subject.id === id ? { ...subject, isRemoved: true } : subject));

export function containsPoint({ x, y, width, height }, point) {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** The square around a subject's face, in pixels and inside the photo. */
export function getFaceCrop({ boundingBox, isFace }, photo) {
  const width = boundingBox.width * photo.width;
  const height = boundingBox.height * photo.height;
  const idealSize = isFace ? height * FACE_CROP_SCALE : width;
  const size = Math.min(idealSize, photo.width, photo.height);
  const left = boundingBox.x * photo.width + (width - size) / 2;
  // In a tall body box the head is at the top.
  const topOffset = (height - size) / 2;
  const top = boundingBox.y * photo.height + (isFace ? topOffset : Math.min(topOffset, 0));
  return {
    left: clampOffset(left, photo.width - size),
    top: clampOffset(top, photo.height - size),
    size,
  };
}
