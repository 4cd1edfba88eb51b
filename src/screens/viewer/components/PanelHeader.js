import { useTranslation } from 'react-i18next';

import { Header } from '@/components/navigation/Header';

/** The header of a screen about one panel. */
export function PanelHeader({ title, comic, index, right }) {
  const { t } = useTranslation('viewer');

  return (
    <Header
      title={title}
      subtitle={t('panelPosition', { number: index + 1, total: comic.panelCount })}
      backIcon="close"
      backLabel={t('common:close')}
      right={right}
    />
  );
}
