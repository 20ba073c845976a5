import { getPronunciation } from '../../../scripts/lessons/phonemes';

test.each([
  ['ᱚᱞ', 'ɔl'],
  ['ᱟᱛᱳ', 'ato'],
  ['ᱫᱟᱜ', 'daʔk'],
  ['ᱵᱤᱡᱽᱞᱤ', 'biɟli'],
  ['ᱠᱷᱮᱞ', 'kʰel'],
  ['ᱦᱟᱹᱠᱩ', 'həku'],
  ['ᱪᱟᱸᱫᱚ', 'cãdɔ'],
  ['ᱛ', 'tə'],
])('%s is pronounced %s', (text, ipa) => {
  expect(getPronunciation(text).expectedIpa).toBe(ipa);
});

test('a character without a phoneme is an error', () => {
  expect(() => getPronunciation('ᱚ᱑')).toThrow(
    'No phoneme matches the start of "1"',
  );
});
