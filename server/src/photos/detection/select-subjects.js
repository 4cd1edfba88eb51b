import { groupBy, partition } from 'es-toolkit';
import {
  containsCenter,
  getArea,
  getContainment,
  getIntersectionOverUnion,
  roundBox,
  sortLeftToRight,
} from '../box-geometry.js';
import { getCoreBox } from '../subject-regions.js';
import { suppressOverlaps } from './suppress-overlaps.js';

// The thresholds were tuned together on 45 photos. Re-measure accuracy after changing one.

// NanoDet confuses species (a rabbit is a cat, a big dog a bear), so these all count as pets.
const PET_LABELS = ['cat', 'dog', 'bird', 'horse', 'sheep', 'cow', 'bear'];
const MAX_OBJECT_IOU = 0.6;
const MAX_FACE_IOU = 0.3;
const SAME_BODY = { minIou: 0.5, minContainment: 0.85 };
const MIN_FACE_CONTAINMENT = 0.7;
const PET = { minScore: 0.3, minArea: 0.02, minRelativeArea: 0.15, maxNonPetIou: 0.7 };
const FACE = { minScore: 0.8, minScoreOnPerson: 0.55, minHeight: 0.03, minRelativeHeight: 0.4 };
const FACELESS_PERSON = { minScore: 0.6, minArea: 0.02, minRelativeArea: 0.25 };
// For use without NanoDet. A face in profile scores about 0.73, and a pug's face up to 0.72.
const MIN_HUMAN_FACE_SCORE = 0.65;

function suppressByIou(detections, maxIou) {
  return suppressOverlaps(
    detections,
    (firstBox, secondBox) => getIntersectionOverUnion(firstBox, secondBox) > maxIou,
  );
}

function isSameBody(firstBox, secondBox) {
  return (
    getIntersectionOverUnion(firstBox, secondBox) > SAME_BODY.minIou ||
    getContainment(firstBox, secondBox) > SAME_BODY.minContainment ||
    getContainment(secondBox, firstBox) > SAME_BODY.minContainment
  );
}

function containsFace(body, face) {
  return getContainment(face.box, body.box) > MIN_FACE_CONTAINMENT;
}

function selectProminentBodies(detections, { minScore, minArea, minRelativeArea }) {
  const candidates = detections.filter(({ score }) => score >= minScore);
  const bodies = suppressOverlaps(candidates, isSameBody);
  const largestArea = Math.max(...bodies.map(({ box }) => getArea(box)));
  return bodies.filter(
    ({ box }) => getArea(box) >= Math.max(minArea, minRelativeArea * largestArea),
  );
}

function selectPets(petCandidates, nonPets) {
  const isOutscored = (pet) =>
    nonPets.some(
      ({ score, box }) =>
        score > pet.score && getIntersectionOverUnion(box, pet.box) > PET.maxNonPetIou,
    );
  return selectProminentBodies(
    petCandidates.filter((pet) => !isOutscored(pet)),
    PET,
  );
}

// The face network also fires on pets, so a face on a pet needs more evidence.
function isHumanFace(face, { people, pets }) {
  const isOnPerson = people.some((person) => containsFace(person, face));
  const isOnPet = pets.some((pet) => containsFace(pet, face));
  if (isOnPet) return isOnPerson && face.score >= FACE.minScore;
  return face.score >= (isOnPerson ? FACE.minScoreOnPerson : FACE.minScore);
}

/** Returns the faces that are large enough to be subjects, and the others. */
function partitionFacesBySize(faces) {
  const tallestHeight = Math.max(...faces.map(({ box }) => box.height));
  const minHeight = Math.max(FACE.minHeight, FACE.minRelativeHeight * tallestHeight);
  return partition(faces, ({ box }) => box.height >= minHeight);
}

function createDetections(detections, fields) {
  return detections.map(({ box }) => ({ ...fields, boundingBox: roundBox(box) }));
}

/**
 * Combines the two networks' candidates into the photo's subjects, left to right, followed by the
 * faces of the background, which have `isBackground`.
 */
export function selectSubjects({ faceCandidates, objectCandidates }) {
  const objects = Object.values(groupBy(objectCandidates, ({ label }) => label)).flatMap(
    (candidates) => suppressByIou(candidates, MAX_OBJECT_IOU),
  );
  const [petCandidates, nonPets] = partition(objects, ({ label }) => PET_LABELS.includes(label));
  const pets = selectPets(petCandidates, nonPets);
  const people = objects.filter(
    ({ label, box }) =>
      label === 'person' &&
      !pets.some((pet) => getIntersectionOverUnion(box, pet.box) > SAME_BODY.minIou),
  );
  const [faces, smallFaces] = partitionFacesBySize(
    suppressByIou(faceCandidates, MAX_FACE_IOU).filter((face) =>
      isHumanFace(face, { people, pets }),
    ),
  );
  const facelessPeople = selectProminentBodies(people, FACELESS_PERSON).filter(
    (person) => !faces.some((face) => containsFace(person, face)),
  );
  // A small face can belong to a subject that was detected by its body, or to a small or held pet.
  const bystanders = people.filter((person) => !faces.some((face) => containsFace(person, face)));
  const backgroundFaces = smallFaces.filter(
    (face) =>
      ![...faces, ...facelessPeople].some((subject) => containsFace(subject, face)) &&
      isHumanFace(face, { people: bystanders, pets: petCandidates }),
  );
  const subjects = sortLeftToRight([
    ...createDetections(faces, { kind: 'person', isFace: true }),
    ...createDetections(facelessPeople, { kind: 'person', isFace: false }),
    ...createDetections(pets, { kind: 'pet', isFace: false }),
  ]);
  const backgroundFields = { kind: 'person', isFace: true, isBackground: true };
  return [...subjects, ...createDetections(backgroundFaces, backgroundFields)];
}

/** Returns the box of each human face, judged by its score. One in `petBoxes` needs a higher score. */
export function selectHumanFaces(faceCandidates, petBoxes) {
  const getMinScore = ({ box }) =>
    petBoxes.some((petBox) => containsCenter(petBox, box)) ? FACE.minScore : MIN_HUMAN_FACE_SCORE;
  return suppressByIou(faceCandidates, MAX_FACE_IOU)
    .filter((face) => face.score >= getMinScore(face))
    .map(({ box }) => roundBox(box));
}

/** Returns one box for each face of a drawing, padded to the whole head. */
export function selectDrawnHeads(faceCandidates) {
  return suppressByIou(faceCandidates, MAX_FACE_IOU).map(({ box }) =>
    roundBox(getCoreBox({ boundingBox: box, isFace: true })),
  );
}
