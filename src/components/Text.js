import { Text as NativeText } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';

const HEADING_VARIANTS = ['title', 'section'];

/** `variant` is a key of TYPOGRAPHY and `color` a key of COLORS. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: COLORS[color], textAlign: align }, style]}
      {...props}
    />
  );
}
