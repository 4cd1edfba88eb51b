import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ComicLoader } from '@/components/comic/ComicLoader';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useTextCheck } from '@/queries/printable-characters';
import { getErrorMessage } from '@/services/api/errors';
import limits from '@/services/api/limits.json';

import { PanelHeader } from './components/PanelHeader';
import { PanelStage } from './components/PanelStage';
import { changeBalloon, getPanelLettering, normalizeLine } from './editor/lettering';
import { LetteringForm } from './editor/LetteringForm';
import { LetteringPreview } from './editor/LetteringPreview';
import { useLetteringDraft } from './editor/useLetteringDraft';
import { useLetteringPreview } from './editor/useLetteringPreview';
import { useIsEditingDisabled } from './hooks/useIsEditingDisabled';

// In a shorter window, only the field fits above the keyboard.
const MIN_HEIGHT_FOR_PREVIEW_ABOVE_KEYBOARD = 640;

const listFields = ({ captionText, balloons, soundEffect }) => [
  [captionText, limits.captionText],
  ...balloons.map(({ text }) => [text, limits.balloonText]),
  [soundEffect, limits.soundEffect],
];

/** Any field may be empty: it is then not printed. */
function useLetteringCheck() {
  const getTextError = useTextCheck();

  return (text, { maxLength }) => getTextError(normalizeLine(text), { minLength: 0, maxLength });
}

/** The props of a Notice about the whole panel, or undefined. */
function useEditorNotice(draft, preview) {
  const { t } = useTranslation('editor');

  if (draft.saveError) return { message: getErrorMessage(draft.saveError, 'text') };
  if (preview.isOverflowing) return { message: t('errors:text_does_not_fit') };
  if (draft.earlierFailureCode) {
    return { tone: 'warning', message: t(`unsaved.${draft.earlierFailureCode}`) };
  }
  return preview.isUnavailable ? { tone: 'warning', message: t('previewUnavailable') } : undefined;
}

function PanelEditor({ comic, panel }) {
  const { t } = useTranslation('editor');
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_PREVIEW_ABOVE_KEYBOARD;
  const isEditingDisabled = useIsEditingDisabled(comic);
  const getTextError = useLetteringCheck();
  const draft = useLetteringDraft(comic.id, panel);
  const { editedLettering, editLettering, isSaving } = draft;
  const lettering = editedLettering ?? getPanelLettering(panel);
  const isValid = listFields(lettering).every((field) => !getTextError(...field));
  const preview = useLetteringPreview({ comicId: comic.id, panel, editedLettering, isValid });
  const notice = useEditorNotice(draft, preview);
  const isRefused = !isValid || (preview.isCurrent && preview.isOverflowing);

  const saveButton = (
    <Button
      label={t('common:save')}
      isCompact
      isLoading={isSaving}
      isDisabled={!draft.isDirty || isRefused || isEditingDisabled}
      onPress={draft.saveLettering}
    />
  );
  const renderPreview = (size) => (
    <LetteringPreview
      comic={comic}
      panel={panel}
      balloons={lettering.balloons}
      preview={preview}
      size={size}
      onMoveBalloon={(key, box) => editLettering(changeBalloon(lettering, key, { box }))}
    />
  );

  return (
    <Screen
      header={
        <PanelHeader title={t('title')} comic={comic} index={panel.index} right={saveButton} />
      }
      isScrollable={false}
    >
      {!(isKeyboardVisible && isShortWindow) && (
        <PanelStage
          comic={comic}
          renderPanel={renderPreview}
          style={[styles.stage, isKeyboardVisible && styles.shortStage]}
        />
      )}
      {notice && <Notice {...notice} style={styles.notice} />}
      <LetteringForm
        comic={comic}
        panel={panel}
        lettering={lettering}
        previewBoxes={preview.boxes}
        getTextError={getTextError}
        isLocked={isSaving}
        onChange={editLettering}
      />
    </Screen>
  );
}

export function PanelEditorScreen({ route }) {
  const { comicId, index } = route.params;
  const renderComic = (comic) => <PanelEditor comic={comic} panel={comic.panels[index]} />;
  return <ComicLoader comicId={comicId} renderComic={renderComic} />;
}

const styles = StyleSheet.create({
  stage: { flex: 0.9, marginHorizontal: SPACING.gutter },
  shortStage: { flex: 0.7 },
  notice: {
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
