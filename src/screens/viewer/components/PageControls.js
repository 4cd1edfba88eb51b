import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useStartNextEpisode } from '@/queries/draft-actions';
import { useShareActions } from '@/screens/export/useShareActions';

import { useIsEditingDisabled } from '../hooks/useEditActions';
import { Toolbar } from './Toolbar';

// In a lower window the page needs the space.
const MIN_HEIGHT_FOR_LARGE_BUTTON = 700;

export function PageControls({ comic, onEdit }) {
  const { t } = useTranslation('library');
  const { height } = useWindowDimensions();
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

  return (
    <>
      <Toolbar actions={actions} />
      <Button
        label={t('export:actions.shareLink')}
        icon="link"
        isCompact={height < MIN_HEIGHT_FOR_LARGE_BUTTON}
        isLoading={sharing.isSharingLink}
        isDisabled={sharing.isDisabled}
        onPress={sharing.shareLink}
      />
    </>
  );
}
