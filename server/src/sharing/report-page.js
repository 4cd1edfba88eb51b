import { API_SCHEMAS } from '../http/api-contract.js';
import { getClientAddress } from '../http/client-address.js';
import { normalizeText } from '../infrastructure/normalize-text.js';
import { submitReport } from '../reports/submit-report.js';
import { getTextField, handleRateLimitError } from '../web/forms.js';
import { renderPage } from './render-link-page.js';
import { getLinkPath } from './share-links.js';

const { reason: reasonSchema, comment: commentSchema } = API_SCHEMAS.ReportRequest.properties;

// These handlers follow the link guard, which sets `response.locals`.

function sendPage(response, viewName, data) {
  const { comic, language } = response.locals;
  const rules = { reasons: reasonSchema.enum, maxLength: commentSchema.maxLength };
  const path = getLinkPath(comic.shareSlug);
  response.send(renderPage(viewName, { language, path, ...rules, ...data }));
}

function findInvalidField({ reason, comment }) {
  if (!reasonSchema.enum.includes(reason)) return 'reason';
  if ([...comment].length > commentSchema.maxLength) return 'comment';
}

export function showReportForm(request, response) {
  sendPage(response, 'report', { form: { comment: '' } });
}

export function createReportFormHandler({ database, rateLimiter }) {
  return async (request, response) => {
    const { comic, language } = response.locals;
    const form = {
      reason: getTextField(request.body, 'reason'),
      comment: normalizeText(getTextField(request.body, 'comment').replaceAll('\r\n', '\n')),
    };
    const invalidField = findInvalidField(form);
    if (invalidField) return sendPage(response.status(400), 'report', { form, invalidField });
    try {
      await rateLimiter.consumeLimit('reportByAddress', getClientAddress(request));
      await rateLimiter.consumeLimit('reportByLink', comic.shareSlug);
    } catch (error) {
      const waitTime = handleRateLimitError(error, response, language);
      return sendPage(response, 'report', { form, waitTime });
    }
    await submitReport(database, { comicId: comic.id, source: 'link', ...form });
    sendPage(response, 'report-sent');
  };
}
