import { createNoteDraft } from '../../../src/services/notes/noteDraft';
import { createNote, startNotes } from './notesFixture';

const MAX_CHARACTER_COUNT = 100_000;

function openDraft(body) {
  const { service } = startNotes(JSON.stringify([createNote('a', body)]));
  return { service, draft: createNoteDraft(service, 'a') };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('accepts exactly 100,000 characters', () => {
  const { draft } = openDraft('ᱚ'.repeat(MAX_CHARACTER_COUNT - 1));
  draft.changeText('ᱚ'.repeat(MAX_CHARACTER_COUNT));
  expect(draft.state.getValue()).toMatchObject({
    characterCount: MAX_CHARACTER_COUNT,
    wasInputLimited: false,
  });
});

it('blocks a keystroke beyond the limit, and saves nothing', () => {
  const { draft, service } = openDraft('ᱚ'.repeat(MAX_CHARACTER_COUNT));
  draft.changeText('ᱚ'.repeat(MAX_CHARACTER_COUNT) + 'ᱞ');
  expect(draft.state.getValue()).toMatchObject({
    characterCount: MAX_CHARACTER_COUNT,
    wasInputLimited: true,
  });
  expect(service.saveStatus.getValue()).toBe('saved');
});

it('removes the notice at the next accepted edit', () => {
  const { draft } = openDraft('ᱚ'.repeat(MAX_CHARACTER_COUNT));
  draft.changeText('ᱚ'.repeat(MAX_CHARACTER_COUNT + 1));
  draft.changeText('ᱚ'.repeat(MAX_CHARACTER_COUNT - 1));
  expect(draft.state.getValue().wasInputLimited).toBe(false);
});

it('cuts a long paste between two emoji', () => {
  const body = 'ᱚ'.repeat(MAX_CHARACTER_COUNT - 2);
  const { draft, service } = openDraft(body);
  draft.changeText(body + '🇮🇳👨‍👩‍👧👍🏽');
  expect(service.getNote('a').body.slice(body.length)).toBe('🇮🇳👨‍👩‍👧');
});

it('keeps the text after a long paste that begins like it', () => {
  const { draft, service } = openDraft('start ᱚᱞ end');
  draft.setSelection(6, 6);
  draft.changeText(`start ᱚ${'ᱛ'.repeat(MAX_CHARACTER_COUNT)}ᱚᱞ end`);
  expect(service.getNote('a').body.replace(/ᱛ+/, '_')).toBe('start ᱚ_ᱚᱞ end');
  expect(draft.state.getValue().characterCount).toBe(MAX_CHARACTER_COUNT);
});

it('gives a paste the room of the selection that it replaces', () => {
  const rest = 'ᱚ'.repeat(MAX_CHARACTER_COUNT - 3);
  const { draft, service } = openDraft(`abc${rest}`);
  draft.setSelection(0, 3);
  draft.changeText(`12345${rest}`);
  expect(service.getNote('a').body.slice(0, 4)).toBe('123ᱚ');
});

it('refuses a long input that did not happen at the selection', () => {
  const { draft, service } = openDraft('start end');
  draft.changeText(`start ${'ᱛ'.repeat(MAX_CHARACTER_COUNT)}end`);
  expect(service.getNote('a').body).toBe('start end');
});

it('lets a stored note that is too long be shortened', () => {
  const { draft } = openDraft('ᱚ'.repeat(MAX_CHARACTER_COUNT + 10));
  draft.changeText('ᱚ'.repeat(MAX_CHARACTER_COUNT + 9));
  expect(draft.state.getValue().characterCount).toBe(MAX_CHARACTER_COUNT + 9);
});

it('offers Undo for a note that was emptied and closed', () => {
  const { draft, service } = openDraft('ᱡᱚᱦᱟᱨ');
  draft.changeText('');
  draft.close();
  expect(service.notes.getValue()).toEqual([]);
  expect(service.restorableNotes.getValue()).toEqual([
    createNote('a', 'ᱡᱚᱦᱟᱨ'),
  ]);
});
