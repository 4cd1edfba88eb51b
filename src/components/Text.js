import { Text as NativeText } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';
import { i18n } from '@/services/i18n';

const HEADING_VARIANTS = ['title', 'section'];

// Poppins has no glyphs for these languages, and a fallback font ignores the weight in its name.
const SYSTEM_FONT_LANGUAGES = ['ja', 'ko'];
const SYSTEM_FONT_WEIGHTS = {
  [FONTS.regular]: '400',
  [FONTS.medium]: '500',
  [FONTS.semiBold]: '600',
  [FONTS.bold]: '700',
};

function getTypography(variant) {
  const { fontFamily, ...metrics } = TYPOGRAPHY[variant];
  const fontWeight = SYSTEM_FONT_WEIGHTS[fontFamily];
  const usesSystemFont = fontWeight && SYSTEM_FONT_LANGUAGES.includes(i18n.language);
  return usesSystemFont ? { ...metrics, fontWeight } : TYPOGRAPHY[variant];
}

/** `variant` is a key of TYPOGRAPHY and `color` a key of COLORS. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[getTypography(variant), { color: COLORS[color], textAlign: align }, style]}
      {...props}
    />
  );
}
