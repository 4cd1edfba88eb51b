import { useQuery } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect } from 'react';

/** Undefined until the connection's type is known. */
export function useIsCellular() {
  const { data: isCellular, refetch } = useQuery({
    queryKey: ['is-cellular'],
    queryFn: async () => (await getNetworkStateAsync()).type === 'CELLULAR',
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  });

  useEffect(() => {
    const subscription = addNetworkStateListener(() => refetch());
    return () => subscription.remove();
  }, [refetch]);

  return isCellular;
}
