import { summarizeNote } from '../../../src/services/notes/noteSummary';
import { createNote } from './notesFixture';

function summarizeBody(body, searchTerms?) {
  return summarizeNote(createNote('a', body), searchTerms);
}

it('takes the first line that is not blank as the title', () => {
  expect(summarizeBody('\n \n ᱦᱟᱴ \r\n\nᱫᱟᱹᱞ\nᱵᱩᱞᱩᱝ')).toEqual({
    title: 'ᱦᱟᱴ',
    preview: 'ᱫᱟᱹᱞ ᱵᱩᱞᱩᱝ',
  });
});

it('has no preview for a note of one line', () => {
  expect(summarizeBody('ᱦᱟᱴ\n').preview).toBe('');
});

it('shortens a long title between characters', () => {
  expect(summarizeBody(`a${'👨‍👩‍👧'.repeat(1000)}`).title).toMatch(
    /^a(👨‍👩‍👧){20,99}$/u,
  );
});

it('starts the preview at a match far into the note', () => {
  const body = `ᱦᱟᱴ\n${'ᱫᱟᱨᱮ '.repeat(500)}ᱠᱟ.ᱢᱤ ᱨᱮ`;
  expect(summarizeBody(body, ['ᱠᱟᱢᱤ']).preview).toBe('… ᱠᱟ.ᱢᱤ ᱨᱮ');
});

it('keeps the usual preview for a match that is already visible', () => {
  expect(summarizeBody('ᱦᱟᱴ\nᱫᱟᱹᱞ ᱵᱩᱞᱩᱝ', ['ᱵᱩᱞᱩᱝ']).preview).toBe(
    'ᱫᱟᱹᱞ ᱵᱩᱞᱩᱝ',
  );
});
