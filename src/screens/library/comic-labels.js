import dayjs from 'dayjs';

import { i18n } from '@/services/i18n';
import { filterPanels, getCurrentPanelNumber } from '@/utils/comic-status';

const STATUS_TONES = {
  queued: 'primary',
  rendering: 'primary',
  partial: 'warning',
  failed: 'danger',
  canceled: 'neutral',
  queue: 'primary',
  outage: 'warning',
};

/** Returns the props of the comic's Badge. The status `done` has no `tone`. */
export function getStatusBadge(comic) {
  if (comic.isTakenDown) return { label: i18n.t('library:status.takenDown'), tone: 'danger' };
  if (comic.waitReason) {
    return {
      label: i18n.t(`library:status.${comic.waitReason}`),
      tone: STATUS_TONES[comic.waitReason],
    };
  }
  if (comic.isUpdating) return { label: i18n.t('library:status.updating'), tone: 'primary' };
  const label = i18n.t(`library:status.${comic.status}`, {
    number: getCurrentPanelNumber(comic),
    total: comic.panelCount,
    count: filterPanels(comic, 'failed').length,
  });
  return { label, tone: STATUS_TONES[comic.status] };
}

export function formatCreationDate(createdAt) {
  const date = dayjs(createdAt);
  const today = dayjs();
  if (date.isSame(today, 'day')) return i18n.t('library:today');
  if (date.isSame(today.subtract(1, 'day'), 'day')) return i18n.t('library:yesterday');
  // dayjs has no localized format without the year.
  const fields = date.isSame(today, 'year') ? { day: 'numeric' } : { year: 'numeric' };
  return date.toDate().toLocaleDateString(i18n.language, { month: 'short', ...fields });
}
