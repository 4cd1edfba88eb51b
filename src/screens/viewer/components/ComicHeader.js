import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/components/feedback/useActionMenu';
import { Header } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';

export function ComicHeader({ title, menuActions }) {
  const { t } = useTranslation('library');
  const showActionMenu = useActionMenu();
  const openMenu = () => showActionMenu({ actions: menuActions });

  return (
    <Header
      title={title}
      right={<IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={openMenu} />}
    />
  );
}
