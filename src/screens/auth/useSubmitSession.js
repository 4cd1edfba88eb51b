import { Keyboard } from 'react-native';

import { useSingleFlight } from '@/hooks/useSingleFlight';

/** Returns a function that runs a session mutation. The navigator then removes the auth screens. */
export function useSubmitSession(mutation) {
  return useSingleFlight((variables) => {
    Keyboard.dismiss();
    // The form shows the mutation's error.
    return mutation.mutateAsync(variables).catch(() => {});
  });
}
