import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

const AUTH_ROUTE_NAMES = ['SignIn', 'SignUp', 'ResetPassword'];

/** Returns a function that runs a session mutation, then returns to the screen that asked for it. */
export function useSubmitSession(mutation) {
  const navigation = useNavigation();

  function closeAuthScreens() {
    const { routes } = navigation.getState();
    navigation.pop(routes.filter((route) => AUTH_ROUTE_NAMES.includes(route.name)).length);
  }

  function handleSuccess({ isSignedIn, isDraftDiscarded }) {
    // The screens in the stack still hold the previous account's story and names.
    if (isDraftDiscarded) navigation.popTo('Tabs', { screen: 'Home' });
    else if (isSignedIn) closeAuthScreens();
  }

  return function submitSession(variables) {
    if (mutation.isPending) return;
    Keyboard.dismiss();
    mutation.mutate(variables, { onSuccess: handleSuccess });
  };
}
