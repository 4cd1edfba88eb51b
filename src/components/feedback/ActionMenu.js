import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheetIOS, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COLORS, FONTS, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useBottomInset } from '@/hooks/useInsets';

const findIndexes = (actions, flagName) =>
  actions.flatMap((action, index) => (action[flagName] ? [index] : []));

const renderIcon = ({ icon, isDestructive }) => (
  <Icon key={icon} name={icon} size={22} color={isDestructive ? 'danger' : 'textSecondary'} />
);

function useSheetOptions({ title, actions, onClose }) {
  const { t } = useTranslation();
  const rows = [...actions, { label: t('cancel'), icon: 'close' }];
  const options = {
    title,
    options: rows.map((row) => row.label),
    cancelButtonIndex: actions.length,
    destructiveButtonIndex: findIndexes(actions, 'isDestructive'),
    disabledButtonIndices: findIndexes(actions, 'isDisabled'),
  };

  function selectRow(index) {
    onClose(index < actions.length);
    actions[index]?.onPress();
  }

  return { rows, options, selectRow };
}

/** The library cannot dismiss its sheet, so each menu mounts a provider of its own. */
export function ActionMenu(props) {
  const { ActionSheetProvider } = useServices();
  const { rows, options, selectRow } = useSheetOptions(props);
  const paddingBottom = useBottomInset();
  const providerRef = useRef(null);

  const showSheet = useEffectEvent(() => {
    const appearance = {
      icons: rows.map(renderIcon),
      destructiveColor: COLORS.danger,
      containerStyle: { ...styles.sheet, paddingBottom },
      titleTextStyle: styles.title,
      textStyle: styles.option,
    };
    const sheetOptions = { ...options, ...appearance };
    providerRef.current.showActionSheetWithOptions(sheetOptions, selectRow);
    return sheetOptions;
  });

  useEffect(() => {
    const sheetOptions = showSheet();
    return () => {
      // The library keeps its Android back handler when an open sheet unmounts. Without a
      // `cancelButtonIndex`, that handler passes the press on.
      sheetOptions.cancelButtonIndex = undefined;
    };
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ActionSheetProvider ref={providerRef} useCustomActionSheet>
        <View />
      </ActionSheetProvider>
    </View>
  );
}

/** The iOS system sheet, shown while this component is mounted. */
export function SystemActionMenu(props) {
  const { options, selectRow } = useSheetOptions(props);

  const showSheet = useEffectEvent((onSelect) =>
    ActionSheetIOS.showActionSheetWithOptions(options, (index) => {
      onSelect();
      selectRow(index);
    }),
  );

  useEffect(() => {
    let isOpen = true;
    showSheet(() => (isOpen = false));
    return () => {
      // Without an open sheet, dismissActionSheet logs a warning.
      if (isOpen) ActionSheetIOS.dismissActionSheet();
    };
  }, []);

  return null;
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
