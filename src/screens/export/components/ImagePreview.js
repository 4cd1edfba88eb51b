import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useImageUriQuery } from '@/queries/images';

function PreviewError({ onRetry }) {
  const { t } = useTranslation('export');
  const isOnline = useIsOnline();

  return (
    <View style={styles.overlay}>
      {isOnline ? (
        <IconButton icon="refresh" variant="primary" label={t('common:retry')} onPress={onRetry} />
      ) : (
        <Icon name="cloud-offline-outline" size={28} color="warning" />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t(isOnline ? 'previewFailed' : 'common:offline.title')}
      </Text>
    </View>
  );
}

/** An image that the server composes on request. The previous one stays until the next arrives. */
export function ImagePreview({ url, label, height, aspectRatio }) {
  const { t } = useTranslation();
  const query = useImageUriQuery(url, { keepsPreviousImage: true });
  const { data: uri, isPlaceholderData, isFetching } = query;
  const isLoading = isFetching && (!uri || isPlaceholderData);

  return (
    <View style={[styles.frame, { height, width: height * aspectRatio }]}>
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          accessible
          accessibilityLabel={label}
          transition={150}
          style={[styles.image, isPlaceholderData && styles.outdated]}
        />
      )}
      {isLoading && (
        <ActivityIndicator aria-label={t('loading')} color={COLORS.text} style={styles.overlay} />
      )}
      {!uri && !isLoading && <PreviewError onRetry={() => query.refetch()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  image: { flex: 1 },
  outdated: { opacity: 0.4 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
});
