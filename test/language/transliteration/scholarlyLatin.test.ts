import { transliterateScholarlyLatin } from '../../../src/language/transliteration/scholarlyLatin';

const WORDS = ['ᱫᱟᱜ', 'ᱦᱳᱲᱳ', 'ᱫᱟᱨ'];
const lexicon = {
  getFrequency: (word: string) => (WORDS.includes(word) ? 1 : 0),
  hasPrefix: (prefix: string) => WORDS.some(word => word.startsWith(prefix)),
};

test('takes the vowel that Latin leaves open from the lexicon', () => {
  expect(transliterateScholarlyLatin('hoṛo', lexicon)).toEqual({
    text: 'ᱦᱳᱲᱳ',
    isAttested: true,
  });
});

test.each(['dak̓', 'dak̕', 'dak’', 'daḱ', 'daʔ'])(
  'reads the checked consonant of %s',
  headword => {
    expect(transliterateScholarlyLatin(headword, lexicon).text).toBe('ᱫᱟᱜ');
  },
);

test.each([
  ['dag', 'ᱫᱟᱜᱽ'],
  ['dạr', 'ᱫᱟᱹᱨ'],
  ['dãr', 'ᱫᱟᱸᱨ'],
])(
  'keeps the mark of %s although a word without it is known',
  (headword, text) => {
    expect(transliterateScholarlyLatin(headword, lexicon)).toEqual({
      text,
      isAttested: false,
    });
  },
);

test('a phrase with one unknown word is not attested', () => {
  expect(transliterateScholarlyLatin('hoṛo baha', lexicon)).toEqual({
    text: 'ᱦᱳᱲᱳ ᱵᱟᱦᱟ',
    isAttested: false,
  });
});
