import { enqueueJob } from '../infrastructure/queue.js';
import { createDeliveryTask, MAX_DELIVERY_ATTEMPTS } from './delivery-task.js';
import { deleteDeviceToken, findDeviceToken, listDeviceTokens } from './device-token-repository.js';
import { NOTIFICATION_TEXTS } from './notification-texts.js';

/**
 * Queues one job for each of the user's devices, so a retry repeats no other device's push.
 * `status` is 'done', 'partial' or 'failed'.
 */
export async function enqueueComicNotification(transaction, { userId, comicId, status }) {
  for (const { id } of await listDeviceTokens(transaction, userId)) {
    await enqueueJob(transaction, {
      task: 'send_comic_notification',
      payload: { userId, comicId, status, deviceTokenId: id },
      maxAttempts: MAX_DELIVERY_ATTEMPTS,
    });
  }
}

async function sendComicNotification({ database, pushSenders }, payload) {
  const { comicId, status, deviceTokenId } = payload;
  const device = await findDeviceToken(database, payload);
  const pushSender = device && pushSenders[device.platform];
  if (!pushSender) return;
  const { isTokenExpired } = await pushSender.sendPush({
    deviceToken: device.token,
    ...NOTIFICATION_TEXTS[device.locale][status],
    data: { comicId },
  });
  if (isTokenExpired) await deleteDeviceToken(database, deviceTokenId);
}

export function createNotificationTasks(context) {
  return {
    send_comic_notification: createDeliveryTask(context.logger, (payload) =>
      sendComicNotification(context, payload),
    ),
  };
}
