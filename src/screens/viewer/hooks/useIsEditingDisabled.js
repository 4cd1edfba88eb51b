import { useIsOnline } from '@/hooks/useIsOnline';

/** The server refuses an edit that a running translation would overwrite. */
export const useIsEditingDisabled = (comic) => !useIsOnline() || Boolean(comic.pendingCaptionLang);
