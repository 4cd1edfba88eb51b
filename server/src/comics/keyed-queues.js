import PQueue from 'p-queue';

/** Returns `getQueue(key)`. Each queue runs one task at a time, and is deleted once it is idle. */
export function createKeyedQueues() {
  const queuesByKey = new Map();
  return function getQueue(key) {
    if (!queuesByKey.has(key)) {
      const queue = new PQueue({ concurrency: 1 });
      queue.on('idle', () => queuesByKey.delete(key));
      queuesByKey.set(key, queue);
    }
    return queuesByKey.get(key);
  };
}
