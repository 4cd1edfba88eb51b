import { Router } from 'express';
import { ApiError } from '../http/api-error.js';
import { parseCorrections } from './corrections.js';
import { detectPhotoSubjects } from './detect-photo-subjects.js';
import { assertAnySubject } from './photo-errors.js';
import { uploadPhoto } from './upload-photo.js';

// The validator accepts a text part where the contract declares a file.
function getImageBuffer({ files = [] }) {
  const file = files.find(({ fieldname }) => fieldname === 'photo');
  if (!file) throw new ApiError(400, 'invalid_request', 'The photo part must be a file, not text.');
  return file.buffer;
}

function serializeSubjects(subjects) {
  return {
    subjectCount: subjects.length,
    subjects: subjects.map(({ kind, boundingBox }) => ({ kind, boundingBox })),
  };
}

export function createPhotosRouter(context) {
  const router = Router();

  router.post('/photos/detect', async (request, response) => {
    const subjects = await detectPhotoSubjects(context, getImageBuffer(request));
    assertAnySubject(subjects);
    response.json(serializeSubjects(subjects));
  });

  router.post('/photos', async (request, response) => {
    const { subjects: subjectsJson } = request.body;
    const photo = await uploadPhoto(context, {
      userId: request.userId,
      imageBuffer: getImageBuffer(request),
      corrections: subjectsJson === undefined ? undefined : parseCorrections(subjectsJson),
    });
    response.status(201).json({ id: photo.id, ...serializeSubjects(photo.subjects) });
  });

  return router;
}
