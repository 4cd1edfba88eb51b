export const PALETTE = {
  paper: '#FFFDF6',
  ink: '#16101F',
  caption: '#FFE97A',
  title: '#FFD426',
  blue: '#00A6FB',
  lightBlue: '#4CC3FF',
  darkBlue: '#0068D6',
  placeholder: '#F3EEDF',
  placeholderShade: '#E2DAC2',
  wordmark: '#8A8392',
};
