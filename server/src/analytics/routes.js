import { Router } from 'express';
import { getClientAddress } from '../http/client-address.js';
import { recordEvents } from './record-events.js';

export function createAnalyticsRouter(context) {
  return Router().post('/analytics/events', async (request, response) => {
    await context.rateLimiter.consumeLimit('analyticsByAddress', getClientAddress(request));
    await recordEvents(context, request.body.events);
    response.status(204).end();
  });
}
