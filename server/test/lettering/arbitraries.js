import fc from 'fast-check';
import { CAPTION_LANGUAGES } from '../../src/catalog/caption-languages.js';

const SENTENCES = [
  'One perfect cake, and no witnesses! Guard it with all nine of your lives, and do not blink.',
  'Die Geburtstagsüberraschungsparty begann pünktlich, nur das Geburtstagskind fehlte völlig!',
  '「待って！」と、ポチは走った。完璧なケーキ、目撃者はいない！命がけでお皿を守ってね。',
  'كعكة مثالية ولا يوجد شهود! احرسها بأرواحك التسعة يا Mia، ولا تغمض عينيك أبدا.',
  '친구가 도착했습니다. 케이크는 완벽하고 목격자는 없습니다!',
  'แมวกินปลาที่บ้านของเพื่อนเมื่อวานนี้',
];
const difficultCharacter = fc.constantFrom(...'W猫ก้﷽क्षم한🐶ß <&\n\0\u0301\u00ad\u200b\u202e\uffff');

export const anyLanguage = fc.constantFrom(...CAPTION_LANGUAGES.map(({ code }) => code));

/** Natural text of up to `maxLength` code points. */
export function createSentence(maxLength) {
  return fc
    .tuple(fc.constantFrom(...SENTENCES), fc.integer({ min: 1, max: maxLength }))
    .map(([sentence, length]) => [...sentence.repeat(3)].slice(0, length).join(''));
}

/** Natural, random and degenerate text of up to `maxLength` code points. */
export function createAnyText(maxLength) {
  return fc.oneof(
    createSentence(maxLength),
    ...['binary', 'grapheme-ascii', difficultCharacter].map((unit) =>
      fc.string({ unit, maxLength, size: 'max' }),
    ),
    difficultCharacter.map((character) => character.repeat(maxLength)),
  );
}

/** Line breaking removes spaces and adds hyphens. */
export function removeBreakCharacters(text) {
  return text.replace(/[\s-]/gu, '');
}
