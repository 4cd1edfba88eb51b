import { useSelector } from '@legendapp/state/react';
import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { ACCOUNT_QUERY_KEY } from '@/queries/account';
import { i18n } from '@/services/i18n';

import { navigationRef } from '../navigation-ref';

const SIGN_IN_ROUTE_NAMES = ['SignIn', 'SignUp', 'ResetPassword', 'Terms', 'Privacy'];

const closeStackScreens = () => navigationRef.dispatch(StackActions.popTo('Tabs'));

/** Tells the user why the session has ended, and closes the screens that hold the account's data. */
export function useSessionEndNavigation() {
  const { session, queryClient } = useServices();
  const { showToast } = useToast();
  const sessionEnd = useSelector(session.end$);
  const expiryRef = useRef(null);

  useEffect(() => {
    if (sessionEnd?.reason === 'expired') {
      navigationRef.navigate('SignIn', { isSessionExpired: true });
      expiryRef.current = sessionEnd;
    } else if (sessionEnd?.reason === 'deleted') {
      closeStackScreens();
      showToast(i18n.t('settings:deleteAccount.done'));
    }
  }, [sessionEnd, showToast]);

  useEffect(() => {
    // Only the same account returns to the screens under Sign in.
    function handleStateChange() {
      const expiry = expiryRef.current;
      if (!expiry || SIGN_IN_ROUTE_NAMES.includes(navigationRef.getCurrentRoute().name)) return;
      expiryRef.current = null;
      const user = queryClient.getQueryData(ACCOUNT_QUERY_KEY);
      if (!user || user.id !== expiry.accountId) closeStackScreens();
    }
    return navigationRef.addListener('state', handleStateChange);
  }, [queryClient]);
}
