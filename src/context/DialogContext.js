import { createContext, use, useMemo, useState } from 'react';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { PromptDialog } from '@/components/PromptDialog';

const DialogContext = createContext(null);

/** Each function takes its dialog's props and resolves to false when the user cancels. */
export const useDialogs = () => use(DialogContext);

export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);

  const actions = useMemo(() => {
    const showDialog = (Component, props) =>
      new Promise((resolve) => setDialog({ Component, props, resolve }));
    return {
      showConfirmation: (props) => showDialog(ConfirmationDialog, props),
      showPrompt: (props) => showDialog(PromptDialog, props),
    };
  }, []);

  function handleClose(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <DialogContext value={actions}>
      {children}
      {dialog && <dialog.Component {...dialog.props} onClose={handleClose} />}
    </DialogContext>
  );
}
