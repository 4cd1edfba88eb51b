import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useSingleFlight } from '@/hooks/useSingleFlight';

/** Returns a function that runs a session mutation. The navigator then removes the auth screens. */
export function useSubmitSession(mutation) {
  const navigation = useNavigation();

  return useSingleFlight(async (variables) => {
    Keyboard.dismiss();
    // The form shows the mutation's error.
    const result = await mutation.mutateAsync(variables).catch(() => null);
    // The screens in the stack still hold the previous account's story and names.
    if (result?.isDraftDiscarded) navigation.popTo('Tabs', { screen: 'Home' });
  });
}
