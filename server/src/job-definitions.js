import { ACCOUNT_CRON_ITEMS, createAccountTasks } from './accounts/tasks.js';
import { createFileDeletionTasks } from './infrastructure/file-deletion.js';
import { createRateLimitTasks, RATE_LIMIT_CRON_ITEMS } from './infrastructure/rate-limiter.js';
import { createNotificationTasks } from './notifications/tasks.js';
import { createPhotoTasks, PHOTO_CRON_ITEMS } from './photos/tasks.js';
import { createRenderingTasks } from './rendering/tasks.js';

export function createJobDefinitions(context) {
  return {
    taskList: {
      ...createAccountTasks(context),
      ...createFileDeletionTasks(context),
      ...createNotificationTasks(context),
      ...createPhotoTasks(context),
      ...createRateLimitTasks(context),
      ...createRenderingTasks(context),
    },
    cronItems: [...ACCOUNT_CRON_ITEMS, ...PHOTO_CRON_ITEMS, ...RATE_LIMIT_CRON_ITEMS],
  };
}
