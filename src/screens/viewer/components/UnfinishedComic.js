import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/navigation/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import { filterPanels } from '@/utils/comic-status';

import { useEditActions } from '../hooks/useEditActions';
import { useRenderRetry } from '../hooks/useRenderRetry';
import { ComicHeader } from './ComicHeader';
import { PanelGrid } from './PanelGrid';
import { PanelReader } from './PanelReader';
import { UpdateProgress } from './UpdateStatus';

// The same choices cannot succeed after these.
const FINAL_CODES = ['unsafe', 'photo_expired', 'unprintable_text'];

const OUTCOME_MARKS = {
  canceled: { icon: 'stop-circle-outline', tone: 'primary' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  photo_expired: { icon: 'image-outline', tone: 'warning' },
  unsafe: { icon: 'hand-left-outline', tone: 'warning' },
};

/** "Try again", or a new comic when the same choices cannot succeed. */
function RetryControls({ comic }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { retryRender, isPending, error } = useRenderRetry(comic);
  const isFinal = FINAL_CODES.includes(error ? getErrorCode(error) : comic.failureCode);

  return (
    <>
      {error && <Notice message={getErrorMessage(error)} />}
      {isFinal ? (
        <Button
          label={t('createComic')}
          icon="add"
          onPress={() => navigation.replace('CreatePhoto')}
        />
      ) : (
        <Button
          label={t('common:retry')}
          icon="refresh"
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={retryRender}
        />
      )}
    </>
  );
}

/** A failed or canceled comic: what happened, the panels that were finished, and what to do. */
export function UnfinishedComic({ comic }) {
  const { t } = useTranslation('library');
  const { rename, deleteComic } = useEditActions(comic);
  const [openSlideIndex, setOpenSlideIndex] = useState(null);
  const panels = filterPanels(comic, 'done');
  const outcome = comic.failureCode in OUTCOME_MARKS ? comic.failureCode : comic.status;

  if (openSlideIndex !== null) {
    return (
      <PanelReader
        comic={comic}
        panels={panels}
        initialSlideIndex={openSlideIndex}
        onClose={() => setOpenSlideIndex(null)}
      />
    );
  }

  return (
    <Screen
      header={<ComicHeader title={comic.title} menuActions={[rename, deleteComic]} />}
      footer={
        <>
          {comic.isUpdating && <UpdateProgress comic={comic} />}
          <RetryControls comic={comic} />
        </>
      }
      contentStyle={styles.content}
    >
      <EmptyState
        {...OUTCOME_MARKS[outcome]}
        illustration={panels.length > 0 ? <View /> : undefined}
        title={t(`outcomes.${outcome}.title`)}
        message={t(`outcomes.${outcome}.message`)}
        style={styles.outcome}
      >
        {comic.creditUsed === 'free' && (
          <Badge icon="sparkles" label={t('creditReturned')} style={styles.credit} />
        )}
      </EmptyState>
      {panels.length > 0 && (
        <PanelGrid comic={comic} panels={panels} onSelect={setOpenSlideIndex} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  outcome: { flexGrow: 0, paddingHorizontal: 0, paddingTop: SPACING.sm },
  credit: { alignSelf: 'center', marginTop: SPACING.sm },
});
