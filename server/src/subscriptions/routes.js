import { Router } from 'express';
import { serializeUser } from '../accounts/serialize-user.js';
import { getBearerToken } from '../accounts/sessions.js';
import { processStoreNotification, verifyPurchase } from './record-purchases.js';

export const GOOGLE_PLAY_NOTIFICATION_PATH = '/subscription/notifications/google-play';

export function createSubscriptionsRouter(context) {
  const router = Router();

  router.post('/subscription', async ({ body, userId }, response) => {
    const user = await context.rateLimiter.runWithinLimit('purchaseByUser', userId, () =>
      verifyPurchase(context, { ...body, userId }),
    );
    response.json(serializeUser(user));
  });

  router.post('/subscription/notifications/app-store', async (request, response) => {
    await processStoreNotification(context, 'app-store', request.body.signedPayload);
    response.status(204).end();
  });

  router.post(GOOGLE_PLAY_NOTIFICATION_PATH, async (request, response) => {
    const notification = { data: request.body.message.data, idToken: getBearerToken(request) };
    await processStoreNotification(context, 'google-play', notification);
    response.status(204).end();
  });

  return router;
}
