import { useSelector } from '@legendapp/state/react';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { i18n } from '@/services/i18n';

import { navigationRef } from '../navigation-ref';

/** Tells the user why the session has ended, on whichever screen that becomes known. */
export function useSessionEndNotice() {
  const endReason = useSelector(useServices().session.endReason$);
  const { showToast } = useToast();

  useEffect(() => {
    if (endReason === 'expired') navigationRef.navigate('SignIn', { isSessionExpired: true });
    if (endReason === 'deleted') {
      navigationRef.dispatch(StackActions.popTo('Tabs'));
      showToast(i18n.t('settings:deleteAccount.done'));
    }
  }, [endReason, showToast]);
}
