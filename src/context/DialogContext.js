import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback, useId } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `showDialog(type, props)`, which resolves to whether the user confirmed. A dialog belongs
 * to the calling component: it closes as canceled when that component unmounts, or when its screen
 * loses the focus.
 */
export function useShowDialog() {
  const { openDialog, dismissDialog } = use(DialogContext);
  const navigation = useNavigation();
  const ownerId = useId();

  useFocusEffect(useCallback(() => () => dismissDialog(ownerId), [dismissDialog, ownerId]));

  return async (type, props) => navigation.isFocused() && openDialog({ ownerId, type, props });
}

export function useDialogs() {
  const showDialog = useShowDialog();

  return {
    showConfirmation: (props) => showDialog('confirmation', props),
    showPrompt: (props) => showDialog('prompt', props),
  };
}
