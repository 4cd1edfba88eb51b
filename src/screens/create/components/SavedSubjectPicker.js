import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useSubjectsQuery } from '@/queries/subjects';
import { useDraft } from '@/state/draft';
import { addSavedSubject, createSavedSubject, removeDraftSubject } from '@/state/draft-subjects';

import { useSubjectLimit } from '../hooks/useSubjectLimit';
import { SubjectAvatar } from './SubjectAvatar';
import { AVATAR_SIZE, SubjectTile } from './SubjectTile';

/** The draft's copy of a subject takes precedence, and shows before the list has loaded. */
function mergeSubjects(savedSubjects, selectedSubjects) {
  const subjects = [...savedSubjects.map(createSavedSubject), ...selectedSubjects];
  return [...new Map(subjects.map((subject) => [subject.key, subject])).values()];
}

/** The people and pets of earlier comics. A tap adds one to the draft or removes it. */
export function SavedSubjectPicker() {
  const { t } = useTranslation('photo');
  const { isSignedIn } = useSession();
  const query = useSubjectsQuery();
  const runActionWithinLimit = useSubjectLimit();
  const selectedSubjects = useDraft().subjects.filter(({ subjectId }) => subjectId);
  const subjects = mergeSubjects((isSignedIn && query.data) || [], selectedSubjects);

  function renderSubject({ item: subject }) {
    const isSelected = selectedSubjects.includes(subject);
    const name = subject.name.trim() || t(`kind.${subject.kind}`);
    const toggleSubject = () =>
      isSelected
        ? removeDraftSubject(subject.key)
        : runActionWithinLimit(() => addSavedSubject(subject));

    return (
      <SubjectTile
        role="checkbox"
        aria-checked={isSelected}
        aria-label={name}
        caption={name}
        badgeIcon={isSelected ? 'checkmark' : 'add'}
        isSelected={isSelected}
        onPress={toggleSubject}
        style={styles.tile}
      >
        <SubjectAvatar subject={subject} size={AVATAR_SIZE} isMuted={!isSelected} />
      </SubjectTile>
    );
  }

  // Most users have none at first, so there is no skeleton while the list loads.
  if (subjects.length === 0) {
    return query.isError && isSignedIn ? (
      <Button
        variant="plain"
        isCompact
        icon="refresh"
        label={t('saved.retry')}
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    ) : null;
  }
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="heading">
          {t('characters.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('saved.hint')}
        </Text>
      </View>
      <FlatList
        horizontal
        data={subjects}
        renderItem={renderSubject}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  list: { marginHorizontal: -SPACING.gutter },
  listContent: { paddingHorizontal: SPACING.md },
  tile: { width: 76 },
});
