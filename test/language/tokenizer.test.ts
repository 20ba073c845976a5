import { extractWords, isWord, tokenize } from '../../src/language/tokenizer';

function getKinds(text) {
  return tokenize(text).map(token => token.kind);
}

it('keeps marks and their substitutes inside words', () => {
  expect(extractWords('ᱠᱟ.ᱢᱤ ᱢᱮᱱᱟᱜ-ᱟ᱾ ᱜᱤᱫᱽᱨᱟᱹ')).toEqual([
    'ᱠᱟᱹᱢᱤ',
    'ᱢᱮᱱᱟᱜᱼᱟ',
    'ᱜᱤᱫᱽᱨᱟᱹ',
  ]);
});

it('keeps contractions whole and drops quotation marks', () => {
  expect(extractWords("'I don’t,' José said")).toEqual([
    'I',
    "don't",
    'José',
    'said',
  ]);
});

it('splits a run where the script changes', () => {
  expect(extractWords('Googleᱨᱮ')).toEqual(['Google', 'ᱨᱮ']);
});

it.each(['᱾', '᱿', '|', '।', '.', '?', '!', '\n'])(
  'ends a sentence at %j',
  end => {
    expect(getKinds(`ᱦᱚᱲ ${end} ᱠᱚ`)).toEqual(['word', 'sentenceEnd', 'word']);
  },
);

it.each([
  'john.doe@mail.com',
  'ab12',
  'https://example.org/a?b',
  'example.org',
  'user_name',
  '᱑᱙᱙᱙ᱼᱨᱮ',
  'ᱠᱚ'.repeat(17),
])('finds no word in %s', text => {
  expect(getKinds(text)).toEqual(['other']);
});

it('ends a sentence after a number', () => {
  expect(getKinds('12.')).toEqual(['other', 'sentenceEnd']);
});

it('does not count a mark without a letter as a word', () => {
  expect(isWord('ᱹ')).toBe(false);
});
