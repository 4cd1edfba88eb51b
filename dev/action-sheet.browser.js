import { ActionSheetProvider } from '@expo/react-native-action-sheet';

/** A browser has no native animation driver, and warns when one is requested. */
export function BrowserActionSheetProvider(props) {
  return <ActionSheetProvider {...props} useNativeDriver={false} />;
}
