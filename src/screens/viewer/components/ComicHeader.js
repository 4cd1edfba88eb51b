import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/components/feedback/useActionMenu';
import { Header } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useComicActions } from '../hooks/useComicActions';

/** The title, and a menu of secondary actions. Only a finished comic has a `translateAction`. */
export function ComicHeader({ comic, translateAction }) {
  const { t } = useTranslation('viewer');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showActionMenu = useActionMenu();
  const { renameAction, deleteAction } = useComicActions(comic);
  const hasArt = comic.panelsDone > 0;
  const isEpisode = comic.episodeNumber > 1 || comic.episodeCount > 1;

  const labels = [
    isEpisode && t('episode', { number: comic.episodeNumber }),
    hasArt && t('aiMade'),
  ];
  const reportAction = hasArt && {
    label: t('export:report.action'),
    icon: 'flag-outline',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('Report', { comicId: comic.id }),
  };
  const actions = [renameAction, translateAction, reportAction, deleteAction].filter(Boolean);
  const openMenu = () => showActionMenu({ actions });

  return (
    <Header
      title={comic.title}
      subtitle={labels.filter(Boolean).join(' · ')}
      right={<IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={openMenu} />}
    />
  );
}
