import { Router } from 'express';
import { saveDeviceToken } from './device-token-repository.js';

export function createNotificationsRouter({ database }) {
  return Router().put('/device-token', async ({ body, sessionTokenHash }, response) => {
    await saveDeviceToken(database, { ...body, sessionTokenHash });
    response.status(204).end();
  });
}
