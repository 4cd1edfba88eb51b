import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

/** Reads and replaces the routes of the root stack, from any screen or from none. */
export function useRootStack() {
  const container = use(NavigationContainerRefContext);

  return {
    getRoutes: () => container.getRootState().routes,
    setRoutes: (routes) => container.resetRoot({ index: routes.length - 1, routes }),
  };
}
