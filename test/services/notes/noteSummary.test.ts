import { summarizeNote } from '../../../src/services/notes/noteSummary';
import { createNote } from './notesFixture';

function summarize(body, searchTerms?) {
  return summarizeNote(createNote('a', body), searchTerms);
}

it('takes the first line that is not blank as the title', () => {
  expect(summarize('\n \n ᱦᱟᱴ \r\n\nᱫᱟᱹᱞ\nᱵᱩᱞᱩᱝ')).toEqual({
    title: 'ᱦᱟᱴ',
    preview: 'ᱫᱟᱹᱞ ᱵᱩᱞᱩᱝ',
  });
});

it('has no preview for a note of one line', () => {
  expect(summarize('ᱦᱟᱴ\n').preview).toBe('');
});

it('shortens a long title between characters', () => {
  expect(summarize(`a${'👨‍👩‍👧'.repeat(1000)}`).title).toMatch(/^a(👨‍👩‍👧){20,99}$/u);
});

it('starts the preview at a match far into the note', () => {
  const body = `ᱦᱟᱴ\n${'ᱫᱟᱨᱮ '.repeat(500)}ᱠᱟ.ᱢᱤ ᱨᱮ`;
  expect(summarize(body, ['ᱠᱟᱢᱤ']).preview).toBe('… ᱠᱟ.ᱢᱤ ᱨᱮ');
});

it('keeps the usual preview for a match that is already visible', () => {
  expect(summarize('ᱦᱟᱴ\nᱫᱟᱹᱞ ᱵᱩᱞᱩᱝ', ['ᱵᱩᱞᱩᱝ']).preview).toBe('ᱫᱟᱹᱞ ᱵᱩᱞᱩᱝ');
});
