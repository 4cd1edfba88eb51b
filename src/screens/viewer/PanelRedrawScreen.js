import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ComicLoader } from '@/components/comic/ComicLoader';
import { LetteredPanel } from '@/components/comic/LetteredPanel';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Input } from '@/components/ui/Input';
import { SPACING } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshComic } from '@/queries/comic-edits';
import { useEntitlement } from '@/queries/entitlement';
import limits from '@/services/api/limits.json';
import { canDraw } from '@/utils/comic-status';

import { PanelHeader } from './components/PanelHeader';
import { PanelStage } from './components/PanelStage';
import { usePanelRedraw } from './hooks/usePanelRedraw';

function ExhaustedAllowance({ comicId }) {
  const { t } = useTranslation('editor', { keyPrefix: 'redraw' });
  const navigation = useNavigation();
  const { isPro } = useEntitlement();
  const refreshComic = useEffectEvent(useRefreshComic(comicId));

  // Subscribing raises the allowance.
  useEffect(() => {
    if (isPro) refreshComic();
  }, [isPro]);

  if (isPro) return <Notice tone="warning" message={t('exhausted')} />;
  return (
    <>
      <Notice
        tone="primary"
        message={t('proOffer', { limit: limits.allowances.redrawsPerComic.pro })}
      />
      <Button label={t('goPro')} icon="sparkles" onPress={() => navigation.navigate('Paywall')} />
    </>
  );
}

function RedrawControls({ comic, redraw }) {
  const { t } = useTranslation('editor', { keyPrefix: 'redraw' });
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <>
      {redraw.failureMessage && <Notice message={redraw.failureMessage} />}
      <Input
        label={t('noteLabel')}
        placeholder={t('notePlaceholder')}
        value={redraw.note}
        onChangeText={redraw.setNote}
        error={redraw.noteError}
        editable={!redraw.isPending}
        characterLimit={limits.note.maxLength}
        multiline
        isCompact
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {!isKeyboardVisible && comic.redrawsLeft > 0 && (
        <Footnote icon="brush-outline" text={t('allowance', { count: comic.redrawsLeft })} />
      )}
      <Button
        label={t('start')}
        isLoading={redraw.isPending}
        isDisabled={!isOnline || Boolean(redraw.noteError)}
        onPress={redraw.startRedraw}
        style={styles.button}
      />
    </>
  );
}

function PanelRedraw({ comic, index }) {
  const { t } = useTranslation('editor');
  const panel = comic.panels[index];
  const redraw = usePanelRedraw(comic, panel);

  function renderControls() {
    if (!canDraw(comic)) return <Notice tone="warning" message={t('errors:photo_expired')} />;
    if (comic.redrawsLeft === 0 && !panel.isRedrawing) {
      return <ExhaustedAllowance comicId={comic.id} />;
    }
    return <RedrawControls comic={comic} redraw={redraw} />;
  }

  const renderPanel = (size) => (
    <LetteredPanel panel={panel} subjectNames={comic.subjectNames} isLarge style={size} />
  );

  return (
    <Screen
      header={<PanelHeader title={t('redraw.title')} comic={comic} index={index} />}
      contentStyle={styles.content}
    >
      <PanelStage comic={comic} renderPanel={renderPanel} />
      {renderControls()}
    </Screen>
  );
}

export function PanelRedrawScreen({ route }) {
  const { comicId, index } = route.params;
  const renderComic = (comic) => <PanelRedraw comic={comic} index={index} />;
  return <ComicLoader comicId={comicId} renderComic={renderComic} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: 0 },
  button: { marginTop: SPACING.xs },
});
