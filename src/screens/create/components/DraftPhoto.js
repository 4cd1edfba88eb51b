import { Image } from 'expo-image';

import { usePhotoUriQuery } from '@/queries/photos';

export function DraftPhoto({ photo, ...props }) {
  const { data: uri } = usePhotoUriQuery(photo);

  // Without a disk cache, deleting the draft's file removes the only copy.
  return <Image source={uri ? { uri } : null} cachePolicy="memory" accessible={false} {...props} />;
}
