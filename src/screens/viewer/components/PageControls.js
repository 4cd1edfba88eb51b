import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useStartNextEpisode } from '@/queries/draft-actions';
import { useShareActions } from '@/screens/export/hooks/useShareActions';

import { useIsEditingDisabled } from '../hooks/useIsEditingDisabled';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { Toolbar } from './Toolbar';

/** In a short window, `hasNotice` collapses the controls to one row, so the page keeps its size. */
export function PageControls({ comic, hasNotice, onEdit }) {
  const { t } = useTranslation('viewer');
  const isShortWindow = useIsShortWindow();
  const sharing = useShareActions(comic);
  const startNextEpisode = useStartNextEpisode();
  const isEditingDisabled = useIsEditingDisabled(comic);

  const actions = [
    {
      label: t('export:actions.shareMenu'),
      icon: 'share-outline',
      isLoading: sharing.isPreparing,
      isDisabled: sharing.isDisabled,
      onPress: sharing.openShareMenu,
    },
    {
      label: t('actions.edit'),
      icon: 'create-outline',
      isDisabled: isEditingDisabled,
      onPress: onEdit,
    },
    {
      label: t('actions.nextEpisode'),
      icon: 'play-forward-outline',
      onPress: () => startNextEpisode(comic),
    },
  ];

  const linkButtonProps = {
    label: t('export:actions.shareLink'),
    isCompact: isShortWindow,
    isLoading: sharing.isSharingLink,
    isDisabled: sharing.isDisabled,
    onPress: sharing.shareLink,
  };

  if (isShortWindow && hasNotice) {
    return (
      <View style={styles.row}>
        <Toolbar actions={actions} isIconOnly />
        <Button {...linkButtonProps} style={styles.linkButton} />
      </View>
    );
  }
  return (
    <>
      <Toolbar actions={actions} />
      <Button {...linkButtonProps} icon="link" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  linkButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
