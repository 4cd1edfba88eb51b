import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';

const BORDER_WIDTH = 3;
const MIN_HEIGHT_FOR_LARGE_CAPTION = 480;
const RESERVED_LINE_COUNT = 3;
const SMALL_CAPTION = {
  paddingHorizontal: SPACING.sm,
  paddingVertical: SPACING.xs,
  fontSize: 14,
  lineHeight: 19,
};
const LARGE_CAPTION = {
  paddingHorizontal: SPACING.gutter,
  paddingVertical: SPACING.md,
  fontSize: 18,
  lineHeight: 25,
};

/** The widest card whose art and caption both fit the height of `frame`. */
function getCardWidth(frame, captionStyle, aspectRatio) {
  const { lineHeight, paddingVertical } = captionStyle;
  const captionHeight = RESERVED_LINE_COUNT * lineHeight + 2 * paddingVertical;
  const artHeight = frame.height - captionHeight - 3 * BORDER_WIDTH;
  return Math.min(frame.width, artHeight * aspectRatio);
}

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

/** A panel under its caption as real text. A longer caption shrinks the art and never crops it. */
export function PanelSlide({ panel, captionLang, frame, aspectRatio }) {
  const { t } = useTranslation('library');
  const captionStyle = frame.height >= MIN_HEIGHT_FOR_LARGE_CAPTION ? LARGE_CAPTION : SMALL_CAPTION;
  const width = getCardWidth(frame, captionStyle, aspectRatio);
  const artStyle = [styles.shrinkable, { height: width / aspectRatio }];

  return (
    <View testID="panel-card" style={[styles.card, { width }]}>
      <Text
        variant="comicCaption"
        color="ink"
        align="center"
        accessibilityLanguage={captionLang}
        style={[styles.caption, captionStyle]}
      >
        {panel.captionText}
      </Text>
      {panel.status === 'done' ? (
        <ApiImage
          url={panel.imageUrl}
          label={t('panelLabel', { number: panel.index + 1 })}
          contentFit="contain"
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
    alignSelf: 'center',
    maxHeight: '100%',
    gap: BORDER_WIDTH,
    paddingVertical: BORDER_WIDTH,
    backgroundColor: COLORS.ink,
  },
  caption: { backgroundColor: COLORS.captionBand },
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
