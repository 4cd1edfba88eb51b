import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { COLORS, FONTS, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';

import { useBottomInset } from './useInsets';

const findIndexes = (actions, flagName) =>
  actions.flatMap((action, index) => (action[flagName] ? [index] : []));

/** Each action is `{ label, icon, onPress, isDestructive?, isDisabled? }`. Cancel is appended. */
export function useActionMenu() {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const paddingBottom = useBottomInset();

  return function showActionMenu({ title, actions }) {
    const rows = [...actions, { label: t('cancel'), icon: 'close' }];
    showActionSheetWithOptions(
      {
        title,
        options: rows.map((row) => row.label),
        icons: rows.map(({ icon, isDestructive }) => (
          <Icon
            key={icon}
            name={icon}
            size={22}
            color={isDestructive ? 'danger' : 'textSecondary'}
          />
        )),
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: findIndexes(actions, 'isDestructive'),
        disabledButtonIndices: findIndexes(actions, 'isDisabled'),
        destructiveColor: COLORS.danger,
        containerStyle: { ...styles.sheet, paddingBottom },
        titleTextStyle: styles.title,
        textStyle: styles.option,
      },
      (index) => actions[index]?.onPress(),
    );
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
