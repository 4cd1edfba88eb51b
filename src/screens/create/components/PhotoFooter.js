import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import limits from '@/services/api/limits.json';
import { useDraft } from '@/state/draft';

import { METHOD_ICONS } from '../photo-methods';

const METHODS = Object.keys(METHOD_ICONS);

const { maxSubjectCount } = limits.photo;

/** Offline, the user may continue before detection has run. */
function canContinue(subjects, statuses) {
  const isWaitingOffline = statuses.some(({ name }) => name === 'offline');
  return (
    statuses.every(({ name }) => name === 'ready' || name === 'offline') &&
    (subjects.length > 0 || isWaitingOffline) &&
    subjects.length <= maxSubjectCount
  );
}

function PickErrorNotice({ error, isDraftEmpty }) {
  const { t } = useTranslation('photo');
  const isTooNarrow = getErrorCode(error) === 'photo_too_narrow';
  const reason = isTooNarrow ? t('step.tooNarrow') : getErrorMessage(error);

  return <Notice message={isDraftEmpty ? reason : t('step.notUsed', { reason })} />;
}

/** Explains why Next is disabled when the cause is not the shown photo. */
function BlockerNotice({ subjectCount, statuses, photoIndex }) {
  const { t } = useTranslation('photo');
  const refusedIndex = statuses.findIndex(({ isRefused }) => isRefused);

  if (subjectCount > maxSubjectCount) {
    const excessCount = subjectCount - maxSubjectCount;
    return (
      <Notice tone="warning" message={t('step.overLimit', { excessCount, maxSubjectCount })} />
    );
  }
  if (refusedIndex === -1 || statuses[photoIndex].isRefused) return null;
  return <Notice tone="warning" message={t('photos.refused', { number: refusedIndex + 1 })} />;
}

/** Both sources stay available. With a photo or a subject in the draft, they are icons beside Next. */
export function PhotoFooter({ statuses, photoIndex, picker, onNext }) {
  const { t } = useTranslation('photo');
  const { photos, subjects } = useDraft();
  const isDraftEmpty = photos.length === 0 && subjects.length === 0;
  const isPicking = Boolean(picker.pendingMethod);

  const getSourceProps = (method) => ({
    icon: METHOD_ICONS[method],
    label: t(`step.${method}`),
    isDisabled: isPicking,
    onPress: () => picker.changePhoto(method),
  });

  return (
    <>
      {picker.error && <PickErrorNotice error={picker.error} isDraftEmpty={isDraftEmpty} />}
      <BlockerNotice subjectCount={subjects.length} statuses={statuses} photoIndex={photoIndex} />
      {isDraftEmpty ? (
        METHODS.map((method) => (
          <Button
            key={method}
            variant={method === 'library' ? 'primary' : 'secondary'}
            isLoading={picker.pendingMethod === method}
            {...getSourceProps(method)}
          />
        ))
      ) : (
        <View style={styles.row}>
          {METHODS.map((method) => (
            <IconButton key={method} style={styles.source} {...getSourceProps(method)} />
          ))}
          <Button
            label={t('common:next')}
            isDisabled={!canContinue(subjects, statuses)}
            isLoading={isPicking}
            onPress={onNext}
            style={styles.next}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  source: { width: SIZES.button, height: SIZES.button, backgroundColor: COLORS.surfaceRaised },
  next: { flex: 1 },
});
