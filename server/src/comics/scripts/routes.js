import { pick } from 'es-toolkit';
import { Router } from 'express';
import { findUser } from '../../accounts/user-repository.js';
import { createCloseSignal } from '../../pages/request-queue.js';
import { getDailyScriptLimit } from '../allowances.js';
import { LETTERING_FIELDS } from '../panel-lettering.js';
import { getIdempotentRequest, getPanelEdit, NO_STORE } from '../routes.js';
import { createScript } from './create-script.js';
import { getOwnedScript } from './owned-script.js';
import { checkPanelFit } from './script-edits.js';
import { listCountedExpiryTimes } from './script-repository.js';

const getScriptReference = ({ userId, params }) => ({ userId, scriptId: params.id });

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

  router.get('/scripts/:id', async (request, response) => {
    const script = await getOwnedScript(database, getScriptReference(request));
    response.set(NO_STORE).json(await serializeScript(database, script));
  });

  router.post('/scripts/:id/panels/:index/fit', async (request, response) => {
    const edit = { ...getPanelEdit(request), signal: createCloseSignal(response) };
    const isFitting = await checkPanelFit(context, getScriptReference(request), edit);
    response.set(NO_STORE).json({ isFitting });
  });

  return router;
}
