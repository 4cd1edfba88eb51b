import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** In a short window the viewer's controls are compact, which leaves more height to the page. */
export const useIsShortWindow = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
