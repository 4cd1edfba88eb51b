import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useSession } from '@/hooks/useSession';
import { useComicQuery } from '@/queries/comics';
import {
  failComicUpdate,
  removeComicUpdate,
  saveComicUpdate,
  useComicUpdates,
} from '@/state/comic-updates';

import { getUpdateOutcome } from './update-outcome';

/** Observing the comic keeps it polled while the server works on it. */
function UpdateReport({ update }) {
  const { t } = useTranslation('viewer', { keyPrefix: 'updates' });
  const { showToast } = useToast();
  const { data: comic, error, isFetchedAfterMount } = useComicQuery(update.comicId);
  // After a restart, the cached comic can be older than the update.
  const isCurrent = Boolean(comic) && isFetchedAfterMount && !error;
  const { state, failureCode } = isCurrent ? getUpdateOutcome(update, comic) : {};

  function showOutcome(outcomeKey, tone) {
    const values = { title: comic.title, number: update.index + 1 };
    showToast(t([`${update.kind}.${outcomeKey}`, `${update.kind}.failed`], values), tone);
  }

  function handleSuccess() {
    if (['translation', 'redraw'].includes(update.kind)) showOutcome('done');
    if (update.kind === 'redraw') saveComicUpdate({ ...update, status: 'ready' });
    else removeComicUpdate(update);
  }

  function handleFailure() {
    showOutcome(failureCode, 'danger');
    failComicUpdate(update, failureCode);
  }

  const advanceUpdate = useEffectEvent(() => {
    if (state === 'applied') handleSuccess();
    else if (state === 'failed') handleFailure();
    else if (state === 'running') saveComicUpdate({ ...update, status: 'pending' });
  });

  useEffect(() => advanceUpdate(), [state]);

  return null;
}

/** Reports the outcome of each translation, redo, redraw and deferred edit, on any screen. */
export function ComicUpdateReports() {
  const { isSignedIn } = useSession();
  const updates = useComicUpdates();
  if (!isSignedIn) return null;

  return updates
    .filter(({ status }) => status === 'sent' || status === 'pending')
    .map((update) => (
      <UpdateReport key={`${update.comicId}/${update.kind}/${update.index}`} update={update} />
    ));
}
