import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ComicLoader } from '@/components/comic/ComicLoader';
import { LetteredPanel } from '@/components/comic/LetteredPanel';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRefreshComic, useRestoreVersionMutation } from '@/queries/comic-edits';
import { removeComicUpdate, useComicUpdate } from '@/state/comic-updates';
import { getPanelAspectRatio } from '@/utils/aspect-ratios';

import { PanelHeader } from './components/PanelHeader';
import { PanelStage } from './components/PanelStage';
import { VersionPicker } from './components/VersionPicker';
import { useCloseWhen } from './hooks/useCloseWhen';

/** After a redraw, the labels distinguish the new version from the one that it replaced. */
function getLabelKey(id, panel, readyRedraw) {
  if (readyRedraw && id === panel.versions.at(-1).id) return 'new';
  if (id === readyRedraw?.previousVersionId) return 'before';
  return id === panel.versionId ? 'current' : 'numbered';
}

function PanelVersions({ comic, index }) {
  const { t } = useTranslation('editor', { keyPrefix: 'versions' });
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const restoreMutation = useRestoreVersionMutation(comic.id, index);
  const refreshComic = useRefreshComic(comic.id);
  const update = useComicUpdate({ comicId: comic.id, kind: 'redraw', index });
  const [readyRedraw] = useState(update?.status === 'ready' ? update : undefined);
  const panel = comic.panels[index];
  const [selectedId, setSelectedId] = useState(panel.versionId);
  const [isChosen, setIsChosen] = useState(false);
  const isCurrent = selectedId === panel.versionId;
  useCloseWhen(isChosen);

  const chooseVersion = useSingleFlight(async () => {
    try {
      if (!isCurrent) await restoreMutation.mutateAsync(selectedId);
      if (update?.status === 'ready') removeComicUpdate(update);
      setIsChosen(true);
    } catch (error) {
      showError(error);
      refreshComic();
    }
  });

  const options = panel.versions.map((version, versionIndex) => ({
    ...version,
    label: t(getLabelKey(version.id, panel, readyRedraw), { number: versionIndex + 1 }),
  }));
  const selectedPanel = { ...panel, ...panel.versions.find(({ id }) => id === selectedId) };

  const renderPanel = (size) => (
    <LetteredPanel panel={selectedPanel} subjectNames={comic.subjectNames} isLarge style={size} />
  );
  const footer = (
    <Button
      label={t(isCurrent ? 'keep' : 'use')}
      isLoading={restoreMutation.isPending}
      isDisabled={!isOnline && !isCurrent}
      onPress={chooseVersion}
    />
  );

  return (
    <Screen
      header={
        <PanelHeader title={t(readyRedraw ? 'question' : 'title')} comic={comic} index={index} />
      }
      footer={footer}
      isScrollable={false}
    >
      <PanelStage comic={comic} renderPanel={renderPanel} style={styles.stage} />
      <VersionPicker
        options={options}
        aspectRatio={getPanelAspectRatio(comic)}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
    </Screen>
  );
}

export function PanelVersionsScreen({ route }) {
  const { comicId, index } = route.params;
  const renderComic = (comic) => <PanelVersions comic={comic} index={index} />;
  return <ComicLoader comicId={comicId} renderComic={renderComic} />;
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.lg },
});
