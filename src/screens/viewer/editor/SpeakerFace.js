import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Icon } from '@/components/ui/Icon';
import { COLORS, RADII } from '@/constants/theme';
import { getPanelAspectRatio } from '@/utils/aspect-ratios';

const FACE_SIZE = 36;

/** The subject's head in `panel`, or else in the first panel that shows it. */
function findHead(comic, panel, subjectIndex) {
  const heads = [panel, ...comic.panels].flatMap(({ heads = [], imageUrl }) =>
    heads.map((head) => ({ ...head, imageUrl })),
  );
  return heads.find((head) => head.subjectIndex === subjectIndex);
}

/** Positions the art so that `box`, in fractions of it, fills the face. */
function getArtFrame(box, aspectRatio) {
  const height = FACE_SIZE / Math.max(box.width * aspectRatio, box.height);
  const width = height * aspectRatio;
  return {
    left: FACE_SIZE / 2 - (box.x + box.width / 2) * width,
    top: FACE_SIZE / 2 - (box.y + box.height / 2) * height,
    width,
    height,
  };
}

function getIconName(comic, speakerIndex) {
  if (speakerIndex === null) return 'help';
  return comic.subjects?.[speakerIndex]?.kind === 'pet' ? 'paw' : 'person';
}

/** A crop of the speaker's head from the panel art, which remains after the photo expires. */
export function SpeakerFace({ comic, panel, speakerIndex }) {
  const head = speakerIndex !== null && findHead(comic, panel, speakerIndex);

  return (
    <View aria-hidden style={styles.face}>
      {head ? (
        <ApiImage
          testID="speaker-face"
          url={head.imageUrl}
          contentFit="fill"
          style={[styles.art, getArtFrame(head.box, getPanelAspectRatio(comic))]}
        />
      ) : (
        <Icon name={getIconName(comic, speakerIndex)} size={18} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceRaised,
  },
  art: { position: 'absolute' },
});
