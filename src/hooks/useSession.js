import { useSelector } from '@legendapp/state/react';

import { useServices } from '@/context/ServicesContext';

export function useSession() {
  const token = useSelector(useServices().session.token$);
  return { token, isSignedIn: Boolean(token) };
}
