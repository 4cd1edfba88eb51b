import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { useActionMenu } from '@/hooks/useActionMenu';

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
