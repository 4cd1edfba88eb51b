import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/components/feedback/useActionMenu';
import { Header } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useEditActions } from '../hooks/useEditActions';

/** The title, and a menu of the rarer actions. `translate` is the menu action of a finished comic. */
export function ComicHeader({ comic, translate }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showActionMenu = useActionMenu();
  const { rename, deleteComic } = useEditActions(comic);
  const hasArt = comic.panelsDone > 0;
  const isEpisode = comic.episodeNumber > 1 || comic.episodeCount > 1;

  const labels = [
    isEpisode && t('episode', { number: comic.episodeNumber }),
    hasArt && t('aiMade'),
  ];
  const report = hasArt && {
    label: t('export:report.action'),
    icon: 'flag-outline',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('Report', { comicId: comic.id }),
  };
  const actions = [rename, translate, report, deleteComic].filter(Boolean);
  const openMenu = () => showActionMenu({ actions });

  return (
    <Header
      title={comic.title}
      subtitle={labels.filter(Boolean).join(' · ')}
      right={<IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={openMenu} />}
    />
  );
}
