import { commitChange } from '../comic-files.js';
import { findComic } from '../comic-repository.js';
import { setWaitReason } from '../state/transitions.js';

/**
 * The job of a step that works on a comic. It adds these to a StepJob:
 *
 * @typedef {object} ComicJob
 * @property {object} comic The comic when the job started.
 * @property {() => Promise<object | undefined>} loadComic The current comic, if the step is still due.
 * @property {(applyChange: Function, files?: object) => Promise<boolean>} commitChange Stores `files`,
 *   and runs `applyChange(transaction, comic)` under the comic's row lock if the step is still due.
 */

/** Resolves to undefined when `step` is not due. */
export async function loadComicJob(context, step, payload) {
  const isDue = (comic) => step.isDue(comic, payload);
  async function loadComic() {
    const currentComic = await findComic(context.database, { id: payload.comicId });
    return currentComic && isDue(currentComic) ? currentComic : undefined;
  }

  const comic = await loadComic();
  if (!comic) return undefined;
  const commitIfDue = (applyChange, files) =>
    commitChange(context, comic, { files, isCurrent: isDue, applyChange });
  return {
    comic,
    payload,
    loadComic,
    commitChange: commitIfDue,
    userId: comic.userId,
    isStillDue: async () => Boolean(await loadComic()),
    reportWait: (waitReason) =>
      commitIfDue((transaction, lockedComic) =>
        setWaitReason(transaction, lockedComic, waitReason),
      ),
  };
}
