import { attempt } from 'es-toolkit';
import { Router } from 'express';
import {
  confirmDeletion,
  DELETION_CONFIRMATION_PATH,
  listAccountsToDelete,
  requestDeletionMail,
} from '../accounts/deletion-by-mail.js';
import { formatEmailAddress, parseEmailAddress } from '../accounts/email-address.js';
import { consumeEmailLimits } from '../accounts/email-limits.js';
import { getClientAddress } from '../http/client-address.js';
import { normalizeText } from '../infrastructure/normalize-text.js';
import { getTextField, handleRateLimitError, parseForm } from '../web/forms.js';
import { setContentSecurityPolicy } from '../web/middleware.js';
import { DELETION_PATH, getLegalDocument } from './legal-documents.js';
import { getPageLanguage, listTranslations, sendPage } from './send-page.js';

const translations = listTranslations(DELETION_PATH);

function forbidCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createDeletionPageRouter(context) {
  const { configuration, rateLimiter } = context;
  const router = Router().use(DELETION_PATH, setContentSecurityPolicy, forbidCaching, parseForm);

  function sendForm(response, data) {
    const { sections } = getLegalDocument('privacy', getPageLanguage(response.req), configuration);
    const [deletion, operator] = ['deletion', 'operator'].map((id) =>
      sections.find((section) => section.id === id),
    );
    const retention = deletion.paragraphs.at(-1);
    sendPage(response, 'deletion-form', { translations, retention, operator, ...data });
  }

  const sendExpiredPage = (response) => sendPage(response.status(410), 'deletion-expired');

  router.get(DELETION_PATH, (request, response) => sendForm(response, { typedEmail: '' }));

  router.post(DELETION_PATH, async (request, response) => {
    const language = getPageLanguage(request);
    const typedEmail = normalizeText(getTextField(request.body, 'email'));
    const [emailError, email] = attempt(() => parseEmailAddress(typedEmail));
    if (emailError) return sendForm(response.status(400), { typedEmail, isEmailInvalid: true });
    try {
      const clientAddress = getClientAddress(request);
      await rateLimiter.consumeLimit('deletionMailByAddress', clientAddress);
      await consumeEmailLimits(rateLimiter, 'deletionMail', { email, clientAddress });
    } catch (error) {
      const waitTime = handleRateLimitError(error, response, language);
      return sendForm(response, { typedEmail, waitTime });
    }
    await requestDeletionMail(context, { email, language });
    sendPage(response, 'deletion-sent', { email: typedEmail });
  });

  // Mail scanners open links, so only the POST of this page's form deletes.
  router.get(DELETION_CONFIRMATION_PATH, async (request, response) => {
    const token = getTextField(request.query, 'token');
    const [user] = await listAccountsToDelete(context, token);
    if (!user) return sendExpiredPage(response);
    sendPage(response, 'deletion-confirm', { token, email: formatEmailAddress(user.email) });
  });

  router.post(DELETION_CONFIRMATION_PATH, async (request, response) => {
    const isDeleted = await confirmDeletion(context, getTextField(request.body, 'token'));
    if (!isDeleted) return sendExpiredPage(response);
    sendPage(response, 'deletion-done');
  });

  return router;
}
