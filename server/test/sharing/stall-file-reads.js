import { onTestFinished, vi } from 'vitest';

/** Blocks every read from storage until the test ends, when the blocked reads fail. */
export function stallFileReads({ context }) {
  let failReads;
  const stalledRead = new Promise((resolve, reject) => (failReads = reject));
  const readFile = vi.spyOn(context.storage, 'readFile').mockReturnValue(stalledRead);
  onTestFinished(() => {
    readFile.mockRestore();
    failReads(new Error('The storage is unavailable.'));
  });
}
