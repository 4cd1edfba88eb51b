import { Text as NativeText } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';
import { i18n } from '@/services/i18n';

const HEADING_VARIANTS = ['title', 'section'];

// The bundled fonts have no glyphs for these languages, and a fallback font ignores the weight
// in a family's name.
const SYSTEM_FONT_LANGUAGES = ['ja', 'ko'];
const SYSTEM_FONT_WEIGHTS = {
  [FONTS.regular]: '400',
  [FONTS.medium]: '500',
  [FONTS.semiBold]: '600',
  [FONTS.bold]: '700',
  [FONTS.comicCaption]: '700',
  [FONTS.comicTitle]: '800',
};

function getTypography(variant) {
  if (!SYSTEM_FONT_LANGUAGES.includes(i18n.language)) return TYPOGRAPHY[variant];
  const { fontFamily, ...metrics } = TYPOGRAPHY[variant];
  return { ...metrics, fontWeight: SYSTEM_FONT_WEIGHTS[fontFamily] };
}

/** `variant` is a key of TYPOGRAPHY and `color` a key of COLORS. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // These keep Korean words whole, and a single character off a heading's last line.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isHeading ? 'balanced' : 'highQuality'}
      style={[
        getTypography(variant),
        { color: COLORS[color], textAlign: align },
        style,
        // iOS does not scale a fixed line height, and shrinks the font to 4 pt to make up for it.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
      {...props}
    />
  );
}
