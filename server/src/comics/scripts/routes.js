import { pick } from 'es-toolkit';
import { Router } from 'express';
import { findUser } from '../../accounts/user-repository.js';
import { getDailyScriptLimit } from '../allowances.js';
import { LETTERING_FIELDS } from '../panel-lettering.js';
import { getIdempotentRequest, NO_STORE } from '../routes.js';
import { createScript } from './create-script.js';
import { getOwnedScript } from './owned-script.js';
import { checkPanelFit } from './script-edits.js';
import { listCountedExpiryTimes } from './script-repository.js';

async function serializeScript(database, script) {
  const { userId, content } = script;
  const [user, expiryTimes] = await Promise.all([
    findUser(database, userId),
    listCountedExpiryTimes(database, userId),
  ]);
  return {
    ...pick(script, ['id', 'status', 'failureCode', 'expiresAt']),
    title: content?.title ?? null,
    panels: content?.panels.map((panel) => pick(panel, ['summary', ...LETTERING_FIELDS])) ?? [],
    previewsLeft: Math.max(0, getDailyScriptLimit(user) - expiryTimes.length),
  };
}

export function createScriptsRouter(context) {
  const { database } = context;
  const router = Router();

  router.post('/scripts', async (request, response) => {
    const script = await createScript(context, getIdempotentRequest(request));
    response.status(201).set(NO_STORE);
    response.json(await serializeScript(database, script));
  });

  router.get('/scripts/:id', async ({ userId, params }, response) => {
    const script = await getOwnedScript(database, { userId, scriptId: params.id });
    response.set(NO_STORE).json(await serializeScript(database, script));
  });

  router.post('/scripts/:id/panels/:index/fit', async ({ userId, params, body }, response) => {
    const edit = { index: Number(params.index), changes: body };
    const isFitting = await checkPanelFit(context, { userId, scriptId: params.id }, edit);
    response.set(NO_STORE).json({ isFitting });
  });

  return router;
}
