import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { SceneText } from './SceneText';

const PANEL_SIZE = { width: 117, height: 154 };

// One outline for the balloon and its tail, which points at the left half of the panel.
const BALLOON_PATH =
  'M56 5C90 5 107 11 107 28S90 51 56 51Q51 51 47 50.8Q42 59 33 63Q37 56 36 49.8C16 47 6 40 6 28C6 11 22 5 56 5Z';
const BALLOON_SIZE = { width: 113, height: 66 };

/** A panel of the sample comic, with its balloon in the app's language. */
export function SamplePanel({ image, textKey, speakerSide }) {
  return (
    <View style={styles.panel}>
      <Image source={image} contentPosition="bottom" style={StyleSheet.absoluteFill} />
      <View style={speakerSide === 'right' && styles.mirrored}>
        <Svg {...BALLOON_SIZE}>
          <Path
            d={BALLOON_PATH}
            fill={COLORS.text}
            stroke={COLORS.ink}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.textBox}>
        <SceneText textKey={textKey} variant="comicCaption" align="center" style={styles.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...PANEL_SIZE, overflow: 'hidden', borderWidth: 2, borderColor: COLORS.ink },
  mirrored: { transform: [{ scaleX: -1 }] },
  textBox: {
    position: 'absolute',
    top: 7,
    left: 14,
    right: 14,
    height: 42,
    justifyContent: 'center',
  },
  text: { fontSize: 9.5, lineHeight: 11.5, textTransform: 'uppercase' },
});
