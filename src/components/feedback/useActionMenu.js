import { useActionSheet } from '@expo/react-native-action-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActionSheetIOS, Platform, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COLORS, FONTS, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useInsets';

const findIndexes = (actions, flagName) =>
  actions.flatMap((action, index) => (action[flagName] ? [index] : []));

const renderIcon = ({ icon, isDestructive }) => (
  <Icon key={icon} name={icon} size={22} color={isDestructive ? 'danger' : 'textSecondary'} />
);

function useIsScreenReaderEnabledRef() {
  const isEnabledRef = useRef(false);

  useEffect(() => {
    const setIsEnabled = (isEnabled) => (isEnabledRef.current = isEnabled);
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabledRef;
}

/** Each action is `{ label, icon, onPress, isDestructive?, isDisabled? }`. Cancel is appended. */
export function useActionMenu() {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const paddingBottom = useBottomInset();
  const isScreenReaderEnabledRef = useIsScreenReaderEnabledRef();

  return function showActionMenu({ title, actions }) {
    const rows = [...actions, { label: t('cancel'), icon: 'close' }];
    const runAction = (index) => actions[index]?.onPress();
    const menu = {
      title,
      options: rows.map((row) => row.label),
      cancelButtonIndex: actions.length,
      destructiveButtonIndex: findIndexes(actions, 'isDestructive'),
      disabledButtonIndices: findIndexes(actions, 'isDisabled'),
    };

    // On iOS the library's sheet is one accessibility element, whose rows VoiceOver cannot reach.
    if (Platform.OS === 'ios' && isScreenReaderEnabledRef.current) {
      ActionSheetIOS.showActionSheetWithOptions(menu, runAction);
      return;
    }

    const appearance = {
      icons: rows.map(renderIcon),
      destructiveColor: COLORS.danger,
      containerStyle: { ...styles.sheet, paddingBottom },
      titleTextStyle: styles.title,
      textStyle: styles.option,
    };
    showActionSheetWithOptions({ ...menu, ...appearance }, runAction);
  };
}

const styles = StyleSheet.create({
  sheet: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: COLORS.surface,
  },
  title: { ...TYPOGRAPHY.heading, color: COLORS.text },
  option: { color: COLORS.text, fontFamily: FONTS.medium, fontSize: 15 },
});
