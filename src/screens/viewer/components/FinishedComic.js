import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CaptionLanguagePicker } from '@/components/comic/CaptionLanguagePicker';
import { useActionMenu } from '@/components/feedback/useActionMenu';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { listReadingUrls } from '@/queries/comic-cache';

import { useComicNotice } from '../hooks/useComicNotice';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useLanguageChange } from '../hooks/useLanguageChange';
import { usePanelActions } from '../hooks/usePanelActions';
import { useReaderState } from '../hooks/useReaderState';
import { useReveal } from '../hooks/useReveal';
import { listLocatedPanels } from '../reader-geometry';
import { ComicHeader } from './ComicHeader';
import { ComicNotice } from './ComicNotice';
import { PageControls } from './PageControls';
import { PanelControls } from './PanelControls';
import { PanelPager } from './PanelPager';
import { ReaderLayout } from './ReaderLayout';
import { Toolbar } from './Toolbar';
import { ZoomablePage } from './ZoomablePage';

const MODES = ['page', 'panels'];

function PanelChoiceControls({ onCancel }) {
  const { t } = useTranslation('viewer');
  useAnnouncement(t('choosePanel'));

  return (
    <>
      <Text variant="heading" align="center">
        {t('choosePanel')}
      </Text>
      <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
}

/** A done or partial comic, as a whole page or panel by panel. `isNew` reveals the page. */
export function FinishedComic({ comic, isNew }) {
  const { t } = useTranslation('viewer');
  const { fileCache } = useServices();
  const showActionMenu = useActionMenu();
  const [mode, setMode] = useState('page');
  const [isChoosingPanel, setIsChoosingPanel] = useState(false);
  const reader = useReaderState(comic, comic.panels);
  const revealProgress = useReveal(comic, isNew);
  const languageChange = useLanguageChange(comic);
  const panelActions = usePanelActions(comic);
  const notice = useComicNotice(comic, panelActions);
  const isShortWindow = useIsShortWindow();
  const isPageMode = mode === 'page';
  // In a short window the panel mode has height only for the progress of an update.
  const isNoticeVisible = Boolean(notice) && (isPageMode || !isShortWindow || notice.isBusy);

  // A comic that was opened once can be read offline, however old it is.
  useEffect(() => {
    fileCache.prefetchFiles(listReadingUrls(comic));
  }, [fileCache, comic]);

  function selectMode(nextMode) {
    setMode(nextMode);
    setIsChoosingPanel(false);
  }

  function startEditing() {
    if (listLocatedPanels(comic).length > 0) setIsChoosingPanel(true);
    else selectMode('panels');
  }

  function openPanelMenu(panel) {
    const readAction = {
      label: t('actions.readFromHere'),
      icon: 'expand-outline',
      onPress() {
        reader.slideProps.onSelect(panel.index);
        selectMode('panels');
      },
    };
    setIsChoosingPanel(false);
    showActionMenu({
      title: t('panelLabel', { number: panel.index + 1 }),
      actions: [...panelActions.listPanelActions(panel), readAction],
    });
  }

  function renderControls() {
    if (isChoosingPanel) return <PanelChoiceControls onCancel={() => setIsChoosingPanel(false)} />;
    if (isPageMode) {
      return <PageControls comic={comic} hasNotice={isNoticeVisible} onEdit={startEditing} />;
    }
    return (
      <>
        <PanelControls comic={comic} {...reader.slideProps} />
        <Toolbar actions={panelActions.listPanelActions(reader.currentPanel)} />
      </>
    );
  }

  const renderContent = (frame) =>
    isPageMode ? (
      <ZoomablePage
        comic={comic}
        frame={frame}
        revealProgress={revealProgress}
        isChoosingPanel={isChoosingPanel}
        onZoomChange={(isZoomed) => reader.setAreControlsVisible(!isZoomed)}
        onTap={reader.toggleControls}
        onSelectPanel={reader.areControlsVisible ? openPanelMenu : reader.toggleControls}
      />
    ) : (
      <PanelPager
        comic={comic}
        frame={frame}
        onTap={reader.toggleControls}
        {...reader.slideProps}
      />
    );

  const header = (
    <>
      <ComicHeader comic={comic} translateAction={languageChange.action} />
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
        style={styles.modes}
      />
    </>
  );
  const footer = (
    <>
      {isNoticeVisible && <ComicNotice {...notice} />}
      {renderControls()}
    </>
  );

  return (
    <>
      <ReaderLayout
        backdropUrl={isPageMode ? comic.thumbnailUrl : undefined}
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
