import { createDeliveryTask } from '../notifications/delivery-task.js';
import { listReports } from './report-repository.js';

/** The mail holds no text that a user wrote. */
async function notifyOperator({ configuration, database, logger, mailer }, { comicId }) {
  const reportCount = (await listReports(database, { comicId })).length;
  if (reportCount === 0) return;
  logger.warn({ comicId, reportCount }, 'A comic was reported');
  if (!configuration.operator.email) return;
  await mailer.sendMail({
    to: configuration.operator.email,
    subject: 'A Panelkin comic was reported',
    text: `Open reports on comic ${comicId}: ${reportCount}.\n\nTo review them, run "npm run reports" in the server's directory.`,
  });
}

export function createReportTasks(context) {
  return {
    notify_operator: createDeliveryTask(context.logger, (payload) =>
      notifyOperator(context, payload),
    ),
  };
}
