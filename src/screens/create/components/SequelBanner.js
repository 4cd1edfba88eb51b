import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { updateDraft } from '@/state/draft';

export function SequelBanner({ previousComic }) {
  const { t } = useTranslation('create', { keyPrefix: 'sequel' });

  return (
    <View style={styles.banner}>
      <Icon name="albums" size={24} color="accent" />
      <View accessible style={styles.texts}>
        <Text variant="heading" color="accent">
          {t('episode', { number: previousComic.nextEpisodeNumber })}
        </Text>
        <Text variant="caption">{t('follows', { title: previousComic.title })}</Text>
      </View>
      <IconButton
        icon="close"
        variant="plain"
        label={t('detach')}
        onPress={() => updateDraft({ previousComic: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.accentTint,
  },
  texts: { flex: 1 },
});
