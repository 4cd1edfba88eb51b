import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

/** The window's dimensions, with the width limited to the column in which the screens are shown. */
export function useContentSize() {
  const window = useWindowDimensions();
  return { ...window, width: Math.min(window.width, SIZES.maxContentWidth) };
}
