import { pick } from 'es-toolkit';
import { Router } from 'express';
import { assertValid } from '../http/api-error.js';
import { roundBox } from './box-geometry.js';
import { applyCorrections } from './corrections.js';
import { detectPhotoSubjects } from './detect-photo-subjects.js';
import { parseBlurBoxes, parseCorrections } from './parse-corrections.js';
import { assertAnySubject } from './photo-errors.js';
import { deleteSubject, readSubjectImage, renameSubject } from './saved-subjects.js';
import { getCoreBox } from './subject-regions.js';
import { listSavedSubjects } from './subject-repository.js';
import { uploadPhoto } from './upload-photo.js';

// The validator accepts a text part where the contract declares a file.
function getImageBuffer({ files = [] }) {
  const file = files.find(({ fieldname }) => fieldname === 'photo');
  assertValid(file, 'The photo part must be a file, not text.');
  return file.buffer;
}

function serializeDetectedSubject(subject) {
  return {
    ...pick(subject, ['kind', 'boundingBox', 'isFace']),
    cropBox: subject.cropBox && roundBox(subject.cropBox),
    blurBox: roundBox(getCoreBox(subject)),
  };
}

function serializePhoto(photo) {
  const subjects = photo.subjects.map(({ id, kind, box, isFace }) => ({
    id,
    kind,
    boundingBox: box,
    isFace,
  }));
  return { id: photo.id, subjectCount: subjects.length, subjects };
}

function serializeSavedSubject({ id, photoId, kind, name, expiresAt }) {
  const imageUrl = `/subjects/${id}/image`;
  return { id, photoId, kind, name, imageUrl, expiresAt: expiresAt.toISOString() };
}

const getSubjectKey = ({ userId, params }) => ({ userId, subjectId: params.id });

export function createPhotosRouter(context) {
  const router = Router();

  router.post('/photos/detect', async (request, response) => {
    const detections = await detectPhotoSubjects(context, getImageBuffer(request));
    const { subjects, removedDetections: backgroundFaces } = applyCorrections(detections);
    assertAnySubject(subjects);
    response.json({
      subjectCount: subjects.length,
      subjects: subjects.map(serializeDetectedSubject),
      backgroundFaces: backgroundFaces.map(serializeDetectedSubject),
    });
  });

  router.post('/photos', async (request, response) => {
    const { subjects: subjectsJson, blurBoxes: blurBoxesJson = '[]' } = request.body;
    const photo = await uploadPhoto(context, {
      userId: request.userId,
      imageBuffer: getImageBuffer(request),
      corrections: subjectsJson === undefined ? undefined : parseCorrections(subjectsJson),
      blurBoxes: parseBlurBoxes(blurBoxesJson),
    });
    response.status(201).json(serializePhoto(photo));
  });

  // Names and faces would outlive a sign-out in the system's HTTP cache.
  router.use('/subjects', (request, response, next) => {
    response.set('Cache-Control', 'private, no-store');
    next();
  });

  router.get('/subjects', async ({ userId }, response) => {
    const subjects = await listSavedSubjects(context.database, userId);
    response.json({ subjects: subjects.map(serializeSavedSubject) });
  });

  router.patch('/subjects/:id', async (request, response) => {
    const subject = await renameSubject(context, getSubjectKey(request), request.body.name);
    response.json(serializeSavedSubject(subject));
  });

  router.delete('/subjects/:id', async (request, response) => {
    await deleteSubject(context, getSubjectKey(request));
    response.status(204).end();
  });

  router.get('/subjects/:id/image', async (request, response) => {
    const image = await readSubjectImage(context, getSubjectKey(request));
    response.type('jpeg').send(image);
  });

  return router;
}
