import { createDeliveryTask } from '../notifications/delivery-task.js';
import { deleteExpiredCredentials } from './credential-expiry.js';
import { sendDeletionLink } from './deletion-by-mail.js';
import { sendResetCode } from './password-reset.js';
import { exchangeAuthorizationCode, revokeRefreshToken } from './provider-tokens.js';

export const ACCOUNT_CRON_ITEMS = [{ task: 'delete_expired_credentials', match: '17 * * * *' }];

export function createAccountTasks(context) {
  const createTask = (runJob) =>
    createDeliveryTask(context.logger, (payload) => runJob(context, payload));
  return {
    send_reset_code: createTask(sendResetCode),
    send_deletion_link: createTask(sendDeletionLink),
    exchange_authorization_code: createTask(exchangeAuthorizationCode),
    revoke_refresh_token: createTask(revokeRefreshToken),
    delete_expired_credentials: () => deleteExpiredCredentials(context.database),
  };
}
