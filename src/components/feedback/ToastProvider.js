import * as Haptics from 'expo-haptics';
import { useEffect, useMemo, useState } from 'react';

import { ToastContext } from '@/context/ToastContext';
import { getErrorMessage } from '@/services/api/errors';

import { Toast } from './Toast';

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    const { Error: errorFeedback, Success: successFeedback } = Haptics.NotificationFeedbackType;
    Haptics.notificationAsync(toast.tone === 'danger' ? errorFeedback : successFeedback);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showToast: (message, tone = 'accent') => setToast({ message, tone }),
      showError: (error) => setToast({ message: getErrorMessage(error), tone: 'danger' }),
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
