import { ACCOUNT_CRON_ITEMS, createAccountTasks } from './accounts/tasks.js';
import { createFileDeletionTasks } from './infrastructure/file-deletion.js';
import { createRateLimitTasks, RATE_LIMIT_CRON_ITEMS } from './infrastructure/rate-limiter.js';
import { createNotificationTasks } from './notifications/tasks.js';
import { createPhotoTasks, PHOTO_CRON_ITEMS } from './photos/tasks.js';
import { createModelTasks, createPageTasks } from './rendering/tasks.js';

const SHORT_JOB_CONCURRENCY = 4;

/** Jobs that wait for a model have a pool of their own, so they cannot delay mail, push or a page. */
export function createPoolDefinitions(context) {
  return [
    {
      concurrency: context.configuration.workerConcurrency,
      taskList: createModelTasks(context),
      cronItems: [],
    },
    {
      concurrency: SHORT_JOB_CONCURRENCY,
      taskList: {
        ...createAccountTasks(context),
        ...createFileDeletionTasks(context),
        ...createNotificationTasks(context),
        ...createPageTasks(context),
        ...createPhotoTasks(context),
        ...createRateLimitTasks(context),
      },
      cronItems: [...ACCOUNT_CRON_ITEMS, ...PHOTO_CRON_ITEMS, ...RATE_LIMIT_CRON_ITEMS],
    },
  ];
}
