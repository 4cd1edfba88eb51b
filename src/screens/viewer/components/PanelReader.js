import { useTranslation } from 'react-i18next';

import { Header } from '@/components/navigation/Header';
import { usePreventBack } from '@/hooks/usePreventBack';

import { useReaderState } from '../hooks/useReaderState';
import { PanelControls } from './PanelControls';
import { PanelPager } from './PanelPager';
import { ReaderLayout } from './ReaderLayout';

/** A pager for the finished `panels` of a comic that has no page. */
export function PanelReader({ comic, panels, initialSlideIndex, onClose }) {
  const { t } = useTranslation();
  const reader = useReaderState(comic, panels, initialSlideIndex);
  // The system's back action closes the reader before it leaves the comic.
  usePreventBack(true, onClose);

  return (
    <ReaderLayout
      header={
        <Header title={comic.title} backIcon="close" backLabel={t('close')} onBack={onClose} />
      }
      footer={<PanelControls comic={comic} {...reader.slideProps} />}
      areControlsVisible={reader.areControlsVisible}
      renderContent={(frame) => (
        <PanelPager
          comic={comic}
          frame={frame}
          onTap={reader.toggleControls}
          {...reader.slideProps}
        />
      )}
    />
  );
}
