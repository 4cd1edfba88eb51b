import { useMemo, useState } from 'react';

import { DialogContext } from '@/context/DialogContext';

import { ConfirmationDialog } from './ConfirmationDialog';
import { PromptDialog } from './PromptDialog';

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
