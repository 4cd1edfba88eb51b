import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, SIZES, SPACING } from '@/constants/theme';

import { METHOD_ICONS } from '../photo-methods';

const METHODS = Object.keys(METHOD_ICONS);

/** Both sources stay available. Once there is a photo they shrink to make room for Next. */
export function PhotoFooter({ hasPhoto, canContinue, picker, onNext }) {
  const { t } = useTranslation('create');
  const isPicking = Boolean(picker.pendingMethod);

  const getSourceProps = (method) => ({
    icon: METHOD_ICONS[method],
    label: t(`photo.${method}`),
    isDisabled: isPicking,
    onPress: () => picker.pickPhoto(method),
  });

  if (!hasPhoto) {
    return METHODS.map((method) => (
      <Button
        key={method}
        variant={method === 'library' ? 'primary' : 'secondary'}
        isLoading={picker.pendingMethod === method}
        {...getSourceProps(method)}
      />
    ));
  }
  return (
    <View style={styles.row}>
      {METHODS.map((method) => (
        <IconButton key={method} style={styles.source} {...getSourceProps(method)} />
      ))}
      <Button
        label={t('common:next')}
        isDisabled={!canContinue}
        isLoading={isPicking}
        onPress={onNext}
        style={styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  source: { width: SIZES.button, height: SIZES.button, backgroundColor: COLORS.surfaceRaised },
  next: { flex: 1 },
});
