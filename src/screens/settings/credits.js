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
      name: 'Poppins, Bangers, Comic Relief, Noto',
      notice: 'SIL Open Font License 1.1',
      url: 'https://openfontlicense.org',
    },
  ],
  detection: [
    {
      name: 'SSD MobileNet v1',
      notice: 'yeephycho · Apache-2.0',
      url: 'https://github.com/yeephycho/tensorflow-face-detection',
    },
    {
      name: 'face-api',
      notice: 'Vladimir Mandic · MIT',
      url: 'https://github.com/vladmandic/face-api',
    },
    {
      name: 'NanoDet',
      notice: 'RangiLyu · Apache-2.0',
      url: 'https://github.com/RangiLyu/nanodet',
    },
  ],
};
