import { AccessibilityInfo, Platform } from 'react-native';

import { useShowDialog } from '@/context/DialogContext';

/** Each action is `{ label, icon, onPress, isDestructive?, isDisabled? }`. Cancel is appended. */
export function useActionMenu() {
  const showDialog = useShowDialog();

  return async function showActionMenu({ title, actions }) {
    // On iOS the library's sheet is one accessibility element, whose rows VoiceOver cannot reach.
    const isVoiceOverEnabled =
      Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
    showDialog(isVoiceOverEnabled ? 'systemMenu' : 'menu', { title, actions });
  };
}
