import { setDeviceLanguages } from '@test/fakes/localization';
import { CAPTION_LANGUAGES } from '@test/fixtures/caption-languages';

import { getDeviceCaptionCode, searchLanguages } from './caption-languages';

test.each([
  [['pt-BR'], 'pt'],
  [['nb-NO'], 'no'],
  [['fil-PH'], 'tl'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh'],
  [['zh-CN'], 'zh'],
  [['sw-KE'], 'en'],
  [['sw-KE', 'de-CH'], 'de'],
])('the device languages %j give %s', (languageTags, expectedCode) => {
  setDeviceLanguages(languageTags);

  expect(getDeviceCaptionCode(CAPTION_LANGUAGES)).toBe(expectedCode);
});

test.each(['französisch', 'FRANZOSISCH', ' francais ', 'Fran çais', 'french'])(
  'the search "%s" finds French',
  (searchText) => {
    const french = { name: 'Französisch', nativeName: 'Français', englishName: 'French' };
    const german = { name: 'Deutsch', nativeName: 'Deutsch', englishName: 'German' };

    expect(searchLanguages([german, french], searchText)).toEqual([french]);
  },
);
