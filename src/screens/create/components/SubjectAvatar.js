import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { COLORS, RADII } from '@/constants/theme';
import { getSubjectImageUrl } from '@/queries/subjects';
import { useDraft } from '@/state/draft';
import { findPhoto, getAvatarBox } from '@/utils/photo-subjects';

import { PhotoRegion } from './PhotoRegion';

/** The face of a draft subject in a circle. It is decorative. `isMuted` greys the ring. */
export function SubjectAvatar({ subject, size = 58, isMuted = false, style }) {
  const { photos, subjects } = useDraft();
  const photo = findPhoto(photos, subject.photoKey);

  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size }, isMuted && styles.muted, style]}
    >
      {subject.subjectId && (
        <ApiImage
          url={getSubjectImageUrl(subject.subjectId)}
          contentPosition="top"
          style={styles.image}
        />
      )}
      {photo && (
        <PhotoRegion
          photo={photo}
          subjects={subjects}
          box={getAvatarBox(subject, photo)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    overflow: 'hidden',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.surface,
  },
  muted: { borderColor: COLORS.borderStrong },
  image: { flex: 1 },
});
