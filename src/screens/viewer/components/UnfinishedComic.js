import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/navigation/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useReviseStory } from '@/queries/draft-actions';
import { filterPanels } from '@/utils/comic-status';

import { useProgressNotice } from '../hooks/useComicNotice';
import { ComicHeader } from './ComicHeader';
import { ComicNotice } from './ComicNotice';
import { PanelGrid } from './PanelGrid';
import { PanelReader } from './PanelReader';

// A retry with the same choices would fail again.
const PERMANENT_FAILURE_CODES = ['unsafe', 'photo_expired'];

const OUTCOME_ICONS = {
  canceled: { icon: 'stop-circle-outline', tone: 'primary' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  photo_expired: { icon: 'image-outline', tone: 'warning' },
  unsafe: { icon: 'hand-left-outline', tone: 'warning' },
};

/** Both buttons reopen Create with the comic's choices: on Options, or on Story. */
function RetryControls({ comic }) {
  const { t } = useTranslation('viewer');
  const reviseStory = useReviseStory();
  const isPermanent = PERMANENT_FAILURE_CODES.includes(comic.failureCode);

  return (
    <>
      {!isPermanent && (
        <Button
          label={t('common:retry')}
          icon="refresh"
          onPress={() => reviseStory(comic, { step: 'options' })}
        />
      )}
      <Button
        label={t(
          comic.failureCode === 'photo_expired' ? 'actions.choosePhoto' : 'actions.changeStory',
        )}
        variant={isPermanent ? 'primary' : 'secondary'}
        onPress={() => reviseStory(comic)}
      />
    </>
  );
}

/** A failed or canceled comic: its outcome, its finished panels and the retry buttons. */
export function UnfinishedComic({ comic }) {
  const { t } = useTranslation('viewer');
  const [openSlideIndex, setOpenSlideIndex] = useState(null);
  const progressNotice = useProgressNotice(comic);
  const panels = filterPanels(comic, 'done');
  const outcome = comic.failureCode in OUTCOME_ICONS ? comic.failureCode : comic.status;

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
      header={<ComicHeader comic={comic} />}
      footer={
        <>
          {progressNotice && <ComicNotice {...progressNotice} />}
          <RetryControls comic={comic} />
        </>
      }
      contentStyle={styles.content}
    >
      <EmptyState
        {...OUTCOME_ICONS[outcome]}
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
