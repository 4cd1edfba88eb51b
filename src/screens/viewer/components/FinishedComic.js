import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CaptionLanguagePicker } from '@/components/comic/CaptionLanguagePicker';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/context/ServicesContext';
import { listReadingUrls } from '@/queries/comic-cache';
import { useShareActions } from '@/screens/export/useShareActions';
import { getPanelImageUrl } from '@/utils/panels';

import { useEditActions } from '../hooks/useEditActions';
import { useLanguageChange } from '../hooks/useLanguageChange';
import { usePanelRedo } from '../hooks/usePanelRedo';
import { useReaderState } from '../hooks/useReaderState';
import { ComicHeader } from './ComicHeader';
import { PageControls } from './PageControls';
import { PanelControls } from './PanelControls';
import { PanelPager } from './PanelPager';
import { ReaderLayout } from './ReaderLayout';
import { UpdateStatus } from './UpdateStatus';
import { ZoomablePage } from './ZoomablePage';

const MODES = ['page', 'panels'];

/** A done or partial comic, as a whole page or panel by panel. */
export function FinishedComic({ comic }) {
  const { t } = useTranslation('library');
  const { fileCache } = useServices();
  const [mode, setMode] = useState('page');
  const reader = useReaderState(comic, comic.panels);
  const { rename, deleteComic, createCaptionAction } = useEditActions(comic);
  const share = useShareActions(comic);
  const shareLink = {
    label: t('export:actions.shareLink'),
    icon: 'link',
    isLoading: share.isSharingLink,
    isDisabled: share.isDisabled,
    onPress: share.shareLink,
  };
  const shareImage = {
    label: t('export:actions.shareMenu'),
    icon: 'share-outline',
    isLoading: share.isPreparing,
    isDisabled: share.isDisabled,
    onPress: share.openShareMenu,
  };
  const languageChange = useLanguageChange(comic);
  const redo = usePanelRedo(comic);
  const isPageMode = mode === 'page';

  // A comic that was opened once can be read offline, however old it is.
  useEffect(() => {
    fileCache.prefetch(listReadingUrls(comic));
  }, [fileCache, comic]);

  const tools = [rename, languageChange.action];
  const editCaptions = {
    label: t('actions.editCaptions'),
    icon: 'chatbox-outline',
    onPress: () => setMode('panels'),
  };
  const menuActions = [rename, isPageMode && editCaptions, languageChange.action, deleteComic];

  const header = (
    <>
      <ComicHeader title={comic.title} menuActions={menuActions.filter(Boolean)} />
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={setMode}
        style={styles.modes}
      />
    </>
  );

  const footer = (
    <>
      <UpdateStatus comic={comic} redo={redo} />
      {isPageMode ? (
        <PageControls tools={tools} shareImage={shareImage} shareLink={shareLink} />
      ) : (
        <>
          <PanelControls panelCount={comic.panelCount} {...reader.slideProps} />
          <Button variant="secondary" isCompact {...createCaptionAction(reader.currentPanel)} />
        </>
      )}
    </>
  );

  const renderContent = (frame) =>
    isPageMode ? (
      <ZoomablePage
        comic={comic}
        frame={frame}
        onZoomChange={(isZoomed) => reader.setAreControlsVisible(!isZoomed)}
        onTap={reader.toggleControls}
      />
    ) : (
      <PanelPager
        comic={comic}
        frame={frame}
        onTap={reader.toggleControls}
        {...reader.slideProps}
      />
    );

  return (
    <>
      <ReaderLayout
        backdropUrl={isPageMode ? comic.thumbnailUrl : getPanelImageUrl(reader.currentPanel)}
        header={header}
        footer={footer}
        areControlsVisible={reader.areControlsVisible}
        renderContent={renderContent}
      />
      <CaptionLanguagePicker {...languageChange.pickerProps} />
    </>
  );
}

const styles = StyleSheet.create({ modes: { alignSelf: 'center', width: '64%' } });
