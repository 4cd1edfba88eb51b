import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

// In fractions of the window's height.
const THUMBNAIL_HEIGHT = 0.14;

/** `options` are a panel's versions, oldest first, each with a `label`. */
export function VersionPicker({ options, aspectRatio, selectedId, onSelect }) {
  const { t } = useTranslation('editor');
  const scrollRef = useRef(null);
  const height = useContentSize().height * THUMBNAIL_HEIGHT;

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={t('versions.title')}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map(({ id, label, letteredImageUrl }) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={label}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.option, id === selectedId && styles.selected]}
        >
          <ApiImage
            url={letteredImageUrl}
            style={[styles.image, { width: height * aspectRatio, height }]}
          />
          <Text variant="badge" color={id === selectedId ? 'accent' : 'textSecondary'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  option: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.md,
    borderColor: COLORS.border,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentTint },
  image: { borderRadius: RADII.sm - 2, backgroundColor: COLORS.surfaceRaised },
});
