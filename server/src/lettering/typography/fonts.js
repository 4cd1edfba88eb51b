import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { once } from 'es-toolkit';
import sharp from 'sharp';

// Fontconfig and Pango read these variables when the process first draws text, not when sharp is
// imported. They exclude the system's fonts, and CoreText on macOS. Import this module on the main
// thread: the process.env of a worker thread is a copy that native code does not see.
process.env.FONTCONFIG_FILE = fileURLToPath(new URL('fonts.conf', import.meta.url));
process.env.PANGOCAIRO_BACKEND = 'fontconfig';

const require = createRequire(import.meta.url);

const NOTO_VARIANTS = ['700Bold', '900Black'];

/** The bundled variants of each font family, in fallback order. */
export const FONT_VARIANTS = {
  Bangers: ['400Regular'],
  'Comic Relief': ['700Bold'],
  'Noto Sans': [...NOTO_VARIANTS, '900Black_Italic'],
  'Noto Sans JP': NOTO_VARIANTS,
  'Noto Sans SC': NOTO_VARIANTS,
  'Noto Sans KR': NOTO_VARIANTS,
  'Noto Sans Arabic': NOTO_VARIANTS,
  'Noto Sans Hebrew': NOTO_VARIANTS,
  'Noto Sans Devanagari': NOTO_VARIANTS,
  'Noto Sans Bengali': NOTO_VARIANTS,
  'Noto Sans Thai': NOTO_VARIANTS,
  'Noto Color Emoji': ['400Regular'],
};

export function getFontPath(family, variant = FONT_VARIANTS[family][0]) {
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  const fileName = `${family.replaceAll(' ', '')}_${variant}.ttf`;
  return require.resolve(`@expo-google-fonts/${packageName}/${variant}/${fileName}`);
}

/** sharp keeps a `fontfile` available for the rest of the process once it has drawn with it. */
export const registerFonts = once(async () => {
  for (const [family, variants] of Object.entries(FONT_VARIANTS)) {
    for (const variant of variants) {
      const text = { text: 'A', font: 'Bangers 12', fontfile: getFontPath(family, variant) };
      await sharp({ text }).metadata();
    }
  }
});
