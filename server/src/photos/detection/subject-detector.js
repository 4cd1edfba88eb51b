import { Semaphore } from 'es-toolkit';
import { decodeImage } from '../bitmap.js';
import { throwServerBusyError } from '../photo-errors.js';
import { createNetworkPool } from './network-pool.js';
import { FACE_NETWORK, OBJECT_NETWORK } from './networks.js';
import { selectSubjects } from './select-subjects.js';

const DECODED_LONG_SIDE = 1024;
// About 4 s of work, which leaves an upload time for its model call.
export const MAX_PENDING_PHOTOS_PER_THREAD_PAIR = 8;

/**
 * Runs the face network and the object network at the same time, in one thread each, so
 * `threadCount` is rounded up to whole pairs.
 */
export function createSubjectDetector({ threadCount }) {
  const pairCount = Math.ceil(threadCount / 2);
  const facePool = createNetworkPool(FACE_NETWORK, pairCount);
  const objectPool = createNetworkPool(OBJECT_NETWORK, pairCount);
  // Decoding waits for a permit too: a large progressive JPEG takes hundreds of megabytes.
  const semaphore = new Semaphore(pairCount);
  let pendingCount = 0;

  async function runNetworks(imageBuffer) {
    const bitmap = await decodeImage(imageBuffer, DECODED_LONG_SIDE);
    const [faceCandidates, objectCandidates] = await Promise.all([
      facePool.detectCandidates(bitmap),
      objectPool.detectCandidates(bitmap),
    ]);
    return { faceCandidates, objectCandidates };
  }

  return {
    /** Resolves to [{ kind, boundingBox, isFace }], left to right. Other boxes hold a body. */
    async detectSubjects(imageBuffer) {
      if (pendingCount >= MAX_PENDING_PHOTOS_PER_THREAD_PAIR * pairCount) throwServerBusyError();
      pendingCount += 1;
      await semaphore.acquire();
      try {
        return selectSubjects(await runNetworks(imageBuffer));
      } finally {
        semaphore.release();
        pendingCount -= 1;
      }
    },
    waitUntilReady: () => Promise.all([facePool.waitUntilReady(), objectPool.waitUntilReady()]),
    close: () => Promise.all([facePool.close(), objectPool.close()]),
  };
}
