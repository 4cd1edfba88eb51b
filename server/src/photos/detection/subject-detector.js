import { Semaphore } from 'es-toolkit';
import { decodeImage } from '../bitmap.js';
import { throwServerBusyError } from '../photo-errors.js';
import { createNetworkPool } from './network-pool.js';
import { selectDrawnHeads, selectHumanFaces, selectSubjects } from './select-subjects.js';

const FACE_NETWORK = { workerFile: 'face-network.js', exportName: 'detectFaces' };
const OBJECT_NETWORK = { workerFile: 'object-network.js', exportName: 'detectObjects' };
// BlazeFace was trained at 192 px. The larger size finds the small faces of a group.
const PHOTO_FACE_OPTIONS = { inputSizes: [192, 384], minScore: 0.5 };
// One size in between finds nearly as many drawn faces, for 40% of the time.
const DRAWN_FACE_OPTIONS = { inputSizes: [256], minScore: 0.4 };
const OBJECT_OPTIONS = { inputSizes: [416], minScore: 0.25 };
// No larger than the networks need, so that a large JPEG is decoded at a fraction of its size.
const DECODED_LONG_SIDE = Math.max(...PHOTO_FACE_OPTIONS.inputSizes, ...OBJECT_OPTIONS.inputSizes);
// About 4 s of work, which leaves an upload time for its model call.
export const MAX_PENDING_PHOTOS_PER_THREAD_PAIR = 8;

/**
 * Runs the face network and the object network at the same time, in one thread each, so
 * `threadCount` is rounded up to whole pairs. With `acceptsPhotos` false, the object network is not
 * loaded and `detectSubjects` does not work.
 */
export function createSubjectDetector({ threadCount, acceptsPhotos = true }) {
  const pairCount = Math.ceil(threadCount / 2);
  const facePool = createNetworkPool(FACE_NETWORK, pairCount);
  const objectPool = acceptsPhotos ? createNetworkPool(OBJECT_NETWORK, pairCount) : null;
  // Decoding waits for a permit too: a large progressive JPEG takes hundreds of megabytes.
  const photoSemaphore = new Semaphore(pairCount);
  let pendingPhotoCount = 0;

  async function runNetworks(imageBuffer) {
    const bitmap = await decodeImage(imageBuffer, DECODED_LONG_SIDE);
    const [faceCandidates, objectCandidates] = await Promise.all([
      facePool.detectCandidates(bitmap, PHOTO_FACE_OPTIONS),
      objectPool.detectCandidates(bitmap, OBJECT_OPTIONS),
    ]);
    return { faceCandidates, objectCandidates };
  }

  // Bypasses the photos' queue and its limit.
  async function detectFaceCandidates(imageBuffer, options) {
    return facePool.detectCandidates(await decodeImage(imageBuffer, DECODED_LONG_SIDE), options);
  }

  return {
    /** Resolves to [{ kind, boundingBox, isFace, isBackground }]. A box holds a face or a body. */
    async detectSubjects(imageBuffer) {
      if (pendingPhotoCount >= MAX_PENDING_PHOTOS_PER_THREAD_PAIR * pairCount) {
        throwServerBusyError();
      }
      pendingPhotoCount += 1;
      await photoSemaphore.acquire();
      try {
        return selectSubjects(await runNetworks(imageBuffer));
      } finally {
        photoSemaphore.release();
        pendingPhotoCount -= 1;
      }
    },
    /** Resolves to the boxes of the human faces in a stored photo, whose pets are in `petBoxes`. */
    async detectPhotoFaces(imageBuffer, petBoxes) {
      const candidates = await detectFaceCandidates(imageBuffer, PHOTO_FACE_OPTIONS);
      return selectHumanFaces(candidates, petBoxes);
    },
    /** Resolves to the head boxes of a panel's art. */
    async detectDrawnFaces(imageBuffer) {
      return selectDrawnHeads(await detectFaceCandidates(imageBuffer, DRAWN_FACE_OPTIONS));
    },
    waitUntilReady: () =>
      Promise.all([
        facePool.warmUpThreads(DRAWN_FACE_OPTIONS),
        objectPool?.warmUpThreads(OBJECT_OPTIONS),
      ]),
    stopThreads: () => Promise.all([facePool.stopThreads(), objectPool?.stopThreads()]),
  };
}
