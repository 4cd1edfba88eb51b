import { hasSameText } from './editor/lettering';

const hasNewVersion = ({ panel, update }) => panel.versions?.length > update.versionCount;
const getEditFailureCode = ({ comic }) => comic.updateFailureCode;
// `isUpdating` does not tell which update runs, so it cannot confirm a request that has no reply.
const isEditRunning = ({ comic, update }) => update.status === 'pending' && comic.isUpdating;

// The server normalizes typed text, so an edit without a failure code counts as applied.
const OUTCOME_RULES = {
  title: {
    isApplied: ({ comic, update }) => comic.title === update.value,
    isRunning: isEditRunning,
    getFailureCode: getEditFailureCode,
  },
  lettering: {
    // The text cannot confirm a moved balloon. The image's URL changes with the lettering.
    isApplied: ({ panel, update }) =>
      hasSameText(panel, update.value) && panel.letteredImageUrl !== update.previousImageUrl,
    isRunning: isEditRunning,
    getFailureCode: getEditFailureCode,
  },
  translation: {
    isApplied: ({ comic, update }) => comic.captionLang === update.value,
    isRunning: ({ comic }) => Boolean(comic.pendingCaptionLang),
    getFailureCode: () => 'failed',
  },
  redo: {
    isApplied: ({ panel }) => panel.status === 'done',
    isRunning: ({ panel }) => panel.status === 'pending',
    getFailureCode: () => 'failed',
  },
  redraw: {
    // The server recomposes the page after it has added the version.
    isApplied: (context) => hasNewVersion(context) && !context.comic.isUpdating,
    isRunning: (context) => context.panel.isRedrawing || hasNewVersion(context),
    getFailureCode: ({ panel }) => panel.redrawFailureCode ?? 'failed',
  },
};

/**
 * Derives the outcome of a sent or pending `update` from `comic`.
 * @returns {{ state: 'applied' | 'running' | 'failed' | 'unknown', failureCode?: string }}
 */
export function getUpdateOutcome(update, comic) {
  const rule = OUTCOME_RULES[update.kind];
  const context = { update, comic, panel: comic.panels[update.index] };
  if (rule.isApplied(context)) return { state: 'applied' };
  if (rule.isRunning(context)) return { state: 'running' };
  // The request may not have reached the server, or not yet.
  if (update.status === 'sent') return { state: 'unknown' };
  const failureCode = rule.getFailureCode(context);
  return failureCode ? { state: 'failed', failureCode } : { state: 'applied' };
}
