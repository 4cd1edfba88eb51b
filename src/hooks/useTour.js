import { useSelector } from '@legendapp/state/react';

import { preferences$, updatePreferences } from '@/state/preferences';

const markTourSeen = () => updatePreferences({ tourSeen: true });

export function useTour() {
  return { isTourSeen: useSelector(preferences$.tourSeen), markTourSeen };
}
