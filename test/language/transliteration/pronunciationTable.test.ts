import { compilePronunciations } from '../../../scripts/build/buildPronunciations';
import { createPronunciationTable } from '../../../src/language/transliteration/pronunciationTable';

const model = compilePronunciations();
const table = createPronunciationTable(() => model.buffer);

test('finds every row of the model', () => {
  const rows = new TextDecoder()
    .decode(model)
    .trim()
    .split('\n')
    .map(row => row.split('\t'));
  expect(
    rows.filter(
      ([word, phonemes]) => table.findWord(word)?.phonemes !== phonemes,
    ),
  ).toEqual([]);
});

test.each(['', 'schoo', 'zzzz', 'ᱚ'])('finds nothing for "%s"', word => {
  expect(table.findWord(word)).toBeNull();
});

test('finds nothing in a truncated row', () => {
  const truncatedModel = new TextEncoder().encode('school\tsk');
  expect(
    createPronunciationTable(() => truncatedModel.buffer).findWord('school'),
  ).toBeNull();
});
