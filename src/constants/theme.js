export const COLORS = {
  background: '#0D0D0D',
  backgroundGlow: '#10203A',
  surface: '#1A1A1A',
  surfaceRaised: '#2A2A2C',
  inputFill: 'rgba(255, 255, 255, 0.05)',
  border: 'rgba(255, 255, 255, 0.12)',
  borderStrong: 'rgba(255, 255, 255, 0.36)',
  scrim: 'rgba(0, 0, 0, 0.68)',
  text: '#FFFFFF',
  textSecondary: '#A9A9AA',
  textOnColor: '#0D0D0D',
  primary: '#00A6FB',
  primaryTint: 'rgba(0, 166, 251, 0.14)',
  accent: '#05F4B7',
  accentTint: 'rgba(5, 244, 183, 0.12)',
  warning: '#FFC857',
  warningTint: 'rgba(255, 200, 87, 0.14)',
  danger: '#FF5A5F',
  dangerTint: 'rgba(255, 90, 95, 0.12)',
  paper: '#FFFDF6',
  ink: '#16101F',
  captionFill: '#FFE97A',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  button: 54,
  input: 58,
  header: 56,
  tabBar: 65,
  maxContentWidth: 560,
  maxDialogWidth: 420,
};

export const FONTS = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  comicTitle: 'Bangers_400Regular',
  comicCaption: 'ComicRelief_700Bold',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  section: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
  comicTitle: { fontFamily: FONTS.comicTitle, fontSize: 26, lineHeight: 32, letterSpacing: 0.5 },
  comicCaption: { fontFamily: FONTS.comicCaption, fontSize: 16, lineHeight: 22 },
};

export const MAX_FONT_SCALE = 1.6;

export const SPRING = { damping: 18, stiffness: 320, mass: 0.7 };
