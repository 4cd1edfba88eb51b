import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { useSubjectLabel } from '../hooks/useSubjectLabel';
import { FaceChip } from './FaceChip';

export const CHIP_SIZE = 52;

function Tile({ caption, children, ...props }) {
  return (
    <Touchable style={styles.tile} {...props}>
      {children}
      <Text variant="badge" color="textSecondary" align="center">
        {caption}
      </Text>
    </Touchable>
  );
}

/** One button for each subject that removes or restores it. Without `onAdd` there is no Add. */
export function SubjectList({ photo, subjects, getToggleAction, onAdd }) {
  const { t } = useTranslation('create');
  const getLabel = useSubjectLabel(subjects);

  return (
    <View style={styles.list}>
      {subjects.map((subject) => {
        const { label, onPress } = getToggleAction(subject);
        const caption = subject.isRemoved ? t('subject.undo') : getLabel(subject);
        return (
          <Tile key={subject.id} caption={caption} aria-label={label} onPress={onPress}>
            <View>
              <FaceChip photo={photo} subject={subject} size={CHIP_SIZE} />
              <View style={styles.action}>
                <Icon name={subject.isRemoved ? 'arrow-undo' : 'close'} size={14} />
              </View>
            </View>
          </Tile>
        );
      })}
      {onAdd && (
        <Tile caption={t('add.button')} aria-label={t('add.title')} onPress={onAdd}>
          <View style={styles.addCircle}>
            <Icon name="add" size={26} color="primary" />
          </View>
        </Tile>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  tile: {
    flexGrow: 1,
    minWidth: 58,
    maxWidth: 80,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
  },
  action: {
    position: 'absolute',
    top: -3,
    right: -5,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.background,
    backgroundColor: COLORS.surfaceRaised,
  },
  addCircle: {
    width: CHIP_SIZE,
    height: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: COLORS.primary,
    backgroundColor: COLORS.primaryTint,
  },
});
