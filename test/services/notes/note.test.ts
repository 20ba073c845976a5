import { createNoteId } from '../../../src/services/notes/note';

it('creates version 4 UUIDs', () => {
  expect(createNoteId()).toMatch(
    /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
  );
});

it('creates a different id each time', () => {
  expect(new Set(Array.from({ length: 1000 }, createNoteId)).size).toBe(1000);
});
