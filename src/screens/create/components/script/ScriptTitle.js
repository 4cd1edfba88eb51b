import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useDraftValue } from '@/state/draft';
import { editScriptTitle, findScript } from '@/state/script-preview';

import { AvatarRow } from '../AvatarRow';
import { EditableText } from './EditableText';
import { paperStyles } from './paper-styles';

export function ScriptTitle({ script, draft, isLocked }) {
  const { t } = useTranslation('create');
  const { subjects, previousComic } = draft;
  const title = useDraftValue((current) => (findScript(current, script.id) ?? script).title);
  const details = [
    previousComic && t('sequel.episode', { number: previousComic.nextEpisodeNumber }),
    t('common:panelCount', { count: script.panels.length }),
  ];

  return (
    <View style={[paperStyles.sheet, styles.sheet]}>
      <View style={styles.header}>
        <AvatarRow subjects={subjects} size={40} avatarStyle={paperStyles.avatar} />
        <Text variant="badge" style={paperStyles.secondaryText}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <EditableText
        label={t('script.titleLabel')}
        fieldName="title"
        variant="comicTitle"
        value={title}
        emptyText={t('script.titleLabel')}
        isLocked={isLocked}
        onChange={(text) => editScriptTitle(script.id, text)}
        style={styles.title}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  header: {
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
