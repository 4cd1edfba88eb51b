import { useState } from 'react';

import { useSingleFlight } from '@/hooks/useSingleFlight';

/**
 * Runs a dialog's request and closes the dialog when it succeeds. The dialog cannot be canceled
 * meanwhile, because the server would apply the request regardless.
 */
export function useDialogRequest({ sendRequest, onError, onClose }) {
  const [isPending, setIsPending] = useState(false);

  const confirmDialog = useSingleFlight(async (value) => {
    setIsPending(true);
    try {
      await sendRequest(value);
      onClose(true);
    } catch (error) {
      onError(error);
      setIsPending(false);
    }
  });

  function cancelDialog() {
    if (!isPending) onClose(false);
  }

  return { isPending, confirmDialog, cancelDialog };
}
