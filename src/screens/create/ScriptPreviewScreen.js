import { Fragment, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { SPACING } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDraft } from '@/state/draft';
import { getScriptState } from '@/utils/draft-choices';

import { RenderFooter } from './components/RenderFooter';
import { RewriteForm } from './components/script/RewriteForm';
import { ScriptFallback } from './components/script/ScriptFallback';
import { ScriptPanel } from './components/script/ScriptPanel';
import { ScriptTitle } from './components/script/ScriptTitle';
import { VersionPager } from './components/script/VersionPager';
import { useComicOptions } from './hooks/useComicOptions';
import { useScriptWriting } from './hooks/useScriptWriting';
import { useStartRender } from './hooks/useStartRender';

function DroppedFooter({ onWrite }) {
  const { t } = useTranslation('create', { keyPrefix: 'script' });
  const isOnline = useIsOnline();

  return (
    <>
      <Notice message={t('unusable')} tone="warning" />
      <Button label={t('writeNew')} isDisabled={!isOnline} onPress={onWrite} />
    </>
  );
}

function Script({ script, draft, writing, isLocked }) {
  const { t } = useTranslation('create');
  const { scriptPreview: preview, subjects } = draft;

  return (
    <>
      {preview.versions.length > 1 && <VersionPager preview={preview} isLocked={isLocked} />}
      <Fragment key={script.id}>
        <ScriptTitle script={script} draft={draft} isLocked={isLocked} />
        <Footnote icon="pencil" text={t('script.hint')} />
        {script.panels.map((panel, index) => (
          <ScriptPanel
            key={index}
            scriptId={script.id}
            savedPanel={panel}
            panelCount={script.panels.length}
            index={index}
            subjects={subjects}
            isLocked={isLocked}
          />
        ))}
      </Fragment>
      <RewriteForm
        script={script}
        previewsLeft={preview.previewsLeft}
        writing={writing}
        isLocked={isLocked}
      />
    </>
  );
}

export function ScriptPreviewScreen() {
  const { t } = useTranslation('create');
  const draft = useDraft();
  const { options } = useComicOptions(draft);
  const render = useStartRender(options);
  const writing = useScriptWriting(options, { isEnabled: !render.isStarting });
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef(null);
  const { script, dropReason } = getScriptState(draft, options);
  const isBeingReplaced = Boolean(dropReason && draft.scriptPreview.request);
  const hasScript = Boolean(script) && !isBeingReplaced;

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [script?.id]);

  const footer = dropReason ? (
    <DroppedFooter onWrite={writing.writeScript} />
  ) : (
    <RenderFooter render={render} />
  );

  return (
    <Screen
      ref={scrollRef}
      header={<Header title={t('script.title')} />}
      footer={hasScript && !isKeyboardVisible && footer}
      contentStyle={styles.content}
    >
      {hasScript ? (
        <Script script={script} draft={draft} writing={writing} isLocked={render.isStarting} />
      ) : (
        <ScriptFallback subjects={draft.subjects} writing={writing} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
