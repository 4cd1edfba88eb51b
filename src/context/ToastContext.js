import { createContext, use } from 'react';

export const ToastContext = createContext(null);

export const useToast = () => use(ToastContext);
