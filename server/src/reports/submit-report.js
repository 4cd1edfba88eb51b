import { lockComic } from '../comics/comic-repository.js';
import { enqueueJob } from '../infrastructure/queue.js';
import { insertReport } from './report-repository.js';

// A burst of reports on one comic makes one mail.
const NOTIFICATION_DELAY_SECONDS = 60;

/** `source` is 'app' or 'link'. A report on a comic that was deleted meanwhile is dropped. */
export async function submitReport(database, { comicId, source, reason, comment = '' }) {
  await database.transaction(async (transaction) => {
    if (!(await lockComic(transaction, comicId))) return;
    if (!(await insertReport(transaction, { comicId, source, reason, comment }))) return;
    await enqueueJob(transaction, {
      task: 'notify_operator',
      payload: { comicId },
      jobKey: `notify_operator:${comicId}`,
      delaySeconds: NOTIFICATION_DELAY_SECONDS,
    });
  });
}
