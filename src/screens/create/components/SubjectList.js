import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useDraft } from '@/state/draft';

import { SubjectAvatar } from './SubjectAvatar';
import { AVATAR_SIZE, SubjectTile } from './SubjectTile';

function ActionTile({ action, subject, isMuted, ...props }) {
  return (
    <SubjectTile aria-label={action.label} onPress={action.onPress} style={styles.tile} {...props}>
      <SubjectAvatar subject={subject} size={AVATAR_SIZE} isMuted={isMuted} />
    </SubjectTile>
  );
}

/** The subjects of all photos, then those removed from the shown one. `editing` is for that photo. */
export function SubjectList({ editing, canMark }) {
  const { t } = useTranslation('photo');
  const photoSubjects = useDraft().subjects.filter(({ photoKey }) => photoKey);
  if (photoSubjects.length + editing.removedSubjects.length === 0) return null;

  return (
    <View style={styles.list}>
      {photoSubjects.map((subject) => (
        <ActionTile
          key={subject.key}
          subject={subject}
          action={editing.getEditAction(subject)}
          caption={editing.getName(subject)}
          badgeIcon="pencil"
        />
      ))}
      {editing.removedSubjects.map((subject) => (
        <ActionTile
          key={`${subject.boundingBox.x},${subject.boundingBox.y}`}
          subject={subject}
          action={subject.restoreAction}
          caption={t('subject.undo')}
          badgeIcon="arrow-undo"
          isMuted
        />
      ))}
      {canMark && (
        <SubjectTile
          caption={t('mark.button')}
          aria-label={t('mark.title')}
          onPress={editing.showMarkMenu}
          style={styles.tile}
        >
          <View style={styles.markCircle}>
            <Icon name="add" size={26} color="primary" />
          </View>
        </SubjectTile>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  tile: { minWidth: '20%', maxWidth: 96, paddingHorizontal: SPACING.xs },
  markCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: COLORS.primary,
    backgroundColor: COLORS.primaryTint,
  },
});
