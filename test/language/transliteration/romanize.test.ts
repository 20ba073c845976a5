import { LETTERS } from '../../../src/language/olChiki';
import { romanize } from '../../../src/language/transliteration/romanize';

test.each([
  ['a checked consonant at the end of a word', 'ᱫᱟᱜ', 'dak’'],
  ['a checked consonant before the phaarkaa', 'ᱢᱮᱱᱟᱜᱼᱟ', 'menak’a'],
  ['a checked consonant before a suffix', 'ᱚᱲᱟᱜᱨᱮ', 'oṛak’re'],
  ['a voiced consonant before a vowel', 'ᱟᱹᱜᱩ', 'ạgu'],
  ['a voiced consonant before the ahad', 'ᱨᱟᱡᱽ', 'raj'],
  ['an aspirate', 'ᱵᱟᱹᱫᱷᱤ', 'bạdhi'],
  ['a nasal vowel', 'ᱢᱩᱸ', 'mũ'],
  ['digits and the mucaad', '᱑᱐ ᱾', '10.'],
  ['other text unchanged', 'ok 😀?', 'ok 😀?'],
])('writes %s', (_description, olChikiText, expected) => {
  expect(romanize(olChikiText)).toBe(expected);
});

test('gives each letter its own spelling, but h to both ᱦ and ᱷ', () => {
  expect(new Set([...LETTERS].map(romanize)).size).toBe(LETTERS.length - 1);
});
