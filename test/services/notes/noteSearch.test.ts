import { searchNotes } from '../../../src/services/notes/noteSearch';
import { createNote } from './notesFixture';

function isFound(body, query) {
  return searchNotes([createNote('a', body)], query).length === 1;
}

it.each([
  ['ᱠᱟᱹᱢᱤ', 'ᱠᱟ.ᱢᱤ'],
  ['ᱢᱮᱱᱟᱜᱼᱟ', 'ᱢᱮᱱᱟᱜ-ᱟ'],
  ['ᱥᱟᱺᱪᱟᱣ', 'ᱥᱟᱸᱹᱪᱟᱣ'],
  ['ᱡᱚᱦᱟᱨ', ' ᱡᱚ\u200bᱦᱟᱨ\u00a0'],
  ['School', 'sCHOOL'],
])('treats %j and %j as one spelling', (cleanText, typedText) => {
  expect([
    isFound(cleanText, typedText),
    isFound(typedText, cleanText),
  ]).toEqual([true, true]);
});

it('finds the words of a query in any order', () => {
  expect(isFound('ᱫᱟᱨᱮ\nᱚᱛ ᱚᱞ', 'ᱚᱞ ᱫᱟᱨᱮ')).toBe(true);
});

it('requires every word of a query', () => {
  expect(isFound('ᱫᱟᱨᱮ ᱚᱛ', 'ᱚᱞ ᱫᱟᱨᱮ')).toBe(false);
});

it('matches a query of punctuation as typed', () => {
  expect([isFound('ᱚᱞ ᱿', '᱿'), isFound('ᱚᱞ ᱾', '᱿')]).toEqual([true, false]);
});

it('matches every note for a blank query', () => {
  expect(isFound('ᱚᱞ', '  ')).toBe(true);
});
