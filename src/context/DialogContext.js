import { createContext, use } from 'react';

export const DialogContext = createContext(null);

/** Each function takes its dialog's props and resolves to false when the user cancels. */
export const useDialogs = () => use(DialogContext);
