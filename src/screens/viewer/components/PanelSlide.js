import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ApiImage';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { COLORS, SPACING } from '@/constants/theme';

const BORDER_WIDTH = 3;
const MIN_HEIGHT_FOR_LARGE_CAPTION = 480;

function MissingArt({ isPending, style }) {
  const { t } = useTranslation('library');

  return (
    <View style={[styles.missingArt, style]}>
      {isPending ? (
        <ActivityIndicator color={COLORS.ink} />
      ) : (
        <Icon name="brush-outline" size={44} color="ink" />
      )}
      <Text variant="label" color="ink" align="center">
        {t(isPending ? 'redo.panelPending' : 'redo.panelFailed')}
      </Text>
    </View>
  );
}

/** A panel under its caption as real text. In a low frame the art shrinks and is never cropped. */
export function PanelSlide({ panel, captionLang, frame, aspectRatio, onLoad }) {
  const { t } = useTranslation('library');
  const artStyle = [styles.shrinkable, { height: frame.width / aspectRatio }];

  return (
    <View style={styles.card}>
      <Text
        variant="comicCaption"
        color="ink"
        align="center"
        accessibilityLanguage={captionLang}
        style={[
          styles.caption,
          frame.height >= MIN_HEIGHT_FOR_LARGE_CAPTION && styles.largeCaption,
        ]}
      >
        {panel.captionText}
      </Text>
      {panel.status === 'done' ? (
        <ApiImage
          url={panel.imageUrl}
          label={t('panelLabel', { number: panel.index + 1 })}
          contentFit="contain"
          onLoad={onLoad}
          style={artStyle}
        />
      ) : (
        <MissingArt isPending={panel.status === 'pending'} style={artStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxHeight: '100%',
    gap: BORDER_WIDTH,
    paddingVertical: BORDER_WIDTH,
    backgroundColor: COLORS.ink,
  },
  caption: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.captionBand,
  },
  largeCaption: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    fontSize: 18,
    lineHeight: 25,
  },
  shrinkable: { flexShrink: 1 },
  missingArt: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    overflow: 'hidden',
    backgroundColor: COLORS.paper,
  },
});
