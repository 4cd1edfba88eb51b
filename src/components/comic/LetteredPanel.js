import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { useImageUriQuery } from '@/queries/images';
import { describePanel } from '@/utils/panels';

/** The bare art under its caption, which is how a comic that was cached in format 1 is stored. */
function CaptionedArt({ panel, isLarge }) {
  return (
    <View style={styles.captionedArt}>
      {Boolean(panel.captionText) && (
        <Text
          variant="comicCaption"
          color="ink"
          align="center"
          style={[styles.caption, !isLarge && styles.smallCaption]}
        >
          {panel.captionText}
        </Text>
      )}
      <ApiImage testID="panel-art" url={panel.imageUrl} contentFit="contain" style={styles.fill} />
    </View>
  );
}

/** A finished panel as it is on the page. Screen readers get its words. `style` sets the size. */
export function LetteredPanel({ panel, subjectNames, captionLang, isLarge = false, style }) {
  const { data: uri, isError } = useImageUriQuery(panel.letteredImageUrl);
  // Offline, the device can hold the bare art of an older comic and not its lettered panels.
  const isLettered = Boolean(panel.letteredImageUrl) && (Boolean(uri) || !isError);

  return (
    <View
      accessible
      role="img"
      aria-label={describePanel(panel, subjectNames)}
      accessibilityLanguage={captionLang}
      style={[styles.panel, style]}
    >
      {isLettered ? (
        <ApiImage
          testID="panel-art"
          url={panel.letteredImageUrl}
          contentFit="fill"
          style={styles.fill}
        />
      ) : (
        <CaptionedArt panel={panel} isLarge={isLarge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', backgroundColor: `${COLORS.ink}14` },
  fill: { flex: 1 },
  captionedArt: { flex: 1, borderWidth: 2, borderColor: COLORS.ink, backgroundColor: COLORS.paper },
  caption: { padding: SPACING.sm, backgroundColor: COLORS.captionFill },
  smallCaption: { padding: SPACING.xs, fontSize: 11, lineHeight: 14 },
});
