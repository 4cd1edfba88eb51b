import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { editScriptTitle } from '@/state/script-preview';

import { AvatarRow } from '../AvatarRow';
import { EditableWords } from './EditableWords';
import { paperStyles } from './paper';

export function ScriptTitle({ script, draft, isLocked, onLayout, onFocus }) {
  const { t } = useTranslation('create');
  const { subjects, previousComic } = draft;
  const details = [
    previousComic && t('sequel.episode', { number: previousComic.nextEpisodeNumber }),
    t('common:panelCount', { count: script.panels.length }),
  ];

  return (
    <View onLayout={onLayout} style={[paperStyles.sheet, styles.sheet]}>
      <View style={styles.cast}>
        <AvatarRow subjects={subjects} size={40} avatarStyle={paperStyles.avatar} />
        <Text variant="badge" style={paperStyles.secondaryText}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <EditableWords
        label={t('script.titleLabel')}
        fieldName="title"
        variant="comicTitle"
        value={script.title}
        emptyText={t('script.titleLabel')}
        isLocked={isLocked}
        onChange={(title) => editScriptTitle(script.id, title)}
        onFocus={onFocus}
        style={styles.title}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  cast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: {
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
    borderColor: 'transparent',
  },
});
