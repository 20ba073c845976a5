import {
  getMatchedLength,
  getSummary,
} from '../../../src/services/dictionary/entryText';

const entry = { senses: ['year', 'sky, heaven'] };

test('a summary starts with the sense that matches an English query', () => {
  expect(getSummary(entry, 'Sky')).toBe('sky, heaven; year');
});

test.each(['', 'ᱥᱮᱨᱢᱟ', 'serma'])(
  'a summary keeps the order of senses for the query %j',
  query => {
    expect(getSummary(entry, query)).toBe('year; sky, heaven');
  },
);

test.each([
  ['ᱫᱟᱨᱮ', 'ᱫᱟ', 'ᱫᱟ'],
  ['ᱠᱟᱹᱢᱤ', 'ᱠᱟ', 'ᱠᱟᱹ'],
  ['ᱠᱟᱹᱢᱤ', 'ᱠᱟ.ᱢ', 'ᱠᱟᱹᱢ'],
  ['ᱚᱲᱟᱜ', 'ᱚᱲᱟᱜᱨᱮ', 'ᱚᱲᱟᱜ'],
  ['ᱫᱟᱜ', 'water', ''],
  ['ᱫᱟᱜ', '', ''],
])('in %s, the query %j highlights %j', (headword, query, expected) => {
  expect(headword.slice(0, getMatchedLength(headword, query))).toBe(expected);
});
