import { convertArpabet } from '../../../scripts/transliteration/convertArpabet';

test.each([
  [
    'an unstressed vowel follows its letter',
    'computer',
    'K AH0 M P Y UW1 T ER0',
    'kompyut3r',
  ],
  ['the vowel of "hot" is rounded', 'hot', 'HH AA1 T', 'hot'],
  ['the vowel of "car" is not rounded', 'car', 'K AA1 R', 'kar'],
  ['a syllabic consonant gains a vowel', 'table', 'T EY1 B AH0 L', 'tEb3l'],
  ['the ending -ile is a diphthong', 'mobile', 'M OW1 B AH0 L', 'mObayl'],
])('%s', (_description, word, arpabet, expected) => {
  expect(convertArpabet(word, arpabet)).toBe(expected);
});
