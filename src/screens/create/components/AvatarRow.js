import { StyleSheet, View } from 'react-native';

import { SubjectAvatar } from './SubjectAvatar';

const OVERLAP = 8;

/** The subjects' faces, overlapping. `avatarStyle` applies to each. */
export function AvatarRow({ subjects, size, avatarStyle }) {
  return (
    <View style={styles.row}>
      {subjects.map((subject) => (
        <SubjectAvatar
          key={subject.key}
          subject={subject}
          size={size}
          style={[styles.avatar, avatarStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: OVERLAP },
  avatar: { marginLeft: -OVERLAP },
});
