import { createDeliveryTask } from '../notifications/delivery-task.js';
import { deleteExpiredNonces } from './identity-repository.js';
import { deleteExpiredResetCodes } from './password-reset-repository.js';
import { sendResetCode } from './password-reset.js';
import { deleteExpiredSessions } from './session-repository.js';

export const ACCOUNT_CRON_ITEMS = [{ task: 'delete_expired_credentials', match: '17 * * * *' }];

export function createAccountTasks(context) {
  return {
    send_reset_code: createDeliveryTask(context.logger, ({ userId }) =>
      sendResetCode(context, userId),
    ),
    async delete_expired_credentials() {
      await deleteExpiredSessions(context.database);
      await deleteExpiredResetCodes(context.database);
      await deleteExpiredNonces(context.database);
    },
  };
}
