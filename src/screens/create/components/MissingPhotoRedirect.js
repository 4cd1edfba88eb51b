import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { Screen } from '@/components/navigation/Screen';

/** Replaces an editor whose photo has left the draft, and closes it. */
export function MissingPhotoRedirect() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));

  return <Screen />;
}
