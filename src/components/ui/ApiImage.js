import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useImageUriQuery } from '@/queries/images';

import { Icon } from './Icon';

/** Shows the image at a root-relative API `url`. Without a `label` it is decorative. */
export function ApiImage({ url, label, style, ...props }) {
  const { data: uri, isError } = useImageUriQuery(url);

  if (isError && !uri) {
    return (
      <View style={[styles.unavailable, style]}>
        <Icon name="image-outline" size={28} color="borderStrong" />
      </View>
    );
  }

  return (
    <Image
      source={uri ? { uri } : null}
      // The file cache holds the only copy on disk, so that signing out removes every image.
      cachePolicy="memory"
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit="cover"
      transition={150}
      style={style}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unavailable: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.surface },
});
