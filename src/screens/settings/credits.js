/** Keyed by the group's translation key. Names and licences are not translated. */
export const CREDITS = {
  illustrations: [
    {
      name: 'Fluent Emoji',
      notice: 'Microsoft · MIT',
      url: 'https://github.com/microsoft/fluentui-emoji',
    },
    { name: 'Ionicons', notice: 'Ionic · MIT', url: 'https://github.com/ionic-team/ionicons' },
  ],
  fonts: [
    {
      name: 'Bangers, Cinzel, Comic Relief, Kanit, Lilita One, Noto, Pacifico, Playfair Display, Poppins, Press Start 2P, Righteous, Tilt Neon',
      notice: 'SIL Open Font License 1.1',
      url: 'https://openfontlicense.org',
    },
    {
      name: 'Permanent Marker',
      notice: 'Font Diner · Apache-2.0',
      url: 'https://fonts.google.com/specimen/Permanent+Marker',
    },
  ],
  detection: [
    {
      name: 'MediaPipe BlazeFace',
      notice: 'Google · Apache-2.0',
      url: 'https://github.com/google-ai-edge/mediapipe',
    },
    {
      name: 'NanoDet',
      notice: 'RangiLyu · Apache-2.0',
      url: 'https://github.com/RangiLyu/nanodet',
    },
  ],
};
