import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SettingsGroup } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { SubjectAvatar } from '@/screens/create/components/SubjectAvatar';
import { createSavedSubject } from '@/state/draft-subjects';

function CharacterRow({ subject, actions }) {
  const { t } = useTranslation('photo');
  const isOnline = useIsOnline();
  const name = actions.getName(subject);

  return (
    <View style={styles.row}>
      <SubjectAvatar subject={createSavedSubject(subject)} size={52} isMuted />
      <View accessible style={styles.texts}>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {t(subject.name ? `kind.${subject.kind}` : 'characters.unnamed')}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="create-outline"
        label={t('characters.rename', { name })}
        isDisabled={!isOnline}
        onPress={() => actions.promptForName(subject)}
      />
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('characters.delete', { name })}
        isDisabled={!isOnline}
        onPress={() => actions.confirmDeletion(subject)}
      />
    </View>
  );
}

/** The saved subjects of one photo, which expire together. */
export function PhotoGroup({ subjects, actions }) {
  const { t } = useTranslation('photo');
  const date = dayjs(subjects[0].expiresAt).format('LL');

  return (
    <SettingsGroup title={t('characters.expiry', { date })}>
      {subjects.map((subject) => (
        <CharacterRow key={subject.id} subject={subject} actions={actions} />
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, marginLeft: SPACING.md },
});
