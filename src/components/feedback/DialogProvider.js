import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DialogContext } from '@/context/DialogContext';

import { ActionMenu, SystemActionMenu } from './ActionMenu';
import { ConfirmationDialog } from './ConfirmationDialog';
import { PromptDialog } from './PromptDialog';

const DIALOG_COMPONENTS = {
  confirmation: ConfirmationDialog,
  prompt: PromptDialog,
  menu: ActionMenu,
  systemMenu: SystemActionMenu,
};

/** Shows one dialog at a time. A new one cancels the open one. */
export function DialogProvider({ children }) {
  const [element, setElement] = useState(null);
  const openDialogRef = useRef(null);
  const nextKeyRef = useRef(0);

  const actions = useMemo(() => {
    function closeDialog(dialog, isConfirmed) {
      dialog.resolve(isConfirmed);
      // A late reply to a dialog's request must not close the dialog that has replaced it.
      if (openDialogRef.current !== dialog) return;
      openDialogRef.current = null;
      setElement(null);
    }

    function openDialog({ ownerId, type, props }) {
      openDialogRef.current?.resolve(false);
      return new Promise((resolve) => {
        const dialog = { ownerId, resolve };
        const Component = DIALOG_COMPONENTS[type];
        const onClose = (isConfirmed) => closeDialog(dialog, isConfirmed);
        openDialogRef.current = dialog;
        nextKeyRef.current += 1;
        setElement(<Component key={nextKeyRef.current} {...props} onClose={onClose} />);
      });
    }

    function dismissDialog(ownerId) {
      if (openDialogRef.current?.ownerId === ownerId) closeDialog(openDialogRef.current, false);
    }

    return { openDialog, dismissDialog };
  }, []);

  return (
    <DialogContext value={actions}>
      {/* A menu is no modal window, so TalkBack would reach the screen behind it. */}
      <View
        collapsable={false}
        importantForAccessibility={element?.type === ActionMenu ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
      {element}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
