import { Image } from 'expo-image';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/useSession';
import { createAuthorizationHeader } from '@/services/api/client';

/** Shows the image at a root-relative API `url`. Without a `label` it is decorative. */
export function ApiImage({ url, label, ...props }) {
  const { apiUrl } = useServices();
  const { token } = useSession();
  const isPrivate = url?.startsWith('/comics/');
  const headers = isPrivate ? { Authorization: createAuthorizationHeader(token) } : undefined;

  return (
    <Image
      source={url ? { uri: apiUrl + url, headers } : null}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit="cover"
      transition={150}
      {...props}
    />
  );
}
